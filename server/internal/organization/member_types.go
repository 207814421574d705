package organization

import (
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/phone"
)

// Member is a member as the office, and the member themselves, see it.
type Member struct {
	ID              uuid.UUID          `json:"id" format:"uuid"`
	OrgID           uuid.UUID          `json:"org_id" format:"uuid"`
	UserID          *uuid.UUID         `json:"user_id" format:"uuid" nullable:"true" doc:"Null until the member has signed in"`
	Email           *string            `json:"email" doc:"Null for a driver who was added by name"`
	Name            string             `json:"name" doc:"Empty until it is set"`
	Phone           string             `json:"phone"`
	Role            model.Role         `json:"role"`
	Status          model.MemberStatus `json:"status"`
	CanDrive        bool               `json:"can_drive" doc:"Always true for a Driver"`
	LocationSharing bool               `json:"location_sharing"`
	LicenceNo       *string            `json:"licence_no"`
	LicenceExpiry   *model.Date        `json:"licence_expiry" nullable:"true"`
	CreatedAt       time.Time          `json:"created_at"`
}

// NewMember converts a row.
func NewMember(row model.Member) Member {
	return Member{
		ID: row.ID, OrgID: row.OrgID, UserID: row.UserID, Email: row.Email, Name: row.Name, Phone: row.Phone,
		Role: row.Role, Status: row.Status, CanDrive: canDrive(row), LocationSharing: row.LocationSharing,
		LicenceNo: row.LicenceNo, LicenceExpiry: row.LicenceExpiry, CreatedAt: row.CreatedAt,
	}
}

func canDrive(row model.Member) bool {
	return row.Role == model.RoleDriver || row.CanDrive
}

// ListMembersInput holds the filters of GET /members.
type ListMembersInput struct {
	database.PageRequest
	Query    string             `query:"q" maxLength:"100" doc:"Part of the name, e-mail address or phone"`
	Status   model.MemberStatus `query:"status"`
	Role     model.Role         `query:"role"`
	CanDrive bool               `query:"can_drive" doc:"True lists only Drivers, and the Owners and Admins who drive"`
}

// CreateMemberRequest is the body of POST /members. With email it is an invitation.
// Without, it adds a Driver by name, who is active at once.
type CreateMemberRequest struct {
	ClientID      *uuid.UUID  `json:"client_id,omitempty" format:"uuid"`
	Email         *string     `json:"email,omitempty" maxLength:"254"`
	Role          model.Role  `json:"role"`
	Name          string      `json:"name,omitempty" maxLength:"120"`
	Phone         string      `json:"phone,omitempty" maxLength:"30"`
	CanDrive      bool        `json:"can_drive,omitempty"`
	LicenceNo     *string     `json:"licence_no,omitempty" maxLength:"40"`
	LicenceExpiry *model.Date `json:"licence_expiry,omitempty"`
}

// OwnerMemberChanges are the fields of a member that only an Owner may change.
type OwnerMemberChanges struct {
	Email    *string             `json:"email,omitempty" maxLength:"254" doc:"Only until the member has signed in; sends an invitation"`
	Name     *string             `json:"name,omitempty" maxLength:"120"`
	Phone    *string             `json:"phone,omitempty" maxLength:"30"`
	Role     *model.Role         `json:"role,omitempty"`
	Status   *model.MemberStatus `json:"status,omitempty" enum:"active,deactivated"`
	CanDrive *bool               `json:"can_drive,omitempty"`
}

// UpdateMemberRequest is the body of PATCH /members/{id}. An Admin may send only the licence fields.
type UpdateMemberRequest struct {
	OwnerMemberChanges
	LicenceNo     model.Nullable[string]     `json:"licence_no,omitempty" maxLength:"40"`
	LicenceExpiry model.Nullable[model.Date] `json:"licence_expiry,omitempty"`
}

// UpdateProfileRequest is the body of PATCH /me.
type UpdateProfileRequest struct {
	Name            *string `json:"name,omitempty" minLength:"1" maxLength:"120"`
	Phone           *string `json:"phone,omitempty" maxLength:"30"`
	LocationSharing *bool   `json:"location_sharing,omitempty" doc:"Whether sharing is on and permitted on the member's phone"`
}

// applyPhone overwrites target with the normalized number, if the request has the field.
func applyPhone(target, number *string) (err error) {
	if number != nil {
		*target, err = phone.Normalize(*number)
	}
	return err
}
