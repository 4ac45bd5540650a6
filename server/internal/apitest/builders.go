package apitest

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
)

// AllModules lists every module.
var AllModules = []api.Module{
	api.ModuleLeave, api.ModuleExpenses, api.ModulePayslips, api.ModuleOnboarding, api.ModuleSurveys,
	api.ModuleWhistle, api.ModuleSickness, api.ModuleDirectory, api.ModuleAnnouncements, api.ModuleDocuments,
}

// Company is a stored company. In an argument to CreateCompany, a zero field takes the default in its comment.
type Company struct {
	ID                  uuid.UUID
	CalendarID          uuid.UUID    // The default holiday calendar.
	Name                string       // Acme
	Modules             []api.Module // AllModules
	Currency            string       // GBP
	TimeZone            string       // Europe/London
	LeaveYearStartMonth int          // 1
	DefaultEntitledDays float64      // 20
}

// Employee is a stored employee. In an argument to CreateEmployee, a zero field takes the default in its comment.
type Employee struct {
	ID          uuid.UUID
	CompanyID   uuid.UUID
	FullName    string            // Alex Example
	Email       string            // A unique address.
	Role        api.Role          // employee
	Status      db.EmployeeStatus // active
	Manager     *Employee         // None.
	StartDate   string            // 2020-01-01
	EndDate     string            // None.
	WorkingDays []int             // Monday to Friday.
	Locale      api.Locale        // en
}

// CreateCompany stores company with a default holiday calendar.
func (s *Server) CreateCompany(company Company) *Company {
	s.t.Helper()
	company.ID, company.CalendarID = uuid.New(), uuid.New()
	company.Name = cmp.Or(company.Name, "Acme")
	company.Currency = cmp.Or(company.Currency, "GBP")
	company.TimeZone = cmp.Or(company.TimeZone, "Europe/London")
	company.LeaveYearStartMonth = cmp.Or(company.LeaveYearStartMonth, 1)
	company.DefaultEntitledDays = cmp.Or(company.DefaultEntitledDays, 20)
	if company.Modules == nil {
		company.Modules = AllModules
	}
	s.Exec(`INSERT INTO companies
		(id, name, enabled_modules, currency_default, time_zone, leave_year_start_month, default_entitled_half_days)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		company.ID, company.Name, company.Modules, company.Currency, company.TimeZone,
		company.LeaveYearStartMonth, int(company.DefaultEntitledDays*2))
	s.Exec(`INSERT INTO holiday_calendars (id, company_id, name, is_default) VALUES ($1, $2, 'Default', true)`,
		company.CalendarID, company.ID)
	return &company
}

// CreateEmployee stores employee in company, on its default holiday calendar.
func (s *Server) CreateEmployee(company *Company, employee Employee) *Employee {
	s.t.Helper()
	employee.ID, employee.CompanyID = uuid.New(), company.ID
	employee.FullName = cmp.Or(employee.FullName, "Alex Example")
	employee.Email = cmp.Or(employee.Email, employee.ID.String()+"@example.com")
	employee.Role = cmp.Or(employee.Role, api.RoleEmployee)
	employee.Status = cmp.Or(employee.Status, db.EmployeeStatusActive)
	employee.StartDate = cmp.Or(employee.StartDate, "2020-01-01")
	employee.Locale = cmp.Or(employee.Locale, api.LocaleEn)
	if employee.WorkingDays == nil {
		employee.WorkingDays = []int{1, 2, 3, 4, 5}
	}
	var managerID *uuid.UUID
	if employee.Manager != nil {
		managerID = &employee.Manager.ID
	}
	s.Exec(`INSERT INTO employees
		(id, company_id, full_name, email, role, status, manager_id, start_date, end_date, working_days, holiday_calendar_id, locale)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, nullif($9, '')::date, $10, $11, $12)`,
		employee.ID, company.ID, employee.FullName, employee.Email, employee.Role, employee.Status, managerID,
		employee.StartDate, employee.EndDate, employee.WorkingDays, company.CalendarID, employee.Locale)
	return &employee
}

// CreatePublicHoliday adds a YYYY-MM-DD date to the company's default calendar.
func (s *Server) CreatePublicHoliday(company *Company, date, name string) {
	s.t.Helper()
	s.Exec(`INSERT INTO public_holidays (company_id, calendar_id, date, name) VALUES ($1, $2, $3, $4)`,
		company.ID, company.CalendarID, date, name)
}

// ParseDate returns a YYYY-MM-DD literal as an API date. It panics on an invalid one.
func ParseDate(text string) types.Date {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		panic(err)
	}
	return dates.ToAPI(date)
}
