// Package employee lets HR admins list, invite and edit employees. docs/admin.md states the rules.
//
// Every change to a role, a manager or a status runs under LockOrganization, so that the rules
// that span rows (no manager cycle, an active HR admin) hold under concurrent requests.
package employee

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/postgres"
)

// Topic is the event topic of every query of employee records.
const Topic = "people"

// Hooks let other features take part in a change, inside its transaction. An error refuses the change.
type Hooks struct {
	// AfterInvite runs once the invited employee is stored.
	AfterInvite []func(ctx context.Context, queries *db.Queries, employeeID uuid.UUID, input api.InviteInput) error
	// BeforeAdminRemoval runs before an HR admin is demoted or marked as left.
	BeforeAdminRemoval []func(ctx context.Context, queries *db.Queries, admin db.Employee) error
}

// Handler implements the operations of openapi/employee.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	publisher *events.Publisher
	mailer    *mail.Mailer
	now       func() time.Time
	hooks     Hooks
}

// NewHandler returns a Handler that stores employees in pool.
func NewHandler(pool *pgxpool.Pool, publisher *events.Publisher, mailer *mail.Mailer, now func() time.Time, hooks Hooks) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), publisher: publisher, mailer: mailer, now: now, hooks: hooks}
}

// GetEmployee returns one employee of the caller's company.
func (h *Handler) GetEmployee(ctx context.Context, request api.GetEmployeeRequestObject) (api.GetEmployeeResponseObject, error) {
	detail, err := h.loadDetail(ctx, request.ID)
	return api.GetEmployee200JSONResponse(detail), err
}

func (h *Handler) loadDetail(ctx context.Context, employeeID uuid.UUID) (api.EmployeeDetail, error) {
	principal := access.GetPrincipal(ctx)
	row, err := h.queries.GetEmployeeDetail(ctx, db.GetEmployeeDetailParams{
		CompanyID: principal.CompanyID,
		ID:        employeeID,
		Now:       h.now(),
		Today:     principal.Today,
		YearStart: leave.FindYear(principal.Today, principal.LeaveYearStartMonth).Start,
	})
	if err != nil {
		return api.EmployeeDetail{}, fmt.Errorf("get employee detail: %w", err)
	}
	detail := api.EmployeeDetail{
		Employee:        toAPISummary(row.EmployeeSummary),
		EndDate:         dates.ToOptionalAPI(row.EndDate),
		Locale:          api.Locale(row.Locale),
		WorkingDays:     row.WorkingDays,
		HolidayCalendar: api.HolidayCalendarRef{ID: row.HolidayCalendarID, Name: row.CalendarName},
		HasOpenInvite:   row.HasOpenInvite,
	}
	if err := json.Unmarshal(row.Balance, &detail.Balance); err != nil {
		return detail, fmt.Errorf("decode balance: %w", err)
	}
	return detail, nil
}

// changeEmployee runs apply in a transaction that has locked the organization and the employee.
func (h *Handler) changeEmployee(ctx context.Context, employeeID uuid.UUID, apply func(*db.Queries, db.Employee) error) error {
	companyID := access.GetPrincipal(ctx).CompanyID
	return postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		if _, err := LockOrganization(ctx, queries, companyID); err != nil {
			return err
		}
		employee, err := queries.LockEmployeeRecord(ctx, db.LockEmployeeRecordParams{CompanyID: companyID, ID: employeeID})
		if err != nil {
			return fmt.Errorf("lock employee: %w", err)
		}
		return apply(queries, employee)
	})
}

// publishChange tells the HR admins about a committed change. The apps of affectedIDs reconnect,
// which refetches everything under their new role and manager. A nil id is skipped.
func (h *Handler) publishChange(ctx context.Context, affectedIDs ...*uuid.UUID) {
	companyID := access.GetPrincipal(ctx).CompanyID
	h.publisher.Publish(ctx, companyID, events.Audience{HRAdmins: true}, Topic, leave.Topic, events.TopicApprovals)
	h.publisher.PublishDirectoryChange(ctx, companyID)

	var employeeIDs []uuid.UUID
	for _, id := range affectedIDs {
		if id != nil {
			employeeIDs = append(employeeIDs, *id)
		}
	}
	if len(employeeIDs) > 0 {
		h.publisher.Disconnect(ctx, companyID, employeeIDs...)
	}
}
