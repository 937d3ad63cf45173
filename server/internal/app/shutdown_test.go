package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daybinder/server/internal/testserver"
)

func TestReadinessFailsBeforeShutdown(t *testing.T) {
	server := startServer(t, testserver.Settings{"SHUTDOWN_DELAY": "3s"})
	client := server.NewClient("")

	go server.Stop()

	testserver.WaitUntil(t, func() bool { return client.Get("/readyz").Status == http.StatusServiceUnavailable })
	assert.Equal(t, http.StatusOK, client.Get("/livez").Status)
}

func TestShutdownClosesEvents(t *testing.T) {
	device := startDevice(t)
	stream := device.SubscribeToEvents()

	go device.Server.Stop()

	assert.Equal(t, 1001, stream.ReceiveCloseCode())
}

func TestShutdownFinishesRunningRequests(t *testing.T) {
	device, attachment := startDeviceWithAttachment(t, uploadBytes)
	stream := device.SubscribeToEvents()
	upload := startPartialUpload(t, device, attachment, uploadBytes)

	go device.Server.Stop()
	stream.ReceiveCloseCode() // The shutdown has begun.

	assert.Contains(t, finishRawRequest(t, upload, uploadBytes/2), "HTTP/1.1 200")
}
