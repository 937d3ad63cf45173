package app_test

import (
	"bufio"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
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

func TestPongsDoNotKeepARefusedSocketOpen(t *testing.T) {
	// Each frame has the masking key 0, which leaves its payload unchanged.
	const emptyTokenFrame, pongFrame = "\x81\x82\x00\x00\x00\x00{}", "\x8a\x80\x00\x00\x00\x00"
	conn := openRawRequest(t, startServer(t).NewClient(""), "GET /sync/events", "Connection: Upgrade\r\nUpgrade: websocket\r\n"+
		"Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n")
	statusLine, err := bufio.NewReader(conn).ReadString('\n')
	require.NoError(t, err)
	require.Contains(t, statusLine, "101")
	require.NoError(t, conn.SetDeadline(time.Time{}))

	_, err = io.WriteString(conn, emptyTokenFrame)

	require.NoError(t, err)
	testserver.WaitUntil(t, func() bool {
		_, err := io.WriteString(conn, pongFrame)
		return err != nil
	})
}

func TestEventsRequireAnUpgrade(t *testing.T) {
	assertError(t, startDevice(t).Get("/sync/events"), http.StatusUpgradeRequired, api.ErrorCodeBadRequest)
}
