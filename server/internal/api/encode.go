// Package api holds the types generated from api/openapi.yaml, with their encoding and validation.
package api

import (
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// The app compares timestamps as text, so they always have three decimals and the Z suffix.
const timestampLayout = "2006-01-02T15:04:05.000Z"

var encodeOptions = json.JoinOptions(
	// An error message can quote invalid text from the request.
	jsontext.AllowInvalidUTF8(true),
	json.WithMarshalers(json.MarshalToFunc(func(encoder *jsontext.Encoder, value time.Time) error {
		return encoder.WriteToken(jsontext.String(value.UTC().Format(timestampLayout)))
	})),
)

// Encode returns the JSON of a response value.
func Encode(value any) ([]byte, error) {
	return json.Marshal(value, encodeOptions)
}
