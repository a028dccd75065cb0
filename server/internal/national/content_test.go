package national_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

// documentedVisitCounts are the resources of one outpatient visit from CloseDocumentedVisit.
var documentedVisitCounts = map[string]int{
	"Location": 1, "Encounter": 1, "Condition": 1, "Procedure": 1, "ClinicalImpression": 1, "CarePlan": 1, "Observation": 6,
}

func countResources(f *apptest.ConnectedFacility) map[string]int {
	counts := map[string]int{}
	for _, resource := range f.ListPlatformResources("") {
		counts[satusehat.GetText(resource, "resourceType")]++
	}
	return counts
}

// listTexts returns the string at path in each resource of resourceType.
func listTexts(f *apptest.ConnectedFacility, resourceType, path string) []string {
	return store.ConvertRows(f.ListPlatformResources(resourceType), func(resource satusehat.Resource) string { return satusehat.GetText(resource, path) })
}

func voidReading(t *testing.T, f *apptest.ConnectedFacility, reading api.VitalSign) {
	t.Helper()
	apptest.Post[api.VitalSign](t, f.Nurse, "/vitals/"+reading.ID.String()+"/void", api.ReasonInput{Reason: "Salah pasien"})
}

func TestClosedVisitIsSentAndFinished(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	f.Server.RunDueJobs(t)

	require.Equal(t, documentedVisitCounts, countResources(f))
	require.Equal(t, []string{"finished"}, listTexts(f, "Encounter", "status"))
	require.Equal(t, []string{"Condition/" + listTexts(f, "Condition", "id")[0]}, listTexts(f, "Encounter", "diagnosis.0.condition.reference"))
}

func TestVisitIsNotQueuedBeforeItCloses(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.DisableModules(t)

	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	require.Equal(t, api.VisitStatusAwaitingPayment, visit.Status)
	require.Empty(t, f.ListSyncJobs(t, visit.ID))
}

func TestVisitIsNotQueuedWhileTheModuleIsOff(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.DisableModules(t, api.ModuleBilling, api.ModuleNationalSync)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	f.DisableModules(t)

	require.Empty(t, f.ListSyncJobs(t, visit.ID))
}

func TestNoteIsSplitIntoImpressionAndPlan(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"Keluhan: Demam 3 hari\nSubjektif: Batuk berdahak\nObjektif: Ronki basal kanan"}, listTexts(f, "ClinicalImpression", "description"))
	require.Equal(t, []string{"Pneumonia"}, listTexts(f, "ClinicalImpression", "summary"))
	require.Equal(t, []string{"Rencana: Antibiotik"}, listTexts(f, "CarePlan", "description"))
}

func TestNoteWithoutAPlanHasNoCarePlan(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CreateIdentifiedVisit(t, api.UnitKindOutpatient)
	note := apptest.BuildEncounterInput(visit.ID)
	note.Plan = " \n"
	f.SignNote(t, note)
	f.FinishVisit(t, visit.ID)

	f.Server.RunDueJobs(t)

	require.Empty(t, f.ListPlatformResources("CarePlan"))
	require.Zero(t, f.CountSyncJobs(t).Queued)
}

func TestEachMeasuredValueIsOneObservation(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CreateIdentifiedVisit(t, api.UnitKindOutpatient)
	input := apptest.BuildHighVitals(visit.ID)
	input.Rr, input.Consciousness, input.NotMeasuredReason, input.Dbp = nil, nil, new("Pasien gelisah"), new(60)
	f.RecordVitals(t, input)
	f.FinishVisit(t, visit.ID)

	f.Server.RunDueJobs(t)

	values := store.ConvertRows(f.ListPlatformResources("Observation"), func(resource satusehat.Resource) string {
		return fmt.Sprintf("%s %v %s", satusehat.GetText(resource, "code.coding.0.code"),
			satusehat.GetValue(resource, "valueQuantity.value"), satusehat.GetText(resource, "valueQuantity.code"))
	})
	require.Equal(t, []string{"59408-5 95 %", "8480-6 105 mm[Hg]", "8462-4 60 mm[Hg]", "8867-4 115 /min", "8310-5 38.5 Cel"}, values)
}

func TestReadingFromAFastClockIsNotSentWithAFutureTime(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CreateIdentifiedVisit(t, api.UnitKindOutpatient)
	input := apptest.BuildNormalVitals(visit.ID)
	input.TakenAt = new(f.Server.Clock.Now().Add(4 * time.Minute))
	f.RecordVitals(t, input)
	f.FinishVisit(t, visit.ID)

	f.Server.RunDueJobs(t)

	require.Equal(t, api.SyncStatusSent, f.GetSyncJob(t, visit.ID, api.SyncResourceTypeObservation).Status)
}

func TestInpatientEncounterIsLocatedInItsBed(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.CloseDocumentedVisit(t, api.UnitKindInpatient)

	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"IMP"}, listTexts(f, "Encounter", "class.code"))
	require.Equal(t, []string{"Melati", "Melati 1A"}, listTexts(f, "Location", "name"))
	require.Equal(t, []string{"Location/" + listTexts(f, "Location", "id")[1]}, listTexts(f, "Encounter", "location.0.location.reference"))
}

func TestEmergencyVisitWithoutDoctorOrNoteNamesTheDoctorWhoFinishedIt(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	input := f.BuildVisitInput(f.CreateIdentifiedVisit(t, api.UnitKindOutpatient).PatientID, api.UnitKindEmergency)
	input.DoctorID = nil
	f.FinishVisit(t, apptest.Post[api.Visit](t, f.Clerk, "/visits", input).ID)

	f.Server.RunDueJobs(t)

	attenders := listTexts(f, "Encounter", "participant.0.individual.reference")
	require.Equal(t, []string{attenders[0], attenders[0]}, attenders)
}

func TestDraftsAndVoidedReadingsAreNotSent(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CreateIdentifiedVisit(t, api.UnitKindOutpatient)
	f.SaveDraft(t, apptest.BuildEncounterInput(visit.ID))
	voidReading(t, f, f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID)))
	readingVoidedAfterClosing := f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID))
	f.FinishVisit(t, visit.ID)
	voidReading(t, f, readingVoidedAfterClosing)

	f.Server.RunDueJobs(t)

	require.Equal(t, map[string]int{"Location": 1, "Encounter": 1}, countResources(f))
}

func TestAddendumIsSentAndItsPrimaryDiagnosisRanksFirst(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CreateIdentifiedVisit(t, api.UnitKindOutpatient)
	original := f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	f.FinishVisit(t, visit.ID)
	f.Server.RunDueJobs(t)

	f.SignNote(t, api.EncounterInput{
		VisitID: visit.ID, AddendumToID: &original.ID, EditSessionID: uuid.New(), Version: 1, Assessment: "Tuberkulosis paru",
		Diagnoses: []api.Diagnosis{{Icd10: "A15.0", Text: "Tuberculosis of lung", Primary: true}}, Procedures: []api.Procedure{},
	})
	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"Pneumonia", "Tuberkulosis paru"}, listTexts(f, "ClinicalImpression", "summary"))
	require.Equal(t, []string{"J18.9", "A15.0"}, listTexts(f, "Condition", "code.coding.0.code"))
	require.Equal(t, []string{"Condition/" + listTexts(f, "Condition", "id")[1]}, listTexts(f, "Encounter", "diagnosis.0.condition.reference"))
}

func TestLateReadingIsSent(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	f.Server.RunDueJobs(t)
	input := apptest.BuildNormalVitals(visit.ID)
	input.TakenAt = &visit.OpenedAt

	f.RecordVitals(t, input)
	f.Server.RunDueJobs(t)

	require.Len(t, f.ListPlatformResources("Observation"), 12)
}

func TestVoidRetractsTheSentObservations(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CreateIdentifiedVisit(t, api.UnitKindOutpatient)
	reading := f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID))
	f.FinishVisit(t, visit.ID)
	f.Server.RunDueJobs(t)

	voidReading(t, f, reading)
	f.Server.RunDueJobs(t)

	require.Equal(t, slices.Repeat([]string{"entered-in-error"}, 6), listTexts(f, "Observation", "status"))
}
