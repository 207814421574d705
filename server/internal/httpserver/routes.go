package httpserver

import (
	"tourmile/server/internal/cash"
	"tourmile/server/internal/customer"
	"tourmile/server/internal/fleet"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/invoice"
	"tourmile/server/internal/quotation"
	"tourmile/server/internal/rate"
	"tourmile/server/internal/report"
	"tourmile/server/internal/trip"
)

func registerRoutes(router *httpapi.Router, options Options) {
	deps := options.Dependencies
	registerHealthRoutes(router, deps.DB)
	customer.RegisterRoutes(router, deps)
	fleet.RegisterRoutes(router, deps)
	rate.RegisterRoutes(router, deps)
	quotation.RegisterRoutes(router, deps)
	trip.RegisterRoutes(router, deps)
	report.RegisterRoutes(router, deps)
	cash.RegisterRoutes(router, deps)
	invoice.RegisterRoutes(router, deps)
}
