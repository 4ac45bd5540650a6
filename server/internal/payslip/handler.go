// Package payslip serves published payslips. Only their owner and HR admins may read them; a manager may not.
package payslip

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/pdfviewer"
)

// Topic is the event topic of published payslips.
const Topic = "payslips"

// Handler implements the operations of openapi/payslip.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	viewer    *pdfviewer.Viewer
	publisher *events.Publisher
}

// NewHandler returns a Handler that stores payslips in pool.
func NewHandler(pool *pgxpool.Pool, viewer *pdfviewer.Viewer, publisher *events.Publisher) *Handler {
	return &Handler{pool: pool, queries: db.New(pool), viewer: viewer, publisher: publisher}
}

// GetPayslip returns one payslip with its owner.
func (h *Handler) GetPayslip(ctx context.Context, request api.GetPayslipRequestObject) (api.GetPayslipResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	owner, err := h.loadReadableOwner(ctx, principal, request.ID)
	if err != nil {
		return nil, err
	}
	history, err := h.queries.GetPayslipHistory(ctx, db.GetPayslipHistoryParams{
		CompanyID: principal.CompanyID, EmployeeID: owner.EmployeeID, ID: request.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("get payslip history: %w", err)
	}
	return api.GetPayslip200JSONResponse{
		Payslip:  toAPIPayslip(history),
		Employee: api.EmployeeRef{ID: owner.EmployeeID, FullName: owner.FullName},
	}, nil
}

// GetPayslipPdfLink returns 5-minute links to a payslip's PDF.
func (h *Handler) GetPayslipPdfLink(ctx context.Context, request api.GetPayslipPdfLinkRequestObject) (api.GetPayslipPdfLinkResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	owner, err := h.loadReadableOwner(ctx, principal, request.ID)
	if err != nil {
		return nil, err
	}
	link, err := h.viewer.CreateLink(ctx, principal, owner.FileID, "payslip-"+dates.Format(owner.PayDate)+".pdf")
	if err != nil {
		return nil, err
	}
	return api.GetPayslipPdfLink200JSONResponse(link), nil
}

func (h *Handler) loadReadableOwner(ctx context.Context, principal *access.Principal, payslipID uuid.UUID) (db.GetPayslipOwnerRow, error) {
	owner, err := h.queries.GetPayslipOwner(ctx, db.GetPayslipOwnerParams{ID: payslipID, CompanyID: principal.CompanyID})
	if err != nil {
		return owner, fmt.Errorf("get payslip owner: %w", err)
	}
	return owner, authorizeReader(principal, owner.EmployeeID)
}

func authorizeReader(principal *access.Principal, ownerID uuid.UUID) error {
	if principal.EmployeeID != ownerID && !principal.IsHRAdmin() {
		return apperror.ErrAccessDenied
	}
	return nil
}

func toAPIPayslip(row db.PayslipHistory) api.Payslip {
	payslip := api.Payslip{
		ID:              row.ID,
		EmployeeID:      row.EmployeeID,
		PayDate:         dates.ToAPI(row.PayDate),
		PeriodStart:     dates.ToAPI(row.PeriodStart),
		PeriodEnd:       dates.ToAPI(row.PeriodEnd),
		GrossMinor:      row.GrossMinor,
		DeductionsMinor: row.DeductionsMinor,
		NetMinor:        row.NetMinor,
		Currency:        row.Currency,
		YearToDate: api.PayslipYearToDate{
			PayslipCount:    row.YearCount,
			GrossMinor:      row.YearGrossMinor,
			DeductionsMinor: row.YearGrossMinor - row.YearNetMinor,
			NetMinor:        row.YearNetMinor,
		},
	}
	if row.HasPrevious {
		payslip.Previous = &api.PreviousPayslip{PeriodEnd: dates.ToAPI(row.PreviousPeriodEnd), NetMinor: row.PreviousNetMinor}
	}
	return payslip
}
