package satusehat

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
)

func readOrganization(caller *organization, request *http.Request) reply {
	if request.PathValue("id") != caller.id {
		return reply{http.StatusForbidden, buildOutcome(issue{"forbidden", "resource cannot be accessed due to business rule"})}
	}
	return reply{http.StatusOK, Resource{"resourceType": "Organization", "id": caller.id, "active": true}}
}

// decodeResource returns the resource in the request's body, or the reasons to refuse it.
func (p *Platform) decodeResource(caller *organization, request *http.Request) (Resource, []issue) {
	var content Resource
	if request.Header.Get("Content-Type") != "application/json" || json.NewDecoder(request.Body).Decode(&content) != nil {
		return nil, []issue{{"structure", "unparseable_resource"}}
	}
	if content["resourceType"] != request.PathValue("type") {
		return nil, []issue{{"structure", "resource_mismatch"}}
	}
	return content, validateResource(caller, content, p.now())
}

func (p *Platform) createResource(caller *organization, request *http.Request) reply {
	content, issues := p.decodeResource(caller, request)
	if len(issues) > 0 {
		return buildRefusal(issues...)
	}
	resourceType := request.PathValue("type")
	isDuplicate := slices.ContainsFunc(caller.resources, func(stored *storedResource) bool {
		return GetIdentifier(stored.content) == GetIdentifier(content)
	})
	if isDuplicate && (resourceType == "Location" || !caller.options.AcceptsDuplicates) {
		return buildRefusal(issue{"duplicate", "Found duplicate: " + resourceType + " (RuleNumber: 20002)"})
	}
	id := uuid.NewString()
	content["id"] = id
	stored := &storedResource{content: content, createdAt: p.now()}
	caller.resources = append(caller.resources, stored)
	caller.byReference[resourceType+"/"+id] = stored
	return reply{http.StatusCreated, content}
}

func (p *Platform) updateResource(caller *organization, request *http.Request) reply {
	content, issues := p.decodeResource(caller, request)
	stored := caller.byReference[request.PathValue("type")+"/"+request.PathValue("id")]
	switch {
	case len(issues) > 0:
		return buildRefusal(issues...)
	case content["id"] != request.PathValue("id"):
		return buildRefusal(issue{"structure", "resource_mismatch"})
	case stored == nil:
		return reply{http.StatusNotFound, buildOutcome(issue{"no-store", "storage_error"})}
	}
	stored.content = content
	return reply{http.StatusOK, content}
}

func (p *Platform) searchResources(caller *organization, request *http.Request) reply {
	resourceType, query := request.PathValue("type"), request.URL.Query()
	if resourceType == "Patient" || resourceType == "Practitioner" {
		return buildBundle(caller, request, findPeople(caller, resourceType, query.Get("identifier")))
	}
	var matches []Resource
	for _, stored := range caller.resources {
		isMatch := GetText(stored.content, "encounter.reference") == "Encounter/"+query.Get("encounter")
		if resourceType == "Encounter" || resourceType == "Location" {
			isMatch = GetIdentifier(stored.content) == query.Get("identifier")
		}
		if isMatch && stored.content["resourceType"] == resourceType && p.now().Sub(stored.createdAt) >= caller.options.SearchDelay {
			matches = append(matches, stored.content)
		}
	}
	return buildBundle(caller, request, matches)
}

// findPeople returns the people with the national ID in identifier, which is masked in the result.
func findPeople(caller *organization, resourceType, identifier string) []Resource {
	const system = "https://fhir.kemkes.go.id/id/nik"
	nationalID, hasSystem := strings.CutPrefix(identifier, system+"|")
	matchCount := 1
	if !hasSystem || len(nationalID) != 16 || strings.HasSuffix(nationalID, UnknownSuffix) {
		matchCount = 0
	} else if strings.HasSuffix(nationalID, AmbiguousSuffix) {
		matchCount = 2
	}
	var people []Resource
	for index := range matchCount {
		digest := sha256.Sum256([]byte(nationalID))
		id := fmt.Sprintf("P%X%d", digest[:5], index)
		caller.byReference[resourceType+"/"+id] = nil
		people = append(people, Resource{
			"resourceType": resourceType, "id": id, "identifier": []Resource{{"system": system, "value": strings.Repeat("#", 16)}},
		})
	}
	return people
}

func buildBundle(caller *organization, request *http.Request, matches []Resource) reply {
	bundle := Resource{"resourceType": "Bundle", "type": "searchset", "total": len(matches)}
	query := request.URL.Query()
	offset, _ := strconv.Atoi(query.Get("_offset")) // The first page has no offset.
	matches = matches[min(max(offset, 0), len(matches)):]
	if pageSize := caller.options.PageSize; pageSize > 0 && len(matches) > pageSize {
		matches = matches[:pageSize]
		query.Set("_offset", strconv.Itoa(offset+pageSize))
		bundle["link"] = []Resource{{"relation": "next", "url": "https://fake.invalid" + request.URL.Path + "?" + query.Encode()}}
	}
	var entries []Resource
	if caller.options.AddsSuppressedEntries {
		entries = append(entries, Resource{"resource": buildOutcome(issue{"suppressed", "Withheld by privacy rules"})})
	}
	for _, match := range matches {
		entries = append(entries, Resource{"resource": match})
	}
	if len(entries) > 0 {
		bundle["entry"] = entries
	}
	return reply{http.StatusOK, bundle}
}

// GetIdentifier returns the resource's first identifier as "system|value".
func GetIdentifier(resource Resource) string {
	return GetText(resource, "identifier.0.system") + "|" + GetText(resource, "identifier.0.value")
}

// GetText returns the string at a dotted path such as "code.coding.0.code", or "".
func GetText(resource Resource, path string) string {
	text, _ := GetValue(resource, path).(string)
	return text
}

// GetValue returns the value at a dotted path, or nil.
func GetValue(value any, path string) any {
	for segment := range strings.SplitSeq(path, ".") {
		switch parent := value.(type) {
		case Resource:
			value = parent[segment]
		case []any:
			index, err := strconv.Atoi(segment)
			if err != nil || index >= len(parent) {
				return nil
			}
			value = parent[index]
		default:
			return nil
		}
	}
	return value
}
