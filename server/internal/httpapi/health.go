package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/fiber/v2"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

const readinessTimeout = 2 * time.Second

// CheckLiveness handles GET /livez.
func (s *Server) CheckLiveness(c *fiber.Ctx) error {
	return c.SendStatus(fiber.StatusOK)
}

// CheckReadiness handles GET /readyz. It ignores Redis, because sync works without it.
func (s *Server) CheckReadiness(c *fiber.Ctx) error {
	if s.isDraining.Load() {
		return apierr.New(api.ErrorCodeUnavailable, "the instance is shutting down")
	}
	ctx, cancel := context.WithTimeout(c.UserContext(), readinessTimeout)
	defer cancel()
	if err := s.services.PingDatabase(ctx); err != nil {
		return errors.Join(apierr.New(api.ErrorCodeUnavailable, "PostgreSQL is unreachable"), err)
	}
	return c.SendStatus(fiber.StatusOK)
}
