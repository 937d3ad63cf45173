package httpapi

import (
	"context"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"daybinder/server/internal/api"
	"daybinder/server/internal/auth"
	"daybinder/server/internal/media"
	"daybinder/server/internal/replication"
)

// mediaDeletionTimeout keeps DELETE /account within the app's timeout of 15 s, whatever the file count.
const mediaDeletionTimeout = 5 * time.Second

// RequestSignInCode handles POST /auth/email/request.
func (s *Server) RequestSignInCode(c *fiber.Ctx) error {
	request, err := decodeSmallBody[api.CodeRequest](c)
	if err != nil {
		return err
	}
	if err := s.services.Auth.RequestCode(c.UserContext(), request.Email, s.getClientIP(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// VerifySignInCode handles POST /auth/email/verify.
func (s *Server) VerifySignInCode(c *fiber.Ctx) error {
	request, err := decodeSmallBody[api.VerifyRequest](c)
	if err != nil {
		return err
	}
	response, err := s.services.Auth.VerifyCode(c.UserContext(), request.Email, request.Code, s.getClientIP(c))
	if err != nil {
		return err
	}
	return sendJSON(c, response)
}

// SignOut handles POST /auth/sign-out.
func (s *Server) SignOut(c *fiber.Ctx) error {
	session, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	if err := s.services.Auth.RevokeSession(c.UserContext(), session); err != nil {
		return err
	}
	// Makes the session's WebSockets check their token.
	s.services.Events.NotifyUser(session.UserID)
	return c.SendStatus(fiber.StatusNoContent)
}

// DeleteAccount handles DELETE /account.
func (s *Server) DeleteAccount(c *fiber.Ctx) error {
	session, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	ctx := c.UserContext()
	err = s.services.Accounts.Delete(ctx, session.UserID,
		replication.DeleteAccountRows, auth.DeleteAccountCodes, media.ScheduleAccountDeletion)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, mediaDeletionTimeout)
	defer cancel()
	if err := s.services.Media.RunAccountDeletion(ctx, session.UserID); err != nil {
		s.logger.WarnContext(ctx, "media deletion is left to the scheduled job", "user_id", session.UserID, "error", err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *Server) authenticateRequest(c *fiber.Ctx) (auth.Session, error) {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	return s.services.Auth.Authenticate(c.UserContext(), token)
}
