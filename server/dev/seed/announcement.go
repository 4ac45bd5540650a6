package seed

import (
	"context"

	"github.com/google/uuid"
)

type announcementEntry struct {
	Title    string       `json:"title"`
	Body     string       `json:"body"`
	Author   string       `json:"author"`
	PostedOn relativeDate `json:"postedOn"`
	IsPinned bool         `json:"isPinned"`
	// IsRead marks the announcement as read by everyone.
	IsRead bool `json:"isRead"`
}

func (s *seeder) insertAnnouncements(ctx context.Context, entries []announcementEntry) error {
	for _, entry := range entries {
		author, err := s.findEmployee(entry.Author)
		if err != nil {
			return err
		}
		err = s.exec(ctx, `
			WITH announcement AS (
				INSERT INTO announcements (id, company_id, author_id, title, body, is_pinned, created_at)
				VALUES ($1, $2, $3, $4, $5, $6, $7)
			)
			INSERT INTO announcement_reads (company_id, announcement_id, employee_id)
			SELECT company_id, $1, id FROM employees WHERE company_id = $2 AND $8`,
			uuid.New(), s.ID, author.ID, entry.Title, entry.Body, entry.IsPinned,
			s.getTimestamp(entry.PostedOn.resolve(s.today), 8, 30), entry.IsRead)
		if err != nil {
			return err
		}
	}
	return nil
}
