package app_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"daybinder/server/internal/api"
)

func TestEditOfTheStoredBodyAppliesWhateverItsTimestamp(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	device.MustPush(buildEdit(page, 86_400, "original", "fast clock"))

	device.MustPush(buildEdit(page, 1, "fast clock", "slow clock"))

	assert.Equal(t, "slow clock", getOnlyRow(t, device.PullAll().Pages).PlainText)
}

func TestEqualBodiesDoNotConflict(t *testing.T) {
	device, _, page := startDeviceWithPage(t)

	device.MustPush(overrideFields(buildEdit(page, 1, "", "original"), fields{"baseBodyHash": ""}))

	assert.Len(t, device.PullAll().Pages, 1)
}

func TestLosingBodyBecomesAConflictCopy(t *testing.T) {
	for name, arrivalOrder := range map[string][2]int{"winner arrives last": {1, 2}, "winner arrives first": {2, 1}} {
		t.Run(name, func(t *testing.T) {
			device, tab, page := startDeviceWithPage(t)

			for _, second := range arrivalOrder {
				device.MustPush(buildEdit(page, second, "original", fmt.Sprint("edit at ", second)))
			}

			pages := device.PullAll().Pages
			conflictCopy := getOnlyRow(t, pages, page.ID)
			assert.Equal(t, "edit at 2", pages[page.ID].PlainText)
			assert.Equal(t, api.PageRow{
				ID: conflictCopy.ID, TabID: tab.ID, Date: "2027-03-08", Title: "Conflict copy", SortOrder: 1025, Version: 1,
				BodyJSON: buildBody("edit at 1"), PlainText: "edit at 1", ConflictOfPageID: &page.ID, UpdatedAt: buildTime(1),
			}, conflictCopy)
		})
	}
}

func TestLaterTitleDoesNotDecideABodyConflict(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	device.MustPush(buildEdit(page, 1, "original", "earlier"), buildUpdate(page, 9, fields{"title": "Renamed"}))

	device.MustPush(buildEdit(page, 2, "original", "later"))

	assert.Equal(t, "later", device.PullAll().Pages[page.ID].PlainText)
}

func TestEmptyLoserGetsNoCopy(t *testing.T) {
	device, _, page := startDeviceWithPage(t)

	device.MustPush(buildEdit(page, 1, "original", ""), buildEdit(page, 2, "original", "winner"))

	assert.Equal(t, "winner", getOnlyRow(t, device.PullAll().Pages).PlainText)
}

func TestEditAndMoveMergeWithoutACopy(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	otherTab := buildTab()
	device.MustPush(otherTab, buildUpdate(page, 2, fields{"tabId": otherTab.ID}))

	device.MustPush(buildEdit(page, 1, "original", "edited"))

	row := getOnlyRow(t, device.PullAll().Pages)
	assert.Equal(t, otherTab.ID, row.TabID)
	assert.Equal(t, "edited", row.PlainText)
}

func TestUpdateOfOtherFieldsKeepsTheBody(t *testing.T) {
	device, _, page := startDeviceWithPage(t)

	device.MustPush(buildUpdate(page, 1, fields{"title": "Renamed"}))

	assert.Equal(t, buildBody("original"), device.PullAll().Pages[page.ID].BodyJSON)
}

func TestVersionCountsTheAcceptedBodyWrites(t *testing.T) {
	device, _, page := startDeviceWithPage(t)

	device.MustPush(
		buildEdit(page, 2, "original", "winner"),
		buildEdit(page, 1, "original", "loser"),
		buildUpdate(page, 3, fields{"title": "Renamed"}),
	)

	assert.Equal(t, 2, device.PullAll().Pages[page.ID].Version)
}
