package app_test

import (
	"bytes"
	"math/rand/v2"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/jobs"
	"daybinder/server/internal/testserver"
)

const (
	killCount    = 100
	maxKillDelay = 20 * time.Millisecond
	writerCount  = 3
)

// pageWrite is one push of a page with an attachment, and the upload of that attachment.
type pageWrite struct {
	page, attachment                         mutation
	isPushAcknowledged, isUploadAcknowledged bool
}

func buildFileContent(attachmentID string) string {
	return strings.Repeat(attachmentID, uploadBytes/len(attachmentID)+1)[:uploadBytes]
}

func sendPageWrite(t *testing.T, device *testserver.Client, tab mutation) pageWrite {
	sendRequest := func(method, path string, body []byte) (isAcknowledged bool) {
		response, err := device.TrySend(method, path, bytes.NewReader(body))
		return err == nil && assert.Equal(t, http.StatusOK, response.Status)
	}
	write := pageWrite{page: buildPage(tab, "text")}
	write.attachment = buildAttachment(write.page, uploadBytes)
	write.isPushAcknowledged = sendRequest(http.MethodPost, "/sync/push",
		testserver.EncodeJSON(t, fields{"mutations": []mutation{write.page, write.attachment}}))
	write.isUploadAcknowledged = write.isPushAcknowledged &&
		sendRequest(http.MethodPut, "/media/"+write.attachment.ID, []byte(buildFileContent(write.attachment.ID)))
	return write
}

// writeUntilKilled sends concurrent writes, and kills the device's server a random delay after the
// first has completed.
func writeUntilKilled(t *testing.T, device *testserver.Client, tab mutation) []pageWrite {
	var writes []pageWrite
	var mutex sync.Mutex
	var writers sync.WaitGroup
	//nolint:gosec // The delay is not a secret.
	scheduleKill := sync.OnceFunc(func() { time.AfterFunc(rand.N(maxKillDelay), device.Server.Stop) })
	for range writerCount {
		writers.Go(func() {
			for isRunning := true; isRunning; {
				write := sendPageWrite(t, device, tab)
				isRunning = write.isUploadAcknowledged
				scheduleKill()
				mutex.Lock()
				writes = append(writes, write)
				mutex.Unlock()
			}
		})
	}
	writers.Wait()
	return writes
}

func TestServerKilledDuringPushesAndUploads(t *testing.T) {
	device, tab := startDevice(t), buildTab()
	device.MustPush(tab)
	executablePath := testserver.BuildExecutable(t)

	var writes []pageWrite
	for range killCount {
		writes = append(writes, writeUntilKilled(t, device.Server.StartProcess(executablePath).NewClient(device.Token), tab)...)
	}

	fileCountBeforeCleanup := len(listMediaFiles(t, device.Server))
	device.Server.AdvanceClock(leaseDuration)
	device.Server.RunJob(jobs.TypeDeleteMedia)
	state := device.PullAll()
	remoteKeys := map[string]string{}
	for id, attachment := range state.Attachments {
		if attachment.RemoteKey != nil {
			remoteKeys[id] = *attachment.RemoteKey
		}
	}
	t.Logf("%d writes, %d uploaded files, %d interrupted files", len(writes), len(remoteKeys), fileCountBeforeCleanup-len(remoteKeys))

	t.Run("keeps every acknowledged change", func(t *testing.T) {
		for _, write := range writes {
			if write.isPushAcknowledged {
				require.Equal(t, "text", state.Pages[write.page.ID].PlainText)
			}
			if write.isUploadAcknowledged {
				require.NotEmpty(t, remoteKeys[write.attachment.ID])
			}
		}
	})
	t.Run("applies each push completely or not at all", func(t *testing.T) {
		assert.Len(t, state.Attachments, len(state.Pages))
	})
	t.Run("serves every file completely", func(t *testing.T) {
		for id, remoteKey := range remoteKeys {
			require.Equal(t, buildFileContent(id), string(device.Get("/media/"+remoteKey).Body))
		}
	})
	t.Run("deletes the files of interrupted uploads", func(t *testing.T) {
		require.Greater(t, fileCountBeforeCleanup, len(remoteKeys), "no kill interrupted an upload")
		assert.Len(t, listMediaFiles(t, device.Server), len(remoteKeys))
	})
}
