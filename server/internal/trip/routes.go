package trip

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

type listEntriesInput struct {
	httpapi.IDInput
	database.PageRequest
}

type voidEntryInput struct {
	httpapi.IDInput
	ClientID uuid.UUID `path:"client_id" format:"uuid"`
	Body     VoidEntryRequest
}

// RegisterRoutes adds this package's operations to router.
func RegisterRoutes(router *httpapi.Router, deps feature.Dependencies) {
	service := Service{deps}

	httpapi.Register(router, httpapi.Operation{
		ID: "listTrips", Method: http.MethodGet, Path: "/trips", Access: httpapi.AnyMember,
		Summary: "List trips",
	}, func(ctx context.Context, actor model.Actor, input *ListRequest) (*httpapi.Response[database.Page[Trip]], error) {
		return httpapi.Respond(service.List(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createTrip", Method: http.MethodPost, Path: "/trips", Access: httpapi.Office,
		Summary: "Create a trip",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[CreateTripRequest]) (*httpapi.CreateResponse[Trip], error) {
		return httpapi.RespondCreated(service.Create(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getTrip", Method: http.MethodGet, Path: "/trips/{id}", Access: httpapi.AnyMember,
		Summary: "Get a trip",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.Response[Trip], error) {
		return httpapi.Respond(service.Get(ctx, actor, input.ID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "updateTrip", Method: http.MethodPatch, Path: "/trips/{id}", Access: httpapi.Office,
		Summary: "Edit a trip",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[UpdateTripRequest]) (*httpapi.Response[Trip], error) {
		return httpapi.Respond(service.Update(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getTripAvailability", Method: http.MethodGet, Path: "/trips/{id}/availability", Access: httpapi.Office,
		Summary: "List the drivers and vehicles for a trip",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.Response[Availability], error) {
		return httpapi.Respond(service.GetAvailability(ctx, actor, input.ID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "assignTrip", Method: http.MethodPut, Path: "/trips/{id}/assignment", Access: httpapi.Office,
		Summary: "Set a trip's driver and vehicle",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[AssignmentRequest]) (*httpapi.Response[Trip], error) {
		return httpapi.Respond(service.Assign(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "changeTripStatus", Method: http.MethodPost, Path: "/trips/{id}/status", Access: httpapi.AnyMember,
		Summary: "Start, end, close or cancel a trip",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[TripStatusRequest]) (*httpapi.Response[Trip], error) {
		return httpapi.Respond(service.ChangeStatus(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "correctTripOdometer", Method: http.MethodPost, Path: "/trips/{id}/odometer-corrections", Access: httpapi.Office,
		Summary: "Correct a trip's start or end reading",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[OdometerCorrectionRequest]) (*httpapi.Response[Trip], error) {
		return httpapi.Respond(service.CorrectOdometer(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "listEntries", Method: http.MethodGet, Path: "/trips/{id}/entries", Access: httpapi.AnyMember,
		Summary: "List a trip's timeline, oldest first",
	}, func(ctx context.Context, actor model.Actor, input *listEntriesInput) (*httpapi.Response[database.Page[Entry]], error) {
		return httpapi.Respond(service.ListEntries(ctx, actor, input.ID, input.PageRequest))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createEntry", Method: http.MethodPost, Path: "/trips/{id}/entries", Access: httpapi.AnyMember,
		Summary: "Add an entry to a trip",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[CreateEntryRequest]) (*httpapi.CreateResponse[Entry], error) {
		return httpapi.RespondCreated(service.AddEntry(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "voidEntry", Method: http.MethodPost, Path: "/trips/{id}/entries/{client_id}/void", Access: httpapi.AnyMember,
		Summary: "Void an entry",
	}, func(ctx context.Context, actor model.Actor, input *voidEntryInput) (*httpapi.Response[Entry], error) {
		return httpapi.Respond(service.VoidEntry(ctx, actor, input.ID, input.ClientID, input.Body.Reason))
	})
}
