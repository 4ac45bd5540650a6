package leave

import (
	"slices"
	"strconv"
	"time"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
)

// src/rules/leaveDays.js repeats this file's rules for the offline preview. Both run testdata/leave-days.json.

// The exported errors also apply to other absences.
var (
	ErrEndBeforeStart   = apperror.Invalid("end_before_start", "endDate is before startDate")
	errInvalidHalfDay   = apperror.Invalid("invalid_half_day", "halfStart and halfEnd are both set on a single date")
	errCrossesLeaveYear = apperror.Invalid("crosses_leave_year", "startDate and endDate are in different leave years")
	ErrNoWorkingDays    = apperror.Invalid("no_working_days", "no date from startDate to endDate is a working day")
)

// Period is the dates of a request. HalfStart starts the first date at noon, and HalfEnd ends the last at noon.
type Period struct {
	StartDate, EndDate time.Time
	HalfStart, HalfEnd bool
}

// Schedule says on which dates an employee works.
type Schedule struct {
	// WorkingDays holds days of the week, where 0 is Sunday.
	WorkingDays    []int32
	PublicHolidays []time.Time
}

func (s Schedule) isWorkingDate(date time.Time) bool {
	isWeekday := func(day int32) bool { return time.Weekday(day) == date.Weekday() }
	return slices.ContainsFunc(s.WorkingDays, isWeekday) && !slices.ContainsFunc(s.PublicHolidays, date.Equal)
}

// CountHalfDays returns the half days of a valid period on which the employee would have worked.
func CountHalfDays(period Period, schedule Schedule) int32 {
	var halfDays int32
	for date := period.StartDate; !date.After(period.EndDate); date = date.AddDate(0, 0, 1) {
		if schedule.isWorkingDate(date) {
			halfDays += 2
		}
	}
	if period.HalfStart && schedule.isWorkingDate(period.StartDate) {
		halfDays--
	}
	if period.HalfEnd && schedule.isWorkingDate(period.EndDate) {
		halfDays--
	}
	return halfDays
}

// ValidatePeriod returns the first rule that period breaks, or nil.
func ValidatePeriod(period Period, schedule Schedule, leaveYearStartMonth time.Month) error {
	year := FindYear(period.StartDate, leaveYearStartMonth)
	switch {
	case period.EndDate.Before(period.StartDate):
		return ErrEndBeforeStart
	case period.EndDate.Equal(period.StartDate) && period.HalfStart && period.HalfEnd:
		return errInvalidHalfDay
	case period.EndDate.After(year.End):
		return errCrossesLeaveYear.WithParam("boundaryDate", dates.Format(year.AddYears(1).Start))
	case CountHalfDays(period, schedule) == 0:
		return ErrNoWorkingDays
	default:
		return nil
	}
}

// ToDays converts half days, which the database stores, to the days of the API.
func ToDays(halfDays int32) float64 {
	return float64(halfDays) / 2
}

// ToHalfDays is the inverse of ToDays. days must be a multiple of 0.5.
func ToHalfDays(days float64) int32 {
	return int32(days * 2)
}

// FormatDays writes days without trailing zeros, such as "25" or "2.5".
func FormatDays(days float64) string {
	return strconv.FormatFloat(days, 'f', -1, 64)
}
