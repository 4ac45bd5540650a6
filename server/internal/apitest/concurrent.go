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
