// Package home serves the Home screen with one statement after the authorization query.
//
// To add a module's summary:
//   - In its migration, create a PL/pgSQL function like home_leave_json that returns the summary
//     in the shape of its OpenAPI schema. PL/pgSQL keeps the plan, and starts it only when called.
//   - Add one line to GetHome in db/queries/home.sql, under a CASE on the module and the role.
//   - Add the property to HomeSummary in openapi/home.yaml and, if it has a badge, to HomeBadges
//     and countBadges.
//
// Home is the most requested route, so a summary is one statement of one or two probes of an
// index that starts with the employee or company id, partial on the status that it counts.
package home

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/segmentio/encoding/json"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
)

// Handler implements the operation of openapi/home.yaml.
type Handler struct {
	queries *db.Queries
}

// NewHandler returns a Handler that reads from pool.
func NewHandler(pool *pgxpool.Pool) *Handler {
	return &Handler{queries: db.New(pool)}
}

// GetHome returns the caller, their company and the summary of each enabled module.
func (h *Handler) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	monday := findMonday(principal.Today)
	row, err := h.queries.GetHome(ctx, db.GetHomeParams{
		EmployeeID: principal.EmployeeID,
		Today:      principal.Today,
		WeekStart:  monday,
		WeekEnd:    monday.AddDate(0, 0, 6),
		YearStart:  leave.FindYear(principal.Today, principal.LeaveYearStartMonth).Start,
	})
	if err != nil {
		return nil, fmt.Errorf("get home: %w", err)
	}

	home := api.GetHome200JSONResponse{
		Today:    dates.ToAPI(principal.Today),
		Employee: toAPIEmployee(principal, row),
		Company:  toAPICompany(principal, row),
		Modules:  principal.Modules,
	}
	if err := errors.Join(json.Unmarshal(row.Summary, &home.Summary), json.Unmarshal(row.Away, &home.Away)); err != nil {
		return nil, fmt.Errorf("decode home: %w", err)
	}
	home.Badges = countBadges(home.Summary)
	return home, nil
}

func countBadges(summary api.HomeSummary) api.HomeBadges {
	var badges api.HomeBadges
	if summary.Approvals != nil {
		badges.Approvals = summary.Approvals.LeaveCount + summary.Approvals.ExpenseCount + summary.Approvals.AbsenceCount
	}
	if summary.Absence != nil {
		badges.Sickness = summary.Absence.ReviewCount
	}
	if summary.Expenses != nil {
		badges.Expenses = summary.Expenses.RejectedCount
	}
	if summary.Onboarding != nil {
		badges.Onboarding = summary.Onboarding.TaskCount - summary.Onboarding.DoneCount
	}
	if summary.Documents != nil {
		badges.Documents = summary.Documents.PendingCount
	}
	if summary.Cases != nil {
		badges.Cases = summary.Cases.NewCount
	}
	if summary.Surveys != nil {
		badges.Surveys = summary.Surveys.OpenCount
	}
	if summary.Announcements != nil {
		badges.Announcements = summary.Announcements.UnreadCount
	}
	return badges
}

func findMonday(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) + 6) % 7
	return date.AddDate(0, 0, -daysSinceMonday)
}

func toAPIEmployee(principal *access.Principal, row db.GetHomeRow) api.HomeEmployee {
	employee := api.HomeEmployee{
		ID:          principal.EmployeeID,
		FullName:    row.FullName,
		Email:       row.Email,
		Role:        principal.Role,
		Locale:      principal.Locale,
		JobTitle:    row.JobTitle,
		HasApprover: row.HasApprover,
	}
	if row.ManagerID != nil {
		employee.Manager = &api.EmployeeRef{ID: *row.ManagerID, FullName: *row.ManagerName}
	}
	return employee
}

func toAPICompany(principal *access.Principal, row db.GetHomeRow) api.HomeCompany {
	company := api.HomeCompany{
		ID:                  principal.CompanyID,
		Name:                row.CompanyName,
		PrimaryColor:        row.PrimaryColor,
		AccentColor:         row.AccentColor,
		TimeZone:            principal.Location.String(),
		CurrencyDefault:     row.CurrencyDefault,
		LeaveYearStartMonth: int(principal.LeaveYearStartMonth),
	}
	if row.LogoID != nil {
		company.LogoURL = new("/logos/" + row.LogoID.String())
	}
	return company
}
