package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

// One IPv6 client controls a whole /64.
const ipv6ClientPrefixBits = 64

var (
	codeLimit    = rateLimit{name: "codes per email address", maxEvents: 5, window: time.Hour}
	failureLimit = rateLimit{name: "failed attempts per email address", maxEvents: 20, window: 24 * time.Hour}
)

// rateLimit allows maxEvents for each subject in a sliding window. A check and the event that
// follows it require the subject's lock; see runLocked.
type rateLimit struct {
	name      string
	maxEvents int
	window    time.Duration
}

type rateLimitEvent struct {
	Key       string
	ExpiresAt time.Time
}

// buildKey hashes the subject, because an event can outlive the account of its address.
func (l rateLimit) buildKey(subject string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(l.name+":"+subject)))
}

// checkCapacity returns a rate_limited error if the subject has no event left.
func (l rateLimit) checkCapacity(tx *gorm.DB, subject string, now time.Time) error {
	var blockingEvents []rateLimitEvent
	err := tx.Where("key = ? AND expires_at > ?", l.buildKey(subject), now).
		Order("expires_at DESC").Offset(l.maxEvents - 1).Limit(1).Find(&blockingEvents).Error
	if err != nil || len(blockingEvents) == 0 {
		return err
	}
	failure := apierr.New(api.ErrorCodeRateLimited, "the limit of %d %s in %s is reached", l.maxEvents, l.name, l.window)
	failure.RetryAfter = blockingEvents[0].ExpiresAt.Sub(now)
	return failure
}

func (l rateLimit) recordEvent(tx *gorm.DB, subject string, now time.Time) error {
	return tx.Create(&rateLimitEvent{Key: l.buildKey(subject), ExpiresAt: now.Add(l.window)}).Error
}

func (l rateLimit) deleteEvent(tx *gorm.DB, subject string, recordedAt time.Time) error {
	return tx.Delete(&rateLimitEvent{}, "key = ? AND expires_at = ?", l.buildKey(subject), recordedAt.Add(l.window)).Error
}

func (l rateLimit) consumeCapacity(tx *gorm.DB, subject string, now time.Time) error {
	if err := l.checkCapacity(tx, subject, now); err != nil {
		return err
	}
	return l.recordEvent(tx, subject, now)
}

// runLocked runs action in a transaction that excludes all others for subject, on every instance.
func (s *Service) runLocked(ctx context.Context, subject string, action func(tx *gorm.DB) error) error {
	return s.options.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", subject).Error; err != nil {
			return err
		}
		return action(tx)
	})
}

func (s *Service) limitClient(ctx context.Context, clientIP netip.Addr) error {
	subject := clientIP.String()
	if clientIP.Is6() {
		subject = netip.PrefixFrom(clientIP, ipv6ClientPrefixBits).Masked().String()
	}
	limit := rateLimit{name: "sign-in requests per IP address", maxEvents: s.options.IPLimit, window: time.Hour}
	return s.runLocked(ctx, subject, func(tx *gorm.DB) error {
		return limit.consumeCapacity(tx, subject, s.options.Now())
	})
}
