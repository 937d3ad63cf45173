package app_test

import (
	"crypto/sha256"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

const (
	ownerEmail = "owner@example.com"
	otherEmail = "other@example.com"
	day        = 24 * time.Hour
)

type (
	fields   = map[string]any
	mutation = testserver.Mutation
)

// buildTime returns a device's time. Every create is at second 0.
func buildTime(second int) time.Time {
	return time.Date(2027, time.March, 8, 9, 0, second, 0, time.UTC)
}

func buildBody(text string) string {
	return fmt.Sprintf(`{"type":"doc","content":[{"type":"paragraph","content":[{"type":"text","text":%q}]}]}`, text)
}

func hashBody(text string) string { return fmt.Sprintf("%x", sha256.Sum256([]byte(buildBody(text)))) }

func buildCreate(entity api.Entity, payload fields) mutation {
	payload["updatedAt"] = buildTime(0)
	return mutation{MutationID: uuid.NewString(), Entity: entity, ID: uuid.NewString(), Op: "create", Payload: payload}
}

func buildTab() mutation {
	return buildCreate(api.EntityTab, fields{"name": "Work", "colour": "#2563eb", "sortOrder": 1024})
}

func buildPage(tab mutation, text string) mutation {
	return buildCreate(api.EntityPage, fields{
		"tabId": tab.ID, "date": "2027-03-08", "title": "Meeting", "sortOrder": 1024,
		"bodyJson": buildBody(text), "plainText": text,
	})
}

func buildTask(tab mutation) mutation {
	return buildCreate(api.EntityTask, fields{
		"tabId": tab.ID, "title": "Call", "notes": "", "allDay": false, "priority": "none",
		"sortOrder": 1024, "status": "open", "recurRule": "none", "recurInterval": 1,
	})
}

func buildAttachment(page mutation, sizeBytes int) mutation {
	return buildCreate(api.EntityAttachment, fields{
		"pageId": page.ID, "kind": "file", "name": "Plan.pdf", "mime": "application/pdf",
		"sizeBytes": sizeBytes, "createdAt": buildTime(0),
	})
}

func buildSketch(page mutation) mutation {
	return overrideFields(buildAttachment(page, 1), fields{"kind": "sketch"})
}

func buildSketchPhoto(page, sketch mutation) mutation {
	return overrideFields(buildAttachment(page, 1), fields{"kind": "photo", "ownerAttachmentId": sketch.ID})
}

func buildSketchDoc(sketch mutation) mutation {
	sketchDoc := buildCreate(api.EntitySketchDoc, fields{"strokesJson": "[1]", "imagesJson": "[2]", "labelsJson": "[3]"})
	sketchDoc.ID = sketch.ID
	return sketchDoc
}

// overrideFields returns a new mutation of the same row.
func overrideFields(original mutation, overrides fields) mutation {
	payload := maps.Clone(original.Payload)
	maps.Copy(payload, overrides)
	return buildMutation(original, original.Op, payload)
}

func buildMutation(row mutation, op string, payload fields) mutation {
	return mutation{MutationID: uuid.NewString(), Entity: row.Entity, ID: row.ID, Op: op, Payload: payload}
}

func buildUpdate(row mutation, second int, changes fields) mutation {
	return overrideFields(buildMutation(row, "update", changes), fields{"updatedAt": buildTime(second)})
}

func buildEdit(page mutation, second int, baseText, text string) mutation {
	return buildUpdate(page, second, fields{"baseBodyHash": hashBody(baseText), "bodyJson": buildBody(text), "plainText": text})
}

func buildDelete(row mutation, second int) mutation {
	return buildUpdate(row, second, fields{"deletedAt": buildTime(second)})
}

func buildRestore(row mutation, second int) mutation {
	return buildUpdate(row, second, fields{"deletedAt": nil})
}

// buildPurge lists root and descendants, with the body that each page was created with.
func buildPurge(root mutation, descendants ...mutation) mutation {
	expectedRows := make([]fields, len(descendants)+1)
	for index, row := range append(descendants, root) {
		expectedRows[index] = fields{"id": row.ID}
		if text, isPage := row.Payload["plainText"].(string); isPage {
			expectedRows[index]["bodyHash"] = hashBody(text)
		}
	}
	return buildMutation(root, "purge", fields{"expectedRows": expectedRows})
}
