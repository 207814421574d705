package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

// Object is a JSON object.
type Object = map[string]any

// Client calls the API as one user. Every response is checked against the OpenAPI document.
type Client struct {
	Server       *Server
	Token        string
	User         model.User
	Member       model.Member
	Organization model.Organization
}

// Get sends a GET.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON: a string as it is, nil as no body, and any other value encoded.
func (c *Client) Send(method, path string, body any) *Response {
	var data []byte
	switch body := body.(type) {
	case nil:
	case string:
		data = []byte(body)
	default:
		var err error
		data, err = json.Marshal(body)
		require.NoError(c.Server.T, err)
	}
	return c.SendBytes(method, path, http.Header{"Content-Type": {"application/json"}}, data)
}

// SendBytes sends a request with the given headers and body.
func (c *Client) SendBytes(method, path string, header http.Header, body []byte) *Response {
	t := c.Server.T
	request, err := http.NewRequestWithContext(t.Context(), method, "http://127.0.0.1"+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = header
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := c.Server.send(request)
	require.NoError(t, err)
	defer func() { assert.NoError(t, httpResponse.Body.Close()) }()
	data, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{t: t, Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: data}
	assert.NoError(t, checkResponse(c.Server.Document, request, response), "%s %s does not match the OpenAPI document", method, path)
	return response
}

// Response is a fully read HTTP response.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// RequireStatus stops the test unless the status is expected.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireProblem stops the test unless the response is an error with this status and code. Params decodes as an Object.
func (r *Response) RequireProblem(expectedStatus int, expectedCode apierror.Code) apierror.Problem {
	r.t.Helper()
	problem := Decode[apierror.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, problem.Code, "body: %s", r.Body)
	return problem
}

// RequireFieldError stops the test unless the response is a 422 that names expectedField.
func (r *Response) RequireFieldError(expectedField string) {
	r.t.Helper()
	var fields []string
	for _, fieldError := range Decode[apierror.Problem](r, http.StatusUnprocessableEntity).Errors {
		fields = append(fields, fieldError.Field)
	}
	require.Contains(r.t, fields, expectedField, "body: %s", r.Body)
}

// Decode stops the test unless the status is expectedStatus, and returns the body as a T.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}

// SendConcurrently starts requestCount calls of send at once, and returns their responses by index.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
