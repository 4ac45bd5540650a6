package seed

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/dates"
	"staffnook/server/internal/files"
	"staffnook/server/internal/payslipmatch"
	"staffnook/server/internal/pdf"
)

// payHistoryEntry has one amount for each month, and ends with last month.
type payHistoryEntry struct {
	Employee        string  `json:"employee"`
	GrossMinor      []int64 `json:"grossMinor"`
	DeductionsMinor []int64 `json:"deductionsMinor"`
}

// batchEntry is a row and a PDF of this month's unpublished batch.
type batchEntry struct {
	Employee        string `json:"employee"`
	FileName        string `json:"fileName"`
	GrossMinor      int64  `json:"grossMinor"`
	DeductionsMinor int64  `json:"deductionsMinor"`
	// RowNetMinor puts a wrong sum into the row.
	RowNetMinor int64 `json:"rowNetMinor"`
	// IsScan stores the file as one in which no text was found.
	IsScan bool `json:"isScan"`
}

type payMonth struct {
	start, end, payDate time.Time
}

// findPayMonth returns the month at monthOffset from this one, paid on its last weekday.
func (s *seeder) findPayMonth(monthOffset int) payMonth {
	start := dates.New(s.today.Year(), s.today.Month()+time.Month(monthOffset), 1)
	month := payMonth{start: start, end: start.AddDate(0, 1, -1)}
	month.payDate = month.end
	for month.payDate.Weekday() == time.Saturday || month.payDate.Weekday() == time.Sunday {
		month.payDate = month.payDate.AddDate(0, 0, -1)
	}
	return month
}

func (s *seeder) insertPayslips(ctx context.Context, entries []payHistoryEntry) error {
	for _, entry := range entries {
		employee, err := s.findEmployee(entry.Employee)
		if err != nil {
			return err
		}
		if len(entry.DeductionsMinor) != len(entry.GrossMinor) {
			return fmt.Errorf("grossMinor and deductionsMinor of %s differ in length", entry.Employee)
		}
		for index, grossMinor := range entry.GrossMinor {
			slip := drawnPayslip{employee, s.findPayMonth(index - len(entry.GrossMinor)), grossMinor, entry.DeductionsMinor[index]}
			fileID, err := s.insertPayslipFile(ctx, slip)
			if err != nil {
				return err
			}
			err = s.exec(ctx, `
				INSERT INTO payslips (company_id, employee_id, pay_date, period_start, period_end,
					gross_minor, deductions_minor, net_minor, currency, file_id)
				VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
				s.ID, employee.ID, slip.month.payDate, slip.month.start, slip.month.end,
				slip.grossMinor, slip.deductionsMinor, slip.getNetMinor(), s.settings.CurrencyDefault, fileID)
			if err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) insertPayslipBatch(ctx context.Context, entries []batchEntry) error {
	if len(entries) == 0 {
		return nil
	}
	batchID, month := uuid.New(), s.findPayMonth(0)
	err := s.exec(ctx, `
		INSERT INTO payslip_batches (id, company_id, pay_date, period_start, period_end, currency)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		batchID, s.ID, month.payDate, month.start, month.end, s.settings.CurrencyDefault)
	if err != nil {
		return err
	}
	for index, entry := range entries {
		if err := s.insertBatchEntry(ctx, batchID, index+2, entry); err != nil {
			return fmt.Errorf("insert %s: %w", entry.FileName, err)
		}
	}
	return nil
}

func (s *seeder) insertBatchEntry(ctx context.Context, batchID uuid.UUID, rowNumber int, entry batchEntry) error {
	employee, err := s.findEmployee(entry.Employee)
	if err != nil {
		return err
	}
	slip := drawnPayslip{employee, s.findPayMonth(0), entry.GrossMinor, entry.DeductionsMinor}
	fileID, err := s.insertPayslipFile(ctx, slip)
	if err != nil {
		return err
	}
	var facts payslipmatch.TextFacts
	if !entry.IsScan {
		directory := payslipmatch.NewDirectory([]payslipmatch.Employee{{ID: employee.ID, FullName: employee.FullName}})
		facts = directory.ReadText(employee.FullName + " " + s.formatPay(slip.getNetMinor()))
	}
	return s.exec(ctx, `
		WITH file AS (
			INSERT INTO payslip_batch_files (batch_id, name, file_id, has_text, named_ids, hinted_ids, amounts)
			VALUES ($1, $2, $3, $4, coalesce($5::uuid[], '{}'), '{}', coalesce($6::bigint[], '{}')))
		INSERT INTO payslip_batch_rows (batch_id, row_number, full_name, currency, gross_minor, deductions_minor, net_minor)
		VALUES ($1, $7, $8, $9, $10, $11, $12)`,
		batchID, entry.FileName, fileID, facts.HasText, facts.NamedIDs, facts.Amounts, rowNumber, employee.FullName,
		s.settings.CurrencyDefault, entry.GrossMinor, entry.DeductionsMinor, cmp.Or(entry.RowNetMinor, slip.getNetMinor()))
}

func (s *seeder) insertPayslipFile(ctx context.Context, slip drawnPayslip) (uuid.UUID, error) {
	content, err := s.drawPayslip(slip)
	if err != nil {
		return uuid.Nil, fmt.Errorf("draw payslip: %w", err)
	}
	return s.insertFile(ctx, slip.employee, "payslips", files.NewContent(pdf.ContentType, content))
}
