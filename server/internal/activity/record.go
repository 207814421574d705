// Package activity writes and lists an organization's audit log.
package activity

import (
	"fmt"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/apijson"
	"tourmile/server/internal/model"
)

// Entity is the kind of record that changed.
type Entity string

// The values of Entity.
const (
	EntityOrganization Entity = "organization"
	EntityMember       Entity = "member"
	EntityCustomer     Entity = "customer"
	EntityVehicle      Entity = "vehicle"
	EntityRate         Entity = "rate"
	EntityQuotation    Entity = "quotation"
	EntityTrip         Entity = "trip"
	EntityEntry        Entity = "entry"
	EntityCashTransfer Entity = "cash_transfer"
	EntityInvoice      Entity = "invoice"
)

// Schema implements huma.SchemaProvider.
func (Entity) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(EntityOrganization, EntityMember, EntityCustomer, EntityVehicle, EntityRate,
		EntityQuotation, EntityTrip, EntityEntry, EntityCashTransfer, EntityInvoice)
}

// Action is what happened to the record.
type Action string

// The values of Action.
const (
	ActionCreate Action = "create"
	ActionUpdate Action = "update"
	ActionStatus Action = "status"
	ActionVoid   Action = "void"
	ActionDelete Action = "delete"
	// ActionReject records a driver's entry or status change that the server refused.
	ActionReject Action = "reject"
)

// Schema implements huma.SchemaProvider.
func (Action) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(ActionCreate, ActionUpdate, ActionStatus, ActionVoid, ActionDelete, ActionReject)
}

// Change describes one write.
type Change struct {
	Entity   Entity
	EntityID uuid.UUID
	// Label is the record's name or number. For an entry it is the trip's number.
	Label  string
	TripID *uuid.UUID
	Action Action
	// Before and After are the record's two states, as structs with JSON tags or as maps; either may be nil.
	// The fields that differ are stored. A field that only After has, such as a reason, is stored with a null "before".
	Before, After any
	// ClientID makes the row unique: a later change with the same ClientID is ignored.
	ClientID *uuid.UUID
}

// Record writes change in the caller's transaction. An update that changes no field writes nothing.
// A scheduled job passes model.Actor{OrgID: id}.
func Record(tx *gorm.DB, actor model.Actor, change Change) error {
	diff, err := calculateDiff(change.Before, change.After)
	if err != nil {
		return fmt.Errorf("calculate diff of %s %s: %w", change.Entity, change.EntityID, err)
	}
	if len(diff) == 0 && change.Action == ActionUpdate {
		return nil
	}
	encodedDiff, err := apijson.Marshal(diff)
	if err != nil {
		return err
	}

	row := model.ActivityLog{
		OrgID:       actor.OrgID,
		Entity:      string(change.Entity),
		EntityID:    change.EntityID,
		EntityLabel: change.Label,
		TripID:      change.TripID,
		Action:      string(change.Action),
		Diff:        encodedDiff,
		ClientID:    change.ClientID,
		At:          tx.NowFunc(),
	}
	if actor.MemberID != uuid.Nil {
		row.ActorID = &actor.MemberID
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
}

// AnonymizeMember removes the stored values from the rows about a member,
// and replaces the member's name in the labels of those rows and of their cash transfers.
func AnonymizeMember(tx *gorm.DB, orgID, memberID uuid.UUID, name string) error {
	return tx.Model(&model.ActivityLog{}).Where("org_id = ?", orgID).
		Where("entity_id = ? OR diff #>> '{member_id,after}' = ?", memberID, memberID.String()).
		Updates(map[string]any{
			"entity_label": name,
			"diff":         gorm.Expr("CASE WHEN entity_id = ? THEN '{}' ELSE diff END", memberID),
		}).Error
}
