// Package report sums an organization's trips and money: the dashboard, earnings, dues and CSV exports.
package report

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// Service calculates reports. Every date is in the organization's time zone.
type Service struct {
	feature.Dependencies
	// exportSemaphore holds one element for each running export.
	exportSemaphore chan struct{}
}

// NewService returns a service with no export running.
func NewService(deps feature.Dependencies) Service {
	return Service{Dependencies: deps, exportSemaphore: make(chan struct{}, maxConcurrentExports)}
}

type tripEarningsInput struct {
	Period
	database.PageRequest
}

type exportInput struct {
	Kind ExportKind `path:"kind"`
	Period
}

// RegisterRoutes adds this package's operations to router.
func RegisterRoutes(router *httpapi.Router, deps feature.Dependencies) {
	service := NewService(deps)

	httpapi.Register(router, httpapi.Operation{
		ID: "getDashboard", Method: http.MethodGet, Path: "/dashboard", Access: httpapi.Office,
		Summary: "Get today's figures and what needs attention",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.Response[Dashboard], error) {
		return httpapi.Respond(service.GetDashboard(ctx, actor))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getEarnings", Method: http.MethodGet, Path: "/earnings", Access: httpapi.Office,
		Summary: "Get a period's revenue, expenses and distances",
	}, func(ctx context.Context, actor model.Actor, input *Period) (*httpapi.Response[Earnings], error) {
		return httpapi.Respond(service.GetEarnings(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "listTripEarnings", Method: http.MethodGet, Path: "/earnings/trips", Access: httpapi.Office,
		Summary: "List a period's earnings by trip, most recent money first",
	}, func(ctx context.Context, actor model.Actor, input *tripEarningsInput) (*httpapi.Response[database.Page[TripEarnings]], error) {
		return httpapi.Respond(service.ListTripEarnings(ctx, actor, input.Period, input.PageRequest))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "getDues", Method: http.MethodGet, Path: "/dues", Access: httpapi.Office,
		Summary: "Get the total that customers owe, by age",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.Response[Dues], error) {
		return httpapi.Respond(service.GetDues(ctx, actor))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "listCustomerDues", Method: http.MethodGet, Path: "/dues/customers", Access: httpapi.Office,
		Summary: "List the customers who owe money, largest amount first",
	}, func(ctx context.Context, actor model.Actor, input *DuesQuery) (*httpapi.Response[database.Page[CustomerDue]], error) {
		return httpapi.Respond(service.ListCustomerDues(ctx, actor, *input))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "exportCsv", Method: http.MethodGet, Path: "/exports/{kind}", Access: httpapi.Office,
		Summary: "Download a period's records as CSV", ContentType: "text/csv",
	}, func(_ context.Context, actor model.Actor, input *exportInput) (*huma.StreamResponse, error) {
		write, err := service.StartExport(actor, input.Kind, input.Period)
		if err != nil {
			return nil, err
		}
		filename := string(input.Kind) + "_" + string(input.From) + "_" + string(input.To) + ".csv"
		return httpapi.RespondDownload("text/csv; charset=utf-8", filename, write), nil
	})
}
