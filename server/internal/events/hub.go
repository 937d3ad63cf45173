// Package events tells the connections of an account, on every instance, that the account changed.
package events

import (
	"context"
	"log/slog"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const publishQueueSize = 4096

// Hub delivers notifications directly within the instance, and to other instances over Redis.
//
// A notification has no content and can be lost while Redis is down. A subscriber reads the
// account's state from PostgreSQL after each one, and also at an interval.
type Hub struct {
	redis        *redis.Client
	channel      string
	instanceID   string
	logger       *slog.Logger
	publishQueue chan string

	mutex       sync.Mutex
	subscribers map[string]map[chan struct{}]bool
}

// NewHub returns a Hub that reaches the instances with the same namespace once Run is called.
func NewHub(client *redis.Client, namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		redis:        client,
		channel:      namespace + ":events",
		instanceID:   uuid.NewString(),
		logger:       logger,
		publishQueue: make(chan string, publishQueueSize),
		subscribers:  map[string]map[chan struct{}]bool{},
	}
}

// Subscribe returns the user's notifications. Those that arrive while one is unread are coalesced.
func (h *Hub) Subscribe(userID string) (notifications <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = map[chan struct{}]bool{}
	}
	h.subscribers[userID][subscriber] = true

	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[userID], subscriber)
		if len(h.subscribers[userID]) == 0 {
			delete(h.subscribers, userID)
		}
	}
}

// NotifyUser notifies the user's subscribers. It never waits for Redis.
func (h *Hub) NotifyUser(userID string) {
	h.notifyLocalSubscribers(userID)
	select {
	case h.publishQueue <- userID:
	default: // The queue fills only while publishing fails, which is logged.
	}
}

// Run exchanges notifications with the other instances until ctx is cancelled.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.publishNotifications(ctx) })
	group.Go(func() { h.receiveNotifications(ctx) })
	group.Wait()
}

func (h *Hub) publishNotifications(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case userID := <-h.publishQueue:
			if err := h.redis.Publish(ctx, h.channel, h.instanceID+" "+userID).Err(); err != nil && ctx.Err() == nil {
				h.logger.WarnContext(ctx, "cannot publish to other instances", "error", err)
			}
		}
	}
}

// receiveNotifications relies on go-redis to reconnect and resubscribe.
func (h *Hub) receiveNotifications(ctx context.Context) {
	subscription := h.redis.Subscribe(ctx, h.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		if senderID, userID, _ := strings.Cut(message.Payload, " "); senderID != h.instanceID {
			h.notifyLocalSubscribers(userID)
		}
	}
}

func (h *Hub) notifyLocalSubscribers(userID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[userID] {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
