package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/jobs"
)

func TestEveryAccountRouteRequiresAToken(t *testing.T) {
	client := startServer(t).NewClient("")
	mediaPath := "/media/" + uuid.NewString()

	for _, route := range [][2]string{
		{http.MethodPost, "/auth/sign-out"}, {http.MethodDelete, "/account"},
		{http.MethodPost, "/sync/push"}, {http.MethodGet, "/sync/pull"},
		{http.MethodPut, mediaPath}, {http.MethodGet, mediaPath},
	} {
		assertError(t, client.Send(route[0], route[1], nil), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	device := startDevice(t)
	otherToken := device.Server.NewDevice(otherEmail).Token

	token := device.Token[:strings.LastIndex(device.Token, ".")] + otherToken[strings.LastIndex(otherToken, "."):]

	assert.Equal(t, http.StatusUnauthorized, device.Server.NewClient(token).Get("/sync/pull").Status)
}

func TestSignOutRevokesOnlyItsOwnToken(t *testing.T) {
	phone := startDevice(t)
	tablet := phone.Server.NewDevice(ownerEmail)

	require.Equal(t, http.StatusNoContent, phone.Send(http.MethodPost, "/auth/sign-out", nil).Status)

	assert.Equal(t, http.StatusUnauthorized, phone.Get("/sync/pull").Status)
	assert.Equal(t, http.StatusOK, tablet.Get("/sync/pull").Status)
}

func TestTokenExpiresAfterNinetyUnusedDays(t *testing.T) {
	device := startDevice(t)

	device.Server.AdvanceClock(90 * day)

	assert.Equal(t, http.StatusUnauthorized, device.Get("/sync/pull").Status)
}

func TestUseExtendsAToken(t *testing.T) {
	device := startDevice(t)
	device.Server.AdvanceClock(89 * day)
	device.PullAll()

	device.Server.AdvanceClock(89 * day)

	assert.Equal(t, http.StatusOK, device.Get("/sync/pull").Status)
}

func TestPruneJobDeletesOnlyExpiredRecords(t *testing.T) {
	server := startDevice(t).Server
	requestCode(server.NewClient(""), ownerEmail)
	server.AdvanceClock(90 * day)
	server.NewDevice(otherEmail)
	requestCode(server.NewClient(""), otherEmail)

	server.RunJob(jobs.TypePruneAuth)

	assert.Equal(t, 1, server.CountRows("sessions"))
	assert.Equal(t, 1, server.CountRows("sign_in_codes"))
	assert.Equal(t, 2, server.CountRows("rate_limit_events"), "one for the address and one for the IP")
}
