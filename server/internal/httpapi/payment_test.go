package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func listBillIDs(t *testing.T, f *apptest.Facility, query string) []uuid.UUID {
	list := apptest.Get[api.BillList](t, f.Cashier, "/bills?"+query)
	return store.ConvertRows(list.Items, func(item api.BillSummary) uuid.UUID { return item.ID })
}

func listPaymentTotals(t *testing.T, f *apptest.Facility) []api.PaymentTotal {
	return apptest.Get[api.BillList](t, f.Cashier, "/bills").Today
}

func TestCashPaymentGivesTheTotalAndTheChange(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := apptest.Post[api.Bill](t, f.Cashier, "/bills/"+f.CreateDueBill(t).ID.String()+"/lines", buildBillLineInput(3, 12500))
	payment := apptest.BuildPayment(bill, api.PaymentMethodCash)
	payment.Received = new(int64(100000))

	paid := apptest.Decode[api.Bill](t, f.SendPayment(t, bill.ID, payment))

	require.EqualValues(t, 87500, paid.Total)
	require.EqualValues(t, 12500, *paid.Payment.Change)
}

func TestPaymentClosesTheVisitAndIsAudited(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	bill := f.SettleVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID, api.PaymentMethodCash)

	require.Equal(t, api.BillStatusPaid, bill.Status)
	require.Equal(t, api.VisitStatusClosed, bill.Visit.Status)
	require.Subset(t, f.ListAuditActions(t, bill.Patient.ID), []string{"charge.add", "charge.price", "bill.pay", "visit.close"})
}

func TestPaymentKeepsTheClosingTimeOfAVisitThatClosedWhileBillingWasOff(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := f.CreateVisit(t, api.UnitKindOutpatient).ID
	f.DisableModules(t, api.ModuleBilling)
	closed := f.FinishVisit(t, visitID)
	f.DisableModules(t)

	require.Equal(t, closed.ClosedAt, f.SettleVisit(t, visitID, api.PaymentMethodCash).Visit.ClosedAt)
}

func TestCashBelowTheTotalIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := f.CreateDueBill(t)
	payment := apptest.BuildPayment(bill, api.PaymentMethodCash)
	payment.Received = new(bill.Total - 1)

	f.SendPayment(t, bill.ID, payment).RequireFieldError(t, "received", "belowTotal")
}

func TestPaymentOfAStaleTotalIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := f.CreateDueBill(t)
	apptest.Post[api.Bill](t, f.Cashier, "/bills/"+bill.ID.String()+"/lines", buildBillLineInput(1, 5000))

	f.SendPayment(t, bill.ID, apptest.BuildPayment(bill, api.PaymentMethodCash)).RequireError(t, http.StatusConflict, "billTotalChanged")
}

func TestPaymentBeforeTheVisitFinishesIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := f.PriceBill(t, f.CreateVisit(t, api.UnitKindOutpatient).ID)

	f.SendPayment(t, bill.ID, apptest.BuildPayment(bill, api.PaymentMethodCash)).RequireError(t, http.StatusConflict, "visitActive")
}

func TestWaitingPrescriptionBlocksPaymentOnlyAtAnEnabledPharmacy(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	f.SubmitPrescription(t, visit.ID, apptest.BuildItemLine(f.CreateItemWithStock(t, apptest.BuildItemInput("Paracetamol"), 10).ID, 10))
	bill := f.PriceBill(t, f.FinishVisit(t, visit.ID).ID)
	payment := apptest.BuildPayment(bill, api.PaymentMethodCash)

	f.SendPayment(t, bill.ID, payment).RequireError(t, http.StatusConflict, "prescriptionWaiting")
	f.DisableModules(t, api.ModulePharmacy)
	f.SendPayment(t, bill.ID, payment).RequireSuccess(t)
}

func TestTwoCashiersAtOnceLeaveOnePayment(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill, cashiers := f.CreateDueBill(t), []*apptest.Client{f.Cashier, f.AddClient(t, api.RoleCashier)}

	responses := apptest.RunConcurrently(8, func(index int) apptest.Response {
		return cashiers[index%2].Send(t, http.MethodPost, "/bills/"+bill.ID.String()+"/pay", apptest.BuildPayment(bill, api.PaymentMethodCash))
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, apptest.CountStatuses(responses))
	require.Equal(t, []api.PaymentTotal{{Method: api.PaymentMethodCash, BillCount: 1, Total: bill.Total}}, listPaymentTotals(t, f))
}

func TestReplayedPaymentLeavesOnePayment(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := f.CreateDueBill(t)
	payment := apptest.BuildPayment(bill, api.PaymentMethodCash)

	responses := apptest.RunConcurrently(8, func(int) apptest.Response { return f.SendPayment(t, bill.ID, payment) })

	require.Equal(t, map[int]int{http.StatusOK: 8}, apptest.CountStatuses(responses))
	require.Equal(t, []api.PaymentTotal{{Method: api.PaymentMethodCash, BillCount: 1, Total: bill.Total}}, listPaymentTotals(t, f))
}

func TestChargeRacingAPaymentLeavesATotalEqualToItsLines(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.AddPriceListEntry(t, api.PriceListEntryInput{Kind: api.PriceListKindProcedure, Name: "Foto toraks", Icd9Cm: new("87.44"), Price: new(int64(90000))})
	const roundCount = 12
	var lineTotal int64
	for range roundCount {
		bill := f.CreateDueBill(t)
		draft := f.SaveDraft(t, apptest.BuildEncounterInput(bill.VisitID))

		responses := apptest.RunConcurrently(2, func(index int) apptest.Response {
			if index == 0 {
				return f.Doctor.Send(t, http.MethodPost, "/encounters/"+draft.ID.String()+"/sign", api.SignatureInput{Version: draft.Version})
			}
			return f.SendPayment(t, bill.ID, apptest.BuildPayment(bill, api.PaymentMethodCash))
		})

		responses[0].RequireSuccess(t)
		bill = apptest.Get[api.Bill](t, f.Cashier, "/bills/"+bill.ID.String())
		if responses[1].Status == http.StatusOK {
			require.EqualValues(t, 90000, f.GetBill(t, bill.VisitID).Total)
		} else {
			responses[1].RequireError(t, http.StatusConflict, "billTotalChanged")
			f.SendPayment(t, bill.ID, apptest.BuildPayment(bill, api.PaymentMethodCash)).RequireSuccess(t)
		}
		lineTotal += bill.Total
	}
	require.Equal(t, []api.PaymentTotal{{Method: api.PaymentMethodCash, BillCount: roundCount, Total: lineTotal}}, listPaymentTotals(t, f))
}

func TestSettledBillCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := f.SettleVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID, api.PaymentMethodCash)

	f.Cashier.Send(t, http.MethodPost, "/bills/"+bill.ID.String()+"/lines", buildBillLineInput(1, 1)).RequireError(t, http.StatusConflict, "billSettled")
	f.Cashier.Send(t, http.MethodPost, "/bill-lines/"+bill.Lines[0].ID.String()+"/void", voidReasonInput).RequireError(t, http.StatusConflict, "billSettled")
}

func TestTodaysTotalsStartAtTheFacilitysMidnight(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	setClockToWIB(f, -2, 23)
	f.SettleVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID, api.PaymentMethodCash)
	setClockToWIB(f, -1, 1)
	createClaim(t, f)

	require.Equal(t, []api.PaymentTotal{{Method: api.PaymentMethodClaim, BillCount: 1, Total: 50000}}, listPaymentTotals(t, f))
}

func TestBillFiltersAndTheHomeCountFollowTheVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	due, inCare := f.CreateDueBill(t), f.GetBill(t, f.CreateVisit(t, api.UnitKindOutpatient).ID)
	settled := f.SettleVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID, api.PaymentMethodCash)

	require.Equal(t, []uuid.UUID{due.ID}, listBillIDs(t, f, ""))
	require.Equal(t, []uuid.UUID{inCare.ID}, listBillIDs(t, f, "filter=inCare"))
	require.Equal(t, []uuid.UUID{settled.ID}, listBillIDs(t, f, "filter=settled"))
	require.Equal(t, 1, *apptest.Get[api.Home](t, f.Cashier, "/home").Counts.OpenBills)
}

func TestBillPagesCoverTheQueueOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	var expectedIDs []uuid.UUID
	for range 32 {
		expectedIDs = append(expectedIDs, f.GetBill(t, f.CreateVisit(t, api.UnitKindOutpatient).ID).ID)
	}

	nextCursor := apptest.Get[api.BillList](t, f.Cashier, "/bills?filter=inCare").NextCursor

	require.ElementsMatch(t, expectedIDs, append(listBillIDs(t, f, "filter=inCare"), listBillIDs(t, f, "filter=inCare&cursor="+*nextCursor)...))
}

func TestBillIsFoundByNameRecordNumberAndBillNumber(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.CreateDueBill(t)
	bill := f.SettleVisit(t, f.OpenVisit(t, f.CreatePatient(t, "Nur'aini").ID, api.UnitKindOutpatient).ID, api.PaymentMethodCash)

	for _, search := range []string{"NUR aini", bill.Patient.Mrn, *bill.Number, "b1"} {
		require.Equal(t, []uuid.UUID{bill.ID}, listBillIDs(t, f, "search="+url.QueryEscape(search)), search)
	}
	require.Empty(t, listBillIDs(t, f, "search=%25"))
}
