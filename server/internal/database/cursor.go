package database

import (
	"encoding/base64"
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// encodeCursor returns the sort key of a page's last row as a base64url JSON array.
func encodeCursor(key []any) (string, error) {
	data, err := json.Marshal(key)
	return base64.RawURLEncoding.EncodeToString(data), err
}

// decodeCursor returns the values in cursor, with the same count and types as those of zeroKey.
func decodeCursor(cursor string, zeroKey []any) ([]any, error) {
	data, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return nil, err
	}
	var encodedValues []jsontext.Value
	if err := json.Unmarshal(data, &encodedValues); err != nil {
		return nil, err
	}
	if len(encodedValues) != len(zeroKey) {
		return nil, fmt.Errorf("cursor has %d values, expected %d", len(encodedValues), len(zeroKey))
	}

	key := make([]any, len(zeroKey))
	for index, encoded := range encodedValues {
		target := reflect.New(reflect.TypeOf(zeroKey[index]))
		if err := json.Unmarshal(encoded, target.Interface()); err != nil {
			return nil, err
		}
		if target.Elem().Kind() == reflect.String && strings.ContainsRune(target.Elem().String(), 0) {
			return nil, errors.New("cursor has a NUL character")
		}
		key[index] = target.Elem().Interface()
	}
	return key, nil
}
