package app_test

import (
	"fmt"
	"io"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daybinder/server/internal/testserver"
)

// openRawRequest writes the start of a request. rest follows the Authorization header.
func openRawRequest(t *testing.T, device *testserver.Client, methodAndPath, rest string) *net.TCPConn {
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", device.Server.Address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetDeadline(time.Now().Add(testserver.Timeout)))
	_, err = fmt.Fprintf(conn, "%s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n%s", methodAndPath, device.Token, rest)
	require.NoError(t, err)
	return conn.(*net.TCPConn)
}

// finishRawRequest sends byteCount more bytes, ends the input and returns all that the server sent.
func finishRawRequest(t *testing.T, conn *net.TCPConn, byteCount int) string {
	require.NoError(t, conn.SetDeadline(time.Now().Add(testserver.Timeout)))
	_, err := conn.Write(make([]byte, byteCount))
	require.NoError(t, err)
	require.NoError(t, conn.CloseWrite())
	response, err := io.ReadAll(conn)
	require.NoError(t, err)
	return string(response)
}
