package leave_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/dates"
	"staffnook/server/internal/leave"
)

func TestCalculateProRataHalfDays(t *testing.T) {
	t.Parallel()
	year := leave.FindYear(dates.New(2027, time.April, 1), time.April)
	testCases := map[string]struct {
		startDate    time.Time
		endDate      *time.Time
		expectedDays float64
	}{
		"joined before the year":  {dates.New(2020, time.May, 1), nil, 25},
		"joined on the first day": {dates.New(2027, time.April, 1), nil, 25},
		"exactly half the year":   {dates.New(2027, time.October, 1), nil, 12.5},
		"rounds up to a half day": {dates.New(2027, time.September, 30), nil, 13},
		"joined on the last day":  {dates.New(2028, time.March, 31), nil, 0.5},
		"joins after the year":    {dates.New(2028, time.April, 1), nil, 0},
		"joins and leaves":        {dates.New(2027, time.June, 1), new(dates.New(2027, time.August, 31)), 6.5},
	}
	for name, testCase := range testCases {
		actual := leave.CalculateProRataHalfDays(50, year, testCase.startDate, testCase.endDate)
		assert.InDelta(t, testCase.expectedDays, leave.ToDays(actual), 0, name)
	}
}
