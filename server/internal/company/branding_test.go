package company_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func putBranding(team *apitest.Team, primaryColor string, logoID *uuid.UUID) *apitest.Response {
	input := api.BrandingInput{Name: " Fernhill ", PrimaryColor: primaryColor, AccentColor: "#F2A33A", LogoID: logoID}
	return team.Send(team.Admin, http.MethodPut, "/company/branding", input)
}

// saveTransparentLogo returns the logo's path.
func saveTransparentLogo(t *testing.T, team *apitest.Team) string {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 16, 16))))
	response := team.Post(team.Admin, "/uploads?purpose=logo", apitest.BuildMultipart(t, nil, "file", content.Bytes()))
	upload := apitest.Decode[api.Upload](response, http.StatusCreated)
	return *apitest.Decode[api.Branding](putBranding(team, "#0A7F5A", &upload.ID), http.StatusOK).LogoURL
}

func TestUpdateBranding_StoresNormalizedBrandForEveryone(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	putBranding(team, "#0a7f5a", nil).RequireStatus(http.StatusOK)

	expected := api.Branding{Name: "Fernhill", PrimaryColor: "#0A7F5A", AccentColor: "#F2A33A"}
	assert.Equal(t, expected, apitest.Decode[api.Branding](team.Get(team.Employee, "/company/branding"), http.StatusOK))
}

func TestUpdateBranding_RefusesColorThatIsNotSixHexDigits(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	for _, color := range []string{"#FFF", "0A7F5A", "#0A7F5G", "#0A7F5A00", "#0A7F5A\n"} {
		putBranding(team, color, nil).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	}
}

func TestUpdateBranding_RefusesReceiptAsLogo(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	receiptID := team.UploadImage(team.Admin, api.UploadPurposeReceipt)

	putBranding(team, "#0A7F5A", &receiptID).RequireError(http.StatusUnprocessableEntity, "file_unavailable")
}

func TestGetLogo_KeepsTransparency(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})

	logo, err := png.Decode(bytes.NewReader(team.Download(team.URL + saveTransparentLogo(t, team)).Body))

	require.NoError(t, err)
	_, _, _, alpha := logo.At(8, 8).RGBA()
	assert.Zero(t, alpha)
}

func TestGetLogo_Returns404ForOtherFile(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	receiptID := team.UploadImage(team.Employee, api.UploadPurposeReceipt)

	for _, suffix := range []string{"", "/data"} {
		team.Get(nil, "/logos/"+receiptID.String()+suffix).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestUpdateBranding_PutsLogoInMail(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	logoPath := saveTransparentLogo(t, team)

	team.Post(nil, "/auth/magic-link", map[string]string{"email": team.Employee.Email}).RequireStatus(http.StatusAccepted)

	assert.Contains(t, team.WaitForMail(team.Employee.Email).HTML, `<img src="`+team.Settings.PublicURL+logoPath+`"`)
}
