package testutil

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"mime"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/danielgtaylor/huma/v2"
)

// ListOperations returns the document's operations, sorted by path and then method.
func ListOperations(document *huma.OpenAPI) []*huma.Operation {
	var operations []*huma.Operation
	for _, item := range document.Paths {
		operations = append(operations, item.Get, item.Post, item.Put, item.Patch, item.Delete)
	}
	operations = slices.DeleteFunc(operations, func(operation *huma.Operation) bool { return operation == nil })
	slices.SortFunc(operations, func(a, b *huma.Operation) int {
		return cmp.Or(cmp.Compare(a.Path, b.Path), cmp.Compare(a.Method, b.Method))
	})
	return operations
}

// findOperation returns the first match. "{" sorts after every letter, so a literal segment wins over a parameter.
func findOperation(document *huma.OpenAPI, request *http.Request) *huma.Operation {
	for _, operation := range ListOperations(document) {
		isMatch := slices.EqualFunc(strings.Split(operation.Path, "/"), strings.Split(request.URL.EscapedPath(), "/"),
			func(pattern, segment string) bool { return pattern == segment || strings.HasPrefix(pattern, "{") })
		if isMatch && operation.Method == request.Method {
			return operation
		}
	}
	return nil
}

// checkResponse returns an error if the document does not describe the response's status, media type and body.
func checkResponse(document *huma.OpenAPI, request *http.Request, response *Response) error {
	operation := findOperation(document, request)
	if operation == nil {
		return nil
	}
	statusKey := strconv.Itoa(response.Status)
	if response.Status >= http.StatusBadRequest {
		statusKey = "default"
	}
	description := operation.Responses[statusKey]
	if description == nil {
		return fmt.Errorf("status %d is not documented", response.Status)
	}
	if len(description.Content) == 0 {
		return nil
	}

	mediaType, _, err := mime.ParseMediaType(response.Header.Get("Content-Type"))
	if err != nil || description.Content[mediaType] == nil {
		return fmt.Errorf("media type %q is not documented", mediaType)
	}
	if !strings.HasSuffix(mediaType, "json") {
		return nil
	}
	var body any
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return err
	}
	var result huma.ValidateResult
	huma.Validate(document.Components.Schemas, description.Content[mediaType].Schema,
		huma.NewPathBuffer(nil, 0), huma.ModeReadFromServer, body, &result)
	return errors.Join(result.Errors...)
}
