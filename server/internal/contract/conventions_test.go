package contract

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
)

// visitRequestSchemas calls visit for every parameter's schema and for every schema within a JSON body.
func visitRequestSchemas(t *testing.T, visit func(location string, schema *openapi3.Schema)) {
	t.Helper()
	var visitTree func(location string, schema *openapi3.Schema)
	visitTree = func(location string, schema *openapi3.Schema) {
		visit(location, schema)
		for name, property := range schema.Properties {
			visitTree(location+"."+name, property.Value)
		}
		if schema.Items != nil {
			visitTree(location+"[]", schema.Items.Value)
		}
	}
	for _, operation := range listOperations(t) {
		for _, parameter := range operation.Parameters {
			visitTree(operation.OperationID+"?"+parameter.Value.Name, parameter.Value.Schema.Value)
		}
		if schema := operation.GetJSONBodySchema(); schema != nil {
			visitTree(operation.OperationID, schema)
		}
	}
}

func TestDocument_IsValidOpenAPI(t *testing.T) {
	t.Parallel()
	assert.NoError(t, listOperations(t)[0].Document.Validate(t.Context()))
}

func TestOperation_DeclaresDefaultErrorResponse(t *testing.T) {
	t.Parallel()
	for _, operation := range listOperations(t) {
		if assert.NotNil(t, operation.Responses.Default(), operation.OperationID) {
			assert.Equal(t, "#/components/responses/Error", operation.Responses.Default().Ref, operation.OperationID)
		}
	}
}

// encoding/json ignores the case of keys, so an unvalidated "NOTE" would otherwise be stored as note.
func TestRequestObject_ForbidsAdditionalProperties(t *testing.T) {
	t.Parallel()
	visitRequestSchemas(t, func(location string, schema *openapi3.Schema) {
		if len(schema.Properties) > 0 {
			assert.Equal(t, new(false), schema.AdditionalProperties.Has, "%s needs additionalProperties: false", location)
		}
	})
}

// An unbounded number wraps around silently when a handler converts it to int32.
func TestRequestNumber_HasMinimumAndMaximum(t *testing.T) {
	t.Parallel()
	visitRequestSchemas(t, func(location string, schema *openapi3.Schema) {
		if (schema.Type.Is(openapi3.TypeInteger) || schema.Type.Is(openapi3.TypeNumber)) && len(schema.Enum) == 0 {
			assert.True(t, schema.Min != nil && schema.Max != nil, "%s needs minimum and maximum", location)
		}
	})
}
