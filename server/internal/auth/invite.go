package auth

import (
	"context"

	"github.com/google/uuid"

	"staffnook/server/internal/db"
	"staffnook/server/internal/mail"
)

// IssueInvites mails each employee an invite, in the transaction behind queries and with three
// statements in all. Calling it again resends: the earlier invite stops working.
func IssueInvites(ctx context.Context, queries *db.Queries, employeeIDs ...uuid.UUID) error {
	if err := RevokeInvites(ctx, queries, employeeIDs...); err != nil {
		return err
	}
	messages := make([]mail.Message, len(employeeIDs))
	for index, employeeID := range employeeIDs {
		messages[index] = mail.Message{Kind: inviteLink.purpose, EmployeeID: employeeID}
	}
	return mail.Queue(ctx, queries, messages...)
}

// RevokeInvites invalidates the employees' invites, sent or not, in the transaction behind queries.
func RevokeInvites(ctx context.Context, queries *db.Queries, employeeIDs ...uuid.UUID) error {
	return revokeLinks(ctx, queries, employeeIDs, inviteLink)
}
