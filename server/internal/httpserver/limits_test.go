package httpserver_test

import (
	"bufio"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/testutil"
)

func setQueryParameter(path, name, value string) string {
	base, query, _ := strings.Cut(path, "?")
	values, _ := url.ParseQuery(query)
	values.Set(name, value)
	return base + "?" + values.Encode()
}

// listUnboundedFields returns the strings and arrays in schema that have no size limit.
func listUnboundedFields(registry huma.Registry, schema *huma.Schema, path string) []string {
	if schema.Ref != "" {
		schema = registry.SchemaFromRef(schema.Ref)
	}
	var fields []string
	hasFixedForm := schema.Enum != nil || schema.Format != "" || schema.PatternDescription != ""
	if (schema.Type == huma.TypeString && schema.MaxLength == nil && !hasFixedForm) || (schema.Type == huma.TypeArray && schema.MaxItems == nil) {
		fields = append(fields, path)
	}
	if schema.Items != nil {
		fields = append(fields, listUnboundedFields(registry, schema.Items, path+"[]")...)
	}
	for name, property := range schema.Properties {
		fields = append(fields, listUnboundedFields(registry, property, path+"."+name)...)
	}
	return fields
}

func TestEveryRequestFieldHasSizeLimit(t *testing.T) {
	document := newServer(t).Document

	for _, operation := range testutil.ListOperations(document) {
		registry := document.Components.Schemas
		assert.Empty(t, listUnboundedFields(registry, getBodySchema(document, operation), operation.OperationID))
		for _, parameter := range operation.Parameters {
			if parameter.In == "query" {
				assert.Empty(t, listUnboundedFields(registry, parameter.Schema, operation.OperationID+"?"+parameter.Name))
			}
		}
	}
}

// listExtremeValues returns JSON values at and beyond the edges of a field's type.
func listExtremeValues(schema *huma.Schema) []string {
	switch {
	case schema.Format == "date-time":
		return []string{`null`, `"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59-23:59"`, `"2027-02-30T00:00:00Z"`}
	case schema.Format == "date":
		return []string{`null`, `"0000-01-01"`, `"2999-12-31"`, `"2027-02-30"`}
	case schema.Format == "uuid":
		return []string{`null`, `"00000000-0000-0000-0000-000000000000"`}
	case schema.Type == huma.TypeString:
		return []string{`null`, `" "`, `"-1"`, `"0"`, `"999999.99"`, `"99999999999999.99"`, `"1e999999"`, `"\\%'\"?@x"`}
	case schema.Type == huma.TypeArray:
		return []string{`null`, `[]`, `[null]`}
	default:
		return []string{`null`, `-1`, `0`, `2147483648`, `1e300`}
	}
}

func TestExtremeBodyValuesCauseNoServerError(t *testing.T) {
	server := newServer(t)
	for _, operation := range testutil.ListOperations(server.Document) {
		var client *testutil.Client
		var validRequest request
		for name, property := range getBodySchema(server.Document, operation).Properties {
			for _, value := range listExtremeValues(property) {
				if client == nil {
					f := fixture{server.StartJourney()}
					client, validRequest = f.Owner, rows[operation.OperationID].build(f)
				}

				response := client.Send(operation.Method, validRequest.path, testutil.Merge(validRequest.body, object{name: json.RawMessage(value)}))

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s: %s", operation.OperationID, name, value)
				if response.Status < http.StatusBadRequest && operation.Method == http.MethodPost {
					client = nil // The request may not be repeatable on the same records.
				}
			}
		}
	}
}

func TestExtremeQueryValuesCauseNoServerError(t *testing.T) {
	server := newServer(t)
	for _, operation := range testutil.ListOperations(server.Document) {
		if operation.Method != http.MethodGet {
			continue
		}
		f := fixture{server.StartJourney()}
		path := rows[operation.OperationID].build(f).path
		for _, parameter := range operation.Parameters {
			for _, value := range []string{"-1", "1e999999", `\%_'?@x`, ",", "0000-01-01", "2999-12-31", "2027-02-30", "W251bGwsbnVsbF0"} {
				response := f.Owner.Get(setQueryParameter(path, parameter.Name, value))

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s=%s", operation.OperationID, parameter.Name, value)
			}
		}
	}
}

func TestListsNameInvalidPagingParameter(t *testing.T) {
	server := newServer(t)
	f := fixture{server.StartJourney()}
	for _, operation := range testutil.ListOperations(server.Document) {
		for _, parameter := range operation.Parameters {
			for _, value := range map[string][]string{"limit": {"0", "201"}, "cursor": {"invalid", "W10"}}[parameter.Name] {
				f.Owner.Get(setQueryParameter(rows[operation.OperationID].build(f).path, parameter.Name, value)).RequireFieldError(parameter.Name)
			}
		}
	}
}

func TestInvalidUUIDInPathIsNamed(t *testing.T) {
	owner := newServer(t).CreateOwner()
	for _, operation := range testutil.ListOperations(owner.Server.Document) {
		if strings.Contains(operation.Path, "{id}") {
			response := owner.Send(operation.Method, regexp.MustCompile(`\{\w+\}`).ReplaceAllString(operation.Path, "123"), object{})

			response.RequireFieldError("id")
		}
	}
}

func TestMalformedJSONIsRefusedAndStoresNothing(t *testing.T) {
	owner := newServer(t).CreateOwner()

	for name, fields := range map[string]string{
		"duplicate key":    `"seats":1,"seats":-5`,
		"case-variant key": `"seats":1,"SEATS":-5`,
		"padded key":       `"seats":-5,"seats ":1`,
		"unknown key":      `"seats":1,"colour":"white"`,
		"overflow":         `"seats":1e999999`,
		"NUL":              `"seats":1,"insurance_expiry":"2028-01-01\u0000"`,
		"invalid UTF-8":    "\"seats\":1,\"\xff\":1",
		"trailing data":    `"seats":1}{`,
		"deep nesting":     `"seats":` + strings.Repeat("[", 100_000),
	} {
		response := owner.Post("/vehicles", `{"reg_no":"RJ 14","type":"SUV","odometer_km":0,`+fields+`}`)

		assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.Status, name)
		assert.Less(t, len(response.Body), 2000, name)
	}
	assert.Empty(t, testutil.ListItems[object](owner, "/vehicles"))
}

func TestTextThatPostgreSQLRefusesIsNamed(t *testing.T) {
	owner := newServer(t).CreateOwner()

	for _, text := range []string{`a\u0000b`, "a\xffb", `\ud800`} {
		problem := owner.Post("/customers", `{"phone":"98290 12345","name":"`+text+`"}`).RequireProblem(http.StatusBadRequest, "malformed_request")
		assert.Contains(t, problem.Errors[0].Message, "/name")
	}
	owner.Get("/customers?q=a%00b").RequireFieldError("q")
	owner.Get("/customers?q=a%ffb").RequireFieldError("q")
}

func TestValidationNamesMissingAndNestedFields(t *testing.T) {
	owner := newServer(t).CreateOwner()

	owner.Post("/customers", object{"name": "Lotus"}).RequireFieldError("phone")
	owner.Post("/trips", owner.BuildBooking(object{"items": []object{{"description": "SUV", "qty": "1"}}})).RequireFieldError("items[0].rate")
}

func TestJSONBodyIsLimited(t *testing.T) {
	response := newServer(t).CreateOwner().Post("/customers", object{"notes": strings.Repeat("x", httpapi.MaxJSONBodyBytes)})

	response.RequireProblem(http.StatusRequestEntityTooLarge, "too_large")
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", newServer(t).StartProcess().Address)
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprint(connection, "POST /media HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Length: 50000000\r\n\r\n")
	require.NoError(t, err)

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
	assert.Equal(t, "application/problem+json", response.Header.Get("Content-Type"))
}

func TestCompressedBodyIsRefused(t *testing.T) {
	response := newServer(t).CreateOwner().SendBytes(http.MethodPost, "/customers", http.Header{"Content-Encoding": {"gzip"}}, []byte("{}"))

	response.RequireProblem(http.StatusBadRequest, "malformed_request")
}
