package app_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"daybinder/server/internal/api"
	"daybinder/server/internal/testserver"
)

func requestCode(client *testserver.Client, email string) testserver.Response {
	return client.Post("/auth/email/request", fields{"email": email})
}

func verifyCode(server *testserver.Server, email, code string) testserver.Response {
	return server.NewClient("").Post("/auth/email/verify", fields{"email": email, "code": code})
}

func obtainCode(t *testing.T, server *testserver.Server, email string) string {
	require.Equal(t, http.StatusNoContent, requestCode(server.NewClient(""), email).Status)
	return server.Inbox.ReceiveMessage().Code
}

func signIn(t *testing.T, server *testserver.Server, email string) api.VerifyResponse {
	return testserver.DecodeSuccess[api.VerifyResponse](t, verifyCode(server, email, obtainCode(t, server, email)))
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestEmailedCodeGivesAWorkingToken(t *testing.T) {
	server := startServer(t)

	session := signIn(t, server, ownerEmail)

	assert.Equal(t, http.StatusOK, server.NewClient(session.Token).Get("/sync/pull").Status)
}

func TestMessageHasTheCodeInItsSubjectTextAndHTML(t *testing.T) {
	server := startServer(t)

	requestCode(server.NewClient(""), ownerEmail)

	message := server.Inbox.ReceiveMessage()
	assert.Equal(t, ownerEmail, message.Recipient)
	assert.Regexp(t, `^\d{6} is your Daybinder code$`, message.Subject)
	assert.Contains(t, message.Bodies["text/plain"], message.Code)
	assert.Contains(t, message.Bodies["text/html"], message.Code)
}

func TestDeliveryIsRetriedAfterAnSMTPFailure(t *testing.T) {
	server := startServer(t)
	server.Inbox.RefuseNext.Store(true)

	code := obtainCode(t, server, ownerEmail)

	assert.Equal(t, http.StatusOK, verifyCode(server, ownerEmail, code).Status)
}

func TestAddressIsTrimmedAndCaseInsensitive(t *testing.T) {
	server := startServer(t)
	first := signIn(t, server, ownerEmail)

	second := signIn(t, server, "  Owner@EXAMPLE.com\n")

	assert.Equal(t, first.User, second.User)
}

func TestInvalidAddressIsRefused(t *testing.T) {
	client := startServer(t).NewClient("")

	for _, email := range []string{"", "owner", "Owner <owner@example.com>", `"owner"@example.com`, "a@example.com\r\nBcc: b@example.com"} {
		response := requestCode(client, email)

		assertError(t, response, http.StatusBadRequest, api.ErrorCodeBadRequest)
		assert.Contains(t, response.Error.Message, "email must be an email address")
	}
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	server := startServer(t)

	code := obtainCode(t, server, ownerEmail)

	var hash string
	require.NoError(t, server.DB.Raw("SELECT code_hash FROM sign_in_codes").Scan(&hash).Error)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(hash), []byte(code)))
}

func TestCodeIsSingleUseUnderConcurrentRequests(t *testing.T) {
	server := startServer(t)
	code := obtainCode(t, server, ownerEmail)

	statusCounts := runConcurrently(4, func(int) int { return verifyCode(server, ownerEmail, code).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, statusCounts)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	code := obtainCode(t, server, ownerEmail)

	server.AdvanceClock(10 * time.Minute)

	assertError(t, verifyCode(server, ownerEmail, code), http.StatusUnauthorized, api.ErrorCodeCodeInvalid)
}

func TestCodeIsValidOnlyForItsAddress(t *testing.T) {
	server := startServer(t)

	code := obtainCode(t, server, ownerEmail)

	assertError(t, verifyCode(server, otherEmail, code), http.StatusUnauthorized, api.ErrorCodeCodeInvalid)
}

func TestNewRequestInvalidatesTheEarlierCode(t *testing.T) {
	server := startServer(t)
	earlierCode := obtainCode(t, server, ownerEmail)

	requestCode(server.NewClient(""), ownerEmail)

	assertError(t, verifyCode(server, ownerEmail, earlierCode), http.StatusUnauthorized, api.ErrorCodeCodeInvalid)
}

func TestCodeAllowsFiveAttemptsAcrossInstances(t *testing.T) {
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		t.Run(fmt.Sprintf("after %d failures", failureCount), func(t *testing.T) {
			instances := startTwoInstances(t)
			code := obtainCode(t, instances[0], ownerEmail)

			runConcurrently(failureCount, func(index int) int {
				return verifyCode(instances[index%2], ownerEmail, buildWrongCode(code)).Status
			})

			assert.Equal(t, expectedStatus, verifyCode(instances[0], ownerEmail, code).Status)
		})
	}
}

func TestLogHoldsNoCodeTokenOrNoteText(t *testing.T) {
	server := startServer(t)
	code := obtainCode(t, server, ownerEmail)
	session := testserver.DecodeSuccess[api.VerifyResponse](t, verifyCode(server, ownerEmail, code))
	device, tab := server.NewClient(session.Token), buildTab()
	device.SubscribeToEvents()
	require.NoError(t, server.DB.Exec("ALTER TABLE pages ADD CHECK (false)").Error)

	response := device.Post("/sync/push", fields{"mutations": []mutation{tab, buildPage(tab, "confidential")}})

	require.Equal(t, http.StatusInternalServerError, response.Status)
	assert.NotRegexp(t, `\b`+code+`\b`, server.ReadLog())
	assert.NotContains(t, server.ReadLog(), session.Token)
	assert.NotContains(t, server.ReadLog(), "confidential")
}
