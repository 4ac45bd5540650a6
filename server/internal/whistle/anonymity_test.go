package whistle_test

import (
	"encoding/base64"
	"encoding/hex"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/whistle"
)

const exifText = "Artist=Maya Okafor GPSLatitude=51.5074"

var caseTables = []string{"whistle_cases", "case_recipients", "case_messages", "case_photos"}

func buildPhotoWithEXIF(t *testing.T) []byte {
	t.Helper()
	return apitest.AddEXIF(apitest.BuildJPEG(t, 40, 30), 1, exifText)
}

// dumpTables returns the rows of every table as text, in which bytea is hex.
func dumpTables(server *apitest.Server) map[string]string {
	rowsByTable := map[string]string{}
	for _, table := range apitest.QueryValue[[]string](server, `SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'`) {
		rowsByTable[table] = apitest.QueryValue[string](server, `SELECT coalesce(string_agg(t::text, ' ' ORDER BY t::text), '') FROM `+table+` t`)
	}
	return rowsByTable
}

// runReporterActions files a report with a photo, looks it up and replies.
func runReporterActions(t *testing.T, team *apitest.Team) fixture {
	t.Helper()
	f := fixture{Team: team, Case: team.CreateCase(buildReport(team, buildPhotoWithEXIF(t)))}
	f.lookUpCase()
	f.sendReply("It happened on Tuesday.").RequireStatus(http.StatusOK)
	return f
}

func TestAnonymousReport_LeavesNoIdentifierInTablesLogOrRedis(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	rowsBefore := dumpTables(team.Server)

	f := runReporterActions(t, team)

	stored := f.ReadLog() + f.Redis.Dump()
	for table, rows := range dumpTables(f.Server) {
		if rows != rowsBefore[table] {
			stored += rows
		}
	}
	require.Contains(t, stored, f.Case.ID.String())
	for _, secret := range []string{
		f.Employee.ID.String(), "127.0.0.1", f.Case.Pin, "photo.jpg", "Exif", exifText, "JFIF", "guard on line 2", "Tuesday",
	} {
		assert.NotContains(t, stored, secret)
		assert.NotContains(t, stored, hex.EncodeToString([]byte(secret)))
	}
}

func TestReporterActions_WriteOnlyCaseTables(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	rowsBefore := dumpTables(team.Server)

	runReporterActions(t, team)

	var changedTables []string
	for table, rows := range dumpTables(team.Server) {
		if rows != rowsBefore[table] {
			changedTables = append(changedTables, table)
		}
	}
	assert.ElementsMatch(t, caseTables, changedTables)
}

func TestReporterActions_WriteNoLogLine(t *testing.T) {
	f := runReporterActions(t, apitest.NewTeam(t, apitest.Company{}))
	f.sendWrongPINs(1)

	assert.Empty(t, f.ReadLog())
}

func TestReporterActions_WriteNoLogLineOnServerError(t *testing.T) {
	f := newFixture(t)
	f.Exec(`DROP TABLE case_messages`)

	f.sendReply("More detail.").RequireError(http.StatusInternalServerError, "internal")

	assert.Empty(t, f.ReadLog())
}

func TestReporterActions_PublishNoEvent(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	subscription := team.Subscribe(team.Admin)

	runReporterActions(t, team)

	assert.Empty(t, subscription.ReadTopics())
}

func TestCaseTables_HaveNoTimeOrSerialColumn(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	assert.Empty(t, apitest.QueryValue[[]string](team.Server, `
		SELECT array_agg(column_name::text) FROM information_schema.columns
		WHERE table_name = ANY ($1) AND (data_type LIKE 'time%' OR is_identity = 'YES' OR column_default LIKE 'nextval%')`, caseTables))
}

func TestCaseRows_HaveRandomIDs(t *testing.T) {
	f := runReporterActions(t, apitest.NewTeam(t, apitest.Company{}))

	assert.Equal(t, "444", apitest.QueryValue[string](f.Server, `
		SELECT string_agg(substr(id::text, 15, 1), '')
		FROM (SELECT id FROM whistle_cases UNION ALL SELECT id FROM case_messages UNION ALL SELECT id FROM case_photos) ids`))
}

func TestRewriteJob_GivesEveryCaseRowOneTransactionID(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	runReporterActions(t, team)
	runReporterActions(t, team)

	team.RunJob(whistle.RewriteJob)

	selectAll := "SELECT xmin::text FROM " + strings.Join(caseTables, " UNION SELECT xmin::text FROM ")
	assert.Equal(t, 1, apitest.QueryValue[int](team.Server, `SELECT count(*) FROM (`+selectAll+`) ids`))
}

func TestGetCasePhoto_ReturnsJPEGWithoutEXIF(t *testing.T) {
	f := newFixture(t, buildPhotoWithEXIF(t))

	photo := apitest.Decode[api.CasePhoto](f.Get(f.Admin, f.Case.Path+"/photos/0"), http.StatusOK)

	content, err := base64.StdEncoding.DecodeString(strings.TrimPrefix(photo.DataURI, "data:image/jpeg;base64,"))
	require.NoError(t, err)
	assert.Equal(t, "image/jpeg", http.DetectContentType(content))
	assert.NotContains(t, string(content), "Exif")
	assert.NotContains(t, string(content), exifText)
}

func TestRecipientResponses_OmitCaseCode(t *testing.T) {
	f := newFixture(t)

	for _, path := range []string{f.Case.Path, "/whistle/cases?status=received", "/home"} {
		assert.NotContains(t, string(f.Get(f.Admin, path).Body), f.Case.CaseCode)
	}
}

func TestLookUpCase_ForbidsCaching(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "no-store", f.sendLookup(f.Case.CaseCode, f.Case.Pin).Header.Get("Cache-Control"))
}

func TestReencryptJob_MakesOlderKeyUnnecessary(t *testing.T) {
	f := runReporterActions(t, apitest.NewTeam(t, apitest.Company{}))
	newKey := "2:" + strings.Repeat("cd", 32)
	startServer := func(keys string) *apitest.Server {
		return apitest.NewServer(t, map[string]string{"DATABASE_URL": f.Settings.DatabaseURL, "CASE_ENCRYPTION_KEYS": keys})
	}

	startServer(newKey + "," + apitest.CaseKey).RunJob(whistle.ReencryptJob)

	rotated := startServer(newKey)
	rotated.Get(f.Admin, f.Case.Path).RequireStatus(http.StatusOK)
	rotated.Get(f.Admin, f.Case.Path+"/photos/0").RequireStatus(http.StatusOK)
}
