package apitest

import (
	"cmp"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
)

// Leave is a request to book. A zero field takes the default in its comment.
type Leave struct {
	StartDate string // 2027-06-07, a Monday.
	EndDate   string // StartDate.
	HalfStart bool
	HalfEnd   bool
	Note      string
	ClientID  uuid.UUID // A new id.
}

// Body returns the request body of createLeaveRequest.
func (l Leave) Body() api.NewLeaveRequest {
	startDate := cmp.Or(l.StartDate, "2027-06-07")
	return api.NewLeaveRequest{
		ClientID:  cmp.Or(l.ClientID, uuid.New()),
		StartDate: ParseDate(startDate),
		EndDate:   ParseDate(cmp.Or(l.EndDate, startDate)),
		HalfStart: l.HalfStart,
		HalfEnd:   l.HalfEnd,
		Note:      l.Note,
	}
}

// CreateLeave books a pending request through the API.
func (s *Server) CreateLeave(employee *Employee, leave Leave) api.LeaveRequest {
	s.t.Helper()
	return Decode[api.LeaveRequest](s.Post(employee, "/leave-requests", leave.Body()), http.StatusCreated)
}

// CreateApprovedLeave books a request and has the employee's manager approve it. It returns the request's id.
func (s *Server) CreateApprovedLeave(employee *Employee, leave Leave) uuid.UUID {
	s.t.Helper()
	id := s.CreateLeave(employee, leave).ID
	s.Approve(employee.Manager, id).RequireStatus(http.StatusOK)
	return id
}

// Approve sends an approval of a request of any kind.
func (s *Server) Approve(approver *Employee, id uuid.UUID) *Response {
	s.t.Helper()
	return s.Post(approver, "/approvals/"+id.String()+"/decide", api.ApprovalDecision{Decision: api.ApprovalDecisionDecisionApprove})
}

// Reject sends a rejection of a request of any kind.
func (s *Server) Reject(approver *Employee, id uuid.UUID, reason string) *Response {
	s.t.Helper()
	return s.Post(approver, "/approvals/"+id.String()+"/decide", api.ApprovalDecision{Decision: api.ApprovalDecisionDecisionReject, Reason: reason})
}

// Team is a running server with a company in which Employee and Colleague report to Manager.
// Neither Manager nor Admin has a manager.
type Team struct {
	*Server
	Company                             *Company
	Admin, Manager, Employee, Colleague *Employee
}

// NewTeam marks the test as parallel, and starts a server that holds one Team.
func NewTeam(t *testing.T, company Company) *Team {
	t.Helper()
	t.Parallel()
	return NewServer(t).CreateTeam(company)
}

// CreateTeam stores company with the employees of a Team.
func (s *Server) CreateTeam(company Company) *Team {
	s.t.Helper()
	team := &Team{Server: s, Company: s.CreateCompany(company)}
	team.Admin = s.CreateEmployee(team.Company, Employee{FullName: "Hana Admin", Role: api.RoleHrAdmin})
	team.Manager = s.CreateEmployee(team.Company, Employee{FullName: "Max Manager", Role: api.RoleManager})
	team.Employee = s.CreateEmployee(team.Company, Employee{FullName: "Erin Employee", Manager: team.Manager})
	team.Colleague = s.CreateEmployee(team.Company, Employee{FullName: "Carl Colleague", Manager: team.Manager})
	return team
}

// Ref returns the employee as responses name them.
func (e *Employee) Ref() api.EmployeeRef {
	return api.EmployeeRef{ID: e.ID, FullName: e.FullName}
}

// CreateWeeklyLeave books count Mondays from 4 January 2027, and returns them earliest first.
func (s *Server) CreateWeeklyLeave(employee *Employee, count int) []api.LeaveRequest {
	s.t.Helper()
	requests := make([]api.LeaveRequest, count)
	for week := range requests {
		requests[week] = s.CreateLeave(employee, Leave{StartDate: dates.Format(dates.New(2027, time.January, 4+7*week))})
	}
	return requests
}
