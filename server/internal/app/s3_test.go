package app_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/testserver"
)

// startS3 starts an S3 simulator with one bucket. It sets the environment, so the test is serial.
func startS3(t *testing.T) (settings testserver.Settings, countObjects func() int) {
	t.Setenv("AWS_ACCESS_KEY_ID", "test")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "test")
	t.Setenv("AWS_EC2_METADATA_DISABLED", "true")
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	simulator := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(simulator.Close)

	settings = testserver.Settings{"MEDIA_BUCKET_URL": "s3://media?region=us-east-1&use_path_style=true&endpoint=" + simulator.URL}
	return settings, func() int {
		objects, err := backend.ListBucket("media", nil, gofakes3.ListBucketPage{})
		require.NoError(t, err)
		return len(objects.Contents)
	}
}

// startDeviceWithS3File uploads content to a new bucket.
func startDeviceWithS3File(t *testing.T, content string) (device *testserver.Client, downloadPath string, countObjects func() int) {
	settings, countObjects := startS3(t)
	device, tab := testserver.Start(t, settings).NewDevice(ownerEmail), buildTab()
	page := buildPage(tab, "text")
	device.MustPush(tab, page)
	_, downloadPath = attachFile(t, device, page, content)
	require.Equal(t, 1, countObjects())
	return device, downloadPath, countObjects
}

func TestS3BucketServesARangeOfAMultipartFile(t *testing.T) {
	device, path, _ := startDeviceWithS3File(t, strings.Repeat("a", 20<<20)+"end")

	device.Header.Set("Range", "bytes=-4")

	assert.Equal(t, "aend", string(device.Get(path).Body))
}

func TestDeletingAnAccountEmptiesItsS3Prefix(t *testing.T) {
	device, _, countObjects := startDeviceWithS3File(t, "content")

	device.Send(http.MethodDelete, "/account", nil)

	assert.Zero(t, countObjects())
}
