package leave

import "time"

const fullTimeDayCount = 5

// ScaleToWorkingWeek returns the share of a full-time allowance for workingDayCount days a week,
// rounded up to a half day. More than fullTimeDayCount days add nothing.
func ScaleToWorkingWeek(fullTimeHalfDays, workingDayCount int32) int32 {
	return (fullTimeHalfDays*min(workingDayCount, fullTimeDayCount) + fullTimeDayCount - 1) / fullTimeDayCount
}

// CalculateProRataHalfDays returns the share of fullHalfDays for the calendar days of year that lie
// within the employment, rounded up to a half day. endDate is nil for an open-ended employment.
func CalculateProRataHalfDays(fullHalfDays int32, year Year, startDate time.Time, endDate *time.Time) int32 {
	first, last := year.Intersect(startDate, endDate)
	if last.Before(first) {
		return 0
	}
	yearLength := countCalendarDays(year.Start, year.End)
	return (fullHalfDays*countCalendarDays(first, last) + yearLength - 1) / yearLength
}

func countCalendarDays(first, last time.Time) int32 {
	return int32(last.Sub(first)/(24*time.Hour)) + 1
}

// Intersect returns the first and last date of y within an employment. If there is none, last is before first.
func (y Year) Intersect(startDate time.Time, endDate *time.Time) (first, last time.Time) {
	first, last = y.Start, y.End
	if startDate.After(first) {
		first = startDate
	}
	if endDate != nil && endDate.Before(last) {
		last = *endDate
	}
	return first, last
}
