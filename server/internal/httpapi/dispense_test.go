package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func TestQueueListsOldestFirstAndHomeCountsIt(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	line := apptest.BuildItemLine(stockParacetamol(t, f, 20), 6)
	first, second := queuePrescription(t, f, line), queuePrescription(t, f, line)

	require.Equal(t, []uuid.UUID{first.ID, second.ID}, listQueuedIDs(t, f))
	require.Equal(t, new(2), getHomeCounts(t, f.Pharmacist).PendingPrescriptions)
}

func TestNurseCountsOnlyWaitingPrescriptionsOfTheirUnits(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	line := apptest.BuildItemLine(stockParacetamol(t, f, 20), 6)
	f.SubmitPrescription(t, createWardVisit(t, f).ID, line)
	queuePrescription(t, f, line)

	require.Equal(t, new(1), getHomeCounts(t, f.Nurse).PendingPrescriptions)
}

func TestDispensingReducesOnlyTheEarliestBatch(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := f.CreateItem(t, apptest.BuildItemInput("Paracetamol")).ID
	earlier, later := formatDaysAhead(f, 60), formatDaysAhead(f, 150)
	f.ReceiveGoods(t, apptest.BuildReceiptLine(itemID, 20, later), apptest.BuildReceiptLine(itemID, 10, earlier))
	submitted := queuePrescription(t, f, apptest.BuildItemLine(itemID, 6))

	f.DispensePrescription(t, submitted.ID)

	require.Equal(t, map[string]int{earlier: 4, later: 20}, listBatchQuantities(t, f, itemID, api.UnitKindPharmacy))
	move := listStockMoves(t, f, itemID)[0]
	require.Equal(t, []any{api.StockMoveTypeDispense, -6, 24, submitted.ID}, []any{move.Type, move.Qty, move.Balance, move.RefID})
}

func TestDispensingTakesTheBatchesThatItShowed(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 20)
	f.ReceiveGoods(t, apptest.BuildReceiptLine(itemID, 10, formatDaysAhead(f, 60)))
	submitted := queuePrescription(t, f, apptest.BuildItemLine(itemID, 15))
	planned := apptest.Get[api.Dispensing](t, f.Pharmacist, buildPrescriptionPath(submitted.ID, "/dispensing")).Lines[0].Batches

	taken := f.DispensePrescription(t, submitted.ID).Lines[0].Batches

	require.Equal(t, []int{10, 5}, []int{planned[0].Qty, planned[1].Qty})
	require.Equal(t, planned, taken)
}

func TestShortfallBlocksEveryLine(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	coveredID := stockParacetamol(t, f, 20)
	shortID := f.CreateItemWithStock(t, apptest.BuildItemInput("Cefixime 200 mg"), 5).ID
	submitted := queuePrescription(t, f, apptest.BuildItemLine(coveredID, 15), apptest.BuildItemLine(shortID, 8))

	require.Equal(t, []int{3}, listMissingQuantities(t, sendDispense(t, f, submitted.ID)))
	require.Equal(t, 20, getStockLevel(t, f, coveredID, api.UnitKindPharmacy).Qty)
	require.Equal(t, []uuid.UUID{submitted.ID}, listQueuedIDs(t, f))
}

func TestShortLineNamesOtherLocationsWithStock(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 45)
	apptest.Post[api.Transfer](t, f.Nurse, buildReceivePath(sendTransfer(t, f, api.UnitKindEmergency, itemID, 40).ID), nil)
	submitted := queuePrescription(t, f, apptest.BuildItemLine(itemID, 8))

	line := apptest.Get[api.Dispensing](t, f.Pharmacist, buildPrescriptionPath(submitted.ID, "/dispensing")).Lines[0]

	require.Equal(t, []int{5, 3}, []int{line.AvailableQty, line.MissingQty})
	require.Equal(t, []api.LocationQuantity{{LocationID: f.UnitIDs[api.UnitKindEmergency], Qty: 40}}, line.Elsewhere)
}

func TestTwoLinesOfOneItemShareItsStock(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	line := apptest.BuildItemLine(stockParacetamol(t, f, 10), 6)

	require.Equal(t, []int{2}, listMissingQuantities(t, sendDispense(t, f, queuePrescription(t, f, line, line).ID)))
}

func TestConcurrentDispensingDoesNotOverdrawStock(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 10)
	ids := []uuid.UUID{queuePrescription(t, f, apptest.BuildItemLine(itemID, 6)).ID, queuePrescription(t, f, apptest.BuildItemLine(itemID, 6)).ID}

	responses := apptest.RunConcurrently(2, func(index int) apptest.Response { return sendDispense(t, f, ids[index]) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apptest.CountStatuses(responses))
	require.Equal(t, []int{2}, listMissingQuantities(t, sendDispense(t, f, listQueuedIDs(t, f)[0])))
	require.Equal(t, 4, getStockLevel(t, f, itemID, api.UnitKindPharmacy).Qty)
}

func TestBatchExpiresAtTheFacilitysMidnight(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	wib := time.FixedZone("WIB", 7*60*60)
	setPharmacyClock(t, f, time.Date(2031, time.March, 31, 23, 50, 0, 0, wib))
	itemID := f.CreateItem(t, apptest.BuildItemInput("Paracetamol")).ID
	f.ReceiveGoods(t, apptest.BuildReceiptLine(itemID, 20, "2031-03-31"), apptest.BuildReceiptLine(itemID, 5, "2031-06"))
	submitted := queuePrescription(t, f, apptest.BuildItemLine(itemID, 8))
	require.Equal(t, 25, getStockLevel(t, f, itemID, api.UnitKindPharmacy).Qty)

	f.Server.Clock.Set(time.Date(2031, time.April, 1, 0, 10, 0, 0, wib))

	require.Equal(t, []int{3}, listMissingQuantities(t, sendDispense(t, f, submitted.ID)))
}

func TestDispensingChargesEachItemLineAtItsPrice(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	line := apptest.BuildItemLine(stockParacetamol(t, f, 20), 6)

	f.DispensePrescription(t, queuePrescription(t, f, line, apptest.BuildFreeTextLine("Madu"), line).ID)

	var total int
	require.NoError(t, f.Server.Pool.QueryRow(t.Context(), "SELECT sum(quantity * unit_price) FROM bill_lines WHERE kind = 'medicine'").Scan(&total))
	require.Equal(t, 12000, total)
}

func TestAllergyRecordedAfterPrescribingNeedsThePharmacistsAcknowledgement(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	itemID := f.CreateItemWithStock(t, apptest.BuildItemInput("Amoxicillin 500 mg"), 20).ID
	submitted := f.SubmitPrescription(t, visit.ID, apptest.BuildItemLine(itemID, 15))
	allergy := addPenicillinAllergy(t, f, visit.PatientID).Items[0]

	sendDispense(t, f, submitted.ID).RequireError(t, http.StatusConflict, "allergyUnacknowledged")
	input := api.DispenseInput{AcknowledgedAllergyIds: []uuid.UUID{allergy.ID}}
	dispensed := apptest.Post[api.Dispensing](t, f.Pharmacist, buildPrescriptionPath(submitted.ID, "/dispense"), input)

	require.Equal(t, &f.Pharmacist.ID, dispensed.Detail.Prescription.Items[0].AllergyWarnings[0].AcknowledgedByID)
}

func TestPharmacistSeesTheLatestWeight(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	submitted := queueStockedPrescription(t, f)
	reading := apptest.BuildNormalVitals(submitted.VisitID)
	reading.WeightKg = new(61.5)
	f.RecordVitals(t, reading)
	f.RecordVitals(t, apptest.BuildNormalVitals(submitted.VisitID))

	require.Equal(t, new(61.5), apptest.Get[api.Dispensing](t, f.Pharmacist, buildPrescriptionPath(submitted.ID, "/dispensing")).Detail.WeightKg)
}

func TestDispensingFinishesTheVisitOfAnOutsidePrescription(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModuleOutpatient, api.ModuleInpatient, api.ModuleEmergency)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))
	apptest.Post[api.Prescription](t, f.Pharmacist, "/outside-prescriptions", input)

	f.DispensePrescription(t, input.ID)

	record := f.GetChart(t, input.PatientID).Items[0]
	require.Equal(t, []any{api.VisitChannelOutsidePrescription, api.VisitStatusAwaitingPayment}, []any{record.Visit.Channel, record.Visit.Status})
	require.Equal(t, "dr. Sari", record.Prescriptions[0].PrescriberName)
}

func TestReplayedOutsidePrescriptionOpensOneVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))

	for range 2 {
		apptest.Post[api.Prescription](t, f.Pharmacist, "/outside-prescriptions", input)
	}

	require.Equal(t, 1, f.GetChart(t, input.PatientID).VisitCount)
}

func TestReturningOutsidePrescriptionCancelsItsVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))
	apptest.Post[api.Prescription](t, f.Pharmacist, "/outside-prescriptions", input)

	require.Equal(t, api.PrescriptionStatusCancelled, returnPrescription(t, f, input.ID).Status)
	require.Equal(t, api.VisitStatusCancelled, f.GetChart(t, input.PatientID).Items[0].Visit.Status)
}

func TestReportedAllergyWarnsOnOutsidePrescription(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))
	input.ReportedAllergy = new("parasetamol")
	apptest.Post[api.Prescription](t, f.Pharmacist, "/outside-prescriptions", input)

	sendDispense(t, f, input.ID).RequireError(t, http.StatusConflict, "allergyUnacknowledged")
}

func TestVisitOfAnOutsidePrescriptionRefusesClinicalEntries(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := apptest.Post[api.Prescription](t, f.Pharmacist, "/outside-prescriptions", buildOutsideInput(t, f, stockParacetamol(t, f, 10))).VisitID

	for _, response := range []apptest.Response{
		f.Doctor.Send(t, http.MethodPost, "/prescriptions", apptest.BuildPrescriptionInput(visitID, apptest.BuildFreeTextLine("Cetirizine"))),
		f.Doctor.Send(t, http.MethodPut, "/encounters/"+uuid.NewString(), apptest.BuildEncounterInput(visitID)),
		f.Nurse.Send(t, http.MethodPost, "/vitals", apptest.BuildNormalVitals(visitID)),
	} {
		response.RequireError(t, http.StatusConflict, "visitPharmacyOnly")
	}
}

func TestCancelledVisitOfAnOutsidePrescriptionHasACancellationTime(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))
	apptest.Post[api.Prescription](t, f.Pharmacist, "/outside-prescriptions", input)

	returnPrescription(t, f, input.ID)

	visit := f.GetChart(t, input.PatientID).Items[0].Visit
	require.NotNil(t, visit.CancelledAt)
	require.Nil(t, visit.ClosedAt)
}
