package staffimport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
	"staffnook/server/internal/table"
)

// person is an employee as stored, or as the import would store them.
type person struct {
	ID                uuid.UUID       `json:"id"`
	FullName          string          `json:"full_name"`
	Email             string          `json:"email"`
	EmployeeNumber    string          `json:"employee_number"`
	JobTitle          string          `json:"job_title"`
	Role              db.EmployeeRole `json:"role"`
	ManagerID         *uuid.UUID      `json:"manager_id"`
	StartDate         time.Time       `json:"start_date"`
	WorkingDays       []int32         `json:"working_days"`
	HolidayCalendarID uuid.UUID       `json:"holiday_calendar_id"`
	Locale            string          `json:"locale"`

	hasLeft bool
}

type allowanceKey struct {
	employeeID uuid.UUID
	yearStart  time.Time
}

type allowance struct {
	entitledHalfDays, carriedHalfDays int32
}

// staff is what a company has stored before the import.
type staff struct {
	company db.Company

	people         []*person
	peopleByEmail  map[string]*person
	peopleByNumber map[string]*person

	allowances map[allowanceKey]allowance

	calendarNames     map[uuid.UUID]string
	calendarIDsByName map[string]uuid.UUID
	defaultCalendarID uuid.UUID
}

func loadStaff(ctx context.Context, queries *db.Queries, admin *access.Principal) (*staff, error) {
	result := &staff{
		peopleByEmail: map[string]*person{}, peopleByNumber: map[string]*person{}, allowances: map[allowanceKey]allowance{},
		calendarNames: map[uuid.UUID]string{}, calendarIDsByName: map[string]uuid.UUID{},
	}
	employees, err := queries.ListImportEmployees(ctx, admin.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("list employees: %w", err)
	}
	for _, employee := range employees {
		result.addEmployee(employee)
	}

	calendars, err := queries.ListImportCalendars(ctx, admin.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("list holiday calendars: %w", err)
	}
	for _, calendar := range calendars {
		result.calendarNames[calendar.ID] = calendar.Name
		result.calendarIDsByName[table.NormalizeName(calendar.Name)] = calendar.ID
		if calendar.IsDefault {
			result.defaultCalendarID = calendar.ID
		}
	}

	if result.company, err = queries.GetImportCompany(ctx, admin.CompanyID); err != nil {
		return nil, fmt.Errorf("get company: %w", err)
	}
	allowances, err := queries.ListImportAllowances(ctx, db.ListImportAllowancesParams{
		CompanyID: admin.CompanyID, FirstYearStart: leave.FindYear(admin.Today, admin.LeaveYearStartMonth).Start,
	})
	if err != nil {
		return nil, fmt.Errorf("list allowances: %w", err)
	}
	for _, row := range allowances {
		result.allowances[allowanceKey{row.EmployeeID, row.YearStart}] = allowance{row.EntitledHalfDays, row.CarriedHalfDays}
	}
	return result, nil
}

func (s *staff) addEmployee(employee db.Employee) {
	stored := &person{
		ID: employee.ID, FullName: employee.FullName, Email: employee.Email, Role: employee.Role, ManagerID: employee.ManagerID,
		StartDate: employee.StartDate, WorkingDays: employee.WorkingDays, HolidayCalendarID: employee.HolidayCalendarID,
		Locale: employee.Locale, hasLeft: employee.Status == db.EmployeeStatusLeft,
	}
	if employee.JobTitle != nil {
		stored.JobTitle = *employee.JobTitle
	}
	if employee.EmployeeNumber != nil {
		stored.EmployeeNumber = *employee.EmployeeNumber
		s.peopleByNumber[stored.EmployeeNumber] = stored
	}
	s.people = append(s.people, stored)
	s.peopleByEmail[stored.Email] = stored
}

func (s *staff) getAllowance(key allowanceKey) allowance {
	if stored, ok := s.allowances[key]; ok {
		return stored
	}
	return allowance{entitledHalfDays: s.company.DefaultEntitledHalfDays}
}
