package merge

import (
	"fmt"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// Mutation is a validated outbox entry.
type Mutation struct {
	Key model.Key
	// Payload is one of api's create, update and purge structs.
	Payload any
	// NullFields names the fields that the payload sets to null. Payload has nil both for these
	// and for absent fields.
	NullFields []string
}

// ReferencedKeys returns the mutated row's key and the keys of the parents that the payload names.
func (m Mutation) ReferencedKeys() []model.Key {
	return append(m.listParentKeys(), m.Key)
}

func (m Mutation) listParentKeys() []model.Key {
	var keys []model.Key
	addKey := func(entity api.Entity, id *string) {
		if id != nil {
			keys = append(keys, model.Key{Entity: entity, ID: *id})
		}
	}
	switch payload := m.Payload.(type) {
	case api.PageCreate:
		addKey(api.EntityTab, &payload.TabID)
	case api.PageUpdate:
		addKey(api.EntityTab, payload.TabID)
	case api.TaskCreate:
		addKey(api.EntityTab, &payload.TabID)
	case api.TaskUpdate:
		addKey(api.EntityTab, payload.TabID)
	case api.AttachmentCreate:
		addKey(api.EntityPage, &payload.PageID)
		addKey(api.EntityAttachment, payload.OwnerAttachmentID)
	case api.SketchDocCreate:
		addKey(api.EntityAttachment, &m.Key.ID)
	}
	return keys
}

// Apply merges one mutation into the notebook. A rejected mutation changes nothing. An accepted one
// marks its row as changed even if it had no effect, so that its sender pulls the winning values.
func (n *Notebook) Apply(mutation Mutation) *api.Rejection {
	var rejection *api.Rejection
	if row := buildRow(mutation); row != nil {
		rejection = n.createRow(row)
	} else {
		rejection = n.modifyRow(mutation)
	}
	if rejection == nil {
		n.markChanged(mutation.Key)
	}
	return rejection
}

func (n *Notebook) modifyRow(mutation Mutation) *api.Rejection {
	if tombstone := n.Tombstones[mutation.Key]; tombstone != nil {
		if update, ok := mutation.Payload.(api.PageBodyUpdate); ok {
			n.recoverBody(tombstone, update)
		}
		return nil
	}
	row := n.Rows[mutation.Key]
	if row == nil {
		return newRejection(api.RejectionCodeUnknownRow, "id must name an existing row, got %s", mutation.Key)
	}
	if rejection := n.checkParents(mutation.Key, mutation.listParentKeys()); rejection != nil {
		return rejection
	}
	if purge, ok := mutation.Payload.(api.Purge); ok {
		n.purgeRow(row, purge)
	} else {
		n.updateRow(row, mutation)
		n.indexRow(row) // A move changes the parent.
	}
	return nil
}

func (n *Notebook) checkParents(child model.Key, parents []model.Key) *api.Rejection {
	for _, parent := range parents {
		if !n.Contains(parent) {
			return newRejection(api.RejectionCodeUnknownParent, "%s must name an existing %s, got %s",
				getParentField(child.Entity, parent.Entity), parent.Entity, parent.ID)
		}
	}
	return nil
}

func getParentField(child, parent api.Entity) string {
	switch {
	case child == api.EntitySketchDoc:
		return "id"
	case parent == api.EntityAttachment:
		return "ownerAttachmentId"
	default:
		return string(parent) + "Id"
	}
}

func newRejection(code api.RejectionCode, format string, args ...any) *api.Rejection {
	return &api.Rejection{Code: code, Message: fmt.Sprintf(format, args...)}
}
