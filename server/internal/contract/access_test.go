package contract

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/access"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/spec"
)

func requiresToken(operation *spec.Operation) bool {
	return operation.Rule.Token == access.TokenRequired
}

func acceptsToken(operation *spec.Operation) bool {
	return operation.Rule.Token != access.TokenIgnored
}

func TestOperation_Returns401WithoutToken(t *testing.T) {
	t.Parallel()
	runScenarios(t, requiresToken, func(s *scenario) {
		s.sendSample(nil).RequireError(http.StatusUnauthorized, "unauthenticated")
	})
}

func TestOperation_Returns401ForEmployeeWhoHasLeft(t *testing.T) {
	t.Parallel()
	runScenarios(t, acceptsToken, func(s *scenario) {
		s.server.Exec(`UPDATE employees SET status = 'left' WHERE id = $1`, s.caller.ID)

		s.sendSample(s.caller).RequireError(http.StatusUnauthorized, "unauthenticated")
	})
}

func TestOperation_Returns403ForUnlistedRole(t *testing.T) {
	t.Parallel()
	excludesRole := func(operation *spec.Operation) bool {
		return acceptsToken(operation) && len(operation.Rule.Roles) < len(rolesByRank)
	}
	runScenarios(t, excludesRole, func(s *scenario) {
		for _, role := range rolesByRank {
			if !s.allowsRole(role) {
				caller := s.server.CreateEmployee(s.company, apitest.Employee{Role: role})

				s.sendSample(caller).RequireError(http.StatusForbidden, "access_denied")
			}
		}
	})
}

func TestOperation_Returns403WhenModuleIsDisabled(t *testing.T) {
	t.Parallel()
	hasModule := func(operation *spec.Operation) bool { return operation.Rule.Module != "" }
	runScenarios(t, hasModule, func(s *scenario) {
		s.server.Exec(`UPDATE companies SET enabled_modules = array_remove(enabled_modules, $2) WHERE id = $1`,
			s.company.ID, s.operation.Rule.Module)

		s.sendSample(s.caller).RequireError(http.StatusForbidden, "module_disabled")
	})
}

func TestOperation_Returns404ForRecordOfAnotherCompany(t *testing.T) {
	t.Parallel()
	addressesRecord := func(operation *spec.Operation) bool { return findRecordPath(operation) != "" }
	runScenarios(t, addressesRecord, func(s *scenario) {
		url := s.buildURL(s.createRecordPath(), nil)
		outsider := newScenario(s.t, s.server, s.operation).caller

		s.server.Send(outsider, s.operation.Method, url, s.buildBody()).RequireError(http.StatusNotFound, "not_found")

		// Without this control, a fixture that stores nothing would pass.
		control := s.server.Send(s.caller, s.operation.Method, url, s.buildBody())
		assert.NotEqual(s.t, http.StatusNotFound, control.Status, "the fixture's own company cannot find the record")
	})
}
