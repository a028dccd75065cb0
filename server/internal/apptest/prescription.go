package apptest

import (
	"testing"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

// BuildItemLine returns a prescription line for qty units of itemID.
func BuildItemLine(itemID uuid.UUID, qty int) api.PrescriptionLineInput {
	return api.PrescriptionLineInput{ItemID: &itemID, Qty: qty, Dose: "1 tablet", Frequency: "3 times a day", Days: 5}
}

// BuildFreeTextLine returns a prescription line for a medicine that is not an item.
func BuildFreeTextLine(name string) api.PrescriptionLineInput {
	return api.PrescriptionLineInput{Name: &name, Qty: 15, Dose: "1 tablet", Frequency: "3 times a day", Days: 5}
}

// BuildPrescriptionInput returns a new prescription of visitID.
func BuildPrescriptionInput(visitID uuid.UUID, lines ...api.PrescriptionLineInput) api.PrescriptionInput {
	return api.PrescriptionInput{ID: uuid.New(), VisitID: visitID, Items: lines}
}

// SavePrescriptionDraft saves lines as a new draft of the doctor.
func (f *Facility) SavePrescriptionDraft(t *testing.T, visitID uuid.UUID, lines ...api.PrescriptionLineInput) api.Prescription {
	t.Helper()
	return Put[api.Prescription](t, f.Doctor, "/prescriptions/"+uuid.NewString(), api.PrescriptionDraftInput{VisitID: visitID, Items: lines})
}

// SubmitPrescription submits lines as the doctor.
func (f *Facility) SubmitPrescription(t *testing.T, visitID uuid.UUID, lines ...api.PrescriptionLineInput) api.Prescription {
	t.Helper()
	return Post[api.Prescription](t, f.Doctor, "/prescriptions", BuildPrescriptionInput(visitID, lines...))
}
