// Package apperror defines the one error type that reaches API clients.
// Any other error becomes a 500 or 503 whose cause is only logged.
package apperror

import (
	"maps"
	"strings"
	"time"
)

// Kind selects the HTTP status.
type Kind int

// The kinds of error.
const (
	KindInternal Kind = iota
	KindMalformed
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindMethodNotAllowed
	KindConflict
	KindTooLarge
	KindInvalid
	KindTooManyAttempts
	KindUnavailable
)

// Error is a refusal with a stable Code, which the app translates. Message is for developers.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// Fields maps a request field to an error code.
	Fields map[string]string
	// Params holds values for the translated message.
	Params     map[string]string
	RetryAfter time.Duration
	// Cause is logged and never sent.
	Cause error
}

// Errors that every feature shares.
var (
	ErrUnauthenticated = Unauthenticated("unauthenticated", "token is missing, invalid or expired")
	ErrAccessDenied    = Forbidden("access_denied", "caller may not access this resource")
	ErrModuleDisabled  = Forbidden("module_disabled", "module is disabled for this company")
	ErrNotFound        = &Error{Kind: KindNotFound, Code: "not_found", Message: "resource does not exist"}
)

// Malformed is a 400: the request cannot be parsed.
func Malformed(message string) *Error {
	return &Error{Kind: KindMalformed, Code: "malformed_request", Message: message}
}

// Unauthenticated is a 401.
func Unauthenticated(code, message string) *Error {
	return &Error{Kind: KindUnauthenticated, Code: code, Message: message}
}

// Forbidden is a 403.
func Forbidden(code, message string) *Error {
	return &Error{Kind: KindForbidden, Code: code, Message: message}
}

// Conflict is a 409: the resource is no longer in the state that the request expects.
func Conflict(code, message string) *Error {
	return &Error{Kind: KindConflict, Code: code, Message: message}
}

// TooLarge is a 413.
func TooLarge(code, message string) *Error {
	return &Error{Kind: KindTooLarge, Code: code, Message: message}
}

// Invalid is a 422: the request breaks a rule, and the user can correct it.
func Invalid(code, message string) *Error {
	return &Error{Kind: KindInvalid, Code: code, Message: message}
}

// InvalidFields is the 422 of schema validation. fields maps each field to an error code,
// and limits adds the limits that they exceed to the message.
func InvalidFields(fields map[string]string, limits ...string) *Error {
	message := strings.Join(append([]string{"request has invalid fields"}, limits...), "; ")
	return &Error{Kind: KindInvalid, Code: "validation_failed", Message: message, Fields: fields}
}

// InvalidField is InvalidFields for one field.
func InvalidField(field, code string) *Error {
	return InvalidFields(map[string]string{field: code})
}

// TooManyAttempts is a 429.
func TooManyAttempts(retryAfter time.Duration) *Error {
	return &Error{Kind: KindTooManyAttempts, Code: "too_many_attempts", Message: "attempt limit reached", RetryAfter: retryAfter}
}

// Unavailable is a 503: a dependency failed, and the client can retry.
func Unavailable(cause error) *Error {
	return &Error{Kind: KindUnavailable, Code: "service_unavailable", Message: "a dependency is unavailable", Cause: cause}
}

// WithField returns a copy that attributes the error's code to a request field.
func (e *Error) WithField(name string) *Error {
	result := *e
	result.Fields = copyWithEntry(e.Fields, name, e.Code)
	return &result
}

// WithParam returns a copy with a value for the translated message.
func (e *Error) WithParam(name, value string) *Error {
	result := *e
	result.Params = copyWithEntry(e.Params, name, value)
	return &result
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Code + ": " + e.Cause.Error()
	}
	return e.Code + ": " + e.Message
}

func (e *Error) Unwrap() error { return e.Cause }

func copyWithEntry(entries map[string]string, key, value string) map[string]string {
	result := make(map[string]string, len(entries)+1)
	maps.Copy(result, entries)
	result[key] = value
	return result
}
