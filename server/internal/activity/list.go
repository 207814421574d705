package activity

import (
	"context"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// Activity is one row of the log, with the names that a sentence about it needs.
type Activity struct {
	ID          int64                  `json:"id"`
	ActorID     *uuid.UUID             `json:"actor_id" format:"uuid" nullable:"true" doc:"Null for a scheduled job"`
	ActorName   *string                `json:"actor_name"`
	Entity      Entity                 `json:"entity"`
	EntityID    uuid.UUID              `json:"entity_id" format:"uuid"`
	EntityLabel string                 `json:"entity_label" doc:"The record's name or number at the time"`
	TripID      *uuid.UUID             `json:"trip_id" format:"uuid" nullable:"true"`
	TripNumber  *string                `json:"trip_number"`
	Action      Action                 `json:"action"`
	Diff        map[string]FieldChange `json:"diff" doc:"A reference such as driver_id is followed by driver, which holds the names"`
	At          time.Time              `json:"at"`
}

// ListActivityInput holds the filters of GET /activity.
type ListActivityInput struct {
	database.PageRequest
	TripID   uuid.UUID `query:"trip_id" format:"uuid"`
	MemberID uuid.UUID `query:"member_id" format:"uuid" doc:"The member who acted"`
	Action   Action    `query:"action" doc:"reject lists the driver entries that the server refused"`
}

type listRow struct {
	model.ActivityLog
	ActorName  *string
	TripNumber *string
}

var newestFirst = database.Order[listRow]{
	Columns:    []string{"activity_logs.id"},
	GetKey:     func(row listRow) []any { return []any{row.ID} },
	Descending: true,
}

// List returns the organization's log, newest first.
func List(ctx context.Context, db *gorm.DB, actor model.Actor, input ListActivityInput) (database.Page[Activity], error) {
	db = db.WithContext(ctx)
	query := db.Table("activity_logs").Select(`activity_logs.*,
		(SELECT `+model.BuildMemberNameSQL("members")+` FROM members WHERE id = actor_id) AS actor_name,
		(SELECT number FROM trips WHERE id = trip_id) AS trip_number`).
		Where("org_id = ?", actor.OrgID)
	if input.TripID != uuid.Nil {
		query = query.Where("trip_id = ?", input.TripID)
	}
	if input.MemberID != uuid.Nil {
		query = query.Where("actor_id = ?", input.MemberID)
	}
	if input.Action != "" {
		query = query.Where("action = ?", input.Action)
	}
	rows, err := database.FindPage(query, input.PageRequest, newestFirst)
	if err != nil {
		return database.Page[Activity]{}, err
	}

	page := database.MapPage(rows, newActivity)
	for index, row := range rows.Items {
		if err := json.Unmarshal(row.Diff, &page.Items[index].Diff); err != nil {
			return database.Page[Activity]{}, err
		}
	}
	return page, addReferenceNames(db, actor.OrgID, page.Items)
}

func newActivity(row listRow) Activity {
	return Activity{
		ID: row.ID, ActorID: row.ActorID, ActorName: row.ActorName,
		Entity: Entity(row.Entity), EntityID: row.EntityID, EntityLabel: row.EntityLabel,
		TripID: row.TripID, TripNumber: row.TripNumber, Action: Action(row.Action), At: row.At,
	}
}
