package whistle_test

import (
	"net/http"
	"testing"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const wrongPIN = "0000000000000000"

// fixture is a team whose Admin is the only recipient of one anonymous case.
type fixture struct {
	*apitest.Team
	Case       apitest.Case
	OtherAdmin *apitest.Employee
}

func newFixture(t *testing.T, photos ...[]byte) fixture {
	t.Helper()
	team := apitest.NewTeam(t, apitest.Company{})
	return fixture{
		Team:       team,
		OtherAdmin: team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleHrAdmin, FullName: "Zoe Other"}),
		Case:       team.CreateCase(buildReport(team, photos...)),
	}
}

func buildReport(team *apitest.Team, photos ...[]byte) apitest.Report {
	return apitest.Report{Recipients: []*apitest.Employee{team.Admin}, Photos: photos}
}

func (f fixture) sendLookup(caseCode, pin string) *apitest.Response {
	return f.Post(nil, "/whistle/lookup", api.CaseLookup{CaseCode: caseCode, Pin: pin})
}

func (f fixture) lookUpCase() api.ReporterCase {
	return apitest.Decode[api.ReporterCase](f.sendLookup(f.Case.CaseCode, f.Case.Pin), http.StatusOK)
}

func (f fixture) sendWrongPINs(attemptCount int) {
	for range attemptCount {
		f.sendLookup(f.Case.CaseCode, wrongPIN).RequireError(http.StatusNotFound, "wrong_code_or_pin")
	}
}

func (f fixture) sendReply(body string) *apitest.Response {
	return f.Post(nil, "/whistle/reply", api.CaseReply{CaseCode: f.Case.CaseCode, Pin: f.Case.Pin, Body: body})
}

func (f fixture) getCase(admin *apitest.Employee) api.RecipientCase {
	return apitest.Decode[api.RecipientCase](f.Get(admin, f.Case.Path), http.StatusOK)
}

func (f fixture) listCases(admin *apitest.Employee, query string) api.CaseList {
	return apitest.Decode[api.CaseList](f.Get(admin, "/whistle/cases?"+query), http.StatusOK)
}

func (f fixture) createMessage(message api.NewCaseMessage) {
	f.Post(f.Admin, f.Case.Path+"/messages", message).RequireStatus(http.StatusOK)
}

func (f fixture) setStatus(status string) {
	f.Send(f.Admin, http.MethodPut, f.Case.Path+"/status", map[string]string{"status": status}).RequireStatus(http.StatusOK)
}

func (f fixture) addRecipient(recipient *apitest.Employee) *apitest.Response {
	return f.Post(f.Admin, f.Case.Path+"/recipients", api.NewCaseRecipient{EmployeeID: recipient.ID})
}

func (f fixture) disableModule() {
	f.Exec(`UPDATE companies SET enabled_modules = '{}'`)
}
