package fleet

import (
	"net/http"

	"tourmile/server/internal/apierror"
)

var errDuplicateRegNo = apierror.Define(http.StatusConflict, "duplicate_reg_no")
