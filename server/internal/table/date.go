package table

import (
	"errors"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
)

// DateOrder says how to read a date such as 03/04/2027.
type DateOrder string

// The orders. YearFirst applies only to two-digit years: 2027-04-03 reads the same in every order.
const (
	DayFirst   DateOrder = "day_first"
	MonthFirst DateOrder = "month_first"
	YearFirst  DateOrder = "year_first"
)

// A two-digit year is the latest such year up to this many years ahead.
const maxYearsAhead = 10

// ErrInvalidDate is a cell that is no date in the given order, or is outside the years 1900 to 2199.
var ErrInvalidDate = errors.New("cell is not a date")

var (
	timeSuffixPattern  = regexp.MustCompile(`(?:t|,? )\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)? ?(?:[ap]m|uhr)? ?(?:z|utc|gmt|[+-]\d{2}(?::?\d{2})?)?$`)
	ordinalPattern     = regexp.MustCompile(`(\d)(?:st|nd|rd|th)\b(?: of\b)?`)
	weekdayPattern     = regexp.MustCompile(`^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|mo|di|mi|do|fr|sa|so)\b`)
	compactDatePattern = regexp.MustCompile(`^(\d{4})(\d{2})(\d{2})$`)
	datePartPattern    = regexp.MustCompile(`\d+|[^\d\s.,/-]+`)

	monthNames = [][]string{
		{"january", "januar", "jänner"}, {"february", "februar"}, {"march", "märz", "maerz", "mrz"}, {"april"},
		{"may", "mai"}, {"june", "juni"}, {"july", "juli"}, {"august"}, {"september"}, {"october", "oktober"},
		{"november"}, {"december", "dezember"},
	}
)

// DateQuestion asks which order a file uses.
type DateQuestion struct {
	// Example is a value of the file that Readings disagree on.
	Example  string
	Readings []DateReading
}

// ToAPI converts the question for a response.
func (q *DateQuestion) ToAPI() *api.DateQuestion {
	converted := &api.DateQuestion{Example: q.Example}
	for _, reading := range q.Readings {
		converted.Readings = append(converted.Readings, api.DateReading{Order: api.DateOrder(reading.Order), Date: dates.ToAPI(reading.Date)})
	}
	return converted
}

// DateReading is Example read in one order.
type DateReading struct {
	Order DateOrder
	Date  time.Time
}

// DetectDateOrder returns the order of values, or a question if two orders fit and give different dates.
// Pass the cells of every date column.
func DetectDateOrder(values []string, today time.Time) (DateOrder, *DateQuestion) {
	allOrders := []DateOrder{DayFirst, MonthFirst, YearFirst}
	distinctValues := slices.Compact(slices.Sorted(slices.Values(values)))

	orders := slices.Clone(allOrders)
	for _, value := range distinctValues {
		// A value that no order can read says nothing about the order.
		if readings := listReadings(value, allOrders, today); len(readings) > 0 {
			orders = slices.DeleteFunc(orders, func(order DateOrder) bool {
				return !slices.ContainsFunc(readings, func(reading DateReading) bool { return reading.Order == order })
			})
		}
	}
	// The file mixes orders, so some rows are invalid whichever is chosen.
	if len(orders) == 0 {
		orders = allOrders
	}

	var question *DateQuestion
	mostDateCount := 1
	for _, value := range distinctValues {
		readings := listReadings(value, orders, today)
		distinctDates := map[time.Time]bool{}
		for _, reading := range readings {
			distinctDates[reading.Date] = true
		}
		if len(distinctDates) > mostDateCount {
			question, mostDateCount = &DateQuestion{Example: value, Readings: readings}, len(distinctDates)
		}
	}
	if question != nil {
		return "", question
	}
	return orders[0], nil
}

func listReadings(value string, orders []DateOrder, today time.Time) []DateReading {
	parts := splitDate(value)
	var readings []DateReading
	for _, order := range orders {
		if date, err := buildDate(parts, order, today); err == nil {
			readings = append(readings, DateReading{Order: order, Date: date})
		}
	}
	return readings
}

// ParseDate reads a date in digits, or with an English or German month name. It ignores a weekday and
// a time of day. With an empty order, it reads only dates that need none.
func ParseDate(value string, order DateOrder, today time.Time) (time.Time, error) {
	return buildDate(splitDate(value), order, today)
}

func splitDate(value string) []string {
	text := timeSuffixPattern.ReplaceAllString(strings.ToLower(cleanCell(value)), "")
	text = weekdayPattern.ReplaceAllString(ordinalPattern.ReplaceAllString(text, "$1"), "")
	if match := compactDatePattern.FindStringSubmatch(text); match != nil {
		return match[1:]
	}
	// A fourth part is enough to refuse the value.
	return datePartPattern.FindAllString(text, 4)
}

func buildDate(parts []string, order DateOrder, today time.Time) (time.Time, error) {
	if len(parts) != 3 {
		return time.Time{}, ErrInvalidDate
	}
	switch {
	case len(parts[0]) == 4:
		order = YearFirst
	case findMonth(parts[0]) > 0:
		order = MonthFirst
	case findMonth(parts[1]) > 0:
		order = DayFirst
	}
	var yearText, monthText, dayText string
	switch order {
	case DayFirst:
		dayText, monthText, yearText = parts[0], parts[1], parts[2]
	case MonthFirst:
		monthText, dayText, yearText = parts[0], parts[1], parts[2]
	case YearFirst:
		yearText, monthText, dayText = parts[0], parts[1], parts[2]
	}

	year, day := parseDigits(yearText), parseDigits(dayText)
	month := max(findMonth(monthText), parseDigits(monthText))
	if len(yearText) == 2 && year >= 0 {
		latestYear := today.Year() + maxYearsAhead
		year = latestYear - (latestYear-year)%100
	}
	date := dates.New(year, time.Month(month), day)
	// time.Date turns 31 April into 1 May.
	if year < dates.MinYear || year > dates.MaxYear || int(date.Month()) != month || date.Day() != day {
		return time.Time{}, ErrInvalidDate
	}
	return date, nil
}

// parseDigits returns -1 unless text is one to four digits.
func parseDigits(text string) int {
	number, err := strconv.Atoi(text)
	if err != nil || len(text) > 4 {
		return -1
	}
	return number
}

// findMonth returns the month that text names or abbreviates, or 0.
func findMonth(text string) int {
	if len(text) < 3 {
		return 0
	}
	return 1 + slices.IndexFunc(monthNames, func(names []string) bool {
		return slices.ContainsFunc(names, func(name string) bool { return strings.HasPrefix(name, text) })
	})
}
