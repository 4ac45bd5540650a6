package holiday

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/rickar/cal/v2"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
)

// Name is a country's or region's name in each language of the app.
type Name struct {
	English, German string
}

// Translate returns the name in locale.
func (n Name) Translate(locale api.Locale) string {
	if locale == api.LocaleDe {
		return n.German
	}
	return n.English
}

// Country has at least one region. Currency is a suggestion for a new company.
type Country struct {
	Code     string
	Name     Name
	Currency string
	Regions  []Region
}

// Region is an area with one list of public holidays. TimeZone is a suggestion for a new company.
type Region struct {
	Code     string
	Name     Name
	TimeZone string
	holidays []*cal.Holiday
}

// Holiday is a day off.
type Holiday struct {
	Date time.Time
	Name string
}

func newSingleRegionCountry(code string, name Name, currency, timeZone string, holidays []*cal.Holiday) Country {
	return Country{Code: code, Name: name, Currency: currency, Regions: []Region{{code, name, timeZone, holidays}}}
}

// FindRegion returns the region with code, such as "GB-SCT" or "IE".
func FindRegion(code string) (Region, bool) {
	for _, country := range countries {
		for _, region := range country.Regions {
			if region.Code == code {
				return region, true
			}
		}
	}
	return Region{}, false
}

// ListHolidays returns the days off from firstYear to lastYear, earliest first. A holiday that has a
// substitute day is listed on that day only, and two on one date are one entry.
func (r Region) ListHolidays(firstYear, lastYear int) []Holiday {
	namesByDate := map[time.Time]string{}
	// A substitute day can fall in the year before or after its holiday.
	for year := firstYear - 1; year <= lastYear+1; year++ {
		for _, definition := range r.holidays {
			// Calc returns the zero time, in year 1, for a year without this holiday.
			_, observed := definition.Calc(year)
			if observed.Year() < firstYear || observed.Year() > lastYear {
				continue
			}
			date := dates.New(observed.Date())
			if namesByDate[date] != "" {
				namesByDate[date] += " / "
			}
			namesByDate[date] += definition.Name
		}
	}
	var holidays []Holiday
	for _, date := range slices.SortedFunc(maps.Keys(namesByDate), time.Time.Compare) {
		holidays = append(holidays, Holiday{Date: date, Name: namesByDate[date]})
	}
	return holidays
}

// ListHolidayRegions returns the catalogue in the requested language.
func (h *Handler) ListHolidayRegions(_ context.Context, request api.ListHolidayRegionsRequestObject) (api.ListHolidayRegionsResponseObject, error) {
	locale := api.LocaleEn
	if request.Params.Locale != nil {
		locale = *request.Params.Locale
	}
	collator := collate.New(language.Und)
	items := make([]api.HolidayCountry, len(countries))
	for countryIndex, country := range countries {
		regions := make([]api.HolidayRegion, len(country.Regions))
		for index, region := range country.Regions {
			regions[index] = api.HolidayRegion{Code: region.Code, Name: region.Name.Translate(locale), TimeZone: region.TimeZone}
		}
		slices.SortFunc(regions, func(a, b api.HolidayRegion) int { return collator.CompareString(a.Name, b.Name) })
		items[countryIndex] = api.HolidayCountry{Code: country.Code, Name: country.Name.Translate(locale), Currency: country.Currency, Regions: regions}
	}
	slices.SortFunc(items, func(a, b api.HolidayCountry) int { return collator.CompareString(a.Name, b.Name) })
	return api.ListHolidayRegions200JSONResponse{Items: items}, nil
}
