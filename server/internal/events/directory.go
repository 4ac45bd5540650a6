package events

import (
	"context"

	"github.com/google/uuid"
)

// TopicDirectory is the topic of the directory's queries.
const TopicDirectory = "directory"

// PublishDirectoryChange tells the whole company that something shown in the directory has changed.
func (p *Publisher) PublishDirectoryChange(ctx context.Context, companyID uuid.UUID) {
	p.Publish(ctx, companyID, Audience{Everyone: true}, TopicDirectory)
}
