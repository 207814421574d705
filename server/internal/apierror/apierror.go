// Package apierror defines the errors that the API reports to its clients, as RFC 9457 problem details.
package apierror

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
	"reflect"
)

// Code identifies a kind of error. It is stable, and the app chooses the user's text by it.
type Code string

// FieldError names one invalid field of a request.
type FieldError struct {
	Field   string `json:"field" doc:"Path of the field, such as items[2].qty"`
	Message string `json:"message"`
}

// Problem is an error response. Any other error that a handler returns is logged and reported as a 5xx.
type Problem struct {
	Title  string       `json:"title"`
	Status int          `json:"status"`
	Code   Code         `json:"code"`
	Detail string       `json:"detail" doc:"Technical description, not meant for end users"`
	Params any          `json:"params" doc:"ErrorParams gives the shape for each code"`
	Errors []FieldError `json:"errors,omitempty"`
}

// Error implements error.
func (p *Problem) Error() string { return fmt.Sprintf("%s: %s", p.Code, p.Detail) }

// GetStatus implements huma.StatusError.
func (p *Problem) GetStatus() int { return p.Status }

// ContentType implements huma.ContentTypeFilter.
func (*Problem) ContentType(string) string { return "application/problem+json" }

// NoParams is the parameter type of the codes that have none.
type NoParams struct{}

var paramTypes = map[Code]reflect.Type{}

// ListParamTypes returns every defined code with the type of its parameters.
func ListParamTypes() map[Code]reflect.Type { return maps.Clone(paramTypes) }

// KindWithParams is an error code whose problems carry parameters of type P.
type KindWithParams[P any] struct {
	status int
	code   Code
}

// DefineWithParams declares a code, which adds it to the OpenAPI document. Assign the result to a package variable.
func DefineWithParams[P any](status int, code Code) KindWithParams[P] {
	if _, isDefined := paramTypes[code]; isDefined {
		panic(fmt.Sprintf("error code %q is defined twice", code))
	}
	paramTypes[code] = reflect.TypeFor[P]()
	return KindWithParams[P]{status: status, code: code}
}

// New returns a problem of this kind, with the formatted text as its detail.
func (k KindWithParams[P]) New(params P, format string, args ...any) *Problem {
	return &Problem{
		Title:  http.StatusText(k.status),
		Status: k.status,
		Code:   k.code,
		Detail: fmt.Sprintf(format, args...),
		Params: params,
	}
}

// Matches reports whether err is a problem of this kind.
func (k KindWithParams[P]) Matches(err error) bool {
	problem, isProblem := errors.AsType[*Problem](err)
	return isProblem && problem.Code == k.code
}

// Kind is an error code without parameters.
type Kind struct {
	KindWithParams[NoParams]
}

// Define declares a code without parameters. Assign the result to a package variable.
func Define(status int, code Code) Kind {
	return Kind{DefineWithParams[NoParams](status, code)}
}

// New returns a problem of this kind, with the formatted text as its detail.
func (k Kind) New(format string, args ...any) *Problem {
	return k.KindWithParams.New(NoParams{}, format, args...)
}
