// Package migrations embeds the numbered SQL migrations.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
