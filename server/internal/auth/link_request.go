package auth

import (
	"context"
	"fmt"
	"time"

	"staffnook/server/internal/api"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/ratelimit"
)

// minLinkRequestDuration hides the time that it takes to queue a mail for a known email.
const minLinkRequestDuration = 200 * time.Millisecond

var (
	linkEmailRule   = ratelimit.Rule{Name: "link-email", MaxAttemptCount: 5, Window: 15 * time.Minute}
	linkAddressRule = ratelimit.Rule{Name: "link-address", MaxAttemptCount: 300, Window: 15 * time.Minute}
)

// RequestMagicLink mails a sign-in link if the email belongs to an active employee.
func (h *Handler) RequestMagicLink(ctx context.Context, request api.RequestMagicLinkRequestObject) (api.RequestMagicLinkResponseObject, error) {
	if err := h.requestLink(ctx, signInLink, NormalizeEmail(request.Body.Email)); err != nil {
		return nil, err
	}
	return api.RequestMagicLink202Response{}, nil
}

// RequestPasswordReset mails a reset link if the email belongs to an active employee.
func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if err := h.requestLink(ctx, resetPasswordLink, NormalizeEmail(request.Body.Email)); err != nil {
		return nil, err
	}
	return api.RequestPasswordReset202Response{}, nil
}

func (h *Handler) requestLink(ctx context.Context, link linkKind, email string) error {
	if err := h.limiter.CountAttempt(ctx, linkAddressRule, ratelimit.GetClientAddress(ctx)); err != nil {
		return err
	}
	if err := h.limiter.CountAttempt(ctx, linkEmailRule, email); err != nil {
		return err
	}
	minDurationElapsed := time.After(minLinkRequestDuration)
	defer func() { <-minDurationElapsed }()

	employeeID, err := h.queries.GetActiveEmployeeIDByEmail(ctx, email)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get employee by email: %w", err)
	}
	if err := mail.Queue(ctx, h.queries, mail.Message{Kind: link.purpose, EmployeeID: employeeID, IsUrgent: true}); err != nil {
		return err
	}
	h.mailer.Flush()
	return nil
}
