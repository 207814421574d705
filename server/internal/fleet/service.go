package fleet

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// Service holds the vehicle rules.
type Service struct {
	feature.Dependencies
}

// ListRequest holds the parameters of the vehicle list.
type ListRequest struct {
	database.PageRequest
	Query  string `query:"q" maxLength:"100" doc:"Part of the registration number or type."`
	Active bool   `query:"active" doc:"Leaves out the inactive vehicles."`
}

// List returns a page of vehicles by registration number.
func (s Service) List(ctx context.Context, actor model.Actor, request ListRequest) (database.Page[Vehicle], error) {
	query := s.DB.WithContext(ctx).Where("org_id = ?", actor.OrgID)
	if request.Active {
		query = query.Where("active")
	}
	if text := strings.TrimSpace(request.Query); text != "" {
		matches := s.DB.Where("type ILIKE ?", database.BuildContainsPattern(text))
		if regKey := buildRegKey(text); regKey != "" {
			matches = matches.Or("reg_key LIKE ?", database.BuildContainsPattern(regKey))
		}
		query = query.Where(matches)
	}
	page, err := database.FindPage(query, request.PageRequest, database.Order[model.Vehicle]{
		Columns: []string{"reg_key"},
		GetKey:  func(row model.Vehicle) []any { return []any{row.RegKey} },
	})
	return database.MapPage(page, newVehicle), err
}

// Get returns one vehicle.
func (s Service) Get(ctx context.Context, actor model.Actor, id uuid.UUID) (Vehicle, error) {
	row, err := database.FindByID[model.Vehicle](s.DB.WithContext(ctx), actor.OrgID, id)
	return newVehicle(row), err
}

// Create adds a vehicle, or returns the one that request.ClientID created before.
func (s Service) Create(ctx context.Context, actor model.Actor, request CreateVehicleRequest) (Vehicle, bool, error) {
	row, isCreated, err := database.CreateOnce(ctx, s.DB, actor.OrgID, request.ClientID, func(tx *gorm.DB) (model.Vehicle, error) {
		row := model.Vehicle{
			ID: uuid.New(), OrgID: actor.OrgID, ClientID: request.ClientID,
			Type: request.Type, Seats: request.Seats, OdometerKm: request.OdometerKm, Active: true,
		}
		request.applyTo(&row)
		if err := setRegNo(&row, request.RegNo); err != nil {
			return row, err
		}
		if err := tx.Create(&row).Error; err != nil {
			return row, convertWriteError(err, row)
		}
		return row, logChange(tx, actor, activity.ActionCreate, nil, row)
	})
	return newVehicle(row), isCreated, err
}

// Update applies the fields that request contains. An inactive vehicle leaves its trips that have not started.
func (s Service) Update(ctx context.Context, actor model.Actor, id uuid.UUID, request UpdateVehicleRequest) (Vehicle, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Vehicle, error) {
		if err := trip.LockSchedule(tx, actor.OrgID); err != nil {
			return Vehicle{}, err
		}
		row, err := database.FindByID[model.Vehicle](database.ForUpdate(tx), actor.OrgID, id)
		if err != nil {
			return Vehicle{}, err
		}
		before := newVehicle(row)
		httpapi.ApplyIfSet(&row.RegNo, request.RegNo)
		httpapi.ApplyIfSet(&row.Type, request.Type)
		httpapi.ApplyIfSet(&row.Seats, request.Seats)
		httpapi.ApplyIfSet(&row.OdometerKm, request.OdometerKm)
		request.applyTo(&row)
		if err := setRegNo(&row, row.RegNo); err != nil {
			return Vehicle{}, err
		}

		if err := database.UpdateRow(tx, &row); err != nil {
			return Vehicle{}, convertWriteError(err, row)
		}
		if err := logChange(tx, actor, activity.ActionUpdate, before, row); err != nil {
			return Vehicle{}, err
		}
		if !row.Active {
			err = trip.UnassignVehicle(tx, s.Dependencies, actor, id)
		}
		return newVehicle(row), err
	})
}

func setRegNo(row *model.Vehicle, regNo string) error {
	row.RegNo, row.RegKey = strings.ToUpper(strings.Join(strings.Fields(regNo), " ")), buildRegKey(regNo)
	if row.RegKey == "" {
		return apierror.NewFieldProblem("reg_no", "must contain a letter or digit")
	}
	return nil
}

func convertWriteError(err error, row model.Vehicle) error {
	if database.GetConstraintName(err) == "vehicles_reg_no_key" {
		return errDuplicateRegNo.New("another vehicle has registration number %s", row.RegNo).WithField("reg_no")
	}
	return err
}

func logChange(tx *gorm.DB, actor model.Actor, action activity.Action, before any, after model.Vehicle) error {
	return activity.Record(tx, actor, activity.Change{
		Entity: activity.EntityVehicle, EntityID: after.ID, Label: after.RegNo,
		Action: action, Before: before, After: newVehicle(after),
	})
}
