package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daybinder/server/internal/testserver"
)

func startTwoInstances(t *testing.T) [2]*testserver.Server {
	first := startServer(t)
	return [2]*testserver.Server{first, first.StartInstance()}
}

func TestPushPromptsADeviceOnAnotherInstance(t *testing.T) {
	instances := startTwoInstances(t)
	phone := instances[0].NewDevice(ownerEmail)
	stream := instances[1].NewClient(phone.Token).SubscribeToEvents()

	phone.MustPush(buildTab())

	assert.Equal(t, phone.PullAll().Cursor, stream.ReceiveCursor())
}

func TestAnotherInstanceServesAnUploadedFile(t *testing.T) {
	phone, _, page := startDeviceWithPage(t)
	_, path := attachFile(t, phone, page, "content")

	response := phone.Server.StartInstance().NewClient(phone.Token).Get(path)

	assert.Equal(t, "content", string(response.Body))
}

func TestReadinessFailsBeforeShutdown(t *testing.T) {
	server := startServer(t, testserver.Settings{"SHUTDOWN_DELAY": "3s"})
	client := server.NewClient("")

	go server.Stop()

	testserver.WaitUntil(t, func() bool { return client.Get("/readyz").Status == http.StatusServiceUnavailable })
	assert.Equal(t, http.StatusOK, client.Get("/livez").Status)
}

func TestShutdownClosesEventsAndFinishesRunningRequests(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, uploadBytes)
	stream := device.SubscribeToEvents()
	upload := startPartialUpload(t, device, attachment, uploadBytes)

	go device.Server.Stop()

	assert.Equal(t, 1001, stream.ReceiveCloseCode())
	assert.Contains(t, finishRawRequest(t, upload, uploadBytes/2), "HTTP/1.1 200")
}
