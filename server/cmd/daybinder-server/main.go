// Command daybinder-server serves Daybinder's API. docs/server.md describes its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"daybinder/server/internal/app"
	"daybinder/server/internal/config"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "daybinder-server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("invalid configuration:\n%w", err)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{})

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddr)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDR: %w", err)
	}
	return app.Run(ctx, settings, listener, logger, time.Now)
}

// redisLogger adapts slog to go-redis, whose logger is global.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, args...))
}
