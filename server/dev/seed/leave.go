package seed

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/leave"
)

// defaultNoticeDays is how long before its start, or before today, a request was made.
const defaultNoticeDays = 21

type leaveRequestEntry struct {
	Employee       string        `json:"employee"`
	StartDate      relativeDate  `json:"startDate"`
	EndDate        relativeDate  `json:"endDate"`
	HalfStart      bool          `json:"halfStart"`
	HalfEnd        bool          `json:"halfEnd"`
	Status         string        `json:"status"`
	Note           *string       `json:"note"`
	DecisionReason *string       `json:"decisionReason"`
	RequestedOn    *relativeDate `json:"requestedOn"`
}

func (s *seeder) insertAllowance(ctx context.Context, employee *Employee, entry employeeEntry) error {
	if entry.EntitledDays == nil && entry.CarriedDays == 0 {
		return nil
	}
	return s.exec(ctx, `
		INSERT INTO leave_allowances (company_id, employee_id, year_start, entitled_half_days, carried_half_days)
		VALUES ($1, $2, $3, $4, $5)`,
		s.ID, employee.ID, s.findLeaveYear(s.today).Start,
		toHalfDays(*cmp.Or(entry.EntitledDays, &s.settings.DefaultEntitledDays)), toHalfDays(entry.CarriedDays))
}

func (s *seeder) insertLeaveRequests(ctx context.Context, entries []leaveRequestEntry) error {
	for index, entry := range entries {
		if err := s.insertLeaveRequest(ctx, entry); err != nil {
			return fmt.Errorf("insert entry %d: %w", index, err)
		}
	}
	return nil
}

// insertLeaveRequest keeps relative dates valid on any day: a request ends with its leave year at
// the latest, and one that falls on public holidays only is omitted.
func (s *seeder) insertLeaveRequest(ctx context.Context, entry leaveRequestEntry) error {
	employee, err := s.findEmployee(entry.Employee)
	if err != nil {
		return err
	}
	period := leave.Period{StartDate: entry.StartDate.resolve(s.today), HalfStart: entry.HalfStart, HalfEnd: entry.HalfEnd}
	period.EndDate = getEarliest(entry.EndDate.resolve(s.today), s.findLeaveYear(period.StartDate).End)
	halfDayCount := leave.CountHalfDays(period, leave.Schedule{WorkingDays: employee.workingDays, PublicHolidays: s.publicHolidays})
	if halfDayCount == 0 {
		return nil
	}

	requestDate := getEarliest(period.StartDate, s.today).AddDate(0, 0, -defaultNoticeDays)
	if entry.RequestedOn != nil {
		requestDate = entry.RequestedOn.resolve(s.today)
	}
	closedAt := s.getTimestamp(requestDate.AddDate(0, 0, 1), 14, 5)
	var decidedBy *uuid.UUID
	var decidedAt, cancelledAt *time.Time
	switch entry.Status {
	case "approved", "rejected":
		decidedBy, decidedAt = s.findApproverID(employee), &closedAt
	case "cancelled":
		cancelledAt = &closedAt
	}

	return s.exec(ctx, `
		INSERT INTO leave_requests (company_id, employee_id, start_date, end_date, half_start, half_end, half_days,
			note, status, decided_by, decision_reason, decided_at, cancelled_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)`,
		s.ID, employee.ID, period.StartDate, period.EndDate, entry.HalfStart, entry.HalfEnd, halfDayCount, entry.Note,
		cmp.Or(entry.Status, "pending"), decidedBy, entry.DecisionReason, decidedAt, cancelledAt,
		s.getTimestamp(requestDate, 9, 12))
}

func (s *seeder) findLeaveYear(date time.Time) leave.Year {
	return leave.FindYear(date, time.Month(s.settings.LeaveYearStartMonth))
}

func getEarliest(candidates ...time.Time) time.Time {
	return slices.MinFunc(candidates, time.Time.Compare)
}
