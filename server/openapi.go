// Package server embeds the API contract, which the running server enforces.
package server

import _ "embed"

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
