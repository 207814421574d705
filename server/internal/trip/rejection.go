package trip

import (
	"cmp"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// tripChangedKinds are the rejections that mean the office changed the trip while its driver was offline.
var tripChangedKinds = []apierror.Kind{errReassigned, errUnassigned, errCancelled, errClosed, errEnded, errVehicleChanged}

// logRejection returns rejection. If it refused a driver's action on a trip that the office has since changed, the
// action's content is first written to the activity log, once per client_id, so that the office can re-enter it.
func logRejection(
	db *gorm.DB, actor model.Actor, tripID uuid.UUID, buildEntry func(model.Trip) model.TripEntry, rejection error,
) error {
	trip, code, err := findChangedTrip(db, actor, tripID, rejection)
	if trip == nil {
		return cmp.Or(err, rejection)
	}
	entry := buildEntry(*trip)
	logged := newEntryChange(*trip, entry, activity.ActionReject, string(code))
	logged.ClientID = &entry.ClientID
	return cmp.Or(activity.Record(db, actor, logged), rejection)
}

// logRejectedVoid is logRejection for a void of the actor's own entry, whether that was stored or rejected too.
// Without it the office would keep, or re-enter, an amount that the driver has withdrawn.
func logRejectedVoid(db *gorm.DB, actor model.Actor, tripID, clientID uuid.UUID, reason string, rejection error) error {
	trip, code, err := findChangedTrip(db, actor, tripID, rejection)
	if trip == nil {
		return cmp.Or(err, rejection)
	}
	content, err := findOwnContent(db, actor, tripID, clientID)
	if content == nil {
		return cmp.Or(err, rejection)
	}
	content.Reason, content.VoidReason = string(code), reason
	// A void has no client_id of its own, so one is derived from its entry's.
	voidID := uuid.NewSHA1(clientID, []byte("void"))
	return cmp.Or(activity.Record(db, actor, activity.Change{
		Entity: activity.EntityEntry, EntityID: voidID, Label: trip.Number, TripID: &trip.ID,
		Action: activity.ActionReject, After: content, ClientID: &voidID,
	}), rejection)
}

// findChangedTrip returns the trip and the rejection's code if the rejection is one to log, and otherwise nil.
func findChangedTrip(db *gorm.DB, actor model.Actor, tripID uuid.UUID, rejection error) (*model.Trip, apierror.Code, error) {
	problem, isProblem := errors.AsType[*apierror.Problem](rejection)
	if !isProblem || !slices.ContainsFunc(tripChangedKinds, func(kind apierror.Kind) bool { return kind.Matches(problem) }) {
		return nil, "", nil
	}
	trip, err := database.FindByID[model.Trip](db, actor.OrgID, tripID)
	if err != nil || (actor.IsOffice() && !trip.HasDriver(actor.MemberID)) {
		return nil, "", err
	}
	return &trip, problem.Code, nil
}

// findOwnContent returns the content of actor's stored or rejected entry with clientID, or nil if there is neither.
func findOwnContent(db *gorm.DB, actor model.Actor, tripID, clientID uuid.UUID) (*auditedEntry, error) {
	entry, err := findEntry(db.Where("trip_id = ? AND author_id = ?", tripID, actor.MemberID), actor.OrgID, clientID)
	switch {
	case err != nil:
		return nil, err
	case entry != nil:
		return new(newAuditedEntry(*entry, "")), nil
	default:
		return activity.FindRejection[auditedEntry](db, actor, tripID, clientID)
	}
}
