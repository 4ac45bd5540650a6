package app

import (
	"staffnook/server/internal/health"
)

// The aliases give each embedded Handler a distinct field name.
type (
	healthHandler = health.Handler
)

// handlers satisfies api.StrictServerInterface through the methods of its fields alone.
type handlers struct {
	*healthHandler
}

func registerFeatures(router *router, deps *dependencies) {
	router.registerOperations(handlers{
		healthHandler: health.NewHandler(deps.listHealthChecks()),
	})
}
