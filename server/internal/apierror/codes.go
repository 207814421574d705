package apierror

import (
	"fmt"
	"net/http"
)

// The codes that every package shares. A feature package declares its own in its errors.go.
var (
	MalformedRequest = Define(http.StatusBadRequest, "malformed_request")
	Unauthenticated  = Define(http.StatusUnauthorized, "unauthenticated")
	Forbidden        = Define(http.StatusForbidden, "forbidden")
	NotFound         = Define(http.StatusNotFound, "not_found")
	TooLarge         = Define(http.StatusRequestEntityTooLarge, "too_large")
	ValidationFailed = Define(http.StatusUnprocessableEntity, "validation_failed")
	RateLimited      = Define(http.StatusTooManyRequests, "rate_limited")
	Internal         = Define(http.StatusInternalServerError, "internal")
	Unavailable      = Define(http.StatusServiceUnavailable, "unavailable")
)

// NewFieldProblem returns a 422 that names field, such as "items[2].qty".
func NewFieldProblem(field, format string, args ...any) *Problem {
	message := fmt.Sprintf(format, args...)
	problem := ValidationFailed.New("%s: %s", field, message)
	problem.Errors = []FieldError{{Field: field, Message: message}}
	return problem
}

// WithField attaches the problem to a request field, so that a form can show it there.
func (p *Problem) WithField(field string) *Problem {
	p.Errors = append(p.Errors, FieldError{Field: field, Message: p.Detail})
	return p
}
