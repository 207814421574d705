package pricing_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/model"
	"tourmile/server/internal/pricing"
)

type priceVector struct {
	Name     string           `json:"name"`
	Items    []model.LineItem `json:"items"`
	Discount model.Money      `json:"discount"`
	TaxPct   model.Decimal    `json:"tax_pct"`
	Subtotal string           `json:"subtotal"`
	Total    string           `json:"total"`
	Field    string           `json:"field"`
}

func readVectors(t *testing.T, group string) []priceVector {
	t.Helper()
	data, err := os.ReadFile("testdata/price-vectors.json")
	require.NoError(t, err)
	var groups map[string][]priceVector
	require.NoError(t, json.Unmarshal(data, &groups))
	require.NotEmpty(t, groups[group])
	return groups[group]
}

func TestCalculatePriceMatchesVectors(t *testing.T) {
	for _, vector := range readVectors(t, "valid") {
		t.Run(vector.Name, func(t *testing.T) {
			actual, rangeError := pricing.CalculatePrice(vector.Items, vector.Discount, vector.TaxPct)

			require.Nil(t, rangeError)
			assert.Equal(t, vector.Subtotal, actual.Subtotal.String())
			assert.Equal(t, vector.Total, actual.Total.String())
		})
	}
}

func TestCalculatePriceNamesTheInvalidField(t *testing.T) {
	for _, vector := range readVectors(t, "invalid") {
		t.Run(vector.Name, func(t *testing.T) {
			_, rangeError := pricing.CalculatePrice(vector.Items, vector.Discount, vector.TaxPct)

			require.NotNil(t, rangeError)
			assert.Equal(t, vector.Field, rangeError.Field)
		})
	}
}
