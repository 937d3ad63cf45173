package httpapi

import (
	"errors"
	"io"
	"time"

	"github.com/gofiber/fiber/v2"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

const (
	maxSmallBodyBytes = 4 << 10
	discardTimeout    = 2 * time.Second
)

type bodyKey struct{}

// requestBody is the only way in which handlers read a body: Fiber's Ctx.Body has no size limit on
// a stream, and decompresses. Its errors are client errors.
type requestBody struct {
	stream io.Reader
	// declaredBytes is the Content-Length, and negative for a chunked body.
	declaredBytes int
	maxBytes      int
	readBytes     int
	isComplete    bool
}

func (b *requestBody) Read(buffer []byte) (int, error) {
	if b.isComplete {
		return 0, io.EOF
	}
	count, err := b.stream.Read(buffer)
	b.readBytes += count
	switch {
	case b.readBytes > b.maxBytes:
		return 0, apierr.New(api.ErrorCodePayloadTooLarge, "body must have at most %d bytes, got more", b.maxBytes)
	case errors.Is(err, io.EOF) && b.readBytes >= b.declaredBytes:
		b.isComplete = true
		return count, io.EOF
	case err != nil:
		return 0, apierr.New(api.ErrorCodeBadRequest, "body is truncated or malformed after %d bytes", b.readBytes)
	default:
		return count, nil
	}
}

// trackBody closes the connection if the handler leaves body bytes unread, so that they are never
// parsed as the next request.
func trackBody(c *fiber.Ctx) error {
	const chunkedLength = -1
	body := &requestBody{stream: c.Context().RequestBodyStream(), declaredBytes: c.Request().Header.ContentLength()}
	hasBody := body.stream != nil && (body.declaredBytes > 0 || body.declaredBytes == chunkedLength)
	body.isComplete = !hasBody
	c.Locals(bodyKey{}, body)

	err := c.Next()
	if !body.isComplete {
		c.Context().SetConnectionClose()
		// Closing a socket with unread input resets it, and the client can lose the response.
		if c.Context().Conn().SetReadDeadline(time.Now().Add(discardTimeout)) == nil {
			_, _ = io.Copy(io.Discard, body.stream)
		}
	}
	return err
}

// openBody returns the body as a stream that fails after maxBytes.
func openBody(c *fiber.Ctx, maxBytes int) (io.Reader, error) {
	body := c.Locals(bodyKey{}).(*requestBody)
	if body.declaredBytes > maxBytes {
		return nil, apierr.New(api.ErrorCodePayloadTooLarge, "Content-Length must be at most %d, got %d", maxBytes, body.declaredBytes)
	}
	body.maxBytes = maxBytes
	return body, nil
}

func readBody(c *fiber.Ctx, maxBytes int) ([]byte, error) {
	body, err := openBody(c, maxBytes)
	if err != nil {
		return nil, err
	}
	return io.ReadAll(body)
}

func decodeSmallBody[T any](c *fiber.Ctx) (request T, err error) {
	body, err := readBody(c, maxSmallBodyBytes)
	if err != nil {
		return request, err
	}
	if request, err = api.Decode[T](body); err != nil {
		return request, apierr.New(api.ErrorCodeBadRequest, "%v", err)
	}
	return request, nil
}
