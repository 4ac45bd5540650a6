package directory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const phone = "+44 (0)20 7946-0123"

var emergencyContact = api.EmergencyContact{Name: "Robin Kin", Relationship: "Partner", Phone: "07700 900456"}

func putContact(team *apitest.Team, field string, body any) *apitest.Response {
	return team.Send(team.Employee, http.MethodPut, "/me/"+field, body)
}

func getContact(team *apitest.Team, caller *apitest.Employee, path string) api.EmployeeContact {
	return apitest.Decode[api.EmployeeContact](team.Get(caller, path+"/contact"), http.StatusOK)
}

func setPhoto(team *apitest.Team) uuid.UUID {
	photoID := team.UploadImage(team.Employee, api.UploadPurposeAvatar)
	putContact(team, "photo", api.PhotoInput{PhotoID: &photoID}).RequireStatus(http.StatusNoContent)
	return photoID
}

func TestSetMyPhone_ShowsNumberToColleagues(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	putContact(team, "phone", api.PhoneInput{Phone: new(phone)}).RequireStatus(http.StatusNoContent)

	require.Equal(t, new(phone), getColleague(team, team.Employee).Colleague.Phone)
}

func TestSetMyPhone_Returns422ForNonNumber(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	for _, invalidPhone := range []string{"call me", "*#06#", "12", "---"} {
		putContact(team, "phone", api.PhoneInput{Phone: &invalidPhone}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	}
}

func TestSetMyPhone_KeepsEmergencyContact(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	putContact(team, "emergency-contact", emergencyContact)

	putContact(team, "phone", api.PhoneInput{})

	require.Equal(t, api.EmployeeContact{EmergencyContact: &emergencyContact}, getContact(team, team.Employee, "/me"))
}

func TestSetMyPhone_PublishesToColleagues(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	subscription := team.Subscribe(team.Colleague)

	putContact(team, "phone", api.PhoneInput{Phone: new(phone)})

	require.Equal(t, []string{"directory"}, subscription.ReadTopics())
}

func TestSetMyPhoto_ReleasesPreviousPhoto(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	previousID := setPhoto(team)

	setPhoto(team)

	require.Equal(t, "released", apitest.QueryValue[string](team.Server, "SELECT status::text FROM files WHERE id = $1", previousID))
}

func TestSetMyPhoto_Returns422ForColleaguesUpload(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	photoID := team.UploadImage(team.Colleague, api.UploadPurposeAvatar)

	putContact(team, "photo", api.PhotoInput{PhotoID: &photoID}).RequireError(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestEmergencyContact_IsReadableByHR(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	putContact(team, "emergency-contact", emergencyContact).RequireStatus(http.StatusNoContent)

	require.Equal(t, &emergencyContact, getContact(team, team.Admin, "/employees/"+team.Employee.ID.String()).EmergencyContact)
}

func TestEmergencyContact_IsHiddenFromManager(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	putContact(team, "emergency-contact", emergencyContact).RequireStatus(http.StatusNoContent)
	employeeID := team.Employee.ID.String()

	for _, path := range []string{"/employees/" + employeeID + "/contact", "/directory", "/directory/" + employeeID} {
		require.NotContains(t, string(team.Get(team.Manager, path).Body), emergencyContact.Phone, path)
	}
}

func TestSetMyEmergencyContact_Returns422ForBlankName(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	putContact(team, "emergency-contact", api.EmergencyContact{Name: " ", Phone: phone}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestDeleteMyEmergencyContact_RemovesContact(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	putContact(team, "emergency-contact", emergencyContact).RequireStatus(http.StatusNoContent)

	team.Send(team.Employee, http.MethodDelete, "/me/emergency-contact", nil).RequireStatus(http.StatusNoContent)

	require.Nil(t, getContact(team, team.Employee, "/me").EmergencyContact)
}
