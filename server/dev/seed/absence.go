package seed

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/db"
)

type absenceEntry struct {
	Employee  string        `json:"employee"`
	Type      string        `json:"type"`
	StartDate relativeDate  `json:"startDate"`
	EndDate   *relativeDate `json:"endDate"`
	Status    string        `json:"status"`
	Note      *string       `json:"note"`
}

func (s *seeder) insertAbsences(ctx context.Context, entries []absenceEntry) error {
	for index, entry := range entries {
		if err := s.insertAbsence(ctx, entry); err != nil {
			return fmt.Errorf("insert entry %d: %w", index, err)
		}
	}
	return nil
}

func (s *seeder) insertAbsence(ctx context.Context, entry absenceEntry) error {
	employee, err := s.findEmployee(entry.Employee)
	if err != nil {
		return err
	}
	id, startDate, status := uuid.New(), entry.StartDate.resolve(s.today), cmp.Or(entry.Status, "approved")
	isSickness := entry.Type == string(db.AbsenceTypeSickness)
	createdOn := startDate
	var endDate, decidedAt *time.Time
	var decidedBy *uuid.UUID
	if entry.EndDate != nil {
		endDate = new(entry.EndDate.resolve(s.today))
	}
	if !isSickness {
		createdOn = getEarliest(startDate, s.today).AddDate(0, 0, -2)
	}
	if !isSickness && status != "pending" {
		decidedBy, decidedAt = s.findApproverID(employee), new(s.getTimestamp(createdOn, 14, 5))
	}

	err = s.exec(ctx, `
		INSERT INTO absences (id, company_id, employee_id, type, start_date, end_date, note, status, decided_by, decided_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		id, s.ID, employee.ID, entry.Type, startDate, endDate, entry.Note, status, decidedBy, decidedAt, s.getTimestamp(createdOn, 7, 42))
	if err != nil {
		return err
	}
	return db.New(s.tx).UpdateAbsenceReviewFlag(ctx, db.UpdateAbsenceReviewFlagParams{ID: id})
}
