package invoice

import (
	"context"
	"net/http"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

type previewInput struct {
	httpapi.IDInput
	PlaceOfSupply string `query:"place_of_supply" maxLength:"2"`
}

// RegisterRoutes adds this package's operations to router.
func RegisterRoutes(router *httpapi.Router, dependencies feature.Dependencies) {
	invoices := service{dependencies}

	httpapi.Register(router, httpapi.Operation{
		ID: "listInvoices", Method: http.MethodGet, Path: "/invoices", Access: httpapi.Office,
		Summary: "List invoices, newest first",
	}, func(ctx context.Context, actor model.Actor, input *ListRequest) (*httpapi.Response[database.Page[InvoiceSummary]], error) {
		return httpapi.Respond(invoices.listInvoices(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "previewInvoice", Method: http.MethodGet, Path: "/trips/{id}/invoice-preview", Access: httpapi.Office,
		Summary: "Show the invoice that a trip would get, without issuing it",
	}, func(ctx context.Context, actor model.Actor, input *previewInput) (*httpapi.Response[InvoiceContent], error) {
		return httpapi.Respond(invoices.previewInvoice(ctx, actor, input.ID, GSTOptions{PlaceOfSupply: input.PlaceOfSupply}))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "issueInvoice", Method: http.MethodPost, Path: "/invoices", Access: httpapi.Office,
		Summary: "Issue the invoice of a trip that has ended or was cancelled with a fee",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[InvoiceRequest]) (*httpapi.CreateResponse[Invoice], error) {
		return httpapi.RespondCreated(invoices.issueInvoice(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getInvoice", Method: http.MethodGet, Path: "/invoices/{id}", Access: httpapi.Office,
		Summary: "Get an invoice",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDInput) (*httpapi.Response[Invoice], error) {
		return httpapi.Respond(findInvoice(invoices.DB.WithContext(ctx), actor.OrgID, input.ID))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "issueCreditNote", Method: http.MethodPost, Path: "/invoices/{id}/credit-note", Access: httpapi.Office,
		Summary: "Reverse an invoice in full, so that its trip can be corrected and invoiced again",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[CreditNoteRequest]) (*httpapi.Response[Invoice], error) {
		return httpapi.Respond(invoices.issueCreditNote(ctx, actor, input.ID, input.Body))
	})
}
