package quotation

import (
	"context"
	"net/http"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// RegisterRoutes adds this package's operations to router.
func RegisterRoutes(router *httpapi.Router, deps feature.Dependencies) {
	service := Service{deps}

	httpapi.Register(router, httpapi.Operation{
		ID: "listQuotations", Method: http.MethodGet, Path: "/quotations", Access: httpapi.Office,
		Summary: "List quotations",
	}, func(ctx context.Context, actor model.Actor, input *ListRequest) (*httpapi.Response[database.Page[Quotation]], error) {
		return httpapi.Respond(service.List(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createQuotation", Method: http.MethodPost, Path: "/quotations", Access: httpapi.Office,
		Summary: "Create a quotation",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[CreateQuotationRequest]) (*httpapi.CreateResponse[Quotation], error) {
		return httpapi.RespondCreated(service.Create(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getQuotation", Method: http.MethodGet, Path: "/quotations/{id}", Access: httpapi.Office,
		Summary: "Get a quotation",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.Response[Quotation], error) {
		return httpapi.Respond(service.Get(ctx, actor, input.ID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "updateQuotation", Method: http.MethodPut, Path: "/quotations/{id}", Access: httpapi.Office,
		Summary: "Edit a quotation",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[UpdateQuotationRequest]) (*httpapi.Response[Quotation], error) {
		return httpapi.Respond(service.Update(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "changeQuotationStatus", Method: http.MethodPost, Path: "/quotations/{id}/status", Access: httpapi.Office,
		Summary: "Mark a quotation sent, accepted or rejected",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[QuotationStatusRequest]) (*httpapi.Response[Quotation], error) {
		return httpapi.Respond(service.ChangeStatus(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "convertQuotation", Method: http.MethodPost, Path: "/quotations/{id}/convert", Access: httpapi.Office,
		Summary: "Convert a quotation to a trip",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[ConvertQuotationRequest]) (*httpapi.CreateResponse[trip.Trip], error) {
		return httpapi.RespondCreated(service.Convert(ctx, actor, input.ID, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getBookingDefaults", Method: http.MethodGet, Path: "/booking-defaults", Access: httpapi.Office,
		Summary: "Get the suggested values for a new quotation or trip",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.Response[BookingDefaults], error) {
		return httpapi.Respond(service.GetDefaults(ctx, actor))
	})
}
