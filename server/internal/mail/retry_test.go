package mail

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestCalculateRetryDelay_DoublesUpToLimit(t *testing.T) {
	for attemptCount, expected := range map[int]time.Duration{
		1:               2 * time.Second,
		2:               4 * time.Second,
		9:               512 * time.Second,
		10:              15 * time.Minute,
		maxAttemptCount: 15 * time.Minute,
	} {
		assert.Equal(t, expected, calculateRetryDelay(attemptCount), "attemptCount %d", attemptCount)
	}
}
