package merge

import (
	"time"

	"github.com/google/uuid"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

const (
	conflictCopyTitle = "Conflict copy"
	bodyField         = "bodyJson"
	maxSortOrder      = 1<<53 - 1
)

// updateBody applies an edit of the stored body whatever its timestamp. For any other edit, the
// higher timestamp wins and the losing body becomes a Conflict copy.
func (n *Notebook) updateBody(page *model.Page, update api.PageBodyUpdate) {
	n.restoreRow(page)
	body := model.NewPageBody(update.BodyJSON, update.PlainText)
	storedAt := page.FieldTimestamp(bodyField)

	isConflict := update.BaseBodyHash != page.BodyHash && body.BodyHash != page.BodyHash
	if isConflict {
		if update.UpdatedAt.Before(storedAt) {
			n.insertConflictCopy(page, body, update.UpdatedAt)
			return
		}
		n.insertConflictCopy(page, page.PageBody, storedAt)
	}
	page.PageBody = body
	page.Version++
	page.AdvanceFieldTimestamp(bodyField, update.UpdatedAt)
}

// insertConflictCopy stores body as a page that follows original. A body with no text gets no copy.
func (n *Notebook) insertConflictCopy(original *model.Page, body model.PageBody, updatedAt time.Time) {
	if body.PlainText == "" {
		return
	}
	n.insertRow(&model.Page{
		RowMeta:          newRowMeta(uuid.NewString(), updatedAt),
		PageBody:         body,
		TabID:            original.TabID,
		Date:             original.Date,
		Title:            conflictCopyTitle,
		SortOrder:        min(original.SortOrder+1, maxSortOrder),
		Version:          1,
		ConflictOfPageID: &original.ID,
	})
}
