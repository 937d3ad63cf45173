package httpapi

import (
	"context"
	"errors"
	"net"
	"sync"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
)

const (
	socketAuthenticationTimeout = 5 * time.Second
	// heartbeatInterval also bounds the delay of a change whose notification was lost.
	heartbeatInterval  = 25 * time.Second
	pongTimeout        = 3 * heartbeatInterval
	socketWriteTimeout = 10 * time.Second

	closeUnauthorized          = 4401
	closeAuthenticationTimeout = 4408
)

// StreamEvents handles GET /sync/events.
func (s *Server) StreamEvents(c *fiber.Ctx) error {
	return websocket.New(s.serveSocket)(c)
}

func (s *Server) serveSocket(conn *websocket.Conn) {
	s.socketLock.RLock()
	defer s.socketLock.RUnlock()

	token, err := readToken(conn)
	if netErr, ok := errors.AsType[net.Error](err); ok && netErr.Timeout() {
		sendClose(conn, closeAuthenticationTimeout)
		return
	}
	if err != nil {
		sendClose(conn, closeUnauthorized)
		return
	}

	connected, markDisconnected := context.WithCancel(context.Background())
	defer markDisconnected()
	var reader sync.WaitGroup
	reader.Go(func() { monitorPeer(conn, markDisconnected) })
	sendClose(conn, s.sendCursors(conn, token, connected.Done()))
	// Fiber reuses conn once this function returns, so the reader must end first.
	_ = conn.NetConn().SetReadDeadline(time.Now().Add(time.Second))
	reader.Wait()
}

func readToken(conn *websocket.Conn) (string, error) {
	conn.SetReadLimit(maxSmallBodyBytes)
	if err := conn.SetReadDeadline(time.Now().Add(socketAuthenticationTimeout)); err != nil {
		return "", err
	}
	_, data, err := conn.ReadMessage()
	if err != nil {
		return "", err
	}
	var message api.EventsAuthentication
	if err := json.Unmarshal(data, &message); err != nil {
		return "", err
	}
	return message.Token, conn.SetReadDeadline(time.Time{})
}

// monitorPeer reads until an error, and calls markDisconnected then or after pongTimeout without a
// pong. It leaves the read deadline to its caller, so that pongs cannot keep a closed socket open.
func monitorPeer(conn *websocket.Conn, markDisconnected func()) {
	defer markDisconnected()
	pongTimer := time.AfterFunc(pongTimeout, markDisconnected)
	defer pongTimer.Stop()
	conn.SetPongHandler(func(string) error {
		pongTimer.Reset(pongTimeout)
		return nil
	})
	for {
		if _, _, err := conn.ReadMessage(); err != nil {
			return
		}
	}
}

// sendCursors sends the account's cursor at once, whenever it changes and at each heartbeat. It
// checks the token each time, so a revoked token ends the connection. It returns the close code.
func (s *Server) sendCursors(conn *websocket.Conn, token string, disconnected <-chan struct{}) int {
	ctx := context.Background()
	session, err := s.services.Auth.Authenticate(ctx, token)
	if err != nil {
		return s.reportSocketError(err)
	}
	notifications, unsubscribe := s.services.Events.Subscribe(session.UserID)
	defer unsubscribe()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	for sentCursor := ""; ; {
		cursor, err := s.readCursor(ctx, token)
		if err != nil {
			return s.reportSocketError(err)
		}
		if cursor != sentCursor && sendCursor(conn, cursor) != nil {
			return websocket.CloseGoingAway
		}
		sentCursor = cursor

		select {
		case <-notifications:
		case <-heartbeat.C:
			// JavaScript cannot observe pings, so the app detects a dead connection by missing cursors.
			sentCursor = ""
			// A failed ping needs no handling: without a pong, pongTimeout expires.
			_ = conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-s.socketsClosing:
			return websocket.CloseGoingAway
		}
	}
}

func (s *Server) readCursor(ctx context.Context, token string) (string, error) {
	session, err := s.services.Auth.Authenticate(ctx, token)
	if err != nil {
		return "", err
	}
	return s.services.Replication.ReadLatestCursor(ctx, session.UserID)
}

// reportSocketError logs an internal error, and returns the close code for err.
func (s *Server) reportSocketError(err error) int {
	if failure, ok := errors.AsType[*apierr.Error](err); ok && failure.Code == api.ErrorCodeUnauthorized {
		return closeUnauthorized
	}
	s.logger.Error("event stream failed", "error", err)
	return websocket.CloseInternalServerErr
}

func sendCursor(conn *websocket.Conn, cursor string) error {
	if err := conn.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(api.CursorEvent{Cursor: cursor})
}

// sendClose ignores a failure, because the peer may be gone already.
func sendClose(conn *websocket.Conn, code int) {
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
}
