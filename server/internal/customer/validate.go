package customer

import (
	"regexp"
	"strings"
	"unicode"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/gst"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
)

const (
	minPhoneDigitCount = 5
	maxPhoneDigitCount = 15
	// subscriberDigitCount is how many final digits identify a number whatever its country or trunk prefix.
	subscriberDigitCount = 10
	gstinLength          = 15
)

var (
	phonePattern    = regexp.MustCompile(`^[0-9+(). -]+$`)
	nonDigitPattern = regexp.MustCompile(`[^0-9]`)
)

// normalizePhone maps Devanagari digits, and the spaces, dashes and direction marks of a pasted contact, to ASCII.
func normalizePhone(phone string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '०' && character <= '९':
			return '0' + character - '०'
		case unicode.IsSpace(character):
			return ' '
		case unicode.Is(unicode.Dash, character):
			return '-'
		case unicode.Is(unicode.Cf, character):
			return -1
		}
		return character
	}, phone)
}

// extractSubscriberDigits returns the last digits of text, or "" if text is not written like a phone number.
func extractSubscriberDigits(text string) string {
	phone := normalizePhone(text)
	if !phonePattern.MatchString(phone) {
		return ""
	}
	digits := nonDigitPattern.ReplaceAllString(phone, "")
	return digits[max(0, len(digits)-subscriberDigitCount):]
}

// normalize validates a customer's fields and rewrites them in their stored form.
func normalize(row *model.Customer, currency string) error {
	row.Phone = normalizePhone(row.Phone)
	digitCount := len(nonDigitPattern.ReplaceAllString(row.Phone, ""))
	if !phonePattern.MatchString(row.Phone) || digitCount < minPhoneDigitCount || digitCount > maxPhoneDigitCount {
		return apierror.NewFieldProblem("phone", "must be a phone number of %d to %d digits", minPhoneDigitCount, maxPhoneDigitCount)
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
