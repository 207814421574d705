package organization

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

var memberOrder = database.Order[model.Member]{
	Columns:    []string{model.BuildMemberNameSQL("members"), "id"},
	GetKey:     func(row model.Member) []any { return []any{row.DisplayName(), row.ID} },
	IgnoreCase: true,
}

// ListMembers returns members by name.
func (s Service) ListMembers(ctx context.Context, actor model.Actor, input ListMembersInput) (database.Page[Member], error) {
	// GORM skips the zero fields of a struct condition, which here are the absent filters.
	query := s.DB.WithContext(ctx).Where("org_id = ? AND NOT anonymized", actor.OrgID).Where(model.Member{Status: input.Status, Role: input.Role})
	if text := strings.TrimSpace(input.Query); text != "" {
		query = query.Where("concat_ws(' ', name, email, phone, regexp_replace(phone, '[^0-9]', '', 'g')) ILIKE ?", database.BuildContainsPattern(text))
	}
	if input.CanDrive {
		query = query.Where("role = ? OR can_drive", model.RoleDriver)
	}
	page, err := database.FindPage(query, input.PageRequest, memberOrder)
	return database.MapPage(page, NewMember), err
}

// GetMember returns one member of the actor's organization.
func (s Service) GetMember(ctx context.Context, actor model.Actor, id uuid.UUID) (Member, error) {
	row, err := database.FindByID[model.Member](s.DB.WithContext(ctx), actor.OrgID, id)
	return NewMember(row), err
}

// lockMember first takes the organization's schedule lock. That orders every change of role or status
// against the others, so that an Owner always remains, and against assignments.
func lockMember(tx *gorm.DB, orgID, id uuid.UUID) (model.Member, error) {
	if err := trip.LockSchedule(tx, orgID); err != nil {
		return model.Member{}, err
	}
	return database.FindByID[model.Member](database.ForUpdate(tx), orgID, id)
}

func updateMemberRow(tx *gorm.DB, actor model.Actor, before, after model.Member) error {
	if err := database.UpdateRow(tx, &after); err != nil {
		return convertDuplicateEmail(err)
	}
	action := activity.ActionUpdate
	if after.Status != before.Status {
		action = activity.ActionStatus
	}
	return recordMemberChange(tx, actor, after, action, NewMember(before), NewMember(after))
}

func recordMemberChange(tx *gorm.DB, actor model.Actor, row model.Member, action activity.Action, before, after any) error {
	return activity.Record(tx, actor, activity.Change{
		Entity: activity.EntityMember, EntityID: row.ID, Label: row.DisplayName(), Action: action, Before: before, After: after,
	})
}

func convertDuplicateEmail(err error) error {
	if database.GetConstraintName(err) == "members_email_key" {
		return errDuplicateEmail.New("another member of the organization has this email").WithField("email")
	}
	return err
}

// checkOtherOwnerExists refuses unless an Owner other than member is active.
func checkOtherOwnerExists(tx *gorm.DB, member model.Member) error {
	var ownerCount int64
	err := tx.Model(&model.Member{}).
		Where("org_id = ? AND id <> ? AND role = ? AND status = ?",
			member.OrgID, member.ID, model.RoleOwner, model.MemberActive).
		Count(&ownerCount).Error
	if err != nil || ownerCount > 0 {
		return err
	}
	organization, err := Load(tx, member.OrgID)
	if err != nil {
		return err
	}
	return errLastOwner.New(LastOwnerParams{OrganizationName: organization.Name}, "member %s is the last active Owner", member.ID)
}

func isActiveOwner(member model.Member) bool {
	return member.Role == model.RoleOwner && member.Status == model.MemberActive
}
