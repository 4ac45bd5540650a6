package seed

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"staffnook/server/internal/whistle"
)

type caseEntry struct {
	CaseCode    string             `json:"caseCode"`
	PIN         string             `json:"pin"`
	Reporter    string             `json:"reporter"`
	Recipients  []string           `json:"recipients"`
	Category    string             `json:"category"`
	Description string             `json:"description"`
	Status      string             `json:"status"`
	CreatedOn   relativeDate       `json:"createdOn"`
	Messages    []caseMessageEntry `json:"messages"`
}

// caseMessageEntry is the reporter's unless it has an Author.
type caseMessageEntry struct {
	Author     string       `json:"author"`
	IsInternal bool         `json:"isInternal"`
	Body       string       `json:"body"`
	CreatedOn  relativeDate `json:"createdOn"`
}

func (m caseMessageEntry) getKind() string {
	switch {
	case m.Author == "":
		return "reporter"
	case m.IsInternal:
		return "note"
	default:
		return "hr"
	}
}

func (s *seeder) insertCases(ctx context.Context, entries []caseEntry) error {
	for index, entry := range entries {
		// Codes are unique across companies, so a copy of the seed cannot have the documented ones.
		if entry.CaseCode == "" || s.DomainSuffix != "" {
			entry.CaseCode = whistle.GenerateCaseCode()
		}
		s.CaseCodes = append(s.CaseCodes, entry.CaseCode)
		if err := s.insertCase(ctx, entry); err != nil {
			return fmt.Errorf("insert entry %d: %w", index, err)
		}
	}
	return nil
}

func (s *seeder) insertCase(ctx context.Context, entry caseEntry) error {
	reporterID, err := s.findOptionalEmployeeID(entry.Reporter)
	if err != nil {
		return err
	}
	pinHash, err := bcrypt.GenerateFromPassword([]byte(entry.PIN), bcrypt.MinCost)
	if err != nil {
		return err
	}
	caseID, status := uuid.New(), cmp.Or(entry.Status, "received")
	hasUnansweredReply := len(entry.Messages) > 0 && entry.Messages[len(entry.Messages)-1].Author == ""
	err = s.exec(ctx, `
		INSERT INTO whistle_cases (id, company_id, case_code, pin_hash, reporter_id, category, description, status,
			is_acknowledged, has_unanswered_reply, created_on)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		caseID, s.ID, entry.CaseCode, string(pinHash), reporterID, entry.Category,
		s.Config.CaseKeyring.Encrypt(caseID, []byte(entry.Description)), status,
		status != "received", hasUnansweredReply, entry.CreatedOn.resolve(s.today))
	if err != nil {
		return err
	}
	for _, key := range entry.Recipients {
		recipient, err := s.findEmployee(key)
		if err != nil {
			return err
		}
		if err := s.exec(ctx, `INSERT INTO case_recipients (company_id, case_id, employee_id) VALUES ($1, $2, $3)`, s.ID, caseID, recipient.ID); err != nil {
			return err
		}
	}
	return s.insertCaseMessages(ctx, caseID, entry.Messages)
}

func (s *seeder) insertCaseMessages(ctx context.Context, caseID uuid.UUID, messages []caseMessageEntry) error {
	for index, message := range messages {
		authorID, err := s.findOptionalEmployeeID(message.Author)
		if err != nil {
			return err
		}
		messageID := uuid.New()
		err = s.exec(ctx, `
			INSERT INTO case_messages (id, company_id, case_id, sequence, kind, author_id, body, created_on)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
			messageID, s.ID, caseID, index+1, message.getKind(), authorID,
			s.Config.CaseKeyring.Encrypt(messageID, []byte(message.Body)), message.CreatedOn.resolve(s.today))
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) findOptionalEmployeeID(key string) (*uuid.UUID, error) {
	if key == "" {
		return nil, nil
	}
	employee, err := s.findEmployee(key)
	if err != nil {
		return nil, err
	}
	return &employee.ID, nil
}
