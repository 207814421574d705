package model

import (
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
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

// UnmarshalJSONFrom implements json.UnmarshalerFrom, which keeps the decoder's options in effect.
func (n *Nullable[T]) UnmarshalJSONFrom(decoder *jsontext.Decoder) error {
	n.Present = true
	return json.UnmarshalDecode(decoder, &n.Value)
}

// Schema implements huma.SchemaProvider. T must be a scalar type.
func (Nullable[T]) Schema(registry huma.Registry) *huma.Schema {
	schema := registry.Schema(reflect.TypeFor[T](), false, "")
	schema.Nullable = true
	return schema
}
