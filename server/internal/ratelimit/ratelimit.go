// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across instances and
// under parallel requests.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/jobs"
)

// DeleteExpiredJob is the periodic job that deletes expired counters.
const DeleteExpiredJob = "ratelimit:delete-expired"

// Rule allows each subject MaxAttemptCount attempts within Window, then refuses it for one Window.
type Rule struct {
	Name            string
	MaxAttemptCount int32
	Window          time.Duration
}

// Limiter enforces Rules. Call it outside a transaction: a rollback must not undo a count.
type Limiter struct {
	queries *db.Queries
	secret  []byte
	now     func() time.Time
}

// NewLimiter returns a Limiter that hashes subjects with secret, and registers its job with runner.
func NewLimiter(queries *db.Queries, runner *jobs.Runner, secret string, now func() time.Time) *Limiter {
	runner.RunEvery(DeleteExpiredJob, 15*time.Minute, func(ctx context.Context) error {
		return queries.DeleteExpiredAttemptCounters(ctx, now())
	})
	return &Limiter{queries: queries, secret: []byte(secret), now: now}
}

// CountAttempt records an attempt, and returns a 429 error if it exceeds the rule. Call it before
// checking the credential, or parallel guesses would all be checked before the first is counted.
func (l *Limiter) CountAttempt(ctx context.Context, rule Rule, subject string) error {
	now := l.now()
	counter, err := l.queries.CountAttempt(ctx, db.CountAttemptParams{
		KeyHash:         l.hashKey(rule, subject),
		Now:             now,
		WindowEnd:       now.Add(rule.Window),
		MaxAttemptCount: rule.MaxAttemptCount,
	})
	if err != nil {
		return fmt.Errorf("count attempt of rule %q: %w", rule.Name, err)
	}
	if counter.AttemptCount > rule.MaxAttemptCount {
		return apperror.TooManyAttempts(counter.ExpiresAt.Sub(now))
	}
	return nil
}

// RefundAttempt takes back one attempt that succeeded, and keeps the subject's other attempts.
func (l *Limiter) RefundAttempt(ctx context.Context, rule Rule, subject string) error {
	if err := l.queries.RefundAttempt(ctx, l.hashKey(rule, subject)); err != nil {
		return fmt.Errorf("refund attempt of rule %q: %w", rule.Name, err)
	}
	return nil
}

// ResetAttempts deletes the subject's counter.
func (l *Limiter) ResetAttempts(ctx context.Context, rule Rule, subject string) error {
	if err := l.queries.DeleteAttemptCounter(ctx, l.hashKey(rule, subject)); err != nil {
		return fmt.Errorf("reset attempts of rule %q: %w", rule.Name, err)
	}
	return nil
}

func (l *Limiter) hashKey(rule Rule, subject string) []byte {
	mac := hmac.New(sha256.New, l.secret)
	mac.Write([]byte("ratelimit:" + rule.Name + ":" + subject))
	return mac.Sum(nil)
}
