package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apptest"
)

var voidReasonInput = api.ReasonInput{Reason: "Charged twice"}

func buildBillLineInput(quantity int, unitPrice int64) api.BillLineInput {
	return api.BillLineInput{ID: uuid.New(), Desc: "Perban", Quantity: quantity, UnitPrice: unitPrice, Reason: "Used at the desk"}
}

func listBillLinesOfKind(bill api.Bill, kind api.BillLineKind) (lines []api.BillLine) {
	for _, line := range bill.Lines {
		if line.Kind == kind {
			lines = append(lines, line)
		}
	}
	return lines
}

func setClockToWIB(f *apptest.Facility, dayOffset, hour int) {
	date := f.Clerk.LocalDate(time.Now()).AddDate(0, 0, dayOffset)
	f.Server.Clock.Set(time.Date(date.Year(), date.Month(), date.Day(), hour, 0, 0, 0, access.GetLocation(api.TimeZoneWIB)))
}

func TestReplayedVisitIsChargedOneConsultation(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.SetUnitPrice(t, api.PriceListKindConsultation, api.UnitKindOutpatient, 150000)
	input := f.BuildVisitInput(f.CreatePatient(t, "Budi").ID, api.UnitKindOutpatient)

	apptest.Post[api.Visit](t, f.Clerk, "/visits", input)
	apptest.Post[api.Visit](t, f.Clerk, "/visits", input)

	bill := f.GetBill(t, input.ID)
	require.Len(t, bill.Lines, 1)
	require.EqualValues(t, 150000, bill.Total)
}

func TestChargeKeepsThePriceOfItsTime(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := api.PriceListEntryInput{Kind: api.PriceListKindConsultation, Name: "Konsultasi", UnitID: new(f.UnitIDs[api.UnitKindOutpatient]), Price: new(int64(100))}
	entry := f.AddPriceListEntry(t, input)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)

	input.Price = new(int64(200))
	apptest.Put[api.PriceListEntry](t, f.Admin, "/price-list/"+entry.ID.String(), input)

	require.EqualValues(t, 100, f.GetBill(t, visit.ID).Total)
}

func TestUnpricedLineBlocksPayment(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := f.GetBill(t, f.FinishVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID).ID)

	require.Nil(t, bill.Lines[0].Amount)
	f.SendPayment(t, bill.ID, apptest.BuildPayment(bill, api.PaymentMethodCash)).RequireError(t, http.StatusConflict, "unpricedLines")
}

func TestPricedLineCannotBeRepriced(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	path := "/bill-lines/" + f.CreateDueBill(t).Lines[0].ID.String() + "/price"

	f.Cashier.Send(t, http.MethodPut, path, api.BillLinePriceInput{UnitPrice: 1}).RequireError(t, http.StatusConflict, "linePriced")
}

func TestProcedureIsChargedAtSigning(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.AddPriceListEntry(t, api.PriceListEntryInput{Kind: api.PriceListKindProcedure, Name: "Foto toraks", Icd9Cm: new("87.44"), Price: new(int64(90000))})
	visit := f.CreateVisit(t, api.UnitKindOutpatient)

	f.SaveDraft(t, apptest.BuildEncounterInput(visit.ID))
	require.Zero(t, f.GetBill(t, visit.ID).Total)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))

	require.EqualValues(t, 90000, f.GetBill(t, visit.ID).Total)
}

func TestProcedureRepeatedInAnAddendumIsChargedOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	addendum := apptest.BuildEncounterInput(visit.ID)
	addendum.AddendumToID = new(f.SignNote(t, apptest.BuildEncounterInput(visit.ID)).ID)

	f.SignNote(t, addendum)

	require.Len(t, listBillLinesOfKind(f.GetBill(t, visit.ID), api.BillLineKindProcedure), 1)
}

func TestBedDaysCountLocalMidnights(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ openHour, finishDay, finishHour, expectedCount int }{
		"same day":                   {8, 0, 20, 1},
		"two midnights in 26 hours":  {23, 2, 1, 2},
		"one midnight, two UTC days": {1, 1, 23, 1},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := apptest.NewFacility(t)
			f.SetUnitPrice(t, api.PriceListKindBedDay, api.UnitKindInpatient, 350000)
			setClockToWIB(f, -3, testCase.openHour)
			visit := f.CreateVisit(t, api.UnitKindInpatient)
			setClockToWIB(f, testCase.finishDay-3, testCase.finishHour)

			f.FinishVisit(t, visit.ID)

			require.EqualValues(t, 350000*testCase.expectedCount, f.GetBill(t, visit.ID).Total)
		})
	}
}

func TestBedDaysStartWhenThePatientMovesToAWard(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	setClockToWIB(f, -4, 22)
	visit := f.CreateVisit(t, api.UnitKindEmergency)
	setClockToWIB(f, -3, 3)
	move := api.VisitMoveInput{ID: uuid.New(), UnitID: f.UnitIDs[api.UnitKindInpatient], BedID: &f.BedIDs[0], DoctorID: &f.Doctor.ID}
	f.Doctor.Send(t, http.MethodPost, "/visits/"+visit.ID.String()+"/moves", move).RequireSuccess(t)
	setClockToWIB(f, -1, 10)

	f.FinishVisit(t, visit.ID)

	lines := listBillLinesOfKind(f.GetBill(t, visit.ID), api.BillLineKindBedDay)
	require.Len(t, lines, 1)
	require.Equal(t, 2, lines[0].Quantity)
}

func TestVisitOpenedWhileBillingWasOffGetsABillAtFinish(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModuleBilling)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	f.DisableModules(t)

	bill := f.SettleVisit(t, visit.ID, api.PaymentMethodCash)

	require.Empty(t, bill.Lines)
	require.Equal(t, api.VisitStatusClosed, bill.Visit.Status)
}

func TestVoidedLineStaysVisibleOutsideTheTotal(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	bill := apptest.Post[api.Bill](t, f.Cashier, "/bill-lines/"+f.CreateDueBill(t).Lines[0].ID.String()+"/void", voidReasonInput)

	require.Zero(t, bill.Total)
	require.True(t, bill.Lines[0].Voided)
	require.Equal(t, "Charged twice", *bill.Lines[0].VoidReason)
}

func TestChargeAfterPaymentGoesOnASupplementaryBill(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	paid := f.SettleVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID, api.PaymentMethodCash)

	f.SignNote(t, apptest.BuildEncounterInput(paid.VisitID))

	supplementary := f.PriceBill(t, paid.VisitID)
	require.True(t, supplementary.Supplementary)
	require.Equal(t, paid, apptest.Get[api.Bill](t, f.Cashier, "/bills/"+paid.ID.String()))
	f.SendPayment(t, supplementary.ID, apptest.BuildPayment(supplementary, api.PaymentMethodCash)).RequireSuccess(t)
}

func TestRevisionDispensedAfterPaymentGoesOnASupplementaryBill(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	returned := returnPrescription(t, f, queueStockedPrescription(t, f).ID)
	f.SettleVisit(t, returned.VisitID, api.PaymentMethodCash)
	revision := apptest.BuildPrescriptionInput(returned.VisitID, apptest.BuildItemLine(*returned.Items[0].ItemID, 3))
	revision.ReplacesID = &returned.ID

	sendDispense(t, f, apptest.Post[api.Prescription](t, f.Doctor, "/prescriptions", revision).ID).RequireSuccess(t)

	bill := f.GetBill(t, returned.VisitID)
	require.True(t, bill.Supplementary)
	require.Len(t, listBillLinesOfKind(bill, api.BillLineKindMedicine), 1)
}

func TestSupplementaryBillWithoutLinesIsCancelled(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := f.SettleVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID, api.PaymentMethodCash).VisitID
	f.SignNote(t, apptest.BuildEncounterInput(visitID))

	bill := apptest.Post[api.Bill](t, f.Cashier, "/bill-lines/"+f.GetBill(t, visitID).Lines[0].ID.String()+"/void", voidReasonInput)

	require.Equal(t, api.BillStatusCancelled, bill.Status)
}

func TestOrderCancelledAfterPaymentKeepsThePaidTotal(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	order := f.CreateOrder(t, visit.ID, api.OrderKindLab)
	paid := f.SettleVisit(t, visit.ID, api.PaymentMethodCash)

	f.Doctor.Send(t, http.MethodPost, "/orders/"+order.ID.String()+"/cancel", api.ReasonInput{Reason: "Not needed"}).RequireSuccess(t)

	bill := f.GetBill(t, visit.ID)
	require.Equal(t, paid.Total, bill.Total)
	require.NotNil(t, listBillLinesOfKind(bill, api.BillLineKindTest)[0].VoidReason)
}

func TestProcedureRepeatedInSiblingAddendaIsChargedOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	original, addendum := apptest.BuildEncounterInput(visit.ID), apptest.BuildEncounterInput(visit.ID)
	original.Procedures = []api.Procedure{}
	addendum.AddendumToID = new(f.SignNote(t, original).ID)
	// An unsigned sibling has no charge, so it must not suppress one.
	f.SaveDraft(t, addendum)

	f.SignNote(t, addendum)
	f.SignNote(t, addendum)

	require.Len(t, listBillLinesOfKind(f.GetBill(t, visit.ID), api.BillLineKindProcedure), 1)
}
