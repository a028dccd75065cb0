package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

var uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

// serverFaultCodes blame the server or its database. Other codes of status 503 report an outside system's refusal.
var serverFaultCodes = []string{"internal", "serviceUnavailable"}

// casesWithoutRole are valid requests of the operations that take input but need no role.
var casesWithoutRole = map[string]accessCase{
	"requestSignInCode": {roles: allRoles, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
		return accessRequest{method: http.MethodPost, path: "/auth/request-code", body: api.SignInCodeInput{Email: f.Nurse.Email}}
	}},
	"verifySignInCode": {roles: allRoles, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
		return accessRequest{method: http.MethodPost, path: "/auth/verify", body: api.VerificationInput{Email: f.Nurse.Email, Code: "123456"}}
	}},
	"selectFacility": {roles: allRoles, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
		return accessRequest{method: http.MethodPost, path: "/auth/select-facility", body: api.FacilitySelectionInput{FacilityID: f.ID}}
	}},
	"createFacility": {roles: allRoles, build: func(*testing.T, *apptest.Facility) accessRequest {
		input := api.FacilityInput{ID: uuid.New(), Name: "Klinik Sehat", Type: api.FacilityTypeClinic, TimeZone: api.TimeZoneWIB, AdminName: "Hendra"}
		return accessRequest{method: http.MethodPost, path: "/facilities", body: input}
	}},

	"listMyConsults": {roles: allRoles, build: func(*testing.T, *apptest.Facility) accessRequest {
		return accessRequest{method: http.MethodGet, path: "/my-consults?period=past"}
	}},
	"getConsultRoom":      buildRoomCase(http.MethodGet, "", func(*testing.T) any { return nil }),
	"listConsultMessages": buildRoomCase(http.MethodGet, "/messages", func(*testing.T) any { return nil }),
	"sendConsultMessage": buildRoomCase(http.MethodPost, "/messages", func(*testing.T) any {
		return api.ConsultMessageInput{ID: uuid.New(), Text: "Selamat malam"}
	}),
	"uploadConsultAttachment": buildRoomCase(http.MethodPost, "/attachments", func(t *testing.T) any { return buildPDFUpload(t) }),
}

func buildRoomCase(method, suffix string, buildBody func(*testing.T) any) accessCase {
	return accessCase{roles: []api.Role{api.RoleDoctor}, build: func(t *testing.T, f *apptest.Facility) accessRequest {
		consult := f.StartConsult(t, f.CreateLinkedPatient(t).PatientID)
		return accessRequest{method: method, path: buildConsultPath(consult, suffix), body: buildBody(t)}
	}}
}

func runForEachCase(t *testing.T, test func(t *testing.T, operationID string, target *mutationTarget)) {
	cases := maps.Clone(accessCases)
	maps.Copy(cases, casesWithoutRole)
	for operationID, testCase := range cases {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			test(t, operationID, newMutationTarget(t, apptest.NewServer(t), testCase))
		})
	}
}

func TestMalformedInputIsNoServerError(t *testing.T) {
	t.Parallel()
	runForEachCase(t, func(t *testing.T, operationID string, target *mutationTarget) {
		for _, field := range listInputFields(t, operationID, target.request) {
			for _, value := range listExtremeValues(field, field.getValue(t, target.request)) {
				response := target.send(t, field.replaceValue(t, target.request, value))
				assert.NotContains(t, serverFaultCodes, response.Error.Code, "%s = %.60q", field, fmt.Sprint(value))
			}
		}
		for name, request := range listMalformedRequests(target.request) {
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, target.send(t, request).Status, name)
		}
	})
}

func TestMalformedInvoiceTokenIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient("")
	for _, token := range []string{"%00", "%ff", strings.Repeat("a", 5000)} {
		assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, client.Send(t, http.MethodGet, "/invoices/"+token, nil).Status, "%.10s", token)
	}
}

// listExtremeValues returns values that break the field's schema, and extreme ones that the schema allows.
func listExtremeValues(field inputField, validValue any) []any {
	schema := field.schema
	values := []any{nil, map[string]any{"unknown": 1}}
	switch {
	case field.String() == "cursor":
		for _, position := range []string{`{"n":9000000000000000000}`, `{"s":"\u0000"}`, `{"t":"0000-01-01T00:00:00Z"}`, `{}`, `[`} {
			values = append(values, base64.RawURLEncoding.EncodeToString([]byte(position)))
		}
	case schema.Format == "uuid":
		values = append(values, "", uuid.Nil.String(), "urn:uuid:"+uuid.NewString())
	case schema.Format == "date":
		values = append(values, "0000-01-01", "9999-12-31", "2027-02-30")
	case schema.Format == "date-time":
		values = append(values, "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z")
	case schema.Type.Is("string"):
		length := uint64(100_000)
		if schema.MaxLength != nil {
			length = *schema.MaxLength
		}
		values = append(values, "a\x00b", " \u00a0\u200b", "\xff%_\\'\"(&!:*\r\n", buildIncompressibleText(int(length)))
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		values = append(values, 0, -1, json.Number("2147483648"), json.Number("9000000000000000000"), json.Number("1e308"), json.Number("1e999"))
		if schema.Max != nil {
			values = append(values, int64(*schema.Max))
		}
	case schema.Type.Is("array"):
		elements, _ := validValue.([]any)
		values = append(values, []any{}, slices.Concat(elements, elements))
	}
	return values
}

// buildIncompressibleText returns length 4-byte letters, the most that such a text can take in an index row.
func buildIncompressibleText(length int) string {
	var text strings.Builder
	for index := range length {
		text.WriteRune(rune(0x20000 + index*7919%40000))
	}
	return text.String()
}

// listMalformedRequests returns copies of valid that must be refused as a whole, by description.
func listMalformedRequests(valid accessRequest) map[string]accessRequest {
	requests := map[string]accessRequest{}
	addBody := func(name, contentType string, content []byte) {
		requests[name] = accessRequest{method: valid.method, path: valid.path, body: apptest.RawBody{ContentType: contentType, Content: content}}
	}
	if uuidPattern.MatchString(valid.path) {
		requests["NUL in place of an ID"] = accessRequest{method: valid.method, path: uuidPattern.ReplaceAllString(valid.path, "%00"), body: valid.body}
	}
	if upload, isUpload := valid.body.(apptest.RawBody); isUpload {
		addBody("empty upload", upload.ContentType, nil)
		addBody("truncated upload", upload.ContentType, upload.Content[:len(upload.Content)/2])
		addBody("upload without a boundary", "multipart/form-data", upload.Content)
		addBody("oversized upload", upload.ContentType, make([]byte, 16<<20))
	}
	if hasJSONBody(valid) {
		for _, content := range []string{"", "{", "[]", "null", `{"undeclared":1}`} {
			addBody("body "+content, "application/json", []byte(content))
		}
		addBody("deeply nested body", "application/json", bytes.Repeat([]byte("["), 20_000))
		addBody("oversized body", "application/json", make([]byte, 1<<20+1))
		addBody("form body", "application/x-www-form-urlencoded", []byte("id=1"))
	}
	return requests
}
