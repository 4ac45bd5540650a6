package auth

import "staffnook/server/internal/mail"

const emailChangedKind = "email-changed"

var signInText = mail.Text{
	English: mail.Content{
		Subject:     "Your sign-in link for {company}",
		Heading:     "Sign in to {company}",
		Paragraphs:  []string{"Hello {name},", "Open this link on your phone to sign in. It works once, for 10 minutes."},
		ActionLabel: "Sign in",
		Footnote:    "Didn’t ask for this? You can ignore this email. Never share the link or the code.",
	},
	German: mail.Content{
		Subject:     "Dein Anmeldelink für {company}",
		Heading:     "Bei {company} anmelden",
		Paragraphs:  []string{"Hallo {name},", "öffne diesen Link auf deinem Smartphone, um dich anzumelden. Er gilt einmal und 10 Minuten lang."},
		ActionLabel: "Anmelden",
		Footnote:    "Nicht angefordert? Dann kannst du diese E-Mail ignorieren. Gib Link und Code nie weiter.",
	},
}

var inviteText = mail.Text{
	English: mail.Content{
		Subject: "{company} has invited you to Staffnook",
		Heading: "Welcome to {company}",
		Paragraphs: []string{
			"Hello {name},",
			"{company} uses the Staffnook app for everyday HR. Install it on your phone, then open this link there to choose your password.",
		},
		ActionLabel: "Accept invite",
		Footnote:    "This invite is valid for 7 days. After that, ask your HR team for a new one.",
	},
	German: mail.Content{
		Subject: "{company} hat dich zu Staffnook eingeladen",
		Heading: "Willkommen bei {company}",
		Paragraphs: []string{
			"Hallo {name},",
			"{company} nutzt die App Staffnook für Personalthemen. Installiere sie auf deinem Smartphone und öffne dort diesen Link, um dein Passwort zu wählen.",
		},
		ActionLabel: "Einladung annehmen",
		Footnote:    "Die Einladung gilt 7 Tage. Danach kann dir dein HR-Team eine neue schicken.",
	},
}

var resetPasswordText = mail.Text{
	English: mail.Content{
		Subject:     "Reset your password for {company}",
		Heading:     "Choose a new password",
		Paragraphs:  []string{"Hello {name},", "Open this link on your phone to choose a new password. It works once, for one hour."},
		ActionLabel: "Reset password",
		Footnote:    "Didn’t ask for this? You can ignore this email, and your password stays the same.",
	},
	German: mail.Content{
		Subject:     "Setze dein Passwort für {company} zurück",
		Heading:     "Neues Passwort wählen",
		Paragraphs:  []string{"Hallo {name},", "öffne diesen Link auf deinem Smartphone, um ein neues Passwort zu wählen. Er gilt einmal und eine Stunde lang."},
		ActionLabel: "Passwort zurücksetzen",
		Footnote:    "Nicht angefordert? Dann kannst du diese E-Mail ignorieren, und dein Passwort bleibt unverändert.",
	},
}

var confirmEmailText = mail.Text{
	English: mail.Content{
		Subject:     "Confirm your new email for {company}",
		Heading:     "Confirm your new email",
		Paragraphs:  []string{"Hello {name},", "Open this link on your phone to sign in with this address from now on. It works once, for 24 hours."},
		ActionLabel: "Confirm email",
		Footnote:    "Didn’t ask for this? You can ignore this email, and nothing changes.",
	},
	German: mail.Content{
		Subject:     "Bestätige deine neue E-Mail-Adresse für {company}",
		Heading:     "Neue E-Mail-Adresse bestätigen",
		Paragraphs:  []string{"Hallo {name},", "öffne diesen Link auf deinem Smartphone, um dich künftig mit dieser Adresse anzumelden. Er gilt einmal und 24 Stunden lang."},
		ActionLabel: "Adresse bestätigen",
		Footnote:    "Nicht angefordert? Dann kannst du diese E-Mail ignorieren, und nichts ändert sich.",
	},
}

var emailChangedText = mail.Text{
	English: mail.Content{
		Subject:    "Your email for {company} has changed",
		Heading:    "Your email has changed",
		Paragraphs: []string{"Hello {name},", "You now sign in with {newEmail}."},
		Footnote:   "Wasn’t you? Tell your HR team straight away.",
	},
	German: mail.Content{
		Subject:    "Deine E-Mail-Adresse für {company} wurde geändert",
		Heading:    "Deine E-Mail-Adresse wurde geändert",
		Paragraphs: []string{"Hallo {name},", "du meldest dich ab jetzt mit {newEmail} an."},
		Footnote:   "Das warst nicht du? Sag sofort deinem HR-Team Bescheid.",
	},
}
