package tracking

import (
	"context"
	"net/http"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// RegisterRoutes adds the operations on a trip's pings.
func RegisterRoutes(router *httpapi.Router, deps feature.Dependencies) {
	service := Service{deps}

	httpapi.Register(router, httpapi.Operation{
		ID: "addPings", Method: http.MethodPost, Path: "/trips/{id}/pings", Access: httpapi.AnyMember,
		Summary: "Store a batch of positions from the trip's driver",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[AddPingsRequest]) (*httpapi.Response[PingReceipt], error) {
		return httpapi.Respond(service.AddPings(ctx, actor, input.ID, input.Body.Pings))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getTrail", Method: http.MethodGet, Path: "/trips/{id}/pings", Access: httpapi.AnyMember,
		Summary: "Get the trip's downsampled trail",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.Response[Trail], error) {
		return httpapi.Respond(service.GetTrail(ctx, actor, input.ID))
	})
}
