//go:build faults

package faults

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/fakes"
)

const (
	employeeCount = 6
	entitledDays  = 10
	founderEmail  = "founder@example.com"
)

var linkCodePattern = regexp.MustCompile(`/link/[a-z-]+#(\S+)`)

// A company is set up through the API alone. Its HR admin approves everyone's requests.
type company struct {
	admin      client
	employees  []client
	password   string
	calendarID uuid.UUID
}

func createCompany(t *testing.T, d *deployment, pool *pgxpool.Pool) *company {
	t.Helper()
	c := &company{password: rand.Text()}
	requireSuccess(t, client{url: d.url}.send(http.MethodPost, "/setup", object{
		"name": "Faults Ltd", "timeZone": "UTC", "currencyDefault": "GBP", "leaveYearStartMonth": 1,
		"defaultEntitledDays": entitledDays, "fullName": "Founder", "email": founderEmail, "locale": "en",
	}))
	c.admin = c.acceptLink(t, d, "/setup/confirm", founderEmail)
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT id FROM holiday_calendars`).Scan(&c.calendarID))

	for index := range employeeCount {
		email := fmt.Sprintf("employee%d@example.com", index)
		requireSuccess(t, c.admin.send(http.MethodPost, "/employees", c.buildInvite(email)))
		c.employees = append(c.employees, c.acceptLink(t, d, "/auth/set-password", email))
	}
	return c
}

func (c *company) buildInvite(email string) object {
	return object{
		"employee":          object{"fullName": email, "email": email, "role": "employee", "startDate": "2020-01-01", "locale": "en"},
		"workingDays":       []int{0, 1, 2, 3, 4, 5, 6},
		"holidayCalendarId": c.calendarID,
	}
}

func (c *company) acceptLink(t *testing.T, d *deployment, path, email string) client {
	t.Helper()
	var mail fakes.Mail
	waitUntil(t, "mail reaches "+email, startTimeout, func() bool {
		var isFound bool
		mail, isFound = findMail(d.smtp.ListMails(), email)
		return isFound
	})
	body := object{"token": linkCodePattern.FindStringSubmatch(mail.Text)[1], "password": c.password}
	tokens := decodeBody[api.Tokens](requireSuccess(t, client{url: d.url}.send(http.MethodPost, path, body)))
	return client{url: d.url, accessToken: tokens.AccessToken}
}

func findMail(mails []fakes.Mail, email string) (fakes.Mail, bool) {
	index := slices.IndexFunc(mails, func(mail fakes.Mail) bool { return mail.To == email })
	if index < 0 {
		return fakes.Mail{}, false
	}
	return mails[index], true
}
