package model

// NilIfZero returns a pointer to value, or nil for the zero value, which a nullable column stores as NULL.
func NilIfZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
