package replication

import (
	"fmt"

	"gorm.io/gorm"

	"daybinder/server/internal/account"
	"daybinder/server/internal/api"
	"daybinder/server/internal/media"
	"daybinder/server/internal/merge"
	"daybinder/server/internal/model"
)

// saveNotebook gives each changed row and tombstone a new sequence, and writes them in batches.
func saveNotebook(tx *gorm.DB, user *account.User, notebook *merge.Notebook) error {
	completeRows := map[api.Entity][]model.Row{}
	partialRows := map[api.Entity][]model.Row{}
	var tombstones []*model.Tombstone
	for _, key := range notebook.ChangedKeys {
		if tombstone := notebook.Tombstones[key]; tombstone != nil {
			tombstone.Sequence = user.AllocateSequence()
			tombstones = append(tombstones, tombstone)
			continue
		}
		row := notebook.Rows[key]
		row.Meta().Sequence = user.AllocateSequence()
		if row.Meta().IsPartial {
			partialRows[key.Entity] = append(partialRows[key.Entity], row)
		} else {
			completeRows[key.Entity] = append(completeRows[key.Entity], row)
		}
	}

	for _, table := range tables {
		if err := table.upsertRows(tx, completeRows[table.entity]); err != nil {
			return fmt.Errorf("save %s: %w", table.name, err)
		}
		if err := table.upsertRows(tx.Omit(table.largeColumns...), partialRows[table.entity]); err != nil {
			return fmt.Errorf("save partial %s: %w", table.name, err)
		}
	}
	if err := upsertRecords(tx, tombstones); err != nil {
		return fmt.Errorf("save tombstones: %w", err)
	}
	return deleteRows(tx, user.ID, notebook.ErasedRows)
}

func deleteRows(tx *gorm.DB, userID string, rows []model.Row) error {
	idsByEntity := groupIDsByEntity(listKeys(rows))
	for _, table := range tables {
		if ids := idsByEntity[table.entity]; len(ids) > 0 {
			err := tx.Exec("DELETE FROM "+table.name+" WHERE user_id = ? AND "+matchIDsSQL, userID, ids).Error
			if err != nil {
				return fmt.Errorf("delete %s: %w", table.name, err)
			}
		}
	}

	var remoteKeys []string
	for _, row := range rows {
		if attachment, ok := row.(*model.Attachment); ok && attachment.RemoteKey != nil {
			remoteKeys = append(remoteKeys, *attachment.RemoteKey)
		}
	}
	return media.ScheduleDeletions(tx, userID, remoteKeys)
}
