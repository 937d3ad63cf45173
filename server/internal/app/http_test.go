package app_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

func TestMalformedJSONIsABadRequestOnEveryRoute(t *testing.T) {
	device := startDevice(t)

	for _, path := range []string{"/auth/email/request", "/auth/email/verify", "/sync/push"} {
		for _, body := range []string{"", "{", "null", "[]", "{}", "{} {}", "\xff", `{"email":1,"code":1,"mutations":1}`} {
			assertError(t, device.Send(http.MethodPost, path, strings.NewReader(body)), http.StatusBadRequest, api.ErrorCodeBadRequest)
		}
	}
}

func TestOversizedSignInBodyIsRefused(t *testing.T) {
	client := startServer(t).NewClient("")

	response := client.Send(http.MethodPost, "/auth/email/request", hideLength(bytes.NewReader(make([]byte, 1<<20))))

	assertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestBrokenChunkedBodyIsABadRequest(t *testing.T) {
	device := startDevice(t)
	const start = "Transfer-Encoding: chunked\r\n\r\n10\r\n" + `{"mutations":[]}` + "\r\n"

	for name, ending := range map[string]string{"no last chunk": "", "invalid chunk size": "zz\r\n"} {
		response := finishRawRequest(t, openRawRequest(t, device, "POST /sync/push", start+ending), 0)

		assert.Contains(t, response, "HTTP/1.1 400", name)
	}
}

func TestUnreadBodyIsNotParsedAsARequest(t *testing.T) {
	client := startServer(t).NewClient("invalid")
	body := strings.Repeat("GET /livez HTTP/1.1\r\nHost: localhost\r\n\r\n", 1000)
	conn := openRawRequest(t, client, "POST /sync/push", fmt.Sprintf("Content-Length: %d\r\n\r\n%s", len(body), body))

	response := finishRawRequest(t, conn, 0)

	assert.Equal(t, 1, strings.Count(response, "HTTP/1.1 "))
	assert.Contains(t, response, "Connection: close")
}

func TestUnknownRouteUsesTheErrorEnvelope(t *testing.T) {
	assertError(t, startDevice(t).Get("/unknown"), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestJSONResponsesAreCompressed(t *testing.T) {
	device, _, _ := startDeviceWithPage(t)

	response := finishRawRequest(t, openRawRequest(t, device, "GET /sync/pull", "Accept-Encoding: gzip\r\n\r\n"), 0)

	assert.Contains(t, response, "Content-Encoding: gzip")
}

func TestRequestIDLinksTheResponseToTheLog(t *testing.T) {
	device := startDevice(t)

	requestID := device.Get("/sync/pull").Header.Get("X-Request-ID")

	require.NotEmpty(t, requestID)
	assert.Contains(t, device.Server.ReadLog(), requestID)
}

func TestOnlyAllowedOriginsPassAPreflight(t *testing.T) {
	client := startServer(t, testserver.Settings{"ALLOWED_ORIGINS": "https://preview.example"}).NewClient("")
	client.Header.Set("Access-Control-Request-Method", http.MethodPost)

	for origin, expected := range map[string]string{"https://preview.example": "https://preview.example", "https://other.example": ""} {
		client.Header.Set("Origin", origin)

		assert.Equal(t, expected, client.Send(http.MethodOptions, "/sync/push", nil).Header.Get("Access-Control-Allow-Origin"))
	}
}
