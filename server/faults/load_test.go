//go:build faults

package faults

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

const (
	requestInterval = 150 * time.Millisecond
	inviteInterval  = 500 * time.Millisecond
	// The load ends by itself after this time, whatever the run is waiting for.
	maxLoadDuration = 12 * time.Minute
)

// A feature is one kind of request in the load.
type feature string

const (
	featureHome     feature = "home"
	featureBooking  feature = "booking"
	featureClaim    feature = "claim"
	featureReceipt  feature = "receipt"
	featureDecision feature = "decision"
	featureInvite   feature = "invite"
)

var allFeatures = []feature{featureHome, featureBooking, featureClaim, featureReceipt, featureDecision, featureInvite}

// A tally describes the responses of one feature since the last takeTallies.
type tally struct {
	answerCount          int
	failureCountByStatus map[int]int
	maxLatency           time.Duration
}

// A ledger is what the server acknowledged.
type ledger struct {
	leaveIDs, claimIDs []uuid.UUID
	statusByID         map[uuid.UUID]string
	invitedEmails      []string
}

// A load repeats each request until it is answered, as the app's outbox does.
type load struct {
	company *company
	stop    func()

	mutex   sync.Mutex
	tallies map[feature]tally
	ledger  ledger
}

func startLoad(t *testing.T, c *company) *load {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), maxLoadDuration)
	var group sync.WaitGroup
	l := &load{company: c, tallies: map[feature]tally{}, ledger: ledger{statusByID: map[uuid.UUID]string{}}}
	l.stop = func() { cancel(); group.Wait() }
	t.Cleanup(l.stop)

	repeatStep := func(interval time.Duration, runStep func(sequence int)) {
		group.Go(func() {
			for sequence := 0; ctx.Err() == nil; sequence++ {
				runStep(sequence)
				time.Sleep(interval)
			}
		})
	}
	receipt := apitest.BuildMultipart(t, nil, "file", apitest.BuildJPEG(t, 200, 300))
	for _, employee := range c.employees {
		repeatStep(requestInterval, func(int) { l.sendUntilAnswered(t, featureHome, employee, http.MethodGet, "/home", nil) })
		repeatStep(requestInterval, func(sequence int) { l.bookLeave(t, employee, sequence) })
		repeatStep(requestInterval, func(int) { l.submitClaim(t, employee, nil) })
		repeatStep(requestInterval, func(int) { l.submitClaim(t, employee, &receipt) })
	}
	repeatStep(inviteInterval, func(sequence int) { l.inviteEmployee(t, sequence) })
	return l
}

// One request in thirty is approved, so the allowance runs out during the run.
func (l *load) bookLeave(t *testing.T, employee client, sequence int) {
	date := time.Date(time.Now().Year(), time.January, 1+sequence%365, 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
	result := l.sendUntilAnswered(t, featureBooking, employee, http.MethodPost, "/leave-requests",
		object{"clientId": uuid.New(), "startDate": date, "endDate": date})
	if result.isSuccess() {
		id := decodeBody[api.LeaveRequest](result).ID
		l.updateLedger(func(entries *ledger) { entries.leaveIDs = append(entries.leaveIDs, id) })
		l.decideRequest(t, id, sequence%30 == 0)
	}
}

func (l *load) submitClaim(t *testing.T, employee client, receipt *apitest.RawBody) {
	claim := object{
		"clientId": uuid.New(), "status": "submitted", "date": "2024-01-01", "category": "meals",
		"amountMinor": 100, "currency": "GBP", "description": "Lunch",
	}
	if receipt != nil {
		upload := l.sendUntilAnswered(t, featureReceipt, employee, http.MethodPost, "/uploads?purpose=receipt", *receipt)
		claim["receiptId"] = decodeBody[api.Upload](upload).ID
	}
	result := l.sendUntilAnswered(t, featureClaim, employee, http.MethodPost, "/expenses", claim)
	if result.isSuccess() {
		id := decodeBody[api.ExpenseClaim](result).ID
		l.updateLedger(func(entries *ledger) { entries.claimIDs = append(entries.claimIDs, id) })
		l.decideRequest(t, id, true)
	}
}

// A 409 answers the repetition of a decision whose response was lost.
func (l *load) decideRequest(t *testing.T, id uuid.UUID, isApproved bool) {
	body, status := object{"decision": "reject", "reason": "Busy"}, "rejected"
	if isApproved {
		body, status = object{"decision": "approve"}, "approved"
	}
	result := l.sendUntilAnswered(t, featureDecision, l.company.admin, http.MethodPost, "/approvals/"+id.String()+"/decide", body)
	if result.isSuccess() || result.status == http.StatusConflict {
		l.updateLedger(func(entries *ledger) { entries.statusByID[id] = status })
	}
}

func (l *load) inviteEmployee(t *testing.T, sequence int) {
	email := fmt.Sprintf("joiner%d@example.com", sequence)
	result := l.sendUntilAnswered(t, featureInvite, l.company.admin, http.MethodPost, "/employees", l.company.buildInvite(email))
	if result.isSuccess() || decodeBody[api.Error](result).Code == "email_taken" {
		l.updateLedger(func(entries *ledger) { entries.invitedEmails = append(entries.invitedEmails, email) })
	}
}

func (l *load) sendUntilAnswered(t *testing.T, name feature, sender client, method, path string, body any) response {
	for {
		startedAt := time.Now()
		result := sender.send(method, path, body)
		l.recordResponse(name, result, time.Since(startedAt))
		if !result.isRetryable() || t.Context().Err() != nil {
			return result
		}
		time.Sleep(requestInterval)
	}
}

// Refusals that the load provokes count as answers, and any other counts as a failure.
var expectedRefusals = map[string]bool{"insufficient_allowance": true, "leave_overlap": true, "already_decided": true, "email_taken": true}

func (l *load) recordResponse(name feature, result response, latency time.Duration) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	current := l.tallies[name]
	if result.isSuccess() || expectedRefusals[decodeBody[api.Error](result).Code] {
		current.answerCount++
	} else {
		if current.failureCountByStatus == nil {
			current.failureCountByStatus = map[int]int{}
		}
		current.failureCountByStatus[result.status]++
	}
	current.maxLatency = max(current.maxLatency, latency)
	l.tallies[name] = current
}

func (l *load) updateLedger(update func(*ledger)) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	update(&l.ledger)
}

// takeTallies returns the tallies, and starts new ones.
func (l *load) takeTallies() map[feature]tally {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	tallies := l.tallies
	l.tallies = map[feature]tally{}
	return tallies
}
