package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func setMailEnabled(team *apitest.Team, category api.MailCategory, isEnabled bool) {
	change := api.MailSettingChange{Category: category, IsEnabled: isEnabled}
	team.Send(team.Manager, http.MethodPatch, "/me/mail-settings", change).RequireStatus(http.StatusNoContent)
}

func TestMail_UsesRecipientsLanguageAndLinksToItem(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.Exec("UPDATE employees SET locale = 'de' WHERE id = $1", team.Manager.ID)

	request := team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-06-07", EndDate: "2027-06-09"})

	message := team.WaitForMail(team.Manager.Email)
	assert.Equal(t, "Erin Employee hat Urlaub beantragt", message.Subject)
	assert.Contains(t, message.Text, "07.06.2027 – 09.06.2027")
	assert.Contains(t, message.Text, "/open/approvals/"+request.ID.String())
}

func TestMutedCategory_ReachesInboxWithoutMail(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	setMailEnabled(team, api.MailCategoryRequests, false)

	team.CreateLeave(team.Employee, apitest.Leave{})

	assert.Len(t, listNotifications(team, team.Manager), 1)
	assert.Zero(t, countRows(team, "mails"))
}

func TestMailSettings_ListCategoriesThatRemainMuted(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	setMailEnabled(team, api.MailCategoryRequests, false)
	setMailEnabled(team, api.MailCategorySurveys, false)

	setMailEnabled(team, api.MailCategoryRequests, true)

	settings := apitest.Decode[api.MailSettings](team.Get(team.Manager, "/me/mail-settings"), http.StatusOK)
	assert.Equal(t, []api.MailCategory{api.MailCategorySurveys}, settings.MutedCategories)
}
