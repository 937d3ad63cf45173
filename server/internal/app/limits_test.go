package app_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/testserver"
)

// fillerBytes keeps a push just under its limit of 16 MB, so that the server parses it.
const fillerBytes = 16<<20 - 1024

func buildFiller(element string) string { return strings.Repeat(element, fillerBytes/len(element)) }

func buildWideObject() string {
	object := []byte(`{"last":0`)
	for index := 0; len(object) < fillerBytes; index++ {
		object = fmt.Appendf(object, `,"%x":0`, index)
	}
	return string(object) + "}"
}

func buildRawPush(row mutation, op, payload string) string {
	return fmt.Sprintf(`{"mutations":[{"mutationId":%q,"entity":%q,"id":%q,"op":%q,"payload":%s}]}`, row.ID, row.Entity, row.ID, op, payload)
}

func TestInputPastALimitIsRefusedUnderTheMemoryCap(t *testing.T) {
	device, tab, page := startDeviceWithPage(t)
	attachment := buildAttachment(page, 100<<20)
	device.MustPush(attachment)
	before := device.PullAll()
	client := device.Server.StartProcess(testserver.BuildExecutable(t)).NewClient(device.Token)
	const push = "POST /sync/push"
	wideObject := buildWideObject()
	cases := []struct{ name, request, body, expectedMessage string }{
		{"file", "PUT /media/" + attachment.ID, strings.Repeat("a", 100<<20+1), "at most 104857600 bytes"},
		{"sign-in body", "POST /auth/email/request", buildFiller("["), "at most 4096 bytes"},
		{"push size", push, strings.Repeat(" ", 16<<20+1), "at most 16777216 bytes"},
		{"mutation count", push, `{"mutations":[` + buildFiller("{},") + `{}]}`, "at most 500 elements"},
		{"nested arrays", push, buildFiller("["), "at most 16 levels deep"},
		{"nested payload", push, buildRawPush(tab, "update", buildFiller(`{"a":`)), "at most 16 levels deep"},
		{"request fields", push, wideObject, "at most 64 fields"},
		{"payload fields", push, buildRawPush(tab, "update", wideObject), "at most 64 fields"},
		{"expectedRows", push, buildRawPush(tab, "purge", `{"expectedRows":[`+buildFiller("null,")+`{}]}`), "array of valid elements"},
		{"mutationId", push, `{"mutations":[{"mutationId":"` + buildFiller("a") + `"}]}`, "must be a lower-case UUID"},
		{"Tab name", push, buildRawPush(tab, "update", `{"name":"`+buildFiller("a")+`"}`), "at most 40 code points"},
		{"bodyJson", push, buildRawPush(page, "update", `{"baseBodyHash":"","bodyJson":"`+buildFiller("a")+`"}`), "at most 5242880 bytes"},
		{
			"strokesJson", push,
			buildRawPush(buildSketchDoc(attachment), "create", `{"imagesJson":"","labelsJson":"","strokesJson":"`+buildFiller("a")+`"}`),
			"at most 5242880 bytes",
		},
	}

	for _, testCase := range cases {
		method, path, _ := strings.Cut(testCase.request, " ")
		startedAt := time.Now()
		response, err := client.TrySend(method, path, hideLength(strings.NewReader(testCase.body)))
		t.Logf("%s: %d after %s", testCase.name, response.Status, time.Since(startedAt))

		require.NoError(t, err, testCase.name)
		require.Less(t, len(response.Body), 1024, testCase.name)
		assert.Contains(t, string(response.Body), testCase.expectedMessage, testCase.name)
	}

	assert.Equal(t, before, client.PullAll())
}
