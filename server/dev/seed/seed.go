// Package seed writes a company, described in the format of dev/seed.json, to the database.
package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/config"
)

// sections lists the top-level keys of a seed in insertion order. A module adds a line here.
var sections = []section{
	newSection("company", (*seeder).insertCompany),
	newSection("holidayCalendars", (*seeder).insertHolidayCalendars),
	newSection("publicHolidays", (*seeder).insertPublicHolidays),
	newSection("employees", (*seeder).insertEmployees),
	newSection("contacts", (*seeder).insertContacts),
	newSection("logoUploader", (*seeder).insertLogo),
	newSection("hasSetupChecklist", (*seeder).setSetupChecklist),
	newSection("auditEntries", (*seeder).insertAuditEntries),
	newSection("leaveRequests", (*seeder).insertLeaveRequests),
	newSection("absences", (*seeder).insertAbsences),
	newSection("surveys", (*seeder).insertSurveys),
	newSection("announcements", (*seeder).insertAnnouncements),
	newSection("onboardingTemplates", (*seeder).insertOnboardingTemplates),
	newSection("documents", (*seeder).insertDocuments),
	newSection("expenseClaims", (*seeder).insertExpenseClaims),
	newSection("payslips", (*seeder).insertPayslips),
	newSection("payslipBatch", (*seeder).insertPayslipBatch),
	newSection("notifications", (*seeder).insertNotifications),
	newSection("cases", (*seeder).insertCases),
}

// Options holds what a seed needs besides its JSON.
type Options struct {
	Pool *pgxpool.Pool
	// Config lets a section reach the file store and the keys that the server uses.
	Config config.Config
	Now    time.Time
	// DomainSuffix keeps copies of one seed apart: "7" turns a@b.example into a@b7.example.
	DomainSuffix string
}

// Company is a seeded company. An employee's key is the local part of their email.
type Company struct {
	ID        uuid.UUID            `json:"id"`
	Employees map[string]*Employee `json:"employees"`
	CaseCodes []string             `json:"caseCodes"`
}

type seeder struct {
	Options
	Company
	tx             pgx.Tx
	settings       companyEntry
	location       *time.Location
	today          time.Time
	calendarID     uuid.UUID
	publicHolidays []time.Time
}

type section struct {
	key    string
	insert func(ctx context.Context, s *seeder, data []byte) error
}

// newSection decodes strictly, so that a misspelt field fails instead of seeding a default.
func newSection[T any](key string, insert func(*seeder, context.Context, T) error) section {
	return section{key, func(ctx context.Context, s *seeder, data []byte) error {
		var value T
		decoder := json.NewDecoder(bytes.NewReader(data))
		decoder.DisallowUnknownFields()
		if err := decoder.Decode(&value); err != nil {
			return err
		}
		return insert(s, ctx, value)
	}}
}

// CreateCompany inserts the whole seed in one transaction. Only "company" is required.
func CreateCompany(ctx context.Context, seedJSON []byte, options Options) (Company, error) {
	document, err := parseDocument(seedJSON)
	if err != nil {
		return Company{}, err
	}
	s := &seeder{Options: options, Company: Company{ID: uuid.New(), Employees: map[string]*Employee{}}}
	err = pgx.BeginFunc(ctx, options.Pool, func(tx pgx.Tx) error {
		s.tx = tx
		for _, section := range sections {
			if data, ok := document[section.key]; ok {
				if err := section.insert(ctx, s, data); err != nil {
					return fmt.Errorf("seed %s: %w", section.key, err)
				}
			}
		}
		return nil
	})
	return s.Company, err
}

func parseDocument(seedJSON []byte) (map[string]json.RawMessage, error) {
	var document map[string]json.RawMessage
	if err := json.Unmarshal(seedJSON, &document); err != nil {
		return nil, fmt.Errorf("parse seed: %w", err)
	}
	// Only dev/start.js reads this key.
	delete(document, "demoLogins")
	for key := range document {
		if !slices.ContainsFunc(sections, func(known section) bool { return known.key == key }) {
			return nil, fmt.Errorf("parse seed: unknown key %q", key)
		}
	}
	if document["company"] == nil {
		return nil, fmt.Errorf("parse seed: missing key %q", "company")
	}
	return document, nil
}

func (s *seeder) exec(ctx context.Context, sql string, arguments ...any) error {
	_, err := s.tx.Exec(ctx, sql, arguments...)
	return err
}

// getTimestamp returns the time of day on date in the company's time zone, or now if that is earlier.
func (s *seeder) getTimestamp(date time.Time, hour, minute int) time.Time {
	timestamp := time.Date(date.Year(), date.Month(), date.Day(), hour, minute, 0, 0, s.location)
	if timestamp.After(s.Now) {
		return s.Now
	}
	return timestamp
}
