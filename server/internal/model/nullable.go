package model

import (
	"encoding/json"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
)

// Nullable is a request field that tells absent from null, which a pointer cannot.
// Declare it with `json:"name,omitempty"`.
type Nullable[T any] struct {
	// Present reports whether the request contained the field.
	Present bool
	// Value is nil if the field was null or absent.
	Value *T
}

// ApplyTo overwrites target if the field was present.
func (n Nullable[T]) ApplyTo(target **T) {
	if n.Present {
		*target = n.Value
	}
}

// UnmarshalJSON implements json.Unmarshaler.
func (n *Nullable[T]) UnmarshalJSON(data []byte) error {
	n.Present = true
	return json.Unmarshal(data, &n.Value)
}

// Schema implements huma.SchemaProvider. T must be a scalar type.
func (Nullable[T]) Schema(registry huma.Registry) *huma.Schema {
	schema := registry.Schema(reflect.TypeFor[T](), false, "")
	schema.Nullable = true
	return schema
}
