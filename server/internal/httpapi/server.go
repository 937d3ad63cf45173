// Package httpapi serves the routes of api/openapi.yaml. It is the only package that imports Fiber.
package httpapi

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/valyala/fasthttp"

	"daybinder/server/internal/account"
	"daybinder/server/internal/auth"
	"daybinder/server/internal/config"
	"daybinder/server/internal/events"
	"daybinder/server/internal/media"
	"daybinder/server/internal/replication"
)

const (
	readTimeout = 30 * time.Second
	// syncTimeout lets the largest push or pull finish on a slow mobile network.
	syncTimeout     = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
	// prefetchBytes is the part of a body that fasthttp may read before the handler runs.
	prefetchBytes = 8 << 10

	mediaPathPrefix = "/media/"
)

// Services holds what the handlers call.
type Services struct {
	Auth         *auth.Service
	Accounts     *account.Writer
	Replication  *replication.Service
	Media        *media.Service
	Events       *events.Hub
	PingDatabase func(ctx context.Context) error
}

// Server implements the generated ServerInterface.
type Server struct {
	services Services
	settings config.Config
	logger   *slog.Logger
	app      *fiber.App

	isDraining atomic.Bool
	// socketsClosing is closed when the WebSockets must end.
	socketsClosing chan struct{}
	// socketLock is held for reading by each WebSocket handler, which Fiber's shutdown does not await.
	socketLock sync.RWMutex
}

// NewServer builds the middleware and the routes.
func NewServer(services Services, settings config.Config, logger *slog.Logger) *Server {
	server := &Server{services: services, settings: settings, logger: logger, socketsClosing: make(chan struct{})}
	server.app = fiber.New(fiber.Config{
		ErrorHandler:          sendError,
		DisableStartupMessage: true,
		CaseSensitive:         true,
		Immutable:             true,
		// With streaming, BodyLimit rejects nothing. openBody enforces the limit of each route.
		StreamRequestBody:            true,
		BodyLimit:                    prefetchBytes,
		DisablePreParseMultipartForm: true,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 syncTimeout,
		IdleTimeout:                  idleTimeout,
	})
	server.app.Server().HeaderReceived = selectTimeouts
	// Keeps raw headers, and so tokens, out of parse errors.
	server.app.Server().SecureErrorLogMessage = true

	server.app.Use(server.logRequest, trackBody, recover.New(recover.Config{EnableStackTrace: true}), setSecurityHeaders)
	if len(settings.AllowedOrigins) > 0 {
		server.app.Use(cors.New(cors.Config{
			AllowOrigins:  strings.Join(settings.AllowedOrigins, ","),
			ExposeHeaders: "Retry-After,Content-Range,X-Request-ID",
			MaxAge:        int(time.Hour.Seconds()),
		}))
	}
	server.app.Use(compress.New(compress.Config{
		Level: compress.LevelBestSpeed,
		Next:  func(c *fiber.Ctx) bool { return strings.HasPrefix(c.Path(), mediaPathPrefix) },
	}))
	RegisterHandlers(server.app, server)
	return server
}

// Serve handles requests until ctx is cancelled. It then fails the readiness check for
// ShutdownDelay, closes the WebSockets and waits for the running requests.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- s.app.Listener(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}

	s.isDraining.Store(true)
	time.Sleep(s.settings.ShutdownDelay)
	close(s.socketsClosing)
	err := s.app.ShutdownWithTimeout(shutdownTimeout)
	s.socketLock.Lock()
	defer s.socketLock.Unlock()
	return err
}

// selectTimeouts extends the timeouts of large transfers, because each covers a whole request.
func selectTimeouts(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	switch uri := header.RequestURI(); {
	case bytes.HasPrefix(uri, []byte(mediaPathPrefix)):
		return fasthttp.RequestConfig{ReadTimeout: media.TransferTimeout, WriteTimeout: media.TransferTimeout}
	case bytes.HasPrefix(uri, []byte("/sync/push")):
		return fasthttp.RequestConfig{ReadTimeout: syncTimeout}
	default:
		return fasthttp.RequestConfig{}
	}
}
