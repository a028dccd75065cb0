package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func buildFacilityDetails() api.FacilityDetailsInput {
	return api.FacilityDetailsInput{Name: "RS Sentosa", Type: api.FacilityTypeHospital, TimeZone: api.TimeZoneWIB}
}

// createClinic creates a clinic from a new account, and returns the client of its admin.
func createClinic(t *testing.T, server *apptest.Server) *apptest.Client {
	input := api.FacilityInput{ID: uuid.New(), Name: "Klinik Sehat", Type: api.FacilityTypeClinic, TimeZone: api.TimeZoneWITA, AdminName: "Ibu Ani"}
	apptest.Post[api.Facility](t, server.SignIn(t, "ani@mail.example"), "/facilities", input)
	return server.SignIn(t, "ani@mail.example")
}

func sendModuleToggle(t *testing.T, f *apptest.Facility, module api.Module, enabled bool) apptest.Response {
	return f.Admin.Send(t, http.MethodPut, "/facility/modules/"+string(module), api.ModuleInput{Enabled: enabled})
}

func getFacilitySetup(t *testing.T, admin *apptest.Client) api.FacilitySetup {
	return apptest.Get[api.FacilitySetup](t, admin, "/facility")
}

func TestCreatorOfFacilityIsItsOnlyMemberAndAdmin(t *testing.T) {
	t.Parallel()
	admin := createClinic(t, apptest.NewServer(t))

	members := apptest.Get[api.MemberList](t, admin, "/members").Items

	require.Len(t, members, 1)
	require.Equal(t, "Ibu Ani", members[0].DisplayName)
	require.Equal(t, []api.Role{api.RoleAdmin}, members[0].Roles)
}

func TestNewClinicHasTheUsualModules(t *testing.T) {
	t.Parallel()
	home := apptest.Get[api.Home](t, createClinic(t, apptest.NewServer(t)), "/home")

	require.Equal(t, []api.Module{api.ModuleOutpatient, api.ModulePharmacy, api.ModuleBilling}, home.Membership.Facility.EnabledModules)
}

func TestListsOfNewFacilityAreEmpty(t *testing.T) {
	t.Parallel()
	otherFacility := apptest.NewFacility(t)
	raiseVitalsAlert(t, otherFacility)
	admin := createClinic(t, otherFacility.Server)
	apptest.Post[api.Member](t, admin, "/members", buildInvitation("sari@mail.example", api.RoleClerk, api.RoleNurse))
	assistant := otherFacility.Server.SignIn(t, "sari@mail.example")

	for _, path := range []string{"/units", "/doctors", "/patients", "/patients?status=all", "/patients?search=siti", "/visits", "/alerts"} {
		require.Empty(t, apptest.Get[struct{ Items []any }](t, assistant, path).Items, path)
	}
}

func TestChecklistFollowsSetup(t *testing.T) {
	t.Parallel()
	admin := createClinic(t, apptest.NewServer(t))
	require.Contains(t, getFacilitySetup(t, admin).Checklist, api.SetupTask{Step: api.SetupStepUnits})

	apptest.Post[api.Unit](t, admin, "/units", api.UnitInput{ID: uuid.New(), Name: "Poli Umum", Kind: api.UnitKindOutpatient})

	require.Equal(t, []api.SetupTask{{Step: api.SetupStepUnits, Done: true}, {Step: api.SetupStepMembers}, {Step: api.SetupStepPrices}}, getFacilitySetup(t, admin).Checklist)
}

func TestPharmacistWhoRunsAPharmacyAloneNeedsNoOtherMember(t *testing.T) {
	t.Parallel()
	admin := createClinic(t, apptest.NewServer(t))
	details := buildFacilityDetails()
	details.Type = api.FacilityTypePharmacy
	apptest.Put[api.Facility](t, admin, "/facility", details)

	sendMemberUpdate(t, admin, apptest.Get[api.Session](t, admin, "/auth/session").User.ID, buildMemberInput(true, api.RoleAdmin, api.RolePharmacist)).RequireSuccess(t)

	require.Contains(t, getFacilitySetup(t, admin).Checklist, api.SetupTask{Step: api.SetupStepMembers, Done: true})
}

func TestFacilityDetailsReachEveryMember(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildFacilityDetails()
	input.TimeZone, input.NationalOrgID, input.Address = api.TimeZoneWIT, new(" 100026351 "), new(" ")

	apptest.Put[api.Facility](t, f.Admin, "/facility", input)

	updated := apptest.Get[api.Home](t, f.Nurse, "/home").Membership.Facility
	require.Equal(t, api.Facility{
		ID: f.ID, Name: "RS Sentosa", Type: api.FacilityTypeHospital, TimeZone: api.TimeZoneWIT, NationalOrgID: new("100026351"),
		EnabledModules: updated.EnabledModules, CreatedAt: updated.CreatedAt,
	}, updated)
}

func TestModuleToggleAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindEmergency)

	sendModuleToggle(t, f, api.ModuleEmergency, false).RequireSuccess(t)
	f.Clerk.Send(t, http.MethodPost, "/visits", input).RequireError(t, http.StatusForbidden, "moduleDisabled")

	sendModuleToggle(t, f, api.ModuleEmergency, true).RequireSuccess(t)
	f.Clerk.Send(t, http.MethodPost, "/visits", input).RequireSuccess(t)
}

func TestConcurrentModuleTogglesAllApply(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	modules := getFacilitySetup(t, f.Admin).SubscribedModules

	apptest.RunConcurrently(len(modules), func(index int) apptest.Response { return sendModuleToggle(t, f, modules[index], false) })

	require.Empty(t, getFacilitySetup(t, f.Admin).Facility.EnabledModules)
}

func TestReducedSubscriptionDisablesTheOtherModules(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	require.NoError(t, f.Server.Facilities.SetSubscription(t.Context(), f.ID, []api.Module{api.ModuleOutpatient}))

	require.Equal(t, []api.Module{api.ModuleOutpatient}, getFacilitySetup(t, f.Admin).Facility.EnabledModules)
}

func TestModuleOutsideSubscriptionCannotBeEnabled(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	require.NoError(t, f.Server.Facilities.SetSubscription(t.Context(), f.ID, nil))

	sendModuleToggle(t, f, api.ModuleAi, true).RequireError(t, http.StatusConflict, "moduleNotSubscribed")
}

func TestSubscriptionOfUnknownFacilityNamesTheID(t *testing.T) {
	t.Parallel()
	facilityID := uuid.New()

	err := apptest.NewServer(t).Facilities.SetSubscription(t.Context(), facilityID, nil)

	require.EqualError(t, err, "no facility has the ID "+facilityID.String())
}
