package payslipbatch

import (
	"context"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/currency"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

var (
	errSumMismatch     = apperror.Invalid("sum_mismatch", "netMinor is not grossMinor minus deductionsMinor").WithField("netMinor")
	errInvalidEmployee = apperror.InvalidField("employeeId", "invalid")
)

// CreatePayslipRow adds figures that HR typed.
func (h *Handler) CreatePayslipRow(ctx context.Context, request api.CreatePayslipRowRequestObject) (api.CreatePayslipRowResponseObject, error) {
	figures := *request.Body
	err := h.openBatch(ctx, figures.Dates, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := checkFigures(ctx, queries, batch, figures); err != nil {
			return err
		}
		row := db.CreatePayslipBatchRowsParams{
			BatchID: batch.ID, EmployeeID: &figures.EmployeeID, Currency: figures.Currency,
			GrossMinor: &figures.GrossMinor, DeductionsMinor: &figures.DeductionsMinor, NetMinor: &figures.NetMinor,
		}
		row.PayDate, row.PeriodStart, row.PeriodEnd = fromAPIDates(figures.Dates).listOverrides(getBatchDates(batch))
		_, err := queries.CreatePayslipBatchRows(ctx, []db.CreatePayslipBatchRowsParams{row})
		return err
	})
	return api.CreatePayslipRow204Response{}, err
}

// UpdatePayslipRow replaces a row's figures.
func (h *Handler) UpdatePayslipRow(ctx context.Context, request api.UpdatePayslipRowRequestObject) (api.UpdatePayslipRowResponseObject, error) {
	figures := *request.Body
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := checkFigures(ctx, queries, batch, figures); err != nil {
			return err
		}
		row := db.UpdatePayslipBatchRowParams{
			ID: request.ID, BatchID: batch.ID, EmployeeID: &figures.EmployeeID, Currency: figures.Currency,
			GrossMinor: &figures.GrossMinor, DeductionsMinor: &figures.DeductionsMinor, NetMinor: &figures.NetMinor,
		}
		row.PayDate, row.PeriodStart, row.PeriodEnd = fromAPIDates(figures.Dates).listOverrides(getBatchDates(batch))
		_, err := queries.UpdatePayslipBatchRow(ctx, row)
		return err
	})
	return api.UpdatePayslipRow204Response{}, err
}

// AssignPayslipRow sets a row's employee.
func (h *Handler) AssignPayslipRow(ctx context.Context, request api.AssignPayslipRowRequestObject) (api.AssignPayslipRowResponseObject, error) {
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := checkEmployee(ctx, queries, batch, request.Body.EmployeeID); err != nil {
			return err
		}
		_, err := queries.ResolvePayslipBatchRow(ctx, db.ResolvePayslipBatchRowParams{ID: request.ID, BatchID: batch.ID, EmployeeID: &request.Body.EmployeeID})
		return err
	})
	return api.AssignPayslipRow204Response{}, err
}

// ResolvePayslipDuplicate records whether a row replaces the published payslip or is added beside it.
func (h *Handler) ResolvePayslipDuplicate(ctx context.Context, request api.ResolvePayslipDuplicateRequestObject) (api.ResolvePayslipDuplicateResponseObject, error) {
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		_, err := queries.ResolvePayslipBatchRow(ctx, db.ResolvePayslipBatchRowParams{ID: request.ID, BatchID: batch.ID, DuplicateAction: string(request.Body.Action)})
		return err
	})
	return api.ResolvePayslipDuplicate204Response{}, err
}

// DeletePayslipRow removes a row from the batch.
func (h *Handler) DeletePayslipRow(ctx context.Context, request api.DeletePayslipRowRequestObject) (api.DeletePayslipRowResponseObject, error) {
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		rowCount, err := queries.DeletePayslipBatchRows(ctx, db.DeletePayslipBatchRowsParams{BatchID: batch.ID, Ids: []uuid.UUID{request.ID}})
		if err == nil && rowCount == 0 {
			return apperror.ErrNotFound
		}
		return err
	})
	return api.DeletePayslipRow204Response{}, err
}

// SkipPayslipEmployee stops listing an employee as missing.
func (h *Handler) SkipPayslipEmployee(ctx context.Context, request api.SkipPayslipEmployeeRequestObject) (api.SkipPayslipEmployeeResponseObject, error) {
	err := h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := checkEmployee(ctx, queries, batch, request.Body.EmployeeID); err != nil {
			return err
		}
		return queries.SkipPayslipBatchEmployee(ctx, db.SkipPayslipBatchEmployeeParams{ID: batch.ID, EmployeeID: request.Body.EmployeeID})
	})
	return api.SkipPayslipEmployee204Response{}, err
}

func checkFigures(ctx context.Context, queries *db.Queries, batch db.PayslipBatch, figures api.PayslipFigures) error {
	switch {
	case fromAPIDates(figures.Dates).isReversed():
		return errPeriodReversed
	case !currency.IsValid(figures.Currency):
		return apperror.InvalidField("currency", "invalid")
	case figures.GrossMinor-figures.DeductionsMinor != figures.NetMinor:
		return errSumMismatch
	}
	return checkEmployee(ctx, queries, batch, figures.EmployeeID)
}

func checkEmployee(ctx context.Context, queries *db.Queries, batch db.PayslipBatch, employeeID uuid.UUID) error {
	_, err := queries.GetPayrollEmployeeID(ctx, db.GetPayrollEmployeeIDParams{ID: employeeID, CompanyID: batch.CompanyID})
	if postgres.IsNoRows(err) {
		return errInvalidEmployee
	}
	return err
}
