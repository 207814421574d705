package organization

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/model"
	"tourmile/server/internal/tracking"
)

const anonymousName = "Deleted user"

// RemoveUser takes a user who is deleting their account out of every organization.
// An organization with no other active member is deleted, and its id returned.
func (s Service) RemoveUser(tx *gorm.DB, userID uuid.UUID) (deletedOrgIDs []uuid.UUID, err error) {
	var memberships []model.Member
	// A fixed order of locks keeps two such deletions from deadlocking.
	if err := tx.Order("org_id").Find(&memberships, "user_id = ?", userID).Error; err != nil {
		return nil, err
	}
	for _, membership := range memberships {
		member, err := lockMember(tx, membership.OrgID, membership.ID)
		if err != nil {
			return nil, err
		}
		var otherActiveCount int64
		err = tx.Model(&model.Member{}).
			Where("org_id = ? AND id <> ? AND status = ?", member.OrgID, member.ID, model.MemberActive).Count(&otherActiveCount).Error
		if err != nil {
			return nil, err
		}

		if otherActiveCount == 0 {
			deletedOrgIDs = append(deletedOrgIDs, member.OrgID)
			err = tx.Delete(&model.Organization{ID: member.OrgID}).Error
		} else {
			err = s.anonymizeMember(tx, member)
		}
		if err != nil {
			return nil, err
		}
	}
	return deletedOrgIDs, nil
}

// anonymizeMember keeps the row, which the organization's trips and money refer to, and erases the person from it.
func (s Service) anonymizeMember(tx *gorm.DB, member model.Member) error {
	if isActiveOwner(member) {
		if err := checkOtherOwnerExists(tx, member); err != nil {
			return err
		}
	}
	anonymous := model.Member{
		ID: member.ID, OrgID: member.OrgID, Name: anonymousName,
		Role: model.RoleDriver, Status: model.MemberDeactivated, CreatedAt: member.CreatedAt,
	}
	if err := tx.Select("*").Updates(&anonymous).Error; err != nil {
		return err
	}
	actor := model.Actor{OrgID: member.OrgID, MemberID: member.ID}
	if err := s.withdrawAccess(tx, actor, member, anonymous); err != nil {
		return err
	}
	if err := tracking.DeletePositions(tx, member); err != nil {
		return err
	}
	if err := activity.EraseDetails(tx, member.OrgID, member.ID, anonymousName); err != nil {
		return err
	}
	return recordMemberChange(tx, actor, anonymous, activity.ActionDelete, nil, nil)
}
