package media

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

// A lease is a deletion that a running upload keeps postponing. If the instance crashes, the
// deletion becomes due, and any instance removes the partial file.
const (
	leaseDuration        = 2 * time.Minute
	leaseRenewalInterval = 10 * time.Second
)

var errLeaseExpired = apierr.New(api.ErrorCodeUnavailable, "the upload's lease was not renewed within %s", leaseDuration)

// acquireLease records a lease on the objects with keyPrefix, and renews it until ctx is cancelled.
func (s *Service) acquireLease(ctx context.Context, keyPrefix string) error {
	lease := deletion{KeyPrefix: keyPrefix, DueAt: s.now().Add(leaseDuration)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&lease).Error; err != nil {
		return fmt.Errorf("acquire the lease on %s: %w", keyPrefix, err)
	}
	go s.renewLease(ctx, keyPrefix)
	return nil
}

func (s *Service) renewLease(ctx context.Context, keyPrefix string) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(leaseRenewalInterval):
			// The next iteration retries a failure, and releaseLease detects an expiry.
			scopeToLease(s.db.WithContext(ctx), keyPrefix).Update("due_at", s.now().Add(leaseDuration))
		}
	}
}

// releaseLease cancels the deletion in tx. It fails if the objects may have been deleted already.
func releaseLease(tx *gorm.DB, keyPrefix string) error {
	result := scopeToLease(tx, keyPrefix).Delete(&deletion{})
	if result.Error == nil && result.RowsAffected == 0 {
		return errLeaseExpired
	}
	return result.Error
}

// expireLeases makes each overdue lease an immediate deletion. From then on its upload can neither
// renew nor release it, whatever the clocks of the instances.
func expireLeases(db *gorm.DB, now time.Time) error {
	return db.Model(&deletion{}).Where("due_at > ? AND due_at <= ?", dueImmediately, now).Update("due_at", dueImmediately).Error
}

func scopeToLease(db *gorm.DB, keyPrefix string) *gorm.DB {
	return db.Model(&deletion{}).Where("key_prefix = ? AND due_at > ?", keyPrefix, dueImmediately)
}
