package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daybinder/server/internal/jobs"
	"daybinder/server/internal/model"
)

func TestDeleteMarksOnlyItsOwnRow(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)

	device.MustPush(buildDelete(tab, 1))

	state := device.PullAll()
	assert.Equal(t, new(buildTime(1)), state.Tabs[tab.ID].DeletedAt)
	assert.Nil(t, state.Pages[page.ID].DeletedAt)
}

func TestRestoringATabLeavesASeparatelyDeletedPageInTrash(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	device.MustPush(buildDelete(page, 1), buildDelete(tab, 2))

	device.MustPush(buildRestore(tab, 3))

	assert.NotNil(t, device.PullAll().Pages[page.ID].DeletedAt)
}

func TestPageAndTabLeaveTrash(t *testing.T) {
	cases := map[string]func(page mutation) mutation{
		"on a restore of the page":   func(page mutation) mutation { return buildRestore(page, 9) },
		"on an older body update":    func(page mutation) mutation { return buildEdit(page, 1, "original", "edited") },
		"on a create under the page": func(page mutation) mutation { return buildAttachment(page, 1) },
	}
	for name, buildWrite := range cases {
		t.Run(name, func(t *testing.T) {
			device, tab, page := startDeviceWithPage(t)
			device.MustPush(buildDelete(page, 2), buildDelete(tab, 3))
			cursor := device.PullAll().Cursor

			device.MustPush(buildWrite(page))

			changes := device.PullSince(cursor)
			assert.Nil(t, getOnlyRow(t, changes.Pages).DeletedAt)
			assert.Nil(t, getOnlyRow(t, changes.Tabs).DeletedAt)
		})
	}
}

func TestFirstUploadKeepsATabWithNewerPagesInTrash(t *testing.T) {
	device, tab := startDevice(t), buildTab()

	device.MustPush(tab, overrideFields(buildPage(tab, "text"), fields{"updatedAt": buildTime(9)}), buildDelete(tab, 0))

	assert.NotNil(t, device.PullAll().Tabs[tab.ID].DeletedAt)
}

func TestPurgeLeavesATombstoneForEachDescendant(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	task, sketch := buildTask(tab), buildSketch(page)
	sketchDoc, photo := buildSketchDoc(sketch), buildSketchPhoto(page, sketch)
	device.MustPush(task, sketch, sketchDoc, photo)

	deleteAndPurge(device, tab, page, task, sketch, photo)

	expectedKeys := []model.Key{tab.Key(), page.Key(), task.Key(), sketch.Key(), sketchDoc.Key(), photo.Key()}
	assert.ElementsMatch(t, expectedKeys, device.PullAll().Tombstones)
	assert.Len(t, device.PullPage("").Changes, len(expectedKeys))
}

func TestPurgeAcceptsARowThatIsInTrashThroughItsAncestor(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	device.MustPush(buildDelete(tab, 1))

	device.MustPush(buildPurge(page))

	assert.Equal(t, []model.Key{page.Key()}, device.PullAll().Tombstones)
}

func TestPurgeHasNoEffect(t *testing.T) {
	cases := map[string]func(tab, page mutation) []mutation{
		"outside Trash": func(_, _ mutation) []mutation { return nil },
		"with an unlisted descendant": func(tab, page mutation) []mutation {
			return []mutation{buildAttachment(page, 1), buildDelete(tab, 2)}
		},
		"with a body that the device has not seen": func(tab, page mutation) []mutation {
			return []mutation{buildEdit(page, 1, "original", "edited"), buildDelete(tab, 2)}
		},
	}
	for name, buildHistory := range cases {
		t.Run(name, func(t *testing.T) {
			device, tab, page := startDeviceWithPage(t)
			device.MustPush(buildHistory(tab, page)...)

			device.MustPush(buildPurge(tab, page))

			assert.Empty(t, device.PullAll().Tombstones)
		})
	}
}

func TestPurgeIncludesTheAttachmentsOfAPageMovedInTheSamePush(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	otherTab, attachment := buildTab(), buildAttachment(page, 1)
	device.MustPush(otherTab, attachment)

	device.MustPush(buildUpdate(page, 1, fields{"tabId": otherTab.ID}), buildDelete(otherTab, 2), buildPurge(otherTab, page, attachment))

	assert.Contains(t, device.PullAll().Tombstones, attachment.Key())
}

func TestPurgeKeepsAPageMovedOutInTheSamePush(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	otherTab := buildTab()

	device.MustPush(otherTab, buildUpdate(page, 1, fields{"tabId": otherTab.ID}), buildDelete(tab, 2), buildPurge(tab))

	state := device.PullAll()
	assert.NotContains(t, state.Tabs, tab.ID)
	assert.Contains(t, state.Pages, page.ID)
}

func TestPurgeDeletesTheMedia(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	attachment, _ := attachFile(t, device, page, "purged")
	_, keptPath := attachFile(t, device, page, "kept")

	deleteAndPurge(device, attachment)
	device.Server.RunJob(jobs.TypeDeleteMedia)

	assert.Len(t, listMediaFiles(t, device.Server), 1)
	assert.Equal(t, "kept", string(device.Get(keptPath).Body))
}

func TestTrashExpiresWithItsMediaAfterThirtyDays(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	attachment, _ := attachFile(t, device, page, "content")
	device.MustPush(buildDelete(tab, 1))
	device.Server.AdvanceClock(30 * day)

	device.Server.RunJob(jobs.TypeExpireTrash)
	device.Server.RunJob(jobs.TypeDeleteMedia)

	assert.ElementsMatch(t, []model.Key{tab.Key(), page.Key(), attachment.Key()}, device.PullAll().Tombstones)
	assert.Empty(t, listMediaFiles(t, device.Server))
}

func TestExpiryCountsFromTheReceiptOfTheDelete(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	device.MustPush(buildUpdate(page, 1, fields{"deletedAt": "2001-01-01T00:00:00.000Z"}))
	device.Server.AdvanceClock(29 * day)

	device.Server.RunJob(jobs.TypeExpireTrash)

	assert.Empty(t, device.PullAll().Tombstones)
}

func TestRestoredRowsDoNotExpire(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	device.MustPush(buildDelete(page, 1), buildDelete(tab, 1))
	device.MustPush(buildRestore(page, 2))
	device.Server.AdvanceClock(30 * day)

	device.Server.RunJob(jobs.TypeExpireTrash)

	assert.Empty(t, device.PullAll().Tombstones)
}
