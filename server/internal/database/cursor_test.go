package database

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var zeroKey = []any{"", time.Time{}, uuid.Nil}

func TestCursorKeepsMicroseconds(t *testing.T) {
	expected := []any{"मीरा", time.Date(2027, 3, 10, 4, 0, 0, 123456000, time.UTC), uuid.New()}
	cursor, err := encodeCursor(expected)
	require.NoError(t, err)

	actual, err := decodeCursor(cursor, zeroKey)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func FuzzDecodeCursorGivesKeyOfExpectedTypesOrError(f *testing.F) {
	for _, seed := range []string{
		`["a","2027-03-10T04:00:00Z","0b6f3b0e-52a5-4a3c-9d41-6c1b1f6f0a11"]`,
		`["\u0000","2027-03-10T04:00:00Z","0b6f3b0e-52a5-4a3c-9d41-6c1b1f6f0a11"]`,
		`[null,null,null]`, `[1e999999,{},[]]`, `[]`, `{}`, "\xff",
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		key, err := decodeCursor(base64.RawURLEncoding.EncodeToString(data), zeroKey)
		if err != nil {
			return
		}
		require.Len(t, key, len(zeroKey))
		for index := range key {
			assert.IsType(t, zeroKey[index], key[index])
		}
		assert.NotContains(t, key[0], "\x00")
	})
}
