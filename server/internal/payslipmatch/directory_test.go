package payslipmatch_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/payslipmatch"
)

var (
	maya       = buildEmployee("Maya Okafor", "maya.okafor@example.com", "2301")
	juergen    = buildEmployee("Jürgen Müller", "jm@example.com", "12")
	carmen     = buildEmployee("Carmen García López", "carmen@example.com", "FH-031")
	ann        = buildEmployee("Ann Lee", "ann@example.com", "31")
	maryAnn    = buildEmployee("Mary Ann Lee", "mary.ann@example.com", "27")
	firstJohn  = buildEmployee("John Smith", "john1@example.com", "501")
	secondJohn = buildEmployee("John Smith", "john2@example.com", "502")
	sean       = buildEmployee("Seán O'Brien", "sean@example.com", "")

	directory = payslipmatch.NewDirectory([]payslipmatch.Employee{maya, juergen, carmen, ann, maryAnn, firstJohn, secondJohn, sean})
)

func buildEmployee(fullName, email, number string) payslipmatch.Employee {
	return payslipmatch.Employee{ID: uuid.New(), FullName: fullName, Email: email, Number: number}
}

func listIDs(employees ...payslipmatch.Employee) []uuid.UUID {
	ids := make([]uuid.UUID, len(employees))
	for index, employee := range employees {
		ids[index] = employee.ID
	}
	return ids
}

func TestMatchFileName(t *testing.T) {
	expectedByName := map[string][]uuid.UUID{
		"Maya_Okafor_Payslip_31122026.pdf":              listIDs(maya),
		"Maya_Okafor_Payslip_31.12.2026.pdf":            listIDs(maya),
		"2301_Maya_Okafor_Payslip_31122026.pdf":         listIDs(maya),
		"2301_Maya_Okafor_Payslip_31.12.2026.pdf":       listIDs(maya),
		"2301___Payslip_31122026.pdf":                   listIDs(maya),
		"2301___Payslip_31.12.2026.pdf":                 listIDs(maya),
		"2301___Payslip_31.12.2026_corrected_copy.pdf":  listIDs(maya),
		"Carmen_García López.pdf":                       listIDs(carmen),
		"002301_payslipdec2023.pdf":                     listIDs(maya),
		"002301_payslip122023.pdf":                      listIDs(maya),
		"2301-December.pdf":                             listIDs(maya),
		"2301-12-2026.pdf":                              listIDs(maya),
		"12-2026-12-31.pdf":                             listIDs(juergen),
		"Payslip-FH031-2026-12.pdf":                     listIDs(carmen),
		"Acme/Maya Okafor/Payslips - December 2026.pdf": listIDs(maya),
		"payslip_maya.okafor@example.com-2026-12.pdf":   listIDs(maya),
		"mary.ann@example.com.pdf":                      listIDs(maryAnn),
		"m.okafor-jan27.pdf":                            listIDs(maya),
		"OKAFOR, MAYA (12).PDF":                         listIDs(maya),
		"Mueller_Juergen.pdf":                           listIDs(juergen),
		"Ju\u0308rgen Mu\u0308ller.pdf":                 listIDs(juergen),
		"sean-obrien.pdf":                               listIDs(sean),
		"Mary Ann Lee.pdf":                              listIDs(maryAnn),
		"502 John Smith.pdf":                            listIDs(secondJohn),
		"John Smith.pdf":                                listIDs(firstJohn, secondJohn),
		"12 Maya Okafor.pdf":                            listIDs(maya, juergen),
		"QQ123456C-December.pdf":                        nil,
	}
	for name, expected := range expectedByName {
		t.Run(name, func(t *testing.T) {
			assert.ElementsMatch(t, expected, directory.MatchFileName(name))
		})
	}
}

func TestMatchRow(t *testing.T) {
	testCases := map[string]struct {
		number, email, fullName string
		expected                []uuid.UUID
	}{
		"number with leading zeros":        {"002301", "", "", listIDs(maya)},
		"email in another case":            {"", "Maya.Okafor@Example.com", "", listIDs(maya)},
		"last name first":                  {"", "", "Okafor, Maya", listIDs(maya)},
		"number decides between namesakes": {"501", "", "John Smith", listIDs(firstJohn)},
		"namesakes":                        {"", "", "John Smith", listIDs(firstJohn, secondJohn)},
		"number contradicts name":          {"12", "", "Maya Okafor", listIDs(maya, juergen)},
		"name with another number":         {"999", "", "Maya Okafor", nil},
		"name of employee without number":  {"999", "", "Sean O’Brien", listIDs(sean)},
		"no identifier":                    {"", "", "", nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.ElementsMatch(t, testCase.expected, directory.MatchRow(testCase.number, testCase.email, testCase.fullName))
		})
	}
}

func TestReadText_FindsNamedEmployees(t *testing.T) {
	expectedByText := map[string][]uuid.UUID{
		"Employee: OKAFOR, Maya":             listIDs(maya),
		"Sent to maya.okafor@example.com.":   listIDs(maya),
		"Maya Okafor\nManager: Ann Lee":      listIDs(maya, ann),
		"John Smith\nEmployee number 502":    listIDs(secondJohn),
		"John Smith\nPension 502.00":         listIDs(firstJohn, secondJohn),
		"Tax period 12, paid on 31 December": nil,
	}
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			assert.ElementsMatch(t, expected, directory.ReadText(text).NamedIDs)
		})
	}
}

func TestReadText_TreatsShortAndLongNameAsHint(t *testing.T) {
	for _, text := range []string{"Ms M Okafor", "Maya Grace Okafor"} {
		assert.Equal(t, listIDs(maya), directory.ReadText(text).HintedIDs, text)
	}
}

func TestContainsAmount_AcceptsEveryNumberFormat(t *testing.T) {
	for _, text := range []string{"£2,615.40", "2.615,40 €", "2615.4", "834,60 2 615,40", "2\u202f615,40", "CHF 2'615.40"} {
		assert.True(t, directory.ReadText(text).ContainsAmount(261540, "GBP"), text)
	}
}

func TestContainsAmount_RejectsOtherNumberWithSameDigits(t *testing.T) {
	for _, text := range []string{"12,615.40", "2,615.41", "261540", "261.54"} {
		assert.False(t, directory.ReadText(text).ContainsAmount(261540, "GBP"), text)
	}
}

func TestContainsAmount_ReadsGroupedAmountWithoutMinorUnits(t *testing.T) {
	assert.True(t, directory.ReadText("¥261,540").ContainsAmount(261540, "JPY"))
}
