package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/auth"
	"staffnook/server/internal/config"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/whistle"
)

// listCases prints the id, date and status of each case of one recipient, and nothing that a reporter wrote.
func listCases(ctx context.Context, arguments []string, environment map[string]string) error {
	if len(arguments) != 1 {
		return errUsage
	}
	return runWithDatabase(ctx, environment, func(pool *pgxpool.Pool) error {
		rows, err := db.New(pool).ListCasesByRecipientEmail(ctx, auth.NormalizeEmail(arguments[0]))
		if err != nil {
			return fmt.Errorf("list cases of %q: %w", arguments[0], err)
		}
		for _, row := range rows {
			fmt.Println(row.ID, dates.Format(row.CreatedOn), row.Status)
		}
		return nil
	})
}

func addCaseRecipient(ctx context.Context, arguments []string, environment map[string]string) error {
	if len(arguments) != 2 {
		return errUsage
	}
	caseID, err := uuid.Parse(arguments[0])
	if err != nil {
		return fmt.Errorf("parse CASE_ID %q: %w", arguments[0], err)
	}
	return runWithDatabase(ctx, environment, func(pool *pgxpool.Pool) error {
		return whistle.AddRecipientAsOperator(ctx, pool, caseID, arguments[1], time.Now())
	})
}

func runWithDatabase(ctx context.Context, environment map[string]string, run func(*pgxpool.Pool) error) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return run(pool)
}
