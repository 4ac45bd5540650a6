// Package company serves the company's modules, branding, settings and audit log. docs/admin.md states the rules.
package company

import (
	"context"
	"fmt"
	"slices"
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/postgres"
)

// Topic is the event topic of the company's own queries. The app refetches Home with every topic.
const Topic = "company"

// Handler implements the operations of openapi/company.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	files     *files.Store
	publisher *events.Publisher
	// timeZones is loaded once, because PostgreSQL reads a file for each zone.
	timeZones atomic.Pointer[[]string]
}

// NewHandler returns a Handler that stores companies in pool and their logos in store.
func NewHandler(pool *pgxpool.Pool, store *files.Store, publisher *events.Publisher) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), files: store, publisher: publisher}
}

// SetModuleEnabled switches one module on or off. Repeating it changes nothing.
func (h *Handler) SetModuleEnabled(ctx context.Context, request api.SetModuleEnabledRequestObject) (api.SetModuleEnabledResponseObject, error) {
	principal, module, isEnabled := access.GetPrincipal(ctx), string(request.Module), request.Body.IsEnabled
	var modules []string
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		company, err := queries.LockOrganization(ctx, principal.CompanyID)
		if err != nil {
			return fmt.Errorf("lock company: %w", err)
		}
		modules = company.EnabledModules
		if slices.Contains(modules, module) == isEnabled {
			return nil
		}
		modules, err = queries.SetModuleEnabled(ctx, db.SetModuleEnabledParams{ID: company.ID, Module: module, IsEnabled: isEnabled})
		if err != nil {
			return fmt.Errorf("set module %q: %w", module, err)
		}
		entry := audit.Entry{Action: "module.disabled", Details: map[string]string{"module": module}}
		if isEnabled {
			entry.Action = "module.enabled"
		}
		return audit.Record(ctx, queries, principal, entry)
	})
	if err != nil {
		return nil, err
	}
	h.publisher.Publish(ctx, principal.CompanyID, events.Audience{Everyone: true}, Topic, events.TopicApprovals)

	response := api.SetModuleEnabled200JSONResponse{Modules: make([]api.Module, len(modules))}
	for index, name := range modules {
		response.Modules[index] = api.Module(name)
	}
	return response, nil
}

// HideSetupChecklist removes the set-up checklist from the Home of every HR admin.
func (h *Handler) HideSetupChecklist(ctx context.Context, _ api.HideSetupChecklistRequestObject) (api.HideSetupChecklistResponseObject, error) {
	companyID := access.GetPrincipal(ctx).CompanyID
	if err := h.queries.HideSetupChecklist(ctx, companyID); err != nil {
		return nil, fmt.Errorf("hide set-up checklist: %w", err)
	}
	h.publisher.Publish(ctx, companyID, events.Audience{HRAdmins: true}, Topic)
	return api.HideSetupChecklist204Response{}, nil
}
