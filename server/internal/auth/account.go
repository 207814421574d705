package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/organization"
)

// CreateOrganization makes the actor the Owner of a new organization and returns a session in it.
func (s Service) CreateOrganization(
	ctx context.Context, actor model.Actor, request organization.CreateOrganizationRequest,
) (session Session, isCreated bool, err error) {
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		user, err := lockUser(tx, actor.UserID)
		if err != nil {
			return err
		}
		var orgID uuid.UUID
		if orgID, isCreated, err = organization.Create(tx, user, request); err != nil {
			return err
		}
		session, err = s.issueSession(tx, user, actor.SessionID, orgID)
		return err
	})
	return session, isCreated, err
}

// DeleteAccount deletes the actor's user with its sessions, codes and mail, and takes it out of its organizations.
func (s Service) DeleteAccount(ctx context.Context, actor model.Actor) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		user, err := lockUser(tx, actor.UserID)
		if err != nil {
			return err
		}
		deletedOrgIDs, err := organization.Service{Dependencies: s.Dependencies}.RemoveUser(tx, user.ID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&model.SignInCode{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		if err := tx.Delete(&model.MailMessage{}, "recipient = ?", user.Email).Error; err != nil {
			return err
		}

		database.AfterCommit(tx, func() {
			s.Events.Disconnect(user.ID)
			for _, orgID := range deletedOrgIDs {
				if err := s.Photos.DeleteOrganization(orgID); err != nil {
					s.Log.ErrorContext(ctx, "delete photos of a deleted organization", "org_id", orgID, "error", err)
				}
			}
		})
		return tx.Delete(&user).Error
	})
}
