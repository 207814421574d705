package quotation

import (
	"context"
	"slices"
	"strings"

	"gorm.io/gorm"

	"tourmile/server/internal/model"
)

const (
	recentBookingCount = 50
	maxRecentPlaces    = 30
)

// BookingDefaults holds the values that save typing in a new quotation or trip.
type BookingDefaults struct {
	TaxPct       model.Decimal `json:"tax_pct" doc:"The organization's default rate or, if that is 0, the last one used."`
	RecentPlaces []string      `json:"recent_places" doc:"Pickup and drop places, most recent first."`
	VehicleTypes []string      `json:"vehicle_types" doc:"The types of the active vehicles."`
}

// GetDefaults derives the defaults from the organization's settings, vehicles and latest quotations and trips.
func (s Service) GetDefaults(ctx context.Context, actor model.Actor) (BookingDefaults, error) {
	db := s.DB.WithContext(ctx)
	var organization model.Organization
	if err := db.Take(&organization, "id = ?", actor.OrgID).Error; err != nil {
		return BookingDefaults{}, err
	}
	defaults := BookingDefaults{TaxPct: organization.DefaultTaxPct}

	var recent []struct {
		Pickup, Drop string
		TaxPct       model.Decimal
	}
	selectLatest := func(table string) *gorm.DB {
		return db.Table(table).Select(`pickup, "drop", tax_pct, created_at`).
			Where("org_id = ?", actor.OrgID).Order("created_at DESC").Limit(recentBookingCount)
	}
	err := db.Raw("(?) UNION ALL (?) ORDER BY created_at DESC", selectLatest("quotations"), selectLatest("trips")).
		Scan(&recent).Error
	if err != nil {
		return BookingDefaults{}, err
	}
	if defaults.TaxPct.IsZero() && len(recent) > 0 {
		defaults.TaxPct = recent[0].TaxPct
	}
	for _, row := range recent {
		defaults.RecentPlaces = appendPlace(appendPlace(defaults.RecentPlaces, row.Pickup), row.Drop)
	}

	err = db.Model(&model.Vehicle{}).Where("org_id = ? AND active", actor.OrgID).
		Group("lower(type)").Order("lower(type)").Pluck("min(type)", &defaults.VehicleTypes).Error
	return defaults, err
}

func appendPlace(places []string, place string) []string {
	isKnown := slices.ContainsFunc(places, func(known string) bool { return strings.EqualFold(known, place) })
	if isKnown || len(places) == maxRecentPlaces {
		return places
	}
	return append(places, place)
}
