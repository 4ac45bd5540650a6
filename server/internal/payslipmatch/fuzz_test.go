package payslipmatch_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzMatchFileName(f *testing.F) {
	f.Add("Acme/Maya Okafor/Payslips - December 2026.pdf")
	f.Add("payslip_maya.okafor@example.com-2026-12 (1).pdf")
	knownIDs := listIDs(maya, juergen, carmen, ann, maryAnn, firstJohn, secondJohn, sean)
	f.Fuzz(func(t *testing.T, filePath string) {
		assert.Subset(t, knownIDs, directory.MatchFileName(filePath))
	})
}

func FuzzReadText(f *testing.F) {
	f.Add("Maya Okafor 2301, gross 3.000,00 or 2 615,40", uint32(261540))
	f.Add("99999999999999999999.999 _a_@-.-", uint32(0))
	f.Fuzz(func(t *testing.T, text string, netMinor uint32) {
		facts := directory.ReadText(fmt.Sprintf("Net pay %d.%02d GBP\n%s", netMinor/100, netMinor%100, text))

		assert.True(t, facts.ContainsAmount(int64(netMinor), "GBP"))
	})
}
