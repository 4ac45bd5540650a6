package whistle

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"

	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/mail"
	"staffnook/server/internal/postgres"
)

const (
	digestMailKind = "case-digest"
	casesPath      = "/open/admin/cases"
)

// The first paragraph is omitted when no case is new.
var digestText = mail.Text{
	English: mail.Content{
		Subject: "Your daily case summary",
		Heading: "Your whistle-blower cases",
		Paragraphs: []string{
			"New cases: {newCount}. The next confirmation of receipt is due by {acknowledgeDueDate}.",
			"Open cases: {openCount}. The next outcome is due by {feedbackDueDate}.",
			"Cases with an unanswered reply: {unansweredCount}.",
		},
		ActionLabel: "Open cases",
		ActionPath:  casesPath,
		Footnote:    "To protect reporters, this is sent once a day and says nothing about what they wrote.",
	},
	German: mail.Content{
		Subject: "Deine tägliche Fallübersicht",
		Heading: "Deine Hinweisgeber-Fälle",
		Paragraphs: []string{
			"Neue Fälle: {newCount}. Die nächste Eingangsbestätigung ist bis {acknowledgeDueDate} fällig.",
			"Offene Fälle: {openCount}. Die nächste Rückmeldung ist bis {feedbackDueDate} fällig.",
			"Fälle mit unbeantworteter Nachricht: {unansweredCount}.",
		},
		ActionLabel: "Fälle öffnen",
		ActionPath:  casesPath,
		Footnote:    "Zum Schutz der Meldenden kommt diese E-Mail einmal am Tag und nennt keine Inhalte.",
	},
}

var dateLayoutByLocale = map[string]string{"en": "2 January 2006", "de": "02.01.2006"}

// queueDigests mails each recipient of an open case, also while the module is off: the deadlines still run.
func (h *Handler) queueDigests(ctx context.Context) error {
	return postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		rows, err := queries.ClaimCaseDigests(ctx, dates.FromInstant(h.now(), time.UTC))
		if err != nil {
			return fmt.Errorf("claim case digests: %w", err)
		}
		messages := make([]mail.Message, len(rows))
		for index, row := range rows {
			messages[index] = mail.Message{Kind: digestMailKind, EmployeeID: row.EmployeeID, Params: map[string]string{
				"newCount":           strconv.FormatInt(row.NewCount, 10),
				"openCount":          strconv.FormatInt(row.OpenCount, 10),
				"unansweredCount":    strconv.FormatInt(row.UnansweredCount, 10),
				"acknowledgeDueDate": row.AcknowledgeDueOn,
				"feedbackDueDate":    row.FeedbackDueOn,
			}}
		}
		return mail.Queue(ctx, queries, messages...)
	})
}

func composeDigest(ctx context.Context, delivery mail.Delivery) (mail.Content, error) {
	for _, name := range []string{"acknowledgeDueDate", "feedbackDueDate"} {
		if date, err := dates.Parse(delivery.Params[name]); err == nil {
			delivery.Params[name] = date.Format(dateLayoutByLocale[delivery.Locale])
		}
	}
	content, err := digestText.Compose(ctx, delivery)
	if delivery.Params["newCount"] == "0" {
		content.Paragraphs = slices.Delete(content.Paragraphs, 0, 1)
	}
	return content, err
}
