package apptest

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

// LinkedPatient is a patient record and the signed-in client of the account that is linked to it.
type LinkedPatient struct {
	*Client
	PatientID uuid.UUID
}

// BuildAccountLinkInput returns a valid link to email.
func BuildAccountLinkInput(email string) api.AccountLinkInput {
	return api.AccountLinkInput{ID: uuid.New(), Email: email, EmailConfirmation: email, Language: api.LanguageEn}
}

// LinkAccount links email to patientID as the clerk, and signs that account in.
func (f *Facility) LinkAccount(t *testing.T, patientID uuid.UUID, email string) LinkedPatient {
	t.Helper()
	Post[api.PatientAccount](t, f.Clerk, "/patients/"+patientID.String()+"/account-link", BuildAccountLinkInput(email))
	return LinkedPatient{Client: f.Server.SignIn(t, email), PatientID: patientID}
}

// CreateLinkedPatient registers an adult and links a new email to them.
func (f *Facility) CreateLinkedPatient(t *testing.T) LinkedPatient {
	t.Helper()
	return f.LinkAccount(t, f.CreatePatient(t, "Putri Lestari").ID, uuid.NewString()+"@mail.example")
}

// BuildConsultInput returns a booking of 15 minutes that starts at slotAt.
func (f *Facility) BuildConsultInput(patientID uuid.UUID, slotAt time.Time) api.ConsultInput {
	return api.ConsultInput{
		ID: uuid.New(), PatientID: patientID, UnitID: f.UnitIDs[api.UnitKindOutpatient], SlotAt: slotAt.Truncate(time.Second), DurationMinutes: 15,
	}
}

// BookConsult books a consult of 15 minutes that starts after delay, as the doctor.
func (f *Facility) BookConsult(t *testing.T, patientID uuid.UUID, delay time.Duration) api.Consult {
	t.Helper()
	return Post[api.Consult](t, f.Doctor, "/consults", f.BuildConsultInput(patientID, f.Server.Clock.Now().Add(delay)))
}

// StartConsult books a consult for now and starts it, as the doctor.
func (f *Facility) StartConsult(t *testing.T, patientID uuid.UUID) api.Consult {
	t.Helper()
	return Post[api.Consult](t, f.Doctor, "/consults/"+f.BookConsult(t, patientID, 0).ID.String()+"/start", nil)
}
