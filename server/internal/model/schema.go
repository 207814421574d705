package model

import "github.com/danielgtaylor/huma/v2"

// NewEnumSchema returns the schema of a string that is one of values.
func NewEnumSchema[T ~string](values ...T) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, value := range values {
		schema.Enum = append(schema.Enum, string(value))
	}
	schema.PrecomputeMessages()
	return schema
}

func newPatternSchema(pattern, description string) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString, Pattern: pattern, PatternDescription: description}
	schema.PrecomputeMessages()
	return schema
}
