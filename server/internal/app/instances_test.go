package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daybinder/server/internal/testserver"
)

func startTwoInstances(t *testing.T) [2]*testserver.Server {
	first := startServer(t)
	return [2]*testserver.Server{first, first.StartInstance()}
}

func TestPushPromptsADeviceOnAnotherInstance(t *testing.T) {
	instances := startTwoInstances(t)
	phone := instances[0].NewDevice(ownerEmail)
	stream := instances[1].NewClient(phone.Token).SubscribeToEvents()
	instances[0].WaitForSubscribedInstances(2)

	phone.MustPush(buildTab())

	assert.Equal(t, phone.PullAll().Cursor, stream.ReceiveCursor())
}

func TestAnotherInstanceServesAnUploadedFile(t *testing.T) {
	phone, _, page := startDeviceWithPage(t)
	_, path := attachFile(t, phone, page, "content")

	response := phone.Server.StartInstance().NewClient(phone.Token).Get(path)

	assert.Equal(t, "content", string(response.Body))
}
