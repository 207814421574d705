package testutil

import (
	"cmp"
	"context"
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/application"
	"tourmile/server/internal/config"
)

// waitTimeout only bounds a failing test. No test asserts how fast something is.
const waitTimeout = 45 * time.Second

// Process is the whole application, with sockets, Redis and jobs, on a loopback port.
type Process struct {
	Address string
	Log     *LogRecorder
	// Stop shuts the process down gracefully, and returns when it has ended.
	Stop func()

	server *Server
}

// StartProcess runs the application on s's database, clock and inbox until the test ends.
func (s *Server) StartProcess(configure ...func(*config.Config)) *Process {
	s.T.Helper()
	settings := s.Config
	for _, apply := range configure {
		apply(&settings)
	}
	s.removeRedisKeysAtEnd()

	listener := listenOnLoopback(s.T)
	process := &Process{Address: listener.Addr().String(), Log: &LogRecorder{}}
	log := process.Log.NewLogger(s.T)
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- application.Run(ctx, listener, settings, s.Clock.Now, log) }()

	transport := &http.Transport{DisableKeepAlives: true}
	process.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(s.T, <-result)
	})
	s.T.Cleanup(process.Stop)

	remote := *s
	remote.send = func(request *http.Request) (*http.Response, error) {
		request.URL.Host, request.Host = process.Address, process.Address
		return transport.RoundTrip(request)
	}
	process.server = &remote
	remote.NewAnonymousClient().Get("/healthz").RequireStatus(http.StatusOK)
	return process
}

// Use returns a copy of client that sends its requests to the process.
func (p *Process) Use(client *Client) *Client {
	remoteClient := *client
	remoteClient.Server = p.server
	return &remoteClient
}

// OpenRedis returns a direct connection to Redis, and the name of the processes' queue and channel.
func (s *Server) OpenRedis() (client *redis.Client, namespace string) {
	s.T.Helper()
	options, err := redis.ParseURL(s.Config.RedisURL)
	require.NoError(s.T, err)
	client = redis.NewClient(options)
	s.T.Cleanup(func() { assert.NoError(s.T, client.Close()) })
	require.NoError(s.T, client.Ping(s.T.Context()).Err(), "the tests need Redis: start it, or set REDIS_URL")
	return client, application.GetRedisNamespace(s.Config)
}

func (s *Server) removeRedisKeysAtEnd() {
	client, namespace := s.OpenRedis()
	s.T.Cleanup(func() {
		ctx := context.Background()
		for _, key := range client.Keys(ctx, "*"+namespace+"*").Val() {
			assert.NoError(s.T, client.Del(ctx, key).Err())
		}
		assert.NoError(s.T, client.SRem(ctx, "asynq:queues", namespace).Err())
	})
}

func getRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379/15")
}

// WaitUntil polls condition, and stops the test if it stays false.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
