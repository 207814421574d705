package httpapi

import (
	"context"
	"slices"
	"strings"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

// Access states who may call an operation. The zero value admits nobody.
type Access struct {
	name  string
	roles []model.Role
}

// The access levels. An AnyMember operation also checks in its service that a Driver reaches only their own rows.
var (
	Public    = Access{name: "public"}
	AnyUser   = Access{name: "user"}
	AnyMember = Access{name: "member", roles: []model.Role{model.RoleOwner, model.RoleAdmin, model.RoleDriver}}
	Office    = Access{name: "office", roles: []model.Role{model.RoleOwner, model.RoleAdmin}}
	OwnerOnly = Access{name: "owner", roles: []model.Role{model.RoleOwner}}
)

// GetBearerToken returns the token in an Authorization header, or "".
func GetBearerToken(header string) string {
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, bearerScheme) {
		return ""
	}
	return token
}

func (r *Router) authorize(ctx context.Context, access Access, authorizationHeader string) (model.Actor, error) {
	token := GetBearerToken(authorizationHeader)
	switch access.name {
	case Public.name:
		return model.Actor{}, nil
	case AnyUser.name:
		return r.authenticator.AuthenticateUser(ctx, token)
	}
	actor, err := r.authenticator.AuthenticateMember(ctx, token)
	if err == nil && !slices.Contains(access.roles, actor.Role) {
		err = apierror.Forbidden.New("role %s may not call this operation", actor.Role)
	}
	return actor, err
}
