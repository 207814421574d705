package organization

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
)

// CreateMember invites a member by e-mail, or adds a Driver by name. A known client_id returns the earlier member.
func (s Service) CreateMember(ctx context.Context, actor model.Actor, request CreateMemberRequest) (Member, bool, error) {
	row, err := buildMember(actor, request)
	if err != nil {
		return Member{}, false, err
	}
	row, isCreated, err := database.CreateOnce(ctx, s.DB, actor.OrgID, request.ClientID, func(tx *gorm.DB) (model.Member, error) {
		if err := tx.Create(&row).Error; err != nil {
			return row, convertDuplicateEmail(err)
		}
		if row.Email != nil {
			if err := mail.QueueInvitation(tx, s.Dependencies, actor, row); err != nil {
				return row, err
			}
		}
		return row, recordMemberChange(tx, actor, row, activity.ActionCreate, nil, NewMember(row))
	})
	return NewMember(row), isCreated, err
}

func buildMember(actor model.Actor, request CreateMemberRequest) (model.Member, error) {
	row := model.Member{
		ID: uuid.New(), OrgID: actor.OrgID, ClientID: request.ClientID, Name: request.Name,
		Role: request.Role, Status: model.MemberActive, CanDrive: request.CanDrive, LocationSharing: true,
		LicenceNo: request.LicenceNo, LicenceExpiry: request.LicenceExpiry,
	}
	if err := applyPhone(&row.Phone, &request.Phone); err != nil {
		return row, err
	}
	if request.Email == nil || *request.Email == "" {
		if row.Role != model.RoleDriver {
			return row, apierror.NewFieldProblem("email", "is required for role %s", row.Role)
		}
		return row, checkMemberName(row)
	}
	email, err := mail.NormalizeAddress(*request.Email)
	row.Email, row.Status = &email, model.MemberInvited
	return row, err
}

func checkMemberName(row model.Member) error {
	if row.Name == "" && row.Status != model.MemberInvited && row.UserID == nil {
		return apierror.NewFieldProblem("name", "is required for a driver who has not signed in")
	}
	return nil
}

// ResendInvitation sends the invitation e-mail again.
func (s Service) ResendInvitation(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		row, err := lockInvitedMember(tx, actor, id)
		if err != nil {
			return err
		}
		return mail.QueueInvitation(tx, s.Dependencies, actor, row)
	})
}

// RevokeInvitation deletes an invited member, or deactivates one for whom the office has already recorded cash.
// A driver who was added by name stays, and loses the address.
func (s Service) RevokeInvitation(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		row, err := lockInvitedMember(tx, actor, id)
		if err != nil {
			return err
		}
		if row.Status == model.MemberActive {
			withoutEmail := row
			withoutEmail.Email = nil
			return updateMemberRow(tx, actor, row, withoutEmail)
		}
		// The nested transaction is a savepoint, so a foreign key violation leaves tx usable.
		err = tx.Transaction(func(tx *gorm.DB) error { return tx.Delete(&row).Error })
		if database.GetConstraintName(err) != "" {
			deactivated := row
			deactivated.Name, deactivated.Email = row.DisplayName(), nil
			deactivated.Role, deactivated.Status = model.RoleDriver, model.MemberDeactivated
			return updateMemberRow(tx, actor, row, deactivated)
		}
		if err != nil {
			return err
		}
		return recordMemberChange(tx, actor, row, activity.ActionDelete, NewMember(row), nil)
	})
}

func lockInvitedMember(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Member, error) {
	row, err := lockMember(tx, actor.OrgID, id)
	if err == nil && (row.Email == nil || row.UserID != nil || row.Status == model.MemberDeactivated) {
		err = errNoInvitation.New("member %s has no pending invitation", id)
	}
	return row, err
}

// AcceptInvitations makes user the member behind every pending invitation to their address.
func AcceptInvitations(tx *gorm.DB, user model.User) error {
	var invitations []model.Member
	err := database.ForUpdate(tx).Order("id").
		Find(&invitations, "email = ? AND user_id IS NULL AND status <> ?", user.Email, model.MemberDeactivated).Error
	if err != nil {
		return err
	}
	for _, invitation := range invitations {
		member := invitation
		member.UserID, member.Status = &user.ID, model.MemberActive
		if err := updateMemberRow(tx, model.Actor{OrgID: member.OrgID, MemberID: member.ID}, invitation, member); err != nil {
			return err
		}
	}
	return nil
}
