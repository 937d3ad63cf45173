package app_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

func TestPullReturnsEveryFieldOfACreate(t *testing.T) {
	device, tab := startDevice(t), overrideFields(buildTab(), fields{"sortOrder": -(1<<53 - 1)})
	page := buildPage(tab, `<img src=x> & "q" '); -- 预算 😀 \u0000`)
	sketch := buildSketch(page)
	creates := []mutation{
		tab, page, sketch, buildSketchDoc(sketch), buildSketchPhoto(page, sketch),
		overrideFields(buildAttachment(page, 9), fields{"kind": "audio", "durationSec": 61}),
		overrideFields(buildTask(tab), buildTaskChanges(tab)),
	}

	device.MustPush(creates...)

	changes := device.PullPage("").Changes
	require.Len(t, changes, len(creates))
	for index, create := range creates {
		assertRowHasPayload(t, changes[index].Row, create)
	}
}

func TestPullReturnsEveryFieldOfAnUpdate(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	otherTab, task, attachment := buildTab(), buildTask(tab), buildAttachment(page, 1)
	device.MustPush(otherTab, task, attachment)
	cursor := device.PullAll().Cursor
	updates := []mutation{
		buildUpdate(tab, 1, fields{"name": "Home", "colour": "#047857", "sortOrder": 0, "deletedAt": buildTime(1)}),
		buildUpdate(page, 1, fields{"tabId": otherTab.ID, "date": "2028-02-29", "title": "", "sortOrder": -1}),
		buildUpdate(task, 1, buildTaskChanges(otherTab)),
		buildUpdate(attachment, 1, fields{"name": "смета.pdf", "deletedAt": buildTime(1)}),
	}

	device.MustPush(updates...)

	changes := device.PullPage(cursor).Changes
	require.Len(t, changes, len(updates))
	for index, update := range updates {
		assertRowHasPayload(t, changes[index].Row, update)
	}
}

// buildTaskChanges differs from buildTask in every field. Its pageId dangles.
func buildTaskChanges(tab mutation) fields {
	return fields{
		"tabId": tab.ID, "pageId": uuid.NewString(), "title": "Pay", "notes": "By card", "dueAt": buildTime(9), "allDay": true,
		"priority": "high", "sortOrder": -7, "status": "done", "completedAt": buildTime(8),
		"recurRule": "monthly", "recurInterval": 99, "seriesId": uuid.NewString(),
	}
}

func assertRowHasPayload(t *testing.T, row []byte, expected mutation) {
	t.Helper()
	assert.Subset(t, testserver.DecodeJSON[fields](t, row), testserver.DecodeJSON[fields](t, testserver.EncodeJSON(t, expected.Payload)))
}

func TestCreateOfAnExistingIDHasNoEffect(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	sketch := buildSketch(page)
	device.MustPush(sketch, buildSketchDoc(sketch))
	before := device.PullAll()

	device.MustPush(
		overrideFields(page, fields{"plainText": "other", "updatedAt": buildTime(9)}),
		overrideFields(buildSketchDoc(sketch), fields{"strokesJson": "[9]", "updatedAt": buildTime(9)}),
	)

	after := device.PullAll()
	assert.Equal(t, before.Pages, after.Pages)
	assert.Equal(t, before.SketchDocs, after.SketchDocs)
}

func TestHighestTimestampWinsAField(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)

	device.MustPush(buildUpdate(tab, 2, fields{"name": "Later"}))
	device.MustPush(buildUpdate(tab, 1, fields{"name": "Earlier"}))

	assert.Equal(t, "Later", device.PullAll().Tabs[tab.ID].Name)
}

func TestEqualTimestampApplies(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)

	device.MustPush(buildUpdate(tab, 0, fields{"name": "Equal"}))

	assert.Equal(t, "Equal", device.PullAll().Tabs[tab.ID].Name)
}

func TestUpdateOlderThanTheCreateLoses(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)

	device.MustPush(buildUpdate(tab, -1, fields{"name": "Earlier"}))

	assert.Equal(t, "Work", device.PullAll().Tabs[tab.ID].Name)
}

func TestReorderDoesNotUndoAnEarlierCompletion(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)
	task := buildTask(tab)
	device.MustPush(task, buildUpdate(task, 2, fields{"sortOrder": 5}))

	device.MustPush(buildUpdate(task, 1, fields{"status": "done", "completedAt": buildTime(1)}))

	row := device.PullAll().Tasks[task.ID]
	assert.Equal(t, api.TaskStatusDone, row.Status)
	assert.EqualValues(t, 5, row.SortOrder)
}

func TestUpdatedAtIsTheHighestFieldTimestamp(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)

	device.MustPush(buildUpdate(tab, 2, fields{"name": "Home"}), buildUpdate(tab, 1, fields{"sortOrder": 5}))

	assert.Equal(t, buildTime(2), device.PullAll().Tabs[tab.ID].UpdatedAt)
}

func TestNullClearsOnlyItsOwnField(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	task := overrideFields(buildTask(tab), fields{"pageId": page.ID, "dueAt": buildTime(9)})
	device.MustPush(task)

	device.MustPush(buildUpdate(task, 1, fields{"pageId": nil}))

	row := device.PullAll().Tasks[task.ID]
	assert.Nil(t, row.PageID)
	assert.Equal(t, new(buildTime(9)), row.DueAt)
}

func TestMutationWithNoEffectMakesItsSenderPullTheWinner(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)
	cursor := device.PullAll().Cursor

	device.MustPush(buildUpdate(tab, -1, fields{"name": "Earlier"}))

	assert.Contains(t, device.PullSince(cursor).Tabs, tab.ID)
}

func TestUpdateOfOtherFieldsKeepsTheNotes(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)
	task := overrideFields(buildTask(tab), fields{"notes": "original"})
	device.MustPush(task)

	device.MustPush(buildUpdate(task, 1, fields{"title": "Renamed"}))

	assert.Equal(t, "original", device.PullAll().Tasks[task.ID].Notes)
}
