package model_test

import (
	"encoding/json"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/model"
)

func TestMoneyEncodesTwoDecimalPlaces(t *testing.T) {
	actual, err := json.Marshal([]model.Money{{}, model.MustParseMoney("3150"), model.MustParseMoney("-0.5")})

	require.NoError(t, err)
	assert.JSONEq(t, `["0.00", "3150.00", "-0.50"]`, string(actual))
}

func FuzzMoneyAcceptedBySchemaRoundTripsExactly(f *testing.F) {
	for _, seed := range []string{"0", "1500.5", "-0.01", "99999999999999.99", "1e999999", "1,5", "1.005", "१२"} {
		f.Add(seed)
	}
	pattern := regexp.MustCompile(model.Money{}.Schema(nil).Pattern)
	f.Fuzz(func(t *testing.T, text string) {
		if !pattern.MatchString(text) {
			return
		}
		var parsed model.Money
		require.NoError(t, json.Unmarshal([]byte(`"`+text+`"`), &parsed))
		assert.True(t, parsed.Equal(model.MustParseMoney(parsed.String()).Decimal))
		assert.Regexp(t, pattern, parsed.String())
	})
}
