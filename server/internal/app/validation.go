package app

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/spec"
)

const (
	// A body can have as many unknown properties as fit in it; the response names only some.
	maxFieldErrorCount = 50
	// Collecting every violation takes several hundred times the size of the body, so a larger one
	// is validated only up to its first.
	maxFullyValidatedBytes = 20_000
)

var fieldCodeByKeyword = map[string]string{
	"required":  "required",
	"minLength": "too_short",
	"maxLength": "too_long",
	"minimum":   "too_small",
	"maximum":   "too_large",
	"minItems":  "too_few",
	"maxItems":  "too_many",
}

// validateRequest checks the parameters and a JSON body. It avoids openapi3filter.ValidateRequest,
// which would buffer a multipart upload.
func validateRequest(operation *spec.Operation, r *http.Request) error {
	hasJSONBody := operation.GetJSONBodySchema() != nil
	if len(operation.Parameters) == 0 && !hasJSONBody {
		return nil
	}
	input := &openapi3filter.RequestValidationInput{Request: r, PathParams: map[string]string{}, Options: buildValidationOptions(r)}
	found := violations{fields: map[string]string{}}

	for _, reference := range operation.Parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			input.PathParams[parameter.Name] = r.PathValue(parameter.Name)
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter); err != nil {
			found.addField(parameter.Name, err)
		}
	}
	if hasJSONBody {
		if err := openapi3filter.ValidateRequestBody(r.Context(), input, operation.RequestBody.Value); err != nil {
			if _, isSchemaError := errors.AsType[*openapi3.SchemaError](err); !isSchemaError {
				return apperror.FromBodyError(err, "request body must be JSON with Content-Type application/json")
			}
			found.addBodyErrors(errors.Unwrap(err))
		}
	}
	if len(found.fields) > 0 {
		return apperror.InvalidFields(found.fields, found.limits...)
	}
	return nil
}

func buildValidationOptions(r *http.Request) *openapi3filter.Options {
	return &openapi3filter.Options{
		MultiError:              r.ContentLength >= 0 && r.ContentLength <= maxFullyValidatedBytes,
		SkipSettingDefaults:     true,
		SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()},
	}
}

type violations struct {
	// fields maps a path such as "questions.0.text" to an error code.
	fields map[string]string
	// limits describes each exceeded limit, and quotes no submitted value.
	limits []string
}

func (v *violations) addBodyErrors(err error) {
	switch typedError := err.(type) { //nolint:errorlint // errors.As would return only the first of a MultiError.
	case openapi3.MultiError:
		for _, nestedError := range typedError {
			v.addBodyErrors(nestedError)
		}
	case *openapi3.SchemaError:
		v.addField(getFieldName(typedError), typedError)
	default:
		v.addField("body", err)
	}
}

func (v *violations) addField(name string, err error) {
	if len(v.fields) >= maxFieldErrorCount {
		return
	}
	v.fields[name] = getFieldCode(err)
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	switch {
	case !isSchemaError:
	case fieldCodeByKeyword[schemaError.SchemaField] != "":
		v.limits = append(v.limits, name+": "+schemaError.Reason)
	case schemaError.SchemaField == "format" && schemaError.Schema.Format == "date":
		v.limits = append(v.limits, fmt.Sprintf("%s: must be YYYY-MM-DD in the years %d to %d", name, dates.MinYear, dates.MaxYear))
	}
}

func getFieldName(schemaError *openapi3.SchemaError) string {
	if path := schemaError.JSONPointer(); len(path) > 0 {
		return strings.Join(path, ".")
	}
	return "body"
}

func getFieldCode(err error) string {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return "required"
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok && fieldCodeByKeyword[schemaError.SchemaField] != "" {
		return fieldCodeByKeyword[schemaError.SchemaField]
	}
	return "invalid"
}
