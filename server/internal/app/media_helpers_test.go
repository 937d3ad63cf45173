package app_test

import (
	"fmt"
	"net"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

func startDeviceWithAttachment(t *testing.T, sizeBytes int, settings ...testserver.Settings) (*testserver.Client, mutation) {
	device, _, page := startDeviceWithPage(t, settings...)
	attachment := buildAttachment(page, sizeBytes)
	device.MustPush(attachment)
	return device, attachment
}

func uploadContent(device *testserver.Client, attachment mutation, content string) testserver.Response {
	return device.Send(http.MethodPut, "/media/"+attachment.ID, strings.NewReader(content))
}

func getDownloadPath(t testing.TB, uploadResponse testserver.Response) string {
	return "/media/" + testserver.DecodeSuccess[api.UploadResponse](t, uploadResponse).RemoteKey
}

// attachFile creates an attachment and uploads its content.
func attachFile(t *testing.T, device *testserver.Client, page mutation, content string) (attachment mutation, downloadPath string) {
	attachment = buildAttachment(page, len(content))
	device.MustPush(attachment)
	return attachment, getDownloadPath(t, uploadContent(device, attachment, content))
}

func listMediaFiles(t *testing.T, server *testserver.Server) []string {
	files, err := filepath.Glob(filepath.Join(server.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return files
}

// startPartialUpload sends the first half of sizeBytes, and waits until the server is storing it.
func startPartialUpload(t *testing.T, device *testserver.Client, attachment mutation, sizeBytes int) *net.TCPConn {
	conn := openRawRequest(t, device, "PUT /media/"+attachment.ID,
		fmt.Sprintf("Content-Length: %d\r\n\r\n%s", sizeBytes, strings.Repeat("a", sizeBytes/2)))
	testserver.WaitUntil(t, func() bool { return len(listMediaFiles(t, device.Server)) == 1 })
	return conn
}
