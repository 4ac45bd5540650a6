package pdfviewer

type message struct {
	Heading, Hint string
}

type viewerText struct {
	Title, PageLabelFormat, ShowText, ZoomIn, ZoomOut, PageFailed string
	Expired, Failed                                               message
}

var textByLocale = map[string]viewerText{
	"en": {
		Title:           "Document",
		PageLabelFormat: "Page %d of %d",
		ShowText:        "Read as text",
		ZoomIn:          "Zoom in",
		ZoomOut:         "Zoom out",
		PageFailed:      "This page didn’t load. Close the document and open it again.",
		Expired:         message{"This link has expired", "Links to documents last 5 minutes. Open the document again from the app."},
		Failed:          message{"We couldn’t show this document", "Try again in a moment."},
	},
	"de": {
		Title:           "Dokument",
		PageLabelFormat: "Seite %d von %d",
		ShowText:        "Als Text lesen",
		ZoomIn:          "Vergrößern",
		ZoomOut:         "Verkleinern",
		PageFailed:      "Diese Seite wurde nicht geladen. Schließe das Dokument und öffne es erneut.",
		Expired:         message{"Dieser Link ist abgelaufen", "Links zu Dokumenten gelten 5 Minuten. Öffne das Dokument erneut in der App."},
		Failed:          message{"Das Dokument lässt sich nicht anzeigen", "Versuche es gleich noch einmal."},
	},
}
