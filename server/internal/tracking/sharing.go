package tracking

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// UpdateSharing copies the driver's sharing state to their trip in progress, and publishes the trip if that changed it.
func UpdateSharing(tx *gorm.DB, deps feature.Dependencies, driver model.Member) error {
	var row model.Trip
	result := tx.Model(&row).Clauses(clause.Returning{}).
		Where("org_id = ? AND driver_id = ? AND status = ?", driver.OrgID, driver.ID, model.TripInProgress).
		Where("location_shared <> ?", driver.LocationSharing).
		Update("location_shared", driver.LocationSharing)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return trip.PublishTrip(tx, deps, row)
}

// DeletePositions erases every position that the member has shared: pings, last positions and the positions on entries.
func DeletePositions(tx *gorm.DB, member model.Member) error {
	tripIDs := tx.Model(&model.Trip{}).Select("id").Where("org_id = ? AND driver_id = ?", member.OrgID, member.ID)
	if err := tx.Delete(&model.LocationPing{}, "trip_id IN (?)", tripIDs).Error; err != nil {
		return err
	}
	err := tx.Model(&model.Trip{}).Where("id IN (?)", tripIDs).
		UpdateColumns(map[string]any{"last_lat": nil, "last_lng": nil, "last_loc_at": nil, "location_shared": false}).Error
	if err != nil {
		return err
	}
	return tx.Model(&model.TripEntry{}).Where("org_id = ? AND author_id = ? AND lat IS NOT NULL", member.OrgID, member.ID).
		UpdateColumns(map[string]any{"lat": nil, "lng": nil}).Error
}
