package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"regexp"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/apijson"
	"tourmile/server/internal/database"
)

const (
	problemContentType = "application/problem+json"
	maxFieldErrorCount = 20
)

// WriteError sends err as the response. It is the error path of everything that runs outside a huma handler.
func WriteError(c fiber.Ctx, log *slog.Logger, err error) {
	problem := convertError(c.Context(), log, err)
	c.Status(problem.Status).Set(fiber.HeaderContentType, problemContentType)
	c.Response().ResetBody()
	if err := apijson.Write(c, problem); err != nil {
		log.ErrorContext(c.Context(), "encode problem", "error", err)
	}
}

// convertError returns the problem that the client sees. The text of an unexpected error goes only to the log.
func convertError(ctx context.Context, log *slog.Logger, err error) *apierror.Problem {
	if problem, isProblem := errors.AsType[*apierror.Problem](err); isProblem {
		return problem
	}
	if fiberErr, isFiberErr := errors.AsType[*fiber.Error](err); isFiberErr && fiberErr.Code < http.StatusInternalServerError {
		return newProblemForStatus(fiberErr.Code, fiberErr.Message)
	}
	log.ErrorContext(ctx, "request failed", "error", err)
	if database.IsUnavailable(err) {
		return apierror.Unavailable.New("the database is unavailable; retry later")
	}
	return newProblemForStatus(http.StatusInternalServerError, "")
}

func newProblemForStatus(status int, detail string) *apierror.Problem {
	switch {
	case status >= http.StatusInternalServerError:
		return apierror.Internal.New("unexpected error; the server log has it under this response's X-Request-Id")
	case status == http.StatusNotFound, status == http.StatusMethodNotAllowed:
		return apierror.NotFound.New("no operation has this method and path")
	case status == http.StatusRequestTimeout:
		// A client that retries 5xx and gives up on 4xx must retry an upload that a slow network cut short.
		return apierror.Unavailable.New("the request did not arrive in time; retry")
	case status == http.StatusRequestEntityTooLarge:
		return apierror.TooLarge.New("%s", detail)
	case status == http.StatusUnprocessableEntity:
		return apierror.ValidationFailed.New("%s", detail)
	default:
		return apierror.MalformedRequest.New("%s", detail)
	}
}

// newHumaError converts the errors that huma raises while it reads and validates a request.
func newHumaError(status int, message string, causes ...error) huma.StatusError {
	problem := newProblemForStatus(status, message)
	for _, cause := range causes[:min(len(causes), maxFieldErrorCount)] {
		if detail, isDetail := errors.AsType[*huma.ErrorDetail](cause); isDetail {
			problem.Errors = append(problem.Errors, convertErrorDetail(detail))
		}
	}
	return problem
}

var missingPropertyPattern = regexp.MustCompile(`^expected required property (\S+) to be present$`)

// convertErrorDetail turns the location body.items[2].qty into the field items[2].qty.
// huma locates a missing property at its parent object, so that name is taken from the message.
func convertErrorDetail(detail *huma.ErrorDetail) apierror.FieldError {
	location := detail.Location
	if match := missingPropertyPattern.FindStringSubmatch(detail.Message); match != nil {
		location += "." + match[1]
	}
	if _, field, hasField := strings.Cut(location, "."); hasField {
		location = field
	}
	return apierror.FieldError{Field: location, Message: detail.Message}
}
