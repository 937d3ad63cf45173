package app_test

import (
	"io"
	"maps"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

// startServer marks the test as parallel and starts a deployment for it.
func startServer(t *testing.T, settings ...testserver.Settings) *testserver.Server {
	t.Parallel()
	return testserver.Start(t, settings...)
}

func startDevice(t *testing.T, settings ...testserver.Settings) *testserver.Client {
	return startServer(t, settings...).NewDevice(ownerEmail)
}

// startDeviceWithPage returns a device whose account has one Tab with one page, "original".
func startDeviceWithPage(t *testing.T, settings ...testserver.Settings) (device *testserver.Client, tab, page mutation) {
	device, tab = startDevice(t, settings...), buildTab()
	page = buildPage(tab, "original")
	device.MustPush(tab, page)
	return device, tab, page
}

func deleteAndPurge(device *testserver.Client, root mutation, descendants ...mutation) {
	device.MustPush(buildDelete(root, 1), buildPurge(root, descendants...))
}

// getOnlyRow returns the one row whose id is not among excludedIDs.
func getOnlyRow[Row any](t *testing.T, rows map[string]Row, excludedIDs ...string) Row {
	t.Helper()
	remaining := maps.Clone(rows)
	for _, id := range excludedIDs {
		delete(remaining, id)
	}
	require.Len(t, remaining, 1)
	return slices.Collect(maps.Values(remaining))[0]
}

func assertError(t *testing.T, response testserver.Response, status int, code api.ErrorCode) {
	t.Helper()
	assert.Equal(t, status, response.Status)
	assert.Equal(t, code, response.Error.Code, response.Error.Message)
}

// runConcurrently calls action count times at once, and returns how often each result occurred.
func runConcurrently[Result comparable](count int, action func(index int) Result) map[Result]int {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = action(index) })
	}
	group.Wait()
	counts := map[Result]int{}
	for _, result := range results {
		counts[result]++
	}
	return counts
}

// hideLength makes net/http send the reader chunked.
func hideLength(reader io.Reader) io.Reader { return io.MultiReader(reader) }
