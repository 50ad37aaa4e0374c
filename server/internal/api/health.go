package api

import (
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"sefer/internal/apperror"
)

const healthCheckTimeout = 2 * time.Second

// HealthCheck probes a dependency that reading does not need.
type HealthCheck func(context.Context) error

// GetHealth implements GET /healthz.
func (h *Handler) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: HealthStatusOk}, nil
}

// GetReadiness implements GET /readyz.
func (h *Handler) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	err := runHealthCheck(ctx, func(ctx context.Context) error { return h.DB.WithContext(ctx).Exec("SELECT 1").Error })
	if err != nil {
		return nil, errors.Join(apperror.ErrUnavailable, err)
	}
	var unavailable []string
	for _, name := range slices.Sorted(maps.Keys(h.HealthChecks)) {
		if runHealthCheck(ctx, h.HealthChecks[name]) != nil {
			unavailable = append(unavailable, name)
		}
	}
	if len(unavailable) > 0 {
		return GetReadiness200JSONResponse{Status: HealthStatusDegraded, Unavailable: &unavailable}, nil
	}
	return GetReadiness200JSONResponse{Status: HealthStatusOk}, nil
}

func runHealthCheck(ctx context.Context, check HealthCheck) error {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	return check(ctx)
}
