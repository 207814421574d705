package apijson_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/apijson"
)

func TestMarshalSortsMapKeys(t *testing.T) {
	actual, err := apijson.Marshal(map[string]int{"e": 5, "d": 4, "c": 3, "b": 2, "a": 1})

	require.NoError(t, err)
	assert.Equal(t, `{"a":1,"b":2,"c":3,"d":4,"e":5}`, string(actual))
}

func TestMarshalWritesTimestampsInUTCWithMilliseconds(t *testing.T) {
	actual, err := apijson.Marshal(time.Date(2027, 3, 10, 9, 30, 0, 0, time.FixedZone("IST", 19800)))

	require.NoError(t, err)
	assert.Equal(t, `"2027-03-10T04:00:00.000Z"`, string(actual))
}

func TestUnmarshalTrimsNestedStrings(t *testing.T) {
	var actual struct {
		Places []*string `json:"places"`
	}

	require.NoError(t, apijson.Unmarshal([]byte(`{"places": [" Agra\n", null]}`), &actual))

	assert.Equal(t, []*string{new("Agra"), nil}, actual.Places)
}
