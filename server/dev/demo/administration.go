package demo

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"selasar.id/server/api"
)

// loadAdministration adds the hospital's address, a pending invitation and a former member.
func (l *loader) loadAdministration(ctx context.Context) error {
	admin := l.getActor(api.RoleAdmin)
	setup, err := l.app.Facilities.GetSetup(ctx, admin)
	if err != nil {
		return err
	}
	_, err = l.app.Facilities.UpdateFacility(ctx, admin, api.FacilityDetailsInput{
		Name: setup.Facility.Name, Type: setup.Facility.Type, TimeZone: setup.Facility.TimeZone,
		NationalOrgID: setup.Facility.NationalOrgID, InsuranceProviderCode: setup.Facility.InsuranceProviderCode,
		Address: new("Jl. Kaliurang Km 9, Sleman, DI Yogyakarta"),
	})
	if err != nil {
		return err
	}
	_, err = l.app.Facilities.InviteMember(ctx, admin, api.InvitationInput{
		ID: uuid.New(), Email: "yuni@" + Domain, DisplayName: "Ns. Yuni Astuti",
		Roles: []api.Role{api.RoleNurse, api.RoleClerk}, UnitIds: []uuid.UUID{l.getUnitID(api.UnitKindOutpatient)},
	})
	if err != nil {
		return err
	}
	former := api.MemberInput{DisplayName: "Dimas Saputra", Roles: []api.Role{api.RoleCashier}}
	member, err := l.facility.AddMember(ctx, "dimas", former.DisplayName, former.Roles)
	if err != nil {
		return err
	}
	_, err = l.app.Facilities.UpdateMember(ctx, admin, member.ID, former)
	return err
}

// loadRegistrationDesk adds an unidentified patient who was moved to the ward, and a second record of Budi Santoso
// with a cancelled visit, which is ready to be merged.
func (l *loader) loadRegistrationDesk(ctx context.Context) error {
	clerk, doctorID := l.getActor(api.RoleClerk), l.getActor(api.RoleDoctor).UserID

	l.clock.Set(l.now.Add(-55 * time.Minute))
	unidentified, err := l.app.Patients.CreateUnidentifiedPatient(ctx, clerk, api.UnidentifiedPatientInput{ID: uuid.New(), Sex: male, EstimatedAge: 60})
	if err != nil {
		return err
	}
	visit, err := l.app.Visits.CreateVisit(ctx, clerk, api.VisitInput{
		ID: uuid.New(), PatientID: unidentified.ID, UnitID: l.getUnitID(api.UnitKindEmergency), Payer: api.PayerGeneral,
	})
	if err != nil {
		return err
	}
	l.clock.Advance(40 * time.Minute)
	_, err = l.app.Visits.MoveVisit(ctx, l.getActor(api.RoleNurse), visit.ID, api.VisitMoveInput{
		ID: uuid.New(), UnitID: l.getUnitID(api.UnitKindInpatient), BedID: &l.facility.BedIDs[22], DoctorID: &doctorID,
	})
	if err != nil {
		return err
	}

	duplicate, err := l.app.Patients.CreatePatient(ctx, clerk, api.PatientInput{
		ID: uuid.New(), Name: "Boedi Santosa", Sex: male, BirthDate: types.Date{Time: clerk.LocalDate(l.now).AddDate(-56, 0, 0)},
		BirthDateEstimated: true, AllowDuplicate: true,
	})
	if err != nil {
		return err
	}
	visit, err = l.app.Visits.CreateVisit(ctx, clerk, api.VisitInput{
		ID: uuid.New(), PatientID: duplicate.ID, UnitID: l.getUnitID(api.UnitKindOutpatient), Payer: api.PayerGeneral, DoctorID: &doctorID,
	})
	if err != nil {
		return err
	}
	_, err = l.app.Visits.CancelVisit(ctx, clerk, visit.ID, "Registered twice")
	return err
}
