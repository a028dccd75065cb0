package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func init() {
	adminOnly, clerkOnly := []api.Role{api.RoleAdmin}, []api.Role{api.RoleClerk}

	registerAccessCases(map[string]accessCase{
		"getFacilitySetup": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/facility", privateID: f.ID}
		}},
		"updateFacility": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/facility", body: buildFacilityDetails(), privateID: f.ID}
		}},
		"setModuleEnabled": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/facility/modules/ai", body: api.ModuleInput{}, privateID: f.ID}
		}},
		"createUnit": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/units", body: buildWardInput("Mawar"), privateID: f.ID}
		}},
		"updateUnit": {roles: adminOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/units/" + createWard(t, f).ID.String(), body: api.NameAndActiveInput{Name: "Anggrek"}}
		}},
		"deleteUnit": {roles: adminOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodDelete, path: "/units/" + createWard(t, f).ID.String()}
		}},
		"createBeds": {roles: adminOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/beds", body: buildBedBatch(createWard(t, f).ID, "1")}
		}},
		"updateBed": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/beds/" + f.BedIDs[0].String(), body: api.NameAndActiveInput{Name: "VIP"}}
		}},
		"deleteBed": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodDelete, path: "/beds/" + f.BedIDs[0].String()}
		}},
		"listMembers": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/members", privateID: f.Nurse.ID}
		}},
		"inviteMember": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			input := buildInvitation("sari@mail.example", api.RoleNurse)
			input.UnitIds = []uuid.UUID{f.UnitIDs[api.UnitKindInpatient]}
			return accessRequest{method: http.MethodPost, path: "/members", body: input}
		}},
		"updateMember": {roles: adminOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/members/" + f.Nurse.ID.String(), body: buildMemberInput(true, api.RoleNurse)}
		}},
		"listAuditEntries": {roles: adminOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/audit-entries?mrn=1", privateID: f.CreatePatient(t, "Kartini").ID}
		}},

		"createUnidentifiedPatient": {roles: clerkOnly, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/unidentified-patients", body: buildUnidentifiedInput(), privateID: f.ID}
		}},
		"updatePatient": {roles: clerkOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			input := apptest.BuildPatientInput("Kartini")
			registerPatient(t, f, input)
			return accessRequest{method: http.MethodPut, path: "/patients/" + input.ID.String(), body: input}
		}},
		"getRegistration": {roles: clinicianClerkRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/patients/" + createWardVisit(t, f).PatientID.String() + "/registration"}
		}},
		"mergePatients": {roles: clerkOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			input := api.PatientMergeInput{ID: uuid.New(), SourceID: f.CreatePatient(t, "Kartini").ID, TargetID: f.CreatePatient(t, "Kartini").ID}
			return accessRequest{method: http.MethodPost, path: "/patient-merges", body: input}
		}},
		"undoPatientMerge": {roles: clerkOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			mergeID := mergePatients(t, f, f.CreatePatient(t, "Kartini").ID, f.CreatePatient(t, "Kartini").ID)
			return accessRequest{method: http.MethodPost, path: "/patient-merges/" + mergeID.String() + "/undo"}
		}},
		"listVisits": {roles: clerkOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/visits", privateID: createWardVisit(t, f).ID}
		}},
		"moveVisit": {roles: clinicianClerkRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/visits/" + createWardVisit(t, f).ID.String() + "/moves", body: buildWardMove(f, 5)}
		}},
		"cancelVisit": {roles: clerkOnly, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/visits/" + createWardVisit(t, f).ID.String() + "/cancel", body: api.ReasonInput{Reason: "Left"}}
		}},
	})
}
