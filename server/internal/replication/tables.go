package replication

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// table describes the storage of one entity.
type table struct {
	rowStore
	entity api.Entity
	name   string
	// parentColumns maps each parent entity to the column that holds the parent's id.
	parentColumns map[api.Entity]string
	// largeColumns are left out of a partial row.
	largeColumns []string
	// sizeSQL computes the bytes of a row's long text without reading the text.
	sizeSQL string
}

var (
	tabTable = table{
		rowStore: typedStore[*model.Tab]{},
		entity:   api.EntityTab,
		name:     "tabs",
		sizeSQL:  "0",
	}
	pageTable = table{
		rowStore:      typedStore[*model.Page]{},
		entity:        api.EntityPage,
		name:          "pages",
		parentColumns: map[api.Entity]string{api.EntityTab: "tab_id"},
		largeColumns:  []string{"body_json", "plain_text"},
		sizeSQL:       "octet_length(body_json) + octet_length(plain_text)",
	}
	taskTable = table{
		rowStore:      typedStore[*model.Task]{},
		entity:        api.EntityTask,
		name:          "tasks",
		parentColumns: map[api.Entity]string{api.EntityTab: "tab_id"},
		largeColumns:  []string{"notes"},
		sizeSQL:       "octet_length(notes)",
	}
	attachmentTable = table{
		rowStore:      typedStore[*model.Attachment]{},
		entity:        api.EntityAttachment,
		name:          "attachments",
		parentColumns: map[api.Entity]string{api.EntityPage: "page_id", api.EntityAttachment: "owner_attachment_id"},
		sizeSQL:       "0",
	}
	sketchDocTable = table{
		rowStore:      typedStore[*model.SketchDoc]{},
		entity:        api.EntitySketchDoc,
		name:          "sketch_docs",
		parentColumns: map[api.Entity]string{api.EntityAttachment: "id"},
		largeColumns:  []string{"strokes_json", "images_json", "labels_json"},
		sizeSQL:       "octet_length(strokes_json) + octet_length(images_json) + octet_length(labels_json)",
	}

	tables = []table{tabTable, pageTable, taskTable, attachmentTable, sketchDocTable}
)

// rowStore converts between model.Row and the concrete slices that GORM needs.
type rowStore interface {
	findRows(query *gorm.DB) ([]model.Row, error)
	upsertRows(tx *gorm.DB, rows []model.Row) error
}

type typedStore[T model.Row] struct{}

func (typedStore[T]) findRows(query *gorm.DB) ([]model.Row, error) {
	var records []T
	if err := query.Find(&records).Error; err != nil {
		return nil, err
	}
	rows := make([]model.Row, len(records))
	for index, record := range records {
		rows[index] = record
	}
	return rows, nil
}

func (typedStore[T]) upsertRows(tx *gorm.DB, rows []model.Row) error {
	records := make([]T, len(rows))
	for index, row := range rows {
		records[index] = row.(T)
	}
	return upsertRecords(tx, records)
}

func upsertRecords[T any](tx *gorm.DB, records []T) error {
	if len(records) == 0 {
		return nil
	}
	// The caller's transaction makes the savepoint around several batches redundant.
	session := tx.Session(&gorm.Session{DisableNestedTransaction: true})
	return session.Clauses(clause.OnConflict{UpdateAll: true}).Create(records).Error
}
