package replication

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"daybinder/server/internal/account"
	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

// cursor is a position in an account's change sequence.
type cursor struct {
	Epoch    string
	Sequence int64
}

func (c cursor) String() string { return fmt.Sprintf("%s.%d", c.Epoch, c.Sequence) }

// ReadLatestCursor returns the cursor at which a complete pull would end.
func (s *Service) ReadLatestCursor(ctx context.Context, userID string) (string, error) {
	latest, err := readLatestCursor(s.db.WithContext(ctx), userID)
	return latest.String(), err
}

func readLatestCursor(db *gorm.DB, userID string) (cursor, error) {
	var latest cursor
	result := db.Raw("SELECT epoch, last_sequence AS sequence FROM users, database_epoch WHERE id = ?", userID).Scan(&latest)
	if result.Error == nil && result.RowsAffected == 0 {
		return cursor{}, account.ErrDeleted
	}
	return latest, result.Error
}

// parseCursor accepts an empty value, which means the start, or a position up to latest.
func parseCursor(value string, latest cursor) (cursor, error) {
	if value == "" {
		return cursor{Epoch: latest.Epoch}, nil
	}
	epoch, digits, _ := strings.Cut(value, ".")
	sequence, err := strconv.ParseInt(digits, 10, 64)
	if err != nil || epoch != latest.Epoch || sequence < 0 || sequence > latest.Sequence {
		return cursor{}, apierr.New(api.ErrorCodeCursorInvalid,
			"since must be a cursor that this database issued for the account, got %.80q", value)
	}
	return cursor{Epoch: epoch, Sequence: sequence}, nil
}
