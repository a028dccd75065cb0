package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"net"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"selasar.id/server/api"
	"selasar.id/server/internal/apperr"
)

// sqlStateImmutable is raised by the triggers that protect signed and append-only rows.
const sqlStateImmutable = "HM001"

var statusByKind = map[apperr.Kind]int{
	apperr.KindInvalid:         http.StatusBadRequest,
	apperr.KindUnauthenticated: http.StatusUnauthorized,
	apperr.KindForbidden:       http.StatusForbidden,
	apperr.KindConflict:        http.StatusConflict,
	apperr.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperr.KindRateLimited:     http.StatusTooManyRequests,
	apperr.KindUnavailable:     http.StatusServiceUnavailable,
}

var (
	errServiceUnavailable = apperr.New(apperr.KindUnavailable, "serviceUnavailable", "the database is unreachable or the request timed out")
	errStorageUnavailable = apperr.New(apperr.KindUnavailable, "storageUnavailable", "a file in the attachment directory cannot be read or written")
)

func writeError(c *gin.Context, err error) {
	refusal := classifyError(err)
	if refusal == nil || refusal.Kind == apperr.KindUnavailable {
		slog.Error("request failed", "method", c.Request.Method, "route", c.FullPath(), "error", err)
	}
	if refusal == nil {
		c.AbortWithStatusJSON(http.StatusInternalServerError, api.Error{Code: "internal", Message: "the server failed to handle the request"})
		return
	}
	body := api.Error{Code: refusal.Code, Message: refusal.Message}
	if len(refusal.Fields) > 0 {
		fields := make([]api.FieldError, len(refusal.Fields))
		for index, field := range refusal.Fields {
			fields[index] = api.FieldError{Field: field.Field, Code: field.Code, Message: field.Message}
		}
		body.Fields = &fields
	}
	if refusal.Details != nil {
		body.Details = &refusal.Details
	}
	c.AbortWithStatusJSON(statusByKind[refusal.Kind], body)
}

// writeMalformedRequest answers a request that passed validation but cannot be decoded, such as the date 2027-02-30.
func writeMalformedRequest(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge {
		err = apperr.New(apperr.KindInvalid, "invalidInput", "a date, number or parameter of the request cannot be parsed")
	}
	writeError(c, err)
}

// classifyError returns the refusal that err stands for, or nil if err is a fault of the server.
func classifyError(err error) *apperr.Error {
	if refusal, ok := errors.AsType[*apperr.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperr.New(apperr.KindTooLarge, "tooLarge", fmt.Sprintf("the request body exceeds %d MB", tooLarge.Limit>>20))
	}
	// Every query filters by facility, so a missing row is an unknown ID or another facility's ID.
	if errors.Is(err, pgx.ErrNoRows) {
		return apperr.ErrForbidden
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return classifySQLState(pgError.Code)
	}
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return errStorageUnavailable
	}
	if _, isNetworkError := errors.AsType[net.Error](err); isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.Canceled) {
		return errServiceUnavailable
	}
	return nil
}

func classifySQLState(sqlState string) *apperr.Error {
	switch {
	case sqlState == sqlStateImmutable:
		return apperr.NewConflict("immutable", "the record is locked and cannot change")
	case sqlState == pgerrcode.ForeignKeyViolation:
		return apperr.ErrForbidden
	case sqlState == pgerrcode.UniqueViolation:
		return apperr.NewConflict("duplicate", "a record with the same unique value exists")
	case sqlState == pgerrcode.CharacterNotInRepertoire || sqlState == pgerrcode.UntranslatableCharacter:
		return apperr.New(apperr.KindInvalid, "invalidInput", "text must be UTF-8 without NUL characters")
	case pgerrcode.IsOperatorIntervention(sqlState) || pgerrcode.IsConnectionException(sqlState) || pgerrcode.IsInsufficientResources(sqlState):
		return errServiceUnavailable
	default:
		return nil
	}
}
