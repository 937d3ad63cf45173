package merge

import (
	"slices"
	"time"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// Expire erases the rows and their descendants.
func (n *Notebook) Expire(keys []model.Key) {
	for _, row := range n.listSubtrees(keys...) {
		n.eraseRow(row)
	}
}

// mergeDeletedAt runs after the other fields, so that a restore acts on the row's new ancestors.
func (n *Notebook) mergeDeletedAt(write fieldWrite, deletedAt *time.Time) {
	meta := write.row.Meta()
	if !mergeNullableField(write, "deletedAt", &meta.DeletedAt, deletedAt) {
		return
	}
	meta.DeleteReceivedAt = nil
	if deletedAt == nil {
		n.restoreRow(write.row)
	} else {
		meta.DeleteReceivedAt = &n.now
	}
}

// restoreRow takes the row and its ancestors out of Trash. It leaves their field timestamps
// unchanged: a first upload creates a Tab's pages before it sends the Tab's older delete.
func (n *Notebook) restoreRow(row model.Row) {
	for _, member := range n.listWithAncestors(row) {
		if meta := member.Meta(); meta.DeletedAt != nil {
			meta.DeletedAt, meta.DeleteReceivedAt = nil, nil
			n.markChanged(member.Key())
		}
	}
}

func (n *Notebook) isInTrash(row model.Row) bool {
	return slices.ContainsFunc(n.listWithAncestors(row), func(member model.Row) bool {
		return member.Meta().DeletedAt != nil
	})
}

// purgeRow has no effect unless root is in Trash and the device listed every row and body that the
// purge would erase.
func (n *Notebook) purgeRow(root model.Row, purge api.Purge) {
	if !n.isInTrash(root) {
		return
	}
	expectedHashes := make(map[string]*string, len(purge.ExpectedRows))
	for _, expected := range purge.ExpectedRows {
		expectedHashes[expected.ID] = expected.BodyHash
	}
	subtree := n.listSubtrees(root.Key())
	for _, row := range subtree {
		hash, isListed := expectedHashes[row.Key().ID]
		page, isPage := row.(*model.Page)
		if !isListed || (isPage && (hash == nil || *hash != page.BodyHash)) {
			return
		}
	}
	for _, row := range subtree {
		n.eraseRow(row)
	}
}

// listSubtrees returns the rows with rootKeys and their descendants.
func (n *Notebook) listSubtrees(rootKeys ...model.Key) []model.Row {
	var rows []model.Row
	isListed := map[model.Key]bool{}
	for queue := slices.Clone(rootKeys); len(queue) > 0; queue = queue[1:] {
		if key := queue[0]; !isListed[key] {
			isListed[key] = true
			rows = append(rows, n.Rows[key])
			queue = append(queue, n.listChildKeys(key)...)
		}
	}
	return rows
}

func (n *Notebook) listChildKeys(parentKey model.Key) []model.Key {
	var keys []model.Key
	for _, key := range n.childKeys[parentKey] {
		if child := n.Rows[key]; child != nil && slices.Contains(child.ParentKeys(), parentKey) {
			keys = append(keys, key)
		}
	}
	return keys
}

func (n *Notebook) eraseRow(row model.Row) {
	key := row.Key()
	tombstone := &model.Tombstone{UserID: n.userID, ID: key.ID, Entity: key.Entity}
	if page, ok := row.(*model.Page); ok {
		tombstone.PageDate = page.Date
	}
	delete(n.Rows, key)
	n.Tombstones[key] = tombstone
	n.ErasedRows = append(n.ErasedRows, row)
	n.markChanged(key)
}
