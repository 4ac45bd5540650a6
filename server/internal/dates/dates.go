// Package dates handles calendar dates. A date is a time.Time at midnight UTC,
// which is how both pgx and the generated API types decode one.
package dates

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no zone database.

	"github.com/oapi-codegen/runtime/types"
)

// The range of years that the API accepts.
const (
	MinYear = 1900
	MaxYear = 2199
)

// time.LoadLocation parses the zone file on every call, and every request needs a zone.
var locationsByName sync.Map

// New returns the given date.
func New(year int, month time.Month, day int) time.Time {
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// Parse reads a YYYY-MM-DD date between MinYear and MaxYear.
func Parse(text string) (time.Time, error) {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse date: %w", err)
	}
	if date.Year() < MinYear || date.Year() > MaxYear {
		return time.Time{}, fmt.Errorf("year %d is outside %d to %d", date.Year(), MinYear, MaxYear)
	}
	return date, nil
}

// Format returns date as YYYY-MM-DD.
func Format(date time.Time) string {
	return date.Format(time.DateOnly)
}

// FromInstant returns the date that instant falls on in location.
func FromInstant(instant time.Time, location *time.Location) time.Time {
	return New(instant.In(location).Date())
}

// LoadLocation is a cached time.LoadLocation.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ToAPI converts a date for a response.
func ToAPI(date time.Time) types.Date {
	return types.Date{Time: date}
}

// ToOptionalAPI converts a nullable date for a response.
func ToOptionalAPI(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

// FromOptionalAPI converts an optional date of a request.
func FromOptionalAPI(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
