package events_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
)

func startServerWithEmployee(t *testing.T) (*apitest.Server, *apitest.Employee) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.CreateEmployee(server.CreateCompany(apitest.Company{}), apitest.Employee{})
}

func TestPublish_ReachesOnlyItsAudience(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	company := server.CreateCompany(apitest.Company{})
	manager := server.CreateEmployee(company, apitest.Employee{Role: api.RoleManager})
	subscriptions := map[string]*apitest.Subscription{
		"manager":  server.Subscribe(manager),
		"report":   server.Subscribe(server.CreateEmployee(company, apitest.Employee{Manager: manager})),
		"admin":    server.Subscribe(server.CreateEmployee(company, apitest.Employee{Role: api.RoleHrAdmin})),
		"outsider": server.Subscribe(server.CreateEmployee(server.CreateCompany(apitest.Company{}), apitest.Employee{Role: api.RoleHrAdmin})),
	}

	for name, testCase := range map[string]struct {
		audience events.Audience
		expected []string
	}{
		"nobody":           {events.Audience{}, nil},
		"employee":         {events.Audience{EmployeeIDs: []uuid.UUID{manager.ID}}, []string{"manager"}},
		"10,000 employees": {events.Audience{EmployeeIDs: append(make([]uuid.UUID, 9999), manager.ID)}, []string{"manager"}},
		"reports":          {events.Audience{ReportsOf: &manager.ID}, []string{"report"}},
		"HR admins":        {events.Audience{HRAdmins: true}, []string{"admin"}},
		"everyone":         {events.Audience{Everyone: true}, []string{"manager", "report", "admin"}},
	} {
		server.NewPublisher().Publish(t.Context(), company.ID, testCase.audience, "leave")

		var actual []string
		for recipient, subscription := range subscriptions {
			if len(subscription.ReadTopics()) > 0 {
				actual = append(actual, recipient)
			}
		}
		assert.ElementsMatch(t, testCase.expected, actual, name)
	}
}

func TestPublish_ReachesEveryInstance(t *testing.T) {
	t.Parallel()
	server, employee := startServerWithEmployee(t)
	first, second := server.Subscribe(employee), server.StartSecondInstance().Subscribe(employee)

	server.NewPublisher().Publish(t.Context(), employee.CompanyID, events.Audience{EmployeeIDs: []uuid.UUID{employee.ID}}, "leave")

	assert.Equal(t, api.Event{Topic: "leave"}, first.ReadEvent())
	assert.Equal(t, api.Event{Topic: "leave"}, second.ReadEvent())
}

func TestPublish_AddsSpreadForEveryone(t *testing.T) {
	t.Parallel()
	server, employee := startServerWithEmployee(t)
	subscription := server.Subscribe(employee)

	server.NewPublisher().Publish(t.Context(), employee.CompanyID, events.Audience{Everyone: true}, "company")

	assert.Equal(t, api.Event{Topic: "company", SpreadMs: new(250)}, subscription.ReadEvent())
}

func TestHub_SendsAllAfterListenGap(t *testing.T) {
	t.Parallel()
	server, employee := startServerWithEmployee(t)
	subscription := server.Subscribe(employee)

	server.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen%'`)

	assert.Equal(t, "all", subscription.ReadEvent().Topic)
}

func TestHub_ClosesWith4401WhenTokenExpires(t *testing.T) {
	t.Parallel()
	server, employee := startServerWithEmployee(t)
	subscription := server.Subscribe(employee)

	server.Clock.Advance(access.TokenLifetime)

	assert.Equal(t, 4401, subscription.ReadCloseCode())
}

func TestHub_ClosesWith4401ForEmployeeWhoHasLeft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	employee := server.CreateEmployee(server.CreateCompany(apitest.Company{}), apitest.Employee{Status: db.EmployeeStatusLeft})

	assert.Equal(t, 4401, server.OpenEventSocket(employee).ReadCloseCode())
}

func TestDisconnect_ClosesWith4401(t *testing.T) {
	t.Parallel()
	server, employee := startServerWithEmployee(t)
	subscription := server.Subscribe(employee)

	server.NewPublisher().Disconnect(t.Context(), employee.CompanyID, employee.ID)

	assert.Equal(t, 4401, subscription.ReadCloseCode())
}
