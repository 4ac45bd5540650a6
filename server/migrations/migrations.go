// Package migrations embeds the schema migrations.
package migrations

import "embed"

// Files holds every NNNN_name.up.sql file.
//
//go:embed *.up.sql
var Files embed.FS
