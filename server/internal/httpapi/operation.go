package httpapi

import (
	"context"
	"net/http"
	"reflect"
	"strconv"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"

	"tourmile/server/internal/model"
)

// MaxJSONBodyBytes bounds every JSON request body.
const MaxJSONBodyBytes = 256 << 10

// Operation describes one route.
type Operation struct {
	// ID is the OpenAPI operationId, in camel case.
	ID     string
	Method string
	// Path names its parameters in braces: /trips/{id}.
	Path    string
	Summary string
	Access  Access
	// ContentType is the media type of a response that is not JSON.
	ContentType string
}

type actorKey struct{}

// Register adds an operation. The caller's access is checked first, then the input, and only then does handle run.
func Register[Input, Output any](router *Router, operation Operation, handle func(context.Context, model.Actor, *Input) (*Output, error)) {
	description := router.describe(operation)
	if creation, isCreation := any(new(Output)).(interface{ getBodyType() reflect.Type }); isCreation {
		description.DefaultStatus = http.StatusCreated
		description.Responses[strconv.Itoa(http.StatusOK)] = describeResponse(
			"The client_id is known: the original row", fiber.MIMEApplicationJSON, router.DescribeType(creation.getBodyType()))
	}
	description.Middlewares = huma.Middlewares{func(ctx huma.Context, next func(huma.Context)) {
		actor, err := router.authorize(ctx.Context(), operation.Access, ctx.Header(fiber.HeaderAuthorization))
		if err != nil {
			WriteError(humafiber.Unwrap(ctx), router.log, err)
			return
		}
		next(huma.WithValue(ctx, actorKey{}, actor))
	}}

	huma.Register(router.api, description, func(ctx context.Context, input *Input) (*Output, error) {
		actor, _ := ctx.Value(actorKey{}).(model.Actor)
		output, err := handle(ctx, actor, input)
		if err != nil {
			return nil, convertError(ctx, router.log, err)
		}
		return output, nil
	})
}

// RegisterFiberRoute adds an operation that reads and writes Fiber's context itself.
// It returns the operation's OpenAPI entry, in which the caller describes the request and the success responses.
func (r *Router) RegisterFiberRoute(operation Operation, handle func(fiber.Ctx, model.Actor) error) *huma.Operation {
	path := strings.NewReplacer("{", ":", "}", "").Replace(operation.Path)
	r.app.Add([]string{operation.Method}, path, func(c fiber.Ctx) error {
		actor, err := r.authorize(c.Context(), operation.Access, c.Get(fiber.HeaderAuthorization))
		if err != nil {
			return err
		}
		return handle(c, actor)
	})
	description := r.describe(operation)
	r.GetDocument().AddOperation(&description)
	return &description
}

func (r *Router) describe(operation Operation) huma.Operation {
	description := huma.Operation{
		OperationID:  operation.ID,
		Method:       operation.Method,
		Path:         operation.Path,
		Summary:      operation.Summary,
		MaxBodyBytes: MaxJSONBodyBytes,
		Extensions:   map[string]any{"x-access": operation.Access.name},
		Responses: map[string]*huma.Response{
			"default": describeResponse("Error", problemContentType, &huma.Schema{Ref: schemaPrefix + "Problem"}),
		},
	}
	if operation.Access.name != Public.name {
		description.Security = []map[string][]string{{bearerScheme: {}}}
	}
	if operation.ContentType != "" {
		description.Responses[strconv.Itoa(http.StatusOK)] = describeResponse("OK", operation.ContentType, &huma.Schema{Type: huma.TypeString})
	}
	return description
}
