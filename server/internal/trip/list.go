package trip

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// ListRequest holds the parameters of the trip list. All filters combine.
type ListRequest struct {
	database.PageRequest
	booking.Filter
	Statuses  []model.TripStatus `query:"status" maxItems:"6"`
	From      model.Date         `query:"from" doc:"Trips that end on or after this date."`
	To        model.Date         `query:"to" doc:"Trips that start on or before this date."`
	DriverID  uuid.UUID          `query:"driver_id" format:"uuid"`
	VehicleID uuid.UUID          `query:"vehicle_id" format:"uuid"`
	View      string             `query:"view" enum:"today,upcoming,current,past,overdue,due" doc:"Each trip is in one of today, upcoming and past; current is the first two. due: completed or cancelled, with a balance."`
	Order     string             `query:"order" enum:"asc,desc" default:"desc" doc:"By start_at."`
}

// List returns a page of trips without details. A Driver gets only their own.
func (s Service) List(ctx context.Context, actor model.Actor, request ListRequest) (database.Page[Trip], error) {
	if request.From != "" && request.To != "" && request.To < request.From {
		return database.Page[Trip]{}, apierror.NewFieldProblem("to", "must not be before from")
	}
	db := s.DB.WithContext(ctx)
	query, err := request.Apply(db, actor.OrgID)
	if err != nil {
		return database.Page[Trip]{}, err
	}
	query = s.applyView(applyFilters(query, actor, request), actor, request.View)
	page, err := database.FindPage(query, request.PageRequest, database.Order[model.Trip]{
		Columns:    []string{"start_at", "id"},
		GetKey:     func(row model.Trip) []any { return []any{row.StartAt, row.ID} },
		Descending: request.Order == "desc",
	})
	if err != nil {
		return database.Page[Trip]{}, err
	}
	trips, err := Summarize(db, actor.OrgID, page.Items...)
	return database.Page[Trip]{Items: trips, NextCursor: page.NextCursor}, err
}

func applyFilters(query *gorm.DB, actor model.Actor, request ListRequest) *gorm.DB {
	if !actor.IsOffice() {
		query = query.Where("driver_id = ?", actor.MemberID)
	}
	if request.DriverID != uuid.Nil {
		query = query.Where("driver_id = ?", request.DriverID)
	}
	if request.VehicleID != uuid.Nil {
		query = query.Where("vehicle_id = ?", request.VehicleID)
	}
	if len(request.Statuses) > 0 {
		query = query.Where("status IN ?", request.Statuses)
	}
	if request.From != "" {
		from := request.From.StartIn(actor.Location)
		query = query.Where("end_at >= ? AND start_at >= ?", from, buildEarliestStart(actor.OrgID, from))
	}
	if request.To != "" {
		query = query.Where("start_at < ?", request.To.EndIn(actor.Location))
	}
	return query
}

func (s Service) applyView(query *gorm.DB, actor model.Actor, view string) *gorm.DB {
	today := model.NewDate(s.Now(), actor.Location)
	isToday := buildTodayCondition(actor, today)
	isUpcoming := gorm.Expr("(status IN ('unassigned', 'scheduled') AND start_at >= ?)", today.EndIn(actor.Location))
	switch view {
	case "today":
		return SelectToday(query, actor, today)
	case "upcoming":
		return query.Where(isUpcoming)
	case "current":
		return query.Where(buildTodayBound(actor, today)).Where("(? OR ?)", isToday, isUpcoming)
	case "past":
		return query.Where("NOT (? OR ?)", isToday, isUpcoming)
	case "overdue":
		return query.Where(model.TripOverdueCondition, s.Now())
	case "due":
		return query.Where(model.TripDueCondition)
	default:
		return query
	}
}

// SelectToday restricts a query on the organization's trips to those that touch today or are in progress.
func SelectToday(query *gorm.DB, actor model.Actor, today model.Date) *gorm.DB {
	return query.Where(buildTodayBound(actor, today)).Where(buildTodayCondition(actor, today))
}

func buildTodayCondition(actor model.Actor, today model.Date) clause.Expr {
	return gorm.Expr("(status = 'in_progress' OR (end_at >= ? AND start_at < ?))",
		today.StartIn(actor.Location), today.EndIn(actor.Location))
}

// buildTodayBound returns a condition on start_at that all of today's and later trips meet, for an index to use.
func buildTodayBound(actor model.Actor, today model.Date) clause.Expr {
	return gorm.Expr("start_at >= least(?, (SELECT min(start_at) FROM trips WHERE org_id = ? AND status = 'in_progress'))",
		buildEarliestStart(actor.OrgID, today.StartIn(actor.Location)), actor.OrgID)
}

// buildEarliestStart returns the earliest start_at that a trip can have if it lasts until instant. The bound changes
// no result, and spares a scan in start_at order the organization's earlier history.
func buildEarliestStart(orgID uuid.UUID, instant time.Time) clause.Expr {
	return gorm.Expr("(SELECT ?::timestamptz - max(end_at - start_at) FROM trips WHERE org_id = ?)", instant, orgID)
}
