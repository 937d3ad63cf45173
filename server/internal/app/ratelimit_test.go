package app_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

func TestAddressGetsFiveCodesAnHourAcrossInstances(t *testing.T) {
	instances := startTwoInstances(t)

	statusCounts := runConcurrently(8, func(index int) int {
		return requestCode(instances[index%2].NewClient(""), ownerEmail).Status
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}, statusCounts)
}

func TestAddressGetsTwentyFailedAttemptsADay(t *testing.T) {
	server := startServer(t)
	for range 20 {
		require.Equal(t, http.StatusUnauthorized, verifyCode(server, ownerEmail, "000000").Status)
	}
	server.AdvanceClock(23 * time.Hour)

	response := verifyCode(server, ownerEmail, obtainCode(t, server, ownerEmail))

	assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestLimitEndsAtRetryAfter(t *testing.T) {
	client := startServer(t, testserver.Settings{"SIGN_IN_IP_LIMIT": "1"}).NewClient("")
	requestCode(client, ownerEmail)
	retryAfterSeconds, err := strconv.Atoi(requestCode(client, otherEmail).Header.Get("Retry-After"))
	require.NoError(t, err)

	client.Server.AdvanceClock(time.Duration(retryAfterSeconds) * time.Second)

	assert.Equal(t, http.StatusNoContent, requestCode(client, otherEmail).Status)
}

func TestIPLimitIdentifiesTheClient(t *testing.T) {
	cases := map[string]struct {
		trustedProxies, firstForwardedFor, secondForwardedFor string
		expectedStatus                                        int
	}{
		"header from an untrusted peer":     {"", "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"two clients behind a proxy":        {"127.0.0.1", "192.0.2.1", "192.0.2.2", http.StatusNoContent},
		"element that the client prepended": {"127.0.0.0/8", "192.0.2.1", "192.0.2.2, 192.0.2.1", http.StatusTooManyRequests},
		"two addresses of one IPv6 /64":     {"127.0.0.1", "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			client := startServer(t, testserver.Settings{"SIGN_IN_IP_LIMIT": "1", "TRUSTED_PROXIES": testCase.trustedProxies}).NewClient("")
			client.Header.Set("X-Forwarded-For", testCase.firstForwardedFor)
			requestCode(client, ownerEmail)

			client.Header.Set("X-Forwarded-For", testCase.secondForwardedFor)

			assert.Equal(t, testCase.expectedStatus, requestCode(client, otherEmail).Status)
		})
	}
}
