package replication_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/apierr"
	"daybinder/server/internal/merge"
	"daybinder/server/internal/replication"
	"daybinder/server/internal/testserver"
)

const (
	rowID     = "6f1c2a34-5b6d-4e7f-8a9b-0c1d2e3f4a5b"
	updatedAt = `"updatedAt":"2027-03-08T09:00:00.000Z"`
)

func buildMutationJSON(entity, op, payloadFields string) string {
	return fmt.Sprintf(`{"mutationId":%q,"entity":%q,"id":%q,"op":%q,"payload":{%s}}`, rowID, entity, rowID, op, payloadFields)
}

func buildUpdateJSON(entity, changedFields string) string {
	return buildMutationJSON(entity, "update", changedFields+","+updatedAt)
}

func buildPushJSON(mutations ...string) []byte {
	return []byte(`{"mutations":[` + strings.Join(mutations, ",") + `]}`)
}

// invalidMutations maps the expected message to the mutation that causes it.
var invalidMutations = map[string]string{
	`mutationId must be a lower-case UUID, got ""`: `null`,
	`id must be a lower-case UUID, got "1"`:        `{"mutationId":"` + rowID + `","id":"1"}`,

	`entity must be one of tab, page, task, attachment, sketchDoc, got "note"`: buildUpdateJSON("note", `"a":1`),
	`op must be an operation of sketchDoc, got "update"`:                       buildUpdateJSON("sketchDoc", `"a":1`),

	`payload.updatedAt is required`:                                buildMutationJSON("tab", "update", `"name":"Work"`),
	`payload.name must not be null, got null`:                      buildUpdateJSON("tab", `"name":null`),
	`payload.name must be a string of valid Unicode, got 7`:        buildUpdateJSON("tab", `"name":7`),
	`payload.name must be a string of valid Unicode, got "\ud800"`: buildUpdateJSON("tab", `"name":"\ud800"`),
	"payload.name must be a string of valid Unicode, got \"\xff\"": buildUpdateJSON("tab", "\"name\":\"\xff\""),
	`payload.name must not contain U+0000, got "\u0000"`:           buildUpdateJSON("tab", `"name":"\u0000"`),
	`payload.name must be at least 1 code points long, got ""`:     buildUpdateJSON("tab", `"name":""`),
	`payload.colour must be a colour as #rrggbb, got "blue"`:       buildUpdateJSON("tab", `"colour":"blue"`),
	`payload.sortOrder must be a 64-bit integer, got 1.5`:          buildUpdateJSON("tab", `"sortOrder":1.5`),
	`payload.deletedAt must be an RFC 3339 timestamp, got "today"`: buildUpdateJSON("tab", `"deletedAt":"today"`),
	`payload.date must be a date as YYYY-MM-DD, got "2027-02-29"`:  buildUpdateJSON("page", `"date":"2027-02-29"`),
	`payload.tabId must be a UUID, got "work"`:                     buildUpdateJSON("page", `"tabId":"work"`),
	`payload.version is not an accepted field, got 9`:              buildUpdateJSON("page", `"version":9`),
	`payload.remoteKey is not an accepted field, got "a"`:          buildUpdateJSON("attachment", `"remoteKey":"a"`),

	`payload.baseBodyHash is required`:                buildUpdateJSON("page", `"bodyJson":"","plainText":""`),
	`payload.title is not an accepted field, got "a"`: buildUpdateJSON("page", `"bodyJson":"","plainText":"","baseBodyHash":"","title":"a"`),

	`payload.allDay must be a boolean, got 1`:         buildUpdateJSON("task", `"dueAt":null,"allDay":1`),
	`payload.recurInterval must be at least 1, got 0`: buildUpdateJSON("task", `"recurRule":"daily","recurInterval":0`),

	`payload.priority must be one of high, medium, low, none, got "top"`: buildUpdateJSON("task", `"priority":"top"`),
	`payload.status and completedAt must be sent together, got only one`: buildUpdateJSON("task", `"status":"done"`),
	`payload.expectedRows must be an array of valid elements, got [{}]`:  buildMutationJSON("tab", "purge", `"expectedRows":[{}]`),
}

func decodeEntry(t *testing.T, mutation string) replication.Entry {
	entries, err := replication.DecodePush(buildPushJSON(mutation))
	require.NoError(t, err)
	require.Len(t, entries, 1)
	return entries[0]
}

func TestInvalidMutationNamesItsFieldAndValue(t *testing.T) {
	for expectedMessage, mutation := range invalidMutations {
		assert.EqualError(t, decodeEntry(t, mutation).Err, expectedMessage)
	}
}

func TestWrongTypeInTheEnvelopeNamesItsPath(t *testing.T) {
	_, err := replication.DecodePush(buildPushJSON(`{"entity":7}`))

	assert.EqualError(t, err, "body/mutations/0/entity must be a string of valid Unicode, got number")
}

func TestLengthsCountCodePoints(t *testing.T) {
	decodeName := func(length int) error {
		return decodeEntry(t, buildUpdateJSON("tab", `"name":"`+strings.Repeat("😀", length)+`"`)).Err
	}

	require.NoError(t, decodeName(40))
	assert.ErrorContains(t, decodeName(41), "payload.name must be at most 40 code points long")
}

func TestBodyLimitCountsUTF8Bytes(t *testing.T) {
	decodeBody := func(body string) error {
		return decodeEntry(t, buildUpdateJSON("page", `"plainText":"","baseBodyHash":"","bodyJson":"`+body+`"`)).Err
	}
	largestBody := strings.Repeat("é", 5<<20/len("é"))

	require.NoError(t, decodeBody(largestBody))
	assert.ErrorContains(t, decodeBody(largestBody+"a"), "payload.bodyJson must be at most 5242880 bytes long")
}

// FuzzDecodePush checks that every failure is a client error, that the decoder accepts only what the
// contract allows, and that the merge rules process whatever it accepts without a panic.
func FuzzDecodePush(f *testing.F) {
	for _, mutation := range invalidMutations {
		f.Add(buildPushJSON(mutation))
	}
	f.Add(buildPushJSON(
		buildMutationJSON("tab", "create", `"name":"Work","colour":"#2563eb","sortOrder":-1,`+updatedAt),
		buildMutationJSON("page", "create",
			`"tabId":"`+rowID+`","date":"2027-03-08","title":"","sortOrder":0,"bodyJson":"a","plainText":"a",`+updatedAt),
		buildMutationJSON("attachment", "create",
			`"pageId":"`+rowID+`","kind":"sketch","name":"a","mime":"a","sizeBytes":1,"createdAt":"2027-03-08T09:00:00Z",`+updatedAt),
		buildMutationJSON("sketchDoc", "create", `"strokesJson":"","imagesJson":"","labelsJson":"",`+updatedAt),
		buildUpdateJSON("page", `"bodyJson":"b","plainText":"b","baseBodyHash":""`),
		buildUpdateJSON("task", `"status":"done","completedAt":null`),
		buildUpdateJSON("tab", `"deletedAt":"2027-03-08T10:00:00+01:00"`),
		buildMutationJSON("attachment", "purge", `"expectedRows":[{"id":"`+rowID+`"}]`),
	))

	f.Fuzz(func(t *testing.T, body []byte) {
		entries, err := replication.DecodePush(body)
		if err != nil {
			require.ErrorAs(t, err, new(*apierr.Error))
			return
		}
		var request struct {
			Mutations []jsontext.Value `json:"mutations"`
		}
		require.NoError(t, json.Unmarshal(body, &request, jsontext.AllowInvalidUTF8(true)))
		notebook := merge.NewNotebook(rowID, time.Now())
		for index, entry := range entries {
			if entry.Err == nil {
				require.NoError(t, testserver.ValidateSchema("Mutation", request.Mutations[index]))
				notebook.Apply(entry.Mutation)
			}
		}
	})
}
