package seed

import (
	"context"

	"staffnook/server/internal/api"
)

type contactEntry struct {
	Employee         string               `json:"employee"`
	Phone            string               `json:"phone"`
	EmergencyContact api.EmergencyContact `json:"emergencyContact"`
}

func (s *seeder) insertContacts(ctx context.Context, entries []contactEntry) error {
	for _, entry := range entries {
		employee, err := s.findEmployee(entry.Employee)
		if err != nil {
			return err
		}
		contact := entry.EmergencyContact
		err = s.exec(ctx, `
			INSERT INTO employee_contacts (company_id, employee_id, phone, emergency_name, emergency_relationship, emergency_phone)
			VALUES ($1, $2, nullif($3, ''), nullif($4, ''), nullif($5, ''), nullif($6, ''))`,
			s.ID, employee.ID, entry.Phone, contact.Name, contact.Relationship, contact.Phone)
		if err != nil {
			return err
		}
	}
	return nil
}
