// Package account serializes the writes of each account.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

// ErrDeleted reports that the account was deleted after the request was authenticated.
var ErrDeleted = apierr.New(api.ErrorCodeUnauthorized, "the account was deleted")

// User is an account.
type User struct {
	ID    string
	Email string
	// LastSequence is the highest assigned value of the account's change sequence.
	LastSequence int64
	CreatedAt    time.Time
}

// AllocateSequence returns the next value of the change sequence. It is valid only inside Write.
func (u *User) AllocateSequence() int64 {
	u.LastSequence++
	return u.LastSequence
}

// Writer runs the transactions that change an account.
type Writer struct {
	db         *gorm.DB
	notifyUser func(userID string)
}

// NewWriter returns a Writer that calls notifyUser after each commit that advanced the sequence.
func NewWriter(db *gorm.DB, notifyUser func(userID string)) *Writer {
	return &Writer{db: db, notifyUser: notifyUser}
}

// Write runs change in a transaction that holds the lock on the user's row. The lock makes commit
// order equal to sequence order, so a pull never skips a change that commits late.
func (w *Writer) Write(ctx context.Context, userID string, change func(tx *gorm.DB, user *User) error) error {
	hasAdvanced := false
	err := w.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user User
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrDeleted
		}
		if err != nil {
			return fmt.Errorf("lock user %s: %w", userID, err)
		}
		initialSequence := user.LastSequence
		if err := change(tx, &user); err != nil {
			return err
		}
		hasAdvanced = user.LastSequence > initialSequence
		if !hasAdvanced {
			return nil
		}
		return tx.Model(&user).Update("last_sequence", user.LastSequence).Error
	})
	if err == nil && hasAdvanced {
		w.notifyUser(userID)
	}
	return err
}

// Delete erases the user and its sessions. Each of deleteDependents runs in the same transaction.
func (w *Writer) Delete(ctx context.Context, userID string, deleteDependents ...func(tx *gorm.DB, user *User) error) error {
	err := w.Write(ctx, userID, func(tx *gorm.DB, user *User) error {
		for _, deleteDependent := range deleteDependents {
			if err := deleteDependent(tx, user); err != nil {
				return err
			}
		}
		return tx.Delete(user).Error
	})
	if err == nil {
		w.notifyUser(userID)
	}
	return err
}
