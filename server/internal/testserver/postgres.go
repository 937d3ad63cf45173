package testserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// createDatabase returns the URL of a new database that the test's cleanup drops.
func createDatabase(t testing.TB) string {
	location, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432"))
	require.NoError(t, err)
	location.Path = "postgres"
	maintenanceURL := location.String()

	name := generateName()
	runSQL(t, maintenanceURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { runSQL(t, maintenanceURL, "DROP DATABASE "+name+" WITH (FORCE)") })
	location.Path = name
	return location.String()
}

func runSQL(t testing.TB, databaseURL, statement string) {
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "PostgreSQL is unreachable: start it or set DATABASE_URL")
	defer func() { require.NoError(t, conn.Close(ctx)) }()
	_, err = conn.Exec(ctx, statement)
	require.NoError(t, err)
}

func generateName() string { return "daybinder_test_" + strings.ToLower(rand.Text()) }
