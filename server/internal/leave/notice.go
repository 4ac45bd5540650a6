package leave

import (
	"github.com/google/uuid"

	"staffnook/server/internal/db"
	"staffnook/server/internal/notification"
)

// BuildNotice reports what actorID did to request: to the approvers if the actor is its owner, and
// otherwise to the owner.
func BuildNotice(kind notification.Kind, request db.LeaveRequest, actorID uuid.UUID) notification.Notice {
	notice := notification.Notice{
		Kind: kind, ItemID: request.ID, ActorID: actorID, Params: notification.BuildPeriodParams(request.StartDate, request.EndDate),
	}
	if actorID == request.EmployeeID {
		notice.ApproversOf = request.EmployeeID
	} else {
		notice.RecipientID = request.EmployeeID
	}
	return notice
}
