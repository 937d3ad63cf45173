// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"daybinder/server/migrations"
)

const (
	maxConnections        = 20
	maxConnectionIdleTime = time.Minute
	// maxConnectionLifetime releases prepared statements: each batch size has its own INSERT.
	maxConnectionLifetime = 30 * time.Minute
	// operationTimeout bounds a statement or a transaction. Without it, a network partition blocks the
	// whole pool, and keeps accounts locked, until TCP detects it.
	operationTimeout = 30 * time.Second
)

// Open applies the pending migrations and returns a connection pool.
func Open(databaseURL string) (*gorm.DB, error) {
	if err := applyMigrations(databaseURL); err != nil {
		return nil, fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(limitIdleTransactions))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query parameters, which hold note text.
		Logger:                    logger.Discard,
		SkipDefaultTransaction:    true,
		DefaultContextTimeout:     operationTimeout,
		DefaultTransactionTimeout: operationTimeout,
		// Keeps the widest table under PostgreSQL's limit of 65,535 parameters.
		CreateBatchSize: 1000,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

// limitIdleTransactions makes PostgreSQL release the locks of an instance that became unreachable.
func limitIdleTransactions(ctx context.Context, conn *pgx.Conn) error {
	_, err := conn.Exec(ctx, fmt.Sprintf("SET idle_in_transaction_session_timeout = %d", operationTimeout.Milliseconds()))
	return err
}

// Close closes the pool that Open returned.
func Close(db *gorm.DB) {
	if pool, err := db.DB(); err == nil {
		_ = pool.Close() // Fails only for a connection that is already broken.
	}
}

// applyMigrations is safe on several instances at once: golang-migrate holds an advisory lock.
func applyMigrations(databaseURL string) (err error) {
	pool, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return errors.Join(err, pool.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
