package customer

import (
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/gst"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
	"tourmile/server/internal/phone"
)

const gstinLength = 15

// normalizeFields validates a customer's fields and rewrites them in their stored form.
func normalizeFields(row *model.Customer, currency string) (err error) {
	if row.Phone, err = phone.Normalize(row.Phone); err != nil {
		return err
	}
	if row.Phone == "" {
		return apierror.NewFieldProblem("phone", "is required")
	}
	if row.Email == nil || *row.Email == "" {
		row.Email = nil
	} else {
		address, err := mail.NormalizeAddress(*row.Email)
		if err != nil {
			return err
		}
		row.Email = &address
	}
	if row.StateCode != "" && !gst.IsStateCode(row.StateCode) {
		return apierror.NewFieldProblem("state_code", "must be a two-digit GST state code")
	}
	return normalizeTaxID(row, currency)
}

// normalizeTaxID verifies a tax id that has a GSTIN's length, and takes a missing state from it.
// Other ids, such as a PAN or a foreign company's, are stored as typed.
func normalizeTaxID(row *model.Customer, currency string) error {
	if row.TaxID == nil || *row.TaxID == "" {
		row.TaxID = nil
		return nil
	}
	gstin := gst.NormalizeGSTIN(*row.TaxID)
	if currency != gst.Currency || len(gstin) != gstinLength {
		return nil
	}
	if !gst.IsGSTIN(gstin) {
		return apierror.NewFieldProblem("tax_id", "has a wrong GSTIN state code or check character")
	}
	row.TaxID = &gstin
	if row.StateCode == "" {
		row.StateCode = gst.GetStateCode(gstin)
	}
	return nil
}
