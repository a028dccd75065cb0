package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func buildInvitation(email string, roles ...api.Role) api.InvitationInput {
	return api.InvitationInput{ID: uuid.New(), Email: email, DisplayName: "Sari", Roles: roles, UnitIds: []uuid.UUID{}}
}

func buildMemberInput(active bool, roles ...api.Role) api.MemberInput {
	return api.MemberInput{DisplayName: "Sari", Roles: roles, UnitIds: []uuid.UUID{}, Active: active}
}

func sendMemberUpdate(t *testing.T, admin *apptest.Client, userID uuid.UUID, input api.MemberInput) apptest.Response {
	return admin.Send(t, http.MethodPut, "/members/"+userID.String(), input)
}

func TestInvitationIsEmailedOnceAndNamesTheFacility(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildInvitation(" Sari@Mail.example ", api.RoleNurse)

	apptest.Post[api.Member](t, f.Admin, "/members", input)
	apptest.Post[api.Member](t, f.Admin, "/members", input)

	emails := f.Server.Fakes.Mailbox.ListEmails("sari@mail.example")
	require.Len(t, emails, 1)
	require.Contains(t, emails[0].Text, "Hendra Wijaya added you to RS Uji Coba")
}

func TestInvitedMemberSignsInWithEveryRole(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	apptest.Post[api.Member](t, f.Admin, "/members", buildInvitation("sari@mail.example", api.RoleClerk, api.RoleNurse, api.RoleClerk))

	home := apptest.Get[api.Home](t, f.Server.SignIn(t, "sari@mail.example"), "/home")

	require.Equal(t, []api.Role{api.RoleNurse, api.RoleClerk}, home.Membership.Roles)
}

func TestMemberIsPendingUntilFirstSignIn(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	member := apptest.Post[api.Member](t, f.Admin, "/members", buildInvitation("sari@mail.example", api.RoleNurse))
	require.False(t, member.HasSignedIn)

	f.Server.SignIn(t, member.Email)

	member.HasSignedIn = true
	require.Contains(t, apptest.Get[api.MemberList](t, f.Admin, "/members").Items, member)
}

func TestUndeliveredInvitationAddsNoMember(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.Server.Fakes.Mailbox.Close()

	f.Admin.Send(t, http.MethodPost, "/members", buildInvitation("sari@mail.example", api.RoleNurse)).
		RequireError(t, http.StatusServiceUnavailable, "mailUnavailable")

	require.Len(t, apptest.Get[api.MemberList](t, f.Admin, "/members").Items, len(allRoles))
}

func TestInvalidInvitationNamesItsField(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	for _, testCase := range []struct {
		input       api.InvitationInput
		field, code string
	}{
		{buildInvitation(f.Nurse.Email, api.RoleClerk), "email", "alreadyMember"},
		{buildInvitation("sari", api.RoleClerk), "email", "invalidEmail"},
		{buildInvitation("sari@mail.example", api.RoleAdmin, api.RoleDoctor), "roles", "adminIsClinician"},
		{buildInvitation("sari@mail.example", api.RoleNurse, api.RoleAdmin), "roles", "adminIsClinician"},
		{buildInvitation("sari@mail.example", []api.Role{}...), "roles", "required"},
	} {
		f.Admin.Send(t, http.MethodPost, "/members", testCase.input).RequireFieldError(t, testCase.field, testCase.code)
	}
}

func TestRoleChangeAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendMemberUpdate(t, f.Admin, f.Nurse.ID, buildMemberInput(true, api.RoleClerk)).RequireSuccess(t)

	f.Nurse.Send(t, http.MethodGet, "/alerts", nil).RequireError(t, http.StatusForbidden, "forbidden")
	f.Nurse.Send(t, http.MethodGet, "/visits", nil).RequireSuccess(t)
}

func TestTokenOfDeactivatedMemberIsRefusedAtOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendMemberUpdate(t, f.Admin, f.Nurse.ID, buildMemberInput(false, api.RoleNurse)).RequireSuccess(t)
	f.Nurse.Send(t, http.MethodGet, "/patients", nil).RequireError(t, http.StatusForbidden, "noMembership")
}

func TestReactivatedMemberMustSignInAgain(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	deactivateAndReactivateNurse(t, f.Admin, f.Nurse.ID)

	f.Nurse.Send(t, http.MethodGet, "/patients", nil).RequireError(t, http.StatusUnauthorized, "unauthenticated")
	f.Server.SignIn(t, f.Nurse.Email).Send(t, http.MethodGet, "/patients", nil).RequireSuccess(t)
}

func deactivateAndReactivateNurse(t *testing.T, admin *apptest.Client, userID uuid.UUID) {
	t.Helper()
	for _, isActive := range []bool{false, true} {
		sendMemberUpdate(t, admin, userID, buildMemberInput(isActive, api.RoleNurse)).RequireSuccess(t)
	}
}

func TestEarlierSessionCannotSelectTheFacilityAfterReactivation(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	clinicClient := selectFacility(t, f.Server, f.Nurse, createSecondClinic(t, f.Nurse).ID)

	deactivateAndReactivateNurse(t, f.Admin, f.Nurse.ID)

	sendFacilitySelection(t, clinicClient, f.ID).RequireError(t, http.StatusUnauthorized, "unauthenticated")
}

func TestReactivationEndsNoSessionInAnotherFacility(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	otherAdmin := f.Server.AddFacility(t).Admin
	sendInvitation(t, otherAdmin, f.Nurse.Email).RequireSuccess(t)

	deactivateAndReactivateNurse(t, otherAdmin, f.Nurse.ID)

	f.Nurse.Send(t, http.MethodGet, "/patients", nil).RequireSuccess(t)
}

func TestLastAdminCannotBeRemoved(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	for _, input := range []api.MemberInput{buildMemberInput(false, api.RoleAdmin), buildMemberInput(true, api.RoleClerk)} {
		sendMemberUpdate(t, f.Admin, f.Admin.ID, input).RequireError(t, http.StatusConflict, "lastAdmin")
	}
}

func TestConcurrentAdminRemovalsLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for range 5 {
		f := server.AddFacility(t)
		admins := []*apptest.Client{f.Admin, f.AddClient(t, api.RoleAdmin)}

		responses := apptest.RunConcurrently(2, func(index int) apptest.Response {
			return sendMemberUpdate(t, admins[index], admins[index].ID, buildMemberInput(false, api.RoleAdmin))
		})

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apptest.CountStatuses(responses))
	}
}
