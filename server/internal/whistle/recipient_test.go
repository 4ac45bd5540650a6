package whistle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/whistle"
)

func (f fixture) listNonRecipients() []*apitest.Employee {
	return []*apitest.Employee{f.OtherAdmin, f.CreateEmployee(f.Company, apitest.Employee{Role: api.RoleHrAdmin})}
}

func (f fixture) markAdminLeft() *apitest.Response {
	return f.Post(f.OtherAdmin, "/employees/"+f.Admin.ID.String()+"/departure", map[string]string{"endDate": "2027-03-01"})
}

func TestCaseRoutes_Return404ForExcludedOrNewAdmin(t *testing.T) {
	f := newFixture(t, apitest.BuildJPEG(t, 8, 8))

	for _, admin := range f.listNonRecipients() {
		for _, response := range []*apitest.Response{
			f.Get(admin, f.Case.Path),
			f.Get(admin, f.Case.Path+"/photos/0"),
			f.Post(admin, f.Case.Path+"/messages", api.NewCaseMessage{Body: "Hello"}),
			f.Post(admin, f.Case.Path+"/recipients", api.NewCaseRecipient{EmployeeID: admin.ID}),
			f.Send(admin, http.MethodPut, f.Case.Path+"/status", map[string]string{"status": "closed"}),
			f.Send(admin, http.MethodDelete, f.Case.Path, nil),
		} {
			response.RequireError(http.StatusNotFound, "not_found")
		}
	}
}

func TestCaseCounts_AreUnchangedForExcludedOrNewAdmin(t *testing.T) {
	f := newFixture(t)

	for _, admin := range f.listNonRecipients() {
		list := f.listCases(admin, "status=received")

		assert.Empty(t, list.Items)
		assert.Zero(t, list.Counts)
		assert.Zero(t, f.GetHome(admin).Badges.Cases)
	}
}

func TestAddCaseRecipient_LetsAdminReadCase(t *testing.T) {
	f := newFixture(t)

	f.addRecipient(f.OtherAdmin).RequireStatus(http.StatusOK)

	assert.Equal(t, new("Zoe Other"), f.getCase(f.OtherAdmin).Entries[0].RecipientName)
}

func TestAddCaseRecipient_Returns422ForManager(t *testing.T) {
	f := newFixture(t)

	f.addRecipient(f.Manager).RequireError(http.StatusUnprocessableEntity, "no_recipient")
}

func TestAddRecipientAsOperator_RecordsEntryWithoutAuthor(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, whistle.AddRecipientAsOperator(t.Context(), f.Pool, f.Case.ID, f.OtherAdmin.Email, f.Clock.Now()))

	entry := f.getCase(f.OtherAdmin).Entries[0]
	assert.Equal(t, api.CaseEntryKindRecipientAdded, entry.Kind)
	assert.Nil(t, entry.AuthorName)
}

func TestAddRecipientAsOperator_RefusesAdminOfAnotherCompany(t *testing.T) {
	f := newFixture(t)
	outsider := f.CreateTeam(apitest.Company{}).Admin

	err := whistle.AddRecipientAsOperator(t.Context(), f.Pool, f.Case.ID, outsider.Email, f.Clock.Now())

	assert.ErrorContains(t, err, "no_recipient")
}

func TestMarkEmployeeLeft_RefusesLastRecipientOfOpenCase(t *testing.T) {
	f := newFixture(t)

	f.markAdminLeft().RequireError(http.StatusUnprocessableEntity, "last_case_recipient")
}

func TestUpdateEmployee_RefusesToDemoteLastRecipientOfOpenCase(t *testing.T) {
	f := newFixture(t)
	demotion := map[string]string{"fullName": f.Admin.FullName, "email": f.Admin.Email, "role": "employee", "locale": "en", "startDate": f.Admin.StartDate}

	response := f.Send(f.OtherAdmin, http.MethodPut, "/employees/"+f.Admin.ID.String(), demotion)

	response.RequireError(http.StatusUnprocessableEntity, "last_case_recipient")
}

func TestMarkEmployeeLeft_AcceptsRecipientOnceAnotherIsAdded(t *testing.T) {
	f := newFixture(t)
	f.addRecipient(f.OtherAdmin).RequireStatus(http.StatusOK)

	f.markAdminLeft().RequireStatus(http.StatusOK)
}

func TestMarkEmployeeLeft_AcceptsLastRecipientOfClosedCase(t *testing.T) {
	f := newFixture(t)
	f.setStatus("closed")

	f.markAdminLeft().RequireStatus(http.StatusOK)
}
