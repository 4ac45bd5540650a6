package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func TestAddCaseRecipient_NeedsOnlyDatabaseURL(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	created := team.CreateCase(apitest.Report{Recipients: []*apitest.Employee{team.Admin}})
	newAdmin := team.CreateEmployee(team.Company, apitest.Employee{Role: api.RoleHrAdmin})

	err := runCommand([]string{"add-case-recipient", created.ID.String(), newAdmin.Email}, map[string]string{"DATABASE_URL": team.Settings.DatabaseURL})

	require.NoError(t, err)
	team.Get(newAdmin, created.Path).RequireStatus(http.StatusOK)
}

func TestAddCaseRecipient_NamesMalformedCaseID(t *testing.T) {
	err := runCommand([]string{"add-case-recipient", "R3WN8HCP", "samir@example.com"}, nil)

	assert.ErrorContains(t, err, `parse CASE_ID "R3WN8HCP"`)
}
