package access

import (
	"slices"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
)

// TokenPolicy says whether an operation takes a bearer token.
type TokenPolicy int

// The zero value is the strictest, so a zero Rule admits nobody.
const (
	TokenRequired TokenPolicy = iota
	TokenOptional
	TokenIgnored
)

// Rule is an operation's access rule, as openapi.yaml declares it.
type Rule struct {
	Token TokenPolicy
	Roles []api.Role
	// Module is empty if the operation belongs to no module.
	Module api.Module
}

// Authorize returns an error unless principal has an allowed role and the rule's module.
func (r Rule) Authorize(principal *Principal) error {
	if !slices.Contains(r.Roles, principal.Role) {
		return apperror.ErrAccessDenied
	}
	if r.Module != "" && !principal.HasModule(r.Module) {
		return apperror.ErrModuleDisabled
	}
	return nil
}
