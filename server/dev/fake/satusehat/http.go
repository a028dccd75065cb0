package satusehat

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"time"
)

// reply is a response. A body of type string is written as it is, and any other as JSON.
type reply struct {
	status int
	body   any
}

type issue struct {
	code, text string
}

// operation handles an authenticated FHIR request while the platform's mutex is held.
type operation func(caller *organization, request *http.Request) reply

func (r reply) write(writer http.ResponseWriter) {
	if text, isText := r.body.(string); isText {
		writer.WriteHeader(r.status)
		_, _ = io.WriteString(writer, text) // A write fails only if the client has disconnected.
		return
	}
	writer.Header().Set("Content-Type", "application/fhir+json")
	writer.WriteHeader(r.status)
	_ = json.NewEncoder(writer).Encode(r.body)
}

func buildOutcome(issues ...issue) Resource {
	var encoded []Resource
	for _, found := range issues {
		encoded = append(encoded, Resource{"severity": "error", "code": found.code, "details": Resource{"text": found.text}})
	}
	return Resource{"resourceType": "OperationOutcome", "issue": encoded}
}

func buildRefusal(issues ...issue) reply {
	return reply{http.StatusBadRequest, buildOutcome(issues...)}
}

func (p *Platform) serveFHIR(handle operation) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// The server notices a disconnection only after the body has been read to its end.
		body, err := io.ReadAll(request.Body)
		if err != nil {
			return
		}
		request.Body = io.NopCloser(bytes.NewReader(body))

		result, fault := p.runOperation(handle, request)
		isWrite := request.Method != http.MethodGet
		switch {
		case isWrite && fault == FaultResponseLost:
			panic(http.ErrAbortHandler)
		case isWrite && fault == FaultResponseDelayed:
			<-request.Context().Done()
		default:
			result.write(writer)
		}
	})
}

func (p *Platform) runOperation(handle operation, request *http.Request) (reply, Fault) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	caller := p.authenticate(request)
	if caller == nil {
		fault := Resource{"faultstring": "Invalid access token", "detail": Resource{"errorcode": "oauth.v2.InvalidAccessToken"}}
		return reply{http.StatusUnauthorized, Resource{"fault": fault}}, ""
	}
	caller.usage.RequestTimes = append(caller.usage.RequestTimes, time.Now())

	fault := caller.options.Fault
	if limit := caller.options.FaultResourceType; limit != "" && limit != request.PathValue("type") {
		fault = ""
	}
	switch {
	case fault == FaultUnavailable:
		return reply{http.StatusServiceUnavailable, "no healthy upstream"}, fault
	case fault == FaultRateLimited:
		return reply{http.StatusTooManyRequests, "quota exceeded"}, fault
	case fault == FaultForbidden:
		return reply{http.StatusForbidden, "<html><body><h1>403 Forbidden</h1></body></html>"}, fault
	case fault == FaultConsentRequired && request.Method != http.MethodGet:
		return buildRefusal(issue{"forbidden", "The operation is not allowed by consent or privacy rules"}), fault
	default:
		return handle(caller, request), fault
	}
}
