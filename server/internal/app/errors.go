package app

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/postgres"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:         http.StatusInternalServerError,
	apperror.KindMalformed:        http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindMethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindInvalid:          http.StatusUnprocessableEntity,
	apperror.KindTooManyAttempts:  http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// classifyError decides what the client learns of err.
func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	switch {
	case postgres.IsNoRows(err):
		// Queries filter by company_id, so this is also the answer for another company's id.
		return apperror.ErrNotFound
	case postgres.IsUnstorableValue(err):
		return apperror.Invalid("validation_failed", "request contains a NUL character or a value out of range")
	case postgres.IsTransient(err), errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled):
		return apperror.Unavailable(err)
	default:
		return &apperror.Error{Kind: apperror.KindInternal, Code: "internal", Message: "internal server error"}
	}
}

func (rt *router) writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError := classifyError(err)
	status := statusByKind[appError.Kind]
	hasClientDisconnected := errors.Is(r.Context().Err(), context.Canceled)
	if status >= http.StatusInternalServerError && !hasClientDisconnected {
		rt.logFailure(r, err)
	}

	body := api.Error{Code: appError.Code, Message: appError.Message}
	if len(appError.Fields) > 0 {
		body.Fields = &appError.Fields
	}
	if len(appError.Params) > 0 {
		body.Params = &appError.Params
	}
	if appError.RetryAfter > 0 {
		body.RetryAfterSeconds = new(int(math.Ceil(appError.RetryAfter.Seconds())))
		w.Header().Set("Retry-After", strconv.Itoa(*body.RetryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // Fails only if the client has disconnected.
}

// logFailure logs the text of err, which for a PgError omits Detail and so any row values.
func (rt *router) logFailure(r *http.Request, err error) {
	// Health checks, the only unlogged GETs, reveal nobody's timing.
	if operation := rt.operations[r.Pattern]; operation != nil && operation.IsUnlogged && r.Method != http.MethodGet {
		rt.deferredLog.addFailure(r.Pattern, err)
		return
	}
	rt.logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err.Error())
}

// writeBindingError replaces the generated handlers, whose messages quote the submitted value.
func (rt *router) writeBindingError(w http.ResponseWriter, r *http.Request, err error) {
	rt.writeError(w, r, apperror.FromBodyError(err, "request parameters or body cannot be decoded"))
}
