package seed

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/files"
	"staffnook/server/internal/images"
	"staffnook/server/internal/onboarding"
)

type onboardingTemplateEntry struct {
	Name   string `json:"name"`
	Author string `json:"author"`
	Tasks  []struct {
		api.OnboardingTemplateTask
		PDF *pdfEntry `json:"pdf"`
	} `json:"tasks"`
	Joiners []joinerEntry `json:"joiners"`
}

type joinerEntry struct {
	Employee string `json:"employee"`
	// Done lists the completed tasks.
	Done []struct {
		Title   string       `json:"title"`
		Date    relativeDate `json:"date"`
		Answers []string     `json:"answers"`
		Photo   bool         `json:"photo"`
	} `json:"done"`
}

func (s *seeder) insertOnboardingTemplates(ctx context.Context, entries []onboardingTemplateEntry) error {
	for _, entry := range entries {
		if err := s.insertOnboardingTemplate(ctx, entry); err != nil {
			return fmt.Errorf("%q: %w", entry.Name, err)
		}
	}
	return nil
}

func (s *seeder) insertOnboardingTemplate(ctx context.Context, entry onboardingTemplateEntry) error {
	tasks := make([]api.OnboardingTemplateTask, len(entry.Tasks))
	for index, task := range entry.Tasks {
		tasks[index] = task.OnboardingTemplateTask
		if task.PDF != nil {
			file, err := s.insertTextPDF(ctx, entry.Author, onboarding.DocumentPurpose, *task.PDF)
			if err != nil {
				return err
			}
			tasks[index].Document = &file
		}
	}
	templateID := uuid.New()
	err := s.exec(ctx, `INSERT INTO onboarding_templates (id, company_id, name, tasks) VALUES ($1, $2, $3, $4)`, templateID, s.ID, entry.Name, tasks)
	if err != nil {
		return err
	}
	for _, joiner := range entry.Joiners {
		if err := s.insertChecklist(ctx, templateID, joiner); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) insertChecklist(ctx context.Context, templateID uuid.UUID, entry joinerEntry) error {
	employee, err := s.findEmployee(entry.Employee)
	if err != nil {
		return err
	}
	err = s.exec(ctx, `SELECT copy_onboarding_tasks($1, id, least(start_date, $3::timestamptz)) FROM employees WHERE id = $2`, templateID, employee.ID, s.Now)
	if err != nil {
		return err
	}
	for index, task := range entry.Done {
		photoIDs := []uuid.UUID{}
		if task.Photo {
			photoID, err := s.insertCardPhoto(ctx, employee)
			if err != nil {
				return err
			}
			photoIDs = append(photoIDs, photoID)
		}
		var taskID uuid.UUID
		err := s.tx.QueryRow(ctx, `
			UPDATE onboarding_tasks SET completed_at = $3, answers = coalesce($4::text[], '{}'), photo_ids = $5
			WHERE employee_id = $1 AND title = $2 RETURNING id`,
			employee.ID, task.Title, s.getTimestamp(task.Date.resolve(s.today), 9, 12+17*index), task.Answers, photoIDs).Scan(&taskID)
		if err != nil {
			return fmt.Errorf("complete task %q: %w", task.Title, err)
		}
	}
	return nil
}

// insertCardPhoto stores a drawing of an identity card on a desk.
func (s *seeder) insertCardPhoto(ctx context.Context, owner *Employee) (uuid.UUID, error) {
	photo := image.NewRGBA(image.Rect(0, 0, 720, 800))
	fillRectangle := func(x, y, width, height int, red, green, blue uint8) {
		draw.Draw(photo, image.Rect(x, y, x+width, y+height), image.NewUniform(color.RGBA{red, green, blue, 255}), image.Point{}, draw.Src)
	}
	fillRectangle(0, 0, 720, 800, 176, 152, 122)
	fillRectangle(60, 200, 600, 400, 244, 241, 232)
	fillRectangle(60, 200, 600, 70, 38, 62, 112)
	fillRectangle(95, 305, 170, 210, 188, 199, 217)
	for row, width := range []int{300, 220, 270, 160} {
		fillRectangle(300, 315+52*row, width, 20, 112, 122, 140)
	}
	fillRectangle(95, 548, 530, 18, 70, 76, 90)

	var content bytes.Buffer
	if err := jpeg.Encode(&content, photo, nil); err != nil {
		return uuid.Nil, err
	}
	return s.insertFile(ctx, owner, string(api.UploadPurposeOnboarding), files.NewContent(images.ContentTypeJPEG, content.Bytes()))
}
