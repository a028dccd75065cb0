package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func init() {
	operationsWithoutRole = append(operationsWithoutRole,
		"getHealth", "requestSignInCode", "verifySignInCode", "getSession", "selectFacility", "signOut", "createFacility")

	registerAccessCases(map[string]accessCase{
		"getHome": {roles: allRoles, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/home", privateID: f.ID}
		}},
		"listUnits": {roles: allRoles, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/units", privateID: f.UnitIDs[api.UnitKindLab]}
		}},
		"listBeds": {roles: []api.Role{api.RoleDoctor, api.RoleNurse, api.RoleClerk, api.RoleAdmin}, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/beds?unit=" + f.UnitIDs[api.UnitKindInpatient].String()}
		}},
		"listDoctors": {roles: clinicianClerkRoles, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/doctors", privateID: f.Doctor.ID}
		}},

		"listPatients": {roles: clinicianClerkRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/patients", privateID: createWardVisit(t, f).PatientID}
		}},
		"getPatient": {roles: clinicianClerkRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/patients/" + f.CreatePatient(t, "Kartini").ID.String()}
		}},
		"createPatient": {roles: []api.Role{api.RoleClerk}, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/patients", body: apptest.BuildPatientInput("Kartini"), privateID: f.ID}
		}},
		"createVisit": {roles: []api.Role{api.RoleClerk}, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/visits", body: f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindInpatient)}
		}},
		"finishVisit": {roles: []api.Role{api.RoleDoctor}, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/visits/" + createWardVisit(t, f).ID.String() + "/finish", body: api.FinishVisitInput{Outcome: api.VisitOutcomeHome}}
		}},

		"getPatientHistory": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/patients/" + createWardVisit(t, f).PatientID.String() + "/history"}
		}},
		"getVisitRecord": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/visits/" + createWardVisit(t, f).ID.String() + "/record"}
		}},
		"recordChartOpen": {roles: clinicianClerkRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			input := api.ChartOpenInput{ID: uuid.New(), PatientID: f.CreatePatient(t, "Kartini").ID, OpenedAt: time.Now()}
			return accessRequest{method: http.MethodPost, path: "/chart-opens", body: input}
		}},
		"addAllergy": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/patients/" + f.CreatePatient(t, "Kartini").ID.String() + "/allergies", body: buildAllergyInput()}
		}},
		"confirmNoKnownAllergies": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/patients/" + f.CreatePatient(t, "Kartini").ID.String() + "/no-known-allergies"}
		}},
		"removeAllergy": {roles: []api.Role{api.RolePharmacist, api.RoleDoctor, api.RoleNurse}, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			allergy := reportAllergy(t, f, "Sulfa").Allergies.Items[0]
			return accessRequest{method: http.MethodPost, path: "/allergies/" + allergy.ID.String() + "/remove", body: api.ReasonInput{Reason: "Wrong patient"}}
		}},

		"recordVitals": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/vitals", body: apptest.BuildNormalVitals(createWardVisit(t, f).ID)}
		}},
		"voidVitals": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			reading := f.RecordVitals(t, apptest.BuildNormalVitals(createWardVisit(t, f).ID))
			return accessRequest{method: http.MethodPost, path: "/vitals/" + reading.ID.String() + "/void", body: api.ReasonInput{Reason: "Wrong patient"}}
		}},
		"listVitals": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/visits/" + createWardVisit(t, f).ID.String() + "/vitals"}
		}},
		"setSpo2Scale": {roles: []api.Role{api.RoleDoctor}, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/visits/" + createWardVisit(t, f).ID.String() + "/spo2-scale", body: api.Spo2ScaleInput{Spo2Scale: 2}}
		}},
		"listAlerts": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/alerts", privateID: raiseVitalsAlert(t, f).ID}
		}},
		"respondToAlert": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/alerts/" + raiseVitalsAlert(t, f).ID.String() + "/respond", body: api.AlertResponseInput{Response: "Reviewed"}}
		}},

		"saveEncounter": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/encounters/" + uuid.NewString(), body: apptest.BuildEncounterInput(createWardVisit(t, f).ID)}
		}},
		"discardEncounter": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodDelete, path: "/encounters/" + createWardDraft(t, f).ID.String()}
		}},
		"signEncounter": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/encounters/" + createWardDraft(t, f).ID.String() + "/sign", body: api.SignatureInput{Version: 1}}
		}},
		"listEncounterDrafts": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/encounter-drafts", privateID: createWardDraft(t, f).ID}
		}},
	})
}

func createWardVisit(t *testing.T, f *apptest.Facility) api.Visit {
	return f.CreateVisit(t, api.UnitKindInpatient)
}

func createWardDraft(t *testing.T, f *apptest.Facility) api.Encounter {
	return f.SaveDraft(t, apptest.BuildEncounterInput(createWardVisit(t, f).ID))
}

func buildAllergyInput() api.AllergyInput {
	return api.AllergyInput{ID: uuid.New(), Substance: "Penicillin", Severity: api.AllergySeveritySevere}
}

func addPenicillinAllergy(t *testing.T, f *apptest.Facility, patientID uuid.UUID) api.Allergies {
	return apptest.Post[api.Allergies](t, f.Nurse, "/patients/"+patientID.String()+"/allergies", buildAllergyInput())
}

func listOpenAlerts(t *testing.T, client *apptest.Client) []api.Alert {
	return apptest.Get[api.AlertList](t, client, "/alerts").Items
}

func raiseVitalsAlert(t *testing.T, f *apptest.Facility) api.Alert {
	f.RecordVitals(t, apptest.BuildHighVitals(createWardVisit(t, f).ID))
	return listOpenAlerts(t, f.Doctor)[0]
}
