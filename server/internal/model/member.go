package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// Role is a member's level of access.
type Role string

// The values of Role.
const (
	RoleOwner  Role = "owner"
	RoleAdmin  Role = "admin"
	RoleDriver Role = "driver"
)

// Schema implements huma.SchemaProvider.
func (Role) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(RoleOwner, RoleAdmin, RoleDriver)
}

// MemberStatus is the state of a membership.
type MemberStatus string

// The values of MemberStatus.
const (
	MemberInvited     MemberStatus = "invited"
	MemberActive      MemberStatus = "active"
	MemberDeactivated MemberStatus = "deactivated"
)

// Schema implements huma.SchemaProvider.
func (MemberStatus) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(MemberInvited, MemberActive, MemberDeactivated)
}

// Member is a person's membership of one organization.
type Member struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	UserID   *uuid.UUID
	ClientID *uuid.UUID
	// Email is nil for a driver who was added by name.
	Email  *string
	Name   string
	Phone  string
	Role   Role
	Status MemberStatus
	// CanDrive makes an Owner or Admin assignable. A Driver is assignable regardless.
	CanDrive        bool
	LocationSharing bool
	LicenceNo       *string
	LicenceExpiry   *Date
	// Anonymized is set when the person deleted their account. The row stays for the records that refer to it.
	Anonymized bool
	CreatedAt  time.Time
}

// IsAssignable reports whether the member can be made a trip's driver.
func (m Member) IsAssignable() bool {
	return m.Status == MemberActive && (m.Role == RoleDriver || m.CanDrive)
}

// DisplayName returns the member's name, or the e-mail address until a name is set.
func (m Member) DisplayName() string {
	if m.Name == "" && m.Email != nil {
		return *m.Email
	}
	return m.Name
}

// BuildMemberNameSQL returns the SQL form of Member.DisplayName for the members table called alias.
// It is the expression of members_list_idx.
func BuildMemberNameSQL(alias string) string {
	return "coalesce(nullif(" + alias + ".name, ''), " + alias + ".email, '')"
}
