package testserver

import (
	"cmp"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var defaultPorts = map[string]string{"postgres": "5432", "postgresql": "5432", "redis": "6379"}

// Proxy forwards loopback connections to a service, and simulates its outages.
type Proxy struct {
	url string

	mutex          sync.Mutex
	isDisconnected bool
	connections    []*proxiedConnection
}

type proxiedConnection struct {
	client, service net.Conn
	isPartitioned   atomic.Bool
}

func startProxy(t testing.TB, serviceURL string) *Proxy {
	location, err := url.Parse(serviceURL)
	require.NoError(t, err)
	serviceAddress := net.JoinHostPort(location.Hostname(), cmp.Or(location.Port(), defaultPorts[location.Scheme]))
	listener := listenOnLoopback(t)
	location.Host = listener.Addr().String()
	proxy := &Proxy{url: location.String()}
	t.Cleanup(func() {
		assert.NoError(t, listener.Close())
		proxy.Disconnect()
	})

	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forwardConnection(client, serviceAddress)
		}
	}()
	return proxy
}

// Disconnect closes every connection, and each new one until Reconnect.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = true
	for _, connection := range p.connections {
		_ = connection.client.Close()
	}
}

// Reconnect forwards new connections again.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = false
}

// Partition leaves the existing connections open and unanswered, as after a failover to another
// host. New connections work.
func (p *Proxy) Partition() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.isPartitioned.Store(true)
		_ = connection.service.Close()
	}
}

func (p *Proxy) forwardConnection(client net.Conn, serviceAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDisconnected {
		_ = client.Close()
		return
	}
	service, err := new(net.Dialer).Dial("tcp", serviceAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	connection := &proxiedConnection{client: client, service: service}
	p.connections = append(p.connections, connection)
	go func() {
		_, _ = io.Copy(service, client)
		_ = service.Close()
	}()
	go func() {
		_, _ = io.Copy(client, service)
		if !connection.isPartitioned.Load() {
			_ = client.Close()
		}
	}()
}
