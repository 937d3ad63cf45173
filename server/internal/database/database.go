// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"daybinder/server/migrations"
)

const (
	maxConnections        = 20
	maxConnectionIdleTime = time.Minute
)

// Open applies the pending migrations and returns a connection pool.
func Open(databaseURL string) (*gorm.DB, error) {
	if err := applyMigrations(databaseURL); err != nil {
		return nil, fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		// GORM's logger prints query parameters, which hold note text.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		// Keeps the widest table under PostgreSQL's limit of 65,535 parameters.
		CreateBatchSize: 1000,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	return db, nil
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
