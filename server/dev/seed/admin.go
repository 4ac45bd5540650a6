package seed

import (
	"context"
	_ "embed"
	"fmt"

	"staffnook/server/internal/files"
	"staffnook/server/internal/images"
)

//go:embed logo.png
var logoContent []byte

type auditEntry struct {
	Date     relativeDate      `json:"date"`
	Actor    string            `json:"actor"`
	Action   string            `json:"action"`
	Employee string            `json:"employee"`
	Details  map[string]string `json:"details"`
}

// insertLogo gives the company logo.png, as an upload of the employee with uploaderKey.
func (s *seeder) insertLogo(ctx context.Context, uploaderKey string) error {
	uploader, err := s.findEmployee(uploaderKey)
	if err != nil {
		return err
	}
	logoID, err := s.insertFile(ctx, uploader, "logo", files.NewContent(images.ContentTypePNG, logoContent))
	if err != nil {
		return err
	}
	return s.exec(ctx, `UPDATE companies SET logo_id = $2 WHERE id = $1`, s.ID, logoID)
}

func (s *seeder) setSetupChecklist(ctx context.Context, hasChecklist bool) error {
	return s.exec(ctx, `UPDATE companies SET has_setup_checklist = $2 WHERE id = $1`, s.ID, hasChecklist)
}

// insertAuditEntries takes entries oldest first, since the log is ordered by id.
func (s *seeder) insertAuditEntries(ctx context.Context, entries []auditEntry) error {
	for index, entry := range entries {
		actor, err := s.findEmployee(entry.Actor)
		if err != nil {
			return err
		}
		employeeID, err := s.findOptionalEmployeeID(entry.Employee)
		if err != nil {
			return err
		}
		err = s.exec(ctx, `
			INSERT INTO audit_entries (company_id, actor_id, action, employee_id, details, created_at)
			VALUES ($1, $2, $3, $4, $5, $6)`,
			s.ID, actor.ID, entry.Action, employeeID, entry.Details, s.getTimestamp(entry.Date.resolve(s.today), 9, 17*index))
		if err != nil {
			return fmt.Errorf("insert %q: %w", entry.Action, err)
		}
	}
	return nil
}
