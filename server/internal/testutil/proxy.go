package testutil

import (
	"cmp"
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, so that a test can cut one server off from PostgreSQL, Redis or SMTP.
type Proxy struct {
	// URL is the target's URL with the proxy's address in it.
	URL  string
	Port int

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartProxy returns a proxy to the host of targetURL, whose port is defaultPort unless the URL names one.
func StartProxy(t testing.TB, targetURL, defaultPort string) *Proxy {
	t.Helper()
	parsed, err := url.Parse(targetURL)
	require.NoError(t, err)
	targetAddress := net.JoinHostPort(parsed.Hostname(), cmp.Or(parsed.Port(), defaultPort))
	listener := listenOnLoopback(t)
	parsed.Host = listener.Addr().String()

	proxy := &Proxy{URL: parsed.String(), Port: listener.Addr().(*net.TCPAddr).Port}
	t.Cleanup(proxy.Interrupt)
	go acceptConnections(listener, func(client net.Conn) {
		if !proxy.track(client) {
			return
		}
		target, err := new(net.Dialer).DialContext(context.Background(), "tcp", targetAddress)
		if err != nil {
			return
		}
		go copyAndClose(target, client)
		copyAndClose(client, target)
	})
	return proxy
}

// Interrupt closes the open connections, and each new one until Resume.
func (p *Proxy) Interrupt() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Resume forwards new connections again.
func (p *Proxy) Resume() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *Proxy) track(connection net.Conn) (isUp bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, connection)
	return !p.isDown
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

// acceptConnections serves and then closes each connection, until the listener is closed.
func acceptConnections(listener net.Listener, serve func(net.Conn)) {
	for {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		go func() {
			serve(connection)
			_ = connection.Close()
		}()
	}
}
