package httpserver

import (
	"reflect"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/auth"
	"tourmile/server/internal/cash"
	"tourmile/server/internal/customer"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/fleet"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/invoice"
	"tourmile/server/internal/media"
	"tourmile/server/internal/organization"
	"tourmile/server/internal/quotation"
	"tourmile/server/internal/rate"
	"tourmile/server/internal/report"
	"tourmile/server/internal/tracking"
	"tourmile/server/internal/trip"
)

func registerRoutes(router *httpapi.Router, options Options) {
	deps := options.Dependencies
	router.DescribeEvents(map[string]reflect.Type{
		string(feature.EventTripStatus):   reflect.TypeFor[trip.Trip](),
		string(feature.EventTripEntry):    reflect.TypeFor[trip.Entry](),
		string(feature.EventTripVoid):     reflect.TypeFor[trip.Entry](),
		string(feature.EventTripLocation): reflect.TypeFor[tracking.TripLocation](),
		string(feature.EventTripRemoved):  reflect.TypeFor[feature.TripRemoval](),
	})
	registerHealthRoutes(router, deps.DB)
	auth.RegisterRoutes(router, options.NewAuthService())
	organization.RegisterRoutes(router, deps)
	customer.RegisterRoutes(router, deps)
	fleet.RegisterRoutes(router, deps)
	rate.RegisterRoutes(router, deps)
	quotation.RegisterRoutes(router, deps)
	trip.RegisterRoutes(router, deps)
	tracking.RegisterRoutes(router, deps)
	media.RegisterRoutes(router, media.Service{Dependencies: deps, Store: media.Store{Directory: options.Config.MediaDirectory}, Log: options.Log})
	activity.RegisterRoutes(router, deps)
	report.RegisterRoutes(router, deps)
	cash.RegisterRoutes(router, deps)
	invoice.RegisterRoutes(router, deps)
}
