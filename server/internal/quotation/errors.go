package quotation

import (
	"net/http"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

var (
	errInvalidStatus = apierror.DefineWithParams[QuotationStatusParams](http.StatusConflict, "invalid_quotation_status")
	errUnaccepted    = apierror.Define(http.StatusConflict, "quotation_unaccepted")
)

// QuotationStatusParams holds the status that rules out the action.
type QuotationStatusParams struct {
	Status model.QuotationStatus `json:"status"`
}

func newStatusProblem(row model.Quotation, action string) error {
	return errInvalidStatus.New(QuotationStatusParams{row.Status},
		"cannot %s: quotation %s has status %s", action, row.Number, row.Status)
}
