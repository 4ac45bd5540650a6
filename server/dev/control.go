package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"

	"staffnook/server/dev/seed"
	"staffnook/server/internal/fakes"
)

const (
	maxSeedBytes      = 10 << 20
	readHeaderTimeout = 10 * time.Second
	// A company of this size is queried at once by the app benchmark, before autovacuum has statistics for it.
	minAnalyzedHeadcount = 1000
)

// controlServer is the development-only listener: the mail page and the routes for browser tests.
type controlServer struct {
	smtp        *fakes.SMTP
	seedOptions seed.Options
	previewURL  string
}

func (c *controlServer) serve(ctx context.Context, listener net.Listener) error {
	if _, err := c.seedOptions.Pool.Exec(ctx, "CREATE SEQUENCE IF NOT EXISTS dev_company_number"); err != nil {
		return fmt.Errorf("create dev_company_number: %w", err)
	}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /{$}", c.showMailPage)
	mux.HandleFunc("GET /messages", func(writer http.ResponseWriter, request *http.Request) {
		writeJSON(writer, c.listMessages(request.FormValue("to")))
	})
	mux.HandleFunc("POST /companies", c.createCompany)

	server := &http.Server{Handler: http.NewCrossOriginProtection().Handler(mux), ReadHeaderTimeout: readHeaderTimeout}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve mail page: %w", err)
	}
	return nil
}

// createCompany seeds the body as a new company. Emails are unique across companies, so each
// company gets a numbered domain.
func (c *controlServer) createCompany(writer http.ResponseWriter, request *http.Request) {
	seedJSON, err := io.ReadAll(http.MaxBytesReader(writer, request.Body, maxSeedBytes))
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	seedOptions := c.seedOptions
	seedOptions.Now = time.Now()
	err = seedOptions.Pool.QueryRow(request.Context(), "SELECT nextval('dev_company_number')::text").Scan(&seedOptions.DomainSuffix)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	company, err := seed.CreateCompany(request.Context(), seedJSON, seedOptions)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusUnprocessableEntity)
		return
	}
	if len(company.Employees) >= minAnalyzedHeadcount {
		if _, err := seedOptions.Pool.Exec(request.Context(), "ANALYZE"); err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
	}
	writeJSON(writer, company)
}

func writeJSON(writer http.ResponseWriter, value any) {
	writer.Header().Set("Content-Type", "application/json")
	// Encode fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(value)
}
