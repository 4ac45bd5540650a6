package files_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
	"staffnook/server/internal/storage"
)

const (
	receiptPurpose = string(api.UploadPurposeReceipt)
	week           = 7 * 24 * time.Hour
)

type fixture struct {
	t        *testing.T
	server   *apitest.Server
	company  *apitest.Company
	employee *apitest.Employee
	queries  *db.Queries
	store    *files.Store
}

func newFixture(t *testing.T, overrides ...map[string]string) *fixture {
	t.Helper()
	server := apitest.NewServer(t, overrides...)
	company := server.CreateCompany(apitest.Company{})
	return &fixture{
		t:        t,
		server:   server,
		company:  company,
		employee: server.CreateEmployee(company, apitest.Employee{}),
		queries:  db.New(server.Pool),
		store:    files.NewStore(server.Pool, storage.NewBucket(server.Settings.S3), server.Clock.Now),
	}
}

func (f *fixture) uploadReceipt() uuid.UUID {
	return f.server.UploadImage(f.employee, api.UploadPurposeReceipt)
}

func (f *fixture) replaceReceipt(previousID, nextID *uuid.UUID) error {
	return files.Replace(f.t.Context(), f.queries, f.employee.BuildPrincipal(), receiptPurpose, previousID, nextID)
}

func (f *fixture) attachReceipt() uuid.UUID {
	fileID := f.uploadReceipt()
	require.NoError(f.t, f.replaceReceipt(nil, &fileID))
	return fileID
}

// survivesCleanup runs the cleanup job after elapsed, and reports whether the file's view link still works.
func (f *fixture) survivesCleanup(fileID uuid.UUID, elapsed time.Duration) bool {
	f.server.Clock.Advance(elapsed)
	require.NoError(f.t, f.store.DeleteUnused(f.t.Context()))
	link, err := f.store.CreateViewLink(f.t.Context(), f.company.ID, fileID)
	require.NoError(f.t, err)
	return f.server.Download(link.URL).Status == http.StatusOK
}

func TestAttach_RefusesFileOfColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.server.UploadImage(f.server.CreateEmployee(f.company, apitest.Employee{}), api.UploadPurposeReceipt)

	assert.ErrorContains(t, f.replaceReceipt(nil, &fileID), "file_unavailable")
}

func TestAttach_RefusesFileOfAnotherPurpose(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.server.UploadImage(f.employee, api.UploadPurposeOnboarding)

	assert.ErrorContains(t, f.replaceReceipt(nil, &fileID), "file_unavailable")
}

func TestAttach_RefusesAttachedFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.attachReceipt()

	assert.ErrorContains(t, f.replaceReceipt(nil, &fileID), "file_unavailable")
}

func TestReplace_KeepsUnchangedFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.attachReceipt()

	require.NoError(t, f.replaceReceipt(&fileID, new(fileID)))

	assert.True(t, f.survivesCleanup(fileID, 2*week))
}

func TestReplace_ReleasesPreviousFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	previousID := f.attachReceipt()

	require.NoError(t, f.replaceReceipt(&previousID, new(f.uploadReceipt())))

	assert.False(t, f.survivesCleanup(previousID, 0))
}

func TestDeleteUnused_KeepsPendingFileForAWeek(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.True(t, f.survivesCleanup(f.uploadReceipt(), week-time.Minute))
}

func TestDeleteUnused_DeletesObjectAndRowOfExpiredFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.False(t, f.survivesCleanup(f.uploadReceipt(), week))
	assert.Zero(t, apitest.QueryValue[int](f.server, `SELECT count(*) FROM files`))
}

func TestRead_ReturnsSavedContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID, err := f.store.Save(t.Context(), f.employee.BuildPrincipal(), "payslip", files.NewContent("application/pdf", []byte("%PDF")))
	require.NoError(t, err)

	actual, err := f.store.Read(t.Context(), f.company.ID, fileID)

	require.NoError(t, err)
	assert.Equal(t, "%PDF", string(actual))
}

func (f *fixture) exportCSV() api.FileLink {
	link, err := f.store.Export(f.t.Context(), f.employee.BuildPrincipal(), "claims.csv", files.NewContent("text/csv", []byte("a,b")))
	require.NoError(f.t, err)
	return link
}

func TestExport_ReturnsLinkThatNeedsNoToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "a,b", string(f.server.Download(f.exportCSV().URL).Body))
}

func TestExport_IsDeletedWithinTwoHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.exportCSV()

	assert.False(t, f.survivesCleanup(apitest.QueryValue[uuid.UUID](f.server, `SELECT id FROM files`), 2*time.Hour))
}
