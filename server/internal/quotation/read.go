// Package quotation manages priced offers and converts them to trips.
package quotation

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// Service holds the quotation rules.
type Service struct {
	feature.Dependencies
}

// Quotation is a quotation as the API returns it.
type Quotation struct {
	ID     uuid.UUID             `json:"id" format:"uuid"`
	Number string                `json:"number"`
	Status model.QuotationStatus `json:"status"`
	booking.ItineraryResponse
	Items []model.LineItem `json:"items"`
	booking.PriceResponse
	ValidUntil model.Date `json:"valid_until"`
	TripID     *uuid.UUID `json:"trip_id" format:"uuid" nullable:"true"`
	CreatedAt  time.Time  `json:"created_at"`
	UpdatedAt  time.Time  `json:"updated_at"`
}

// ListRequest holds the parameters of the quotation list.
type ListRequest struct {
	database.PageRequest
	booking.Filter
	Statuses []model.QuotationStatus `query:"status" maxItems:"6"`
}

// List returns a page of quotations, newest first.
func (s Service) List(ctx context.Context, actor model.Actor, request ListRequest) (database.Page[Quotation], error) {
	db := s.DB.WithContext(ctx)
	query, err := request.Apply(db, actor.OrgID)
	if err != nil {
		return database.Page[Quotation]{}, err
	}
	if len(request.Statuses) > 0 {
		query = query.Where(s.buildStatusCondition(actor, request.Statuses))
	}
	page, err := database.FindPage(query, request.PageRequest, database.Order[model.Quotation]{
		Columns:    []string{"created_at", "id"},
		GetKey:     func(row model.Quotation) []any { return []any{row.CreatedAt, row.ID} },
		Descending: true,
	})
	if err != nil {
		return database.Page[Quotation]{}, err
	}
	quotations, err := s.describeAll(db, actor, page.Items)
	return database.Page[Quotation]{Items: quotations, NextCursor: page.NextCursor}, err
}

// buildStatusCondition is the SQL counterpart of model.Quotation.StatusOn.
func (s Service) buildStatusCondition(actor model.Actor, statuses []model.QuotationStatus) *gorm.DB {
	const lapsedCondition = "status IN ('draft', 'sent') AND valid_until < ?"
	condition := s.DB.Where("status IN ?", statuses)
	if slices.Contains(statuses, model.QuotationExpired) {
		return condition.Or(lapsedCondition, s.getToday(actor))
	}
	return condition.Where("NOT ("+lapsedCondition+")", s.getToday(actor))
}

// Get returns one quotation.
func (s Service) Get(ctx context.Context, actor model.Actor, id uuid.UUID) (Quotation, error) {
	db := s.DB.WithContext(ctx)
	row, err := database.FindByID[model.Quotation](db, actor.OrgID, id)
	if err != nil {
		return Quotation{}, err
	}
	return s.describe(db, actor, row)
}

func (s Service) getToday(actor model.Actor) model.Date {
	return model.NewDate(s.Now(), actor.Location)
}

func (s Service) describe(db *gorm.DB, actor model.Actor, row model.Quotation) (Quotation, error) {
	quotations, err := s.describeAll(db, actor, []model.Quotation{row})
	if err != nil {
		return Quotation{}, err
	}
	return quotations[0], nil
}

func (s Service) describeAll(db *gorm.DB, actor model.Actor, rows []model.Quotation) ([]Quotation, error) {
	var ids, customerIDs []uuid.UUID
	for _, row := range rows {
		ids, customerIDs = append(ids, row.ID), append(customerIDs, row.CustomerID)
	}
	customers, err := booking.FindCustomers(db, actor.OrgID, customerIDs)
	if err != nil {
		return nil, err
	}
	items, err := loadItems(db, ids...)
	if err != nil {
		return nil, err
	}

	today := s.getToday(actor)
	quotations := make([]Quotation, len(rows))
	for index, row := range rows {
		quotations[index] = Quotation{
			ID: row.ID, Number: row.Number, Status: row.StatusOn(today),
			ItineraryResponse: booking.NewItineraryResponse(row.Itinerary, customers[row.CustomerID]),
			Items:             items[row.ID], PriceResponse: booking.PriceResponse(row.Price),
			ValidUntil: row.ValidUntil, TripID: row.TripID, CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt,
		}
	}
	return quotations, nil
}

// loadItems reads the line items of these quotations, in order, keyed by quotation id.
func loadItems(db *gorm.DB, ids ...uuid.UUID) (map[uuid.UUID][]model.LineItem, error) {
	var rows []model.QuoteItem
	err := db.Where("quotation_id = ANY(?)", database.NewArray(ids)).Order("position").Find(&rows).Error
	items := map[uuid.UUID][]model.LineItem{}
	for _, row := range rows {
		items[row.QuotationID] = append(items[row.QuotationID], row.LineItem)
	}
	return items, err
}
