package seed_test

import (
	"os"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/dev/seed"
	"staffnook/server/internal/apitest"
)

// mondayMorning is the date of the screen designs.
var mondayMorning = time.Date(2027, time.January, 11, 9, 41, 0, 0, time.UTC)

func createDemoCompany(t *testing.T, server *apitest.Server, now time.Time, domainSuffix string) seed.Company {
	t.Helper()
	seedJSON, err := os.ReadFile("../../../dev/seed.json")
	require.NoError(t, err)
	options := seed.Options{Pool: server.Pool, Config: server.Settings, Now: now, DomainSuffix: domainSuffix}
	company, err := seed.CreateCompany(t.Context(), seedJSON, options)
	require.NoError(t, err)
	return company
}

func TestCreateCompany_ResolvesDatesFromCurrentWeek(t *testing.T) {
	server := apitest.NewServer(t)

	company := createDemoCompany(t, server, mondayMorning.AddDate(0, 0, 6), "")

	actual := apitest.QueryValue[string](server,
		`SELECT start_date::text FROM leave_requests WHERE employee_id = $1 AND status = 'pending'`,
		company.Employees["maya.okafor"].ID)
	assert.Equal(t, "2027-01-27", actual)
}

func TestCreateCompany_KeepsLeaveValidAroundYearEnd(t *testing.T) {
	server := apitest.NewServer(t)

	for weekIndex := range 8 {
		createDemoCompany(t, server, time.Date(2024, time.November, 25+7*weekIndex, 12, 0, 0, 0, time.UTC), strconv.Itoa(weekIndex))
	}

	assert.Zero(t, apitest.QueryValue[int](server, `
		SELECT count(*) FROM leave_requests
		WHERE half_days = 0 OR date_part('year', start_date) <> date_part('year', end_date)`))
}

func TestCreateCompany_AddsDomainSuffixToEmails(t *testing.T) {
	company := createDemoCompany(t, apitest.NewServer(t), mondayMorning, "7")

	assert.Equal(t, "maya.okafor@fernhill7.example", company.Employees["maya.okafor"].Email)
}

func TestCreateCompany_NamesMisspeltKey(t *testing.T) {
	options := seed.Options{Pool: apitest.NewServer(t).Pool, Now: mondayMorning}

	for seedJSON, expected := range map[string]string{
		`{"company": {}, "employes": []}`: `unknown key "employes"`,
		`{"company": {"title": "Acme"}}`:  `unknown field "title"`,
	} {
		_, err := seed.CreateCompany(t.Context(), []byte(seedJSON), options)

		assert.ErrorContains(t, err, expected)
	}
}
