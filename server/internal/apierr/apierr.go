// Package apierr defines the errors that a client may see. Any other error is internal.
package apierr

import (
	"fmt"
	"time"

	"daybinder/server/internal/api"
)

// Error is the content of the error envelope.
type Error struct {
	Code api.ErrorCode
	// Message can quote the request, so it is never logged.
	Message string
	// RetryAfter, when positive, becomes the Retry-After header.
	RetryAfter time.Duration
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string { return e.Message }
