package testserver

import (
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// limitMemoryScript caps the writable memory of its argument at 256 MB. Linux counts thread stacks
// against the cap, so they are limited too.
const limitMemoryScript = `ulimit -d 262144 && ulimit -s 1024 && exec "$0"`

var listenAddressPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// BuildExecutable compiles the server without the race detector, and returns its path.
func BuildExecutable(t testing.TB) string {
	path := filepath.Join(t.TempDir(), "daybinder-server")
	//nolint:gosec // The only variable argument is the test's own directory.
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", path, "daybinder/server/cmd/daybinder-server").CombinedOutput()
	require.NoError(t, err, string(output))
	return path
}

// StartProcess starts another instance as a child process, which crashes if it exceeds the memory cap.
func (d *Deployment) StartProcess(executablePath string) *Server {
	//nolint:gosec // executablePath comes from BuildExecutable.
	command := exec.CommandContext(d.t.Context(), "sh", "-c", limitMemoryScript, executablePath)
	command.Env = append(os.Environ(), "LISTEN_ADDR=127.0.0.1:0", "LOG_LEVEL=info")
	for name, value := range d.environment {
		command.Env = append(command.Env, fmt.Sprintf("%s=%s", name, value))
	}
	var processLog logBuffer
	command.Stderr = io.MultiWriter(&processLog, &d.log)
	require.NoError(d.t, command.Start())

	server := &Server{Deployment: d, httpClient: &http.Client{Transport: &http.Transport{}, Timeout: Timeout}}
	server.Stop = sync.OnceFunc(func() {
		_ = command.Process.Kill()
		_ = command.Wait() // Reports the signal.
	})
	d.t.Cleanup(server.Stop)
	WaitUntil(d.t, func() bool { return listenAddressPattern.MatchString(processLog.String()) })
	server.Address = listenAddressPattern.FindStringSubmatch(processLog.String())[1]
	return server
}
