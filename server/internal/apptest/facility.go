package apptest

import (
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fixture"
	"selasar.id/server/internal/facility"
	"selasar.id/server/internal/store"
)

// Facility is a staffed hospital with a client for each role.
type Facility struct {
	*fixture.Facility
	Server *Server

	Doctor, Nurse, Clerk, Pharmacist, LabStaff, Cashier, Admin *Client

	usedBedCount int
}

// NewFacility returns a Facility on a new Server.
func NewFacility(t *testing.T) *Facility {
	t.Helper()
	return NewServer(t).AddFacility(t)
}

func newFacility(server *Server, created *fixture.Facility) *Facility {
	f := &Facility{Facility: created, Server: server}
	f.Doctor, f.Nurse, f.Clerk = f.GetClient(api.RoleDoctor), f.GetClient(api.RoleNurse), f.GetClient(api.RoleClerk)
	f.Pharmacist, f.LabStaff = f.GetClient(api.RolePharmacist), f.GetClient(api.RoleLabStaff)
	f.Cashier, f.Admin = f.GetClient(api.RoleCashier), f.GetClient(api.RoleAdmin)
	return f
}

// GetClient returns the client of the member with role.
func (f *Facility) GetClient(role api.Role) *Client {
	return &Client{handler: f.Server.Handler, Member: f.Members[role]}
}

// AddClient adds another member with role and returns their client.
func (f *Facility) AddClient(t *testing.T, role api.Role, unitIDs ...uuid.UUID) *Client {
	t.Helper()
	member, err := f.AddMember(t.Context(), uuid.NewString(), "Second "+string(role), []api.Role{role}, unitIDs...)
	require.NoError(t, err)
	return &Client{handler: f.Server.Handler, Member: member}
}

// DisableModules enables every module except modules.
func (f *Facility) DisableModules(t *testing.T, modules ...api.Module) {
	t.Helper()
	enabled := slices.DeleteFunc(slices.Clone(facility.AllModules), func(module api.Module) bool { return slices.Contains(modules, module) })
	require.NoError(t, store.New(f.Server.Pool).SetEnabledModules(t.Context(), store.SetEnabledModulesParams{ID: f.ID, EnabledModules: enabled}))
}

// ListAuditActions returns the actions audited for patientID, in the order of their times.
func (f *Facility) ListAuditActions(t *testing.T, patientID uuid.UUID) []string {
	t.Helper()
	rows, err := f.Server.Pool.Query(t.Context(), "SELECT action FROM audit_entries WHERE facility_id = $1 AND patient_id = $2 ORDER BY at, id", f.ID, patientID)
	require.NoError(t, err)
	actions, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return actions
}

var patientCount atomic.Int64

// BuildPatientInput returns a valid adult. Each call gives another birth date, so that no two look like duplicates.
func BuildPatientInput(name string) api.PatientInput {
	birthDate := time.Date(1960, time.January, int(patientCount.Add(1)), 0, 0, 0, 0, time.UTC)
	return api.PatientInput{ID: uuid.New(), Name: name, Sex: api.SexFemale, BirthDate: types.Date{Time: birthDate}}
}

// CreatePatient registers an adult.
func (f *Facility) CreatePatient(t *testing.T, name string) api.Patient {
	t.Helper()
	return Post[api.Patient](t, f.Clerk, "/patients", BuildPatientInput(name))
}

// BuildVisitInput returns a valid general visit with the facility's doctor, in an unused bed if kind is inpatient.
func (f *Facility) BuildVisitInput(patientID uuid.UUID, kind api.UnitKind) api.VisitInput {
	input := api.VisitInput{ID: uuid.New(), PatientID: patientID, UnitID: f.UnitIDs[kind], Payer: api.PayerGeneral, DoctorID: &f.Doctor.ID}
	if kind == api.UnitKindInpatient {
		input.BedID = &f.BedIDs[f.usedBedCount]
		f.usedBedCount++
	}
	return input
}

// OpenVisit opens a visit for patientID in the unit of kind.
func (f *Facility) OpenVisit(t *testing.T, patientID uuid.UUID, kind api.UnitKind) api.Visit {
	t.Helper()
	return Post[api.Visit](t, f.Clerk, "/visits", f.BuildVisitInput(patientID, kind))
}

// CreateVisit registers a patient and opens a visit in the unit of kind.
func (f *Facility) CreateVisit(t *testing.T, kind api.UnitKind) api.Visit {
	t.Helper()
	return f.OpenVisit(t, f.CreatePatient(t, "Siti Rahmawati").ID, kind)
}

// FinishVisit finishes a visit with the outcome home.
func (f *Facility) FinishVisit(t *testing.T, visitID uuid.UUID) api.Visit {
	t.Helper()
	return Post[api.Visit](t, f.Doctor, "/visits/"+visitID.String()+"/finish", api.FinishVisitInput{Outcome: api.VisitOutcomeHome})
}
