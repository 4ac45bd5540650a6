//go:build faults

package faults

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	outageDuration = 4 * time.Second
	// Longer than the server's deadline for any call of the load.
	freezeDuration  = 12 * time.Second
	recoveryTimeout = time.Minute
	recoveryWindow  = 2 * time.Second
	burstSize       = 60
)

type fault struct {
	name string
	// run causes the fault, and returns once its cause is removed.
	run func()
	// affectedFeatures may fail with failureStatus, and the others must not fail.
	affectedFeatures []feature
	failureStatus    int
}

func interruptProcess(target *process, signal syscall.Signal) func() {
	return func() {
		target.stop(signal)
		time.Sleep(outageDuration)
		target.start()
	}
}

func freezeProcess(target *process) func() {
	return func() {
		target.freeze()
		time.Sleep(freezeDuration)
		target.resume()
	}
}

func listFaults(d *deployment) []fault {
	receiptsOnly := []feature{featureReceipt}
	return []fault{
		{name: "rolling restart", run: func() {
			for _, instance := range d.instances {
				instance.stop(syscall.SIGTERM)
				instance.start()
				time.Sleep(2 * healthCheckInterval)
			}
		}},
		{name: "instance killed", run: interruptProcess(d.instances[0], syscall.SIGKILL), affectedFeatures: allFeatures, failureStatus: http.StatusBadGateway},
		{name: "PostgreSQL restarted", run: interruptProcess(d.postgres, syscall.SIGINT), affectedFeatures: allFeatures, failureStatus: http.StatusServiceUnavailable},
		// SIGQUIT is PostgreSQL's immediate shutdown, after which it recovers from its write-ahead log.
		{name: "PostgreSQL crashed", run: interruptProcess(d.postgres, syscall.SIGQUIT), affectedFeatures: allFeatures, failureStatus: http.StatusServiceUnavailable},
		{name: "Redis stopped", run: interruptProcess(d.redis, syscall.SIGKILL)},
		{name: "Redis frozen", run: freezeProcess(d.redis)},
		{name: "S3 stopped", run: interruptProcess(d.s3, syscall.SIGTERM), affectedFeatures: receiptsOnly, failureStatus: http.StatusServiceUnavailable},
		{name: "S3 frozen", run: freezeProcess(d.s3), affectedFeatures: receiptsOnly, failureStatus: http.StatusServiceUnavailable},
		{name: "SMTP stopped", run: func() {
			d.smtp.DropConnections(true)
			time.Sleep(outageDuration)
			d.smtp.DropConnections(false)
		}},
		{name: "burst of sign-ins", run: func() { sendSignInBurst(d.url) }},
	}
}

// Unknown emails cost a bcrypt comparison too, and do not run into the limit per email.
func sendSignInBurst(url string) {
	var group sync.WaitGroup
	for index := range burstSize {
		body := object{"email": fmt.Sprintf("visitor%d@example.com", index), "password": "not-the-password"}
		group.Go(func() { client{url: url}.send(http.MethodPost, "/auth/login", body) })
	}
	group.Wait()
}

// observeFault runs the fault and then waits for a window in which every feature works.
// It returns the failures by feature and status, and the slowest response of Home.
func observeFault(t *testing.T, l *load, run func()) (map[feature]map[int]int, time.Duration) {
	t.Helper()
	failures := map[feature]map[int]int{}
	var homeLatency time.Duration
	l.takeTallies()
	run()
	waitUntil(t, "every feature works again", recoveryTimeout, func() bool {
		time.Sleep(recoveryWindow)
		tallies := l.takeTallies()
		homeLatency = max(homeLatency, tallies[featureHome].maxLatency)
		for name, current := range tallies {
			for status, count := range current.failureCountByStatus {
				if failures[name] == nil {
					failures[name] = map[int]int{}
				}
				failures[name][status] += count
			}
		}
		return !slices.ContainsFunc(allFeatures, func(name feature) bool {
			return tallies[name].answerCount == 0 || len(tallies[name].failureCountByStatus) > 0
		})
	})
	return failures, homeLatency
}

func TestFaults(t *testing.T) {
	d := startDeployment(t)
	pool, err := pgxpool.New(t.Context(), d.buildDatabaseURL("postgres"))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	c := createCompany(t, d, pool)
	l := startLoad(t, c)

	for _, current := range listFaults(d) {
		failures, homeLatency := observeFault(t, l, current.run)
		t.Run(current.name, func(t *testing.T) {
			t.Logf("failures by status: %v; slowest Home: %s", failures, homeLatency.Round(time.Millisecond))
			for name, countByStatus := range failures {
				assert.Contains(t, current.affectedFeatures, name)
				assert.Equal(t, []int{current.failureStatus}, slices.Collect(maps.Keys(countByStatus)), "statuses of %s", name)
			}
		})
	}

	l.stop()
	pool.Reset()
	t.Logf("acknowledged: %d bookings, %d claims, %d decisions, %d invites",
		len(l.ledger.leaveIDs), len(l.ledger.claimIDs), len(l.ledger.statusByID), len(l.ledger.invitedEmails))
	t.Run("acknowledged writes are stored once", func(t *testing.T) { assertWritesStoredOnce(t, pool, l.ledger) })
	t.Run("no balance is negative", func(t *testing.T) { assertNoNegativeBalance(t, c) })
	t.Run("every mail arrives", func(t *testing.T) { assertMailArrives(t, d, l.ledger) })
	t.Run("a restored backup serves the company", func(t *testing.T) { assertBackupRestores(t, d, c, l.ledger) })
}
