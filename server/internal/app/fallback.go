package app

import (
	"net/http"
	"strings"

	"staffnook/server/internal/apperror"
)

// fallbackPattern matches what no route does, so that 404 and 405 are JSON like every other error.
const fallbackPattern = "/"

var errMethodNotAllowed = &apperror.Error{
	Kind:    apperror.KindMethodNotAllowed,
	Code:    "method_not_allowed",
	Message: "path does not support this method",
}

func (rt *router) handleUnknownRoute(w http.ResponseWriter, r *http.Request) {
	var allowedMethods []string
	for _, method := range []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
		if _, pattern := rt.mux.Handler(&http.Request{Method: method, URL: r.URL}); pattern != fallbackPattern {
			allowedMethods = append(allowedMethods, method)
		}
	}
	if len(allowedMethods) == 0 {
		rt.writeError(w, r, apperror.ErrNotFound)
		return
	}
	w.Header().Set("Allow", strings.Join(allowedMethods, ", "))
	rt.writeError(w, r, errMethodNotAllowed)
}
