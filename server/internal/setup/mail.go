package setup

import (
	"context"
	"fmt"
	"time"

	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
	"staffnook/server/internal/mail"
)

const (
	// mailKind is also the last segment of the link's path.
	mailKind     = "setup"
	detailsParam = "details"
	codeLifetime = 24 * time.Hour
)

// Anyone can request this mail for any address, so it repeats nothing that they typed.
var mailText = mail.Text{
	English: mail.Content{
		Subject:     "Confirm your email to set up Staffnook",
		Heading:     "Your company is one step away",
		Paragraphs:  []string{"Open this link on your phone and choose a password. You’ll be your company’s first HR admin."},
		ActionLabel: "Confirm and continue",
		Footnote:    "The link works once, for 24 hours. If you didn’t ask for it, you can ignore this email.",
	},
	German: mail.Content{
		Subject:     "Bestätige deine E-Mail-Adresse, um Staffnook einzurichten",
		Heading:     "Nur noch ein Schritt",
		Paragraphs:  []string{"Öffne diesen Link auf deinem Smartphone und wähle ein Passwort. Du wirst HR-Admin deines Unternehmens."},
		ActionLabel: "Bestätigen und weiter",
		Footnote:    "Der Link gilt einmal und 24 Stunden lang. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.",
	},
}

// composeMail creates the code in the mail worker, so that neither the mail row nor Redis holds it.
func (h *Handler) composeMail(ctx context.Context, delivery mail.Delivery) (mail.Content, error) {
	code := auth.GenerateCode()
	err := h.queries.CreateCompanySetup(ctx, db.CreateCompanySetupParams{
		CodeHash:  auth.HashCode(code),
		Details:   []byte(delivery.Params[detailsParam]),
		ExpiresAt: h.deps.Now().Add(codeLifetime),
	})
	if err != nil {
		return mail.Content{}, fmt.Errorf("create company set-up: %w", err)
	}
	content, err := mailText.Compose(ctx, delivery)
	content.ActionPath, content.Code = "/link/"+mailKind+"#"+code, code
	return content, err
}
