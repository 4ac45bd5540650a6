package leave

import (
	"time"

	"staffnook/server/internal/dates"
)

// Year is a leave year. Both dates belong to it.
type Year struct {
	Start, End time.Time
}

// FindYear returns the leave year that contains date.
func FindYear(date time.Time, startMonth time.Month) Year {
	start := dates.New(date.Year(), startMonth, 1)
	if start.After(date) {
		start = start.AddDate(-1, 0, 0)
	}
	return Year{Start: start, End: start.AddDate(1, 0, -1)}
}

// AddYears returns the leave year that is count years later, or earlier for a negative count.
func (y Year) AddYears(count int) Year {
	return FindYear(y.Start.AddDate(count, 0, 0), y.Start.Month())
}
