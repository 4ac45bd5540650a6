package seed

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"staffnook/server/internal/auth"
	"staffnook/server/internal/db"
)

var defaultWorkingDays = []int32{1, 2, 3, 4, 5}

// Employee is a seeded employee, with the email under which they were stored.
type Employee struct {
	ID       uuid.UUID `json:"id"`
	FullName string    `json:"fullName"`
	Email    string    `json:"email"`
	Password string    `json:"password,omitempty"`

	role        string
	workingDays []int32
	manager     *Employee
}

type employeeEntry struct {
	FullName       string        `json:"fullName"`
	Email          string        `json:"email"`
	Password       string        `json:"password"`
	Role           string        `json:"role"`
	Status         string        `json:"status"`
	ManagerEmail   string        `json:"managerEmail"`
	EmployeeNumber *string       `json:"employeeNumber"`
	JobTitle       *string       `json:"jobTitle"`
	Locale         string        `json:"locale"`
	StartDate      relativeDate  `json:"startDate"`
	EndDate        *relativeDate `json:"endDate"`
	WorkingDays    []int32       `json:"workingDays"`
	// EntitledDays and CarriedDays apply to the current leave year.
	EntitledDays *float64 `json:"entitledDays"`
	CarriedDays  float64  `json:"carriedDays"`
}

func (s *seeder) insertEmployees(ctx context.Context, entries []employeeEntry) error {
	for _, entry := range entries {
		if err := s.insertEmployee(ctx, entry); err != nil {
			return fmt.Errorf("insert %s: %w", entry.Email, err)
		}
	}
	// A second pass lets an entry name a manager who is listed after it.
	for _, entry := range entries {
		if entry.ManagerEmail != "" {
			if err := s.linkManager(ctx, entry); err != nil {
				return fmt.Errorf("link manager of %s: %w", entry.Email, err)
			}
		}
	}
	return nil
}

func (s *seeder) insertEmployee(ctx context.Context, entry employeeEntry) error {
	key, domain, _ := strings.Cut(entry.Email, "@")
	employee := &Employee{
		ID:          uuid.New(),
		FullName:    entry.FullName,
		Email:       key + "@" + strings.Replace(domain, ".", s.DomainSuffix+".", 1),
		Password:    entry.Password,
		role:        cmp.Or(entry.Role, "employee"),
		workingDays: entry.WorkingDays,
	}
	if employee.workingDays == nil {
		employee.workingDays = defaultWorkingDays
	}
	var endDate *time.Time
	if entry.EndDate != nil {
		endDate = new(entry.EndDate.resolve(s.today))
	}
	s.Employees[key] = employee

	err := s.exec(ctx, `
		INSERT INTO employees (id, company_id, full_name, email, employee_number, job_title, role, status,
			start_date, end_date, working_days, holiday_calendar_id, locale)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
		employee.ID, s.ID, employee.FullName, employee.Email, entry.EmployeeNumber, entry.JobTitle, employee.role,
		cmp.Or(entry.Status, "active"), entry.StartDate.resolve(s.today), endDate, employee.workingDays,
		s.calendarID, cmp.Or(entry.Locale, "en"))
	if err != nil {
		return err
	}
	if err := s.insertAccount(ctx, employee); err != nil {
		return err
	}
	if entry.Status == "invited" {
		if err := auth.IssueInvites(ctx, db.New(s.tx), employee.ID); err != nil {
			return err
		}
	}
	return s.insertAllowance(ctx, employee, entry)
}

func (s *seeder) insertAccount(ctx context.Context, employee *Employee) error {
	if employee.Password == "" {
		return nil
	}
	// The production cost would add seconds to every browser test.
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(employee.Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	return s.exec(ctx,
		`INSERT INTO accounts (id, password_hash) SELECT auth_user_id, $2 FROM employees WHERE id = $1`,
		employee.ID, string(passwordHash))
}

func (s *seeder) linkManager(ctx context.Context, entry employeeEntry) error {
	employee, err := s.findEmployee(entry.Email)
	if err != nil {
		return err
	}
	if employee.manager, err = s.findEmployee(entry.ManagerEmail); err != nil {
		return err
	}
	return s.exec(ctx, `UPDATE employees SET manager_id = $2 WHERE id = $1`, employee.ID, employee.manager.ID)
}

// findEmployee takes a key ("maya.okafor") or an email.
func (s *seeder) findEmployee(reference string) (*Employee, error) {
	key, _, _ := strings.Cut(reference, "@")
	employee, ok := s.Employees[key]
	if !ok {
		return nil, fmt.Errorf("employee %q is not in the seed", reference)
	}
	return employee, nil
}

// findApproverID returns the employee's manager, else an HR admin, else nil.
func (s *seeder) findApproverID(employee *Employee) *uuid.UUID {
	if employee.manager != nil {
		return &employee.manager.ID
	}
	for _, candidate := range s.Employees {
		if candidate.role == "hr_admin" && candidate != employee {
			return &candidate.ID
		}
	}
	return nil
}
