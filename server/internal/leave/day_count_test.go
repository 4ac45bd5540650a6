package leave

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
)

type dayCountCase struct {
	Name                string
	WorkingDays         []int32
	LeaveYearStartMonth time.Month
	PublicHolidays      []types.Date
	StartDate, EndDate  types.Date
	HalfStart, HalfEnd  bool
	ExpectedDays        float64
	ExpectedError       string
}

func TestDayCount_MatchesSharedCases(t *testing.T) {
	content, err := os.ReadFile("testdata/leave-days.json")
	require.NoError(t, err)
	var cases []dayCountCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			period := Period{testCase.StartDate.Time, testCase.EndDate.Time, testCase.HalfStart, testCase.HalfEnd}
			schedule := Schedule{WorkingDays: testCase.WorkingDays}
			for _, holiday := range testCase.PublicHolidays {
				schedule.PublicHolidays = append(schedule.PublicHolidays, holiday.Time)
			}

			err := ValidatePeriod(period, schedule, testCase.LeaveYearStartMonth)

			if testCase.ExpectedError != "" {
				var actual *apperror.Error
				require.ErrorAs(t, err, &actual)
				assert.Equal(t, testCase.ExpectedError, actual.Code)
				return
			}
			require.NoError(t, err)
			assert.Equal(t, testCase.ExpectedDays, ToDays(CountHalfDays(period, schedule)))
		})
	}
}

func drawDate(t *rapid.T, label string) time.Time {
	return dates.New(2027, time.January, rapid.IntRange(1, 500).Draw(t, label))
}

func drawSchedule(t *rapid.T) Schedule {
	return Schedule{
		WorkingDays:    rapid.SliceOfDistinct(rapid.Int32Range(0, 6), rapid.ID).Draw(t, "workingDays"),
		PublicHolidays: rapid.SliceOf(rapid.Custom(func(t *rapid.T) time.Time { return drawDate(t, "date") })).Draw(t, "publicHolidays"),
	}
}

func TestCountHalfDays_IsUnchangedBySplittingAtNoon(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		schedule, splitDate := drawSchedule(t), drawDate(t, "splitDate")
		whole := Period{
			StartDate: splitDate.AddDate(0, 0, -rapid.IntRange(1, 60).Draw(t, "daysBefore")),
			EndDate:   splitDate.AddDate(0, 0, rapid.IntRange(1, 60).Draw(t, "daysAfter")),
			HalfStart: rapid.Bool().Draw(t, "halfStart"),
			HalfEnd:   rapid.Bool().Draw(t, "halfEnd"),
		}
		first := Period{StartDate: whole.StartDate, HalfStart: whole.HalfStart, EndDate: splitDate, HalfEnd: true}
		second := Period{StartDate: splitDate, HalfStart: true, EndDate: whole.EndDate, HalfEnd: whole.HalfEnd}

		assert.Equal(t, CountHalfDays(whole, schedule), CountHalfDays(first, schedule)+CountHalfDays(second, schedule))
	})
}

func TestCountHalfDays_CountsEachWorkingDayOncePerWeek(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		schedule := Schedule{WorkingDays: drawSchedule(t).WorkingDays}
		startDate, weekCount := drawDate(t, "startDate"), rapid.IntRange(1, 52).Draw(t, "weekCount")

		actual := CountHalfDays(Period{StartDate: startDate, EndDate: startDate.AddDate(0, 0, 7*weekCount-1)}, schedule)

		assert.EqualValues(t, 2*weekCount*len(schedule.WorkingDays), actual)
	})
}
