package cursor

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func splitRows(t *testing.T, rowCount int) ([]int, *string) {
	t.Helper()
	rows := make([]int, rowCount)
	for index := range rows {
		rows[index] = index + 1
	}
	page, nextCursor, err := SplitPage(rows, func(row int) int { return row })
	require.NoError(t, err)
	return page, nextCursor
}

func TestSplitPage_ReturnsNoCursorForFullLastPage(t *testing.T) {
	_, nextCursor := splitRows(t, PageSize)

	assert.Nil(t, nextCursor)
}

func TestSplitPage_EncodesKeyOfLastReturnedRow(t *testing.T) {
	page, nextCursor := splitRows(t, QueryLimit)

	key, err := Decode(nextCursor, 0)

	require.NoError(t, err)
	assert.Len(t, page, PageSize)
	assert.Equal(t, page[PageSize-1], key)
}

func TestDecode_ReturnsFirstPageKeyWithoutCursor(t *testing.T) {
	key, err := Decode(nil, 7)

	require.NoError(t, err)
	assert.Equal(t, 7, key)
}

func TestDecode_RefusesMalformedCursor(t *testing.T) {
	for _, encoded := range []string{"", "not base64", "e30"} {
		_, err := Decode(&encoded, 0)

		assert.ErrorIs(t, err, errInvalidCursor, encoded)
	}
}

func FuzzDecode(f *testing.F) {
	type key struct {
		Name     string
		Sequence int64
	}
	f.Add("eyJOYW1lIjoiQW5uIiwiU2VxdWVuY2UiOjd9")
	f.Add("not base64")
	f.Fuzz(func(t *testing.T, encoded string) {
		expected, err := Decode(&encoded, key{})
		if err != nil {
			require.ErrorIs(t, err, errInvalidCursor)
			return
		}
		_, nextCursor, err := SplitPage(make([]int, QueryLimit), func(int) key { return expected })
		require.NoError(t, err)
		actual, err := Decode(nextCursor, key{})
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
