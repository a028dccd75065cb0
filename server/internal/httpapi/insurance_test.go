package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake"
	"selasar.id/server/internal/app"
	"selasar.id/server/internal/apptest"
)

func getVisitInsurance(t *testing.T, f *apptest.Facility, visitID uuid.UUID) api.VisitInsurance {
	return apptest.Get[api.VisitInsurance](t, f.Clerk, "/visits/"+visitID.String()+"/insurance")
}

func sendPayerChange(t *testing.T, f *apptest.Facility, visitID uuid.UUID, payer api.Payer) apptest.Response {
	return f.Cashier.Send(t, http.MethodPut, "/visits/"+visitID.String()+"/payer", api.PayerInput{Payer: payer})
}

func setInsurerFault(f *apptest.Facility, fault fake.BPJSFault) {
	f.Server.Fakes.BPJS.SetFault(apptest.BPJSConsumerID, fault)
}

// createVisitDuringOutage returns a visit with the recheck flag. The stand-in keeps failing.
func createVisitDuringOutage(t *testing.T, f *apptest.Facility, cardNo string) api.Visit {
	f.ConnectInsurer(t)
	setInsurerFault(f, fake.BPJSFaultHTML500)
	return apptest.Post[api.Visit](t, f.Clerk, "/visits", f.BuildInsuredVisitInput(t, cardNo, api.UnitKindOutpatient))
}

func TestEligibilityShowsTheInsurersNameBirthDateAndReason(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)

	result := apptest.Post[api.Eligibility](t, f.Clerk, "/insurance/eligibility", api.EligibilityInput{InsuranceNo: new("0009 9900 00022")})

	require.Equal(t, api.EligibilityStatusInactive, result.Status)
	require.Equal(t, fake.BPJSUnpaidParticipant.Name, result.Participant.Name)
	require.Equal(t, "1985-03-02", result.Participant.BirthDate.String())
	require.Equal(t, "NON AKTIF KARENA PREMI", result.Participant.StatusText)
}

func TestClinicChecksEligibilityThroughPCare(t *testing.T) {
	t.Parallel()
	f := apptest.NewServer(t, func(config *app.Config) { config.BPJS.VClaimURL = "" }).AddFacility(t)
	_, err := f.Server.Pool.Exec(t.Context(), "UPDATE facilities SET type = 'clinic'")
	require.NoError(t, err)
	f.ConnectInsurer(t)

	result := apptest.Post[api.Eligibility](t, f.Clerk, "/insurance/eligibility", api.EligibilityInput{NationalID: &fake.BPJSActiveParticipant.NationalID})

	require.Equal(t, api.EligibilityStatusActive, result.Status)
}

func TestActiveParticipantOpensAnInsuranceVisit(t *testing.T) {
	t.Parallel()
	require.Equal(t, api.VisitEligibilityActive, *apptest.NewFacility(t).CreateInsuredVisit(t, api.UnitKindOutpatient).Eligibility)
}

func TestInactiveOrUnknownParticipantCanOnlyOpenAGeneralVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)
	for _, cardNo := range []string{fake.BPJSUnpaidParticipant.CardNo, fake.BPJSDeceasedParticipant.CardNo, "0009990000099"} {
		input := f.BuildInsuredVisitInput(t, cardNo, api.UnitKindOutpatient)

		f.Clerk.Send(t, http.MethodPost, "/visits", input).RequireError(t, http.StatusConflict, "eligibilityInactive")
		input.Payer = api.PayerGeneral
		f.Clerk.Send(t, http.MethodPost, "/visits", input).RequireSuccess(t)
	}
}

func TestEveryInsurerFaultSavesTheVisitWithTheRecheckFlag(t *testing.T) {
	t.Parallel()
	f := apptest.NewServer(t, func(config *app.Config) { config.BPJS.Timeout = 200 * time.Millisecond }).AddFacility(t)
	f.ConnectInsurer(t)
	for _, fault := range fake.BPJSFaults {
		setInsurerFault(f, fault)

		visit := apptest.Post[api.Visit](t, f.Clerk, "/visits", f.BuildInsuredVisitInput(t, fake.BPJSActiveParticipant.CardNo, api.UnitKindOutpatient))

		require.Equal(t, api.VisitStatusRegistered, visit.Status, fault)
		require.Equal(t, api.VisitEligibilityRecheck, *visit.Eligibility, fault)
	}
}

func TestReplayedVisitIsReturnedAfterTheParticipantBecomesInactive(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)
	participant := fake.BPJSActiveParticipant
	input := f.BuildInsuredVisitInput(t, participant.CardNo, api.UnitKindOutpatient)
	visit := apptest.Post[api.Visit](t, f.Clerk, "/visits", input)
	participant.InactiveReason = "NON AKTIF"
	f.Server.Fakes.BPJS.AddParticipant(participant)

	require.Equal(t, visit, apptest.Post[api.Visit](t, f.Clerk, "/visits", input))
}

func TestRecheckJobClearsTheFlagAtItsNextRetry(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createVisitDuringOutage(t, f, fake.BPJSActiveParticipant.CardNo)
	f.Server.RunDueJobs(t)
	setInsurerFault(f, fake.BPJSFaultNone)

	f.Server.RunDueJobs(t)
	require.Equal(t, api.VisitEligibilityRecheck, *getVisitInsurance(t, f, visit.ID).Visit.Eligibility)
	f.Server.Clock.Advance(time.Minute)
	f.Server.RunDueJobs(t)

	require.Equal(t, api.VisitEligibilityActive, *getVisitInsurance(t, f, visit.ID).Visit.Eligibility)
}

func TestCashiersRecheckStoresAnInactiveAnswer(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	path := "/visits/" + createVisitDuringOutage(t, f, fake.BPJSUnpaidParticipant.CardNo).ID.String() + "/insurance/recheck"
	f.Cashier.Send(t, http.MethodPost, path, nil).RequireError(t, http.StatusServiceUnavailable, "insurerUnreachable")
	setInsurerFault(f, fake.BPJSFaultNone)

	insurance := apptest.Post[api.VisitInsurance](t, f.Cashier, path, nil)

	require.Equal(t, api.VisitEligibilityInactive, *insurance.Visit.Eligibility)
}

func TestChangeToInsuranceRequiresANumber(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)

	sendPayerChange(t, f, f.CreateVisit(t, api.UnitKindOutpatient).ID, api.PayerInsurance).RequireError(t, http.StatusConflict, "insuranceNoMissing")
}

func TestPayerChangesBothWaysAfterTheVisitFinishes(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.FinishVisit(t, f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID)

	general := apptest.Decode[api.VisitInsurance](t, sendPayerChange(t, f, visit.ID, api.PayerGeneral))
	insured := apptest.Decode[api.VisitInsurance](t, sendPayerChange(t, f, visit.ID, api.PayerInsurance))

	require.Nil(t, general.Visit.Eligibility)
	require.Equal(t, api.VisitEligibilityActive, *insured.Visit.Eligibility)
}

func TestPayerCannotChangeAfterSettlement(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendPayerChange(t, f, createClaim(t, f).VisitID, api.PayerGeneral).RequireError(t, http.StatusConflict, "payerLocked")
}

func TestInsuranceSecretsAreNeitherReturnedNorStoredInClear(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	credentials := apptest.BuildInsuranceCredentials()

	saved := f.Admin.Send(t, http.MethodPut, "/insurance/settings", credentials)
	read := f.Admin.Send(t, http.MethodGet, "/insurance/settings", nil)

	var stored []byte
	require.NoError(t, f.Server.Pool.QueryRow(t.Context(), "SELECT ciphertext FROM facility_credentials").Scan(&stored))
	for _, content := range [][]byte{saved.Body, read.Body, stored} {
		require.NotContains(t, string(content), credentials.Secret)
		require.NotContains(t, string(content), credentials.UserKey)
	}
}

func TestConnectionTestNamesTheCause(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	sendTest := func() apptest.Response { return f.Admin.Send(t, http.MethodPost, "/insurance/settings/test", nil) }
	sendTest().RequireError(t, http.StatusConflict, "insurerNotConnected")

	credentials := apptest.BuildInsuranceCredentials()
	credentials.Secret = "wrong"
	apptest.Put[api.InsuranceSettings](t, f.Admin, "/insurance/settings", credentials)
	sendTest().RequireError(t, http.StatusConflict, "insurerCredentialsRejected")

	setInsurerFault(f, fake.BPJSFaultHTML200)
	sendTest().RequireError(t, http.StatusServiceUnavailable, "insurerUnreachable")
}
