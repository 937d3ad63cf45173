package merge

import (
	"slices"
	"time"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// fieldWrite is what the fields of one update have in common.
type fieldWrite struct {
	row        model.Row
	updatedAt  time.Time
	nullFields []string
}

// mergeField stores value in target, unless value is absent or the field has a later timestamp.
// It reports whether it stored the value.
func mergeField[T any](write fieldWrite, field string, target, value *T) bool {
	if value == nil || !write.row.Meta().AdvanceFieldTimestamp(field, write.updatedAt) {
		return false
	}
	*target = *value
	return true
}

func mergeNullableField[T any](write fieldWrite, field string, target **T, value *T) bool {
	isPresent := value != nil || slices.Contains(write.nullFields, field)
	return isPresent && mergeField(write, field, target, &value)
}

// updateRow requires that the payload's type belongs to the row's entity.
func (n *Notebook) updateRow(row model.Row, mutation Mutation) {
	newWrite := func(updatedAt time.Time) fieldWrite {
		return fieldWrite{row: row, updatedAt: updatedAt, nullFields: mutation.NullFields}
	}
	switch update := mutation.Payload.(type) {
	case api.TabUpdate:
		n.updateTab(row.(*model.Tab), update, newWrite(update.UpdatedAt))
	case api.PageUpdate:
		n.updatePage(row.(*model.Page), update, newWrite(update.UpdatedAt))
	case api.PageBodyUpdate:
		n.updateBody(row.(*model.Page), update)
	case api.TaskUpdate:
		n.updateTask(row.(*model.Task), update, newWrite(update.UpdatedAt))
	case api.AttachmentUpdate:
		n.updateAttachment(row.(*model.Attachment), update, newWrite(update.UpdatedAt))
	}
}

func (n *Notebook) updateTab(tab *model.Tab, update api.TabUpdate, write fieldWrite) {
	mergeField(write, "name", &tab.Name, update.Name)
	mergeField(write, "colour", &tab.Colour, update.Colour)
	mergeField(write, "sortOrder", &tab.SortOrder, update.SortOrder)
	n.mergeDeletedAt(write, update.DeletedAt)
}

func (n *Notebook) updatePage(page *model.Page, update api.PageUpdate, write fieldWrite) {
	// A move sets the Tab, the date and the position there, so none applies without the Tab.
	if !n.isPurgedTab(update.TabID) {
		mergeField(write, "tabId", &page.TabID, update.TabID)
		mergeField(write, "date", &page.Date, update.Date)
		mergeField(write, "sortOrder", &page.SortOrder, update.SortOrder)
	}
	mergeField(write, "title", &page.Title, update.Title)
	n.mergeDeletedAt(write, update.DeletedAt)
}

// updateTask keeps coupled fields consistent because they always arrive, and so win, together.
func (n *Notebook) updateTask(task *model.Task, update api.TaskUpdate, write fieldWrite) {
	if !n.isPurgedTab(update.TabID) {
		mergeField(write, "tabId", &task.TabID, update.TabID)
	}
	mergeNullableField(write, "pageId", &task.PageID, update.PageID)
	mergeField(write, "title", &task.Title, update.Title)
	mergeField(write, "notes", &task.Notes, update.Notes)
	mergeNullableField(write, "dueAt", &task.DueAt, update.DueAt)
	mergeField(write, "allDay", &task.AllDay, update.AllDay)
	mergeField(write, "priority", &task.Priority, update.Priority)
	mergeField(write, "sortOrder", &task.SortOrder, update.SortOrder)
	mergeField(write, "status", &task.Status, update.Status)
	mergeNullableField(write, "completedAt", &task.CompletedAt, update.CompletedAt)
	mergeField(write, "recurRule", &task.RecurRule, update.RecurRule)
	mergeField(write, "recurInterval", &task.RecurInterval, update.RecurInterval)
	mergeNullableField(write, "seriesId", &task.SeriesID, update.SeriesID)
	n.mergeDeletedAt(write, update.DeletedAt)
}

func (n *Notebook) updateAttachment(attachment *model.Attachment, update api.AttachmentUpdate, write fieldWrite) {
	mergeField(write, "name", &attachment.Name, update.Name)
	n.mergeDeletedAt(write, update.DeletedAt)
}

func (n *Notebook) isPurgedTab(tabID *string) bool {
	return tabID != nil && n.isPurged(model.Key{Entity: api.EntityTab, ID: *tabID})
}
