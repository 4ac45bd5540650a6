package events

import (
	"github.com/google/uuid"

	"staffnook/server/internal/access"
)

// TopicApprovals accompanies a feature's own topic when a request that needs approval changes.
const TopicApprovals = "approvals"

// Requester is the employee whom a request belongs to.
type Requester struct {
	CompanyID  uuid.UUID
	EmployeeID uuid.UUID
	ManagerID  *uuid.UUID
}

// NewRequester returns principal as the owner of a request.
func NewRequester(principal *access.Principal) Requester {
	return Requester{CompanyID: principal.CompanyID, EmployeeID: principal.EmployeeID, ManagerID: principal.ManagerID}
}

// BuildAudience selects those who may read the request: its owner, their manager and the HR admins.
func (r Requester) BuildAudience() Audience {
	audience := Audience{EmployeeIDs: []uuid.UUID{r.EmployeeID}, HRAdmins: true}
	if r.ManagerID != nil {
		audience.EmployeeIDs = append(audience.EmployeeIDs, *r.ManagerID)
	}
	return audience
}
