package apitest

import (
	"slices"
	"sync"
)

// SendConcurrently starts all of requests at once, and returns their statuses in ascending order.
func SendConcurrently(requests ...func() *Response) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() { statuses[index] = send().Status })
	}
	group.Wait()
	slices.Sort(statuses)
	return statuses
}

// WaitUntilBlocked waits until a statement on the test's database is waiting for a lock.
func (s *Server) WaitUntilBlocked() {
	s.t.Helper()
	s.WaitUntil("a statement waits for a lock", func() bool {
		return QueryValue[bool](s, `SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)
	})
}
