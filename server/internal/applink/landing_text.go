package applink

type landingText struct {
	// HeadingByPurpose is keyed by the last segment of /link/{purpose}.
	HeadingByPurpose map[string]string
	DefaultHeading   string
	Introduction     string
	OpenApp          string
	CodeHeading      string
	CodeHint         string
	CopyCode         string
	Copied           string
	MissingCode      string
	InstallHint      string
}

var landingTextByLocale = map[string]landingText{
	"en": {
		HeadingByPurpose: map[string]string{ //nolint:gosec // Headings, not credentials.
			"sign-in":        "Sign in with the app",
			"invite":         "Accept your invite",
			"reset-password": "Choose a new password",
			"confirm-email":  "Confirm your new email",
			"setup":          "Finish setting up your company",
		},
		DefaultHeading: "Continue in the app",
		Introduction:   "This link works in the Staffnook app on your phone.",
		OpenApp:        "Open app",
		CodeHeading:    "App didn’t open, or on a computer?",
		CodeHint:       "Enter this code in the app. It works once, so keep it to yourself.",
		CopyCode:       "Copy code",
		Copied:         "Copied",
		MissingCode:    "This link is incomplete. Open it again from the email, or enter the email’s code in the app.",
		InstallHint:    "No app yet? Your HR team can tell you where to get it.",
	},
	"de": {
		HeadingByPurpose: map[string]string{ //nolint:gosec // Headings, not credentials.
			"sign-in":        "Mit der App anmelden",
			"invite":         "Einladung annehmen",
			"reset-password": "Neues Passwort wählen",
			"confirm-email":  "Neue E-Mail-Adresse bestätigen",
			"setup":          "Unternehmen fertig einrichten",
		},
		DefaultHeading: "Weiter in der App",
		Introduction:   "Dieser Link funktioniert in der Staffnook-App auf deinem Smartphone.",
		OpenApp:        "App öffnen",
		CodeHeading:    "App öffnet nicht oder du bist am Computer?",
		CodeHint:       "Gib diesen Code in der App ein. Er gilt nur einmal, also behalte ihn für dich.",
		CopyCode:       "Code kopieren",
		Copied:         "Kopiert",
		MissingCode:    "Dieser Link ist unvollständig. Öffne ihn noch einmal aus der E-Mail oder gib den Code aus der E-Mail in der App ein.",
		InstallHint:    "Noch keine App? Dein HR-Team sagt dir, wo du sie bekommst.",
	},
}
