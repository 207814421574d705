package organization

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/tracking"
)

const anonymousName = "Deleted user"

// The values of Departure.Outcome.
const (
	outcomeLeave   = "leave"
	outcomeDelete  = "delete"
	outcomeBlocked = "blocked"
)

// Departure is what deleting an account would do to one of its organizations.
type Departure struct {
	OrgID    uuid.UUID `json:"org_id" format:"uuid"`
	OrgName  string    `json:"org_name"`
	Outcome  string    `json:"outcome" enum:"leave,delete,blocked" doc:"delete: nobody else is active. blocked: another member must become Owner first"`
	MemberID uuid.UUID `json:"member_id" format:"uuid"`
}

// DeletionPreview is the body of GET /me/deletion.
type DeletionPreview struct {
	Organizations []Departure `json:"organizations"`
}

// PreviewDeletion says what deleting the actor's account would do.
func (s Service) PreviewDeletion(ctx context.Context, actor model.Actor) (DeletionPreview, error) {
	departures, err := listDepartures(s.DB.WithContext(ctx), actor.UserID)
	return DeletionPreview{Organizations: departures}, err
}

func listDepartures(db *gorm.DB, userID uuid.UUID) ([]Departure, error) {
	var departures []Departure
	err := db.Raw(`
		SELECT own.org_id, organizations.name AS org_name, own.id AS member_id, CASE
			WHEN own.role <> 'owner' OR own.status <> 'active' THEN 'leave'
			WHEN others.active_count = 0 THEN 'delete'
			WHEN others.owner_count = 0 THEN 'blocked'
			ELSE 'leave'
		END AS outcome
		FROM members AS own
		JOIN organizations ON organizations.id = own.org_id
		CROSS JOIN LATERAL (
			SELECT count(*) AS active_count, count(*) FILTER (WHERE role = 'owner') AS owner_count
			FROM members WHERE org_id = own.org_id AND id <> own.id AND status = 'active'
		) AS others
		WHERE own.user_id = ?
		ORDER BY own.org_id`, userID).Scan(&departures).Error
	return departures, err
}

// RemoveUser takes a user who is deleting their account out of every organization.
// It returns the ids of the organizations that it deleted.
func (s Service) RemoveUser(tx *gorm.DB, userID uuid.UUID) (deletedOrgIDs []uuid.UUID, err error) {
	members, err := lockMemberships(tx, userID)
	if err != nil {
		return nil, err
	}
	departures, err := listDepartures(tx, userID)
	if err != nil {
		return nil, err
	}
	for _, departure := range departures {
		switch departure.Outcome {
		case outcomeBlocked:
			err = errLastOwner.New(LastOwnerParams{OrganizationName: departure.OrgName}, "the user is the last active Owner")
		case outcomeDelete:
			deletedOrgIDs = append(deletedOrgIDs, departure.OrgID)
			err = tx.Delete(&model.Organization{ID: departure.OrgID}).Error
		case outcomeLeave:
			err = s.anonymizeMember(tx, members[departure.MemberID])
		}
		if err != nil {
			return nil, err
		}
	}
	return deletedOrgIDs, nil
}

// lockMemberships locks in a fixed order, which keeps two deletions from deadlocking.
func lockMemberships(tx *gorm.DB, userID uuid.UUID) (map[uuid.UUID]model.Member, error) {
	var rows []model.Member
	if err := tx.Order("org_id").Find(&rows, "user_id = ?", userID).Error; err != nil {
		return nil, err
	}
	members := map[uuid.UUID]model.Member{}
	for _, row := range rows {
		member, err := lockMember(tx, row.OrgID, row.ID)
		if err != nil {
			return nil, err
		}
		members[member.ID] = member
	}
	return members, nil
}

// anonymizeMember keeps the row, which the organization's trips and money refer to, and erases the person from it.
func (s Service) anonymizeMember(tx *gorm.DB, member model.Member) error {
	anonymous := model.Member{
		ID: member.ID, OrgID: member.OrgID, Name: anonymousName, Anonymized: true,
		Role: model.RoleDriver, Status: model.MemberDeactivated, CreatedAt: member.CreatedAt,
	}
	if err := database.UpdateRow(tx, &anonymous); err != nil {
		return err
	}
	actor := model.Actor{OrgID: member.OrgID, MemberID: member.ID}
	if err := s.withdrawAccess(tx, actor, member, anonymous); err != nil {
		return err
	}
	if err := tracking.DeletePositions(tx, member); err != nil {
		return err
	}
	if err := activity.AnonymizeMember(tx, member.OrgID, member.ID, anonymousName); err != nil {
		return err
	}
	return recordMemberChange(tx, actor, anonymous, activity.ActionDelete, nil, nil)
}
