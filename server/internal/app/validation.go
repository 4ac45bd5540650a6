package app

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/spec"
)

// A body can have as many unknown properties as fit in it; the response names only some.
const maxFieldErrorCount = 50

var validationOptions = &openapi3filter.Options{
	MultiError:              true,
	SkipSettingDefaults:     true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()},
}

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
	input := &openapi3filter.RequestValidationInput{Request: r, PathParams: map[string]string{}, Options: validationOptions}
	fields := map[string]string{}

	for _, reference := range operation.Parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			input.PathParams[parameter.Name] = r.PathValue(parameter.Name)
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter); err != nil {
			fields[parameter.Name] = getFieldCode(err)
		}
	}
	if hasJSONBody {
		if err := openapi3filter.ValidateRequestBody(r.Context(), input, operation.RequestBody.Value); err != nil {
			if _, isSchemaError := errors.AsType[*openapi3.SchemaError](err); !isSchemaError {
				return apperror.FromBodyError(err, "request body must be JSON with Content-Type application/json")
			}
			collectFieldErrors(errors.Unwrap(err), fields)
		}
	}
	if len(fields) > 0 {
		return apperror.InvalidFields(fields)
	}
	return nil
}

// collectFieldErrors adds an entry such as "questions.0.text" to fields for each schema violation in err.
func collectFieldErrors(err error, fields map[string]string) {
	switch typedError := err.(type) { //nolint:errorlint // errors.As would return only the first of a MultiError.
	case openapi3.MultiError:
		for _, nestedError := range typedError {
			collectFieldErrors(nestedError, fields)
		}
	case *openapi3.SchemaError:
		if len(fields) < maxFieldErrorCount {
			fields[getFieldName(typedError)] = getFieldCode(typedError)
		}
	default:
		fields["body"] = "invalid"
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
