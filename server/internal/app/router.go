package app

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/metrics"
	"staffnook/server/internal/spec"
)

const maxDiscardedBytes = 20_000_000

// router is the generated code's BaseRouter. Wrapping each route as it is registered puts
// authentication before parameter binding, which the generated Middlewares option cannot.
type router struct {
	mux           *http.ServeMux
	operations    map[string]*spec.Operation
	authenticator *access.Authenticator
	logger        *slog.Logger
	deferredLog   *deferredLog
	metrics       *metrics.Metrics
}

func newRouter(operations map[string]*spec.Operation, authenticator *access.Authenticator, logger *slog.Logger, requestMetrics *metrics.Metrics) *router {
	rt := &router{mux: http.NewServeMux(), operations: operations, authenticator: authenticator, logger: logger, deferredLog: newDeferredLog(logger), metrics: requestMetrics}
	rt.registerPublicRoute(fallbackPattern, http.HandlerFunc(rt.handleUnknownRoute))
	return rt
}

// registerOperations routes every operation of the contract to its method of server.
func (rt *router) registerOperations(server api.StrictServerInterface) {
	strictHandler := api.NewStrictHandlerWithOptions(server, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  rt.writeBindingError,
		ResponseErrorHandlerFunc: rt.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{BaseRouter: rt, ErrorHandlerFunc: rt.writeBindingError})
}

// registerPublicRoute adds a route outside the contract, such as an HTML page.
// It is logged, but handler must do its own access check.
func (rt *router) registerPublicRoute(pattern string, handler http.Handler) {
	rt.mux.Handle(pattern, rt.logRequests(rt.recoverPanics(handler)))
}

// HandleFunc registers one operation behind its access rule. The generated code calls it.
func (rt *router) HandleFunc(pattern string, next func(http.ResponseWriter, *http.Request)) {
	operation, ok := rt.operations[pattern]
	if !ok {
		panic("app: route " + pattern + " is not in openapi.yaml; run `npm run generate`")
	}
	handler := rt.recoverPanics(rt.enforceContract(operation, next))
	if !operation.IsUnlogged {
		handler = rt.logRequests(handler)
	}
	rt.mux.Handle(pattern, handler)
}

func (rt *router) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	rt.mux.ServeHTTP(w, r)
}

// enforceContract authenticates, authorizes, limits and validates a request, in that order.
func (rt *router) enforceContract(operation *spec.Operation, next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		deadline := time.Now().Add(operation.Timeout)
		ctx, cancel := context.WithDeadline(r.Context(), deadline)
		defer cancel()

		if operation.RequestBody != nil {
			// Reading the body ignores ctx. This fails only on a closed connection, where the read fails too.
			_ = http.NewResponseController(w).SetReadDeadline(deadline)
			defer discardBody(r.Body)
		}
		ctx, err := rt.authorize(ctx, operation.Rule, r.Header.Get("Authorization"))
		if err != nil {
			rt.writeError(w, r, err)
			return
		}
		r = r.WithContext(ctx)
		r.Body = http.MaxBytesReader(w, r.Body, operation.MaxBodyBytes)
		if err := validateRequest(operation, r); err != nil {
			rt.writeError(w, r, err)
			return
		}
		next(&contentLengthWriter{ResponseWriter: w}, r)
	}
}

// authorize returns ctx with the caller's principal, if rule takes a token.
func (rt *router) authorize(ctx context.Context, rule access.Rule, header string) (context.Context, error) {
	if rule.Token == access.TokenIgnored || (rule.Token == access.TokenOptional && header == "") {
		return ctx, nil
	}
	scheme, accessToken, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return nil, apperror.ErrUnauthenticated
	}
	principal, err := rt.authenticator.Authenticate(ctx, accessToken)
	if err != nil {
		return nil, err
	}
	if err := rule.Authorize(principal); err != nil {
		return nil, err
	}
	return access.WithPrincipal(ctx, principal), nil
}

// discardBody reads the rest of a refused upload. Closing the connection on it instead would
// show the phone a network error, which it retries, and not the refusal.
func discardBody(body io.Reader) {
	_, _ = io.CopyN(io.Discard, body, maxDiscardedBytes)
}
