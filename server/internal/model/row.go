// Package model defines the stored form of an account's notebook.
package model

import (
	"time"

	"daybinder/server/internal/api"
)

// Key identifies a row within an account. A sketchDoc has the same ID as its attachment.
type Key struct {
	Entity api.Entity
	ID     string
}

func (k Key) String() string { return string(k.Entity) + " " + k.ID }

// Row is a Tab, Page, Task, Attachment or SketchDoc.
type Row interface {
	Key() Key
	Meta() *RowMeta
	// ParentKeys lists the rows that this row directly descends from.
	ParentKeys() []Key
}

// RowMeta holds the columns that all entities share.
type RowMeta struct {
	UserID string `gorm:"primaryKey"`
	ID     string `gorm:"primaryKey"`
	// Sequence is the position of the row's latest change in the account's change sequence.
	Sequence int64
	// UpdatedAt is the highest field timestamp.
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	// InitialUpdatedAt is the timestamp of each field that FieldTimestamps lacks.
	InitialUpdatedAt time.Time
	FieldTimestamps  map[string]time.Time `gorm:"serializer:json"`
	DeletedAt        *time.Time
	// DeleteReceivedAt is the server's time of the delete. Trash expiry counts from it.
	DeleteReceivedAt *time.Time
	// IsPartial marks a row that was loaded without its large columns.
	IsPartial bool `gorm:"-"`
}

// Meta implements Row for the structs that embed RowMeta.
func (m *RowMeta) Meta() *RowMeta { return m }

// FieldTimestamp returns the highest updatedAt with which the field was written.
func (m *RowMeta) FieldTimestamp(field string) time.Time {
	if timestamp, ok := m.FieldTimestamps[field]; ok {
		return timestamp
	}
	return m.InitialUpdatedAt
}

// AdvanceFieldTimestamp records a write of the field at updatedAt. It returns false, and records
// nothing, if the field has a later timestamp.
func (m *RowMeta) AdvanceFieldTimestamp(field string, updatedAt time.Time) bool {
	if updatedAt.Before(m.FieldTimestamp(field)) {
		return false
	}
	if m.FieldTimestamps == nil {
		m.FieldTimestamps = map[string]time.Time{}
	}
	m.FieldTimestamps[field] = updatedAt.UTC()
	if updatedAt.After(m.UpdatedAt) {
		m.UpdatedAt = updatedAt
	}
	return true
}

// Tombstone is what remains of a purged row.
type Tombstone struct {
	UserID   string     `gorm:"primaryKey"`
	ID       string     `gorm:"primaryKey"`
	Entity   api.Entity `gorm:"primaryKey"`
	Sequence int64
	// PageDate is the date of a purged page, and empty for other entities.
	PageDate string
}

// Key returns the key of the purged row.
func (t *Tombstone) Key() Key { return Key{t.Entity, t.ID} }
