package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
)

func TestPullReturnsNothingOfAnotherAccount(t *testing.T) {
	owner, _, page := startDeviceWithPage(t)
	deleteAndPurge(owner, page)
	other, otherTab := owner.Server.NewDevice(otherEmail), buildTab()
	other.MustPush(otherTab)

	changes := other.PullPage("").Changes

	require.Len(t, changes, 1)
	assert.Equal(t, otherTab.ID, changes[0].ID)
}

func TestPushCannotReachTheRowsOfAnotherAccount(t *testing.T) {
	owner, tab, page := startDeviceWithPage(t)
	before := owner.PullAll()

	results := owner.Server.NewDevice(otherEmail).Push(
		buildEdit(page, 1, "original", "edited"), buildDelete(tab, 1), buildPurge(tab, page), buildTask(tab))

	assert.Equal(t, []string{"rejected", "rejected", "rejected", "rejected"}, listStatuses(results))
	assert.Equal(t, before, owner.PullAll())
}

func TestAccountsCanUseTheSameIDsIndependently(t *testing.T) {
	owner, tab, page := startDeviceWithPage(t)
	other := owner.Server.NewDevice(otherEmail)
	other.MustPush(tab, page)
	deleteAndPurge(other, tab, page)

	owner.MustPush(buildEdit(page, 1, "original", "edited"))

	assert.Equal(t, "edited", owner.PullAll().Pages[page.ID].PlainText)
	assert.Empty(t, other.PullAll().Pages)
}

func TestUploadCannotReachAnAttachmentOfAnotherAccount(t *testing.T) {
	owner, attachment := startDeviceWithAttachment(t, len("content"))

	response := uploadContent(owner.Server.NewDevice(otherEmail), attachment, "content")

	assertError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadLeavesAnotherAccountsAttachmentWithTheSameID(t *testing.T) {
	owner, tab, page := startDeviceWithPage(t)
	attachment, path := attachFile(t, owner, page, "content")
	other := owner.Server.NewDevice(otherEmail)
	other.MustPush(tab, page, attachment)

	require.Equal(t, http.StatusOK, uploadContent(other, attachment, "changed").Status)

	assert.Equal(t, "content", string(owner.Get(path).Body))
}

func TestDownloadCannotReachAFileOfAnotherAccount(t *testing.T) {
	owner, _, page := startDeviceWithPage(t)
	_, path := attachFile(t, owner, page, "content")

	assertError(t, owner.Server.NewDevice(otherEmail).Get(path), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestEventsRevealNothingOfAnotherAccount(t *testing.T) {
	owner := startDevice(t)
	stream := owner.SubscribeToEvents()

	owner.Server.NewDevice(otherEmail).MustPush(buildTab(), buildTab())
	owner.MustPush(buildTab())

	assert.Equal(t, owner.PullAll().Cursor, stream.ReceiveCursor())
}

func TestDeletingAnAccountLeavesTheOthers(t *testing.T) {
	owner, tab, page := startDeviceWithPage(t)
	_, path := attachFile(t, owner, page, "content")
	before := owner.PullAll()
	other := owner.Server.NewDevice(otherEmail)
	other.MustPush(tab, page)

	require.Equal(t, http.StatusNoContent, other.Send(http.MethodDelete, "/account", nil).Status)

	assert.Equal(t, before, owner.PullAll())
	assert.Equal(t, "content", string(owner.Get(path).Body))
}
