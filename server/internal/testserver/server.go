// Package testserver runs the real server for tests and benchmarks, on a temporary database of the
// PostgreSQL at DATABASE_URL and in a namespace of its own on the Redis at REDIS_URL.
package testserver

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daybinder/server/internal/app"
	"daybinder/server/internal/auth"
	"daybinder/server/internal/config"
	"daybinder/server/internal/database"
)

// Timeout bounds every wait for a condition.
const Timeout = 20 * time.Second

const pollInterval = 10 * time.Millisecond

// Settings overrides environment variables of the server.
type Settings map[string]string

// Deployment is the state that the instances of one test share.
type Deployment struct {
	DB             *gorm.DB
	Inbox          *Inbox
	MediaDirectory string

	t           testing.TB
	environment Settings
	settings    config.Config
	clockOffset atomic.Int64
	log         logBuffer
}

// Server is one running instance.
type Server struct {
	*Deployment
	Address string
	// Stop ends the instance and waits for it: gracefully after StartInstance, and with SIGKILL after
	// StartProcess. The test's cleanup calls it too.
	Stop func()

	httpClient *http.Client
}

// Start starts an instance of a new deployment.
func Start(t testing.TB, overrides ...Settings) *Server {
	t.Helper()
	return newDeployment(t, overrides...).startFirstInstance()
}

// StartWithProxy is Start with a Proxy in front of the service whose URL is in variable.
func StartWithProxy(t testing.TB, variable string) (*Server, *Proxy) {
	t.Helper()
	deployment := newDeployment(t)
	proxy := startProxy(t, deployment.environment[variable])
	deployment.environment[variable] = proxy.url
	return deployment.startFirstInstance(), proxy
}

func newDeployment(t testing.TB, overrides ...Settings) *Deployment {
	deployment := &Deployment{t: t, Inbox: startInbox(t), MediaDirectory: t.TempDir()}
	deployment.environment = Settings{
		"DATABASE_URL":     createDatabase(t),
		"REDIS_URL":        getRedisURL(),
		"REDIS_NAMESPACE":  createRedisNamespace(t),
		"JWT_SECRET":       uuid.NewString(),
		"SMTP_URL":         "smtp://" + deployment.Inbox.address,
		"MAIL_FROM":        "Daybinder <sign-in@daybinder.test>",
		"MEDIA_BUCKET_URL": "file://" + deployment.MediaDirectory,
	}
	for _, override := range overrides {
		maps.Copy(deployment.environment, override)
	}
	return deployment
}

func (d *Deployment) startFirstInstance() *Server {
	var err error
	d.settings, err = config.Load(d.environment)
	require.NoError(d.t, err)

	server := d.StartInstance()
	d.DB, err = database.Open(d.settings.DatabaseURL)
	require.NoError(d.t, err)
	d.t.Cleanup(func() { database.Close(d.DB) })
	return server
}

// StartInstance starts another instance on the same services.
func (d *Deployment) StartInstance() *Server {
	listener := listenOnLoopback(d.t)
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() {
		if err := app.Run(ctx, d.settings, listener, slog.New(slog.NewJSONHandler(&d.log, nil)), d.getTime); err != nil {
			d.t.Errorf("run server: %v", err)
		}
		_ = listener.Close()
	})

	httpClient := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 1000}}
	server := &Server{Deployment: d, Address: listener.Addr().String(), httpClient: httpClient}
	server.Stop = func() {
		httpClient.CloseIdleConnections()
		cancel()
		running.Wait()
	}
	d.t.Cleanup(func() {
		server.Stop()
		if d.t.Failed() {
			d.t.Logf("server log:\n%.4000s", d.ReadLog())
		}
	})
	require.Equal(d.t, http.StatusOK, server.NewClient("").Get("/readyz").Status)
	return server
}

// NewDevice returns a signed-in client. It skips the emailed code, which costs two bcrypt hashes.
func (s *Server) NewDevice(email string) *Client {
	session, err := auth.NewService(auth.Options{JWTSecret: []byte(s.settings.JWTSecret)}).CreateSession(s.DB, email, s.getTime())
	require.NoError(s.t, err)
	return s.NewClient(session.Token)
}

// AdvanceClock moves the clock of every instance forward.
func (d *Deployment) AdvanceClock(duration time.Duration) { d.clockOffset.Add(int64(duration)) }

func (d *Deployment) getTime() time.Time { return time.Now().Add(time.Duration(d.clockOffset.Load())) }

// CountRows returns the number of rows in a table.
func (d *Deployment) CountRows(table string) int {
	var rowCount int64
	require.NoError(d.t, d.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// ReadLog returns what the instances have logged.
func (d *Deployment) ReadLog() string { return d.log.String() }

// WaitUntil fails the test unless condition becomes true within Timeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, Timeout, pollInterval)
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(data)
}

func (l *logBuffer) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.String()
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
