package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake"
	"selasar.id/server/internal/app"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

const sampleDictation = "more breathless since 2 pm. crackles right base. possible sepsis. lactate now"

func init() {
	aiModules := []api.Module{api.ModuleAi}
	registerAccessCases(map[string]accessCase{
		"draftSoapNote": {roles: clinicianRoles, modules: aiModules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/ai/soap-draft", body: api.SoapDraftInput{VisitID: createWardVisit(t, f).ID, Dictation: sampleDictation}}
		}},
		"summarizeHistory": {roles: clinicianRoles, modules: aiModules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/ai/history-summary", body: api.HistorySummaryInput{PatientID: createWardVisit(t, f).PatientID}}
		}},
	})
}

func sendSoapDraftRequest(t *testing.T, f *apptest.Facility, visitID uuid.UUID, dictation string) apptest.Response {
	return f.Doctor.Send(t, http.MethodPost, "/ai/soap-draft", api.SoapDraftInput{VisitID: visitID, Dictation: dictation})
}

func sendSummaryRequest(t *testing.T, f *apptest.Facility, patientID uuid.UUID) apptest.Response {
	return f.Doctor.Send(t, http.MethodPost, "/ai/history-summary", api.HistorySummaryInput{PatientID: patientID})
}

func requireAIUnavailable(t *testing.T, response apptest.Response, reason api.AiFailureReason) {
	t.Helper()
	response.RequireError(t, http.StatusServiceUnavailable, "aiUnavailable")
	require.Equal(t, "AI unavailable, write manually", response.Error.Message)
	require.Equal(t, &map[string]any{"reason": string(reason)}, response.Error.Details)
}

func TestSoapDraftUsesDictationFieldsAndLatestVitals(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.RecordVitals(t, apptest.BuildHighVitals(visit.ID))

	draft := apptest.Post[api.SoapDraft](t, f.Doctor, "/ai/soap-draft", api.SoapDraftInput{
		VisitID: visit.ID, Dictation: sampleDictation, Complaint: "Cough", Diagnoses: []api.Diagnosis{{Icd10: "J18.9", Text: "Pneumonia"}},
	})

	require.Equal(t, api.SoapDraft{
		Subjective: "Cough. More breathless since 2 pm.",
		Objective:  "RR 26, SpO₂ 95%, on room air, systolic 105, pulse 115, 38.5 °C, alert. Crackles right base.",
		Assessment: "Pneumonia. Possible sepsis.", Plan: "Lactate now.", NumbersToCheck: []string{},
	}, draft)
}

func TestSoapDraftOmitsOldVitals(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.RecordVitals(t, apptest.BuildHighVitals(visit.ID))
	f.Server.Clock.Advance(13 * time.Hour)

	require.Equal(t, "Crackles right base.", apptest.Decode[api.SoapDraft](t, sendSoapDraftRequest(t, f, visit.ID, sampleDictation)).Objective)
}

func TestSoapDraftChangesNoEncounter(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	note := f.SaveDraft(t, apptest.BuildEncounterInput(visit.ID))

	sendSoapDraftRequest(t, f, visit.ID, sampleDictation).RequireSuccess(t)

	require.Equal(t, []api.Encounter{note}, f.GetChart(t, visit.PatientID).Items[0].Encounters)
}

func TestSoapDraftIsRequestedInTheUsersLanguage(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := api.SoapDraftInput{VisitID: createWardVisit(t, f).ID, Dictation: "sesak", Language: new(api.LanguageID)}

	f.Doctor.Send(t, http.MethodPost, "/ai/soap-draft", input).RequireSuccess(t)

	require.Contains(t, f.Server.Fakes.AI.GetLastRequest(), "written in Indonesian")
}

func TestSoapDraftNeedsSomeText(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	sendSoapDraftRequest(t, f, createWardVisit(t, f).ID, " \n").RequireFieldError(t, "dictation", "required")
}

func TestAIRequestsHoldNoNameOrIdentifier(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("Siti Rahmawati")
	input.NationalID, input.InsuranceNo = new("9901010101900001"), new("0009900000001")
	input.Phone, input.Address = new("080055500001"), new("Jl. Kenanga 7")
	patient := apptest.Post[api.Patient](t, f.Clerk, "/patients", input)
	visit := f.OpenVisit(t, patient.ID, api.UnitKindInpatient)
	note := apptest.BuildEncounterInput(visit.ID)
	note.Subjective = fmt.Sprintf("siti rahmawati %s %s %s (%s) has a cough", patient.Mrn, *input.NationalID, *input.InsuranceNo, *input.Phone)
	f.SignNote(t, note)

	sendSoapDraftRequest(t, f, visit.ID, note.Subjective).RequireSuccess(t)
	draftRequest := f.Server.Fakes.AI.GetLastRequest()
	sendSummaryRequest(t, f, patient.ID).RequireSuccess(t)

	for _, request := range []string{draftRequest, f.Server.Fakes.AI.GetLastRequest()} {
		require.Contains(t, request, "has a cough")
		for _, identifier := range []string{
			"rahmawati", patient.Mrn, *input.NationalID, *input.InsuranceNo, *input.Phone, "kenanga", "arif", "melati",
			patient.BirthDate.String(), patient.ID.String(), visit.ID.String(),
		} {
			require.NotContains(t, strings.ToLower(request), identifier)
		}
	}
}

func TestAIOutputMarksInventedNumbers(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	require.NoError(t, f.Server.Fakes.AI.SetMode(fake.AIModeInventedNumber))

	draft := apptest.Decode[api.SoapDraft](t, sendSoapDraftRequest(t, f, visit.ID, sampleDictation))
	points := apptest.Decode[api.HistorySummary](t, sendSummaryRequest(t, f, visit.PatientID)).Points

	require.Equal(t, []string{"650"}, draft.NumbersToCheck)
	require.Equal(t, [][]string{{}, {"650"}}, store.ConvertRows(points, func(point api.HistorySummaryPoint) []string { return point.NumbersToCheck }))
}

func TestAIReasoningBlockIsDiscarded(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	require.NoError(t, f.Server.Fakes.AI.SetMode(fake.AIModeThinkPrefix))

	require.Equal(t, "Cough.", apptest.Decode[api.SoapDraft](t, sendSoapDraftRequest(t, f, createWardVisit(t, f).ID, "cough")).Subjective)
}

func TestEveryAIFailureModeReadsUnavailable(t *testing.T) {
	t.Parallel()
	f := apptest.NewServer(t, func(config *app.Config) { config.AI.Timeout = 500 * time.Millisecond }).AddFacility(t)
	visit := createWardVisit(t, f)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))

	for _, mode := range fake.ListAIFailureModes() {
		t.Run(string(mode), func(t *testing.T) {
			require.NoError(t, f.Server.Fakes.AI.SetMode(mode))
			requireAIUnavailable(t, sendSoapDraftRequest(t, f, visit.ID, sampleDictation), api.AiFailureReasonFailed)
			requireAIUnavailable(t, sendSummaryRequest(t, f, visit.PatientID), api.AiFailureReasonFailed)
		})
	}
}

func TestAIWithoutEndpointIsNotConnected(t *testing.T) {
	t.Parallel()
	f := apptest.NewServer(t, func(config *app.Config) { config.AI.BaseURL = "" }).AddFacility(t)
	requireAIUnavailable(t, sendSoapDraftRequest(t, f, createWardVisit(t, f).ID, sampleDictation), api.AiFailureReasonNotConnected)
}

func TestDictationBeyondTheContextIsNotSent(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	requireAIUnavailable(t, sendSoapDraftRequest(t, f, createWardVisit(t, f).ID, strings.Repeat("batuk ", 1500)), api.AiFailureReasonInputTooLong)

	require.Empty(t, f.Server.Fakes.AI.GetLastRequest())
}

func TestFailedAIRequestsAreAudited(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	require.NoError(t, f.Server.Fakes.AI.SetMode(fake.AIModeEmptyChoices))

	sendSoapDraftRequest(t, f, visit.ID, sampleDictation)
	sendSummaryRequest(t, f, visit.PatientID)

	require.Subset(t, f.ListAuditActions(t, visit.PatientID), []string{"ai.draft", "ai.summary"})
}

func TestSummaryPointsLinkToVisitsOfThePatient(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	earlierVisit := f.CreateVisit(t, api.UnitKindOutpatient)
	signDiagnosis(t, f, earlierVisit, "A91", "Dengue")
	f.FinishVisit(t, earlierVisit.ID)
	laterVisit := f.OpenVisit(t, earlierVisit.PatientID, api.UnitKindInpatient)
	signDiagnosis(t, f, laterVisit, "A01.0", "Typhoid")
	signDiagnosis(t, f, createWardVisit(t, f), "I10", "Another patient's diagnosis")

	summary := apptest.Decode[api.HistorySummary](t, sendSummaryRequest(t, f, laterVisit.PatientID))

	require.False(t, summary.Partial)
	require.Len(t, summary.Points, 2)
	require.Contains(t, summary.Points[0].Text, "Typhoid")
	require.Contains(t, summary.Points[1].Text, "Dengue")
	require.Equal(t, []uuid.UUID{laterVisit.ID, earlierVisit.ID}, []uuid.UUID{summary.Points[0].VisitID, summary.Points[1].VisitID})
}

func TestSummaryThatCitesAnUnknownVisitIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	require.NoError(t, f.Server.Fakes.AI.SetMode(fake.AIModeUnknownVisit))

	requireAIUnavailable(t, sendSummaryRequest(t, f, visit.PatientID), api.AiFailureReasonFailed)
}

func TestSummaryReadsNoDraft(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.SaveDraft(t, apptest.BuildEncounterInput(visit.ID))

	require.Empty(t, apptest.Decode[api.HistorySummary](t, sendSummaryRequest(t, f, visit.PatientID)).Points)
	require.Empty(t, f.Server.Fakes.AI.GetLastRequest())
}

func TestSummaryOfLongRecordIsPartialAndKeepsOldDiagnoses(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	signDiagnosis(t, f, visit, "A91", "Dengue")
	for range 8 {
		note := apptest.BuildEncounterInput(visit.ID)
		note.Subjective = strings.Repeat("batuk ", 150)
		f.SignNote(t, note)
	}

	require.True(t, apptest.Decode[api.HistorySummary](t, sendSummaryRequest(t, f, visit.PatientID)).Partial)
	require.Contains(t, f.Server.Fakes.AI.GetLastRequest(), "Dengue")
}
