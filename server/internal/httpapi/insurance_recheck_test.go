package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake"
	"selasar.id/server/internal/apptest"
)

func setCardNo(t *testing.T, f *apptest.Facility, patientID uuid.UUID, cardNo string) {
	input := apptest.BuildPatientInput("Sari Lestari")
	input.ID, input.InsuranceNo = patientID, &cardNo
	f.Clerk.Send(t, http.MethodPut, "/patients/"+patientID.String(), input).RequireSuccess(t)
}

// setCardNoDuringNextLookup commits the correction after BPJS has received a request, and before it answers.
func setCardNoDuringNextLookup(t *testing.T, f *apptest.Facility, patientID uuid.UUID, cardNo string) {
	f.Server.Fakes.BPJS.SetNextRequestCallback(func() { setCardNo(t, f, patientID, cardNo) })
}

func getEligibility(t *testing.T, f *apptest.Facility, visitID uuid.UUID) api.VisitEligibility {
	return *getVisitInsurance(t, f, visitID).Visit.Eligibility
}

func TestCorrectedCardNumberBlocksTheClaim(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.FinishVisit(t, f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID)
	bill := f.PriceBill(t, visit.ID)

	setCardNo(t, f, visit.PatientID, fake.BPJSUnpaidParticipant.CardNo)

	f.SendPayment(t, bill.ID, apptest.BuildPayment(bill, api.PaymentMethodClaim)).RequireError(t, http.StatusConflict, "eligibilityUnconfirmed")
}

func TestJobsRecheckEligibilityAndSepWithTheCorrectedCardNumber(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateInsuredVisit(t, api.UnitKindOutpatient)
	addVerifiedSep(t, f, visit.ID)

	setCardNo(t, f, visit.PatientID, fake.BPJSUnpaidParticipant.CardNo)
	f.Server.RunDueJobs(t)

	insurance := getVisitInsurance(t, f, visit.ID)
	require.Equal(t, api.VisitEligibilityInactive, *insurance.Visit.Eligibility)
	require.Equal(t, api.SepStatusMismatch, *insurance.SepStatus)
}

func TestCardNumberCorrectedDuringVisitCreationRequiresARecheck(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)
	input := f.BuildInsuredVisitInput(t, fake.BPJSActiveParticipant.CardNo, api.UnitKindOutpatient)
	setCardNoDuringNextLookup(t, f, input.PatientID, fake.BPJSUnpaidParticipant.CardNo)

	visit := apptest.Post[api.Visit](t, f.Clerk, "/visits", input)

	require.Equal(t, api.VisitEligibilityRecheck, *visit.Eligibility)
	f.Server.RunDueJobs(t)
	require.Equal(t, api.VisitEligibilityInactive, getEligibility(t, f, visit.ID))
}

func TestCardNumberCorrectedDuringAPayerChangeRequiresARecheck(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	setCardNo(t, f, visit.PatientID, fake.BPJSActiveParticipant.CardNo)
	setCardNoDuringNextLookup(t, f, visit.PatientID, fake.BPJSUnpaidParticipant.CardNo)

	sendPayerChange(t, f, visit.ID, api.PayerInsurance).RequireSuccess(t)

	require.Equal(t, api.VisitEligibilityRecheck, getEligibility(t, f, visit.ID))
	f.Server.RunDueJobs(t)
	require.Equal(t, api.VisitEligibilityInactive, getEligibility(t, f, visit.ID))
}

func TestPayerChangeWaitsForAnUncommittedCorrection(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	setCardNo(t, f, visit.PatientID, fake.BPJSActiveParticipant.CardNo)
	correction, err := f.Server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = correction.Exec(t.Context(), "UPDATE patients SET insurance_no = $2 WHERE id = $1", visit.PatientID, fake.BPJSUnpaidParticipant.CardNo)
	require.NoError(t, err)

	f.Server.CommitWhenBlocking(t, correction, func() { sendPayerChange(t, f, visit.ID, api.PayerInsurance) })

	require.Equal(t, api.VisitEligibilityRecheck, getEligibility(t, f, visit.ID))
}

func TestClaimedVisitKeepsItsEligibilityAfterACorrection(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createClaim(t, f).Visit

	setCardNo(t, f, visit.PatientID, fake.BPJSUnpaidParticipant.CardNo)

	require.Equal(t, api.VisitEligibilityActive, getEligibility(t, f, visit.ID))
}

func TestMergeIntoARecordWithAnotherCardRequiresARecheck(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateInsuredVisit(t, api.UnitKindOutpatient)
	targetID := f.BuildInsuredVisitInput(t, fake.BPJSUnpaidParticipant.CardNo, api.UnitKindOutpatient).PatientID

	mergePatients(t, f, visit.PatientID, targetID)

	require.Equal(t, api.VisitEligibilityRecheck, getEligibility(t, f, visit.ID))
}

func TestUndoRequiresARecheckOnlyOfTheVisitThatLosesItsCard(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	sourceVisit := f.CreateInsuredVisit(t, api.UnitKindOutpatient)
	input := f.BuildVisitInput(f.CreatePatient(t, "Slamet Riyadi").ID, api.UnitKindOutpatient)
	input.Payer = api.PayerInsurance
	mergeID := mergePatients(t, f, sourceVisit.PatientID, input.PatientID)
	targetVisit := apptest.Post[api.Visit](t, f.Clerk, "/visits", input)

	sendMergeUndo(t, f, mergeID).RequireSuccess(t)

	require.Equal(t, api.VisitEligibilityRecheck, getEligibility(t, f, targetVisit.ID))
	require.Equal(t, api.VisitEligibilityActive, getEligibility(t, f, sourceVisit.ID))
}
