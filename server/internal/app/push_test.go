package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
)

func listStatuses(results []api.MutationResult) []string {
	statuses := make([]string, len(results))
	for index, result := range results {
		statuses[index] = string(result.Status)
	}
	return statuses
}

func TestReplayIsADuplicateAndChangesNothing(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	edit := buildEdit(page, 1, "original", "one")
	device.MustPush(edit, buildEdit(page, 2, "one", "one two"))
	before := device.PullAll()

	results := device.Push(edit)

	assert.Equal(t, []api.MutationResult{{MutationID: edit.MutationID, Status: "duplicate"}}, results)
	assert.Equal(t, before, device.PullAll())
}

func TestReplayWithinOnePushIsADuplicate(t *testing.T) {
	device, tab := startDevice(t), buildTab()

	assert.Equal(t, []string{"accepted", "duplicate"}, listStatuses(device.Push(tab, tab)))
}

func TestConcurrentReplaysApplyOnce(t *testing.T) {
	device, tab := startDevice(t), buildTab()

	statusCounts := runConcurrently(6, func(int) string { return listStatuses(device.Push(tab))[0] })

	assert.Equal(t, map[string]int{"accepted": 1, "duplicate": 5}, statusCounts)
}

func TestInvalidEntryDoesNotStopTheOthers(t *testing.T) {
	device := startDevice(t)

	results := device.Push(buildTab(), overrideFields(buildTab(), fields{"name": "a\x00b"}), buildTab())

	assert.Equal(t, []string{"accepted", "rejected", "accepted"}, listStatuses(results))
	assert.Len(t, device.PullAll().Tabs, 2)
}

func TestRejectedMutationCanBeRetried(t *testing.T) {
	device, tab := startDevice(t), buildTab()
	page := buildPage(tab, "text")
	require.Equal(t, []string{"rejected", "accepted"}, listStatuses(device.Push(page, tab)))

	assert.Equal(t, []string{"accepted"}, listStatuses(device.Push(page)))
}

func TestInvalidReferenceIsRejectedAndChangesNothing(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	unknown, file := buildTab(), buildAttachment(page, 1)
	device.MustPush(file)
	before := device.PullAll()
	cases := []struct {
		mutation        mutation
		expectedCode    api.RejectionCode
		expectedMessage string
	}{
		{buildDelete(unknown, 1), "unknown_row", "id must name an existing row, got tab " + unknown.ID},
		{buildPurge(unknown), "unknown_row", "id must name an existing row, got tab " + unknown.ID},
		{buildTask(unknown), "unknown_parent", "tabId must name an existing tab, got " + unknown.ID},
		{buildUpdate(page, 1, fields{"tabId": unknown.ID, "title": "Moved"}), "unknown_parent", "tabId must name an existing tab, got " + unknown.ID},
		{buildAttachment(unknown, 1), "unknown_parent", "pageId must name an existing page, got " + unknown.ID},
		{buildSketchDoc(unknown), "unknown_parent", "id must name an existing attachment, got " + unknown.ID},
		{buildSketchPhoto(page, file), "invalid", "ownerAttachmentId must name a sketch that has no owner, got file " + file.ID},
	}

	for _, testCase := range cases {
		expected := &api.Rejection{Code: testCase.expectedCode, Message: testCase.expectedMessage}
		assert.Equal(t, expected, device.Push(testCase.mutation)[0].Error)
	}

	assert.Equal(t, before, device.PullAll())
}

func TestDatabaseFailureRollsBackTheWholePush(t *testing.T) {
	device, tab := startDevice(t), buildTab()
	require.NoError(t, device.Server.DB.Exec("ALTER TABLE pages ADD CHECK (false)").Error)

	response := device.Post("/sync/push", fields{"mutations": []mutation{tab, buildPage(tab, "text")}})

	assertError(t, response, http.StatusInternalServerError, api.ErrorCodeInternal)
	assert.Zero(t, device.Server.CountRows("tabs"))
}

func TestExtremeTimestampsAreStored(t *testing.T) {
	device := startDevice(t)
	tab := overrideFields(buildTab(), fields{"updatedAt": "0001-01-01T00:00:00.000Z"})
	update := buildMutation(tab, "update", fields{"name": "Last", "updatedAt": "9999-12-31T23:59:59.999Z"})
	device.MustPush(tab)

	device.MustPush(update)

	assertRowHasPayload(t, device.PullPage("").Changes[0].Row, update)
}

func TestPushOfMoreThan500MutationsIsRefused(t *testing.T) {
	device := startDevice(t)

	response := device.Post("/sync/push", fields{"mutations": slices.Repeat([]mutation{buildTab()}, 501)})

	assertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	assert.Empty(t, device.PullAll().Tabs)
}

func TestPushBodyIsLimitedTo16MB(t *testing.T) {
	device := startDevice(t)
	const emptyPush = `{"mutations":[]}`

	for sizeBytes, expectedStatus := range map[int]int{16 << 20: http.StatusOK, 16<<20 + 1: http.StatusRequestEntityTooLarge} {
		body := emptyPush + strings.Repeat(" ", sizeBytes-len(emptyPush))

		assert.Equal(t, expectedStatus, device.Send(http.MethodPost, "/sync/push", strings.NewReader(body)).Status)
		assert.Equal(t, expectedStatus, device.Send(http.MethodPost, "/sync/push", hideLength(strings.NewReader(body))).Status, "chunked")
	}
}

func TestPushThatReplacesMoreThan32MBOfStoredTextIsRefused(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)
	edits := make([]mutation, 7)
	for index := range edits {
		page := buildPage(tab, "long")
		device.MustPush(page)
		edits[index] = buildEdit(page, 1, "long", "short")
	}
	require.NoError(t, device.Server.DB.Exec("UPDATE pages SET body_json = repeat('a', 5 << 20)").Error)

	response := device.Post("/sync/push", fields{"mutations": edits})

	assertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	device.MustPush(edits[:4]...)
}
