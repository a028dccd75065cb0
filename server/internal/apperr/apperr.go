// Package apperr defines the errors that API clients may see.
package apperr

import "fmt"

// Kind classifies an Error. Package httpapi maps each kind to one HTTP status.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Error is a refusal that is safe to return to the client. The app translates it by Code.
// Message never contains a patient field.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Fields  []FieldError
	Details map[string]any
}

// FieldError names one invalid request field by its dotted JSON path.
type FieldError struct {
	Field   string
	Code    string
	Message string
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// Errors that several packages return.
var (
	ErrUnauthenticated = New(KindUnauthenticated, "unauthenticated", "the session token is missing, expired or revoked")
	// ErrForbidden also stands for an unknown ID, so that a response does not reveal another facility's IDs.
	ErrForbidden      = New(KindForbidden, "forbidden", "the resource or operation is not accessible to this user")
	ErrModuleDisabled = New(KindForbidden, "moduleDisabled", "Not available at this facility")
)

// New returns an Error without fields or details.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewConflict returns an Error for a request that the resource's current state does not allow.
func NewConflict(code, message string) *Error {
	return New(KindConflict, code, message)
}

// NewInvalidField returns a validation Error for one field. message continues the field's name: "must be 16 digits".
func NewInvalidField(field, code, message string) *Error {
	return NewInvalidFields([]FieldError{{Field: field, Code: code, Message: message}})
}

// NewInvalidFields returns a validation Error whose message describes the first of fields.
func NewInvalidFields(fields []FieldError) *Error {
	message := fmt.Sprintf("%s %s", fields[0].Field, fields[0].Message)
	return &Error{Kind: KindInvalid, Code: "invalidInput", Message: message, Fields: fields}
}

// WithDetails returns a copy of e that carries details.
func (e *Error) WithDetails(details map[string]any) *Error {
	detailed := *e
	detailed.Details = details
	return &detailed
}
