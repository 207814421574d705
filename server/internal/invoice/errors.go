package invoice

import (
	"net/http"

	"tourmile/server/internal/apierror"
)

var (
	errNotBillable     = apierror.Define(http.StatusConflict, "trip_not_billable")
	errAlreadyInvoiced = apierror.Define(http.StatusConflict, "invoice_exists")
)
