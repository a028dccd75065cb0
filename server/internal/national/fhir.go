package national

import (
	"slices"
	"strings"
	"time"
)

// Code systems. The platform rejects their https variants.
const (
	systemHL7    = "http://terminology.hl7.org/CodeSystem/"
	systemKemkes = "http://terminology.kemkes.go.id"
	systemSNOMED = "http://snomed.info/sct"
	systemLOINC  = "http://loinc.org"
	systemUCUM   = "http://unitsofmeasure.org"
	systemICD10  = "http://hl7.org/fhir/sid/icd-10"
	systemICD9CM = "http://hl7.org/fhir/sid/icd-9-cm"
	systemNIK    = "https://fhir.kemkes.go.id/id/nik"
)

// object is a FHIR resource or element.
type object map[string]any

// setText sets key to text unless it is blank, which FHIR does not allow.
func (o object) setText(key, text string) object {
	if text = strings.TrimSpace(text); text != "" {
		o[key] = text
	}
	return o
}

func buildConcept(system, code string) object {
	return object{"coding": []object{{"system": system, "code": code}}}
}

func buildReference(resourceType, id string) object {
	return object{"reference": resourceType + "/" + id}
}

func buildPeriod(start, end time.Time) object {
	return object{"start": formatTime(start), "end": formatTime(end)}
}

func formatTime(instant time.Time) string {
	return instant.UTC().Format("2006-01-02T15:04:05-07:00")
}

func getEarliest(instants ...time.Time) time.Time {
	return slices.MinFunc(instants, time.Time.Compare)
}
