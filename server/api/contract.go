// Package contract embeds the OpenAPI document, against which the tests validate the server.
package contract

import _ "embed" // Enables go:embed for a byte slice.

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
