package table

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/dates"
)

var today = dates.New(2027, time.January, 11)

func TestParseDate_ReadsSpellingThatNeedsNoOrder(t *testing.T) {
	for _, value := range []string{
		"2021-03-04", "2021/3/4", "20210304", "2021-03-04 00:00:00", "2021-03-04T23:30:00.000Z", "4 March 2021", "04-Mar-21", "4Mar2021",
		"March 4, 2021", "4th of March 2021", "Thursday, 4 March 2021 9:00 AM", "4. März 2021", "Do., 4. Mrz. 2021",
	} {
		actual, err := ParseDate(value, "", today)

		require.NoError(t, err, value)
		assert.Equal(t, "2021-03-04", dates.Format(actual), value)
	}
}

func TestParseDate_PutsTwoDigitYearAtMostTenYearsAhead(t *testing.T) {
	for value, expectedYear := range map[string]int{"1.1.37": 2037, "1.1.38": 1938} {
		actual, err := ParseDate(value, DayFirst, today)

		require.NoError(t, err)
		assert.Equal(t, expectedYear, actual.Year())
	}
}

func TestParseDate_RefusesWhatIsNoDate(t *testing.T) {
	for _, value := range []string{"", "2021", "44259", "March 2021", "31/04/2021", "29.02.2021", "1899-12-31", "2200-01-01", "1/2/3", "4 Ma 2021", "1.2.2021.5"} {
		_, err := ParseDate(value, DayFirst, today)

		assert.ErrorIs(t, err, ErrInvalidDate, value)
	}
}

func TestDetectDateOrder_UsesValueThatFitsOneOrder(t *testing.T) {
	for value, expected := range map[string]DateOrder{"13/04/2021": DayFirst, "04/13/2021": MonthFirst} {
		actual, question := DetectDateOrder([]string{"03/04/2021", value, "31/31/2021"}, today)

		assert.Nil(t, question)
		assert.Equal(t, expected, actual)
	}
}

func TestDetectDateOrder_AsksWhenOrdersDisagree(t *testing.T) {
	cases := map[string]struct {
		values   []string
		expected []string
	}{
		"day or month":   {[]string{"01/01/2021", "03/04/2021"}, []string{"2021-04-03", "2021-03-04"}},
		"two-digit year": {[]string{"24-01-15"}, []string{"2015-01-24", "2024-01-15"}},
		"mixed orders":   {[]string{"13/04/2021", "04/13/2021", "03/04/2021"}, []string{"2021-04-03", "2021-03-04"}},
	}
	for name, c := range cases {
		_, question := DetectDateOrder(c.values, today)

		require.NotNil(t, question, name)
		var actual []string
		for _, reading := range question.Readings {
			actual = append(actual, dates.Format(reading.Date))
		}
		assert.Equal(t, c.expected, actual, name)
	}
}

func FuzzParseDate(f *testing.F) {
	f.Add("03/04/21")
	f.Add("Thu, 4th March 2021 09:00")
	f.Fuzz(func(t *testing.T, value string) {
		order, question := DetectDateOrder([]string{value}, today)
		date, err := ParseDate(value, order, today)
		if question != nil || err != nil {
			return
		}
		_, err = dates.Parse(dates.Format(date))
		require.NoError(t, err)
		for _, reading := range listReadings(value, []DateOrder{DayFirst, MonthFirst, YearFirst}, today) {
			require.Equal(t, date, reading.Date, "another order reads %q differently, and no question was asked", value)
		}
	})
}
