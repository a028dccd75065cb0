package httpapi_test

import (
	"net/http"
	"testing"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/apptest"
)

func init() {
	syncRoles, syncModules := []api.Role{api.RoleClerk, api.RoleAdmin}, []api.Module{api.ModuleNationalSync, api.ModuleInsurance}
	settingsRoles, settingsModules := []api.Role{api.RoleAdmin}, []api.Module{api.ModuleNationalSync}
	closeVisit := func(t *testing.T, f *apptest.Facility) api.Visit {
		return f.Connect(t).CloseDocumentedVisit(t, api.UnitKindOutpatient)
	}

	registerAccessCases(map[string]accessCase{
		"listSyncJobs": {roles: syncRoles, modules: syncModules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/sync-jobs?visit=" + closeVisit(t, f).ID.String()}
		}},
		"listSyncVisits": {roles: syncRoles, modules: syncModules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/sync-visits?status=queued", privateID: closeVisit(t, f).ID}
		}},
		"retrySyncJob": {roles: syncRoles, modules: syncModules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			job := f.GetSyncJob(t, closeVisit(t, f).ID, api.SyncResourceTypeEncounter)
			return accessRequest{method: http.MethodPost, path: "/sync-jobs/" + job.ID.String() + "/retry"}
		}},
		"retryAllSyncJobs": {roles: syncRoles, modules: syncModules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/sync-jobs/retry-all", body: api.SyncRetryInput{VisitID: new(closeVisit(t, f).ID)}}
		}},

		"getNationalSettings": {roles: settingsRoles, modules: settingsModules, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/national/settings", privateID: f.Doctor.ID}
		}},
		"saveNationalCredentials": {roles: settingsRoles, modules: settingsModules, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/national/credentials", body: satusehat.BuildCredentials("100099002"), privateID: f.ID}
		}},
		"deleteNationalCredentials": {roles: settingsRoles, modules: settingsModules, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodDelete, path: "/national/credentials", privateID: f.ID}
		}},
		"testNationalConnection": {roles: settingsRoles, modules: settingsModules, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/national/connection-test", privateID: f.ID}
		}},
		"setClinicianNationalId": {roles: settingsRoles, modules: settingsModules, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			body := api.ClinicianNationalIDInput{NationalID: "9901021503800001"}
			return accessRequest{method: http.MethodPut, path: "/national/clinicians/" + f.Doctor.ID.String(), body: body}
		}},
	})
}
