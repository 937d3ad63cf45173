// Package auth implements sign-in by emailed code, and revocable session tokens.
package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"daybinder/server/internal/account"
)

// Options holds the dependencies and settings of a Service.
type Options struct {
	DB        *gorm.DB
	JWTSecret []byte
	// IPLimit is the number of sign-in requests that one client address may make in an hour.
	IPLimit int
	// EnqueueDelivery schedules a call of Service.DeliverCode.
	EnqueueDelivery func(ctx context.Context, requestID string) error
	SendCode        func(ctx context.Context, email, code string, lifetime time.Duration) error
	Now             func() time.Time
}

// Service keeps all its state in PostgreSQL, so its limits hold across instances.
type Service struct {
	options Options
}

// NewService returns a Service.
func NewService(options Options) *Service { return &Service{options: options} }

// PruneExpired deletes expired codes, sessions and rate limit events.
func (s *Service) PruneExpired(ctx context.Context) error {
	db, now := s.options.DB.WithContext(ctx), s.options.Now()
	return errors.Join(
		db.Delete(&signInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&rateLimitEvent{}, "expires_at <= ?", now).Error,
		db.Delete(&Session{}, "last_used_at <= ?", now.Add(-sessionIdleTimeout)).Error,
	)
}

// DeleteAccountCodes deletes the pending sign-in code of the user's address.
func DeleteAccountCodes(tx *gorm.DB, user *account.User) error {
	return tx.Delete(&signInCode{Email: user.Email}).Error
}
