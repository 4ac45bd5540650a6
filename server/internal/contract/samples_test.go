package contract

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// buildSample returns a value that satisfies schema. A schema with a pattern or a rule of its own needs an `example`.
func buildSample(schema *openapi3.Schema, includeOptional bool) any {
	switch {
	case schema.Example != nil:
		return schema.Example
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case len(schema.AllOf) == 1:
		return buildSample(schema.AllOf[0].Value, includeOptional)
	case schema.Type.Is(openapi3.TypeString):
		return buildSampleString(schema)
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		if schema.Min != nil {
			return *schema.Min
		}
		return 1
	case schema.Type.Is(openapi3.TypeArray):
		items := make([]any, max(schema.MinItems, 1))
		for index := range items {
			items[index] = buildSample(schema.Items.Value, includeOptional)
		}
		return items
	default:
		object := map[string]any{}
		for name, property := range schema.Properties {
			if includeOptional || slices.Contains(schema.Required, name) {
				object[name] = buildSample(property.Value, includeOptional)
			}
		}
		return object
	}
}

func buildSampleString(schema *openapi3.Schema) string {
	switch schema.Format {
	case "uuid":
		return uuid.NewString()
	case "date":
		return "2027-03-01"
	case "date-time":
		return "2027-03-01T09:00:00Z"
	case "email":
		return uuid.NewString() + "@example.com"
	default:
		return strings.Repeat("a", int(max(schema.MinLength, 1)))
	}
}

// listInvalidValues returns values that validation or PostgreSQL is likely to refuse in place of a schema's sample.
func listInvalidValues(schema *openapi3.Schema) []any {
	wrongTypes := []any{nil, true, "text", []any{nil}, map[string]any{}}
	switch {
	case schema.Format == "date":
		return append(wrongTypes, "0000-01-01", "1900-01-01", "2199-12-31", "9999-12-31", "2027-02-31")
	case schema.Format == "date-time":
		return append(wrongTypes, "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59")
	case schema.Type.Is(openapi3.TypeString):
		return append(wrongTypes, 1, "", " ", "a\x00b", "a\xffb", "0000-00", "9999-99", strings.Repeat("ä", 3000))
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		return append(wrongTypes, -1, 0, 0.3, 1<<31, int64(1<<63-1), 1e300)
	default:
		return append(wrongTypes, 1, []any{})
	}
}

// listMutations returns copies of sample, each with one value at some depth replaced by an invalid one.
func listMutations(schema *openapi3.Schema, sample any) []any {
	mutations := listInvalidValues(schema)
	switch typedSample := sample.(type) {
	case map[string]any:
		for name, property := range schema.Properties {
			value, isPresent := typedSample[name]
			if !isPresent {
				value = buildSample(property.Value, true)
			}
			for _, mutatedValue := range listMutations(property.Value, value) {
				mutation := maps.Clone(typedSample)
				mutation[name] = mutatedValue
				mutations = append(mutations, mutation)
			}
		}
	case []any:
		if len(typedSample) > 0 && schema.Items != nil {
			for _, mutatedItem := range listMutations(schema.Items.Value, typedSample[0]) {
				mutations = append(mutations, append([]any{mutatedItem}, typedSample[1:]...))
			}
		}
	}
	return mutations
}

func formatParameter(value any) string {
	if items, isArray := value.([]any); isArray && len(items) > 0 {
		return fmt.Sprint(items[0])
	}
	return fmt.Sprint(value)
}
