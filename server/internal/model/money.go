package model

import (
	"github.com/danielgtaylor/huma/v2"
	"github.com/shopspring/decimal"
)

// MaxAmount is the largest rate, price or entry amount that the API accepts.
var MaxAmount = MustParseMoney("999999999.99")

// Money is an exact signed amount. In JSON it is a string, with two decimal places in responses.
type Money struct {
	decimal.Decimal
}

// NewMoney rounds value to two decimal places, half away from zero.
func NewMoney(value decimal.Decimal) Money {
	return Money{value.Round(2)}
}

// MustParseMoney parses a literal amount and panics if text is not a decimal number.
func MustParseMoney(text string) Money {
	return NewMoney(decimal.RequireFromString(text))
}

// Plus returns m + other.
func (m Money) Plus(other Money) Money {
	return Money{m.Add(other.Decimal)}
}

// Minus returns m - other.
func (m Money) Minus(other Money) Money {
	return Money{m.Sub(other.Decimal)}
}

// Exceeds reports whether m > other.
func (m Money) Exceeds(other Money) bool {
	return m.GreaterThan(other.Decimal)
}

// IsValidAmount reports whether 0 < m <= MaxAmount.
func (m Money) IsValidAmount() bool {
	return m.IsPositive() && !m.Exceeds(MaxAmount)
}

// String formats m with two decimal places.
func (m Money) String() string {
	return m.StringFixed(2)
}

// MarshalJSON encodes m as a string with two decimal places.
func (m Money) MarshalJSON() ([]byte, error) {
	return []byte(`"` + m.String() + `"`), nil
}

// Schema implements huma.SchemaProvider. The pattern keeps exponents away from the decimal parser.
func (Money) Schema(huma.Registry) *huma.Schema {
	return newPatternSchema(`^-?[0-9]{1,14}(\.[0-9]{1,2})?$`, "a decimal amount with at most two places")
}

// Decimal is an exact non-negative quantity or percentage. In JSON it is a string without trailing zeros.
type Decimal struct {
	decimal.Decimal
}

// MustParseDecimal parses a literal quantity and panics if text is not a decimal number.
func MustParseDecimal(text string) Decimal {
	return Decimal{decimal.RequireFromString(text)}
}

// Schema implements huma.SchemaProvider.
func (Decimal) Schema(huma.Registry) *huma.Schema {
	return newPatternSchema(`^[0-9]{1,6}(\.[0-9]{1,2})?$`, "a decimal number below 1000000 with at most two places")
}
