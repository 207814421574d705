package booking

import (
	"net/http"

	"tourmile/server/internal/apierror"
)

var errCustomerArchived = apierror.Define(http.StatusConflict, "customer_archived")
