package national_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/apptest"
)

type validatorErrors struct {
	Medplum, FHIR []string
}

// runValidators validates resources with the npm packages @medplum/core and fhir.
func runValidators(t *testing.T, resources []satusehat.Resource) []validatorErrors {
	t.Helper()
	input, err := json.Marshal(resources)
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), "node", "testdata/validate-fhir.mjs")
	command.Stdin, command.Stderr = bytes.NewReader(input), os.Stderr
	output, err := command.Output()
	require.NoError(t, err, "the validators need Node and npm ci")
	var results []validatorErrors
	require.NoError(t, json.Unmarshal(output, &results))
	require.Len(t, results, len(resources))
	return results
}

func TestEveryKindOfResourcePassesBothValidators(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	for _, kind := range []api.UnitKind{api.UnitKindOutpatient, api.UnitKindInpatient, api.UnitKindEmergency} {
		f.CloseDocumentedVisit(t, kind)
	}
	// Without a diagnosis, this visit's Encounter stays in-progress.
	visit := f.CreateIdentifiedVisit(t, api.UnitKindOutpatient)
	input := apptest.BuildHighVitals(visit.ID)
	input.Dbp = new(60)
	reading := f.RecordVitals(t, input)
	note := apptest.BuildEncounterInput(visit.ID)
	note.Complaint, note.Subjective, note.Objective, note.Assessment, note.Diagnoses = "", " ", "", "\n", []api.Diagnosis{}
	f.SignNote(t, note)
	f.FinishVisit(t, visit.ID)
	f.Server.RunDueJobs(t)
	voidReading(t, f, reading)
	f.Server.RunDueJobs(t)
	require.Equal(t, map[string]int{
		"Location": 4, "Encounter": 4, "Condition": 3, "Procedure": 4, "ClinicalImpression": 4, "CarePlan": 4, "Observation": 25,
	}, countResources(f))

	resources := f.ListPlatformResources("")
	for index, result := range runValidators(t, resources) {
		require.Empty(t, result.Medplum, "%v", resources[index])
		require.Empty(t, result.FHIR, "%v", resources[index])
	}
}

func TestBothValidatorsRejectAnEncounterWithoutClass(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	f.Server.RunDueJobs(t)
	encounter := maps.Clone(f.ListPlatformResources("Encounter")[0])
	delete(encounter, "class")

	result := runValidators(t, []satusehat.Resource{encounter})[0]

	require.NotEmpty(t, result.Medplum)
	require.NotEmpty(t, result.FHIR)
}
