package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/dev/seed"
	"staffnook/server/internal/postgres"
)

const (
	seedPath       = "../dev/seed.json"
	connectTimeout = 5 * time.Second
)

// prepareDatabase creates the database if it is missing, migrates it and opens a pool on it.
func prepareDatabase(ctx context.Context, opts options) (*pgxpool.Pool, error) {
	if err := createDatabase(ctx, opts); err != nil {
		return nil, err
	}
	if err := postgres.Migrate(opts.DatabaseURL); err != nil {
		return nil, fmt.Errorf("%w\nrecreate the database with: npm run dev -- -reset", err)
	}
	return postgres.Open(ctx, opts.DatabaseURL)
}

func createDatabase(ctx context.Context, opts options) error {
	connectionConfig, err := pgx.ParseConfig(opts.DatabaseURL)
	if err != nil || connectionConfig.Database == "" {
		return errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connectionConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %q: start it or set DATABASE_URL (see README.md)\n%w",
			connectionConfig.Host, connectionConfig.Port, connectionConfig.User, errors.Unwrap(err))
	}
	defer connection.Close(ctx)

	identifier := pgx.Identifier{name}.Sanitize()
	if opts.shouldReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", identifier, err)
		}
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err == nil && !exists {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+identifier)
	}
	if err != nil {
		return fmt.Errorf("create database %s: %w", identifier, err)
	}
	return nil
}

// seedDemoCompany leaves a database that already has a company as it is.
func seedDemoCompany(ctx context.Context, seedOptions seed.Options) error {
	var hasCompany bool
	if err := seedOptions.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM companies)").Scan(&hasCompany); err != nil {
		return fmt.Errorf("look for a company: %w", err)
	}
	if hasCompany {
		return nil
	}
	seedJSON, err := os.ReadFile(seedPath)
	if err != nil {
		return fmt.Errorf("read seed: %w", err)
	}
	_, err = seed.CreateCompany(ctx, seedJSON, seedOptions)
	return err
}
