package approval

import (
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/dates"
)

type page struct {
	items      []api.Approval
	nextCursor *string
}

// sortKey is the cursor of every list here. Time is the date or timestamp by which the list is sorted.
type sortKey struct {
	Time time.Time
	ID   uuid.UUID
}

// The first page's key in an ascending and in a descending list.
var (
	earliestKey = sortKey{Time: dates.New(dates.MinYear, time.January, 1)}
	latestKey   = sortKey{Time: dates.New(dates.MaxYear+1, time.January, 1)}
)

// buildPage converts the rows of a query whose limit was cursor.QueryLimit.
func buildPage[Row any](rows []Row, convertRow func(Row) (api.Approval, error), getKey func(api.Approval) sortKey) (page, error) {
	items := make([]api.Approval, len(rows))
	for index, row := range rows {
		item, err := convertRow(row)
		if err != nil {
			return page{}, err
		}
		items[index] = item
	}
	items, nextCursor, err := cursor.SplitPage(items, getKey)
	return page{items: items, nextCursor: nextCursor}, err
}
