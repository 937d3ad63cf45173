package merge

import (
	"slices"

	"github.com/google/uuid"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// RecoveredTabName names the Tab that receives writes to purged rows.
const RecoveredTabName = "Recovered"

const (
	recoveredTabColour = "#475569"
	recoveryPageTitle  = "Recovered attachments"
)

// recoverBody keeps an edit of a purged page as a Conflict copy in the Recovered Tab.
func (n *Notebook) recoverBody(tombstone *model.Tombstone, update api.PageBodyUpdate) {
	if update.PlainText == "" {
		return
	}
	original := &model.Page{
		RowMeta:   model.RowMeta{ID: tombstone.ID},
		TabID:     n.ensureRecoveredTab(),
		Date:      tombstone.PageDate,
		SortOrder: update.UpdatedAt.UnixMilli(),
	}
	n.insertConflictCopy(original, model.NewPageBody(update.BodyJSON, update.PlainText), update.UpdatedAt)
}

// resolveTabID returns the Tab for a new page or task.
func (n *Notebook) resolveTabID(tabID string) string {
	if n.isPurgedTab(&tabID) {
		return n.ensureRecoveredTab()
	}
	return tabID
}

// resolveAttachmentParents moves a new attachment with a purged parent to a recovery page.
func (n *Notebook) resolveAttachmentParents(attachment *model.Attachment) {
	pageKey := model.Key{Entity: api.EntityPage, ID: attachment.PageID}
	parentKey := pageKey
	if attachment.OwnerAttachmentID != nil {
		parentKey = model.Key{Entity: api.EntityAttachment, ID: *attachment.OwnerAttachmentID}
	}
	if sketch, ok := n.Rows[parentKey].(*model.Attachment); ok {
		// The sketch itself may be on a recovery page.
		attachment.PageID = sketch.PageID
	} else if n.isPurged(parentKey) {
		attachment.OwnerAttachmentID = nil
		attachment.PageID = n.ensureRecoveryPage(parentKey, n.getPageDate(pageKey))
	}
}

func (n *Notebook) getPageDate(key model.Key) string {
	if page, ok := n.Rows[key].(*model.Page); ok {
		return page.Date
	}
	return n.Tombstones[key].PageDate
}

// ensureRecoveryPage returns the id of the page that replaces purgedParent in this batch.
func (n *Notebook) ensureRecoveryPage(purgedParent model.Key, date string) string {
	if key := n.recoveryPageKeys[purgedParent]; n.Rows[key] != nil {
		return key.ID
	}
	page := &model.Page{
		RowMeta:   newRowMeta(uuid.NewString(), n.now),
		PageBody:  model.NewPageBody(`{"type":"doc","content":[{"type":"paragraph"}]}`, ""),
		TabID:     n.ensureRecoveredTab(),
		Date:      date,
		Title:     recoveryPageTitle,
		SortOrder: n.now.UnixMilli(),
		Version:   1,
	}
	n.insertRow(page)
	n.recoveryPageKeys[purgedParent] = page.Key()
	return page.ID
}

// ensureRecoveredTab returns the id of a live Tab named RecoveredTabName, creating one if needed.
func (n *Notebook) ensureRecoveredTab() string {
	var tabIDs []string
	for _, row := range n.Rows {
		if tab, ok := row.(*model.Tab); ok && tab.Name == RecoveredTabName && tab.DeletedAt == nil {
			tabIDs = append(tabIDs, tab.ID)
		}
	}
	if len(tabIDs) > 0 {
		return slices.Min(tabIDs)
	}
	tab := &model.Tab{
		RowMeta: newRowMeta(uuid.NewString(), n.now),
		Name:    RecoveredTabName,
		Colour:  recoveredTabColour,
		// Sorts after the app's own Tabs without loading them.
		SortOrder: n.now.UnixMilli(),
	}
	n.insertRow(tab)
	return tab.ID
}
