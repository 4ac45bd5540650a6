//go:build faults

package faults

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const healthCheckInterval = 200 * time.Millisecond

type backend struct {
	url       string
	proxy     *httputil.ReverseProxy
	isHealthy atomic.Bool
}

// startLoadBalancer sends requests in turn to the instances whose /healthz passes. It does not
// repeat a request on another instance, so the load sees every failure; its own answer is 502.
func startLoadBalancer(t *testing.T, instanceURLs ...string) string {
	t.Helper()
	backends := make([]*backend, len(instanceURLs))
	for index, instanceURL := range instanceURLs {
		target, err := url.Parse(instanceURL)
		require.NoError(t, err)
		proxy := httputil.NewSingleHostReverseProxy(target)
		proxy.ErrorHandler = func(w http.ResponseWriter, _ *http.Request, _ error) { w.WriteHeader(http.StatusBadGateway) }
		backends[index] = &backend{url: instanceURL, proxy: proxy}
		backends[index].isHealthy.Store(true)
		go backends[index].pollHealth(t)
	}

	var requestCount atomic.Int64
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		firstIndex := int(requestCount.Add(1))
		for offset := range backends {
			if candidate := backends[(firstIndex+offset)%len(backends)]; candidate.isHealthy.Load() {
				candidate.proxy.ServeHTTP(w, r)
				return
			}
		}
		w.WriteHeader(http.StatusBadGateway)
	}))
	t.Cleanup(server.Close)
	return server.URL
}

func (b *backend) pollHealth(t *testing.T) {
	for ; t.Context().Err() == nil; time.Sleep(healthCheckInterval) {
		b.isHealthy.Store(readStatus(b.url+"/healthz") == http.StatusNoContent)
	}
}
