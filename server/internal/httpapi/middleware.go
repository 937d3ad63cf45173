package httpapi

import (
	"log/slog"
	"regexp"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
)

var requestIDPattern = regexp.MustCompile(`^[\w-]{1,64}$`)

// logRequest assigns the request id, sends the handler's error and writes one log record. The
// record has the route's pattern, not the URL, so that it holds no text from the user.
func (s *Server) logRequest(c *fiber.Ctx) error {
	startedAt := time.Now()
	requestID := c.Get(fiber.HeaderXRequestID)
	if !requestIDPattern.MatchString(requestID) {
		requestID = uuid.NewString()
	}
	c.Set(fiber.HeaderXRequestID, requestID)

	var sendErr error
	handlerErr := c.Next()
	if handlerErr != nil {
		sendErr = sendError(c, handlerErr)
	}

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", c.Method()),
		slog.String("route", c.Route().Path),
		slog.Int("status", c.Response().StatusCode()),
		slog.Float64("duration_ms", float64(time.Since(startedAt).Microseconds())/1000),
	}
	if c.Response().StatusCode() >= fiber.StatusInternalServerError {
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", handlerErr))
	}
	s.logger.LogAttrs(c.UserContext(), level, "request", attributes...)
	return sendErr
}

func setSecurityHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}
