package testserver

import (
	"cmp"
	"context"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
)

// EventStream is a connection to /sync/events.
type EventStream struct {
	// ReadTimeout bounds the wait for a frame. It defaults to Timeout.
	ReadTimeout time.Duration

	client *Client
	conn   *websocket.Conn
}

// DialEvents opens the WebSocket without authenticating.
func (c *Client) DialEvents() *EventStream {
	c.t.Helper()
	conn, _, err := websocket.Dial(c.t.Context(), "ws://"+c.Server.Address+"/sync/events", nil) //nolint:bodyclose // Dial owns the response's body.
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = conn.CloseNow() })
	return &EventStream{client: c, conn: conn}
}

// SubscribeToEvents opens the WebSocket, authenticates and consumes the initial cursor.
func (c *Client) SubscribeToEvents() *EventStream {
	c.t.Helper()
	stream := c.DialEvents()
	stream.SendToken()
	stream.ReceiveCursor()
	return stream
}

// SendToken authenticates with the client's token.
func (s *EventStream) SendToken() {
	require.NoError(s.client.t, wsjson.Write(s.client.t.Context(), s.conn, api.EventsAuthentication{Token: s.client.Token}))
}

// ReceiveCursor waits for the next event.
func (s *EventStream) ReceiveCursor() string {
	t := s.client.t
	t.Helper()
	data, err := s.readMessage()
	require.NoError(t, err)
	require.NoError(t, ValidateSchema("CursorEvent", data))
	return DecodeJSON[api.CursorEvent](t, data).Cursor
}

// ReceiveCloseCode returns the code of the next frame, or -1 if that is not a close frame.
func (s *EventStream) ReceiveCloseCode() int {
	_, err := s.readMessage()
	return int(websocket.CloseStatus(err))
}

func (s *EventStream) readMessage() ([]byte, error) {
	ctx, cancel := context.WithTimeout(s.client.t.Context(), cmp.Or(s.ReadTimeout, Timeout))
	defer cancel()
	_, data, err := s.conn.Read(ctx)
	return data, err
}
