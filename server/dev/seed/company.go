package seed

import (
	"cmp"
	"context"
	"fmt"

	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/holiday"
)

const (
	englandCalendarName = "England"
	// companyAgeYears gives the company a previous leave year to carry over from.
	companyAgeYears = 1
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

type holidayCalendarEntry struct {
	Name       string `json:"name"`
	RegionCode string `json:"regionCode"`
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
			leave_year_start_month, default_entitled_half_days, carry_over_limit_half_days, enabled_modules, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		s.ID, entry.Name, entry.PrimaryColor, entry.AccentColor, entry.CurrencyDefault, entry.TimeZone,
		entry.LeaveYearStartMonth, toHalfDays(entry.DefaultEntitledDays), toHalfDays(entry.CarryOverLimitDays),
		entry.EnabledModules, s.Now.AddDate(-companyAgeYears, 0, 0))
	if err != nil {
		return err
	}
	calendar := holiday.NewCalendar{CompanyID: s.ID, Name: cmp.Or(entry.HolidayCalendar, "Public holidays"), IsDefault: true}
	if entry.HolidayCalendar == englandCalendarName {
		calendar.RegionCode = "GB-ENG"
	}
	if s.calendarID, err = holiday.ImportCalendar(ctx, db.New(s.tx), calendar, s.today); err != nil {
		return err
	}
	return s.tx.QueryRow(ctx, `SELECT ARRAY(SELECT date FROM public_holidays WHERE calendar_id = $1)`, s.calendarID).Scan(&s.publicHolidays)
}

// insertHolidayCalendars adds calendars besides the default one.
func (s *seeder) insertHolidayCalendars(ctx context.Context, entries []holidayCalendarEntry) error {
	for _, entry := range entries {
		calendar := holiday.NewCalendar{CompanyID: s.ID, Name: entry.Name, RegionCode: entry.RegionCode}
		if _, err := holiday.ImportCalendar(ctx, db.New(s.tx), calendar, s.today); err != nil {
			return fmt.Errorf("import %q: %w", entry.Name, err)
		}
	}
	return nil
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

func toHalfDays(days float64) int {
	return int(2 * days)
}
