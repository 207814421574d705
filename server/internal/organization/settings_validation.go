package organization

import (
	"cmp"

	"golang.org/x/text/currency"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/gst"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

var maxTaxPct = model.MustParseDecimal("100")

// currentZoneNames maps the old names that Android reports, which PostgreSQL lacks on some hosts.
var currentZoneNames = map[string]string{
	"America/Buenos_Aires": "America/Argentina/Buenos_Aires",
	"Asia/Calcutta":        "Asia/Kolkata",
	"Asia/Katmandu":        "Asia/Kathmandu",
	"Asia/Rangoon":         "Asia/Yangon",
	"Asia/Saigon":          "Asia/Ho_Chi_Minh",
	"Europe/Kiev":          "Europe/Kyiv",
}

func normalizeCurrency(code string) (string, error) {
	unit, err := currency.ParseISO(code)
	if err != nil {
		return "", apierror.NewFieldProblem("currency", "%q is not an ISO 4217 code", code)
	}
	return unit.String(), nil
}

// normalizeTimezone also asks PostgreSQL's list of zones, because Go loads any path that leads to a zone file.
func normalizeTimezone(tx *gorm.DB, name string) (string, error) {
	name = cmp.Or(currentZoneNames[name], name)
	var isKnown bool
	if err := tx.Raw("SELECT EXISTS (SELECT FROM pg_timezone_names WHERE name = ?)", name).Scan(&isKnown).Error; err != nil {
		return "", err
	}
	if _, err := model.LoadLocation(name); err != nil || !isKnown {
		return "", apierror.NewFieldProblem("timezone", "%q is not an IANA time zone", name)
	}
	return name, nil
}

func checkTaxPct(taxPct model.Decimal) error {
	if taxPct.GreaterThan(maxTaxPct.Decimal) {
		return apierror.NewFieldProblem("default_tax_pct", "must be at most %s", maxTaxPct)
	}
	return nil
}

func applyGSTProfile(row *model.Organization, request UpdateOrganizationRequest) error {
	httpapi.ApplyIfSet(&row.GSTIN, request.GSTIN)
	httpapi.ApplyIfSet(&row.StateCode, request.StateCode)
	if row.Currency != gst.Currency {
		// GST and UPI exist only in India, so they go when the currency changes.
		row.GSTIN, row.StateCode, row.SACCode, row.UPIAddress = "", "", "", ""
	}
	if row.StateCode != "" && !gst.IsStateCode(row.StateCode) {
		return apierror.NewFieldProblem("state_code", "%q is not a GST state code", row.StateCode)
	}
	row.GSTIN = gst.NormalizeGSTIN(row.GSTIN)
	if row.GSTIN == "" {
		return nil
	}

	if !gst.IsGSTIN(row.GSTIN) {
		return errInvalidGSTIN.New("gstin must have 15 characters, a state code and the right check character").WithField("gstin")
	}
	gstinStateCode := gst.GetStateCode(row.GSTIN)
	if request.StateCode != nil && row.StateCode != "" && row.StateCode != gstinStateCode {
		return errStateMismatch.New("state_code is %s, but gstin is of state %s", row.StateCode, gstinStateCode).WithField("state_code")
	}
	row.StateCode = gstinStateCode
	return nil
}
