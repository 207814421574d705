// Package pricing calculates the totals of a quotation or trip.
// The app implements the same formula; both sides test testdata/price-vectors.json.
package pricing

import (
	"fmt"

	"github.com/shopspring/decimal"

	"tourmile/server/internal/model"
)

var hundred = decimal.NewFromInt(100)

// RangeError reports a price input outside its allowed range.
type RangeError struct {
	// Field is the input's JSON path, such as items[0].qty.
	Field string
	// Range describes the allowed values.
	Range string
}

func (e *RangeError) Error() string {
	return fmt.Sprintf("%s must be %s", e.Field, e.Range)
}

// CalculatePrice returns total = (Σ qty × rate − discount) × (1 + taxPct / 100), rounded once, half up.
func CalculatePrice(items []model.LineItem, discount model.Money, taxPct model.Decimal) (model.Price, *RangeError) {
	subtotal := decimal.Zero
	for index, item := range items {
		if !item.Qty.IsPositive() {
			return model.Price{}, &RangeError{fmt.Sprintf("items[%d].qty", index), "above 0"}
		}
		if !item.Rate.IsValidAmount() {
			return model.Price{}, &RangeError{
				fmt.Sprintf("items[%d].rate", index), "above 0 and at most " + model.MaxAmount.String(),
			}
		}
		subtotal = subtotal.Add(item.Qty.Mul(item.Rate.Decimal))
	}
	if discount.IsNegative() || discount.GreaterThan(subtotal) {
		return model.Price{}, &RangeError{"discount", "between 0 and the subtotal " + subtotal.String()}
	}
	if taxPct.IsNegative() || taxPct.GreaterThan(hundred) {
		return model.Price{}, &RangeError{"tax_pct", "between 0 and 100"}
	}

	total := subtotal.Sub(discount.Decimal).Mul(hundred.Add(taxPct.Decimal)).Shift(-2)
	price := model.Price{
		Discount: discount, TaxPct: taxPct, Subtotal: model.NewMoney(subtotal), Total: model.NewMoney(total),
	}
	if price.Subtotal.Exceeds(model.MaxAmount) || price.Total.Exceeds(model.MaxAmount) {
		return model.Price{}, &RangeError{"items", "at most " + model.MaxAmount.String() + " in total"}
	}
	return price, nil
}
