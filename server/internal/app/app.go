// Package app assembles and runs one server instance.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"daybinder/server/internal/account"
	"daybinder/server/internal/auth"
	"daybinder/server/internal/config"
	"daybinder/server/internal/database"
	"daybinder/server/internal/events"
	"daybinder/server/internal/httpapi"
	"daybinder/server/internal/jobs"
	"daybinder/server/internal/mail"
	"daybinder/server/internal/media"
	"daybinder/server/internal/replication"
)

// Run serves requests from listener and processes jobs until ctx is cancelled, then shuts down
// gracefully. now is the clock of every expiry and rate limit.
func Run(ctx context.Context, settings config.Config, listener net.Listener, logger *slog.Logger, now func() time.Time) (err error) {
	closeResource := func(closeFunc func() error) { err = errors.Join(err, closeFunc()) }

	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)
	bucket, err := media.OpenBucket(ctx, settings.MediaBucketURL)
	if err != nil {
		return fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}
	defer closeResource(bucket.Close)
	queue := jobs.NewQueue(redisOptions, settings.RedisNamespace, logger)
	defer closeResource(queue.Close)
	redisClient := redis.NewClient(redisOptions)
	defer closeResource(redisClient.Close)

	hub := events.NewHub(redisClient, settings.RedisNamespace, logger)
	// The hub outlives ctx, so that requests that finish during shutdown still notify.
	hubContext, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	var hubGroup sync.WaitGroup
	hubGroup.Go(func() { hub.Run(hubContext) })
	defer hubGroup.Wait()
	defer stopHub()

	accounts := account.NewWriter(db, hub.NotifyUser)
	services := httpapi.Services{
		Auth: auth.NewService(auth.Options{
			DB:              db,
			JWTSecret:       []byte(settings.JWTSecret),
			IPLimit:         settings.SignInIPLimit,
			EnqueueDelivery: queue.EnqueueCodeDelivery,
			SendCode:        sender.SendCode,
			Now:             now,
		}),
		Accounts:     accounts,
		Replication:  replication.NewService(db, accounts, now),
		Media:        media.NewService(db, accounts, bucket, settings.MediaQuotaBytes, now),
		Events:       hub,
		PingDatabase: func(ctx context.Context) error { return db.WithContext(ctx).Exec("SELECT 1").Error },
	}
	err = queue.Start(jobs.Handlers{
		DeliverCode: services.Auth.DeliverCode,
		PruneAuth:   services.Auth.PruneExpired,
		ExpireTrash: services.Replication.ExpireTrash,
		DeleteMedia: services.Media.RunDueDeletions,
	})
	if err != nil {
		return fmt.Errorf("start jobs: %w", err)
	}

	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return httpapi.NewServer(services, settings, logger).Serve(ctx, listener)
}
