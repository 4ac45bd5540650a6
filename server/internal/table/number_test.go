package table

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseNumber_ReadsAnySpelling(t *testing.T) {
	cases := map[string]int64{
		"2284.15": 228415, "2284,15": 228415, "2,284.15": 228415, "2.284,15": 228415, "2\u202F284,15": 228415, "2’284.15": 228415,
		"£2,284.15": 228415, "2.284,15 €": 228415, "EUR 2284,15": 228415, "2284.1500": 228415, "1,234,567": 123456700, "12,34,567.5": 123456750,
		"-12.5": -1250, "12,5-": -1250, "(12.50)": -1250, "−£12.50": -1250, "£-12.50": -1250, ".5": 50, "0,500": 50, "7": 700,
	}
	for value, expected := range cases {
		actual, err := NumberParser{}.Parse(value, 2)

		require.NoError(t, err, value)
		assert.Equal(t, expected, actual, value)
	}
}

func TestParseNumber_NamesReasonForRefusal(t *testing.T) {
	cases := map[string]error{
		"": ErrInvalidNumber, "abc": ErrInvalidNumber, "1.2.3": ErrInvalidNumber, "12 5": ErrInvalidNumber, "1e3": ErrInvalidNumber,
		"--5": ErrInvalidNumber, "99999999999999999999": ErrInvalidNumber, "1.234": ErrAmbiguousNumber, "1234.567": ErrTooManyDecimals,
	}
	for value, expected := range cases {
		_, err := NumberParser{}.Parse(value, 2)

		assert.ErrorIs(t, err, expected, value)
	}
}

func TestParseNumber_SettlesSeparatorFromOtherValues(t *testing.T) {
	for otherValue, expected := range map[string]int64{"12,50": 150000, "12.50": 150} {
		actual, err := NewNumberParser([]string{"1.500", otherValue}).Parse("1.500", 2)

		require.NoError(t, err)
		assert.Equal(t, expected, actual, otherValue)
	}
}

func TestParseNumber_GroupsThousandsAtScaleZero(t *testing.T) {
	actual, err := NumberParser{}.Parse("¥1,500", 0)

	require.NoError(t, err)
	assert.EqualValues(t, 1500, actual)
}

func FuzzParseNumber(f *testing.F) {
	f.Add("(£1,234.50)")
	f.Add("1.234,5-")
	f.Fuzz(func(t *testing.T, value string) {
		number, err := NewNumberParser([]string{value}).Parse(value, 2)
		if err != nil {
			return
		}
		magnitude := max(number, -number)
		actual, err := NumberParser{}.Parse(fmt.Sprintf("%d,%02d", magnitude/100, magnitude%100), 2)
		require.NoError(t, err)
		require.Equal(t, magnitude, actual)
	})
}
