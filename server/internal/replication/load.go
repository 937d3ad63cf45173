package replication

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
	"daybinder/server/internal/merge"
	"daybinder/server/internal/model"
)

const matchIDsSQL = "id = ANY(?::uuid[])"

const (
	// maxReplacedBytes bounds the stored text that one push loads. The size of the request does not,
	// because a short update can replace a long body.
	maxReplacedBytes = 32 << 20
	// maxRowTextBytes is the limit of bodyJson plus that of plainText.
	maxRowTextBytes = 10 << 20
)

// loader fills a merge.Notebook. The number of queries depends on the depth of the hierarchy, not
// on the number of mutations.
type loader struct {
	// userRows is a reusable query that is restricted to one account.
	userRows *gorm.DB
	notebook *merge.Notebook
}

func newLoader(tx *gorm.DB, userID string, notebook *merge.Notebook) loader {
	return loader{userRows: scopeToUser(tx, userID), notebook: notebook}
}

func scopeToUser(tx *gorm.DB, userID string) *gorm.DB {
	return tx.Where("user_id = ?", userID).Session(&gorm.Session{})
}

// loadForMutations adds everything that merge.Notebook requires for the mutations.
func (l loader) loadForMutations(mutations []merge.Mutation) error {
	var referencedKeys, textUpdateKeys, subtreeRootKeys []model.Key
	hasPurge := false
	for _, mutation := range mutations {
		referencedKeys = append(referencedKeys, mutation.ReferencedKeys()...)
		switch payload := mutation.Payload.(type) {
		case api.PageBodyUpdate:
			textUpdateKeys = append(textUpdateKeys, mutation.Key)
		case api.TaskUpdate:
			if payload.Notes != nil {
				textUpdateKeys = append(textUpdateKeys, mutation.Key)
			}
		case api.PageUpdate:
			// The update can move the page, with its attachments, under a Tab that the batch purges.
			subtreeRootKeys = append(subtreeRootKeys, mutation.Key)
		case api.Purge:
			subtreeRootKeys = append(subtreeRootKeys, mutation.Key)
			hasPurge = true
		}
	}

	// Only an update of a large column needs the complete row.
	completeRows, err := l.loadCompleteRows(textUpdateKeys)
	if err != nil {
		return err
	}
	referencedKeys = append(referencedKeys, listParentKeys(completeRows)...)
	if err := l.loadWithAncestors(referencedKeys); err != nil {
		return err
	}
	if err := l.loadTombstones(referencedKeys); err != nil {
		return err
	}
	if hasPurge {
		if err := l.loadDescendants(subtreeRootKeys); err != nil {
			return err
		}
	}
	if hasPurge || len(l.notebook.Tombstones) > 0 {
		_, err := l.loadPartialRows(tabTable, "name = ? AND deleted_at IS NULL", merge.RecoveredTabName)
		return err
	}
	return nil
}

func (l loader) loadCompleteRows(keys []model.Key) ([]model.Row, error) {
	var allRows []model.Row
	idsByEntity := groupIDsByEntity(keys)
	for _, table := range tables {
		ids := idsByEntity[table.entity]
		if len(ids) == 0 {
			continue
		}
		if err := l.checkStoredBytes(table, ids); err != nil {
			return nil, err
		}
		rows, err := l.loadRows(table, l.userRows.Where(matchIDsSQL, ids))
		if err != nil {
			return nil, err
		}
		allRows = append(allRows, rows...)
	}
	return allRows, nil
}

// checkStoredBytes returns payload_too_large, which makes the app halve its batch.
func (l loader) checkStoredBytes(table table, ids uuidArray) error {
	if len(ids)*maxRowTextBytes <= maxReplacedBytes {
		return nil
	}
	var storedBytes int64
	err := l.userRows.Table(table.name).Where(matchIDsSQL, ids).Select("coalesce(sum(" + table.sizeSQL + "), 0)").Scan(&storedBytes).Error
	if err != nil {
		return fmt.Errorf("measure %s: %w", table.name, err)
	}
	if storedBytes > maxReplacedBytes {
		return apierr.New(api.ErrorCodePayloadTooLarge, "mutations must replace at most %d bytes of stored %s, got %d",
			maxReplacedBytes, table.name, storedBytes)
	}
	return nil
}

func (l loader) loadWithAncestors(keys []model.Key) error {
	for len(keys) > 0 {
		missingIDs := groupIDsByEntity(l.listMissingKeys(keys))
		keys = nil
		for _, table := range tables {
			if ids := missingIDs[table.entity]; len(ids) > 0 {
				rows, err := l.loadPartialRows(table, matchIDsSQL, ids)
				if err != nil {
					return err
				}
				keys = append(keys, listParentKeys(rows)...)
			}
		}
	}
	return nil
}

func (l loader) loadDescendants(keys []model.Key) error {
	for len(keys) > 0 {
		parentIDs := groupIDsByEntity(keys)
		keys = nil
		for _, table := range tables {
			for entity, column := range table.parentColumns {
				if len(parentIDs[entity]) == 0 {
					continue
				}
				rows, err := l.loadPartialRows(table, column+" = ANY(?::uuid[])", parentIDs[entity])
				if err != nil {
					return err
				}
				keys = append(keys, listKeys(rows)...)
			}
		}
	}
	return nil
}

func (l loader) loadTombstones(keys []model.Key) error {
	var ids uuidArray
	for _, key := range l.listMissingKeys(keys) {
		ids = append(ids, key.ID)
	}
	if len(ids) == 0 {
		return nil
	}
	var tombstones []*model.Tombstone
	if err := l.userRows.Where(matchIDsSQL, ids).Find(&tombstones).Error; err != nil {
		return fmt.Errorf("load tombstones: %w", err)
	}
	for _, tombstone := range tombstones {
		l.notebook.Tombstones[tombstone.Key()] = tombstone
	}
	return nil
}

func (l loader) loadPartialRows(table table, condition string, argument any) ([]model.Row, error) {
	rows, err := l.loadRows(table, l.userRows.Omit(table.largeColumns...).Where(condition, argument))
	for _, row := range rows {
		row.Meta().IsPartial = len(table.largeColumns) > 0
	}
	return rows, err
}

// loadRows returns the result of query, and adds the rows that the notebook does not hold yet.
func (l loader) loadRows(table table, query *gorm.DB) ([]model.Row, error) {
	rows, err := table.findRows(query)
	if err != nil {
		return nil, fmt.Errorf("load %s: %w", table.name, err)
	}
	for _, row := range rows {
		if !l.notebook.Contains(row.Key()) {
			l.notebook.AddRow(row)
		}
	}
	return rows, nil
}

func (l loader) listMissingKeys(keys []model.Key) []model.Key {
	return slices.DeleteFunc(slices.Clone(keys), l.notebook.Contains)
}

func listParentKeys(rows []model.Row) []model.Key {
	var keys []model.Key
	for _, row := range rows {
		keys = append(keys, row.ParentKeys()...)
	}
	return keys
}
