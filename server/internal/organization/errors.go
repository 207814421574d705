package organization

import (
	"net/http"

	"tourmile/server/internal/apierror"
)

// LastOwnerParams names the organization that would be left without an Owner.
type LastOwnerParams struct {
	OrganizationName string `json:"organization_name"`
}

var (
	errLastOwner       = apierror.DefineWithParams[LastOwnerParams](http.StatusConflict, "last_owner")
	errDuplicateEmail  = apierror.Define(http.StatusConflict, "duplicate_member_email")
	errMemberJoined    = apierror.Define(http.StatusConflict, "member_already_joined")
	errMemberNotJoined = apierror.Define(http.StatusConflict, "member_not_joined")
	errNoInvitation    = apierror.Define(http.StatusConflict, "no_pending_invitation")
	errCurrencyLocked  = apierror.Define(http.StatusConflict, "currency_locked")
	errInvalidGSTIN    = apierror.Define(http.StatusUnprocessableEntity, "invalid_organization_gstin")
	errStateMismatch   = apierror.Define(http.StatusUnprocessableEntity, "gstin_state_mismatch")
)
