package staffimport

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/api"
	"staffnook/server/internal/table"
)

type headersByField = map[api.StaffField]string

func suggestHeaders(header string, firstRow ...string) headersByField {
	content := &table.Table{Header: table.Row{Cells: strings.Split(header, "|")}, Rows: []table.Row{{Cells: firstRow}}}
	actual := headersByField{}
	for field, columnIndex := range suggestMapping(content) {
		actual[field] = content.Header.Cells[columnIndex]
	}
	return actual
}

func TestSuggestMapping_ReadsExportsOfOtherProducts(t *testing.T) {
	cases := map[string]struct {
		header   string
		expected headersByField
	}{
		"TimeOff.Management": {"email|lastname|name|department", headersByField{"email": "email", "lastName": "lastname", "firstName": "name"}},
		"paiyroll": {
			"username|email|is_active|title|name|mobile|preferences|works_id|start_date|working_days|fte|end_date|original_start_date|department|existing_employee|notes",
			headersByField{
				"email": "email", "status": "is_active", "fullName": "name", "employeeNumber": "works_id", "startDate": "start_date",
				"workingDays": "working_days", "endDate": "end_date",
			},
		},
		"BambooHR": {
			"Emergency Contact Email|Dependent First Name|Dependent Last Name|Employee #|First Name|Middle Name|Last Name|Preferred Name|Home Email|" +
				"Work Email|Original Hire Date|Hire Date|Reporting to|Status|Employment Status|Termination Date|Department|Job Title|Location",
			headersByField{
				"employeeNumber": "Employee #", "firstName": "First Name", "lastName": "Last Name", "email": "Work Email", "startDate": "Hire Date",
				"manager": "Reporting to", "status": "Status", "endDate": "Termination Date", "jobTitle": "Job Title",
			},
		},
		"BambooHR report": {
			"Last Name, First Name|Employee #|Hire date",
			headersByField{"lastAndFirstName": "Last Name, First Name", "employeeNumber": "Employee #", "startDate": "Hire date"},
		},
		"Personio": {
			"ID|First name|Last name|Email|Gender|Status|Position|Supervisor|Employment type|Weekly hours|Hire date|Contract ends|Termination date|" +
				"Office|Department|Public holidays|Absence entitlement|Work schedule|Vacation day balance|Last day of work|Team",
			headersByField{
				"employeeNumber": "ID", "firstName": "First name", "lastName": "Last name", "email": "Email", "status": "Status", "jobTitle": "Position",
				"manager": "Supervisor", "startDate": "Hire date", "endDate": "Termination date", "entitledDays": "Absence entitlement",
			},
		},
		"Xero Payroll": {
			"unique id|first name|middle name|last name|date of birth|job title|gender|phone number|email|address|address line 2|suburb|city|" +
				"post code|emergency name|emergency relationship|emergency phone number|emergency email",
			headersByField{"employeeNumber": "unique id", "firstName": "first name", "lastName": "last name", "jobTitle": "job title", "email": "email"},
		},
		"Sage HR": {
			"Title|Forename|Surname|Address 1|Address 2|Address 3|Address 4|Address 5|Post Code|Telephone Number|Mobile Number|E-mail Address",
			headersByField{"firstName": "Forename", "lastName": "Surname", "email": "E-mail Address"},
		},
	}
	for name, c := range cases {
		t.Run(name, func(t *testing.T) { assert.Equal(t, c.expected, suggestHeaders(c.header)) })
	}
}

func TestSuggestMapping_ReadsNameBesideVornameAsLastName(t *testing.T) {
	assert.Equal(t, headersByField{"lastName": "Name", "firstName": "Vorname"}, suggestHeaders("Name|Vorname"))
}

func TestSuggestMapping_ReadsRoleColumnOfJobTitlesAsJobTitle(t *testing.T) {
	assert.Equal(t, headersByField{"jobTitle": "Role"}, suggestHeaders("Role", "Baker"))
}

func TestParseWorkingDays(t *testing.T) {
	cases := map[string][]int32{
		"Mon-Fri":             {1, 2, 3, 4, 5},
		"Monday to Wednesday": {1, 2, 3},
		"Mo. – Mi., Fr.":      {1, 2, 3, 5},
		"Tue/Thurs":           {2, 4},
		"Fri-Mon":             {0, 1, 5, 6},
		"[true, true, false, false, false, false, true]": {0, 1, 2},
		"[false,false,false,false,false,false,false]":    nil,
		"1,2,3,4,5": nil,
		"M T W":     nil,
		"Full time": nil,
	}
	for value, expected := range cases {
		assert.Equal(t, expected, parseWorkingDays(value), value)
	}
}

func FuzzParseWorkingDays(f *testing.F) {
	f.Add("Mon-Wed, Fri")
	f.Add("1,1,1,0,0,0,0")
	f.Fuzz(func(t *testing.T, value string) {
		days := parseWorkingDays(value)

		assert.Subset(t, []int32{0, 1, 2, 3, 4, 5, 6}, days)
		assert.IsIncreasing(t, days)
	})
}
