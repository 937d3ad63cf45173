package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	errCodeInvalid      = apierr.New(api.ErrorCodeCodeInvalid, "code is wrong, used, expired or out of attempts")
	errQueueUnavailable = apierr.New(api.ErrorCodeUnavailable, "the mail queue is unavailable")
)

// signInCode is the latest code request of an address.
type signInCode struct {
	Email     string `gorm:"primaryKey"`
	RequestID string
	// CodeHash is empty until DeliverCode has generated the code.
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode invalidates the address's earlier code and queues the delivery of a new one.
func (s *Service) RequestCode(ctx context.Context, email string, clientIP netip.Addr) error {
	if err := s.limitClient(ctx, clientIP); err != nil {
		return err
	}
	now := s.options.Now()
	request := signInCode{Email: api.NormalizeEmail(email), RequestID: uuid.NewString(), ExpiresAt: now.Add(codeLifetime)}
	err := s.runLocked(ctx, request.Email, func(tx *gorm.DB) error {
		if err := codeLimit.consumeCapacity(tx, request.Email, now); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&request).Error
	})
	if err != nil {
		return err
	}
	if err := s.options.EnqueueDelivery(ctx, request.RequestID); err != nil {
		// No code is sent, so the request does not count against the address.
		refundErr := codeLimit.deleteEvent(s.options.DB.WithContext(ctx), request.Email, now)
		return errors.Join(errQueueUnavailable, err, refundErr)
	}
	return nil
}

// DeliverCode generates the code of a request, stores its hash and sends it, so that the code never
// passes through the job queue. It does nothing if the request was replaced, used or has expired.
func (s *Service) DeliverCode(ctx context.Context, requestID string) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	hash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	if err != nil {
		return err
	}
	var request signInCode
	result := s.options.DB.WithContext(ctx).Model(&request).Clauses(clause.Returning{}).
		Where("request_id = ? AND expires_at > ?", requestID, s.options.Now()).
		Update("code_hash", string(hash))
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.options.SendCode(ctx, request.Email, code, codeLifetime)
}

// VerifyCode exchanges a code for a session, and creates the account on its first sign-in.
func (s *Service) VerifyCode(ctx context.Context, email, code string, clientIP netip.Addr) (api.VerifyResponse, error) {
	var response api.VerifyResponse
	if err := s.limitClient(ctx, clientIP); err != nil {
		return response, err
	}
	email = api.NormalizeEmail(email)
	now := s.options.Now()
	isValid := false
	err := s.runLocked(ctx, email, func(tx *gorm.DB) (err error) {
		if err = failureLimit.checkCapacity(tx, email, now); err != nil {
			return err
		}
		if isValid, err = consumeCode(tx, email, code, now); err != nil {
			return err
		}
		if !isValid {
			// The transaction must commit, or the failed attempt would not count.
			return failureLimit.recordEvent(tx, email, now)
		}
		response, err = s.CreateSession(tx, email, now)
		return err
	})
	if err == nil && !isValid {
		return response, errCodeInvalid
	}
	return response, err
}

// consumeCode deletes the stored code if it matches, and counts an attempt if it does not.
func consumeCode(tx *gorm.DB, email, code string, now time.Time) (isValid bool, err error) {
	var stored signInCode
	err = tx.Take(&stored, "email = ? AND expires_at > ? AND attempt_count < ?", email, now, maxCodeAttempts).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	if bcrypt.CompareHashAndPassword([]byte(stored.CodeHash), []byte(code)) != nil {
		return false, tx.Model(&stored).Update("attempt_count", stored.AttemptCount+1).Error
	}
	return true, tx.Delete(&stored).Error
}
