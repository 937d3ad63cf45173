// Package replication stores what devices push and serves what they pull. The merge package decides
// the outcome of each mutation; this package loads and saves the rows for it.
package replication

import (
	"time"

	"gorm.io/gorm"

	"daybinder/server/internal/account"
)

// Service implements push, pull and Trash expiry.
type Service struct {
	db       *gorm.DB
	accounts *account.Writer
	now      func() time.Time
}

// NewService returns a Service that reads the time from now.
func NewService(db *gorm.DB, accounts *account.Writer, now func() time.Time) *Service {
	return &Service{db: db, accounts: accounts, now: now}
}

// DeleteAccountRows deletes the user's rows, tombstones and mutation ids.
func DeleteAccountRows(tx *gorm.DB, user *account.User) error {
	tableNames := []string{"tombstones", "applied_mutations"}
	for _, table := range tables {
		tableNames = append(tableNames, table.name)
	}
	for _, name := range tableNames {
		if err := tx.Exec("DELETE FROM "+name+" WHERE user_id = ?", user.ID).Error; err != nil {
			return err
		}
	}
	return nil
}
