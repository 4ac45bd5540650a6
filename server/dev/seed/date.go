package seed

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"time"
)

var (
	weekdayNames   = []string{"mon", "tue", "wed", "thu", "fri", "sat", "sun"}
	weekdayPattern = regexp.MustCompile(`^(mon|tue|wed|thu|fri|sat|sun)([+-]\d{1,4})?$`)
)

// relativeDate is days from today (-3), a weekday with a week offset ("wed+2") or "YYYY-MM-DD".
// The zero value is today. dev/demo/dates.js reads the same notation.
type relativeDate struct {
	absolute     time.Time
	dayOffset    int
	isFromMonday bool
}

func (d *relativeDate) UnmarshalJSON(data []byte) error {
	var text string
	if json.Unmarshal(data, &text) != nil {
		return json.Unmarshal(data, &d.dayOffset)
	}
	if match := weekdayPattern.FindStringSubmatch(text); match != nil {
		// An absent week offset parses as 0, the current week.
		weekOffset, _ := strconv.Atoi(match[2])
		d.dayOffset = 7*weekOffset + slices.Index(weekdayNames, match[1])
		d.isFromMonday = true
		return nil
	}
	absolute, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return fmt.Errorf(`parse date %q: expected a day offset, "wed+2" or YYYY-MM-DD`, text)
	}
	d.absolute = absolute
	return nil
}

func (d *relativeDate) resolve(today time.Time) time.Time {
	switch {
	case !d.absolute.IsZero():
		return d.absolute
	case d.isFromMonday:
		daysSinceMonday := (int(today.Weekday()) + 6) % 7
		return today.AddDate(0, 0, d.dayOffset-daysSinceMonday)
	default:
		return today.AddDate(0, 0, d.dayOffset)
	}
}
