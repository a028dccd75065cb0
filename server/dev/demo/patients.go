package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
)

var streets = []string{"Jl. Kenanga", "Jl. Diponegoro", "Jl. Merpati", "Jl. Cempaka", "Jl. Pahlawan"}

func (l *loader) loadPatients(ctx context.Context) error {
	secondDoctor, err := l.facility.AddMember(ctx, "lina", "dr. Lina Marpaung", []api.Role{api.RoleDoctor}, l.getUnitID(api.UnitKindOutpatient))
	if err != nil {
		return err
	}
	for index, person := range slices.Concat(listFormerPatients(), featuredPeople) {
		doctor := l.getActor(api.RoleDoctor)
		if index%4 == 1 {
			doctor = secondDoctor.Actor
		}
		l.clock.Set(l.now.Add(-person.visits[0].openedAgo))
		patient, err := l.registerPatient(ctx, person, index)
		if err != nil {
			return fmt.Errorf("register patient %d: %w", index, err)
		}
		for _, plan := range person.visits {
			if err := l.loadVisit(ctx, patient, doctor, plan); err != nil {
				return fmt.Errorf("load visit of patient %d: %w", index, err)
			}
		}
	}
	return nil
}

func (l *loader) registerPatient(ctx context.Context, person person, index int) (api.Patient, error) {
	clerk, nurse := l.getActor(api.RoleClerk), l.getActor(api.RoleNurse)
	birthDate := clerk.LocalDate(l.now).AddDate(-person.ageYears, 0, -1-l.random.IntN(300))
	patient, err := l.app.Patients.CreatePatient(ctx, clerk, api.PatientInput{
		ID: uuid.New(), Name: person.name, Sex: person.sex, BirthDate: types.Date{Time: birthDate},
		// Province code 99 does not exist, so these national IDs belong to nobody.
		NationalID:  new(fmt.Sprintf("990101%s%04d", birthDate.Format("020106"), index+1)),
		InsuranceNo: new(fmt.Sprintf("00099%08d", index+1)),
		Phone:       new(fmt.Sprintf("0800 5550 %04d", index+1)),
		Address:     new(fmt.Sprintf("%s No. %d, Sleman", streets[index%len(streets)], 1+l.random.IntN(90))),
	})
	switch {
	case err != nil:
	case person.allergy != "":
		_, err = l.app.Patients.AddAllergy(ctx, nurse, patient.ID, api.AllergyInput{
			ID: uuid.New(), Substance: person.allergy, Reaction: new("Rash and swollen lips"), Severity: api.AllergySeveritySevere,
		})
	case len(person.visits[0].readings) > 0:
		_, err = l.app.Patients.ConfirmNoKnownAllergies(ctx, nurse, patient.ID)
	}
	return patient, err
}

func (l *loader) loadVisit(ctx context.Context, patient api.Patient, doctor access.Actor, plan visitPlan) error {
	openedAt := l.now.Add(-plan.openedAgo)
	input := api.VisitInput{ID: uuid.New(), PatientID: patient.ID, UnitID: l.getUnitID(plan.unitKind), Payer: api.PayerGeneral, DoctorID: &doctor.UserID}
	if plan.unitKind == api.UnitKindInpatient {
		input.BedID = &l.facility.BedIDs[plan.bedIndex]
	}
	l.clock.Set(openedAt)
	created, err := l.app.Visits.CreateVisit(ctx, l.getActor(api.RoleClerk), input)
	if err != nil {
		return err
	}
	visit := demoVisit{Visit: created, patient: patient, doctor: doctor, condition: plan.condition}
	if plan.duration > 0 {
		visit.finishesAt = openedAt.Add(plan.duration)
	}
	l.visits = append(l.visits, visit)

	for index, reading := range plan.readings {
		l.clock.Set(l.now.Add(-reading.takenAgo))
		vitals := api.VitalSignInput{
			ID: uuid.New(), VisitID: visit.ID, Consciousness: new(api.ConsciousnessAlert),
			Rr: &reading.rr, Spo2: &reading.spo2, Sbp: &reading.sbp, Dbp: new(reading.sbp * 5 / 8), Hr: &reading.hr, TempC: &reading.tempC,
		}
		if index == 0 {
			vitals.WeightKg = new(float64(min(openedAt.Year()-patient.BirthDate.Year(), 18)*3 + len(patient.Name)%12))
		}
		if _, err := l.app.Vitals.RecordVitals(ctx, l.getActor(api.RoleNurse), vitals); err != nil {
			return err
		}
	}
	if plan.condition.icd10 == "" {
		return nil
	}
	l.clock.Set(openedAt.Add(20 * time.Minute))
	return l.signNote(ctx, visit)
}

func (l *loader) signNote(ctx context.Context, visit demoVisit) error {
	content := visit.condition
	note, err := l.app.Encounters.SaveEncounter(ctx, visit.doctor, uuid.New(), api.EncounterInput{
		VisitID: visit.ID, EditSessionID: uuid.New(), Version: 1,
		Complaint: content.complaint, Subjective: content.subjective, Objective: content.objective,
		Assessment: content.assessment, Plan: content.plan, Procedures: content.procedures,
		Diagnoses: append([]api.Diagnosis{{Icd10: content.icd10, Text: content.diagnosis, Primary: true}}, content.otherDiagnoses...),
	})
	if err != nil {
		return err
	}
	_, err = l.app.Encounters.SignEncounter(ctx, visit.doctor, note.ID, note.Version)
	return err
}
