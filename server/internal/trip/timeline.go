package trip

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// Capture holds what a device records with every action.
type Capture struct {
	ClientID  uuid.UUID  `json:"client_id" format:"uuid" doc:"Identifies the action, so that a retry stores nothing twice."`
	Lat       *float64   `json:"lat,omitempty" minimum:"-90" maximum:"90" nullable:"true"`
	Lng       *float64   `json:"lng,omitempty" minimum:"-180" maximum:"180" nullable:"true"`
	CreatedAt *time.Time `json:"created_at,omitempty" doc:"The device's time. An implausible one becomes the server's."`
}

// ListEntries returns a page of the trip's timeline, oldest first.
func (s Service) ListEntries(
	ctx context.Context, actor model.Actor, tripID uuid.UUID, request database.PageRequest,
) (database.Page[Entry], error) {
	db := s.DB.WithContext(ctx)
	if _, err := Find(db, actor, tripID); err != nil {
		return database.Page[Entry]{}, err
	}
	page, err := database.FindPage(db.Where("trip_id = ?", tripID), request, database.Order[model.TripEntry]{
		Columns: []string{"created_at", "id"},
		GetKey:  func(row model.TripEntry) []any { return []any{row.CreatedAt, row.ID} },
	})
	if err != nil {
		return database.Page[Entry]{}, err
	}
	var authorIDs []uuid.UUID
	for _, row := range page.Items {
		authorIDs = append(authorIDs, row.AuthorID)
	}
	authors, err := findMembers(db, actor.OrgID, authorIDs)
	return database.MapPage(page, func(row model.TripEntry) Entry {
		return newEntryResponse(row, authors[row.AuthorID].DisplayName())
	}), err
}

// PublishEntry sends a stored entry again once tx has committed, after a change such as its photo's arrival.
func PublishEntry(tx *gorm.DB, deps feature.Dependencies, trip model.Trip, row model.TripEntry) error {
	entry, err := describeEntry(tx, row)
	if err != nil {
		return err
	}
	Service{deps}.publish(tx, feature.EventTripEntry, trip, entry)
	return nil
}

func describeEntry(db *gorm.DB, row model.TripEntry) (Entry, error) {
	author, err := database.FindByID[model.Member](db, row.OrgID, row.AuthorID)
	return newEntryResponse(row, author.DisplayName()), err
}

// newEntry returns an entry by actor without its content.
func (s Service) newEntry(actor model.Actor, trip model.Trip, entryType model.EntryType, capture Capture) model.TripEntry {
	now := s.Now().Truncate(time.Millisecond)
	entry := model.TripEntry{
		// Version 7 ids grow with time, so entries with equal created_at stay in their order of arrival.
		ID:    uuid.Must(uuid.NewV7()),
		OrgID: trip.OrgID, TripID: trip.ID, AuthorID: actor.MemberID, ClientID: capture.ClientID, Type: entryType,
		CreatedAt: resolveCaptureTime(actor, trip, capture.CreatedAt, now), ReceivedAt: now,
	}
	if capture.Lat != nil && capture.Lng != nil {
		entry.Lat, entry.Lng = capture.Lat, capture.Lng
	}
	return entry
}

func (s Service) insertEntry(tx *gorm.DB, actor model.Actor, trip model.Trip, entry model.TripEntry) error {
	err := tx.Create(&entry).Error
	if database.GetConstraintName(err) == "trip_entries_client_id_key" {
		return newClientIDProblem(entry.ClientID)
	}
	s.publish(tx, feature.EventTripEntry, trip, newEntryResponse(entry, actor.Name))
	return err
}

// lockForAction locks a trip for an action that carries clientID. If the action is a replay, original is the entry
// that it stored, whatever has happened to the trip since. Otherwise actor's access to the trip is checked.
func lockForAction(
	tx *gorm.DB, actor model.Actor, tripID, clientID uuid.UUID,
) (trip model.Trip, original *model.TripEntry, err error) {
	if trip, err = database.FindByID[model.Trip](database.ForUpdate(tx), actor.OrgID, tripID); err != nil {
		return trip, nil, err
	}
	if original, err = findEntry(tx, actor.OrgID, clientID); err != nil {
		return trip, nil, err
	}
	if original != nil && original.TripID == tripID && original.AuthorID == actor.MemberID {
		return trip, original, nil
	}
	if err = checkAccess(tx, actor, trip); err == nil && original != nil {
		err = newClientIDProblem(clientID)
	}
	return trip, nil, err
}

func findEntry(db *gorm.DB, orgID, clientID uuid.UUID) (*model.TripEntry, error) {
	return database.FindOptional[model.TripEntry](db.Where("org_id = ? AND client_id = ?", orgID, clientID))
}

func newClientIDProblem(clientID uuid.UUID) error {
	return errClientIDInUse.New("client_id %s belongs to another action", clientID).WithField("client_id")
}
