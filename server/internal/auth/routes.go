package auth

import (
	"context"
	"net/http"

	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
	"tourmile/server/internal/organization"
)

// CodeRequest is the body of POST /auth/request-code.
type CodeRequest struct {
	Email string `json:"email" maxLength:"254"`
}

// RegisterRoutes adds the operations on sign-in, sessions and accounts.
func RegisterRoutes(router *httpapi.Router, service Service) {
	httpapi.Register(router, httpapi.Operation{
		ID: "requestCode", Method: http.MethodPost, Path: "/auth/request-code", Access: httpapi.Public,
		Summary: "Mail a sign-in code",
	}, func(ctx context.Context, _ model.Actor, input *httpapi.BodyInput[CodeRequest]) (*httpapi.NoContent, error) {
		return httpapi.RespondNoContent(service.RequestCode(ctx, input.Body.Email))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "verifyCode", Method: http.MethodPost, Path: "/auth/verify", Access: httpapi.Public,
		Summary: "Exchange a sign-in code for a session",
	}, func(ctx context.Context, _ model.Actor, input *httpapi.BodyInput[VerifyRequest]) (*httpapi.Response[Session], error) {
		return httpapi.Respond(service.Verify(ctx, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "refreshSession", Method: http.MethodPost, Path: "/auth/refresh", Access: httpapi.AnyUser,
		Summary: "Renew the token, accept invitations or switch organization",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[RefreshRequest]) (*httpapi.Response[Session], error) {
		return httpapi.Respond(service.Refresh(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "signOut", Method: http.MethodPost, Path: "/auth/sign-out", Access: httpapi.AnyUser,
		Summary: "Revoke the session",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.NoContent, error) {
		return httpapi.RespondNoContent(service.SignOut(ctx, actor))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createOrganization", Method: http.MethodPost, Path: "/organizations", Access: httpapi.AnyUser,
		Summary: "Create an organization and become its Owner",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[organization.CreateOrganizationRequest]) (*httpapi.CreateResponse[Session], error) {
		return httpapi.RespondCreated(service.CreateOrganization(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "deleteAccount", Method: http.MethodDelete, Path: "/me", Access: httpapi.AnyUser,
		Summary: "Delete the account, and any organization in which nobody else is active",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.NoContent, error) {
		return httpapi.RespondNoContent(service.DeleteAccount(ctx, actor))
	})
}
