// Package merge holds the rules that apply mutations to a notebook. It works on rows in memory and
// does no I/O. docs/protocol.md states the rules.
package merge

import (
	"time"

	"daybinder/server/internal/model"
)

// Notebook is the part of one account's rows that a batch of mutations can read or write.
//
// Before Apply, the caller adds the row or tombstone of each Mutation.ReferencedKeys and the
// ancestors of those rows. For a batch with a purge it also adds the descendants of the purged rows
// and updated pages, and for a batch with a purge or a tombstone, the live Tabs named RecoveredTabName.
type Notebook struct {
	Rows       map[model.Key]model.Row
	Tombstones map[model.Key]*model.Tombstone
	// ChangedKeys lists the rows and tombstones that need a new sequence, in order of first change.
	ChangedKeys []model.Key
	// ErasedRows lists the rows that tombstones replaced.
	ErasedRows []model.Row

	userID    string
	now       time.Time
	isChanged map[model.Key]bool
	// childKeys maps a row to its current and former children, so that a purge visits only its subtree.
	childKeys map[model.Key][]model.Key
	// recoveryPageKeys maps a purged parent to the page that receives its new attachments.
	recoveryPageKeys map[model.Key]model.Key
}

// NewNotebook returns an empty Notebook. now is the server's time of receipt.
func NewNotebook(userID string, now time.Time) *Notebook {
	return &Notebook{
		Rows:       map[model.Key]model.Row{},
		Tombstones: map[model.Key]*model.Tombstone{},
		userID:     userID,
		// The app echoes timestamps in milliseconds, so the rows created here must not be finer.
		now:              now.Truncate(time.Millisecond),
		isChanged:        map[model.Key]bool{},
		childKeys:        map[model.Key][]model.Key{},
		recoveryPageKeys: map[model.Key]model.Key{},
	}
}

// AddRow adds a stored row.
func (n *Notebook) AddRow(row model.Row) {
	n.Rows[row.Key()] = row
	n.indexRow(row)
}

func (n *Notebook) indexRow(row model.Row) {
	for _, parentKey := range row.ParentKeys() {
		n.childKeys[parentKey] = append(n.childKeys[parentKey], row.Key())
	}
}

// Contains reports whether the notebook has a row or a tombstone with the key.
func (n *Notebook) Contains(key model.Key) bool {
	return n.Rows[key] != nil || n.isPurged(key)
}

func (n *Notebook) isPurged(key model.Key) bool { return n.Tombstones[key] != nil }

func (n *Notebook) markChanged(key model.Key) {
	if !n.isChanged[key] {
		n.isChanged[key] = true
		n.ChangedKeys = append(n.ChangedKeys, key)
	}
}

// insertRow adds a live row and restores its ancestors from Trash.
func (n *Notebook) insertRow(row model.Row) {
	row.Meta().UserID = n.userID
	n.AddRow(row)
	n.restoreRow(row)
	n.markChanged(row.Key())
}

// listWithAncestors returns the row and its ancestors.
func (n *Notebook) listWithAncestors(row model.Row) []model.Row {
	rows := []model.Row{row}
	for _, key := range row.ParentKeys() {
		if parent := n.Rows[key]; parent != nil {
			rows = append(rows, n.listWithAncestors(parent)...)
		}
	}
	return rows
}

func newRowMeta(id string, updatedAt time.Time) model.RowMeta {
	return model.RowMeta{ID: id, UpdatedAt: updatedAt, InitialUpdatedAt: updatedAt}
}
