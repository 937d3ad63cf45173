package app_test

import (
	"io/fs"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

// Written by release 1.0.0, and never to be regenerated: every release must start on it.
const fixtureDirectory = "testdata/1.0.0"

// fixtureState is what the deployment and the owner's device held at the time of the dump.
type fixtureState struct {
	DumpedAt         time.Time `json:"dumpedAt"`
	JWTSecret        string    `json:"jwtSecret"`
	Token            string    `json:"token"`
	AcceptedMutation mutation  `json:"acceptedMutation"`
}

func readFixture(t *testing.T, name string) []byte {
	data, err := fs.ReadFile(os.DirFS(fixtureDirectory), name)
	require.NoError(t, err)
	return data
}

// startUpgradedDevice starts the server on the fixture. The device uses the token that 1.0.0 issued,
// and page is the create of a page whose body is now "current".
func startUpgradedDevice(t *testing.T) (device *testserver.Client, page mutation) {
	t.Parallel()
	state := testserver.DecodeJSON[fixtureState](t, readFixture(t, "state.json"))
	settings := testserver.Settings{"JWT_SECRET": state.JWTSecret}
	server := testserver.StartFromDump(t, string(readFixture(t, "dump.sql")), state.DumpedAt, settings)
	require.NoError(t, os.CopyFS(server.MediaDirectory, os.DirFS(fixtureDirectory+"/media")))
	return server.NewClient(state.Token), state.AcceptedMutation
}

func TestUpgradeKeepsEveryRowAndTombstone(t *testing.T) {
	device, _ := startUpgradedDevice(t)

	assert.JSONEq(t, string(readFixture(t, "pull.json")), string(device.Get("/sync/pull?since=").Body))
}

func TestUpgradeKeepsTheOtherAccount(t *testing.T) {
	device, _ := startUpgradedDevice(t)

	tabs := device.Server.NewDevice(otherEmail).PullAll().Tabs

	assert.Equal(t, "Other account", getOnlyRow(t, tabs).Name)
}

func TestUpgradeKeepsCursorsValid(t *testing.T) {
	device, _ := startUpgradedDevice(t)
	cursor := testserver.DecodeJSON[testserver.PullPage](t, readFixture(t, "pull.json")).Cursor

	device.MustPush(overrideFields(buildTab(), fields{"name": "New"}))

	assert.Equal(t, "New", getOnlyRow(t, device.PullSince(cursor).Tabs).Name)
}

func TestUpgradeKeepsAcceptedMutationIDs(t *testing.T) {
	device, page := startUpgradedDevice(t)

	assert.Equal(t, api.MutationResultStatusDuplicate, device.Push(page)[0].Status)
}

func TestUpgradeKeepsBodyHashes(t *testing.T) {
	device, page := startUpgradedDevice(t)
	cursor := device.PullAll().Cursor

	device.MustPush(buildEdit(page, 0, "current", "edited"))

	assert.Equal(t, "edited", getOnlyRow(t, device.PullSince(cursor).Pages).PlainText)
}

func TestUpgradeKeepsMedia(t *testing.T) {
	device, _ := startUpgradedDevice(t)

	response := device.Get("/media/0074870e-bafa-4a08-b0bc-c5363a3320aa")

	assert.Equal(t, "content", string(response.Body))
}
