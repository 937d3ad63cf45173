package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daybinder/server/internal/model"
)

func TestPurgedRowNeverReturns(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	deleteAndPurge(device, page)
	cursor := device.PullAll().Cursor

	device.MustPush(overrideFields(page, fields{"updatedAt": buildTime(9)}), buildRestore(page, 9), buildPurge(page))

	changes := device.PullSince(cursor)
	assert.Empty(t, changes.Pages)
	assert.Equal(t, []model.Key{page.Key()}, changes.Tombstones)
}

func TestEditOfAPurgedPageBecomesACopyInRecovered(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	deleteAndPurge(device, page)

	device.MustPush(buildEdit(page, 2, "original", "unsent edit"))

	state := device.PullAll()
	conflictCopy := getOnlyRow(t, state.Pages)
	assert.Equal(t, "Recovered", state.Tabs[conflictCopy.TabID].Name)
	assert.Equal(t, "2027-03-08", conflictCopy.Date)
	assert.Equal(t, "unsent edit", conflictCopy.PlainText)
	assert.Equal(t, &page.ID, conflictCopy.ConflictOfPageID)
}

func TestNewPageAndTaskUnderAPurgedTabGoToOneRecoveredTab(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	deleteAndPurge(device, tab, page)

	device.MustPush(buildPage(tab, "new"))
	device.MustPush(buildTask(tab))

	state := device.PullAll()
	recoveredTab := getOnlyRow(t, state.Tabs)
	assert.Equal(t, "Recovered", recoveredTab.Name)
	assert.Equal(t, recoveredTab.ID, getOnlyRow(t, state.Pages).TabID)
	assert.Equal(t, recoveredTab.ID, getOnlyRow(t, state.Tasks).TabID)
}

func TestRecoveredTabInTrashIsNotReused(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	trashedTab := overrideFields(buildTab(), fields{"name": "Recovered"})
	device.MustPush(trashedTab, buildDelete(trashedTab, 1))
	deleteAndPurge(device, tab, page)

	device.MustPush(buildTask(tab))

	state := device.PullAll()
	assert.Equal(t, getOnlyRow(t, state.Tabs, trashedTab.ID).ID, getOnlyRow(t, state.Tasks).TabID)
}

func TestNewAttachmentsOfAPurgedPageGoToOneNewPageInRecovered(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	deleteAndPurge(device, page)
	first, second := buildAttachment(page, 1), buildAttachment(page, 2)

	device.MustPush(first, second)

	state := device.PullAll()
	recoveryPage := getOnlyRow(t, state.Pages)
	assert.Equal(t, "Recovered", state.Tabs[recoveryPage.TabID].Name)
	assert.Equal(t, "2027-03-08", recoveryPage.Date)
	assert.Equal(t, recoveryPage.ID, state.Attachments[first.ID].PageID)
	assert.Equal(t, recoveryPage.ID, state.Attachments[second.ID].PageID)
}

func TestPhotoFollowsItsRecoveredSketch(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	deleteAndPurge(device, page)
	sketch := buildSketch(page)
	photo := buildSketchPhoto(page, sketch)
	device.MustPush(sketch)

	device.MustPush(photo)

	attachments := device.PullAll().Attachments
	assert.Equal(t, attachments[sketch.ID].PageID, attachments[photo.ID].PageID)
	assert.Equal(t, &sketch.ID, attachments[photo.ID].OwnerAttachmentID)
}

func TestPhotoOfAPurgedSketchIsListedOnAPageInRecovered(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	sketch := buildSketch(page)
	device.MustPush(sketch)
	deleteAndPurge(device, sketch)

	device.MustPush(buildSketchPhoto(page, sketch))

	state := device.PullAll()
	photo := getOnlyRow(t, state.Attachments)
	assert.Nil(t, photo.OwnerAttachmentID)
	assert.Equal(t, "Recovered", state.Tabs[state.Pages[photo.PageID].TabID].Name)
}

func TestSketchDocOfAPurgedSketchGetsATombstone(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	sketch := buildSketch(page)
	sketchDoc := buildSketchDoc(sketch)
	device.MustPush(sketch)
	deleteAndPurge(device, sketch)

	device.MustPush(sketchDoc)

	assert.Contains(t, device.PullAll().Tombstones, sketchDoc.Key())
}

func TestMoveIntoAPurgedTabHasNoEffect(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	purgedTab := buildTab()
	device.MustPush(purgedTab)
	deleteAndPurge(device, purgedTab)
	before := device.PullAll().Pages

	device.MustPush(buildUpdate(page, 2, fields{"tabId": purgedTab.ID, "date": "2027-04-01", "sortOrder": 1}))

	assert.Equal(t, before, device.PullAll().Pages)
}

func TestTaskEditSurvivesItsMoveIntoAPurgedTab(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)
	purgedTab, task := buildTab(), buildTask(tab)
	device.MustPush(purgedTab, task)
	deleteAndPurge(device, purgedTab)

	device.MustPush(buildUpdate(task, 2, fields{"tabId": purgedTab.ID, "notes": "edited"}))

	row := device.PullAll().Tasks[task.ID]
	assert.Equal(t, tab.ID, row.TabID)
	assert.Equal(t, "edited", row.Notes)
}
