package access

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

// Authenticator turns an access token into a Principal.
type Authenticator struct {
	queries *db.Queries
	tokens  *Tokens
	now     func() time.Time
}

// NewAuthenticator returns an Authenticator that reads employees from pool.
func NewAuthenticator(pool *pgxpool.Pool, tokens *Tokens, now func() time.Time) *Authenticator {
	return &Authenticator{queries: db.New(pool), tokens: tokens, now: now}
}

// Authenticate verifies accessToken and runs the authorization query. Role, status and modules
// come from the database, not from the token, so a change applies to the next request.
func (a *Authenticator) Authenticate(ctx context.Context, accessToken string) (*Principal, error) {
	token, err := a.tokens.Verify(accessToken)
	if err != nil {
		return nil, err
	}
	principal, err := a.LoadPrincipal(ctx, token.EmployeeID, token.SignInID)
	if err != nil {
		return nil, err
	}
	principal.TokenExpiresAt = token.ExpiresAt
	return principal, nil
}

// LoadPrincipal returns the employee behind a credential that the caller has verified, or
// apperror.ErrUnauthenticated if they are not active or the sign-in is revoked.
func (a *Authenticator) LoadPrincipal(ctx context.Context, employeeID, signInID uuid.UUID) (*Principal, error) {
	row, err := a.queries.GetPrincipal(ctx, db.GetPrincipalParams{EmployeeID: employeeID, SignInID: signInID})
	if postgres.IsNoRows(err) {
		return nil, apperror.ErrUnauthenticated
	}
	if err != nil {
		return nil, fmt.Errorf("get principal: %w", err)
	}
	location, err := dates.LoadLocation(row.TimeZone)
	if err != nil {
		return nil, err
	}
	modules := make([]api.Module, len(row.EnabledModules))
	for index, module := range row.EnabledModules {
		modules[index] = api.Module(module)
	}
	return &Principal{
		EmployeeID:          employeeID,
		CompanyID:           row.CompanyID,
		SignInID:            signInID,
		Role:                api.Role(row.Role),
		ManagerID:           row.ManagerID,
		Locale:              api.Locale(row.Locale),
		Modules:             modules,
		Location:            location,
		LeaveYearStartMonth: time.Month(row.LeaveYearStartMonth),
		Today:               dates.FromInstant(a.now(), location),
	}, nil
}
