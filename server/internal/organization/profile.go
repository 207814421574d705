package organization

import (
	"context"

	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
	"tourmile/server/internal/tracking"
)

// UpdateProfile changes the actor's own member.
func (s Service) UpdateProfile(ctx context.Context, actor model.Actor, request UpdateProfileRequest) (Member, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Member, error) {
		before, err := lockMember(tx, actor.OrgID, actor.MemberID)
		if err != nil {
			return Member{}, err
		}
		after := before
		httpapi.ApplyIfSet(&after.Name, request.Name)
		httpapi.ApplyIfSet(&after.LocationSharing, request.LocationSharing)
		if err := applyPhone(&after.Phone, request.Phone); err != nil {
			return Member{}, err
		}
		if err := updateMemberRow(tx, actor, before, after); err != nil {
			return Member{}, err
		}
		return NewMember(after), tracking.UpdateSharing(tx, s.Dependencies, after)
	})
}
