package mail

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/config"
	"staffnook/server/internal/db"
	"staffnook/server/internal/jobs"
	"staffnook/server/internal/postgres"
)

const (
	// EnqueueDueJob is the periodic job that creates a task for each mail that is due.
	EnqueueDueJob   = "mail:enqueue-due"
	deleteFailedJob = "mail:delete-failed"
	sendTaskType    = "mail:send"

	enqueueInterval  = 3 * time.Second
	enqueueBatchSize = 1000
	sendTimeout      = time.Minute
	// claimLease exceeds sendTimeout so that two workers never send the same mail at once.
	claimLease = sendTimeout + 30*time.Second

	firstRetryDelay = 2 * time.Second
	maxRetryDelay   = 15 * time.Minute
	// maxAttemptCount gives about a week of retries.
	maxAttemptCount = 680
)

// Mailer delivers queued mail.
type Mailer struct {
	queries   *db.Queries
	runner    *jobs.Runner
	sender    *smtpSender
	publicURL string
	composers map[string]Composer
}

// NewMailer returns a Mailer and registers its tasks with runner.
func NewMailer(queries *db.Queries, runner *jobs.Runner, settings config.SMTP, publicURL string) (*Mailer, error) {
	sender, err := newSMTPSender(settings, smtpTimeout)
	if err != nil {
		return nil, err
	}
	mailer := &Mailer{queries: queries, runner: runner, sender: sender, publicURL: publicURL, composers: map[string]Composer{}}
	runner.Handle(sendTaskType, mailer.handleSendTask)
	runner.RunEvery(EnqueueDueJob, enqueueInterval, mailer.enqueueDueMails)
	runner.RunDaily(deleteFailedJob, 3, queries.DeleteOldFailedMails)
	return mailer, nil
}

// Register sets the Composer of a mail kind. Call it during start-up.
func (m *Mailer) Register(kind string, composer Composer) {
	m.composers[kind] = composer
}

// Flush starts delivery without waiting for the next periodic run. Call it after committing urgent
// mail. It never blocks.
func (m *Mailer) Flush() {
	m.runner.Trigger(EnqueueDueJob)
}

func (m *Mailer) enqueueDueMails(ctx context.Context) error {
	dueMails, err := m.queries.ListDueMails(ctx, enqueueBatchSize)
	if err != nil {
		return fmt.Errorf("list due mails: %w", err)
	}
	if len(dueMails) == 0 {
		return nil
	}
	mailIDs := make([]uuid.UUID, len(dueMails))
	for index, dueMail := range dueMails {
		task := jobs.Task{Type: sendTaskType, Payload: dueMail.ID[:], Timeout: sendTimeout, IsUrgent: dueMail.IsUrgent}
		if err := m.runner.Enqueue(ctx, task); err != nil {
			return err
		}
		mailIDs[index] = dueMail.ID
	}
	return m.queries.MarkMailsEnqueued(ctx, mailIDs)
}

func (m *Mailer) handleSendTask(ctx context.Context, payload []byte) error {
	mailID, err := uuid.FromBytes(payload)
	if err != nil {
		return fmt.Errorf("parse mail id: %w", err)
	}
	claimed, err := m.queries.ClaimMail(ctx, db.ClaimMailParams{ID: mailID, LeaseSeconds: claimLease.Seconds()})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim mail %s: %w", mailID, err)
	}

	err = m.deliverMail(ctx, claimed)
	if err == nil || errors.Is(err, ErrObsolete) {
		return m.queries.DeleteMail(ctx, mailID)
	}
	err = fmt.Errorf("deliver mail %s of kind %q, attempt %d: %w", mailID, claimed.Kind, claimed.AttemptCount, err)
	if errors.Is(err, errRecipientRejected) || claimed.AttemptCount >= maxAttemptCount {
		return errors.Join(err, m.queries.MarkMailFailed(ctx, mailID))
	}
	retryDelay := calculateRetryDelay(int(claimed.AttemptCount))
	return errors.Join(err, m.queries.RescheduleMail(ctx, db.RescheduleMailParams{ID: mailID, DelaySeconds: retryDelay.Seconds()}))
}

func (m *Mailer) deliverMail(ctx context.Context, claimed db.ClaimMailRow) error {
	if claimed.HasLeft {
		return ErrObsolete
	}
	compose, ok := m.composers[claimed.Kind]
	if !ok {
		return errors.New("kind has no registered composer")
	}

	delivery := Delivery{
		MailID:        claimed.ID,
		EmployeeID:    claimed.EmployeeID,
		Address:       claimed.Address,
		Locale:        claimed.Locale,
		RecipientName: claimed.RecipientName,
		CompanyName:   cmp.Or(claimed.CompanyName, defaultBrandName),
	}
	if err := json.Unmarshal(claimed.Params, &delivery.Params); err != nil {
		return fmt.Errorf("decode params: %w", err)
	}
	content, err := compose(ctx, delivery)
	if err != nil {
		return fmt.Errorf("compose: %w", err)
	}
	return m.sender.send(ctx, delivery.Address, layoutData{
		Content:      content,
		Labels:       selectLabels(delivery.Locale),
		BrandName:    delivery.CompanyName,
		PrimaryColor: cmp.Or(claimed.PrimaryColor, defaultPrimaryColor),
		LogoID:       claimed.LogoID,
		PublicURL:    m.publicURL,
	})
}

// calculateRetryDelay doubles the delay with each failed attempt, up to maxRetryDelay.
func calculateRetryDelay(attemptCount int) time.Duration {
	const maxDoublingCount = 10
	return min(firstRetryDelay<<min(attemptCount-1, maxDoublingCount), maxRetryDelay)
}
