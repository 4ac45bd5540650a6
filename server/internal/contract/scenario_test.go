package contract

import (
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/spec"
)

// scenario is one operation with a company of its own, and a caller in the highest role that it allows.
type scenario struct {
	t         *testing.T
	server    *apitest.Server
	operation *spec.Operation
	company   *apitest.Company
	caller    *apitest.Employee
}

// fixture stores a record in the scenario's company that its caller can address, and returns the record's path.
type fixture func(s *scenario) string

// fixturesByPath is keyed by a path template up to its last id, such as "/leave-requests/{id}".
// Each feature adds its entries in its own fixtures_<feature>_test.go.
var fixturesByPath = map[string]fixture{}

var rolesByRank = []api.Role{api.RoleHrAdmin, api.RoleManager, api.RoleEmployee}

func listOperations(t *testing.T) []*spec.Operation {
	t.Helper()
	operations, err := spec.Load()
	require.NoError(t, err)
	return slices.SortedFunc(maps.Values(operations), func(a, b *spec.Operation) int {
		return strings.Compare(a.OperationID, b.OperationID)
	})
}

// runScenarios runs check for each operation that isSelected accepts. They share one server to keep the suite fast.
func runScenarios(t *testing.T, isSelected func(*spec.Operation) bool, check func(*scenario)) {
	t.Helper()
	server := apitest.NewServer(t)
	for _, operation := range listOperations(t) {
		if isSelected(operation) {
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				check(newScenario(t, server.ForTest(t), operation))
			})
		}
	}
}

func newScenario(t *testing.T, server *apitest.Server, operation *spec.Operation) *scenario {
	t.Helper()
	s := &scenario{t: t, server: server, operation: operation, company: server.CreateCompany(apitest.Company{})}
	if index := slices.IndexFunc(rolesByRank, s.allowsRole); index >= 0 {
		s.caller = server.CreateEmployee(s.company, apitest.Employee{Role: rolesByRank[index]})
	}
	return s
}

func (s *scenario) allowsRole(role api.Role) bool {
	return slices.Contains(s.operation.Rule.Roles, role)
}

// sendSample sends a request that passes schema validation. The ids in its path are random.
func (s *scenario) sendSample(caller *apitest.Employee) *apitest.Response {
	s.t.Helper()
	return s.server.Send(caller, s.operation.Method, s.buildURL(s.operation.Path, nil), s.buildBody())
}

// createRecordPath returns the operation's path template with the ids of a new record filled in.
func (s *scenario) createRecordPath() string {
	s.t.Helper()
	recordPath := findRecordPath(s.operation)
	if recordPath == "" {
		return s.operation.Path
	}
	require.Contains(s.t, fixturesByPath, recordPath, "add a fixture for this path in fixtures_<feature>_test.go")
	return fixturesByPath[recordPath](s) + strings.TrimPrefix(s.operation.Path, recordPath)
}

// buildURL fills the path and the required query parameters with samples, except those named in overrides.
func (s *scenario) buildURL(path string, overrides map[string]string) string {
	query := url.Values{}
	for _, reference := range s.operation.Parameters {
		parameter := reference.Value
		value, isOverridden := overrides[parameter.Name]
		if !isOverridden {
			value = formatParameter(buildSample(parameter.Schema.Value, false))
		}
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		} else if parameter.Required || isOverridden {
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode()
}

func (s *scenario) buildBody() any {
	if schema := s.operation.GetJSONBodySchema(); schema != nil {
		return buildSample(schema, false)
	}
	if s.operation.RequestBody != nil {
		return apitest.BuildMultipart(s.t, nil, "file")
	}
	return nil
}

// findRecordPath returns the path template up to its last uuid parameter, or "" if a signed-in caller passes none.
func findRecordPath(operation *spec.Operation) string {
	if operation.Rule.Token != access.TokenRequired {
		return ""
	}
	end := 0
	for _, reference := range operation.Parameters {
		if parameter := reference.Value; parameter.In == openapi3.ParameterInPath && parameter.Schema.Value.Format == "uuid" {
			placeholder := "{" + parameter.Name + "}"
			end = max(end, strings.Index(operation.Path, placeholder)+len(placeholder))
		}
	}
	return operation.Path[:end]
}
