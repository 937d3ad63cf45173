package app_test

import (
	"bytes"
	"fmt"
	"net/http"
	"os"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/jobs"
	"daybinder/server/internal/testserver"
)

const uploadBytes = 200_000

func TestUploadSendsTheRemoteKeyToOtherDevices(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, len("content"))
	cursor := device.PullAll().Cursor

	upload := testserver.DecodeSuccess[api.UploadResponse](t, uploadContent(device, attachment, "content"))

	row := device.PullSince(cursor).Attachments[attachment.ID]
	assert.Equal(t, &upload.RemoteKey, row.RemoteKey)
	assert.Equal(t, buildTime(0), row.UpdatedAt)
}

func TestRepeatedUploadKeepsTheKeyAndTheFile(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	attachment, path := attachFile(t, device, page, "content")

	secondPath := getDownloadPath(t, uploadContent(device, attachment, "changed"))

	assert.Equal(t, path, secondPath)
	assert.Equal(t, "content", string(device.Get(path).Body))
}

func TestRepeatedUploadReplacesAMissingFile(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	attachment, path := attachFile(t, device, page, "content")
	require.NoError(t, os.Remove(listMediaFiles(t, device.Server)[0]))

	uploadContent(device, attachment, "content")

	assert.Equal(t, "content", string(device.Get(path).Body))
}

func TestOverlappingUploadsKeepOneFile(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, uploadBytes)
	slowUpload := startPartialUpload(t, device, attachment, uploadBytes)
	winner := testserver.DecodeSuccess[api.UploadResponse](t, uploadContent(device, attachment, strings.Repeat("b", uploadBytes)))

	response := finishRawRequest(t, slowUpload, uploadBytes/2)

	assert.Contains(t, response, winner.RemoteKey)
	assert.Len(t, listMediaFiles(t, device.Server), 1)
}

func TestCompletedUploadSurvivesTheDeletionJob(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	_, path := attachFile(t, device, page, "content")
	device.Server.AdvanceClock(day)

	device.Server.RunJob(jobs.TypeDeleteMedia)

	assert.Equal(t, "content", string(device.Get(path).Body))
}

func TestReplacedFileSurvivesTheDeletionJob(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	attachment, path := attachFile(t, device, page, "content")
	require.NoError(t, os.Remove(listMediaFiles(t, device.Server)[0]))
	uploadContent(device, attachment, "content")

	device.Server.AdvanceClock(day)
	device.Server.RunJob(jobs.TypeDeleteMedia)

	assert.Equal(t, "content", string(device.Get(path).Body))
}

func TestUploadOfAnotherSizeIsRefused(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, 5)

	for _, content := range []string{"", "1234", "123456"} {
		assertError(t, uploadContent(device, attachment, content), http.StatusBadRequest, api.ErrorCodeSizeMismatch)
	}

	assert.Empty(t, listMediaFiles(t, device.Server))
}

func TestInterruptedUploadStoresNoFile(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, uploadBytes)
	upload := startPartialUpload(t, device, attachment, uploadBytes)

	response := finishRawRequest(t, upload, 0)

	assert.Contains(t, response, "HTTP/1.1 400")
	assert.Empty(t, listMediaFiles(t, device.Server))
	assert.Nil(t, device.PullAll().Attachments[attachment.ID].RemoteKey)
}

func TestPurgeDuringAnUploadStoresNoFile(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, uploadBytes)
	upload := startPartialUpload(t, device, attachment, uploadBytes)
	deleteAndPurge(device, attachment)

	response := finishRawRequest(t, upload, uploadBytes/2)

	assert.Contains(t, response, "HTTP/1.1 404")
	assert.Empty(t, listMediaFiles(t, device.Server))
}

func TestFileIsLimitedTo100MB(t *testing.T) {
	for sizeBytes, expectedStatus := range map[int]int{104_857_600: http.StatusOK, 104_857_601: http.StatusRequestEntityTooLarge} {
		t.Run(fmt.Sprint(sizeBytes, " bytes"), func(t *testing.T) {
			device, attachment := startDeviceWithAttachment(t, sizeBytes)

			response := device.Send(http.MethodPut, "/media/"+attachment.ID, hideLength(bytes.NewReader(make([]byte, sizeBytes))))

			assert.Equal(t, expectedStatus, response.Status)
		})
	}
}

func TestQuotaRefusesTheFileThatExceedsIt(t *testing.T) {
	device, _, page := startDeviceWithPage(t, testserver.Settings{"MEDIA_QUOTA_BYTES": "7"})
	attachFile(t, device, page, "content")
	attachment := buildAttachment(page, 1)
	device.MustPush(attachment)

	assertError(t, uploadContent(device, attachment, "1"), http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)
}

func TestQuotaRefusalWaitsForASlowBody(t *testing.T) {
	const longerThanDiscardTimeout = 3 * time.Second
	device, attachment := startDeviceWithAttachment(t, uploadBytes, testserver.Settings{"MEDIA_QUOTA_BYTES": "7"})
	conn := openRawRequest(t, device, "PUT /media/"+attachment.ID,
		fmt.Sprintf("Content-Length: %d\r\n\r\n%s", uploadBytes, strings.Repeat("a", uploadBytes/2)))
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(longerThanDiscardTimeout)))

	_, err := conn.Read(make([]byte, 1))

	assert.ErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestQuotaHoldsForOverlappingUploads(t *testing.T) {
	device, _, page := startDeviceWithPage(t, testserver.Settings{"MEDIA_QUOTA_BYTES": strconv.Itoa(uploadBytes)})
	attachment := buildAttachment(page, uploadBytes)
	device.MustPush(attachment)
	slowUpload := startPartialUpload(t, device, attachment, uploadBytes)
	attachFile(t, device, page, "content")

	assert.Contains(t, finishRawRequest(t, slowUpload, uploadBytes/2), "quota_exceeded")
}
