package trip

import (
	"time"

	"tourmile/server/internal/booking"
	"tourmile/server/internal/model"
)

// maxDriverLeadTime is how long before start_at a driver's device time is still believed.
const maxDriverLeadTime = 7 * 24 * time.Hour

// resolveCaptureTime returns the created_at to store for a device's reported time.
// An implausible time is replaced and never refused, so that a wrong clock loses no entry.
func resolveCaptureTime(actor model.Actor, trip model.Trip, reported *time.Time, now time.Time) time.Time {
	if reported == nil || !isPlausibleTime(actor, trip, *reported, now) {
		return now
	}
	captured := reported.Truncate(time.Millisecond)
	if actor.IsOffice() {
		return captured
	}
	return clampToEarliest(captured, trip.StartedAt)
}

func isPlausibleTime(actor model.Actor, trip model.Trip, reported, now time.Time) bool {
	earliest := trip.StartAt.Add(-maxDriverLeadTime)
	if actor.IsOffice() {
		earliest = booking.MinTime
	}
	return !reported.Before(earliest) && !reported.After(now)
}

// clampToEarliest returns instant, or earliest if that is set and later.
func clampToEarliest(instant time.Time, earliest *time.Time) time.Time {
	if earliest != nil && instant.Before(*earliest) {
		return *earliest
	}
	return instant
}
