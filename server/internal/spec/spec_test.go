package spec

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/access"
)

func parseOperationWith(properties string) (*Operation, error) {
	operations, err := Parse(fmt.Appendf(nil, `{openapi: 3.0.3, paths: {/items: {get: {%s}}}}`, properties))
	return operations["GET /items"], err
}

func TestParse_RefusesOperationWithoutValidAccessRule(t *testing.T) {
	for properties, expectedMessage := range map[string]string{
		`operationId: listItems`:                 "no access rule",
		`x-role: [employee]`:                     "no access rule",
		`security: [{}, {bearerAuth: []}]`:       "no access rule",
		`x-roles: [admin]`:                       `unknown role "admin"`,
		`x-roles: [employee], x-module: holiday`: `unknown x-module "holiday"`,
		`security: [], x-roles: [hr_admin]`:      "cannot be enforced",
	} {
		_, err := parseOperationWith(properties)

		assert.ErrorContains(t, err, expectedMessage, properties)
	}
}

func TestParse_ReadsTokenPolicy(t *testing.T) {
	for properties, expected := range map[string]access.TokenPolicy{
		`x-roles: [employee]`:                                   access.TokenRequired,
		`x-roles: [employee], security: [{bearerAuth: []}]`:     access.TokenRequired,
		`x-roles: [employee], security: [{}, {bearerAuth: []}]`: access.TokenOptional,
		`security: []`: access.TokenIgnored,
	} {
		operation, err := parseOperationWith(properties)

		require.NoError(t, err, properties)
		assert.Equal(t, expected, operation.Rule.Token, properties)
	}
}
