package merge

import (
	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// createRow has no effect if the row's id exists or is purged.
func (n *Notebook) createRow(row model.Row) *api.Rejection {
	if n.Contains(row.Key()) {
		return nil
	}
	if rejection := n.checkParents(row.Key(), row.ParentKeys()); rejection != nil {
		return rejection
	}
	if rejection := n.checkSketchParent(row); rejection != nil {
		return rejection
	}
	switch row := row.(type) {
	case *model.Page:
		row.TabID = n.resolveTabID(row.TabID)
	case *model.Task:
		row.TabID = n.resolveTabID(row.TabID)
	case *model.Attachment:
		n.resolveAttachmentParents(row)
	case *model.SketchDoc:
		if n.isPurged(model.Key{Entity: api.EntityAttachment, ID: row.ID}) {
			n.eraseRow(row)
			return nil
		}
	}
	n.insertRow(row)
	return nil
}

// checkSketchParent bounds the depth of the hierarchy: of all attachments, only a sketch that is
// directly on a page has children.
func (n *Notebook) checkSketchParent(row model.Row) *api.Rejection {
	for _, key := range row.ParentKeys() {
		parent, isAttachment := n.Rows[key].(*model.Attachment)
		if isAttachment && (parent.Kind != api.AttachmentKindSketch || parent.OwnerAttachmentID != nil) {
			return newRejection(api.RejectionCodeInvalid, "%s must name a sketch that has no owner, got %s %s",
				getParentField(row.Key().Entity, key.Entity), parent.Kind, parent.ID)
		}
	}
	return nil
}

// buildRow returns the row that a create describes, and nil for an update or a purge.
func buildRow(mutation Mutation) model.Row {
	id := mutation.Key.ID
	switch payload := mutation.Payload.(type) {
	case api.TabCreate:
		return &model.Tab{
			RowMeta:   newRowMeta(id, payload.UpdatedAt),
			Name:      payload.Name,
			Colour:    payload.Colour,
			SortOrder: payload.SortOrder,
		}
	case api.PageCreate:
		return &model.Page{
			RowMeta:   newRowMeta(id, payload.UpdatedAt),
			PageBody:  model.NewPageBody(payload.BodyJSON, payload.PlainText),
			TabID:     payload.TabID,
			Date:      payload.Date,
			Title:     payload.Title,
			SortOrder: payload.SortOrder,
			Version:   1,
		}
	case api.TaskCreate:
		return &model.Task{
			RowMeta:       newRowMeta(id, payload.UpdatedAt),
			TabID:         payload.TabID,
			PageID:        payload.PageID,
			Title:         payload.Title,
			Notes:         payload.Notes,
			DueAt:         payload.DueAt,
			AllDay:        payload.AllDay,
			Priority:      payload.Priority,
			SortOrder:     payload.SortOrder,
			Status:        payload.Status,
			CompletedAt:   payload.CompletedAt,
			RecurRule:     payload.RecurRule,
			RecurInterval: payload.RecurInterval,
			SeriesID:      payload.SeriesID,
		}
	case api.AttachmentCreate:
		return &model.Attachment{
			RowMeta:           newRowMeta(id, payload.UpdatedAt),
			PageID:            payload.PageID,
			OwnerAttachmentID: payload.OwnerAttachmentID,
			Kind:              payload.Kind,
			Name:              payload.Name,
			Mime:              payload.Mime,
			SizeBytes:         payload.SizeBytes,
			DurationSec:       payload.DurationSec,
			CreatedAt:         payload.CreatedAt,
		}
	case api.SketchDocCreate:
		return &model.SketchDoc{
			RowMeta:     newRowMeta(id, payload.UpdatedAt),
			StrokesJSON: payload.StrokesJSON,
			ImagesJSON:  payload.ImagesJSON,
			LabelsJSON:  payload.LabelsJSON,
		}
	default:
		return nil
	}
}
