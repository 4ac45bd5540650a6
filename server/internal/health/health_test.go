package health_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/health"
)

func TestGetHealth_Returns204WithoutToken(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Get(nil, "/healthz").RequireStatus(http.StatusNoContent)
}

func TestGetReadiness_Returns204WhenDependenciesRespond(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Get(nil, "/readyz").RequireStatus(http.StatusNoContent)
}

func TestGetReadiness_NamesStoppedAndFrozenDependencies(t *testing.T) {
	t.Parallel()
	handler := health.NewHandler(health.Checks{
		"running": func(context.Context) error { return nil },
		"stopped": func(context.Context) error { return errors.New("connection refused") },
		"frozen": func(ctx context.Context) error {
			<-ctx.Done()
			return ctx.Err()
		},
	}, func() bool { return false })

	_, err := handler.GetReadiness(t.Context(), api.GetReadinessRequestObject{})

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, map[string]string{"stopped": "service_unavailable", "frozen": "service_unavailable"}, actual.Fields)
}

func TestHealthChecks_FailWhileDraining(t *testing.T) {
	t.Parallel()
	handler := health.NewHandler(health.Checks{}, func() bool { return true })

	_, healthErr := handler.GetHealth(t.Context(), api.GetHealthRequestObject{})
	_, readinessErr := handler.GetReadiness(t.Context(), api.GetReadinessRequestObject{})

	assert.Equal(t, []bool{true, true}, []bool{healthErr != nil, readinessErr != nil})
}
