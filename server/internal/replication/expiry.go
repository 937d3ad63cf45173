package replication

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"daybinder/server/internal/account"
	"daybinder/server/internal/merge"
)

const (
	trashRetention = 30 * 24 * time.Hour
	isExpiredSQL   = "delete_received_at <= ?"
)

// ExpireTrash purges the rows whose delete the server received at least 30 days ago, with their
// descendants. A failure in one account does not stop the others.
func (s *Service) ExpireTrash(ctx context.Context) error {
	cutoff := s.now().Add(-trashRetention)
	var failures []error
	for _, table := range tables {
		var userIDs []string
		err := s.db.WithContext(ctx).Table(table.name).Where(isExpiredSQL, cutoff).Distinct().Pluck("user_id", &userIDs).Error
		if err != nil {
			return fmt.Errorf("list users with expired %s: %w", table.name, err)
		}
		for _, userID := range userIDs {
			if err := s.expireRows(ctx, userID, table, cutoff); err != nil && !errors.Is(err, account.ErrDeleted) {
				failures = append(failures, fmt.Errorf("expire %s of user %s: %w", table.name, userID, err))
			}
		}
	}
	return errors.Join(failures...)
}

func (s *Service) expireRows(ctx context.Context, userID string, table table, cutoff time.Time) error {
	return s.accounts.Write(ctx, userID, func(tx *gorm.DB, user *account.User) error {
		notebook := merge.NewNotebook(userID, s.now())
		loader := newLoader(tx, userID, notebook)
		// Read under the account's lock, because a push may have restored a row meanwhile.
		rows, err := loader.loadPartialRows(table, isExpiredSQL, cutoff)
		if err != nil {
			return err
		}
		keys := listKeys(rows)
		if err := loader.loadDescendants(keys); err != nil {
			return err
		}
		notebook.Expire(keys)
		return saveNotebook(tx, user, notebook)
	})
}
