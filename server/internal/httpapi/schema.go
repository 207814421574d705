package httpapi

import (
	"maps"
	"reflect"
	"slices"

	"github.com/danielgtaylor/huma/v2"

	"tourmile/server/internal/apierror"
)

const schemaPrefix = "#/components/schemas/"

// DescribeType adds a type to the OpenAPI document and returns a reference to it.
// huma leaves a schema out of the written document unless something refers to it.
func (r *Router) DescribeType(goType reflect.Type) *huma.Schema {
	return r.GetDocument().Components.Schemas.Schema(goType, true, "")
}

// DescribeEvents lists the Socket.IO events, with the schema of each payload, under x-events.
func (r *Router) DescribeEvents(payloadTypes map[string]reflect.Type) {
	events := map[string]*huma.Schema{}
	for name, payloadType := range payloadTypes {
		events[name] = r.DescribeType(payloadType)
	}
	r.GetDocument().Extensions["x-events"] = events
}

func describeResponse(description, contentType string, schema *huma.Schema) *huma.Response {
	return &huma.Response{Description: description, Content: map[string]*huma.MediaType{contentType: {Schema: schema}}}
}

// describeErrors adds Problem, the enum ErrorCode, and ErrorParams, which maps each code to its parameters.
func describeErrors(document *huma.OpenAPI) {
	registry := document.Components.Schemas
	codes := &huma.Schema{Type: huma.TypeString}
	params := &huma.Schema{Type: huma.TypeObject, Properties: map[string]*huma.Schema{}, AdditionalProperties: false}
	paramTypes := apierror.ListParamTypes()
	for _, code := range slices.Sorted(maps.Keys(paramTypes)) {
		codes.Enum = append(codes.Enum, string(code))
		params.Required = append(params.Required, string(code))
		params.Properties[string(code)] = registry.Schema(paramTypes[code], true, "")
	}
	registry.Map()["ErrorCode"] = codes
	registry.Map()["ErrorParams"] = params
	document.Extensions["x-error-params"] = &huma.Schema{Ref: schemaPrefix + "ErrorParams"}

	problem := registry.Schema(reflect.TypeFor[apierror.Problem](), false, "")
	problem.Properties["code"] = &huma.Schema{Ref: schemaPrefix + "ErrorCode"}
}
