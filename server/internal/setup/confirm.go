package setup

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/employee"
	"staffnook/server/internal/holiday"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/postgres"
)

var (
	errInvalidCode = apperror.Invalid("invalid_code", "code is unknown, used or expired")

	initialModules = []string{
		"leave", "expenses", "payslips", "onboarding", "surveys", "whistle", "sickness", "directory", "announcements", "documents",
	}
	emptyCalendarNameByLocale = map[api.Locale]string{api.LocaleEn: "Public holidays", api.LocaleDe: "Feiertage"}
)

// ConfirmCompanySetup creates the company of a mailed code, and signs its founder in.
func (h *Handler) ConfirmCompanySetup(ctx context.Context, request api.ConfirmCompanySetupRequestObject) (api.ConfirmCompanySetupResponseObject, error) {
	if err := auth.ValidatePassword(request.Body.Password, "password"); err != nil {
		return nil, err
	}
	// Checking the code first keeps bcrypt away from callers who have none.
	codeHash := auth.HashCode(request.Body.Token)
	isValid, err := h.queries.HasCompanySetup(ctx, db.HasCompanySetupParams{CodeHash: codeHash, Now: h.deps.Now()})
	if err != nil {
		return nil, fmt.Errorf("check set-up code: %w", err)
	}
	if !isValid {
		return nil, errInvalidCode
	}
	passwordHash, err := h.deps.Passwords.Hash(ctx, request.Body.Password)
	if err != nil {
		return nil, err
	}

	var tokens api.Tokens
	err = postgres.RunInTransaction(ctx, h.deps.Pool, func(queries *db.Queries) error {
		input, err := h.consumeCode(ctx, queries, codeHash)
		if err != nil {
			return err
		}
		founderID, err := createCompany(ctx, queries, input, h.deps.Now())
		if err != nil {
			return err
		}
		if err := auth.ReplacePassword(ctx, queries, founderID, passwordHash, uuid.Nil); err != nil {
			return err
		}
		tokens, err = h.deps.SignIns.Start(ctx, queries, founderID)
		return err
	})
	return api.ConfirmCompanySetup201JSONResponse(tokens), err
}

// consumeCode takes a server-wide lock, so that two founders cannot both find the server empty.
func (h *Handler) consumeCode(ctx context.Context, queries *db.Queries, codeHash []byte) (api.CompanySetupInput, error) {
	var input api.CompanySetupInput
	if err := queries.LockCompanySetup(ctx); err != nil {
		return input, fmt.Errorf("lock company set-up: %w", err)
	}
	details, err := queries.ConsumeCompanySetup(ctx, codeHash)
	if postgres.IsNoRows(err) {
		return input, errInvalidCode
	}
	if err != nil {
		return input, fmt.Errorf("consume set-up code: %w", err)
	}
	if err := json.Unmarshal(details, &input); err != nil {
		return input, fmt.Errorf("decode set-up details: %w", err)
	}
	return input, h.requireOpen(ctx, queries)
}

// createCompany stores the company, its default calendar and its founder, and returns the founder's id.
func createCompany(ctx context.Context, queries *db.Queries, input api.CompanySetupInput, now time.Time) (uuid.UUID, error) {
	location, err := dates.LoadLocation(input.TimeZone)
	if err != nil {
		return uuid.Nil, err
	}
	today := dates.FromInstant(now, location)
	companyID, err := queries.CreateCompany(ctx, db.CreateCompanyParams{
		Name:                    input.Name,
		TimeZone:                input.TimeZone,
		CurrencyDefault:         input.CurrencyDefault,
		LeaveYearStartMonth:     input.LeaveYearStartMonth,
		DefaultEntitledHalfDays: leave.ToHalfDays(input.DefaultEntitledDays),
		EnabledModules:          initialModules,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create company: %w", err)
	}
	calendarID, err := holiday.ImportCalendar(ctx, queries, holiday.NewCalendar{
		CompanyID: companyID, Name: getCalendarName(input), RegionCode: input.RegionCode, IsDefault: true,
	}, today)
	if err != nil {
		return uuid.Nil, err
	}
	founderID, err := queries.CreateEmployeeRecord(ctx, db.CreateEmployeeRecordParams{
		CompanyID: companyID,
		FullName:  input.FullName,
		Email:     input.Email,
		Role:      db.EmployeeRoleHrAdmin,
		Status:    db.EmployeeStatusActive,
		// The start of the leave year lets the founder record the leave that they have already taken.
		StartDate:         leave.FindYear(today, time.Month(input.LeaveYearStartMonth)).Start,
		WorkingDays:       []int32{1, 2, 3, 4, 5},
		HolidayCalendarID: calendarID,
		Locale:            string(input.Locale),
	})
	if err != nil {
		return uuid.Nil, employee.ExplainWriteError(err)
	}
	founder := &access.Principal{CompanyID: companyID, EmployeeID: founderID}
	return founderID, audit.Record(ctx, queries, founder, audit.Entry{Action: "company.created"})
}

func getCalendarName(input api.CompanySetupInput) string {
	if region, ok := holiday.FindRegion(input.RegionCode); ok {
		return region.Name.Translate(input.Locale)
	}
	return emptyCalendarNameByLocale[input.Locale]
}
