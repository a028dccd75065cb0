package national

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"

	"selasar.id/server/api"
	"selasar.id/server/internal/syncjob"
)

var ruleNumberPattern = regexp.MustCompile(`RuleNumber: (\d{5})\)`)

// response is the platform's answer. An error body can repeat submitted values, so it is never stored or logged.
type response struct {
	status int
	body   []byte
}

// classifyFailure returns the failure that a response with an error status stands for.
func (r response) classifyFailure() error {
	switch {
	case r.status == http.StatusTooManyRequests:
		return r.buildFailure(api.SyncFailureReasonRateLimited)
	case r.status >= http.StatusInternalServerError || r.status < http.StatusBadRequest:
		return r.buildFailure(api.SyncFailureReasonUnreachable)
	case r.status == http.StatusUnauthorized || r.containsText("wrong organization id") || r.containsText("business rule"):
		return r.buildFailure(api.SyncFailureReasonCredentialsRejected)
	case r.hasIssue("duplicate"):
		return r.buildFailure(api.SyncFailureReasonConfirmationPending)
	case r.containsText("consent"):
		return r.buildFailure(api.SyncFailureReasonConsentRequired)
	case r.containsText("code not found"):
		return r.buildFailure(api.SyncFailureReasonCodeRejected)
	default:
		return r.buildFailure(api.SyncFailureReasonRejected)
	}
}

// buildFailure returns a failure whose reference holds the status and the validator's rule numbers.
func (r response) buildFailure(reason api.SyncFailureReason) error {
	parts := []string{fmt.Sprintf("HTTP %d", r.status)}
	for _, match := range ruleNumberPattern.FindAllSubmatch(r.body, 5) {
		parts = append(parts, string(match[1]))
	}
	return &syncjob.Failure{Reason: reason, Reference: strings.Join(slices.Compact(parts), ", ")}
}

func (r response) containsText(lowerCaseText string) bool {
	return bytes.Contains(bytes.ToLower(r.body), []byte(lowerCaseText))
}

// hasIssue reports whether the body is an OperationOutcome that has an issue with code.
func (r response) hasIssue(code string) bool {
	type issue struct{ Code string }
	var outcome struct{ Issue []issue }
	return json.Unmarshal(r.body, &outcome) == nil && slices.Contains(outcome.Issue, issue{Code: code})
}

func hasReason(err error, reason api.SyncFailureReason) bool {
	failure, isFailure := errors.AsType[*syncjob.Failure](err)
	return isFailure && failure.Reason == reason
}
