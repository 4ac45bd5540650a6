package holiday

import (
	"slices"
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/de"
	"github.com/rickar/cal/v2/gb"
	"github.com/rickar/cal/v2/ie"
)

// The lists that rickar/cal lacks or has incomplete.

var (
	// A holiday at the weekend moves to the Monday.
	substituteMonday = gb.ChristmasDay.Observed
	// The second of two consecutive holidays moves past the first one's substitute.
	substituteAfterFirst = gb.BoxingDay.Observed
)

var englandHolidays = replaceHolidays(gb.Holidays, map[*cal.Holiday]cal.Holiday{
	gb.EarlyMay: {Name: "Early May Bank Holiday"},
})

var scotlandHolidays = append(
	slices.DeleteFunc(slices.Clone(englandHolidays), func(holiday *cal.Holiday) bool {
		return holiday == gb.EasterMonday || holiday == gb.SummerHoliday
	}),
	newFixedHoliday("2nd January", time.January, 2, substituteAfterFirst),
	gb.SummerHolidayScotland,
	newFixedHoliday("St Andrew's Day", time.November, 30, substituteMonday),
)

var northernIrelandHolidays = append(
	slices.Clone(englandHolidays),
	newFixedHoliday("St Patrick's Day", time.March, 17, substituteMonday),
	newFixedHoliday("Battle of the Boyne", time.July, 12, substituteMonday),
)

var irelandHolidays = replaceHolidays(ie.Holidays, map[*cal.Holiday]cal.Holiday{
	ie.NewYear:         {Observed: substituteMonday},
	ie.SaintPatrickDay: {Observed: substituteMonday},
	ie.ChristmasDay:    {Observed: substituteMonday},
	ie.SaintStephenDay: {Observed: substituteAfterFirst},
})

var mecklenburgHolidays = append(slices.Clone(de.HolidaysMV), de.Frauentag.Clone(&cal.Holiday{StartYear: 2023}))

func newFixedHoliday(name string, month time.Month, day int, observed []cal.AltDay) *cal.Holiday {
	return &cal.Holiday{Name: name, Month: month, Day: day, Observed: observed, Func: cal.CalcDayOfMonth}
}

// replaceHolidays returns a copy of holidays in which each key of overrides has that value's fields.
func replaceHolidays(holidays []*cal.Holiday, overrides map[*cal.Holiday]cal.Holiday) []*cal.Holiday {
	result := slices.Clone(holidays)
	for index, holiday := range holidays {
		if override, ok := overrides[holiday]; ok {
			result[index] = holiday.Clone(&override)
		}
	}
	return result
}
