package activity

import (
	"maps"
	"reflect"
	"slices"

	"github.com/go-json-experiment/json"

	"tourmile/server/internal/apijson"
)

// FieldChange is one field's value before and after a write, in the API's JSON form.
type FieldChange struct {
	Before any `json:"before"`
	After  any `json:"after"`
}

// ignoredFields repeat what the activity row itself says.
var ignoredFields = []string{"id", "org_id", "user_id", "client_id", "updated_at"}

func calculateDiff(before, after any) (map[string]FieldChange, error) {
	beforeFields, err := convertToFields(before)
	if err != nil {
		return nil, err
	}
	afterFields, err := convertToFields(after)
	if err != nil {
		return nil, err
	}

	diff := map[string]FieldChange{}
	for _, fields := range []map[string]any{beforeFields, afterFields} {
		for name := range fields {
			beforeValue, afterValue := beforeFields[name], afterFields[name]
			if !reflect.DeepEqual(beforeValue, afterValue) {
				diff[name] = FieldChange{Before: beforeValue, After: afterValue}
			}
		}
	}
	return diff, nil
}

// convertToFields returns the JSON fields of value. Empty text counts as no value.
func convertToFields(value any) (map[string]any, error) {
	data, err := apijson.Marshal(value)
	if err != nil {
		return nil, err
	}
	var fields map[string]any
	if err := json.Unmarshal(data, &fields); err != nil {
		return nil, err
	}
	maps.DeleteFunc(fields, func(name string, value any) bool {
		return value == "" || slices.Contains(ignoredFields, name)
	})
	return fields, nil
}
