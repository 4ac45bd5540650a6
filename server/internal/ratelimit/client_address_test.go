package ratelimit_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"staffnook/server/internal/ratelimit"
)

func resolveAddress(t *testing.T, trustedProxies []netip.Prefix, peer, forwardedFor string) string {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/", nil)
	request.RemoteAddr = peer
	request.Header.Set("X-Forwarded-For", forwardedFor)
	var address string
	handler := http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		address = ratelimit.GetClientAddress(r.Context())
	})
	ratelimit.WithClientAddress(trustedProxies, handler).ServeHTTP(httptest.NewRecorder(), request)
	return address
}

func TestGetClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	testCases := []struct{ name, peer, forwardedFor, expected string }{
		{"ignores header from untrusted peer", "192.0.2.1:4000", "198.51.100.7", "192.0.2.1"},
		{"reads header from trusted proxy", "10.0.0.1:4000", "198.51.100.7", "198.51.100.7"},
		{"skips chained trusted proxies", "10.0.0.1:4000", "198.51.100.7, 10.0.0.2", "198.51.100.7"},
		{"ignores entries that the client sent", "10.0.0.1:4000", "203.0.113.9, 198.51.100.7", "198.51.100.7"},
		{"drops forwarded port", "10.0.0.1:4000", "198.51.100.7:5000", "198.51.100.7"},
		{"uses proxy when header is malformed", "10.0.0.1:4000", "unknown", "10.0.0.1"},
		{"groups IPv6 addresses by /64", "[2001:db8:1:2:3:4:5:6]:4000", "", "2001:db8:1:2::/64"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := resolveAddress(t, trustedProxies, testCase.peer, testCase.forwardedFor)

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func FuzzGetClientAddress(f *testing.F) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	f.Add("10.0.0.2")
	f.Add("[2001:db8::1%eth0]:80,, unknown")
	f.Fuzz(func(t *testing.T, sentByClient string) {
		assert.Equal(t, "198.51.100.7", resolveAddress(t, trustedProxies, "10.0.0.1:4000", sentByClient+", 198.51.100.7"))
		assert.NotEqual(t, netip.Addr{}.String(), resolveAddress(t, trustedProxies, "10.0.0.1:4000", sentByClient))
	})
}
