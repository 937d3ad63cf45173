package testserver

import (
	"net/url"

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
