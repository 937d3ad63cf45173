package testserver

import (
	"cmp"
	"context"
	"net/url"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/model"
)

// Mutation is an element of a push. Its payload is untyped, so that a test can make it invalid.
type Mutation struct {
	MutationID string         `json:"mutationId"`
	Entity     api.Entity     `json:"entity"`
	ID         string         `json:"id"`
	Op         string         `json:"op"`
	Payload    map[string]any `json:"payload"`
}

// Key returns the key of the mutated row.
func (m Mutation) Key() model.Key { return model.Key{Entity: m.Entity, ID: m.ID} }

// PullPage is one pull response.
type PullPage struct {
	Changes []struct {
		Entity api.Entity     `json:"entity"`
		ID     string         `json:"id"`
		Row    jsontext.Value `json:"row"`
	} `json:"changes"`
	Cursor  string `json:"cursor"`
	HasMore bool   `json:"hasMore"`
}

// Changes is the result of pulling until hasMore is false. Rows are keyed by id.
type Changes struct {
	Tabs        map[string]api.TabRow
	Pages       map[string]api.PageRow
	Tasks       map[string]api.TaskRow
	Attachments map[string]api.AttachmentRow
	SketchDocs  map[string]api.SketchDocRow
	Tombstones  []model.Key
	Cursor      string
}

// Push sends the mutations and returns their results.
func (c *Client) Push(mutations ...Mutation) []api.MutationResult {
	c.t.Helper()
	return DecodeSuccess[api.PushResponse](c.t, c.Post("/sync/push", map[string]any{"mutations": mutations})).Results
}

// MustPush requires that both the contract and the server accept every mutation.
func (c *Client) MustPush(mutations ...Mutation) {
	c.t.Helper()
	results := c.Push(mutations...)
	require.Len(c.t, results, len(mutations))
	for index, result := range results {
		require.Equal(c.t, api.MutationResultStatusAccepted, result.Status, result.Error)
		if !c.SkipValidation {
			require.NoError(c.t, ValidateSchema("Mutation", EncodeJSON(c.t, mutations[index])))
		}
	}
}

// PullPage makes one pull request.
func (c *Client) PullPage(since string) PullPage {
	c.t.Helper()
	return DecodeSuccess[PullPage](c.t, c.Get("/sync/pull?since="+url.QueryEscape(since)))
}

// PullAll returns the account's whole state.
func (c *Client) PullAll() Changes {
	c.t.Helper()
	return c.PullSince("")
}

// PullSince returns every change after the cursor.
func (c *Client) PullSince(cursor string) Changes {
	c.t.Helper()
	changes := Changes{
		Tabs:        map[string]api.TabRow{},
		Pages:       map[string]api.PageRow{},
		Tasks:       map[string]api.TaskRow{},
		Attachments: map[string]api.AttachmentRow{},
		SketchDocs:  map[string]api.SketchDocRow{},
		Cursor:      cursor,
	}
	for hasMore := true; hasMore; {
		page := c.PullPage(changes.Cursor)
		changes.Cursor, hasMore = page.Cursor, page.HasMore
		for _, change := range page.Changes {
			if change.Row.Kind() == 'n' {
				changes.Tombstones = append(changes.Tombstones, model.Key{Entity: change.Entity, ID: change.ID})
				continue
			}
			switch change.Entity {
			case api.EntityTab:
				changes.Tabs[change.ID] = DecodeJSON[api.TabRow](c.t, change.Row)
			case api.EntityPage:
				changes.Pages[change.ID] = DecodeJSON[api.PageRow](c.t, change.Row)
			case api.EntityTask:
				changes.Tasks[change.ID] = DecodeJSON[api.TaskRow](c.t, change.Row)
			case api.EntityAttachment:
				changes.Attachments[change.ID] = DecodeJSON[api.AttachmentRow](c.t, change.Row)
			case api.EntitySketchDoc:
				changes.SketchDocs[change.ID] = DecodeJSON[api.SketchDocRow](c.t, change.Row)
			}
		}
	}
	return changes
}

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
