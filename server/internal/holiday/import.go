package holiday

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

// The previous leave year can start two calendar years back, and the next can end two ahead.
// One more year ahead means that its dates exist before the app offers it.
const (
	yearsBack  = 2
	yearsAhead = 3
)

const calendarNameConstraint = "holiday_calendars_company_id_name_key"

var (
	errUnknownRegion = apperror.Invalid("unknown_region", "regionCode is not in the catalogue").WithField("regionCode")
	errNameTaken     = apperror.Invalid("calendar_name_taken", "company has another calendar with this name").WithField("name")
)

// NewCalendar is the input of ImportCalendar. An empty RegionCode gives a calendar without dates.
type NewCalendar struct {
	CompanyID  uuid.UUID
	Name       string
	RegionCode string
	IsDefault  bool
}

// ImportCalendar stores a calendar with its region's dates for the years around today, and returns its id.
func ImportCalendar(ctx context.Context, queries *db.Queries, calendar NewCalendar, today time.Time) (uuid.UUID, error) {
	lastYear := today.Year() + yearsAhead
	params := db.CreateHolidayCalendarParams{CompanyID: calendar.CompanyID, Name: strings.TrimSpace(calendar.Name), IsDefault: calendar.IsDefault}
	if calendar.RegionCode != "" {
		params.RegionCode, params.ImportedThroughYear = &calendar.RegionCode, new(int32(lastYear))
	}
	calendarID, err := queries.CreateHolidayCalendar(ctx, params)
	if postgres.IsConstraintViolation(err, calendarNameConstraint) {
		return uuid.Nil, errNameTaken
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("create holiday calendar: %w", err)
	}
	if calendar.RegionCode == "" {
		return calendarID, nil
	}
	_, err = importYears(ctx, queries, calendar.CompanyID, calendarID, calendar.RegionCode, today.Year()-yearsBack, lastYear)
	return calendarID, err
}

// importYears returns the region's dates. It skips a date that the calendar already has.
func importYears(ctx context.Context, queries *db.Queries, companyID, calendarID uuid.UUID, regionCode string, firstYear, lastYear int) ([]time.Time, error) {
	region, ok := FindRegion(regionCode)
	if !ok {
		return nil, errUnknownRegion
	}
	params := db.ImportPublicHolidaysParams{CompanyID: companyID, CalendarID: calendarID}
	for _, holiday := range region.ListHolidays(firstYear, lastYear) {
		params.Dates, params.Names = append(params.Dates, holiday.Date), append(params.Names, holiday.Name)
	}
	if err := queries.ImportPublicHolidays(ctx, params); err != nil {
		return nil, fmt.Errorf("import public holidays of %s: %w", regionCode, err)
	}
	return params.Dates, nil
}

// extendCalendars keeps every imported calendar yearsAhead of today. One failure does not stop the others.
func (h *Handler) extendCalendars(ctx context.Context) error {
	lastYear := h.now().UTC().Year() + yearsAhead
	calendars, err := h.queries.ListOutdatedHolidayCalendars(ctx, int32(lastYear))
	if err != nil {
		return fmt.Errorf("list outdated holiday calendars: %w", err)
	}
	var failures []error
	for _, calendar := range calendars {
		err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
			return h.extendCalendar(ctx, queries, calendar, lastYear)
		})
		if err != nil {
			failures = append(failures, fmt.Errorf("extend calendar %s: %w", calendar.ID, err))
			continue
		}
		leave.PublishCompanyChange(ctx, h.publisher, calendar.CompanyID)
	}
	return errors.Join(failures...)
}

func (h *Handler) extendCalendar(ctx context.Context, queries *db.Queries, calendar db.ListOutdatedHolidayCalendarsRow, lastYear int) error {
	location, err := dates.LoadLocation(calendar.TimeZone)
	if err != nil {
		return err
	}
	rowCount, err := queries.AdvanceImportedYear(ctx, db.AdvanceImportedYearParams{
		ID: calendar.ID, PreviousYear: calendar.ImportedThroughYear, LastYear: int32(lastYear),
	})
	if err != nil {
		return fmt.Errorf("advance imported year: %w", err)
	}
	if rowCount == 0 {
		return nil // Another run has extended the calendar, or HR has deleted it.
	}
	firstYear := int(calendar.ImportedThroughYear) + 1
	importedDates, err := importYears(ctx, queries, calendar.CompanyID, calendar.ID, calendar.RegionCode, firstYear, lastYear)
	if err != nil {
		return err
	}
	change := leave.CalendarChange{CompanyID: calendar.CompanyID, Today: dates.FromInstant(h.now(), location), CalendarID: calendar.ID, Dates: importedDates}
	if _, err := leave.RecountCalendar(ctx, queries, change); err != nil {
		return err
	}
	return audit.RecordWithoutActor(ctx, queries, calendar.CompanyID, audit.Entry{
		Action: "calendar.extended", RecordID: &calendar.ID, Details: map[string]string{"year": strconv.Itoa(lastYear)},
	})
}
