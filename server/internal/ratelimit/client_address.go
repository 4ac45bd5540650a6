package ratelimit

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// An IPv6 subscriber owns a whole /64, so single addresses would give them unlimited attempts.
const ipv6SubscriberBits = 64

type clientAddressKey struct{}

// WithClientAddress makes each request's client address available to GetClientAddress.
// X-Forwarded-For is believed only as far as trustedProxies wrote it.
func WithClientAddress(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx := context.WithValue(r.Context(), clientAddressKey{}, resolveClientAddress(r, trustedProxies))
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// GetClientAddress returns the subject for a per-address Rule. It must never be logged or stored.
func GetClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(netip.Addr)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}

func resolveClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	address := parseAddress(r.RemoteAddr)
	isTrusted := func(proxy netip.Prefix) bool { return proxy.Contains(address) }

	// Each proxy appends its peer, so the entries left of the first untrusted one may be forged.
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		hopAddress := parseAddress(strings.TrimSpace(hop))
		if !slices.ContainsFunc(trustedProxies, isTrusted) || !hopAddress.IsValid() {
			break
		}
		address = hopAddress
	}
	return address
}

// parseAddress accepts an address with or without a port, and returns the zero Addr for other text.
func parseAddress(text string) netip.Addr {
	if addressWithPort, err := netip.ParseAddrPort(text); err == nil {
		return addressWithPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
