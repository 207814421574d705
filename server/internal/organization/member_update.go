package organization

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// UpdateMember changes a member. An Admin may change only the licence of a member who drives.
func (s Service) UpdateMember(ctx context.Context, actor model.Actor, id uuid.UUID, request UpdateMemberRequest) (Member, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Member, error) {
		before, err := lockMember(tx, actor.OrgID, id)
		if err != nil {
			return Member{}, err
		}
		if before.Anonymized {
			return Member{}, apierror.NotFound.New("member %s has deleted their account", id)
		}
		if err := checkMayUpdate(tx, actor, before, request); err != nil {
			return Member{}, err
		}
		after, err := applyMemberChanges(before, request)
		if err != nil {
			return Member{}, err
		}
		if isActiveOwner(before) && !isActiveOwner(after) {
			if err := checkOtherOwnerExists(tx, before); err != nil {
				return Member{}, err
			}
		}

		if err := updateMemberRow(tx, actor, before, after); err != nil {
			return Member{}, err
		}
		if after.Email != nil && (before.Email == nil || *before.Email != *after.Email) && after.Status != model.MemberDeactivated {
			if err := mail.QueueInvitation(tx, s.Dependencies, actor, after); err != nil {
				return Member{}, err
			}
		}
		return NewMember(after), s.withdrawAccess(tx, actor, before, after)
	})
}

// checkMayUpdate reads the actor's role again under the lock, since another Owner may just have changed it.
func checkMayUpdate(tx *gorm.DB, actor model.Actor, target model.Member, request UpdateMemberRequest) error {
	caller, err := database.FindByID[model.Member](tx, actor.OrgID, actor.MemberID)
	if err != nil {
		return err
	}
	isLicenceChange := request.OwnerMemberChanges == OwnerMemberChanges{} && canDrive(target)
	if !isActiveOwner(caller) && !isLicenceChange {
		return apierror.Forbidden.New("an Admin may change only licence_no and licence_expiry of a member who drives")
	}
	return nil
}

func applyMemberChanges(before model.Member, request UpdateMemberRequest) (model.Member, error) {
	after := before
	// A promoted Driver keeps driving, and so keeps their trips, unless the request says otherwise.
	after.CanDrive = canDrive(before)
	httpapi.ApplyIfSet(&after.Name, request.Name)
	httpapi.ApplyIfSet(&after.Role, request.Role)
	httpapi.ApplyIfSet(&after.Status, request.Status)
	httpapi.ApplyIfSet(&after.CanDrive, request.CanDrive)
	request.LicenceNo.ApplyTo(&after.LicenceNo)
	request.LicenceExpiry.ApplyTo(&after.LicenceExpiry)
	if err := applyPhone(&after.Phone, request.Phone); err != nil {
		return after, err
	}

	if request.Email != nil {
		email, err := mail.NormalizeAddress(*request.Email)
		if err != nil {
			return after, err
		}
		if before.UserID != nil && email != *before.Email {
			return after, errMemberJoined.New("email is fixed once the member has signed in").WithField("email")
		}
		after.Email = &email
	}

	isInvited := before.Status == model.MemberInvited
	if isInvited && after.Status != model.MemberInvited {
		return after, errMemberNotJoined.New("an invited member becomes active by signing in; revoke the invitation instead").WithField("status")
	}
	if !isInvited && before.UserID == nil && after.Role != model.RoleDriver {
		return after, errMemberNotJoined.New("a driver added by name must sign in before getting role %s", after.Role).WithField("role")
	}
	return after, checkMemberName(after)
}

// withdrawAccess unassigns the trips and closes the sockets that the member's new state no longer allows.
func (s Service) withdrawAccess(tx *gorm.DB, actor model.Actor, before, after model.Member) error {
	if after.Role != before.Role || after.Status != before.Status {
		database.AfterCommit(tx, func() { s.Events.Disconnect(after.ID) })
	}
	if before.IsAssignable() && !after.IsAssignable() {
		return trip.UnassignDriver(tx, s.Dependencies, actor, after.ID)
	}
	return nil
}
