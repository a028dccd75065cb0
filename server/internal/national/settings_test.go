package national_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/app"
	"selasar.id/server/internal/apptest"
)

func testConnection(t *testing.T, f *apptest.ConnectedFacility) api.NationalConnectionResult {
	t.Helper()
	return apptest.Post[api.NationalConnectionResult](t, f.Admin, "/national/connection-test", nil)
}

func countTokenRequests(f *apptest.ConnectedFacility) int {
	return f.Server.Fakes.National.GetUsage(f.OrganizationID).TokenRequestCount
}

func setClinicianNationalID(t *testing.T, f *apptest.Facility, clinician *apptest.Client, nationalID string) apptest.Response {
	t.Helper()
	return f.Admin.Send(t, http.MethodPut, "/national/clinicians/"+clinician.ID.String(), api.ClinicianNationalIDInput{NationalID: nationalID})
}

func saveChangedCredentials(t *testing.T, f *apptest.ConnectedFacility, change func(*api.NationalCredentialsInput)) apptest.Response {
	t.Helper()
	input := satusehat.BuildCredentials(f.OrganizationID)
	change(&input)
	return f.Admin.Send(t, http.MethodPut, "/national/credentials", input)
}

func TestSettingsNeverReturnTheCredentials(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	credentials := satusehat.BuildCredentials(f.OrganizationID)

	response := f.Admin.Send(t, http.MethodGet, "/national/settings", nil)

	require.True(t, apptest.Decode[api.NationalSettings](t, response).HasCredentials)
	require.NotContains(t, string(response.Body), credentials.ClientID)
	require.NotContains(t, string(response.Body), credentials.ClientSecret)
}

func TestPastedCredentialsAreTrimmed(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)

	saveChangedCredentials(t, f, func(input *api.NationalCredentialsInput) {
		input.OrganizationID, input.ClientID, input.ClientSecret = " "+input.OrganizationID, input.ClientID+" ", input.ClientSecret+"\n"
	}).RequireSuccess(t)

	require.True(t, testConnection(t, f).Connected)
}

func TestMalformedOrganizationIDIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)

	saveChangedCredentials(t, f, func(input *api.NationalCredentialsInput) {
		input.OrganizationID = "Organization/100099001"
	}).RequireFieldError(t, "organizationId", "invalid")
}

func TestConnectionTestDetectsAnotherOrganizationsID(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	saveChangedCredentials(t, f, func(input *api.NationalCredentialsInput) { input.OrganizationID = "100099999" }).RequireSuccess(t)

	require.Equal(t, api.NationalConnectionResult{Reason: new(api.SyncFailureReasonCredentialsRejected)}, testConnection(t, f))
}

func TestRejectedSecretIsNotSentAgainWithinAMinute(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	saveChangedCredentials(t, f, func(input *api.NationalCredentialsInput) { input.ClientSecret = "salah" }).RequireSuccess(t)

	for range 3 {
		require.Equal(t, new(api.SyncFailureReasonCredentialsRejected), testConnection(t, f).Reason)
	}
	require.Equal(t, 1, countTokenRequests(f))

	f.Server.Clock.Advance(time.Minute)
	testConnection(t, f)
	require.Equal(t, 2, countTokenRequests(f))
}

func TestConcurrentRequestsShareOneToken(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)

	apptest.RunConcurrently(8, func(int) apptest.Response { return f.Admin.Send(t, http.MethodPost, "/national/connection-test", nil) })

	require.Equal(t, 1, countTokenRequests(f))
}

func TestTokenIsRenewedAMinuteBeforeItExpires(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	testConnection(t, f)

	f.Server.Clock.Advance(satusehat.TokenLifetime - time.Minute)
	testConnection(t, f)

	require.Equal(t, 2, countTokenRequests(f))
}

func TestServerWithoutAnAddressIsNotConnected(t *testing.T) {
	t.Parallel()
	f := apptest.NewServer(t, func(config *app.Config) { config.National.BaseURL = "" }).AddFacility(t).Connect(t)

	require.Equal(t, api.NationalConnectionResult{Reason: new(api.SyncFailureReasonNotConnected)}, testConnection(t, f))
}

func TestClinicianNationalIDIsStoredWithoutSpaces(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	setClinicianNationalID(t, f, f.Doctor, "9901 0215 0380 0001").RequireSuccess(t)

	require.Contains(t, apptest.Get[api.NationalSettings](t, f.Admin, "/national/settings").Clinicians, api.NationalClinician{
		UserID: f.Doctor.ID, DisplayName: "dr. Arif Hidayat", Roles: []api.Role{api.RoleDoctor}, Active: true, NationalID: new("9901021503800001"),
	})
}

func TestClinicianNationalIDMustHave16Digits(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	setClinicianNationalID(t, f, f.Doctor, "990102150380001").RequireFieldError(t, "nationalId", "digits16")
}

func TestNationalIDOfAnotherActiveMemberIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	setClinicianNationalID(t, f, f.Doctor, "9901021503800001").RequireSuccess(t)

	setClinicianNationalID(t, f, f.Nurse, "9901021503800001").RequireFieldError(t, "nationalId", "duplicate")
	setClinicianNationalID(t, f, f.Doctor, "9901021503800001").RequireSuccess(t)
}

func TestNationalIDOfADeactivatedMemberCanBeReused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	setClinicianNationalID(t, f, f.Nurse, "9901021503800001").RequireSuccess(t)
	apptest.Put[api.Member](t, f.Admin, "/members/"+f.Nurse.ID.String(), api.MemberInput{DisplayName: "Dewi", Roles: f.Nurse.Roles, UnitIds: f.Nurse.UnitIDs})

	setClinicianNationalID(t, f, f.AddClient(t, api.RoleNurse), "9901021503800001").RequireSuccess(t)
}
