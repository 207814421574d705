package invoice

import (
	"github.com/shopspring/decimal"

	"tourmile/server/internal/model"
)

var hundred = decimal.NewFromInt(100)

// calculateAmounts breaks the trip's agreed amount into taxable value and taxes.
// Each tax is rounded on its own, and the round-off keeps the total equal to the agreed amount.
func calculateAmounts(trip model.Trip, scheme model.TaxScheme) model.InvoiceAmounts {
	amounts := model.InvoiceAmounts{
		Subtotal: trip.Subtotal,
		Discount: trip.Discount,
		TaxPct:   trip.TaxPct,
		Total:    trip.AgreedAmount,
	}
	if trip.Status == model.TripCancelled {
		// A cancellation fee includes its tax.
		amounts.Subtotal = model.NewMoney(trip.AgreedAmount.Mul(hundred).Div(hundred.Add(trip.TaxPct.Decimal)))
		amounts.Discount = model.Money{}
	}
	amounts.TaxableValue = amounts.Subtotal.Minus(amounts.Discount)

	exactTax := amounts.TaxableValue.Mul(trip.TaxPct.Decimal).Div(hundred)
	amounts.TaxAmount = model.NewMoney(exactTax)
	switch scheme {
	case model.TaxCGSTSGST:
		half := model.NewMoney(exactTax.Div(decimal.NewFromInt(2)))
		amounts.CGST, amounts.SGST, amounts.TaxAmount = half, half, half.Plus(half)
	case model.TaxIGST:
		amounts.IGST = amounts.TaxAmount
	case model.TaxPlain:
	}
	amounts.RoundOff = amounts.Total.Minus(amounts.TaxableValue).Minus(amounts.TaxAmount)
	return amounts
}
