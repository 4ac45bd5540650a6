package uploadpage

import (
	"fmt"

	"staffnook/server/internal/mail"
)

var (
	wrongTypeText     = Text{"Only these file types work here: %s.", "Hier sind nur diese Dateitypen möglich: %s."}
	fileTooLargeText  = Text{"This file is larger than %s.", "Diese Datei ist größer als %s."}
	emptyFileText     = Text{"This file is empty.", "Diese Datei ist leer."}
	invalidNameText   = Text{"Give this file a shorter, plain name.", "Gib dieser Datei einen kürzeren, einfachen Namen."}
	tooManyFilesText  = Text{"You’ve reached the limit of %d files.", "Du hast die Höchstzahl von %d Dateien erreicht."}
	totalTooLargeText = Text{"Together, the files can be up to %s.", "Zusammen dürfen die Dateien höchstens %s groß sein."}
	noFilesText       = Text{"Choose at least one file first.", "Wähle zuerst mindestens eine Datei aus."}
	typeLimitText     = Text{"%s up to %s", "%s bis %s"}
	pageTitle         = Text{"Upload", "Hochladen"}
)

// pageTexts are the labels of markup.go.
var pageTexts = map[string]Text{
	"chooseFile":     {"Choose a file", "Datei auswählen"},
	"chooseFiles":    {"Choose files", "Dateien auswählen"},
	"dropFile":       {"or drop it here", "oder hier ablegen"},
	"dropFiles":      {"or drop them here", "oder hier ablegen"},
	"oneFileOnly":    {"Choose one file only.", "Wähle nur eine Datei aus."},
	"waiting":        {"Waiting…", "Wartet …"},
	"uploading":      {"Uploading…", "Wird hochgeladen …"},
	"uploaded":       {"Uploaded", "Hochgeladen"},
	"failed":         {"That didn’t get through. Check your connection and try again.", "Das hat nicht geklappt. Prüfe deine Verbindung und versuche es erneut."},
	"retry":          {"Retry", "Erneut versuchen"},
	"received":       {"Files received:", "Dateien erhalten:"},
	"finish":         {"Finish upload", "Hochladen abschließen"},
	"privacy":        {"This link is just for you. Don’t forward it.", "Dieser Link ist nur für dich. Leite ihn nicht weiter."},
	"completeTitle":  {"Upload complete", "Hochladen abgeschlossen"},
	"completeHint":   {"Go back to the app to carry on. You can close this page.", "Mach in der App weiter. Du kannst diese Seite schließen."},
	"expiredTitle":   {"This link has expired", "Dieser Link ist abgelaufen"},
	"expiredHint":    {"Upload links work for 30 minutes. Open the app to get a new one.", "Upload-Links gelten 30 Minuten. In der App bekommst du einen neuen."},
	"unavailable":    {"This page isn’t available right now", "Diese Seite ist gerade nicht verfügbar"},
	"unavailableTip": {"Please reload it in a moment.", "Bitte lade sie gleich noch einmal."},
}

var linkMailText = mail.Text{
	English: mail.Content{
		Subject:     "Your upload link for {company}",
		Heading:     "Choose your files",
		Paragraphs:  []string{"Hi {name},", "Open this link on the computer that has the files. Then go back to the app to review them."},
		ActionLabel: "Open the upload page",
		Footnote:    "The link works for 30 minutes. Anyone who has it can upload in your name, so don’t forward it.",
	},
	German: mail.Content{
		Subject:     "Dein Upload-Link für {company}",
		Heading:     "Wähle deine Dateien aus",
		Paragraphs:  []string{"Hallo {name},", "öffne diesen Link auf dem Computer, auf dem die Dateien liegen. Prüfen kannst du sie danach in der App."},
		ActionLabel: "Upload-Seite öffnen",
		Footnote:    "Der Link gilt 30 Minuten. Wer ihn hat, kann in deinem Namen hochladen. Leite ihn deshalb nicht weiter.",
	},
}

func (t Text) fill(values ...any) Text {
	return Text{English: fmt.Sprintf(t.English, values...), German: fmt.Sprintf(t.German, values...)}
}

// formatSize formats a limit, which is a whole number of megabytes or gigabytes.
func formatSize(sizeBytes int64) string {
	const megabyte, gigabyte = 1_000_000, 1_000_000_000
	if sizeBytes >= gigabyte {
		return fmt.Sprintf("%d GB", sizeBytes/gigabyte)
	}
	return fmt.Sprintf("%d MB", sizeBytes/megabyte)
}
