package uploadpage_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/files"
	"staffnook/server/internal/uploadpage"
)

// openBatchPage returns a session of a purpose that takes several files, after its first file.
func openBatchPage(t *testing.T) (*apitest.Team, *apitest.UploadPage, []byte) {
	t.Helper()
	team := apitest.NewTeam(t, apitest.Company{})
	batchDates := api.PayDates{
		PayDate: apitest.ParseDate("2027-02-26"), PeriodStart: apitest.ParseDate("2027-02-01"), PeriodEnd: apitest.ParseDate("2027-02-28"),
	}
	team.Send(team.Admin, http.MethodPut, "/payslip-batch", batchDates).RequireStatus(http.StatusNoContent)
	page, content := team.OpenUploadPage(team.Admin, api.NewUploadSession{Purpose: "payslips"}), apitest.BuildPDF(t, "Payslip")
	page.SendFile("first.pdf", content).RequireStatus(http.StatusOK)
	return team, page, content
}

func TestBatch_StaysOpenUntilFinished(t *testing.T) {
	team, page, _ := openBatchPage(t)
	require.Equal(t, api.UploadSessionStatusOpen, getSession(team, page).Status)

	page.Finish().RequireStatus(http.StatusOK)

	assert.Equal(t, api.UploadSessionStatusComplete, getSession(team, page).Status)
}

func TestBatch_CountsRetriedFileOnce(t *testing.T) {
	team, page, content := openBatchPage(t)

	page.SendFile("first.pdf", content).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, getSession(team, page).FileCount)
}

func TestBatch_EachFileExtendsLink(t *testing.T) {
	team, page, content := openBatchPage(t)
	team.Clock.Advance(20 * time.Minute)
	page.SendFile("second.pdf", content).RequireStatus(http.StatusOK)
	team.Clock.Advance(20 * time.Minute)

	page.Finish().RequireStatus(http.StatusOK)
}

func TestBatch_RefusesFileOverLimitsOfSession(t *testing.T) {
	for _, assignment := range []string{"file_count = 20000", "total_bytes = 2000000000"} {
		t.Run(assignment, func(t *testing.T) {
			team, page, content := openBatchPage(t)
			team.Exec("UPDATE upload_sessions SET " + assignment)

			page.SendFile("second.pdf", content).RequireStatus(http.StatusUnprocessableEntity)
		})
	}
}

func TestBatch_ClosesWhenModuleIsSwitchedOff(t *testing.T) {
	team, page, _ := openBatchPage(t)

	team.Exec("UPDATE companies SET enabled_modules = '{}'")

	page.Finish().RequireStatus(http.StatusGone)
}

func TestCleanup_DeletesFilesOfAbandonedSession(t *testing.T) {
	team, _, _ := openBatchPage(t)
	team.Clock.Advance(3 * time.Hour)

	team.RunJob(uploadpage.CleanupJobName)
	team.RunJob(files.CleanupJobName)

	assert.Zero(t, apitest.QueryValue[int](team.Server, "SELECT count(*) FROM files"))
}
