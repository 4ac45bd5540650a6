package leave

import (
	"context"

	"staffnook/server/internal/events"
)

// Topic is the event topic of every leave query.
const Topic = "leave"

// PublishChange announces a committed change to one of requester's requests. Colleagues see only
// approved leave, so they are told only if isApproved: the request is approved, or was until this change.
func PublishChange(ctx context.Context, publisher *events.Publisher, requester events.Requester, isApproved bool) {
	audience := requester.BuildAudience()
	if isApproved {
		audience.ReportsOf = requester.ManagerID
	}
	publisher.Publish(ctx, requester.CompanyID, audience, Topic, events.TopicApprovals)
}
