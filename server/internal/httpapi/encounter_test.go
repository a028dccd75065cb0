package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func sendDraft(t *testing.T, client *apptest.Client, encounterID uuid.UUID, input api.EncounterInput) apptest.Response {
	return client.Send(t, http.MethodPut, "/encounters/"+encounterID.String(), input)
}

func sendSignature(t *testing.T, client *apptest.Client, encounterID uuid.UUID, version int) apptest.Response {
	return client.Send(t, http.MethodPost, "/encounters/"+encounterID.String()+"/sign", api.SignatureInput{Version: version})
}

func TestSavingSignedEncounterIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildEncounterInput(createWardVisit(t, f).ID)
	note := f.SignNote(t, input)

	input.Version = 2
	sendDraft(t, f.Doctor, note.ID, input).RequireError(t, http.StatusConflict, "encounterSigned")
}

func TestDatabaseRefusesChangesToSignedEncounter(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.SignNote(t, apptest.BuildEncounterInput(createWardVisit(t, f).ID))

	for _, statement := range []string{
		"UPDATE encounters SET plan = 'changed'",
		"UPDATE encounters SET status = 'draft', signed_at = NULL",
		"DELETE FROM encounters",
		"UPDATE diagnoses SET icd10 = 'A91'",
		"DELETE FROM procedures",
		"INSERT INTO diagnoses SELECT facility_id, gen_random_uuid(), id, 1, 'A91', 'Dengue', false FROM encounters",
		"TRUNCATE diagnoses",
	} {
		_, err := f.Server.Pool.Exec(t.Context(), statement)
		require.ErrorContains(t, err, "HM001", statement)
	}
}

func TestSignatureRacingSaveSignsOnlyTheVersionSeen(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)

	for range 20 {
		input := apptest.BuildEncounterInput(visit.ID)
		draft := f.SaveDraft(t, input)
		input.Version, input.Plan = 2, "late text"
		responses := apptest.RunConcurrently(2, func(index int) apptest.Response {
			if index == 0 {
				return sendSignature(t, f.Doctor, draft.ID, 1)
			}
			return sendDraft(t, f.Doctor, draft.ID, input)
		})
		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apptest.CountStatuses(responses))
	}
	for _, note := range f.GetChart(t, visit.PatientID).Items[0].Encounters {
		require.Equal(t, note.Status == api.EncounterStatusDraft, note.Plan == "late text")
	}
}

func TestRepeatedSignatureKeepsItsTime(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	note := f.SignNote(t, apptest.BuildEncounterInput(createWardVisit(t, f).ID))

	require.Equal(t, note.SignedAt, apptest.Decode[api.Encounter](t, sendSignature(t, f.Doctor, note.ID, 1)).SignedAt)
}

func TestSigningAnotherVersionIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendSignature(t, f.Doctor, createWardDraft(t, f).ID, 2).RequireError(t, http.StatusConflict, "encounterChanged")
}

func TestEmptyEncounterCannotBeSigned(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	draft := f.SaveDraft(t, api.EncounterInput{VisitID: createWardVisit(t, f).ID, EditSessionID: uuid.New(), Version: 1, Plan: " \n"})

	sendSignature(t, f.Doctor, draft.ID, 1).RequireError(t, http.StatusConflict, "encounterEmpty")
}

func TestSameEditSessionContinuesAfterLostResponse(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildEncounterInput(createWardVisit(t, f).ID)
	draft := f.SaveDraft(t, input)

	input.Version, input.Plan = 5, "newer text"

	require.Equal(t, "newer text", apptest.Decode[api.Encounter](t, sendDraft(t, f.Doctor, draft.ID, input)).Plan)
}

func TestDelayedOlderSaveChangesNothing(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildEncounterInput(createWardVisit(t, f).ID)
	input.Version, input.Plan = 5, "newer text"
	draft := f.SaveDraft(t, input)

	input.Version, input.Plan = 4, "older text"

	require.Equal(t, "newer text", apptest.Decode[api.Encounter](t, sendDraft(t, f.Doctor, draft.ID, input)).Plan)
}

func TestSaveFromStaleVersionOnAnotherDeviceIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildEncounterInput(createWardVisit(t, f).ID)
	input.Version = 3
	draft := f.SaveDraft(t, input)

	input.EditSessionID, input.BaseVersion, input.Version = uuid.New(), 2, 9

	sendDraft(t, f.Doctor, draft.ID, input).RequireError(t, http.StatusConflict, "encounterChanged")
}

func TestDraftIsHiddenFromOtherClinicians(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	draft := createWardDraft(t, f)

	require.Empty(t, apptest.Get[api.Chart](t, f.Nurse, "/visits/"+draft.VisitID.String()+"/record").Items[0].Encounters)
}

func TestOnlyTheAuthorSigns(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendSignature(t, f.AddClient(t, api.RoleDoctor), createWardDraft(t, f).ID, 1).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestNurseCannotRecordDiagnoses(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendDraft(t, f.Nurse, uuid.New(), apptest.BuildEncounterInput(createWardVisit(t, f).ID)).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestAddendumCanBeSignedAfterTheVisitCloses(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModuleBilling)
	visit := createWardVisit(t, f)
	original := f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	f.FinishVisit(t, visit.ID)

	addendum := f.SignNote(t, api.EncounterInput{VisitID: visit.ID, AddendumToID: &original.ID, EditSessionID: uuid.New(), Version: 1, Objective: "Right, not left"})

	require.Equal(t, &original.ID, addendum.AddendumToID)
}

func TestAddendumToDraftIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	draft := createWardDraft(t, f)
	input := apptest.BuildEncounterInput(draft.VisitID)
	input.AddendumToID = &draft.ID

	sendDraft(t, f.Doctor, uuid.New(), input).RequireFieldError(t, "addendumToId", "invalid")
}

func TestSignedEncounterCannotBeDiscarded(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	note := f.SignNote(t, apptest.BuildEncounterInput(createWardVisit(t, f).ID))

	f.Doctor.Send(t, http.MethodDelete, "/encounters/"+note.ID.String(), nil).RequireError(t, http.StatusConflict, "encounterSigned")
}
