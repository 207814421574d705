package fleet

import (
	"context"
	"net/http"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// RegisterRoutes adds this package's operations to router.
func RegisterRoutes(router *httpapi.Router, deps feature.Dependencies) {
	service := Service{deps}

	httpapi.Register(router, httpapi.Operation{
		ID: "listVehicles", Method: http.MethodGet, Path: "/vehicles", Access: httpapi.Office,
		Summary: "List vehicles",
	}, func(ctx context.Context, actor model.Actor, input *ListRequest) (*httpapi.Response[database.Page[Vehicle]], error) {
		return httpapi.Respond(service.List(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createVehicle", Method: http.MethodPost, Path: "/vehicles", Access: httpapi.Office,
		Summary: "Create a vehicle",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[CreateVehicleRequest]) (*httpapi.CreateResponse[Vehicle], error) {
		return httpapi.RespondCreated(service.Create(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getVehicle", Method: http.MethodGet, Path: "/vehicles/{id}", Access: httpapi.Office,
		Summary: "Get a vehicle",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.Response[Vehicle], error) {
		return httpapi.Respond(service.Get(ctx, actor, input.ID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "updateVehicle", Method: http.MethodPatch, Path: "/vehicles/{id}", Access: httpapi.Office,
		Summary: "Edit a vehicle",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[UpdateVehicleRequest]) (*httpapi.Response[Vehicle], error) {
		return httpapi.Respond(service.Update(ctx, actor, input.ID, input.Body))
	})
}
