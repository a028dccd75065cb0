package apptest

import (
	"testing"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

// BuildNormalVitals returns a reading that scores 0.
func BuildNormalVitals(visitID uuid.UUID) api.VitalSignInput {
	return api.VitalSignInput{
		ID: uuid.New(), VisitID: visitID, Consciousness: new(api.ConsciousnessAlert),
		Rr: new(16), Spo2: new(98), Sbp: new(120), Hr: new(70), TempC: new(37.0),
	}
}

// BuildHighVitals returns a reading that scores 8.
func BuildHighVitals(visitID uuid.UUID) api.VitalSignInput {
	return api.VitalSignInput{
		ID: uuid.New(), VisitID: visitID, Consciousness: new(api.ConsciousnessAlert),
		Rr: new(26), Spo2: new(95), Sbp: new(105), Hr: new(115), TempC: new(38.5),
	}
}

// RecordVitals records input as the nurse.
func (f *Facility) RecordVitals(t *testing.T, input api.VitalSignInput) api.VitalSign {
	t.Helper()
	return Post[api.VitalSign](t, f.Nurse, "/vitals", input)
}

// BuildEncounterInput returns the first version of a note with one diagnosis and one procedure.
func BuildEncounterInput(visitID uuid.UUID) api.EncounterInput {
	return api.EncounterInput{
		VisitID: visitID, EditSessionID: uuid.New(), Version: 1,
		Complaint: "Demam 3 hari", Subjective: "Batuk berdahak", Objective: "Ronki basal kanan", Assessment: "Pneumonia", Plan: "Antibiotik",
		Diagnoses:  []api.Diagnosis{{Icd10: "J18.9", Text: "Pneumonia", Primary: true}},
		Procedures: []api.Procedure{{Icd9Cm: "87.44", Text: "Chest X-ray"}},
	}
}

// BuildPneumoniaWithdrawal returns a note that only withdraws the diagnosis of BuildEncounterInput.
func BuildPneumoniaWithdrawal(visitID uuid.UUID) api.EncounterInput {
	return api.EncounterInput{VisitID: visitID, EditSessionID: uuid.New(), Version: 1, WithdrawnIcd10Codes: []string{"J18.9"}}
}

// SaveDraft saves input as a new draft of the doctor.
func (f *Facility) SaveDraft(t *testing.T, input api.EncounterInput) api.Encounter {
	t.Helper()
	return Put[api.Encounter](t, f.Doctor, "/encounters/"+uuid.NewString(), input)
}

// SignNote saves and signs input as the doctor.
func (f *Facility) SignNote(t *testing.T, input api.EncounterInput) api.Encounter {
	t.Helper()
	draft := f.SaveDraft(t, input)
	return Post[api.Encounter](t, f.Doctor, "/encounters/"+draft.ID.String()+"/sign", api.SignatureInput{Version: draft.Version})
}

// GetChart returns the first page of a chart, as the doctor.
func (f *Facility) GetChart(t *testing.T, patientID uuid.UUID) api.Chart {
	t.Helper()
	return Get[api.Chart](t, f.Doctor, "/patients/"+patientID.String()+"/history")
}
