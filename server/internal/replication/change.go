package replication

import (
	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// buildChange converts a stored row to its wire form. A nil row gives a tombstone.
func buildChange(key model.Key, row model.Row) api.Change {
	switch row := row.(type) {
	case *model.Tab:
		return api.TabChange{Entity: api.TabChangeEntityTab, ID: row.ID, Row: api.TabRow{
			ID:        row.ID,
			UserID:    row.UserID,
			Name:      row.Name,
			Colour:    row.Colour,
			SortOrder: row.SortOrder,
			UpdatedAt: row.UpdatedAt,
			DeletedAt: row.DeletedAt,
		}}
	case *model.Page:
		return api.PageChange{Entity: api.PageChangeEntityPage, ID: row.ID, Row: api.PageRow{
			ID:               row.ID,
			TabID:            row.TabID,
			Date:             row.Date,
			Title:            row.Title,
			SortOrder:        row.SortOrder,
			BodyJSON:         row.BodyJSON,
			PlainText:        row.PlainText,
			Version:          row.Version,
			ConflictOfPageID: row.ConflictOfPageID,
			UpdatedAt:        row.UpdatedAt,
			DeletedAt:        row.DeletedAt,
		}}
	case *model.Task:
		return api.TaskChange{Entity: api.TaskChangeEntityTask, ID: row.ID, Row: api.TaskRow{
			ID:            row.ID,
			TabID:         row.TabID,
			PageID:        row.PageID,
			Title:         row.Title,
			Notes:         row.Notes,
			DueAt:         row.DueAt,
			AllDay:        row.AllDay,
			Priority:      row.Priority,
			SortOrder:     row.SortOrder,
			Status:        row.Status,
			CompletedAt:   row.CompletedAt,
			RecurRule:     row.RecurRule,
			RecurInterval: row.RecurInterval,
			SeriesID:      row.SeriesID,
			UpdatedAt:     row.UpdatedAt,
			DeletedAt:     row.DeletedAt,
		}}
	case *model.Attachment:
		return api.AttachmentChange{Entity: api.AttachmentChangeEntityAttachment, ID: row.ID, Row: api.AttachmentRow{
			ID:                row.ID,
			PageID:            row.PageID,
			OwnerAttachmentID: row.OwnerAttachmentID,
			Kind:              row.Kind,
			Name:              row.Name,
			Mime:              row.Mime,
			SizeBytes:         row.SizeBytes,
			DurationSec:       row.DurationSec,
			RemoteKey:         row.RemoteKey,
			CreatedAt:         row.CreatedAt,
			UpdatedAt:         row.UpdatedAt,
			DeletedAt:         row.DeletedAt,
		}}
	case *model.SketchDoc:
		return api.SketchDocChange{Entity: api.SketchDocChangeEntitySketchDoc, ID: row.ID, Row: api.SketchDocRow{
			ID:          row.ID,
			StrokesJSON: row.StrokesJSON,
			ImagesJSON:  row.ImagesJSON,
			LabelsJSON:  row.LabelsJSON,
			UpdatedAt:   row.UpdatedAt,
		}}
	default:
		return api.Tombstone{Entity: key.Entity, ID: key.ID}
	}
}
