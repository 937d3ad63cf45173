package app_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

func TestPullReturnsOnlyTheChangesAfterTheCursor(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	cursor := device.PullAll().Cursor

	device.MustPush(buildEdit(page, -86_400, "original", "written offline yesterday"))

	changes := device.PullPage(cursor).Changes
	require.Len(t, changes, 1)
	assert.Equal(t, page.ID, changes[0].ID)
}

func TestPullWithNoChangesKeepsTheCursor(t *testing.T) {
	device, _, _ := startDeviceWithPage(t)
	cursor := device.PullAll().Cursor

	response := device.Get("/sync/pull?since=" + cursor)

	assert.JSONEq(t, `{"changes":[],"cursor":"`+cursor+`","hasMore":false}`, string(response.Body))
}

func TestPullHonoursLimit(t *testing.T) {
	device, _, _ := startDeviceWithPage(t)

	for limit, expectedHasMore := range map[int]bool{1: true, 2: false} {
		result := testserver.DecodeSuccess[testserver.PullPage](t, device.Get(fmt.Sprint("/sync/pull?limit=", limit)))

		assert.Len(t, result.Changes, limit)
		assert.Equal(t, expectedHasMore, result.HasMore)
	}
}

func TestPullRefusesAnInvalidLimit(t *testing.T) {
	device := startDevice(t)

	for _, limit := range []string{"0", "501", "many"} {
		assertError(t, device.Get("/sync/pull?limit="+limit), http.StatusBadRequest, api.ErrorCodeBadRequest)
	}
}

func TestPullStopsAt500Rows(t *testing.T) {
	device, tab, _ := startDeviceWithPage(t)
	tasks := make([]mutation, 500)
	for index := range tasks {
		tasks[index] = buildTask(tab)
	}
	device.Push(tasks...)

	first := device.PullPage("")

	assert.Len(t, first.Changes, 500)
	assert.Len(t, device.PullPage(first.Cursor).Changes, 2)
}

func TestPullStopsAt2MBOfJSON(t *testing.T) {
	device, tab := startDevice(t), buildTab()
	device.MustPush(tab)
	for range 3 {
		// Each quote takes two bytes in the response.
		device.MustPush(overrideFields(buildPage(tab, ""), fields{"plainText": strings.Repeat(`"`, 400<<10)}))
	}

	response := device.Get("/sync/pull")

	assert.LessOrEqual(t, len(response.Body), 2<<20)
	assert.Len(t, device.PullAll().Pages, 3)
}

func TestPullReturnsARowThatAloneExceeds2MB(t *testing.T) {
	device, tab := startDevice(t), buildTab()

	device.MustPush(tab, overrideFields(buildPage(tab, ""), fields{"bodyJson": strings.Repeat("a", 5<<20)}))

	bodyBytes := len(getOnlyRow(t, device.PullAll().Pages).BodyJSON)
	assert.Equal(t, 5<<20, bodyBytes)
}

func TestCursorFromAnotherEpochIsInvalid(t *testing.T) {
	device, _, _ := startDeviceWithPage(t)
	cursor := device.PullAll().Cursor

	require.NoError(t, device.Server.DB.Exec("UPDATE database_epoch SET epoch = gen_random_uuid()").Error)

	assertError(t, device.Get("/sync/pull?since="+cursor), http.StatusConflict, api.ErrorCodeCursorInvalid)
}

func TestMalformedOrFutureCursorIsInvalid(t *testing.T) {
	device, _, _ := startDeviceWithPage(t)
	futureCursor := device.PullAll().Cursor + "0"

	for _, cursor := range []string{futureCursor, "2027-03-08T09:00:00.000Z", "%00%ff"} {
		assertError(t, device.Get("/sync/pull?since="+cursor), http.StatusConflict, api.ErrorCodeCursorInvalid)
	}
}

func TestPullerMissesNothingDuringConcurrentPushesOnTwoInstances(t *testing.T) {
	const writerCount, pagesPerWriter = 6, 30
	instances := startTwoInstances(t)
	devices := [2]*testserver.Client{instances[0].NewDevice(ownerEmail), instances[1].NewDevice(ownerEmail)}
	tab := buildTab()
	devices[0].MustPush(tab)
	var finishedWriters atomic.Int32
	for index := range writerCount {
		go func() {
			defer finishedWriters.Add(1)
			for range pagesPerWriter {
				devices[index%2].Push(buildPage(tab, "text"))
			}
		}()
	}

	pulledPages, cursor := map[string]api.PageRow{}, ""
	for isLastPull := false; !isLastPull; {
		isLastPull = finishedWriters.Load() == writerCount
		changes := devices[0].PullSince(cursor)
		maps.Copy(pulledPages, changes.Pages)
		cursor = changes.Cursor
	}

	assert.Len(t, pulledPages, writerCount*pagesPerWriter)
}
