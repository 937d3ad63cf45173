package testserver

import (
	"bytes"
	"io"
	"net/http"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
)

// Client calls one instance and validates every response against the contract.
type Client struct {
	Server *Server
	Token  string
	// Header is sent with every request.
	Header http.Header
	// SkipValidation keeps the cost of the contract's checks out of a benchmark.
	SkipValidation bool

	t testing.TB
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Error is the content of the error envelope, if the response has one.
	Error api.ErrorDetail
}

// NewClient returns a client that sends token, unless it is empty.
func (s *Server) NewClient(token string) *Client {
	client := &Client{Server: s, Token: token, Header: http.Header{}, t: s.t}
	if token != "" {
		client.Header.Set("Authorization", "Bearer "+token)
	}
	return client
}

// Send makes a request. A body whose length net/http cannot determine is sent chunked.
func (c *Client) Send(method, path string, body io.Reader) Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.t, err)
	return response
}

// TrySend is Send for a connection that may fail.
func (c *Client) TrySend(method, path string, body io.Reader) (Response, error) {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, "http://"+c.Server.Address+path, body)
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	result, err := c.Server.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer func() { _ = result.Body.Close() }()

	response := Response{Status: result.StatusCode, Header: result.Header}
	if response.Body, err = io.ReadAll(result.Body); err != nil {
		return Response{}, err
	}
	if !c.SkipValidation {
		require.NoError(c.t, validateResponse(request, response))
	}
	if response.Status >= http.StatusBadRequest {
		response.Error = DecodeJSON[api.ErrorResponse](c.t, response.Body).Error
	}
	return response, nil
}

// Get makes a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post makes a POST request with value as JSON.
func (c *Client) Post(path string, value any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, bytes.NewReader(EncodeJSON(c.t, value)))
}

// DecodeSuccess requires the status 200 and decodes the body.
func DecodeSuccess[T any](t testing.TB, response Response) T {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, response.Error)
	return DecodeJSON[T](t, response.Body)
}

// DecodeJSON fails the test if data is not a T.
func DecodeJSON[T any](t testing.TB, data []byte) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal(data, &value))
	return value
}

// EncodeJSON fails the test if value cannot be encoded.
func EncodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	data, err := api.Encode(value)
	require.NoError(t, err)
	return data
}
