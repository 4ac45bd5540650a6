// Package cursor implements keyset paging. A key is a struct of the sort columns of a page's last row.
// Cursors are unsigned: a forged one only moves within rows that the query already restricts to the caller.
package cursor

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"staffnook/server/internal/apperror"
)

const (
	// PageSize is the number of items in a full page.
	PageSize = 30
	// QueryLimit is a list query's LIMIT. The extra row shows whether another page follows.
	QueryLimit = PageSize + 1
)

var errInvalidCursor = apperror.InvalidField("cursor", "invalid")

// Decode returns the key in encoded, or firstPageKey if the request has no cursor.
// firstPageKey sorts before every row, so one index condition serves all pages.
func Decode[Key any](encoded *string, firstPageKey Key) (Key, error) {
	if encoded == nil {
		return firstPageKey, nil
	}
	var key Key
	content, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || json.Unmarshal(content, &key) != nil {
		return key, errInvalidCursor
	}
	return key, nil
}

// SplitPage takes up to QueryLimit rows and returns one page with the next cursor, which is nil on the last page.
func SplitPage[Row, Key any](rows []Row, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= PageSize {
		return rows, nil, nil
	}
	content, err := json.Marshal(getKey(rows[PageSize-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:PageSize], new(base64.RawURLEncoding.EncodeToString(content)), nil
}
