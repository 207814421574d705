// Package tracking stores the positions that drivers share, and serves each trip's trail.
package tracking

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// maxClockSkew is how far in the future a ping's time may be.
const maxClockSkew = 5 * time.Minute

// Service holds the rules of location tracking.
type Service struct {
	feature.Dependencies
}

// Ping is one position.
type Ping struct {
	Lat        float64   `json:"lat" minimum:"-90" maximum:"90"`
	Lng        float64   `json:"lng" minimum:"-180" maximum:"180"`
	SpeedKmh   *float64  `json:"speed_kmh" required:"false" doc:"Null or negative when unknown"`
	RecordedAt time.Time `json:"recorded_at"`
}

// AddPingsRequest is the body of POST /trips/{id}/pings.
type AddPingsRequest struct {
	Pings []Ping `json:"pings" minItems:"1" maxItems:"500"`
}

// PingReceipt is the result of a batch.
type PingReceipt struct {
	StoredCount int              `json:"stored_count"`
	TripStatus  model.TripStatus `json:"trip_status" doc:"The app stops tracking unless this is in_progress"`
}

// TripLocation is the payload of the trip:location event.
type TripLocation struct {
	TripID uuid.UUID `json:"trip_id" format:"uuid"`
	Ping
}

// addPingsQuery checks the driver, stores the pings and moves the last position in one round trip,
// because it is the server's most frequent write. Sorting keeps two overlapping batches from deadlocking.
const addPingsQuery = `
	WITH trip AS (
		SELECT id, driver_id, status, started_at, ended_at FROM trips WHERE id = ? AND org_id = ?
	), stored AS (
		INSERT INTO location_pings (trip_id, driver_id, lat, lng, speed_kmh, recorded_at)
		SELECT trip.id, trip.driver_id, ping.lat, ping.lng, ping.speed_kmh, ping.recorded_at
		FROM trip, unnest(?::float8[], ?::float8[], ?::float8[], ?::timestamptz[]) AS ping (lat, lng, speed_kmh, recorded_at)
		WHERE trip.driver_id = ? AND ping.recorded_at BETWEEN trip.started_at AND coalesce(trip.ended_at, 'infinity')
		ORDER BY ping.recorded_at
		ON CONFLICT DO NOTHING
		RETURNING trip_id, lat, lng, speed_kmh, recorded_at
	), moved AS (
		UPDATE trips SET last_lat = newest.lat, last_lng = newest.lng, last_loc_at = newest.recorded_at
		FROM (SELECT * FROM stored ORDER BY recorded_at DESC LIMIT 1) AS newest
		WHERE trips.id = newest.trip_id AND (trips.last_loc_at IS NULL OR trips.last_loc_at < newest.recorded_at)
		RETURNING newest.*
	)
	SELECT trip.driver_id, trip.status, (SELECT count(*) FROM stored),
		coalesce(moved.lat, 0), coalesce(moved.lng, 0), moved.speed_kmh, moved.recorded_at
	FROM trip LEFT JOIN moved ON true`

// AddPings stores the usable pings of a batch from the trip's driver, and publishes the last position if it moved.
func (s Service) AddPings(ctx context.Context, actor model.Actor, tripID uuid.UUID, pings []Ping) (PingReceipt, error) {
	pings = selectPlausiblePings(pings, s.Now())
	lats, lngs := make([]float64, len(pings)), make([]float64, len(pings))
	speeds, times := make([]*float64, len(pings)), make([]time.Time, len(pings))
	for index, ping := range pings {
		lats[index], lngs[index] = ping.Lat, ping.Lng
		speeds[index], times[index] = ping.SpeedKmh, ping.RecordedAt.Truncate(time.Millisecond)
	}

	var (
		receipt  PingReceipt
		driverID uuid.UUID
		movedAt  *time.Time
		location = TripLocation{TripID: tripID}
	)
	err := s.DB.WithContext(ctx).Raw(addPingsQuery, tripID, actor.OrgID,
		database.NewArray(lats), database.NewArray(lngs), database.NewArray(speeds), database.NewArray(times), actor.MemberID,
	).Row().Scan(&driverID, &receipt.TripStatus, &receipt.StoredCount, &location.Lat, &location.Lng, &location.SpeedKmh, &movedAt)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return PingReceipt{}, apierror.NotFound.New("trips has no row with id %s", tripID)
	case err != nil:
		return PingReceipt{}, err
	case driverID != actor.MemberID:
		return PingReceipt{}, apierror.Forbidden.New("only the driver of trip %s may send its pings", tripID)
	}

	if movedAt != nil {
		location.RecordedAt = *movedAt
		s.Events.Publish(feature.Event{
			Name: feature.EventTripLocation, OrgID: actor.OrgID, OfficePayload: location, DriverID: &driverID, DriverPayload: location,
		})
	}
	return receipt, nil
}

// selectPlausiblePings drops (0, 0), which a receiver reports without a fix, and times that no working clock gives.
func selectPlausiblePings(pings []Ping, now time.Time) []Ping {
	plausible := make([]Ping, 0, len(pings))
	for _, ping := range pings {
		if (ping.Lat == 0 && ping.Lng == 0) || ping.RecordedAt.After(now.Add(maxClockSkew)) || ping.RecordedAt.Unix() < 0 {
			continue
		}
		if ping.SpeedKmh != nil && *ping.SpeedKmh < 0 {
			ping.SpeedKmh = nil
		}
		plausible = append(plausible, ping)
	}
	return plausible
}
