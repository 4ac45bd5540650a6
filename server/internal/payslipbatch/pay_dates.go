package payslipbatch

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

type payDates struct {
	payDate, periodStart, periodEnd time.Time
}

func (d payDates) isReversed() bool {
	return d.periodEnd.Before(d.periodStart)
}

func (d payDates) toAPI() api.PayDates {
	return api.PayDates{PayDate: dates.ToAPI(d.payDate), PeriodStart: dates.ToAPI(d.periodStart), PeriodEnd: dates.ToAPI(d.periodEnd)}
}

func fromAPIDates(source api.PayDates) payDates {
	return payDates{source.PayDate.Time, source.PeriodStart.Time, source.PeriodEnd.Time}
}

func getBatchDates(batch db.PayslipBatch) payDates {
	return payDates{batch.PayDate, batch.PeriodStart, batch.PeriodEnd}
}

// getRowDates returns the row's own dates, and the batch's where it has none.
func getRowDates(batch db.PayslipBatch, row *db.PayslipBatchRow) payDates {
	return payDates{
		payDate:     *cmp.Or(row.PayDate, &batch.PayDate),
		periodStart: *cmp.Or(row.PeriodStart, &batch.PeriodStart),
		periodEnd:   *cmp.Or(row.PeriodEnd, &batch.PeriodEnd),
	}
}

// listOverrides returns the dates that a row stores. Those equal to defaults are nil, and so follow the batch.
func (d payDates) listOverrides(defaults payDates) (payDate, periodStart, periodEnd *time.Time) {
	if !d.payDate.Equal(defaults.payDate) {
		payDate = &d.payDate
	}
	// A period is stored whole, so that no change of the batch can reverse it.
	if !d.periodStart.Equal(defaults.periodStart) || !d.periodEnd.Equal(defaults.periodEnd) {
		periodStart, periodEnd = &d.periodStart, &d.periodEnd
	}
	return payDate, periodStart, periodEnd
}

func setDates(ctx context.Context, queries *db.Queries, batch db.PayslipBatch, next payDates) error {
	if next == getBatchDates(batch) {
		return nil
	}
	// With other dates, "replace" would withdraw other payslips than HR agreed to.
	if err := queries.ResetPayslipDuplicateActions(ctx, batch.ID); err != nil {
		return fmt.Errorf("reset duplicate actions: %w", err)
	}
	return queries.SetPayslipBatchDates(ctx, db.SetPayslipBatchDatesParams{
		ID: batch.ID, PayDate: next.payDate, PeriodStart: next.periodStart, PeriodEnd: next.periodEnd,
	})
}
