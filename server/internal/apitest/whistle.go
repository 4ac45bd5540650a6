package apitest

import (
	"cmp"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/api"
)

// CaseKey is the only entry of CASE_ENCRYPTION_KEYS on a test server.
var CaseKey = "1:" + strings.Repeat("ab", 32)

// Report is a whistle-blower report. A zero field takes the default in its comment.
type Report struct {
	Recipients  []*Employee // Required.
	Reporter    *Employee   // Anonymous.
	Description string      // A fixed sentence.
	Photos      [][]byte    // None.
}

// Case is a stored report.
type Case struct {
	api.CaseLookup
	ID uuid.UUID
	// Path is the case's route for its recipients.
	Path string
}

// BuildReportFields returns the text fields that the app sends for report.
func (s *Server) BuildReportFields(report Report) map[string]string {
	s.t.Helper()
	var recipientIDs []string
	for _, recipient := range report.Recipients {
		recipientIDs = append(recipientIDs, recipient.ID.String())
	}
	fields := map[string]string{
		"category":     "safety",
		"description":  cmp.Or(report.Description, "The guard on line 2 is removed at night."),
		"recipientIds": strings.Join(recipientIDs, ","),
	}
	if report.Reporter == nil {
		fields["reportingKey"] = QueryValue[string](s, `SELECT reporting_key::text FROM companies WHERE id = $1`, report.Recipients[0].CompanyID)
	}
	return fields
}

// SendReport sends report as the app does.
func (s *Server) SendReport(report Report) *Response {
	s.t.Helper()
	return s.Post(report.Reporter, "/whistle/cases", BuildMultipart(s.t, s.BuildReportFields(report), "photos", report.Photos...))
}

// CreateCase is SendReport for a report that must be accepted.
func (s *Server) CreateCase(report Report) Case {
	s.t.Helper()
	receipt := Decode[api.CaseReceipt](s.SendReport(report), http.StatusCreated)
	caseID := QueryValue[uuid.UUID](s, `SELECT id FROM whistle_cases WHERE case_code = $1`, receipt.CaseCode)
	return Case{CaseLookup: api.CaseLookup{CaseCode: receipt.CaseCode, Pin: receipt.Pin}, ID: caseID, Path: "/whistle/cases/" + caseID.String()}
}
