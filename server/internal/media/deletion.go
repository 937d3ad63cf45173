package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"daybinder/server/internal/account"
)

// deletion is a durable request to delete the objects whose keys start with KeyPrefix. It commits
// with the change that releases the objects, so it depends on neither Redis nor the blob store.
type deletion struct {
	KeyPrefix string `gorm:"primaryKey"`
	// DueAt is dueImmediately, unless the deletion is a lease.
	DueAt time.Time
}

// dueImmediately is the zero time.
var dueImmediately time.Time

// TableName implements GORM's Tabler.
func (deletion) TableName() string { return "media_deletions" }

// ScheduleDeletions records in tx that the user's files with remoteKeys are to be deleted.
func ScheduleDeletions(tx *gorm.DB, userID string, remoteKeys []string) error {
	if len(remoteKeys) == 0 {
		return nil
	}
	deletions := make([]deletion, len(remoteKeys))
	for index, remoteKey := range remoteKeys {
		deletions[index].KeyPrefix = buildObjectKey(userID, remoteKey)
	}
	return tx.Create(deletions).Error
}

// ScheduleAccountDeletion records in tx that all files of the user are to be deleted.
func ScheduleAccountDeletion(tx *gorm.DB, user *account.User) error {
	return tx.Create(&deletion{KeyPrefix: buildAccountPrefix(user.ID)}).Error
}

// RunAccountDeletion performs the deletion that ScheduleAccountDeletion recorded.
func (s *Service) RunAccountDeletion(ctx context.Context, userID string) error {
	return s.runDeletion(ctx, deletion{KeyPrefix: buildAccountPrefix(userID)})
}

// RunDueDeletions performs the recorded deletions that are due. A failed one stays recorded.
func (s *Service) RunDueDeletions(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := expireLeases(db, s.now()); err != nil {
		return fmt.Errorf("expire upload leases: %w", err)
	}
	var deletions []deletion
	if err := db.Find(&deletions, "due_at = ?", dueImmediately).Error; err != nil {
		return fmt.Errorf("list media deletions: %w", err)
	}
	failures := make([]error, len(deletions))
	for index, due := range deletions {
		if ctx.Err() != nil {
			break
		}
		failures[index] = s.runDeletion(ctx, due)
	}
	return errors.Join(failures...)
}

func (s *Service) runDeletion(ctx context.Context, request deletion) error {
	objects := s.bucket.List(&blob.ListOptions{Prefix: request.KeyPrefix})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return s.db.WithContext(ctx).Delete(&request).Error
		}
		if err != nil {
			return fmt.Errorf("list objects with prefix %s: %w", request.KeyPrefix, err)
		}
		if err := s.bucket.Delete(ctx, object.Key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete object %s: %w", object.Key, err)
		}
	}
}
