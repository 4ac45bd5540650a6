package csvexport

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEncode_WritesQuotedUTF8WithByteOrderMark(t *testing.T) {
	actual, err := Encode([][]string{{"Name", "Amount"}, {`Müller, "Jo"`, "12.50"}})

	require.NoError(t, err)
	assert.Equal(t, "\uFEFFName,Amount\r\n\"Müller, \"\"Jo\"\"\",12.50\r\n", string(actual))
}

func TestEncode_KeepsFormulasAsText(t *testing.T) {
	for cell, expected := range map[string]string{
		"=1+1": "'=1+1", "+44 20": "'+44 20", "-2": "'-2", "@SUM(A1)": "'@SUM(A1)",
		"\t=1": "'\t=1", "Taxi;=1+1": "Taxi;'=1+1", "jo@example.com": "jo@example.com", "2027-03-01": "2027-03-01",
	} {
		actual, err := Encode([][]string{{cell}})

		require.NoError(t, err)
		assert.Equal(t, byteOrderMark+expected+"\r\n", string(actual))
	}
}

func TestEncode_KeepsFormulaAfterLineBreakAsText(t *testing.T) {
	actual, err := Encode([][]string{{"Taxi\n=1+1"}})

	require.NoError(t, err)
	assert.Equal(t, byteOrderMark+"\"Taxi\r\n'=1+1\"\r\n", string(actual))
}
