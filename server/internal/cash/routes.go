package cash

import (
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
)

// RegisterRoutes adds this package's operations to router.
func RegisterRoutes(_ *httpapi.Router, _ feature.Dependencies) {}
