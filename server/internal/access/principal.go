// Package access identifies the caller of a request and decides what the caller may do.
package access

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
)

// Principal is the signed-in employee, as the database describes them at the start of the request.
type Principal struct {
	EmployeeID uuid.UUID
	CompanyID  uuid.UUID
	// SignInID identifies the sign-in, and so the device, that the access token belongs to.
	SignInID  uuid.UUID
	Role      api.Role
	ManagerID *uuid.UUID
	Locale    api.Locale
	Modules   []api.Module
	// LeaveYearStartMonth is the month in which the company's leave year starts.
	LeaveYearStartMonth time.Month
	// Location is the company's time zone, and Today the current date there.
	Location       *time.Location
	Today          time.Time
	TokenExpiresAt time.Time
}

// IsHRAdmin reports whether the principal has the hr_admin role.
func (p *Principal) IsHRAdmin() bool {
	return p.Role == api.RoleHrAdmin
}

// HasModule reports whether the principal's company has enabled module.
func (p *Principal) HasModule(module api.Module) bool {
	return slices.Contains(p.Modules, module)
}

// ListModuleNames returns Modules as strings, for a query's text[] parameter.
func (p *Principal) ListModuleNames() []string {
	names := make([]string, len(p.Modules))
	for index, module := range p.Modules {
		names[index] = string(module)
	}
	return names
}

type principalKey struct{}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal *Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the caller of an operation that requires a token. It panics in any other operation.
func GetPrincipal(ctx context.Context) *Principal {
	principal, ok := LookupPrincipal(ctx)
	if !ok {
		panic("access: context has no principal; the operation does not require a token")
	}
	return principal
}

// LookupPrincipal returns the caller of an operation whose token is optional, if one was sent.
func LookupPrincipal(ctx context.Context) (*Principal, bool) {
	principal, ok := ctx.Value(principalKey{}).(*Principal)
	return principal, ok
}
