package dates

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParse_AcceptsOnlyExistingDatesInRange(t *testing.T) {
	for text, expectedIsValid := range map[string]bool{
		"1900-01-01": true, "2199-12-31": true, "2028-02-29": true,
		"1899-12-31": false, "2200-01-01": false, "0000-01-01": false, "2027-02-29": false, "2027-3-1": false,
	} {
		_, err := Parse(text)

		assert.Equal(t, expectedIsValid, err == nil, text)
	}
}
