package holiday

import (
	"strings"
	"testing"

	"github.com/bojanz/currency"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/dates"
)

// formatDates returns the region's dates in year as "MM-DD MM-DD ...".
func formatDates(t *testing.T, regionCode string, year int) string {
	t.Helper()
	region, ok := FindRegion(regionCode)
	require.True(t, ok, regionCode)
	var formatted []string
	for _, holiday := range region.ListHolidays(year, year) {
		formatted = append(formatted, holiday.Date.Format("01-02"))
	}
	return strings.Join(formatted, " ")
}

// The expected dates are those of gov.uk/bank-holidays.
func TestListHolidays_MatchesOfficialUKDates(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		regionCode string
		year       int
		expected   string
	}{
		{"GB-ENG", 2027, "01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28"},
		{"GB-ENG", 2028, "01-03 04-14 04-17 05-01 05-29 08-28 12-25 12-26"},
		{"GB-SCT", 2027, "01-01 01-04 03-26 05-03 05-31 08-02 11-30 12-27 12-28"},
		{"GB-SCT", 2028, "01-03 01-04 04-14 05-01 05-29 08-07 11-30 12-25 12-26"},
		{"GB-SCT", 2023, "01-02 01-03 04-07 05-01 05-08 05-29 08-07 11-30 12-25 12-26"},
		{"GB-NIR", 2027, "01-01 03-17 03-26 03-29 05-03 05-31 07-12 08-30 12-27 12-28"},
		{"GB-NIR", 2028, "01-03 03-17 04-14 04-17 05-01 05-29 07-12 08-28 12-25 12-26"},
		{"GB-NIR", 2025, "01-01 03-17 04-18 04-21 05-05 05-26 07-14 08-25 12-25 12-26"},
	}
	for _, testCase := range testCases {
		assert.Equal(t, testCase.expected, formatDates(t, testCase.regionCode, testCase.year), "%s %d", testCase.regionCode, testCase.year)
	}
}

func TestListHolidays_MovesIrishWeekendHolidaysToWeekdays(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "01-01 02-01 03-17 03-29 05-03 06-07 08-02 10-25 12-27 12-28", formatDates(t, "IE", 2027))
}

func TestListHolidays_IncludesFrauentagInMecklenburgVorpommern(t *testing.T) {
	t.Parallel()
	assert.Contains(t, formatDates(t, "DE-MV", 2027), "03-08")
}

func TestListHolidays_ListsSubstituteDayInItsOwnYear(t *testing.T) {
	t.Parallel()
	// 1 January 2028 is a Saturday.
	assert.Contains(t, formatDates(t, "US", 2027), "12-31")
	assert.NotContains(t, formatDates(t, "US", 2028), "01-01")
}

func TestListHolidays_MergesTwoHolidaysOnOneDate(t *testing.T) {
	t.Parallel()
	region, _ := FindRegion("DE-BE")
	assert.Contains(t, region.ListHolidays(2008, 2008), Holiday{dates.New(2008, 5, 1), "Tag der Arbeit / Christi Himmelfahrt"})
}

func TestCountries_SuggestValidCurrencyAndTimeZone(t *testing.T) {
	t.Parallel()
	for _, country := range countries {
		assert.True(t, currency.IsValid(country.Currency), country.Code)
		for _, region := range country.Regions {
			_, err := dates.LoadLocation(region.TimeZone)
			assert.NoError(t, err, region.Code)
		}
	}
}
