package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

// inputField is a query parameter or a field of a JSON body, at any depth.
type inputField struct {
	// path has one element for a query parameter. An array's element is "0".
	path    []string
	isQuery bool
	schema  *openapi3.Schema
}

func (f inputField) String() string {
	return strings.Join(f.path, ".")
}

var loadOperations = sync.OnceValues(func() (map[string]*openapi3.Operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	operations := map[string]*openapi3.Operation{}
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			operations[operation.OperationID] = operation
		}
	}
	return operations, nil
})

// listInputFields returns the fields that openapi.yaml declares, including the optional ones that request omits.
// It does not descend into an object that request omits.
func listInputFields(t *testing.T, operationID string, request accessRequest) []inputField {
	operations, err := loadOperations()
	require.NoError(t, err)
	operation := operations[operationID]

	var fields []inputField
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			schema := parameter.Value.Schema.Value
			if schema.Items != nil {
				schema = schema.Items.Value
			}
			fields = append(fields, inputField{path: []string{parameter.Value.Name}, isQuery: true, schema: schema})
		}
	}
	if hasJSONBody(request) {
		schema := operation.RequestBody.Value.Content.Get("application/json").Schema.Value
		fields = append(fields, listBodyFields(nil, schema, convertToJSONValue(t, request.body))...)
	}
	return fields
}

func hasJSONBody(request accessRequest) bool {
	_, isRaw := request.body.(apptest.RawBody)
	return request.body != nil && !isRaw
}

func listBodyFields(path []string, schema *openapi3.Schema, value any) []inputField {
	children := map[string]*openapi3.SchemaRef{}
	if _, isObject := value.(map[string]any); isObject {
		children = schema.Properties
	} else if schema.Items != nil {
		children["0"] = schema.Items
	}
	var fields []inputField
	for _, key := range slices.Sorted(maps.Keys(children)) {
		field := inputField{path: append(slices.Clone(path), key), schema: children[key].Value}
		fields = append(append(fields, field), listBodyFields(field.path, field.schema, getJSONChild(value, key))...)
	}
	return fields
}

func convertToJSONValue(t *testing.T, body any) any {
	content, err := json.Marshal(body)
	require.NoError(t, err)
	var value any
	require.NoError(t, json.Unmarshal(content, &value))
	return value
}

func getJSONChild(value any, key string) any {
	if elements, isArray := value.([]any); isArray && len(elements) > 0 {
		return elements[0]
	}
	object, _ := value.(map[string]any)
	return object[key]
}

// getValue returns the field's value in request, or nil.
func (f inputField) getValue(t *testing.T, request accessRequest) any {
	if f.isQuery {
		if _, query := splitQuery(t, request.path); query.Has(f.path[0]) {
			return query.Get(f.path[0])
		}
		return nil
	}
	value := convertToJSONValue(t, request.body)
	for _, key := range f.path {
		value = getJSONChild(value, key)
	}
	return value
}

// replaceValue returns a copy of request in which the field has value.
func (f inputField) replaceValue(t *testing.T, request accessRequest, value any) accessRequest {
	if f.isQuery {
		path, query := splitQuery(t, request.path)
		query.Set(f.path[0], fmt.Sprint(value))
		request.path = path + "?" + query.Encode()
	} else {
		request.body = replaceJSONValue(convertToJSONValue(t, request.body), f.path, value)
	}
	return request
}

func replaceJSONValue(parent any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	child := replaceJSONValue(getJSONChild(parent, path[0]), path[1:], value)
	if _, err := strconv.Atoi(path[0]); err == nil {
		elements, _ := parent.([]any)
		return append([]any{child}, elements[min(1, len(elements)):]...)
	}
	parent.(map[string]any)[path[0]] = child
	return parent
}

func splitQuery(t *testing.T, pathAndQuery string) (string, url.Values) {
	path, rawQuery, _ := strings.Cut(pathAndQuery, "?")
	query, err := url.ParseQuery(rawQuery)
	require.NoError(t, err)
	return path, query
}

// mutationTarget sends changed copies of one operation's valid request.
type mutationTarget struct {
	server   *apptest.Server
	testCase accessCase
	facility *apptest.Facility
	request  accessRequest
}

func newMutationTarget(t *testing.T, server *apptest.Server, testCase accessCase) *mutationTarget {
	facility := server.AddFacility(t)
	return &mutationTarget{server: server, testCase: testCase, facility: facility, request: testCase.build(t, facility)}
}

// send rebuilds the target after a write has succeeded, so that the next request is not refused as a replay.
func (m *mutationTarget) send(t *testing.T, request accessRequest) apptest.Response {
	client := m.facility.GetClient(m.testCase.roles[0])
	response := client.Send(t, request.method, request.path, request.body)
	if response.Status < 300 && request.method != "GET" {
		*m = *newMutationTarget(t, m.server, m.testCase)
	}
	return response
}
