// Package health answers liveness and readiness probes.
package health

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
)

const checkTimeout = 2 * time.Second

var errDraining = apperror.Unavailable(errors.New("instance is draining"))

// Checks maps a dependency's name to a function that contacts it.
type Checks map[string]func(context.Context) error

// Handler serves the health operations.
type Handler struct {
	checks     Checks
	isDraining func() bool
}

// NewHandler returns a Handler that is ready when every check passes, until isDraining.
func NewHandler(checks Checks, isDraining func() bool) *Handler {
	return &Handler{checks: checks, isDraining: isDraining}
}

// GetHealth reports that the process is running, and is not about to stop.
func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if h.isDraining() {
		return nil, errDraining
	}
	return api.GetHealth204Response{}, nil
}

// GetReadiness runs the checks concurrently and names those that fail.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if h.isDraining() {
		return nil, errDraining
	}
	ctx, cancel := context.WithTimeout(ctx, checkTimeout)
	defer cancel()

	var (
		group sync.WaitGroup
		mutex sync.Mutex
	)
	failure := apperror.Unavailable(nil)
	for name, check := range h.checks {
		group.Go(func() {
			if err := check(ctx); err != nil {
				mutex.Lock()
				defer mutex.Unlock()
				failure = failure.WithField(name)
				failure.Cause = errors.Join(failure.Cause, fmt.Errorf("check %s: %w", name, err))
			}
		})
	}
	group.Wait()

	if failure.Cause != nil {
		return nil, failure
	}
	return api.GetReadiness204Response{}, nil
}
