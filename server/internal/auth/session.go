package auth

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/organization"
)

// Session is what a signed-in app needs. Member and Organization are absent until an organization is chosen.
type Session struct {
	Token        string                     `json:"token"`
	User         User                       `json:"user"`
	Member       *organization.Member       `json:"member,omitempty"`
	Organization *organization.Organization `json:"organization,omitempty"`
	Memberships  []Membership               `json:"memberships" doc:"The organizations in which the user is active"`
}

// User is the signed-in account.
type User struct {
	ID    uuid.UUID `json:"id" format:"uuid"`
	Email string    `json:"email"`
}

// Membership is one row of the organization chooser.
type Membership struct {
	OrgID    uuid.UUID  `json:"org_id" format:"uuid"`
	OrgName  string     `json:"org_name"`
	MemberID uuid.UUID  `json:"member_id" format:"uuid"`
	Role     model.Role `json:"role"`
}

// RefreshRequest is the body of POST /auth/refresh.
type RefreshRequest struct {
	OrgID uuid.UUID `json:"org_id,omitzero" format:"uuid" doc:"The organization to switch to"`
}

// Refresh renews the session, accepts new invitations, and switches to the requested organization.
func (s Service) Refresh(ctx context.Context, actor model.Actor, request RefreshRequest) (Session, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Session, error) {
		user, err := lockUser(tx, actor.UserID)
		if err != nil {
			return Session{}, err
		}
		if err := organization.AcceptInvitations(tx, user); err != nil {
			return Session{}, err
		}
		session, err := s.issueSession(tx, user, actor.SessionID, cmp.Or(request.OrgID, actor.OrgID))
		if err == nil && request.OrgID != uuid.Nil && session.Organization == nil {
			return Session{}, apierror.NotFound.New("the user is not an active member of organization %s", request.OrgID)
		}
		return session, err
	})
}

// SignOut revokes the actor's session and closes its sockets.
func (s Service) SignOut(ctx context.Context, actor model.Actor) error {
	if err := s.DB.WithContext(ctx).Delete(&model.Session{ID: actor.SessionID}).Error; err != nil {
		return err
	}
	s.Events.Disconnect(actor.SessionID)
	return nil
}

func lockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := database.ForUpdate(tx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, apierror.Unauthenticated.New("the account has been deleted")
	}
	return user, err
}

// issueSession opens the organization orgID. With uuid.Nil it opens the user's only organization, if there is just one.
func (s Service) issueSession(tx *gorm.DB, user model.User, sessionID, orgID uuid.UUID) (Session, error) {
	session := Session{User: User{ID: user.ID, Email: user.Email}}
	err := tx.Table("members").
		Select("members.org_id, organizations.name AS org_name, members.id AS member_id, members.role").
		Joins("JOIN organizations ON organizations.id = members.org_id").
		Where("members.user_id = ? AND members.status = ?", user.ID, model.MemberActive).
		Order("lower(organizations.name), organizations.id").Find(&session.Memberships).Error
	if err != nil {
		return Session{}, err
	}
	if orgID == uuid.Nil && len(session.Memberships) == 1 {
		orgID = session.Memberships[0].OrgID
	}

	memberID := uuid.Nil
	if index := slices.IndexFunc(session.Memberships, func(membership Membership) bool { return membership.OrgID == orgID }); index >= 0 {
		memberID = session.Memberships[index].MemberID
		member, err := database.FindByID[model.Member](tx, orgID, memberID)
		if err != nil {
			return Session{}, err
		}
		activeOrganization, err := organization.Load(tx, orgID)
		if err != nil {
			return Session{}, err
		}
		session.Member, session.Organization = new(organization.NewMember(member)), &activeOrganization
	}
	session.Token, err = s.Sessions.IssueToken(tx, sessionID, memberID)
	return session, err
}
