// Package notification tells employees, in their inbox and by mail, what has happened to their items.
// A feature calls Send or Queue in the transaction of the cause. docs/notifications.md states the rules.
package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

// Notice is one event to report. Set one of RecipientID, ApproversOf and IsForEveryone.
type Notice struct {
	Kind   Kind      `json:"kind"`
	ItemID uuid.UUID `json:"item_id"`
	// ActorID caused the event, and is not notified. Their name becomes the param "actor".
	ActorID uuid.UUID `json:"actor_id,omitzero"`
	// Params fill the texts of the mail and the app. Mail is not private, so they hold no amount.
	Params map[string]string `json:"params"`

	RecipientID uuid.UUID `json:"recipient_id,omitzero"`
	// ApproversOf selects those who currently receive this employee's requests.
	ApproversOf   uuid.UUID `json:"approvers_of,omitzero"`
	IsForEveryone bool      `json:"is_for_everyone,omitzero"`
}

// encodedNotice is the input of the SQL function deliver_notices.
type encodedNotice struct {
	Notice
	Category api.MailCategory `json:"category"`
	Module   api.Module       `json:"module,omitzero"`
}

// BuildPeriodParams returns the Params of a notice about the days from startDate to endDate.
func BuildPeriodParams(startDate, endDate time.Time) map[string]string {
	return map[string]string{"startDate": dates.Format(startDate), "endDate": dates.Format(endDate)}
}

// Send writes the notifications and mails of notices with one statement, and marks earlier
// notifications of other kinds about the same items as read. It publishes no event: the app refetches
// its inbox on the event that the caller publishes for the cause.
func Send(ctx context.Context, queries *db.Queries, companyID uuid.UUID, now time.Time, notices ...Notice) error {
	encoded, err := encodeNotices(notices)
	if err != nil {
		return err
	}
	if err := queries.DeliverNotices(ctx, db.DeliverNoticesParams{CompanyID: companyID, Notices: encoded, Now: now}); err != nil {
		return fmt.Errorf("deliver %d notices: %w", len(notices), err)
	}
	return nil
}

// Queue is Send for many recipients. It writes one row, which a job delivers within seconds of the commit.
func Queue(ctx context.Context, queries *db.Queries, companyID uuid.UUID, notices ...Notice) error {
	encoded, err := encodeNotices(notices)
	if err != nil {
		return err
	}
	if err := queries.CreateNotificationBatch(ctx, db.CreateNotificationBatchParams{CompanyID: companyID, Notices: encoded}); err != nil {
		return fmt.Errorf("queue %d notices: %w", len(notices), err)
	}
	return nil
}

// Retract deletes the notifications and the unsent mails about an item.
func Retract(ctx context.Context, queries *db.Queries, companyID, itemID uuid.UUID) error {
	// This waits for a job that is delivering the batch, so the next statement sees that job's rows.
	if err := queries.DeleteItemNotificationBatch(ctx, db.DeleteItemNotificationBatchParams{CompanyID: companyID, ItemID: itemID}); err != nil {
		return fmt.Errorf("delete notification batch of item %s: %w", itemID, err)
	}
	if err := queries.DeleteItemNotifications(ctx, db.DeleteItemNotificationsParams{CompanyID: companyID, ItemID: itemID}); err != nil {
		return fmt.Errorf("delete notifications of item %s: %w", itemID, err)
	}
	return nil
}

func encodeNotices(notices []Notice) ([]byte, error) {
	encoded := make([]encodedNotice, len(notices))
	for index, notice := range notices {
		definition, isDefined := definitionsByKind[notice.Kind]
		if !isDefined {
			return nil, fmt.Errorf("notification kind %q is not in definitionsByKind", notice.Kind)
		}
		encoded[index] = encodedNotice{Notice: notice, Category: definition.category, Module: definition.module}
	}
	return json.Marshal(encoded)
}
