// Package mail stores outgoing mail in PostgreSQL and delivers it in the background.
//
// A feature registers a Composer for each of its kinds, and calls Queue in its own transaction.
package mail

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/db"
)

// Message is a mail to send. It holds no text: the Composer of its Kind supplies that at delivery.
type Message struct {
	Kind string
	// EmployeeID supplies the address, name, language and branding. It is uuid.Nil for a recipient
	// who is not an employee.
	EmployeeID uuid.UUID
	// Address and Locale override the employee's.
	Address string
	Locale  string
	// Params fill the {placeholders} of the text. They are stored, so they must hold no secret.
	Params map[string]string
	// IsUrgent sends the mail ahead of bulk mail, because its recipient is waiting for it.
	IsUrgent bool
}

// Queue stores messages with one statement. They are sent within seconds of the commit of the
// transaction behind queries, and never if it rolls back.
func Queue(ctx context.Context, queries *db.Queries, messages ...Message) error {
	rows := make([]db.CreateMailsParams, len(messages))
	for index, message := range messages {
		params, err := json.Marshal(message.Params)
		if err != nil {
			return fmt.Errorf("encode params of mail kind %q: %w", message.Kind, err)
		}
		rows[index] = db.CreateMailsParams{
			Kind:       message.Kind,
			EmployeeID: convertZeroToNil(message.EmployeeID),
			Address:    convertZeroToNil(message.Address),
			Locale:     convertZeroToNil(message.Locale),
			Params:     params,
			IsUrgent:   message.IsUrgent,
		}
	}
	if _, err := queries.CreateMails(ctx, rows); err != nil {
		return fmt.Errorf("queue %d mails: %w", len(rows), err)
	}
	return nil
}

func convertZeroToNil[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
