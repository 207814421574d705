package tracking

import (
	"context"

	"github.com/google/uuid"

	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

const maxTrailPings = 500

// Trail is a trip's route, oldest position first.
type Trail struct {
	Pings []Ping `json:"pings" doc:"At most 500, evenly sampled, with the first and the last"`
}

// trailQuery keeps every step-th ping and the last one.
const trailQuery = `
	SELECT lat, lng, speed_kmh, recorded_at
	FROM (
		SELECT *, row_number() OVER (ORDER BY recorded_at) - 1 AS index, count(*) OVER () AS ping_count
		FROM location_pings WHERE trip_id = ?
	) AS numbered
	WHERE index % ((ping_count - 2) / (?::bigint - 1) + 1) = 0 OR index = ping_count - 1
	ORDER BY recorded_at`

// GetTrail returns the downsampled trail of a trip that the actor may see.
func (s Service) GetTrail(ctx context.Context, actor model.Actor, tripID uuid.UUID) (Trail, error) {
	db := s.DB.WithContext(ctx)
	if _, err := trip.Find(db, actor, tripID); err != nil {
		return Trail{}, err
	}
	var trail Trail
	err := db.Raw(trailQuery, tripID, maxTrailPings).Scan(&trail.Pings).Error
	return trail, err
}
