package trip

import (
	"gorm.io/gorm"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// PublishTrip sends row as a trip:status event once tx has committed, after a change made outside this package.
func PublishTrip(tx *gorm.DB, deps feature.Dependencies, row model.Trip) error {
	return Service{deps}.publishTrip(tx, row)
}
