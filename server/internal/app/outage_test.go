package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

func startServerWithProxy(t *testing.T, variable string) (*testserver.Server, *testserver.Proxy) {
	t.Parallel()
	return testserver.StartWithProxy(t, variable)
}

func TestReadinessFollowsPostgreSQL(t *testing.T) {
	server, postgres := startServerWithProxy(t, "DATABASE_URL")
	postgres.Disconnect()
	assertError(t, server.NewClient("").Get("/readyz"), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	postgres.Reconnect()

	assert.Equal(t, http.StatusOK, server.NewClient("").Get("/readyz").Status)
}

func TestPushSucceedsAfterAPostgreSQLOutage(t *testing.T) {
	server, postgres := startServerWithProxy(t, "DATABASE_URL")
	device, tab := server.NewDevice(ownerEmail), buildTab()
	postgres.Disconnect()
	assertError(t, device.Post("/sync/push", fields{"mutations": []mutation{tab}}), http.StatusInternalServerError, api.ErrorCodeInternal)

	postgres.Reconnect()

	assert.Equal(t, []string{"accepted"}, listStatuses(device.Push(tab)))
}

func TestEventsDoNotReportAPostgreSQLOutageAsAnInvalidToken(t *testing.T) {
	server, postgres := startServerWithProxy(t, "DATABASE_URL")
	stream := server.NewDevice(ownerEmail).DialEvents()
	postgres.Disconnect()

	stream.SendToken()

	assert.Equal(t, 1011, stream.ReceiveCloseCode())
}

func TestUnresponsivePostgreSQLConnectionIsReplaced(t *testing.T) {
	server, postgres := startServerWithProxy(t, "DATABASE_URL")
	device := server.NewDevice(ownerEmail)
	postgres.Partition()

	device.Get("/sync/pull") // Returns at the database's timeout.

	assert.Equal(t, http.StatusOK, device.Get("/sync/pull").Status)
}

func TestSyncWorksOnAnInstanceThatStartsWhileRedisIsDown(t *testing.T) {
	server, redis := startServerWithProxy(t, "REDIS_URL")
	redis.Disconnect()
	instance := server.StartInstance()
	phone, tablet, tab := instance.NewDevice(ownerEmail), instance.NewDevice(ownerEmail), buildTab()
	stream := tablet.SubscribeToEvents()

	phone.MustPush(tab)

	stream.ReceiveCursor()
	assert.Contains(t, tablet.PullAll().Tabs, tab.ID)
}

func TestSignInRecoversAfterARedisOutage(t *testing.T) {
	server, redis := startServerWithProxy(t, "REDIS_URL")
	redis.Disconnect()
	for range 5 {
		assertError(t, requestCode(server.NewClient(""), ownerEmail), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}

	redis.Reconnect()

	assert.Equal(t, ownerEmail, signIn(t, server, ownerEmail).User.Email)
}

func TestEventsCrossInstancesAfterARedisOutage(t *testing.T) {
	server, redis := startServerWithProxy(t, "REDIS_URL")
	phone := server.NewDevice(ownerEmail)
	stream := server.StartInstance().NewClient(phone.Token).SubscribeToEvents()
	redis.Disconnect()
	server.WaitForSubscribedInstances(0)
	redis.Reconnect()
	server.WaitForSubscribedInstances(2)

	phone.MustPush(buildTab())

	assert.Equal(t, phone.PullAll().Cursor, stream.ReceiveCursor())
}

func TestCodeRequestedDuringAnSMTPOutageArrivesAfterIt(t *testing.T) {
	server, smtp := startServerWithProxy(t, "SMTP_URL")
	smtp.Disconnect()
	require.Equal(t, http.StatusNoContent, requestCode(server.NewClient(""), ownerEmail).Status)
	testserver.WaitUntil(t, func() bool { return strings.Contains(server.ReadLog(), "job failed") })

	smtp.Reconnect()

	assert.Equal(t, http.StatusOK, verifyCode(server, ownerEmail, server.Inbox.ReceiveMessage().Code).Status)
}
