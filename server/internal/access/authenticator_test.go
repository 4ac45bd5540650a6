package access_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/access"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

func authenticateEmployee(t *testing.T, server *apitest.Server, employee *apitest.Employee) (*access.Principal, error) {
	t.Helper()
	tokens := access.NewTokens(server.Settings.TokenSecret, server.Clock.Now)
	return access.NewAuthenticator(server.Pool, tokens, server.Clock.Now).Authenticate(t.Context(), server.SignAccessToken(employee))
}

func TestAuthenticate_ReturnsTodayInCompanyTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employee := server.CreateEmployee(server.CreateCompany(apitest.Company{TimeZone: "Pacific/Auckland"}), apitest.Employee{})
	server.Clock.Set(time.Date(2027, time.June, 6, 13, 0, 0, 0, time.UTC))

	principal, err := authenticateEmployee(t, server, employee)

	require.NoError(t, err)
	assert.Equal(t, "2027-06-07", dates.Format(principal.Today))
}

func TestAuthenticate_RefusesInactiveEmployee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.CreateCompany(apitest.Company{})

	for _, status := range []db.EmployeeStatus{db.EmployeeStatusInvited, db.EmployeeStatusLeft} {
		_, err := authenticateEmployee(t, server, server.CreateEmployee(company, apitest.Employee{Status: status}))

		assert.ErrorIs(t, err, apperror.ErrUnauthenticated, status)
	}
}
