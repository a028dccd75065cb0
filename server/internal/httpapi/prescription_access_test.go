package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func init() {
	prescriberRoles := []api.Role{api.RoleDoctor}
	line := apptest.BuildFreeTextLine("Paracetamol 500 mg")

	registerAccessCases(map[string]accessCase{
		"submitPrescription": {roles: prescriberRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/prescriptions", body: apptest.BuildPrescriptionInput(createWardVisit(t, f).ID, line)}
		}},
		"savePrescriptionDraft": {roles: prescriberRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			input := api.PrescriptionDraftInput{VisitID: createWardVisit(t, f).ID, Items: []api.PrescriptionLineInput{line}}
			return accessRequest{method: http.MethodPut, path: buildPrescriptionPath(uuid.New(), ""), body: input}
		}},
		"discardPrescriptionDraft": {roles: prescriberRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodDelete, path: buildPrescriptionPath(f.SavePrescriptionDraft(t, createWardVisit(t, f).ID, line).ID, "")}
		}},
		"cancelPrescription": {roles: prescriberRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			submitted := f.SubmitPrescription(t, createWardVisit(t, f).ID, line)
			return accessRequest{method: http.MethodPost, path: buildPrescriptionPath(submitted.ID, "/cancel"), body: api.ReasonInput{Reason: "Wrong dose"}}
		}},
		"getPrescription": {roles: []api.Role{api.RoleDoctor, api.RoleNurse, api.RolePharmacist}, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: buildPrescriptionPath(f.SubmitPrescription(t, createWardVisit(t, f).ID, line).ID, "")}
		}},
	})
}

func buildPrescriptionPath(prescriptionID uuid.UUID, suffix string) string {
	return "/prescriptions/" + prescriptionID.String() + suffix
}
