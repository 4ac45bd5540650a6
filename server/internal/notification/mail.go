package notification

import (
	"context"
	"fmt"
	"time"

	"staffnook/server/internal/api"
	"staffnook/server/internal/mail"
)

// composeMail is the mail.Composer of the kind that d defines.
func (d definition) composeMail(ctx context.Context, delivery mail.Delivery) (mail.Content, error) {
	if startDate, hasPeriod := delivery.Params["startDate"]; hasPeriod {
		period, err := formatPeriod(startDate, delivery.Params["endDate"], api.Locale(delivery.Locale))
		if err != nil {
			return mail.Content{}, err
		}
		delivery.Params["period"] = period
	}
	return mail.Text{
		English: d.buildContent(d.english, "Open in the app", "You can switch these emails off in the app, under Profile."),
		German:  d.buildContent(d.german, "In der App öffnen", "Du kannst diese E-Mails in der App unter Profil abschalten."),
	}.Compose(ctx, delivery)
}

func (d definition) buildContent(subject, actionLabel, footnote string) mail.Content {
	content := mail.Content{Subject: subject, Heading: subject, ActionLabel: actionLabel, ActionPath: "/open/" + d.path, Footnote: footnote}
	if d.detail != "" {
		content.Paragraphs = []string{d.detail}
	}
	return content
}

func formatPeriod(startDate, endDate string, locale api.Locale) (string, error) {
	layout := "2 Jan 2006"
	if locale == api.LocaleDe {
		layout = "02.01.2006"
	}
	start, err := time.Parse(time.DateOnly, startDate)
	if err != nil {
		return "", fmt.Errorf("parse startDate: %w", err)
	}
	end, err := time.Parse(time.DateOnly, endDate)
	if err != nil {
		return "", fmt.Errorf("parse endDate: %w", err)
	}
	if start.Equal(end) {
		return start.Format(layout), nil
	}
	return start.Format(layout) + " – " + end.Format(layout), nil
}
