package httpapi

import "github.com/google/uuid"

// NoInput is the input of an operation without parameters or body.
type NoInput struct{}

// IDInput is the input of an operation with only the path parameter {id}.
type IDInput struct {
	ID uuid.UUID `path:"id" format:"uuid"`
}

// BodyInput is the input of an operation with only a JSON body.
type BodyInput[Body any] struct {
	Body Body
}

// IDBodyInput is the input of an operation with the path parameter {id} and a JSON body.
type IDBodyInput[Body any] struct {
	ID   uuid.UUID `path:"id" format:"uuid"`
	Body Body
}

// ApplyIfSet overwrites target if the optional PATCH field value was present in the request.
func ApplyIfSet[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
