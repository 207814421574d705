package testutil

import (
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/feature"
)

// StartTime is the time of a new Clock: 09:30 on 10 March 2027 in Asia/Kolkata.
var StartTime = time.Date(2027, time.March, 10, 4, 0, 0, 0, time.UTC)

// Clock moves only when the test moves it.
type Clock struct {
	mutex  sync.Mutex
	offset time.Duration
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return StartTime.Add(c.offset)
}

// Set moves the clock to instant. A token expires 90 days after it was issued.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset = instant.Sub(StartTime)
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) { c.Set(c.Now().Add(duration)) }

// Recording is a list that goroutines can append to.
type Recording[T any] struct {
	mutex  sync.Mutex
	values []T
}

// Add appends value.
func (r *Recording[T]) Add(value T) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.values = append(r.values, value)
}

// List returns the values in the order they were added.
func (r *Recording[T]) List() []T {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.values)
}

// Clear forgets the values added so far.
func (r *Recording[T]) Clear() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.values = nil
}

// EventRecorder is a feature.Publisher that records the events.
type EventRecorder struct {
	Recording[feature.Event]
	DisconnectedIDs Recording[uuid.UUID]
}

// Publish implements feature.Publisher.
func (r *EventRecorder) Publish(event feature.Event) { r.Add(event) }

// Disconnect implements feature.Publisher.
func (r *EventRecorder) Disconnect(id uuid.UUID) { r.DisconnectedIDs.Add(id) }

// ListNamed returns the recorded events called name.
func (r *EventRecorder) ListNamed(name feature.EventName) []feature.Event {
	return slices.DeleteFunc(r.List(), func(event feature.Event) bool { return event.Name != name })
}

// Job is one call to Enqueue.
type Job struct {
	Type  feature.JobType
	RowID uuid.UUID
}

// JobRecorder is a feature.Enqueuer that records the jobs and runs none.
type JobRecorder struct {
	Recording[Job]
}

// Enqueue implements feature.Enqueuer.
func (r *JobRecorder) Enqueue(jobType feature.JobType, rowID uuid.UUID) {
	r.Add(Job{Type: jobType, RowID: rowID})
}
