package app_test

import (
	"mime"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
)

func TestDownloadReturnsTheUploadedBytes(t *testing.T) {
	device, _, page := startDeviceWithPage(t)

	for _, content := range []string{"", "\x00\xff", strings.Repeat("0123456789", 10_000)} {
		_, path := attachFile(t, device, page, content)

		assert.Equal(t, content, string(device.Get(path).Body))
	}
}

func fetchDownloadHeader(t *testing.T, attachmentFields fields) http.Header {
	device, _, page := startDeviceWithPage(t)
	attachment := overrideFields(buildAttachment(page, 3), attachmentFields)
	device.MustPush(attachment)
	return device.Get(getDownloadPath(t, uploadContent(device, attachment, "<p>"))).Header
}

func TestDownloadIsNeverRendered(t *testing.T) {
	header := fetchDownloadHeader(t, fields{"name": "Plan.html", "mime": "text/html"})

	assert.Equal(t, "attachment; filename=Plan.html", header.Get("Content-Disposition"))
	assert.Equal(t, "application/octet-stream", header.Get("Content-Type"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
}

func TestDownloadKeepsTheNameAsText(t *testing.T) {
	const name = "смета \"50%\"\r\nSet-Cookie: a=b.html"

	header := fetchDownloadHeader(t, fields{"name": name})

	_, parameters, err := mime.ParseMediaType(header.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, name, parameters["filename"])
}

func TestDownloadHonoursOneByteRange(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	_, path := attachFile(t, device, page, "0123456789")
	type result struct {
		status             int
		contentRange, body string
	}

	for byteRange, expected := range map[string]result{
		"bytes=2-4":     {http.StatusPartialContent, "bytes 2-4/10", "234"},
		"bytes=8-":      {http.StatusPartialContent, "bytes 8-9/10", "89"},
		"bytes=8-99":    {http.StatusPartialContent, "bytes 8-9/10", "89"},
		"bytes=-3":      {http.StatusPartialContent, "bytes 7-9/10", "789"},
		"bytes=0-1,4-5": {http.StatusOK, "", "0123456789"},
	} {
		device.Header.Set("Range", byteRange)

		response := device.Get(path)

		assert.Equal(t, expected, result{response.Status, response.Header.Get("Content-Range"), string(response.Body)})
	}
}

func TestRangeOutsideTheFileIsRefused(t *testing.T) {
	device, _, page := startDeviceWithPage(t)
	_, path := attachFile(t, device, page, "0123456789")

	for _, byteRange := range []string{"bytes=10-", "bytes=-0", "bytes=99999999999999999999-"} {
		device.Header.Set("Range", byteRange)

		assertError(t, device.Get(path), http.StatusRequestedRangeNotSatisfiable, api.ErrorCodeRangeNotSatisfiable)
	}
}

func TestUnknownOrMalformedKeyIsNotFound(t *testing.T) {
	device := startDevice(t)

	for _, key := range []string{uuid.NewString(), "..%2Fother", "%00"} {
		assertError(t, device.Get("/media/"+key), http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
