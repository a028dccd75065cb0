package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/apperr"
)

// maxFullyReportedBytes is the largest body for which every error is reported. A larger one stops at its first error,
// because 1 MB of invalid items would take seconds to validate and yield an error response of 70 MB.
const maxFullyReportedBytes = 8 << 10

type route struct {
	*routers.Route
	// isUpload marks a multipart operation. Its body is streamed to the handler, not buffered for validation.
	isUpload bool
}

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// loadRoutes returns the operations of openapi.yaml by method and Gin path, such as "GET /patients/:id".
var loadRoutes = sync.OnceValues(func() (map[string]route, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	// An undeclared property is refused, so that a misspelt field is not dropped silently.
	for _, schema := range document.Components.Schemas {
		if len(schema.Value.Properties) > 0 {
			schema.Value.WithoutAdditionalProperties()
		}
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]route{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+ginPathReplacer.Replace(path)] = route{
				Route:    &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation},
				isUpload: operation.RequestBody != nil && operation.RequestBody.Value.Content["multipart/form-data"] != nil,
			}
		}
	}
	return routes, nil
})

func validateRequest(c *gin.Context, route route) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      route.Route,
		Options: &openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody: route.isUpload,
			KeepValidatedValue: true,
			MultiError:         c.Request.ContentLength >= 0 && c.Request.ContentLength <= maxFullyReportedBytes,
		},
	})
	if err == nil {
		return nil
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	return apperr.NewInvalidFields(listFieldErrors(err, "body"))
}

// listFieldErrors describes err by the schema's rules alone, because the validator's own messages quote submitted values.
func listFieldErrors(err error, field string) []apperr.FieldError {
	switch typed := err.(type) { //nolint:errorlint // Each level of the error tree is handled separately.
	case openapi3.MultiError:
		var fields []apperr.FieldError
		for _, child := range typed {
			fields = append(fields, listFieldErrors(child, field)...)
		}
		return fields
	case *openapi3filter.RequestError:
		if typed.Parameter != nil {
			field = typed.Parameter.Name
		}
		return listFieldErrors(typed.Err, field)
	case *openapi3.SchemaError:
		code, message := describeSchemaError(typed)
		return []apperr.FieldError{{Field: cmp.Or(strings.Join(typed.JSONPointer(), "."), field), Code: code, Message: message}}
	default:
		return []apperr.FieldError{{Field: field, Code: "invalid", Message: "is missing or cannot be parsed"}}
	}
}

func describeSchemaError(err *openapi3.SchemaError) (code, message string) {
	schema := err.Schema
	switch err.SchemaField {
	case "required":
		return "required", "is required"
	case "minimum":
		return "outOfRange", fmt.Sprintf("must be at least %v", *schema.Min)
	case "maximum":
		return "outOfRange", fmt.Sprintf("must be at most %v", *schema.Max)
	case "maxLength":
		return "tooLong", fmt.Sprintf("must have at most %d characters", *schema.MaxLength)
	case "minItems":
		return "required", fmt.Sprintf("must have at least %d items", schema.MinItems)
	case "maxItems":
		return "tooLong", fmt.Sprintf("must have at most %d items", *schema.MaxItems)
	case "enum":
		return "invalid", fmt.Sprintf("must be one of %v", schema.Enum)
	case "pattern":
		return "invalid", "must match " + schema.Pattern
	case "format":
		return "invalid", "must have the format " + schema.Format
	case "type", "nullable":
		return "invalid", fmt.Sprintf("must have the type %v", schema.Type.Slice())
	case "properties":
		return "invalid", "has an undeclared property: " + err.Reason
	default:
		return "invalid", "violates the schema rule " + err.SchemaField
	}
}
