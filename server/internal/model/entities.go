package model

import (
	"crypto/sha256"
	"encoding/hex"
	"time"

	"daybinder/server/internal/api"
)

// Tab is the root of the hierarchy.
type Tab struct {
	RowMeta
	Name      string
	Colour    string
	SortOrder int64
}

// Page is a dated note in a Tab.
type Page struct {
	RowMeta
	PageBody
	TabID     string
	Date      string
	Title     string
	SortOrder int64
	// Version counts the body writes, the create included.
	Version          int
	ConflictOfPageID *string
}

// PageBody holds the columns that a body write replaces together.
type PageBody struct {
	BodyJSON  string
	PlainText string
	BodyHash  string
}

// NewPageBody returns a body with the hex SHA-256 of bodyJSON.
func NewPageBody(bodyJSON, plainText string) PageBody {
	hash := sha256.Sum256([]byte(bodyJSON))
	return PageBody{BodyJSON: bodyJSON, PlainText: plainText, BodyHash: hex.EncodeToString(hash[:])}
}

// Task belongs to a Tab. Its PageID is a link that may dangle.
type Task struct {
	RowMeta
	TabID         string
	PageID        *string
	Title         string
	Notes         string
	DueAt         *time.Time
	AllDay        bool
	Priority      api.Priority
	SortOrder     int64
	Status        api.TaskStatus
	CompletedAt   *time.Time
	RecurRule     api.RecurRule
	RecurInterval int
	SeriesID      *string
}

// Attachment describes a file on a page, or a photo on the sketch OwnerAttachmentID.
type Attachment struct {
	RowMeta
	PageID            string
	OwnerAttachmentID *string
	Kind              api.AttachmentKind
	Name              string
	Mime              string
	SizeBytes         int64
	DurationSec       *int32
	CreatedAt         time.Time `gorm:"autoCreateTime:false"`
	// RemoteKey is nil until the file is uploaded.
	RemoteKey *string
}

// SketchDoc is the editable form of a sketch. It is immutable, and in Trash only through its
// attachment.
type SketchDoc struct {
	RowMeta
	StrokesJSON string
	ImagesJSON  string
	LabelsJSON  string
}

// Key implements Row.
func (t *Tab) Key() Key { return Key{api.EntityTab, t.ID} }

// Key implements Row.
func (p *Page) Key() Key { return Key{api.EntityPage, p.ID} }

// Key implements Row.
func (t *Task) Key() Key { return Key{api.EntityTask, t.ID} }

// Key implements Row.
func (a *Attachment) Key() Key { return Key{api.EntityAttachment, a.ID} }

// Key implements Row.
func (s *SketchDoc) Key() Key { return Key{api.EntitySketchDoc, s.ID} }

// ParentKeys implements Row.
func (t *Tab) ParentKeys() []Key { return nil }

// ParentKeys implements Row.
func (p *Page) ParentKeys() []Key { return []Key{{api.EntityTab, p.TabID}} }

// ParentKeys implements Row.
func (t *Task) ParentKeys() []Key { return []Key{{api.EntityTab, t.TabID}} }

// ParentKeys implements Row.
func (a *Attachment) ParentKeys() []Key {
	keys := []Key{{api.EntityPage, a.PageID}}
	if a.OwnerAttachmentID != nil {
		keys = append(keys, Key{api.EntityAttachment, *a.OwnerAttachmentID})
	}
	return keys
}

// ParentKeys implements Row.
func (s *SketchDoc) ParentKeys() []Key { return []Key{{api.EntityAttachment, s.ID}} }
