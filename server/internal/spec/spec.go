// Package spec reads the operations of openapi.yaml, with the extensions that the server enforces.
package spec

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"staffnook/server"
	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
)

const (
	defaultMaxBodyBytes = 1_000_000
	// Shorter than the app's 15 s, so that a frozen dependency reaches the user as a 503.
	defaultTimeoutSeconds = 10
)

// Operation is one method on one path.
type Operation struct {
	*openapi3.Operation
	Document     *openapi3.T
	Method       string
	Path         string
	Rule         access.Rule
	MaxBodyBytes int64
	Timeout      time.Duration
	// IsUnlogged keeps the operation out of the access log.
	IsUnlogged bool
}

type extensions struct {
	Roles          []api.Role `json:"x-roles"`
	Module         api.Module `json:"x-module"`
	MaxBodyBytes   int64      `json:"x-max-body-bytes"`
	TimeoutSeconds int        `json:"x-timeout-seconds"`
	NoAccessLog    bool       `json:"x-no-access-log"`
}

// Load returns the operations of the embedded contract by ServeMux pattern, such as "GET /home".
var Load = sync.OnceValues(func() (map[string]*Operation, error) { return Parse(server.OpenAPI) })

// LoadRequests is Load without Document and Responses, which only tests read and which take most of its memory.
var LoadRequests = sync.OnceValues(func() (map[string]*Operation, error) {
	operations, err := Parse(server.OpenAPI)
	for _, operation := range operations {
		operation.Document, operation.Responses = nil, nil
	}
	return operations, err
})

func init() {
	// kin-openapi's own formats accept year 0000, 31 February and any uuid.
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(func(text string) error {
		_, err := dates.Parse(text)
		return err
	}))
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// Parse returns the operations of an OpenAPI document. It fails if one has no valid access rule.
func Parse(content []byte) (map[string]*Operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(content)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	operations := map[string]*Operation{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			definition.Parameters = slices.Concat(item.Parameters, definition.Parameters)
			operation, err := parseOperation(method, path, definition)
			if err != nil {
				return nil, fmt.Errorf("operation %s %s: %w", method, path, err)
			}
			operation.Document = document
			operations[method+" "+path] = operation
		}
	}
	return operations, nil
}

// GetJSONBodySchema returns the schema of the JSON request body, or nil if the operation takes none.
func (o *Operation) GetJSONBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

func parseOperation(method, path string, definition *openapi3.Operation) (*Operation, error) {
	declared := extensions{MaxBodyBytes: defaultMaxBodyBytes, TimeoutSeconds: defaultTimeoutSeconds}
	encoded, err := json.Marshal(definition.Extensions)
	if err != nil {
		return nil, fmt.Errorf("encode extensions: %w", err)
	}
	if err := json.Unmarshal(encoded, &declared); err != nil {
		return nil, fmt.Errorf("decode extensions: %w", err)
	}
	rule := access.Rule{Token: getTokenPolicy(definition.Security), Roles: declared.Roles, Module: declared.Module}
	if err := validateRule(rule); err != nil {
		return nil, err
	}
	return &Operation{
		Operation:    definition,
		Method:       method,
		Path:         path,
		Rule:         rule,
		MaxBodyBytes: declared.MaxBodyBytes,
		Timeout:      time.Duration(declared.TimeoutSeconds) * time.Second,
		IsUnlogged:   declared.NoAccessLog,
	}, nil
}

func getTokenPolicy(security *openapi3.SecurityRequirements) access.TokenPolicy {
	switch {
	case security == nil:
		return access.TokenRequired
	case len(*security) == 0:
		return access.TokenIgnored
	case slices.ContainsFunc(*security, func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }):
		return access.TokenOptional
	default:
		return access.TokenRequired
	}
}

func validateRule(rule access.Rule) error {
	if rule.Token == access.TokenIgnored {
		if len(rule.Roles) > 0 || rule.Module != "" {
			return errors.New("x-roles and x-module cannot be enforced with `security: []`")
		}
		return nil
	}
	if len(rule.Roles) == 0 {
		return errors.New("no access rule: declare x-roles or `security: []`")
	}
	for _, role := range rule.Roles {
		if !role.Valid() {
			return fmt.Errorf("unknown role %q in x-roles", role)
		}
	}
	if rule.Module != "" && !rule.Module.Valid() {
		return fmt.Errorf("unknown x-module %q", rule.Module)
	}
	return nil
}
