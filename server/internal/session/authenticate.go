package session

import (
	"context"
	"database/sql"
	"errors"
	"net/http"

	"github.com/google/uuid"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

var (
	errNoOrganization = apierror.Define(http.StatusForbidden, "no_organization")
	// A 401 pauses the app's outbox. A 403 would mark its items rejected.
	errMemberDeactivated = apierror.Define(http.StatusUnauthorized, "member_deactivated")
)

// AuthenticateUser returns the token's actor. Without an active member, only UserID and SessionID are set.
func (m *Manager) AuthenticateUser(ctx context.Context, token string) (model.Actor, error) {
	actor, _, err := m.authenticate(ctx, token)
	return actor, err
}

// AuthenticateMember returns the token's actor, who is an active member.
func (m *Manager) AuthenticateMember(ctx context.Context, token string) (model.Actor, error) {
	actor, tokenClaims, err := m.authenticate(ctx, token)
	switch {
	case err != nil:
		return model.Actor{}, err
	case tokenClaims.MemberID == uuid.Nil:
		return model.Actor{}, errNoOrganization.New("the token names no organization")
	case actor.MemberID == uuid.Nil:
		return model.Actor{}, errMemberDeactivated.New("member %s is not active", tokenClaims.MemberID)
	}
	return actor, nil
}

var actorQuery = `
	SELECT sessions.user_id, members.id, members.org_id,
		` + model.BuildMemberNameSQL("members") + `, coalesce(members.role::text, ''),
		coalesce(organizations.currency, ''), coalesce(organizations.timezone, 'UTC')
	FROM sessions
	LEFT JOIN members ON members.id = ? AND members.user_id = sessions.user_id AND members.status = 'active'
	LEFT JOIN organizations ON organizations.id = members.org_id
	WHERE sessions.id = ?`

func (m *Manager) authenticate(ctx context.Context, token string) (model.Actor, claims, error) {
	tokenClaims, err := m.parseToken(token)
	if err != nil {
		return model.Actor{}, tokenClaims, err
	}

	actor := model.Actor{SessionID: tokenClaims.SessionID}
	var timezone string
	err = m.db.WithContext(ctx).Raw(actorQuery, tokenClaims.MemberID, tokenClaims.SessionID).Row().Scan(
		&actor.UserID, &actor.MemberID, &actor.OrgID, &actor.Name, &actor.Role, &actor.Currency, &timezone)
	if errors.Is(err, sql.ErrNoRows) {
		return model.Actor{}, tokenClaims, apierror.Unauthenticated.New("the session has been revoked")
	}
	if err != nil {
		return model.Actor{}, tokenClaims, err
	}
	actor.Location, err = model.LoadLocation(timezone)
	return actor, tokenClaims, err
}
