package seed

import (
	"cmp"
	"context"
	"fmt"

	"github.com/rickar/cal/v2/gb"

	"staffnook/server/internal/dates"
)

const (
	englandCalendarName = "England"
	// holidayYearRange is the number of years before and after today that get public holidays.
	holidayYearRange = 2
)

type companyEntry struct {
	Name                string   `json:"name"`
	PrimaryColor        string   `json:"primaryColor"`
	AccentColor         string   `json:"accentColor"`
	CurrencyDefault     string   `json:"currencyDefault"`
	TimeZone            string   `json:"timeZone"`
	LeaveYearStartMonth int      `json:"leaveYearStartMonth"`
	DefaultEntitledDays float64  `json:"defaultEntitledDays"`
	CarryOverLimitDays  float64  `json:"carryOverLimitDays"`
	EnabledModules      []string `json:"enabledModules"`
	// HolidayCalendar names the default calendar. "England" is filled with its bank holidays.
	HolidayCalendar string `json:"holidayCalendar"`
}

type publicHolidayEntry struct {
	Date relativeDate `json:"date"`
	Name string       `json:"name"`
}

func (s *seeder) insertCompany(ctx context.Context, entry companyEntry) error {
	location, err := dates.LoadLocation(entry.TimeZone)
	if err != nil {
		return err
	}
	s.settings, s.location, s.today = entry, location, dates.FromInstant(s.Now, location)

	err = s.exec(ctx, `
		INSERT INTO companies (id, name, primary_color, accent_color, currency_default, time_zone,
			leave_year_start_month, default_entitled_half_days, carry_over_limit_half_days, enabled_modules)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		s.ID, entry.Name, entry.PrimaryColor, entry.AccentColor, entry.CurrencyDefault, entry.TimeZone,
		entry.LeaveYearStartMonth, toHalfDays(entry.DefaultEntitledDays), toHalfDays(entry.CarryOverLimitDays),
		entry.EnabledModules)
	if err != nil {
		return err
	}
	err = s.tx.QueryRow(ctx,
		`INSERT INTO holiday_calendars (company_id, name, is_default) VALUES ($1, $2, true) RETURNING id`,
		s.ID, cmp.Or(entry.HolidayCalendar, "Public holidays")).Scan(&s.calendarID)
	if err != nil || entry.HolidayCalendar != englandCalendarName {
		return err
	}
	return s.insertPublicHolidays(ctx, listEnglandHolidays(s.today.Year()))
}

func (s *seeder) insertPublicHolidays(ctx context.Context, entries []publicHolidayEntry) error {
	for _, entry := range entries {
		date := entry.Date.resolve(s.today)
		err := s.exec(ctx,
			`INSERT INTO public_holidays (company_id, calendar_id, date, name) VALUES ($1, $2, $3, $4)`,
			s.ID, s.calendarID, date, entry.Name)
		if err != nil {
			return fmt.Errorf("insert %q on %s: %w", entry.Name, dates.Format(date), err)
		}
		s.publicHolidays = append(s.publicHolidays, date)
	}
	return nil
}

func listEnglandHolidays(currentYear int) []publicHolidayEntry {
	var entries []publicHolidayEntry
	for year := currentYear - holidayYearRange; year <= currentYear+holidayYearRange; year++ {
		for _, holiday := range gb.Holidays {
			// A one-off holiday has no date in other years.
			if _, observed := holiday.Calc(year); !observed.IsZero() {
				entries = append(entries, publicHolidayEntry{relativeDate{absolute: dates.New(observed.Date())}, holiday.Name})
			}
		}
	}
	return entries
}

func toHalfDays(days float64) int {
	return int(2 * days)
}
