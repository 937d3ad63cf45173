package replication

import (
	"bytes"
	"errors"
	"io"

	"github.com/go-json-experiment/json/jsontext"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

// A valid push has a depth of at most 6, and at most 15 fields in an object.
const (
	maxJSONDepth    = 16
	maxObjectFields = 64
)

// checkStructure scans the tokens of a push without storing them. Decoded, 16 MB of short fields or
// elements would take hundreds of megabytes.
func checkStructure(body []byte) error {
	decoder := jsontext.NewDecoder(bytes.NewBuffer(body), jsontext.AllowInvalidUTF8(true))
	for {
		_, err := decoder.ReadToken()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return apierr.New(api.ErrorCodeBadRequest, "%.200v", api.DescribeJSONError(err))
		}
		depth := decoder.StackDepth()
		// In an object, length counts both names and values.
		kind, length := decoder.StackIndex(depth)
		switch {
		case depth > maxJSONDepth:
			return apierr.New(api.ErrorCodeBadRequest, "body must be nested at most %d levels deep, got more at %.80s",
				maxJSONDepth, decoder.StackPointer())
		case kind == '{' && length > 2*maxObjectFields:
			return apierr.New(api.ErrorCodeBadRequest, "body%.80s must have at most %d fields, got more",
				decoder.StackPointer().Parent(), maxObjectFields)
		case kind == '[' && depth == 2 && length > MaxPushMutations:
			return apierr.New(api.ErrorCodePayloadTooLarge, "mutations must have at most %d elements, got more", MaxPushMutations)
		}
	}
}
