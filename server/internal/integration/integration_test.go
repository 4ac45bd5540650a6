//go:build integration

package integration

import (
	"net/http"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	signer "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// readSettings takes each setting from TEST_<name>, so that a deployment's own variables are never used.
func readSettings(t *testing.T, names ...string) map[string]string {
	t.Helper()
	settings := map[string]string{}
	for _, name := range names {
		settings[name] = os.Getenv("TEST_" + name)
		require.NotEmpty(t, settings[name], "TEST_%s is not set", name)
	}
	return settings
}

// createPayslipLink returns the signed link of a payslip in the real store.
func createPayslipLink(t *testing.T) (*apitest.Team, string) {
	t.Helper()
	settings := readSettings(t, "S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY")
	// SeaweedFS gives each bucket its own volumes, of which it has few.
	settings["S3_BUCKET"] = "staffnook-test"
	team := apitest.NewServer(t, settings).CreateTeam(apitest.Company{})
	require.NoError(t, apitest.PrepareBucket(t.Context(), team.Settings.S3))
	payslipID := team.CreatePayslip(team.Employee, apitest.Payslip{})
	return team, apitest.Decode[api.PdfLink](team.Get(team.Employee, "/payslips/"+payslipID.String()+"/pdf-link"), http.StatusOK).URL
}

// backdateLink signs link again as if it had been issued age ago, with its own lifetime unchanged.
func backdateLink(t *testing.T, team *apitest.Team, link string, age time.Duration) string {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, link, nil)
	require.NoError(t, err)
	query := request.URL.Query()
	query.Del("X-Amz-Signature")
	request.URL.RawQuery = query.Encode()
	store := team.Settings.S3
	backdated, _, err := signer.NewSigner().PresignHTTP(t.Context(),
		aws.Credentials{AccessKeyID: store.AccessKeyID, SecretAccessKey: store.SecretAccessKey},
		request, "UNSIGNED-PAYLOAD", "s3", store.Region, time.Now().Add(-age))
	require.NoError(t, err)
	return backdated
}

func TestPayslipLink_DownloadsPDF(t *testing.T) {
	team, link := createPayslipLink(t)

	assert.Equal(t, "application/pdf", http.DetectContentType(team.Download(link).Body))
}

func TestPayslipLink_ExpiresAfter5Minutes(t *testing.T) {
	team, link := createPayslipLink(t)

	team.Download(backdateLink(t, team, link, 4*time.Minute)).RequireStatus(http.StatusOK)
	team.Download(backdateLink(t, team, link, 5*time.Minute+time.Second)).RequireStatus(http.StatusForbidden)
}

func TestPayslipLink_RefusesExtendedLifetime(t *testing.T) {
	team, link := createPayslipLink(t)

	team.Download(strings.Replace(link, "X-Amz-Expires=300", "X-Amz-Expires=3000", 1)).RequireStatus(http.StatusForbidden)
}

func TestPayslipFile_IsRefusedWithoutSignature(t *testing.T) {
	team, link := createPayslipLink(t)
	unsigned, err := url.Parse(link)
	require.NoError(t, err)
	unsigned.RawQuery = ""

	team.Download(unsigned.String()).RequireStatus(http.StatusForbidden)
}

func TestMagicLink_IsMailedThroughRedis(t *testing.T) {
	team := apitest.NewServer(t, readSettings(t, "REDIS_URL")).CreateTeam(apitest.Company{})

	team.Post(nil, "/auth/magic-link", map[string]string{"email": team.Employee.Email})

	assert.NotEmpty(t, team.WaitForLinkCode(team.Employee.Email))
}
