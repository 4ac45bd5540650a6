// Package setup creates a company and its first HR admin, once the founder has confirmed their email.
package setup

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/auth"
	"staffnook/server/internal/company"
	"staffnook/server/internal/db"
	"staffnook/server/internal/employee"
	"staffnook/server/internal/holiday"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/ratelimit"
)

var (
	emailRule   = ratelimit.Rule{Name: "setup-email", MaxAttemptCount: 5, Window: 15 * time.Minute}
	addressRule = ratelimit.Rule{Name: "setup-address", MaxAttemptCount: 20, Window: 15 * time.Minute}

	errSetupClosed   = apperror.Forbidden("setup_closed", "server has a company and COMPANY_SETUP_OPEN is false")
	errUnknownRegion = apperror.Invalid("unknown_region", "regionCode is not in the catalogue").WithField("regionCode")
)

// Dependencies are the parts of the server that a Handler uses.
type Dependencies struct {
	Pool      *pgxpool.Pool
	SignIns   *auth.SignIns
	Passwords *auth.Passwords
	Limiter   *ratelimit.Limiter
	Mailer    *mail.Mailer
	Runner    *jobs.Runner
	Now       func() time.Time
}

// Handler implements the operations of openapi/setup.yaml.
type Handler struct {
	deps         Dependencies
	queries      *db.Queries
	isAlwaysOpen bool
}

// NewHandler returns a Handler, and registers its mail kind and its job. Unless isAlwaysOpen,
// it accepts a company only while the server has none.
func NewHandler(deps Dependencies, isAlwaysOpen bool) *Handler {
	h := &Handler{deps: deps, queries: db.New(deps.Pool), isAlwaysOpen: isAlwaysOpen}
	deps.Mailer.Register(mailKind, h.composeMail)
	deps.Runner.RunEvery("setup:delete-expired", time.Hour, func(ctx context.Context) error {
		return h.queries.DeleteExpiredCompanySetups(ctx, deps.Now())
	})
	return h
}

// GetSetupStatus says whether the server accepts a new company.
func (h *Handler) GetSetupStatus(ctx context.Context, _ api.GetSetupStatusRequestObject) (api.GetSetupStatusResponseObject, error) {
	isOpen, err := h.checkIsOpen(ctx, h.queries)
	return api.GetSetupStatus200JSONResponse{IsOpen: isOpen}, err
}

// RequestCompanySetup mails the founder a confirmation link. It does not look the email up, so
// the response cannot reveal who has an account.
func (h *Handler) RequestCompanySetup(ctx context.Context, request api.RequestCompanySetupRequestObject) (api.RequestCompanySetupResponseObject, error) {
	if err := h.requireOpen(ctx, h.queries); err != nil {
		return nil, err
	}
	input, err := h.normalizeInput(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.deps.Limiter.CountAttempt(ctx, addressRule, ratelimit.GetClientAddress(ctx)); err != nil {
		return nil, err
	}
	if err := h.deps.Limiter.CountAttempt(ctx, emailRule, input.Email); err != nil {
		return nil, err
	}
	details, err := json.Marshal(input)
	if err != nil {
		return nil, fmt.Errorf("encode set-up details: %w", err)
	}
	err = mail.Queue(ctx, h.queries, mail.Message{
		Kind: mailKind, Address: input.Email, Locale: string(input.Locale), IsUrgent: true,
		Params: map[string]string{detailsParam: string(details)},
	})
	if err != nil {
		return nil, err
	}
	h.deps.Mailer.Flush()
	return api.RequestCompanySetup202Response{}, nil
}

func (h *Handler) normalizeInput(ctx context.Context, input api.CompanySetupInput) (api.CompanySetupInput, error) {
	founder, err := employee.NormalizeInput(api.EmployeeInput{FullName: input.FullName, Email: input.Email})
	if err != nil {
		return input, err
	}
	input.Name, input.FullName, input.Email = strings.TrimSpace(input.Name), founder.FullName, founder.Email
	// PostgreSQL would refuse a NUL only in the mail worker, where no one sees the error.
	if strings.ContainsRune(input.Name+input.FullName, 0) {
		return input, apperror.Invalid("validation_failed", "name or fullName contains a NUL character")
	}
	if _, isKnown := holiday.FindRegion(input.RegionCode); !isKnown && input.RegionCode != "" {
		return input, errUnknownRegion
	}
	return input, company.ValidateRegionalSettings(ctx, h.queries, input.TimeZone, input.CurrencyDefault)
}

func (h *Handler) checkIsOpen(ctx context.Context, queries *db.Queries) (bool, error) {
	if h.isAlwaysOpen {
		return true, nil
	}
	hasCompany, err := queries.HasCompany(ctx)
	if err != nil {
		return false, fmt.Errorf("check for a company: %w", err)
	}
	return !hasCompany, nil
}

func (h *Handler) requireOpen(ctx context.Context, queries *db.Queries) error {
	isOpen, err := h.checkIsOpen(ctx, queries)
	if err == nil && !isOpen {
		return errSetupClosed
	}
	return err
}
