package staffimport

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/table"
)

// plan is what confirming a draft would write.
type plan struct {
	staff   *staff
	entries []*entry
	// peopleByID holds everyone as they would be after the import.
	peopleByID map[uuid.UUID]*person
}

// buildPlan reads with a fixed number of statements, whatever the number of rows.
func buildPlan(ctx context.Context, queries *db.Queries, d *draft) (*plan, error) {
	admin := access.GetPrincipal(ctx)
	stored, err := loadStaff(ctx, queries, admin)
	if err != nil {
		return nil, err
	}
	p := &plan{staff: stored, peopleByID: map[uuid.UUID]*person{}}
	for _, storedPerson := range stored.people {
		p.peopleByID[storedPerson.ID] = storedPerson
	}

	reader := rowReader{
		admin: admin, staff: stored, mapping: d.mapping, dateOrder: d.dateOrder,
		numbers: table.NewNumberParser(d.listValues(api.StaffFieldEntitledDays, api.StaffFieldCarriedDays)),
	}
	for _, row := range d.content.Rows {
		p.entries = append(p.entries, reader.readRow(row))
	}
	p.checkDuplicates()
	p.linkManagers()
	if err := p.checkForeignEmails(ctx, queries, admin.CompanyID); err != nil {
		return nil, err
	}
	return p, p.checkEarlierLeave(ctx, queries)
}

func (p *plan) checkDuplicates() {
	type uniqueValue struct {
		field api.StaffField
		value string
	}
	firstRowNumbers := map[uniqueValue]int{}
	for _, e := range p.entries {
		for _, key := range []uniqueValue{{api.StaffFieldEmail, e.planned.Email}, {api.StaffFieldEmployeeNumber, e.planned.EmployeeNumber}} {
			if e.isSkipped || key.value == "" {
				continue
			}
			if firstRowNumber, isDuplicate := firstRowNumbers[key]; isDuplicate {
				e.addProblem(key.field, "duplicate").OtherRowNumber = &firstRowNumber
				break
			}
			firstRowNumbers[key] = e.row.Number
		}
	}
}

// checkForeignEmails reports emails that another company uses, since sign-in names no company.
func (p *plan) checkForeignEmails(ctx context.Context, queries *db.Queries, companyID uuid.UUID) error {
	params := db.ListForeignEmailsParams{CompanyID: companyID}
	entriesByEmail := map[string]*entry{}
	for _, e := range p.entries {
		if e.stored == nil && !e.isSkipped {
			params.Emails = append(params.Emails, e.planned.Email)
			entriesByEmail[e.planned.Email] = e
		}
	}
	emails, err := queries.ListForeignEmails(ctx, params)
	if err != nil {
		return fmt.Errorf("list emails of other companies: %w", err)
	}
	for _, email := range emails {
		entriesByEmail[email].addProblem(api.StaffFieldEmail, "email_taken")
	}
	return nil
}

// checkEarlierLeave reports a later start date that would put booked leave outside the employment.
func (p *plan) checkEarlierLeave(ctx context.Context, queries *db.Queries) error {
	var params db.ListEmployeesWithEarlierLeaveParams
	entriesByID := map[uuid.UUID]*entry{}
	for _, e := range p.entries {
		if e.stored != nil && e.planned.StartDate.After(e.stored.StartDate) {
			params.EmployeeIds = append(params.EmployeeIds, e.planned.ID)
			params.StartDates = append(params.StartDates, e.planned.StartDate)
			entriesByID[e.planned.ID] = e
		}
	}
	employeeIDs, err := queries.ListEmployeesWithEarlierLeave(ctx, params)
	if err != nil {
		return fmt.Errorf("list employees with leave before their start date: %w", err)
	}
	for _, employeeID := range employeeIDs {
		entriesByID[employeeID].addProblem(api.StaffFieldStartDate, "leave_before_start")
	}
	return nil
}
