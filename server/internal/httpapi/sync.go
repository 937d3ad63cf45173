package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
	"daybinder/server/internal/replication"
)

// PushMutations handles POST /sync/push.
func (s *Server) PushMutations(c *fiber.Ctx) error {
	session, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	body, err := readBody(c, replication.MaxPushBytes)
	if err != nil {
		return err
	}
	entries, err := replication.DecodePush(body)
	if err != nil {
		return err
	}
	results, err := s.services.Replication.Push(c.UserContext(), session.UserID, entries)
	if err != nil {
		return err
	}
	return sendJSON(c, api.PushResponse{Results: results})
}

// PullChanges handles GET /sync/pull.
func (s *Server) PullChanges(c *fiber.Ctx, params api.PullChangesParams) error {
	session, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	since, limit := "", replication.MaxPullRows
	if params.Since != nil {
		since = *params.Since
	}
	if params.Limit != nil {
		limit = *params.Limit
	}
	if limit < 1 || limit > replication.MaxPullRows {
		return apierr.New(api.ErrorCodeBadRequest, "limit must be between 1 and %d, got %d", replication.MaxPullRows, limit)
	}
	response, err := s.services.Replication.Pull(c.UserContext(), session.UserID, since, limit)
	if err != nil {
		return err
	}
	return sendJSON(c, response)
}
