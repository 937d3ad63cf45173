package httpapi

import (
	"errors"
	"math"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeBadRequest:          fiber.StatusBadRequest,
	api.ErrorCodeSizeMismatch:        fiber.StatusBadRequest,
	api.ErrorCodeUnauthorized:        fiber.StatusUnauthorized,
	api.ErrorCodeCodeInvalid:         fiber.StatusUnauthorized,
	api.ErrorCodeNotFound:            fiber.StatusNotFound,
	api.ErrorCodeCursorInvalid:       fiber.StatusConflict,
	api.ErrorCodePayloadTooLarge:     fiber.StatusRequestEntityTooLarge,
	api.ErrorCodeQuotaExceeded:       fiber.StatusRequestEntityTooLarge,
	api.ErrorCodeRangeNotSatisfiable: fiber.StatusRequestedRangeNotSatisfiable,
	api.ErrorCodeRateLimited:         fiber.StatusTooManyRequests,
	api.ErrorCodeInternal:            fiber.StatusInternalServerError,
	api.ErrorCodeUnavailable:         fiber.StatusServiceUnavailable,
}

func sendJSON(c *fiber.Ctx, value any) error {
	body, err := api.Encode(value)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	return c.Send(body)
}

// sendError writes the error envelope. It reveals nothing about an internal error.
func sendError(c *fiber.Ctx, err error) error {
	status := fiber.StatusInternalServerError
	detail := api.ErrorDetail{Code: api.ErrorCodeInternal, Message: "internal server error"}

	if failure, ok := errors.AsType[*apierr.Error](err); ok {
		status = statusByErrorCode[failure.Code]
		detail = api.ErrorDetail{Code: failure.Code, Message: failure.Message}
		if failure.RetryAfter > 0 {
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(failure.RetryAfter.Seconds()))))
		}
	} else if failure, ok := errors.AsType[*fiber.Error](err); ok && failure.Code < status {
		status = failure.Code
		detail = api.ErrorDetail{Code: api.ErrorCodeBadRequest, Message: failure.Message}
		if status == fiber.StatusNotFound {
			detail.Code = api.ErrorCodeNotFound
		}
	}
	return sendJSON(c.Status(status), api.ErrorResponse{Error: detail})
}
