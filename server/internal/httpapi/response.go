package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"mime"
	"net/http"
	"reflect"
	"runtime/debug"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"
)

// DownloadTimeout bounds the time to produce and send one response.
const DownloadTimeout = 2 * time.Minute

// Response is a 200 with a JSON body.
type Response[Body any] struct {
	Body Body
}

// Respond wraps the results of a service method: return httpapi.Respond(service.Get(ctx, actor, id)).
func Respond[Body any](body Body, err error) (*Response[Body], error) {
	return &Response[Body]{Body: body}, err
}

// CreateResponse is a 201, or a 200 when a known client_id was replayed.
type CreateResponse[Body any] struct {
	Status int
	Body   Body
}

func (*CreateResponse[Body]) getBodyType() reflect.Type { return reflect.TypeFor[Body]() }

// RespondCreated wraps the results of a service method that creates a row or finds it by client_id.
func RespondCreated[Body any](body Body, isCreated bool, err error) (*CreateResponse[Body], error) {
	status := http.StatusOK
	if isCreated {
		status = http.StatusCreated
	}
	return &CreateResponse[Body]{Status: status, Body: body}, err
}

// NoContent is a 204.
type NoContent struct{}

// RespondNoContent wraps the result of a service method that returns only an error.
func RespondNoContent(err error) (*NoContent, error) {
	return &NoContent{}, err
}

// RespondDownload streams a file. write runs after the handler has returned, so it must use the context that it is given.
// If write fails, the connection is aborted, and the client cannot mistake a partial file for a whole one.
func RespondDownload(contentType, filename string, write func(context.Context, io.Writer) error) *huma.StreamResponse {
	return &huma.StreamResponse{Body: func(humaCtx huma.Context) {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(humaCtx.Context()), DownloadTimeout)
		reader, writer := io.Pipe()
		go func() {
			defer cancel()
			err := writeRecovering(ctx, writer, write)
			if err != nil && !errors.Is(err, io.ErrClosedPipe) {
				slog.ErrorContext(ctx, "download failed", "error", err)
			}
			writer.CloseWithError(err)
		}()

		c := humafiber.Unwrap(humaCtx)
		c.Set(fiber.HeaderContentType, contentType)
		c.Set(fiber.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": filename}))
		c.Response().SetBodyStream(reader, -1)
	}}
}

// writeRecovering turns a panic into an error. write runs outside the request's goroutine, where a panic would end the process.
func writeRecovering(ctx context.Context, writer io.Writer, write func(context.Context, io.Writer) error) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	return write(ctx, writer)
}
