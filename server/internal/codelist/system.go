// Package codelist imports and searches the ICD-10 and ICD-9-CM code lists.
package codelist

import (
	"regexp"

	"selasar.id/server/api"
)

// The patterns equal those of Diagnosis.icd10 and Procedure.icd9cm in openapi.yaml.
var systems = map[api.CodeSystem]struct {
	name        string
	codePattern *regexp.Regexp
}{
	api.CodeSystemIcd10:  {"ICD-10", regexp.MustCompile(`^[A-Z][0-9]{2}(\.[0-9]{1,2})?$`)},
	api.CodeSystemIcd9Cm: {"ICD-9-CM", regexp.MustCompile(`^[0-9]{2}(\.[0-9]{1,3})?$`)},
}

// GetSystemName returns the published name of system, such as "ICD-10".
func GetSystemName(system api.CodeSystem) string {
	return systems[system].name
}

// findSystem returns the system in which code is well formed, or "" if there is none.
func findSystem(code string) api.CodeSystem {
	for system, definition := range systems {
		if definition.codePattern.MatchString(code) {
			return system
		}
	}
	return ""
}
