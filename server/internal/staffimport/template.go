package staffimport

import (
	"context"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/csvexport"
	"staffnook/server/internal/files"
)

type template struct {
	fileName string
	rows     [][]string
}

var templatesByLocale = map[api.Locale]template{
	api.LocaleEn: {"staff-template.csv", [][]string{
		{"Full name", "Work email", "Employee number", "Job title", "Manager email", "Start date", "Allowance", "Carried over", "Working days", "Holiday calendar", "Role", "Language"},
		{"Alex Example", "alex@example.com", "1001", "Team lead", "", "2021-03-15", "28", "2", "Mon-Fri", "", "Manager", "English"},
		{"Sam Example", "sam@example.com", "1002", "Designer", "alex@example.com", "2024-09-16", "22.5", "", "Mon-Thu", "", "Employee", "English"},
	}},
	api.LocaleDe: {"mitarbeiter-vorlage.csv", [][]string{
		{"Vollständiger Name", "Dienstliche E-Mail", "Personalnummer", "Position", "E-Mail der Führungskraft", "Eintrittsdatum", "Urlaubsanspruch", "Übertrag", "Arbeitstage", "Feiertagskalender", "Rolle", "Sprache"},
		{"Alex Beispiel", "alex@example.com", "1001", "Teamleitung", "", "2021-03-15", "30", "2", "Mo-Fr", "", "Führungskraft", "Deutsch"},
		{"Sam Beispiel", "sam@example.com", "1002", "Design", "alex@example.com", "2024-09-16", "24", "", "Mo-Do", "", "Mitarbeiter", "Deutsch"},
	}},
}

// ExportStaffTemplate returns a link to a file with every column and two example rows.
func (h *Handler) ExportStaffTemplate(ctx context.Context, _ api.ExportStaffTemplateRequestObject) (api.ExportStaffTemplateResponseObject, error) {
	admin := access.GetPrincipal(ctx)
	selected := templatesByLocale[admin.Locale]
	content, err := csvexport.Encode(selected.rows)
	if err != nil {
		return nil, err
	}
	link, err := h.files.Export(ctx, admin, selected.fileName, files.NewContent(csvexport.ContentType, content))
	return api.ExportStaffTemplate200JSONResponse(link), err
}
