package replication

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"strings"

	"github.com/go-json-experiment/json/jsontext"
	"gorm.io/gorm"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// The limits of one pull response.
const (
	MaxPullRows  = 500
	MaxPullBytes = 2 << 20
)

// envelopeBytes is an upper bound of the JSON around the changes of a response.
const envelopeBytes = 128

// changeHeader describes a change without its content.
type changeHeader struct {
	Entity      api.Entity
	ID          string
	Sequence    int64
	TextBytes   int
	IsTombstone bool
}

var changeHeadersSQL = buildChangeHeadersSQL()

func buildChangeHeadersSQL() string {
	const filter = "WHERE user_id = @userID AND sequence > @since ORDER BY sequence LIMIT @limit"
	branches := []string{
		"(SELECT entity, id, sequence, 0 AS text_bytes, true AS is_tombstone FROM tombstones " + filter + ")",
	}
	for _, table := range tables {
		branches = append(branches, fmt.Sprintf("(SELECT '%s', id, sequence, %s, false FROM %s %s)",
			table.entity, table.sizeSQL, table.name, filter))
	}
	return strings.Join(branches, " UNION ALL ") + " ORDER BY sequence LIMIT @limit"
}

// Pull returns up to limit changes after the cursor since, read from one snapshot.
func (s *Service) Pull(ctx context.Context, userID, since string, limit int) (api.PullResponse, error) {
	var (
		latest  cursor
		headers []changeHeader
		rows    map[model.Key]model.Row
	)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if latest, err = readLatestCursor(tx, userID); err != nil {
			return err
		}
		start, err := parseCursor(since, latest)
		if err != nil || start == latest {
			return err
		}
		if headers, err = listChangeHeaders(tx, userID, start, limit); err != nil {
			return err
		}
		rows, err = findChangedRows(tx, userID, headers)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return api.PullResponse{}, fmt.Errorf("pull changes: %w", err)
	}
	return buildPullResponse(headers, rows, latest)
}

// listChangeHeaders leaves out the changes whose text alone exceeds MaxPullBytes, which bounds the
// memory of a pull.
func listChangeHeaders(tx *gorm.DB, userID string, start cursor, limit int) ([]changeHeader, error) {
	var headers []changeHeader
	arguments := map[string]any{"userID": userID, "since": start.Sequence, "limit": limit}
	if err := tx.Raw(changeHeadersSQL, arguments).Scan(&headers).Error; err != nil {
		return nil, err
	}
	totalBytes := 0
	for index, header := range headers {
		totalBytes += header.TextBytes
		if index > 0 && totalBytes > MaxPullBytes {
			return headers[:index], nil
		}
	}
	return headers, nil
}

func findChangedRows(tx *gorm.DB, userID string, headers []changeHeader) (map[model.Key]model.Row, error) {
	rowsByKey := make(map[model.Key]model.Row, len(headers))
	for _, table := range tables {
		isInTable := func(header changeHeader) bool { return header.Entity == table.entity && !header.IsTombstone }
		if !slices.ContainsFunc(headers, isInTable) {
			continue
		}
		rows, err := table.findRows(scopeToUser(tx, userID).
			Where("sequence BETWEEN ? AND ?", headers[0].Sequence, headers[len(headers)-1].Sequence))
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			rowsByKey[row.Key()] = row
		}
	}
	return rowsByKey, nil
}

// buildPullResponse encodes changes until the response would exceed MaxPullBytes, and at least one.
func buildPullResponse(headers []changeHeader, rows map[model.Key]model.Row, latest cursor) (api.PullResponse, error) {
	changes := make([]api.Change, 0, len(headers))
	end := latest
	totalBytes := envelopeBytes
	for _, header := range headers {
		key := model.Key{Entity: header.Entity, ID: header.ID}
		encoded, err := api.Encode(buildChange(key, rows[key]))
		if err != nil {
			return api.PullResponse{}, fmt.Errorf("encode %s: %w", key, err)
		}
		totalBytes += len(encoded) + len(",")
		if len(changes) > 0 && totalBytes > MaxPullBytes {
			break
		}
		changes = append(changes, jsontext.Value(encoded))
		end.Sequence = header.Sequence
	}
	return api.PullResponse{Changes: changes, Cursor: end.String(), HasMore: end != latest}, nil
}
