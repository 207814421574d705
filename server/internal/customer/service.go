package customer

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
	"tourmile/server/internal/phone"
)

// Service holds the customer rules.
type Service struct {
	feature.Dependencies
}

// ListRequest holds the parameters of the customer list.
type ListRequest struct {
	database.PageRequest
	Query    string `query:"q" maxLength:"100" doc:"Part of the name or phone number."`
	Phone    string `query:"phone" maxLength:"30" doc:"Customers with this number, however either is written."`
	Archived bool   `query:"archived" doc:"Lists the archived customers instead of the others."`
}

// List returns a page of customers by name.
func (s Service) List(ctx context.Context, actor model.Actor, request ListRequest) (database.Page[Customer], error) {
	query := s.DB.WithContext(ctx).Where("org_id = ? AND archived = ?", actor.OrgID, request.Archived)
	if text := strings.TrimSpace(request.Query); text != "" {
		matches := s.DB.Where(database.BuildSearchCondition("name", text))
		if digits := phone.ExtractSubscriberDigits(text); digits != "" {
			matches = matches.Or("phone_digits LIKE ?", database.BuildContainsPattern(digits))
		}
		query = query.Where(matches)
	}
	if request.Phone != "" {
		query = query.Where("right(phone_digits, 10) = ?", phone.ExtractSubscriberDigits(request.Phone))
	}
	page, err := database.FindPage(query, request.PageRequest, database.Order[model.Customer]{
		Columns:    []string{"name", "id"},
		GetKey:     func(row model.Customer) []any { return []any{row.Name, row.ID} },
		IgnoreCase: true,
	})
	return database.MapPage(page, newCustomer), err
}

// Get returns a customer with the total that they owe.
func (s Service) Get(ctx context.Context, actor model.Actor, id uuid.UUID) (Customer, error) {
	db := s.DB.WithContext(ctx)
	row, err := database.FindByID[model.Customer](db, actor.OrgID, id)
	if err != nil {
		return Customer{}, err
	}
	return describe(db, row)
}

// Create adds a customer, or returns the one that request.ClientID created before.
func (s Service) Create(ctx context.Context, actor model.Actor, request CreateCustomerRequest) (Customer, bool, error) {
	row := model.Customer{
		ID: uuid.New(), OrgID: actor.OrgID, ClientID: request.ClientID, CreatedBy: actor.MemberID,
		Name: request.Name, Phone: request.Phone,
	}
	request.applyTo(&row)
	if err := normalizeFields(&row, actor.Currency); err != nil {
		return Customer{}, false, err
	}
	stored, isCreated, err := database.CreateOnce(ctx, s.DB, actor.OrgID, request.ClientID, func(tx *gorm.DB) (model.Customer, error) {
		if err := tx.Create(&row).Error; err != nil {
			return row, err
		}
		return row, logChange(tx, actor, activity.ActionCreate, nil, row)
	})
	if err != nil {
		return Customer{}, false, err
	}
	customer, err := describe(s.DB.WithContext(ctx), stored)
	return customer, isCreated, err
}

// Update applies the fields that request contains.
func (s Service) Update(ctx context.Context, actor model.Actor, id uuid.UUID, request UpdateCustomerRequest) (Customer, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Customer, error) {
		row, err := database.FindByID[model.Customer](database.ForUpdate(tx), actor.OrgID, id)
		if err != nil {
			return Customer{}, err
		}
		before := newCustomer(row)
		httpapi.ApplyIfSet(&row.Name, request.Name)
		httpapi.ApplyIfSet(&row.Phone, request.Phone)
		httpapi.ApplyIfSet(&row.Archived, request.Archived)
		request.applyTo(&row)
		if err := normalizeFields(&row, actor.Currency); err != nil {
			return Customer{}, err
		}
		if err := database.UpdateRow(tx, &row); err != nil {
			return Customer{}, err
		}
		if err := logChange(tx, actor, activity.ActionUpdate, before, row); err != nil {
			return Customer{}, err
		}
		return describe(tx, row)
	})
}

func describe(db *gorm.DB, row model.Customer) (Customer, error) {
	customer := newCustomer(row)
	customer.DueAmount = &model.Money{}
	err := db.Model(&model.Trip{}).Select("coalesce(sum(balance_due), 0)").
		Where("org_id = ? AND customer_id = ?", row.OrgID, row.ID).Where(model.TripDueCondition).
		Row().Scan(customer.DueAmount)
	return customer, err
}

func logChange(tx *gorm.DB, actor model.Actor, action activity.Action, before any, after model.Customer) error {
	return activity.Record(tx, actor, activity.Change{
		Entity: activity.EntityCustomer, EntityID: after.ID, Label: after.Name,
		Action: action, Before: before, After: newCustomer(after),
	})
}
