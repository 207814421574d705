package customer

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
		ID: "listCustomers", Method: http.MethodGet, Path: "/customers", Access: httpapi.Office,
		Summary: "List customers",
	}, func(ctx context.Context, actor model.Actor, input *ListRequest) (*httpapi.Response[database.Page[Customer]], error) {
		return httpapi.Respond(service.List(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createCustomer", Method: http.MethodPost, Path: "/customers", Access: httpapi.Office,
		Summary: "Create a customer",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[CreateCustomerRequest]) (*httpapi.CreateResponse[Customer], error) {
		return httpapi.RespondCreated(service.Create(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getCustomer", Method: http.MethodGet, Path: "/customers/{id}", Access: httpapi.Office,
		Summary: "Get a customer",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.Response[Customer], error) {
		return httpapi.Respond(service.Get(ctx, actor, input.ID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "updateCustomer", Method: http.MethodPatch, Path: "/customers/{id}", Access: httpapi.Office,
		Summary: "Edit a customer",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[UpdateCustomerRequest]) (*httpapi.Response[Customer], error) {
		return httpapi.Respond(service.Update(ctx, actor, input.ID, input.Body))
	})
}
