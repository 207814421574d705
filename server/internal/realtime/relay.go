package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// relayQueueLength bounds the deliveries that wait for Redis. Further ones are dropped.
	relayQueueLength = 4096
	maxBatchLength   = 256
	// batchDelay lets a busy process send many deliveries per Redis message. Local sockets do not wait for it.
	batchDelay = 5 * time.Millisecond
)

// relay exchanges deliveries with the other API processes over Redis pub/sub.
type relay struct {
	client  *redis.Client
	channel string
	// origin prefixes each Redis message, so that a process skips its own without decoding them.
	origin  string
	queue   chan delivery
	receive func(delivery)
	log     *slog.Logger
}

func newRelay(client *redis.Client, channel string, receive func(delivery), log *slog.Logger) *relay {
	return &relay{
		client: client, channel: channel, origin: uuid.NewString(),
		queue: make(chan delivery, relayQueueLength), receive: receive, log: log,
	}
}

// send never blocks, so a slow or absent Redis cannot delay a request.
func (r *relay) send(message delivery) {
	select {
	case r.queue <- message:
	default:
	}
}

func (r *relay) run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { r.publishQueued(ctx) })
	group.Go(func() { r.subscribe(ctx) })
	group.Wait()
}

func (r *relay) publishQueued(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-r.queue:
			if len(r.queue) < maxBatchLength {
				time.Sleep(batchDelay)
			}
			deliveries := []delivery{first}
			for len(r.queue) > 0 && len(deliveries) < maxBatchLength {
				deliveries = append(deliveries, <-r.queue)
			}
			if err := r.publish(ctx, deliveries); err != nil {
				r.log.WarnContext(ctx, "events not relayed to other processes", "count", len(deliveries), "error", err)
			}
		}
	}
}

func (r *relay) publish(ctx context.Context, deliveries []delivery) error {
	data, err := json.Marshal(deliveries)
	if err != nil {
		return err
	}
	return r.client.Publish(ctx, r.channel, r.origin+" "+string(data)).Err()
}

// subscribe relies on the Redis client to reconnect and resubscribe after an outage.
func (r *relay) subscribe(ctx context.Context) {
	subscription := r.client.Subscribe(ctx, r.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel(redis.WithChannelSize(relayQueueLength)) {
		origin, data, _ := strings.Cut(message.Payload, " ")
		if origin == r.origin {
			continue
		}
		var received []delivery
		if err := json.Unmarshal([]byte(data), &received); err != nil {
			r.log.ErrorContext(ctx, "decode relayed events", "error", err)
			continue
		}
		for _, message := range received {
			r.receive(message)
		}
	}
}
