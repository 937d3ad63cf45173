package app_test

import (
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/jobs"
	"daybinder/server/internal/testserver"
)

const leaseDuration = 2 * time.Minute

func readLeaseExpiry(t *testing.T, server *testserver.Server) (dueAt time.Time) {
	require.NoError(t, server.DB.Raw("SELECT due_at FROM media_deletions").Scan(&dueAt).Error)
	return dueAt
}

// killDuringUpload sends half of the attachment's file to a new process, and kills that process.
func killDuringUpload(t *testing.T, device *testserver.Client, attachment mutation) {
	process := device.Server.StartProcess(testserver.BuildExecutable(t))
	startPartialUpload(t, process.NewClient(device.Token), attachment, uploadBytes)
	process.Stop()
}

func TestPartialFileOfAKilledServerIsDeletedWhenItsLeaseExpires(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, uploadBytes)
	killDuringUpload(t, device, attachment)

	device.Server.AdvanceClock(leaseDuration)
	device.Server.RunJob(jobs.TypeDeleteMedia)

	assert.Empty(t, listMediaFiles(t, device.Server))
}

func TestPartialReplacementOfAMissingFileIsDeletedWhenItsLeaseExpires(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	attachment, _ := attachFile(t, device, page, strings.Repeat("a", uploadBytes))
	require.NoError(t, os.Remove(listMediaFiles(t, device.Server)[0]))
	killDuringUpload(t, device, attachment)

	device.Server.AdvanceClock(leaseDuration)
	device.Server.RunJob(jobs.TypeDeleteMedia)

	assert.Empty(t, listMediaFiles(t, device.Server))
}

func TestSlowUploadRenewsItsLease(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, uploadBytes)
	upload := startPartialUpload(t, device, attachment, uploadBytes)
	initialExpiry := readLeaseExpiry(t, device.Server)

	device.Server.AdvanceClock(leaseDuration / 2)
	testserver.WaitUntil(t, func() bool { return readLeaseExpiry(t, device.Server).Sub(initialExpiry) >= leaseDuration/2 })
	device.Server.AdvanceClock(leaseDuration / 2)
	device.Server.RunJob(jobs.TypeDeleteMedia)

	assert.Contains(t, finishRawRequest(t, upload, uploadBytes/2), "HTTP/1.1 200")
}

func TestUploadWithAnExpiredLeaseIsNotAcknowledged(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, uploadBytes)
	upload := startPartialUpload(t, device, attachment, uploadBytes)

	// The deletion job has expired the lease, and has not deleted the file yet.
	require.NoError(t, device.Server.DB.Exec("UPDATE media_deletions SET due_at = ?", time.Time{}).Error)

	assert.Contains(t, finishRawRequest(t, upload, uploadBytes/2), "HTTP/1.1 503")
	assert.Nil(t, device.PullAll().Attachments[attachment.ID].RemoteKey)
}
