package document_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
	"staffnook/server/internal/document"
)

// scenario is a team with one document that needs acknowledging.
type scenario struct {
	*apitest.Team
	path  string
	input api.DocumentInput
}

func newScenario(t *testing.T) *scenario {
	t.Helper()
	t.Parallel()
	s := &scenario{Team: apitest.NewServer(t).CreateTeam(apitest.Company{})}
	s.input = api.DocumentInput{Title: "Handbook", File: s.storeFile(), RequiresAcknowledgement: true}
	s.path = "/documents/" + apitest.Decode[api.DocumentRef](s.Post(s.Admin, "/documents", s.input), http.StatusCreated).ID.String()
	return s
}

func (s *scenario) storeFile() api.PdfFile {
	return s.StorePDF(s.Admin, document.FilePurpose, "Welcome")
}

func (s *scenario) updateDocument(input api.DocumentInput) {
	s.Send(s.Admin, http.MethodPut, s.path, input).RequireStatus(http.StatusNoContent)
}

func (s *scenario) replaceFile(shouldAskAgain bool) {
	s.updateDocument(api.DocumentInput{Title: s.input.Title, File: s.storeFile(), RequiresAcknowledgement: true, ShouldAskAgain: shouldAskAgain})
}

func (s *scenario) sendAcknowledgement() *apitest.Response {
	return s.Post(s.Employee, s.path+"/acknowledge", api.DocumentAcknowledgement{FileID: s.input.File.ID})
}

func (s *scenario) listDocuments(caller *apitest.Employee) []api.Document {
	return apitest.Decode[api.DocumentList](s.Get(caller, "/documents"), http.StatusOK).Items
}

func (s *scenario) listReaders(query string) api.DocumentReaderList {
	return apitest.Decode[api.DocumentReaderList](s.Get(s.Admin, s.path+"/readers"+query), http.StatusOK)
}

func (s *scenario) countAcknowledged() int {
	return s.listReaders("").Counts.AcknowledgedCount
}

func (s *scenario) getBadge() int {
	return s.GetHome(s.Employee).Badges.Documents
}

func TestListDocuments_OmitsAnotherCompany(t *testing.T) {
	s := newScenario(t)

	assert.Empty(t, s.listDocuments(s.CreateTeam(apitest.Company{}).Employee))
}

func TestGetDocumentPdfLink_LetsAnEmployeeDownload(t *testing.T) {
	s := newScenario(t)

	link := apitest.Decode[api.PdfLink](s.Get(s.Employee, s.path+"/pdf-link"), http.StatusOK)

	s.Download(link.URL).RequireStatus(http.StatusOK)
}

func TestCreateDocument_RefusesTitleInUse(t *testing.T) {
	s := newScenario(t)

	s.Post(s.Admin, "/documents", api.DocumentInput{Title: " Handbook ", File: s.storeFile()}).
		RequireError(http.StatusUnprocessableEntity, "document_title_taken")
}

func TestCreateDocument_RefusesFileOfAnotherPurpose(t *testing.T) {
	s := newScenario(t)

	s.Post(s.Admin, "/documents", api.DocumentInput{Title: "Pay", File: s.StorePDF(s.Admin, "payslip", "Net pay")}).
		RequireError(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestUploadPage_RefusesPasswordProtectedPDF(t *testing.T) {
	s := newScenario(t)

	response := s.OpenUploadPage(s.Admin, api.NewUploadSession{Purpose: document.FilePurpose}).SendFile("rules.pdf", apitest.BuildProtectedPDF(t))

	assert.Contains(t, string(response.Body), "needs a password")
}

func TestAcknowledgeDocument_KeepsTheFirstTime(t *testing.T) {
	s := newScenario(t)
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)
	s.Clock.Advance(time.Minute)

	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	assert.Equal(t, apitest.DefaultNow, s.listDocuments(s.Employee)[0].AcknowledgedAt.UTC())
}

func TestAcknowledgeDocument_AppliesOnlyToTheCaller(t *testing.T) {
	s := newScenario(t)

	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	assert.Nil(t, s.listDocuments(s.Colleague)[0].AcknowledgedAt)
}

func TestAcknowledgeDocument_Returns409ForReplacedFile(t *testing.T) {
	s := newScenario(t)
	s.replaceFile(false)

	s.sendAcknowledgement().RequireError(http.StatusConflict, "document_changed")
}

func TestUpdateDocument_KeepsAcknowledgementsByDefault(t *testing.T) {
	s := newScenario(t)
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	s.replaceFile(false)

	assert.Zero(t, s.getBadge())
}

func TestUpdateDocument_AsksAgainOnRequest(t *testing.T) {
	s := newScenario(t)
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	s.replaceFile(true)

	assert.Equal(t, 1, s.getBadge())
}

func TestUpdateDocument_ReleasesTheReplacedFile(t *testing.T) {
	s := newScenario(t)

	s.replaceFile(false)

	assert.Equal(t, "released", s.GetFileStatus(s.input.File.ID))
}

func TestUpdateDocument_RenamesAndKeepsTheFile(t *testing.T) {
	s := newScenario(t)

	s.updateDocument(api.DocumentInput{Title: "Staff handbook", File: s.input.File})

	assert.Equal(t, "Staff handbook", s.listDocuments(s.Employee)[0].Title)
	assert.Equal(t, "attached", s.GetFileStatus(s.input.File.ID))
}

func TestUpdateDocument_NotifiesEveryone(t *testing.T) {
	s := newScenario(t)
	subscription := s.Subscribe(s.Colleague)

	s.replaceFile(true)

	assert.Equal(t, []string{"documents"}, subscription.ReadTopics())
}

func TestDeleteDocument_ReleasesItsFile(t *testing.T) {
	s := newScenario(t)
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	s.Send(s.Admin, http.MethodDelete, s.path, nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "released", s.GetFileStatus(s.input.File.ID))
}

func TestHRChanges_AreAudited(t *testing.T) {
	s := newScenario(t)
	s.updateDocument(s.input)
	s.replaceFile(true)
	s.Send(s.Admin, http.MethodDelete, s.path, nil).RequireStatus(http.StatusNoContent)

	actual := apitest.QueryValue[[]string](s.Server, `SELECT array_agg(action) FROM audit_entries`)

	assert.ElementsMatch(t, []string{"document.added", "document.changed", "document.replaced", "document.deleted"}, actual)
}

func TestHome_IgnoresDocumentThatNeedsNoAcknowledgement(t *testing.T) {
	s := newScenario(t)

	s.updateDocument(api.DocumentInput{Title: s.input.Title, File: s.input.File})

	assert.Zero(t, s.getBadge())
}

func TestListDocumentReaders_SeparatesThoseWhoAcknowledged(t *testing.T) {
	s := newScenario(t)
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	acknowledged := s.listReaders("?hasAcknowledged=true").Items

	require.Len(t, acknowledged, 1)
	assert.Equal(t, s.Employee.ID, acknowledged[0].ID)
	assert.Len(t, s.listReaders("").Items, 3)
}

func TestListDocumentReaders_CountsOnlyActiveEmployees(t *testing.T) {
	s := newScenario(t)
	s.CreateEmployee(s.Company, apitest.Employee{Status: db.EmployeeStatusInvited})
	s.CreateEmployee(s.Company, apitest.Employee{Status: db.EmployeeStatusLeft})
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	assert.Equal(t, &api.DocumentReaderCounts{EmployeeCount: 4, AcknowledgedCount: 1}, s.listReaders("").Counts)
}

func TestListDocumentReaders_CountsRepeatedAcknowledgementOnce(t *testing.T) {
	s := newScenario(t)
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, s.countAcknowledged())
}

func TestListDocumentReaders_CountFollowsEmployeeStatus(t *testing.T) {
	s := newScenario(t)
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	var counts []int
	for _, status := range []db.EmployeeStatus{db.EmployeeStatusLeft, db.EmployeeStatusInvited, db.EmployeeStatusActive} {
		s.Exec(`UPDATE employees SET status = $2 WHERE id = $1`, s.Employee.ID, status)
		counts = append(counts, s.countAcknowledged())
	}

	assert.Equal(t, []int{0, 0, 1}, counts)
}

func TestListDocumentReaders_CountRestartsOnlyWhenHRAsksAgain(t *testing.T) {
	s := newScenario(t)
	s.sendAcknowledgement().RequireStatus(http.StatusNoContent)

	var counts []int
	for _, shouldAskAgain := range []bool{false, true} {
		s.replaceFile(shouldAskAgain)
		counts = append(counts, s.countAcknowledged())
	}

	assert.Equal(t, []int{1, 0}, counts)
}

func TestListDocumentReaders_OmitsEmployeeWhoLeavesWhileAcknowledging(t *testing.T) {
	s := newScenario(t)
	response := make(chan *apitest.Response, 1)

	err := pgx.BeginFunc(t.Context(), s.Pool, func(transaction pgx.Tx) error {
		_, err := transaction.Exec(t.Context(), `UPDATE employees SET status = 'left' WHERE id = $1`, s.Employee.ID)
		go func() { response <- s.sendAcknowledgement() }()
		s.WaitUntilBlocked()
		return err
	})

	require.NoError(t, err)
	(<-response).RequireStatus(http.StatusNoContent)
	assert.Zero(t, s.countAcknowledged())
}

func TestListDocumentReaders_ContinuesOnTheNextPage(t *testing.T) {
	s := newScenario(t)
	for range cursor.PageSize {
		s.CreateEmployee(s.Company, apitest.Employee{})
	}

	firstPage := s.listReaders("")
	secondPage := s.listReaders("?cursor=" + *firstPage.NextCursor)

	require.Len(t, secondPage.Items, 4)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}
