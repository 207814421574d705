package rate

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
		ID: "listSavedRates", Method: http.MethodGet, Path: "/saved-rates", Access: httpapi.Office,
		Summary: "List saved rates",
	}, func(ctx context.Context, actor model.Actor, input *database.PageRequest) (*httpapi.Response[database.Page[SavedRate]], error) {
		return httpapi.Respond(service.List(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createSavedRate", Method: http.MethodPost, Path: "/saved-rates", Access: httpapi.Office,
		Summary: "Create a saved rate",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[CreateSavedRateRequest]) (*httpapi.CreateResponse[SavedRate], error) {
		return httpapi.RespondCreated(service.Create(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "updateSavedRate", Method: http.MethodPut, Path: "/saved-rates/{id}", Access: httpapi.Office,
		Summary: "Edit a saved rate",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[UpdateSavedRateRequest]) (*httpapi.Response[SavedRate], error) {
		return httpapi.Respond(service.Update(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "deleteSavedRate", Method: http.MethodDelete, Path: "/saved-rates/{id}", Access: httpapi.Office,
		Summary: "Delete a saved rate",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.NoContent, error) {
		return httpapi.RespondNoContent(service.Delete(ctx, actor, input.ID))
	})
}
