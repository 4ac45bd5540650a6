package seed

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/currency"
	"staffnook/server/internal/files"
	"staffnook/server/internal/images"
)

type expenseClaimEntry struct {
	Employee       string       `json:"employee"`
	Date           relativeDate `json:"date"`
	Category       string       `json:"category"`
	AmountMinor    int64        `json:"amountMinor"`
	Currency       string       `json:"currency"`
	Description    string       `json:"description"`
	Status         string       `json:"status"`
	DecisionReason *string      `json:"decisionReason"`
	// Merchant, if set, gives the claim a drawn receipt with this heading.
	Merchant string `json:"merchant"`
}

func (s *seeder) insertExpenseClaims(ctx context.Context, entries []expenseClaimEntry) error {
	for index, entry := range entries {
		entry.Status = cmp.Or(entry.Status, "submitted")
		entry.Currency = cmp.Or(entry.Currency, s.settings.CurrencyDefault)
		if err := s.insertExpenseClaim(ctx, entry); err != nil {
			return fmt.Errorf("insert claim %d: %w", index, err)
		}
	}
	return nil
}

func (s *seeder) insertExpenseClaim(ctx context.Context, entry expenseClaimEntry) error {
	employee, err := s.findEmployee(entry.Employee)
	if err != nil {
		return err
	}
	date := entry.Date.resolve(s.today)
	receiptID, err := s.insertReceipt(ctx, employee, entry, date)
	if err != nil {
		return err
	}

	var decidedBy *uuid.UUID
	var submittedAt, decidedAt, paidAt *time.Time
	if entry.Status != "draft" {
		submittedAt = new(s.getTimestamp(date.AddDate(0, 0, 1), 8, 47))
	}
	if entry.Status != "draft" && entry.Status != "submitted" {
		decidedBy, decidedAt = s.findApproverID(employee), new(s.getTimestamp(date.AddDate(0, 0, 2), 15, 20))
	}
	if entry.Status == "paid" {
		paidAt = new(s.getTimestamp(date.AddDate(0, 0, 8), 11, 0))
	}
	return s.exec(ctx, `
		INSERT INTO expense_claims (company_id, employee_id, client_id, last_client_id, date, category, amount_minor,
			currency, description, receipt_id, status, submitted_at, decided_by, decision_reason, decided_at, paid_at)
		VALUES ($1, $2, $3, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
		s.ID, employee.ID, uuid.New(), date, entry.Category, entry.AmountMinor, entry.Currency, entry.Description,
		receiptID, entry.Status, submittedAt, decidedBy, entry.DecisionReason, decidedAt, paidAt)
}

func (s *seeder) insertReceipt(ctx context.Context, employee *Employee, entry expenseClaimEntry, date time.Time) (*uuid.UUID, error) {
	if entry.Merchant == "" {
		return nil, nil
	}
	photo, err := drawReceipt(receipt{
		merchant: entry.Merchant, item: entry.Description, date: date,
		amount: currency.FormatDecimal(entry.AmountMinor, entry.Currency), currency: entry.Currency,
	})
	if err != nil {
		return nil, err
	}
	fileID, err := s.insertFile(ctx, employee, string(api.UploadPurposeReceipt), files.NewContent(images.ContentTypeJPEG, photo))
	return &fileID, err
}
