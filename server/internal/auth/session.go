package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"daybinder/server/internal/account"
	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// lastUsedResolution spares most requests a write.
	lastUsedResolution = time.Hour
)

var errTokenInvalid = apierr.New(api.ErrorCodeUnauthorized, "token is missing, invalid, revoked or expired")

// Session is the server's record of a token. The token has no expiry of its own: it is valid while
// its Session exists and is in use.
type Session struct {
	ID         string
	UserID     string
	LastUsedAt time.Time
}

// Authenticate returns the session of a token and records its use.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.options.JWTSecret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return Session{}, errTokenInvalid
	}

	db, now := s.options.DB.WithContext(ctx), s.options.Now()
	var session Session
	err = db.Take(&session, "id = ? AND last_used_at > ?", claims.ID, now.Add(-sessionIdleTimeout)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, errTokenInvalid
	}
	if err != nil {
		return Session{}, fmt.Errorf("load session: %w", err)
	}
	if now.Sub(session.LastUsedAt) < lastUsedResolution {
		return session, nil
	}
	return session, db.Model(&session).Update("last_used_at", now).Error
}

// RevokeSession invalidates the session's token.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	return s.options.DB.WithContext(ctx).Delete(&session).Error
}

// CreateSession issues a token for a verified address. Concurrent calls require the lock of email.
func (s *Service) CreateSession(tx *gorm.DB, email string, now time.Time) (api.VerifyResponse, error) {
	var user account.User
	err := tx.Where(account.User{Email: email}).
		Attrs(account.User{ID: uuid.NewString(), CreatedAt: now}).
		FirstOrCreate(&user).Error
	if err != nil {
		return api.VerifyResponse{}, fmt.Errorf("find or create user: %w", err)
	}
	session := Session{ID: uuid.NewString(), UserID: user.ID, LastUsedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return api.VerifyResponse{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID, Subject: user.ID, IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.JWTSecret)
	if err != nil {
		return api.VerifyResponse{}, fmt.Errorf("sign token: %w", err)
	}
	return api.VerifyResponse{Token: token, User: api.User{ID: user.ID, Email: user.Email, CreatedAt: user.CreatedAt}}, nil
}
