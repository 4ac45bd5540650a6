package applink_test

import (
	"crypto/sha256"
	"encoding/base64"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/applink"
	"staffnook/server/internal/config"
)

func requestPath(t *testing.T, settings config.AppLinks, path, acceptLanguage string) *httptest.ResponseRecorder {
	t.Helper()
	mux := http.NewServeMux()
	applink.NewHandler(settings, slog.New(slog.DiscardHandler)).RegisterRoutes(mux.Handle)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	request.Header.Set("Accept-Language", acceptLanguage)
	response := httptest.NewRecorder()
	mux.ServeHTTP(response, request)
	return response
}

func TestLanding_UsesBrowserLanguage(t *testing.T) {
	expectedByLanguage := map[string]string{
		"de-AT,de;q=0.9,en;q=0.5": "Einladung annehmen",
		"en-GB":                   "Accept your invite",
		"fr":                      "Accept your invite",
		"":                        "Accept your invite",
	}
	for acceptLanguage, expected := range expectedByLanguage {
		response := requestPath(t, config.AppLinks{}, "/link/invite", acceptLanguage)

		assert.Contains(t, response.Body.String(), "<h1>"+expected+"</h1>", acceptLanguage)
	}
}

func TestLanding_LinksToSameScreenInApp(t *testing.T) {
	response := requestPath(t, config.AppLinks{}, "/open/approvals/42?tab=leave", "en")

	assert.Contains(t, response.Body.String(), `href="staffnook://open/approvals/42?tab=leave"`)
}

func TestLanding_EscapesRequestURL(t *testing.T) {
	response := requestPath(t, config.AppLinks{}, `/open/"><b>?tab="><b>`, "en")

	require.Equal(t, http.StatusOK, response.Code)
	assert.NotContains(t, response.Body.String(), "<b>")
}

func TestLanding_AllowsOnlyItsOwnStyleAndScript(t *testing.T) {
	response := requestPath(t, config.AppLinks{}, "/link/sign-in", "en")

	for _, tag := range []string{"style", "script"} {
		content := regexp.MustCompile(`(?s)<` + tag + `>(.*)</` + tag + `>`).FindSubmatch(response.Body.Bytes())[1]
		hash := sha256.Sum256(content)
		expected := tag + "-src 'sha256-" + base64.StdEncoding.EncodeToString(hash[:]) + "';"
		assert.Contains(t, response.Header().Get("Content-Security-Policy"), expected)
	}
}

func TestAppleAssociation_ListsAppAndPaths(t *testing.T) {
	settings := config.AppLinks{IOSTeamID: "TEAM123456", IOSBundleID: "com.example.hr"}

	response := requestPath(t, settings, "/.well-known/apple-app-site-association", "")

	assert.JSONEq(t, `{
		"applinks": {"details": [{"appIDs": ["TEAM123456.com.example.hr"], "components": [{"/": "/link/*"}, {"/": "/open/*"}]}]},
		"webcredentials": {"apps": ["TEAM123456.com.example.hr"]}
	}`, response.Body.String())
}

func TestAndroidAssociation_ListsPackageAndFingerprints(t *testing.T) {
	settings := config.AppLinks{AndroidPackage: "com.example.hr", AndroidCertFingerprints: []string{"AA:BB"}}

	response := requestPath(t, settings, "/.well-known/assetlinks.json", "")

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "com.example.hr", "sha256_cert_fingerprints": ["AA:BB"]}
	}]`, response.Body.String())
}

func TestAssociationFiles_Return404WithoutSettings(t *testing.T) {
	for _, path := range []string{"/.well-known/apple-app-site-association", "/.well-known/assetlinks.json"} {
		assert.Equal(t, http.StatusNotFound, requestPath(t, config.AppLinks{}, path, "").Code, path)
	}
}
