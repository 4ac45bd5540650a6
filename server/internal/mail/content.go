package mail

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
)

// ErrObsolete is returned by a Composer to discard a mail that no longer applies.
var ErrObsolete = errors.New("mail is obsolete")

// Composer returns the text of a mail. It runs in the worker, once for each delivery attempt.
type Composer func(ctx context.Context, delivery Delivery) (Content, error)

// Delivery is a stored Message with its recipient resolved.
type Delivery struct {
	MailID        uuid.UUID
	EmployeeID    uuid.UUID
	Address       string
	Locale        string
	RecipientName string
	CompanyName   string
	Params        map[string]string
}

// Content is the text of one mail. Every field is plain text, which the layout escapes.
type Content struct {
	Subject    string
	Heading    string
	Paragraphs []string
	// ActionLabel and ActionPath make the button. The path is relative to PUBLIC_URL.
	ActionLabel string
	ActionPath  string
	// Code is shown for pasting into the app.
	Code     string
	Footnote string
}

// Text is the wording of one mail kind in each language. It may contain {name}, {company} and a
// {placeholder} for each key of Message.Params.
type Text struct {
	English Content
	German  Content
}

// Compose is the Composer for a kind that needs only its placeholders filled.
func (t Text) Compose(_ context.Context, delivery Delivery) (Content, error) {
	text := t.English
	if delivery.Locale == germanLocale {
		text = t.German
	}

	pairs := []string{"{name}", delivery.RecipientName, "{company}", delivery.CompanyName}
	for key, value := range delivery.Params {
		pairs = append(pairs, "{"+key+"}", value)
	}
	// A Replacer makes a single pass, so braces in a user's text are not expanded.
	fill := strings.NewReplacer(pairs...).Replace

	content := Content{
		Subject:     fill(text.Subject),
		Heading:     fill(text.Heading),
		ActionLabel: fill(text.ActionLabel),
		ActionPath:  fill(text.ActionPath),
		Footnote:    fill(text.Footnote),
	}
	for _, paragraph := range text.Paragraphs {
		content.Paragraphs = append(content.Paragraphs, fill(paragraph))
	}
	return content, nil
}
