package httpapi_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake"
	"selasar.id/server/internal/apptest"
)

const exampleSepNo = "9999R0010326V000009"

func createClaim(t *testing.T, f *apptest.Facility) api.Bill {
	return f.SettleVisit(t, f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID, api.PaymentMethodClaim)
}

func sendSep(t *testing.T, f *apptest.Facility, visitID uuid.UUID, input api.SepInput) apptest.Response {
	return f.Clerk.Send(t, http.MethodPut, "/visits/"+visitID.String()+"/insurance/sep", input)
}

func addVerifiedSep(t *testing.T, f *apptest.Facility, visitID uuid.UUID) {
	f.AddSEP(exampleSepNo, fake.BPJSActiveParticipant.CardNo, 0)
	sendSep(t, f, visitID, api.SepInput{SepNo: exampleSepNo}).RequireSuccess(t)
	f.Server.RunDueJobs(t)
}

func listClaimGaps(t *testing.T, f *apptest.Facility) []api.ClaimGap {
	return apptest.Get[api.ClaimList](t, f.Cashier, "/claims").Items[0].Missing
}

func buildClaimExportInput(f *apptest.Facility, dayOffset int) api.ClaimExportInput {
	date := types.Date{Time: f.Cashier.LocalDate(f.Server.Clock.Now()).AddDate(0, 0, dayOffset)}
	return api.ClaimExportInput{From: date, To: date}
}

// exportOneClaim returns the cells of today's only claim by column name.
func exportOneClaim(t *testing.T, f *apptest.Facility) map[string]string {
	export := apptest.Post[api.ClaimExport](t, f.Cashier, "/claims/export", buildClaimExportInput(f, 0))
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(export.Csv, "\uFEFF"))).ReadAll()
	require.NoError(t, err)
	require.Len(t, records, 2)
	cells := map[string]string{}
	for index, column := range records[0] {
		cells[column] = records[1][index]
	}
	return cells
}

func TestClaimClosesTheVisitWithoutReadingPaid(t *testing.T) {
	t.Parallel()
	bill := createClaim(t, apptest.NewFacility(t))

	require.Equal(t, api.BillStatusClaimed, bill.Status)
	require.Equal(t, api.VisitStatusClosed, bill.Visit.Status)
}

func TestClaimRequiresConfirmedEligibility(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for _, visit := range []api.Visit{f.CreateVisit(t, api.UnitKindOutpatient), createVisitDuringOutage(t, f, fake.BPJSActiveParticipant.CardNo)} {
		bill := f.PriceBill(t, f.FinishVisit(t, visit.ID).ID)

		f.SendPayment(t, bill.ID, apptest.BuildPayment(bill, api.PaymentMethodClaim)).RequireError(t, http.StatusConflict, "eligibilityUnconfirmed")
	}
}

func TestClaimListShowsWhatIsMissingUntilItIsSupplied(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := createClaim(t, f).VisitID
	require.Equal(t, []api.ClaimGap{api.ClaimGapSepNo, api.ClaimGapPrimaryDiagnosis}, listClaimGaps(t, f))

	addVerifiedSep(t, f, visitID)
	f.SignNote(t, apptest.BuildEncounterInput(visitID))

	require.Empty(t, listClaimGaps(t, f))
}

func TestClaimWithAnotherCardThanThePatientsLacksAVerifiedSep(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createClaim(t, f).Visit
	addVerifiedSep(t, f, visit.ID)

	setCardNo(t, f, visit.PatientID, fake.BPJSUnpaidParticipant.CardNo)

	require.Contains(t, listClaimGaps(t, f), api.ClaimGapSepVerification)
}

func TestClaimLacksAVerifiedSepOnceItsMergeIsUndone(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	mergeID := mergePatients(t, f, visit.PatientID, f.BuildInsuredVisitInput(t, fake.BPJSActiveParticipant.CardNo, api.UnitKindOutpatient).PatientID)
	sendPayerChange(t, f, visit.ID, api.PayerInsurance).RequireSuccess(t)
	addVerifiedSep(t, f, visit.ID)
	f.SettleVisit(t, visit.ID, api.PaymentMethodClaim)

	sendMergeUndo(t, f, mergeID).RequireSuccess(t)

	require.Contains(t, listClaimGaps(t, f), api.ClaimGapSepVerification)
}

func TestSepVerificationComparesTheParticipantAndTheDate(t *testing.T) {
	t.Parallel()
	activeCardNo := fake.BPJSActiveParticipant.CardNo
	for name, testCase := range map[string]struct {
		sepNo, cardNo string
		dayOffset     int
		expected      api.SepStatus
	}{
		"match":               {exampleSepNo, activeCardNo, 0, api.SepStatusVerified},
		"unknown number":      {"9999R0010326V000001", activeCardNo, 0, api.SepStatusNotFound},
		"another participant": {exampleSepNo, fake.BPJSUnpaidParticipant.CardNo, 0, api.SepStatusMismatch},
		"an earlier visit":    {exampleSepNo, activeCardNo, -7, api.SepStatusMismatch},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := apptest.NewFacility(t)
			visit := f.CreateInsuredVisit(t, api.UnitKindOutpatient)
			f.AddSEP(testCase.sepNo, testCase.cardNo, testCase.dayOffset)

			sendSep(t, f, visit.ID, api.SepInput{SepNo: " 9999r001 0326 v000009"}).RequireSuccess(t)
			f.Server.RunDueJobs(t)

			require.Equal(t, testCase.expected, *getVisitInsurance(t, f, visit.ID).SepStatus)
		})
	}
}

func TestSepStaysUnverifiedDuringAnOutage(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := createClaim(t, f).VisitID
	setInsurerFault(f, fake.BPJSFaultCorruptCiphertext)

	addVerifiedSep(t, f, visitID)

	require.Contains(t, listClaimGaps(t, f), api.ClaimGapSepVerification)
}

func TestSepOfAnotherVisitIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	addVerifiedSep(t, f, f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID)

	sendSep(t, f, f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID, api.SepInput{SepNo: exampleSepNo}).RequireFieldError(t, "sepNo", "sepInUse")
}

func TestInpatientClaimReportsTheDischarge(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateInsuredVisit(t, api.UnitKindInpatient)
	addVerifiedSep(t, f, visit.ID)
	require.Empty(t, f.Server.Fakes.BPJS.GetStoredSEP(exampleSepNo).DischargeStatus)

	f.SettleVisit(t, visit.ID, api.PaymentMethodClaim)
	f.Server.RunDueJobs(t)

	require.Equal(t, "1", f.Server.Fakes.BPJS.GetStoredSEP(exampleSepNo).DischargeStatus)
	require.NotNil(t, getVisitInsurance(t, f, visit.ID).DischargeReportedAt)
}

func TestOutpatientClaimReportsNoDischarge(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	addVerifiedSep(t, f, createClaim(t, f).VisitID)

	require.Empty(t, f.Server.Fakes.BPJS.GetStoredSEP(exampleSepNo).DischargeStatus)
}

func TestDeathIsReportedOnceItsCertificateNumberIsEntered(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateInsuredVisit(t, api.UnitKindInpatient)
	apptest.Post[api.Visit](t, f.Doctor, "/visits/"+visit.ID.String()+"/finish", api.FinishVisitInput{Outcome: api.VisitOutcomeDied})
	bill := f.PriceBill(t, visit.ID)
	f.SendPayment(t, bill.ID, apptest.BuildPayment(bill, api.PaymentMethodClaim)).RequireSuccess(t)
	addVerifiedSep(t, f, visit.ID)
	require.Contains(t, listClaimGaps(t, f), api.ClaimGapDeathCertificate)

	sendSep(t, f, visit.ID, api.SepInput{SepNo: exampleSepNo, DeathCertificateNo: new("SKM/12/2027")}).RequireSuccess(t)
	f.Server.RunDueJobs(t)

	require.Equal(t, "4", f.Server.Fakes.BPJS.GetStoredSEP(exampleSepNo).DischargeStatus)
}

func TestClaimExportKeepsLeadingZerosAndCodes(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateInsuredVisit(t, api.UnitKindOutpatient)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	f.SettleVisit(t, visit.ID, api.PaymentMethodClaim)

	require.Subset(t, exportOneClaim(t, f), map[string]string{
		"card_no": `="0009990000011"`, "mrn": `="000001"`, "primary_icd10": "J18.9", "icd9cm": `="87.44"`,
		"missing": "sepNo", "total": "100000", "consultation": "50000", "procedure": "50000",
	})
	require.Contains(t, f.ListAuditActions(t, visit.PatientID), "claim.export")
}

func TestClaimOmitsAWithdrawnDiagnosis(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := createClaim(t, f).VisitID
	f.SignNote(t, apptest.BuildEncounterInput(visitID))

	f.SignNote(t, apptest.BuildPneumoniaWithdrawal(visitID))

	cells := exportOneClaim(t, f)
	require.Empty(t, cells["primary_icd10"]+cells["other_icd10"])
	require.Contains(t, cells["missing"], api.ClaimGapPrimaryDiagnosis)
}

func TestClaimExportKeepsAFormulaInANameAsText(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.ConnectInsurer(t)
	patient := apptest.BuildPatientInput(`=SUM(A1);=1+1 "Sari"`)
	patient.InsuranceNo = &fake.BPJSActiveParticipant.CardNo
	visit := f.OpenVisit(t, apptest.Post[api.Patient](t, f.Clerk, "/patients", patient).ID, api.UnitKindOutpatient)
	sendPayerChange(t, f, visit.ID, api.PayerInsurance).RequireSuccess(t)
	f.SettleVisit(t, visit.ID, api.PaymentMethodClaim)

	require.Equal(t, `'=SUM(A1),=1+1 "Sari"`, exportOneClaim(t, f)["name"])
}

func TestClaimExportExcludesOtherDaysAndFacilities(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	createClaim(t, f)

	require.Zero(t, apptest.Post[api.ClaimExport](t, f.Cashier, "/claims/export", buildClaimExportInput(f, -1)).ClaimCount)
	require.Zero(t, apptest.Post[api.ClaimExport](t, f.Cashier, "/claims/export", buildClaimExportInput(f, 1)).ClaimCount)
	require.Zero(t, apptest.Post[api.ClaimExport](t, f.Server.AddFacility(t).Cashier, "/claims/export", buildClaimExportInput(f, 0)).ClaimCount)
}

func TestCancellationReleasesTheSep(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID
	addVerifiedSep(t, f, visitID)

	cancelled := apptest.Decode[api.Visit](t, sendVisitCancellation(t, f, visitID))

	sendSep(t, f, f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID, api.SepInput{SepNo: exampleSepNo}).RequireSuccess(t)
	require.Nil(t, cancelled.SepNo)
}

func TestCancelledVisitRefusesASep(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID
	sendVisitCancellation(t, f, visitID).RequireSuccess(t)

	sendSep(t, f, visitID, api.SepInput{SepNo: exampleSepNo}).RequireError(t, http.StatusConflict, "visitCancelled")
}

func TestCancellationResolvesTheInsuranceJobs(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := createVisitDuringOutage(t, f, fake.BPJSActiveParticipant.CardNo).ID
	sendSep(t, f, visitID, api.SepInput{SepNo: exampleSepNo}).RequireSuccess(t)
	f.Server.ExhaustRetries(t)

	sendVisitCancellation(t, f, visitID).RequireSuccess(t)

	for _, resourceType := range []api.SyncResourceType{api.SyncResourceTypeEligibilityCheck, api.SyncResourceTypeSepVerification} {
		require.EqualValues(t, "sent", f.GetSyncJob(t, visitID, resourceType).Status, resourceType)
	}
}
