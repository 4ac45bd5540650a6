// Package text normalises text that users type.
package text

import "strings"

// TrimToNil returns value without surrounding white space, or nil if nothing else remains.
func TrimToNil(value string) *string {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return nil
	}
	return &trimmed
}
