package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func listAuditLog(t *testing.T, f *apptest.Facility, query string) []api.AuditEntry {
	return apptest.Get[api.AuditEntryList](t, f.Admin, "/audit-entries?"+query).Items
}

func listAuditLogActions(t *testing.T, f *apptest.Facility, query string) []string {
	return store.ConvertRows(listAuditLog(t, f, query), func(entry api.AuditEntry) string { return entry.Action })
}

func TestAuditEntryNamesUserAndPatient(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patient := f.CreatePatient(t, "Kartini")
	f.GetChart(t, patient.ID)

	entry := listAuditLog(t, f, "")[0]

	require.Equal(t, api.AuditEntry{
		ID: entry.ID, At: entry.At, Action: "chart.open", ResourceID: patient.ID, UserID: f.Doctor.ID,
		UserName: new("dr. Arif Hidayat"), PatientName: new("Kartini"), PatientMrn: new("000001"),
	}, entry)
}

func TestAuditLogFiltersCombine(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.GetChart(t, f.CreatePatient(t, "Kartini").ID)
	f.GetChart(t, f.CreatePatient(t, "Slamet").ID)

	for query, expected := range map[string][]string{
		"mrn=1":                                  {"chart.open", "patient.create"},
		"mrn=99":                                 {},
		"user=" + f.Doctor.ID.String():           {"chart.open", "chart.open", "session.signIn"},
		"mrn=000002&user=" + f.Clerk.ID.String(): {"patient.create"},
	} {
		require.Equal(t, expected, listAuditLogActions(t, f, query), query)
	}
}

func TestAuditLogDatesAreTheFacilitys(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.Server.Clock.Set(time.Date(2026, time.March, 31, 23, 50, 0, 0, zoneWIB))
	patient := f.CreatePatient(t, "Kartini")
	f.Server.Clock.Advance(20 * time.Minute)
	f.GetChart(t, patient.ID)

	require.Equal(t, []string{"patient.create"}, listAuditLogActions(t, f, "mrn=1&from=2026-03-31&to=2026-03-31"))
	require.Equal(t, []string{"chart.open"}, listAuditLogActions(t, f, "mrn=1&from=2026-04-01&to=2026-04-01"))
}

func TestAuditLogRefusesReversedDates(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	f.Admin.Send(t, http.MethodGet, "/audit-entries?from=2026-04-02&to=2026-04-01", nil).RequireFieldError(t, "to", "outOfRange")
}

func TestAuditLogPagesHoldEachEntryOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patient := f.CreatePatient(t, "Kartini")
	for range 59 {
		apptest.Get[api.Patient](t, f.Clerk, "/patients/"+patient.ID.String())
	}

	first := apptest.Get[api.AuditEntryList](t, f.Admin, "/audit-entries?mrn=1")
	second := apptest.Get[api.AuditEntryList](t, f.Admin, "/audit-entries?mrn=1&cursor="+*first.NextCursor)

	require.Len(t, first.Items, 50)
	require.Len(t, second.Items, 10)
	require.Less(t, second.Items[0].ID, first.Items[49].ID)
}

func TestAuditLogOfPatientIncludesMergedRecord(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	mergePatients(t, f, f.CreatePatient(t, "Kartini").ID, f.CreatePatient(t, "Kartini").ID)

	for _, query := range []string{"mrn=1", "mrn=2"} {
		require.Equal(t, []string{"patient.merge", "patient.merge", "patient.create", "patient.create"}, listAuditLogActions(t, f, query))
	}
}

func TestPermissionChangeIsAuditedWithTheNewRoles(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildMemberInput(true, api.RoleCashier, api.RoleClerk)
	input.DisplayName = "Rina Kusuma"

	sendMemberUpdate(t, f.Admin, f.Clerk.ID, input).RequireSuccess(t)

	entry := listAuditLog(t, f, "")[0]
	require.Equal(t, []string{"member.setRoles", "Rina Kusuma", "clerk,cashier"}, []string{entry.Action, *entry.MemberName, *entry.Detail})
}

func TestDatabaseRefusesChangesToAuditLog(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	for _, statement := range []string{"UPDATE audit_entries SET action = 'other'", "DELETE FROM audit_entries", "TRUNCATE audit_entries"} {
		_, err := f.Server.Pool.Exec(t.Context(), statement)
		require.ErrorContains(t, err, "row is immutable", statement)
	}
}

func TestAuditLogOmitsPrefetchesOnlyOnRequest(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	apptest.Get[api.Chart](t, f.Nurse, "/patients/"+f.CreatePatient(t, "Kartini").ID.String()+"/history?prefetch=true")

	for _, query := range []string{"", "mrn=1", "user=" + f.Nurse.ID.String()} {
		require.Contains(t, listAuditLogActions(t, f, query), "chart.prefetch", query)
		require.NotContains(t, listAuditLogActions(t, f, "excludePrefetches=true&"+query), "chart.prefetch", query)
	}
}
