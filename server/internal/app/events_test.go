package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"daybinder/server/internal/api"
)

func TestEventsStartWithTheCurrentCursor(t *testing.T) {
	device, _, _ := startDeviceWithPage(t)
	stream := device.DialEvents()

	stream.SendToken()

	assert.Equal(t, device.PullAll().Cursor, stream.ReceiveCursor())
}

func TestPushPromptsTheOtherDevice(t *testing.T) {
	phone := startDevice(t)
	stream := phone.Server.NewDevice(ownerEmail).SubscribeToEvents()

	phone.MustPush(buildTab())

	assert.Equal(t, phone.PullAll().Cursor, stream.ReceiveCursor())
}

func TestUploadPromptsTheOtherDevice(t *testing.T) {
	phone, attachment := startDeviceWithAttachment(t, len("content"))
	stream := phone.Server.NewDevice(ownerEmail).SubscribeToEvents()

	uploadContent(phone, attachment, "content")

	assert.Equal(t, phone.PullAll().Cursor, stream.ReceiveCursor())
}

func TestHeartbeatRepeatsTheCursor(t *testing.T) {
	device := startDevice(t)
	stream := device.SubscribeToEvents()
	stream.ReadTimeout = time.Minute

	assert.Equal(t, device.PullAll().Cursor, stream.ReceiveCursor())
}

func TestEventsRefuseAnInvalidToken(t *testing.T) {
	stream := startServer(t).NewClient("invalid").DialEvents()

	stream.SendToken()

	assert.Equal(t, 4401, stream.ReceiveCloseCode())
}

func TestEventsCloseWhenNoTokenArrives(t *testing.T) {
	stream := startServer(t).NewClient("").DialEvents()

	assert.Equal(t, 4408, stream.ReceiveCloseCode())
}

func TestEventsCloseWhenTheTokenIsRevoked(t *testing.T) {
	for path, method := range map[string]string{"/auth/sign-out": http.MethodPost, "/account": http.MethodDelete} {
		t.Run(path, func(t *testing.T) {
			device := startDevice(t)
			stream := device.SubscribeToEvents()

			device.Send(method, path, nil)

			assert.Equal(t, 4401, stream.ReceiveCloseCode())
		})
	}
}

func TestEventsRequireAnUpgrade(t *testing.T) {
	assertError(t, startDevice(t).Get("/sync/events"), http.StatusUpgradeRequired, api.ErrorCodeBadRequest)
}
