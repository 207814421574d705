package organization

import (
	"context"
	"net/http"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// RegisterRoutes adds the operations on settings, members and the caller's profile.
func RegisterRoutes(router *httpapi.Router, deps feature.Dependencies) {
	service := Service{deps}
	registerSettingsRoutes(router, service)
	registerProfileRoutes(router, service)
	registerMemberRoutes(router, service)
}

func registerSettingsRoutes(router *httpapi.Router, service Service) {
	httpapi.Register(router, httpapi.Operation{
		ID: "getOrganization", Method: http.MethodGet, Path: "/organization", Access: httpapi.AnyMember,
		Summary: "Get the organization's settings",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.Response[Organization], error) {
		return httpapi.Respond(Load(service.DB.WithContext(ctx), actor.OrgID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "updateOrganization", Method: http.MethodPatch, Path: "/organization", Access: httpapi.OwnerOnly,
		Summary: "Change the organization's settings",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[UpdateOrganizationRequest]) (*httpapi.Response[Organization], error) {
		return httpapi.Respond(service.UpdateSettings(ctx, actor, input.Body))
	})
}

func registerProfileRoutes(router *httpapi.Router, service Service) {
	httpapi.Register(router, httpapi.Operation{
		ID: "getProfile", Method: http.MethodGet, Path: "/me", Access: httpapi.AnyMember,
		Summary: "Get the caller's member",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.Response[Member], error) {
		return httpapi.Respond(service.GetMember(ctx, actor, actor.MemberID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "updateProfile", Method: http.MethodPatch, Path: "/me", Access: httpapi.AnyMember,
		Summary: "Change the caller's name, phone or location sharing",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[UpdateProfileRequest]) (*httpapi.Response[Member], error) {
		return httpapi.Respond(service.UpdateProfile(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "previewAccountDeletion", Method: http.MethodGet, Path: "/me/deletion", Access: httpapi.AnyUser,
		Summary: "Say what DELETE /me would do to each of the caller's organizations",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.Response[DeletionPreview], error) {
		return httpapi.Respond(service.PreviewDeletion(ctx, actor))
	})
}

func registerMemberRoutes(router *httpapi.Router, service Service) {
	httpapi.Register(router, httpapi.Operation{
		ID: "listMembers", Method: http.MethodGet, Path: "/members", Access: httpapi.Office,
		Summary: "List members by name",
	}, func(ctx context.Context, actor model.Actor, input *ListMembersInput) (*httpapi.Response[database.Page[Member]], error) {
		return httpapi.Respond(service.ListMembers(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createMember", Method: http.MethodPost, Path: "/members", Access: httpapi.OwnerOnly,
		Summary: "Invite a member by e-mail, or add a driver by name",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[CreateMemberRequest]) (*httpapi.CreateResponse[Member], error) {
		return httpapi.RespondCreated(service.CreateMember(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getMember", Method: http.MethodGet, Path: "/members/{id}", Access: httpapi.Office,
		Summary: "Get a member",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.Response[Member], error) {
		return httpapi.Respond(service.GetMember(ctx, actor, input.ID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "updateMember", Method: http.MethodPatch, Path: "/members/{id}", Access: httpapi.Office,
		Summary: "Change a member; an Admin may change only a driver's licence",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[UpdateMemberRequest]) (*httpapi.Response[Member], error) {
		return httpapi.Respond(service.UpdateMember(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "resendInvitation", Method: http.MethodPost, Path: "/members/{id}/invitation", Access: httpapi.OwnerOnly,
		Summary: "Send the invitation again",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.NoContent, error) {
		return httpapi.RespondNoContent(service.ResendInvitation(ctx, actor, input.ID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "revokeInvitation", Method: http.MethodDelete, Path: "/members/{id}/invitation", Access: httpapi.OwnerOnly,
		Summary: "Revoke the invitation",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.NoContent, error) {
		return httpapi.RespondNoContent(service.RevokeInvitation(ctx, actor, input.ID))
	})
}
