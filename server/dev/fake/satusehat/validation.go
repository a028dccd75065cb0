package satusehat

import (
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"time"
)

// Codes that are well formed but missing from the platform's tables.
const (
	UnknownDiagnosisCode = "U99.9"
	UnknownProcedureCode = "00.00"
)

const hl7Prefix = "http://terminology.hl7.org/CodeSystem/"

// requiredElements maps each accepted type's required elements to their rule numbers, or to 0 if that is unknown.
var requiredElements = map[string]map[string]int{
	"Location": {"identifier": 0, "status": 0, "name": 0, "mode": 0, "physicalType": 0, "managingOrganization": 0},
	"Encounter": {
		"identifier": 10117, "status": 10121, "statusHistory": 10122, "class": 10001, "subject": 10118,
		"period.start": 10123, "serviceProvider": 10124, "participant": 10336, "location": 10120,
	},
	"Condition":          {"subject": 0, "encounter": 0, "code": 10003},
	"Procedure":          {"subject": 0, "encounter": 0, "status": 0, "code": 10015},
	"Observation":        {"subject": 0, "encounter": 0, "status": 0, "code": 0, "effectiveDateTime": 0, "issued": 10296, "performer": 10383},
	"ClinicalImpression": {"subject": 0, "encounter": 0, "status": 0},
	"CarePlan":           {"subject": 0, "encounter": 0, "intent": 0, "title": 0, "description": 0, "category": 0, "author": 0},
}

// codePatterns holds the accepted codes of each accepted system.
var codePatterns = map[string]*regexp.Regexp{
	"http://hl7.org/fhir/sid/icd-10":   regexp.MustCompile(`^[A-Z]\d\d(\.\d{1,2})?$`),
	"http://hl7.org/fhir/sid/icd-9-cm": regexp.MustCompile(`^\d\d(\.\d{1,2})?$`),
	"http://loinc.org":                 compileCodes("9279-1 8867-4 8480-6 8462-4 8310-5 59408-5 67775-7"),
	"http://snomed.info/sct":           compileCodes("248234008 130987000 300202002 450847001 422768004 312850006 736271009 736353004"),
	"http://unitsofmeasure.org":        compileCodes("/min mm[Hg] Cel %"),
	"http://terminology.kemkes.go.id":  compileCodes("TK000056 TK000068"),

	hl7Prefix + "v3-ActCode":             compileCodes("AMB EMER IMP"),
	hl7Prefix + "v3-ParticipationType":   compileCodes("ATND"),
	hl7Prefix + "diagnosis-role":         compileCodes("DD"),
	hl7Prefix + "discharge-disposition":  compileCodes("home other-hcf oth"),
	hl7Prefix + "location-physical-type": compileCodes("wa ro bd"),
	hl7Prefix + "condition-clinical":     compileCodes("active"),
	hl7Prefix + "condition-ver-status":   compileCodes("entered-in-error"),
	hl7Prefix + "condition-category":     compileCodes("encounter-diagnosis"),
	hl7Prefix + "observation-category":   compileCodes("vital-signs"),
}

var (
	timeElements = []string{"start", "end", "recordedDate", "effectiveDateTime", "issued", "date", "created"}
	earliestTime = time.Date(2014, time.June, 3, 0, 0, 0, 0, time.UTC)
)

func compileCodes(codes string) *regexp.Regexp {
	return regexp.MustCompile("^(" + strings.ReplaceAll(regexp.QuoteMeta(codes), " ", "|") + ")$")
}

type validator struct {
	caller *organization
	now    time.Time
	issues []issue
}

// validateResource returns every rule that content breaks.
func validateResource(caller *organization, content Resource, now time.Time) []issue {
	resourceType := GetText(content, "resourceType")
	required, isAccepted := requiredElements[resourceType]
	if !isAccepted {
		return []issue{{"not-supported", "Resource type is not supported: " + resourceType}}
	}
	v := &validator{caller: caller, now: now}
	for _, path := range slices.Sorted(maps.Keys(required)) {
		v.requireElement(content, path, required[path])
	}
	expectedSystem := "http://sys-ids.kemkes.go.id/" + strings.ToLower(resourceType) + "/" + caller.id
	if system := GetText(content, "identifier.0.system"); system != "" && system != expectedSystem {
		v.addIssue(0, "Wrong organization ID in identifier system %s", system)
	}
	if resourceType == "Encounter" && content["status"] == "finished" {
		v.requireElement(content, "diagnosis", 10457)
		history, _ := content["statusHistory"].([]any)
		for index := range history {
			v.requireElement(content, fmt.Sprintf("statusHistory.%d.period.start", index), 10122)
			v.requireElement(content, fmt.Sprintf("statusHistory.%d.period.end", index), 10122)
		}
	}
	v.checkValue("", content)
	return v.issues
}

func (v *validator) addIssue(ruleNumber int, format string, arguments ...any) {
	text := fmt.Sprintf(format, arguments...)
	if ruleNumber != 0 {
		text += fmt.Sprintf(" (RuleNumber: %d)", ruleNumber)
	}
	v.issues = append(v.issues, issue{"value", text})
}

func (v *validator) requireElement(content Resource, path string, ruleNumber int) {
	if GetValue(content, path) == nil {
		v.addIssue(ruleNumber, "Element not found: %s.%s", content["resourceType"], path)
	}
}

// checkValue checks the codes, references and times in value, which is the element called name.
func (v *validator) checkValue(name string, value any) {
	switch element := value.(type) {
	case []any:
		for _, item := range element {
			v.checkValue(name, item)
		}
	case Resource:
		if code := GetText(element, "code"); code != "" {
			v.checkCode(GetText(element, "system"), code)
		}
		for childName, child := range element {
			v.checkValue(childName, child)
		}
	case string:
		if _, exists := v.caller.byReference[element]; name == "reference" && !exists {
			v.addIssue(0, "reference target(s) not found: %s", element)
		}
		if slices.Contains(timeElements, name) {
			v.checkTime(element)
		}
	}
}

func (v *validator) checkCode(system, code string) {
	pattern, exists := codePatterns[system]
	if !exists {
		v.addIssue(0, "Invalid coding system: %s", system)
	} else if !pattern.MatchString(code) || code == UnknownDiagnosisCode || code == UnknownProcedureCode {
		v.addIssue(10010, "Code not found: '%s' in system: %s", code, system)
	}
}

func (v *validator) checkTime(text string) {
	if instant, err := time.Parse(time.RFC3339, text); err != nil || instant.Before(earliestTime) || instant.After(v.now) {
		v.addIssue(0, "Invalid date time: %s", text)
	}
}
