package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func TestSentTransferIsInTransit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 20)

	sendTransfer(t, f, api.UnitKindEmergency, itemID, 8)

	source, destination := getStockLevel(t, f, itemID, api.UnitKindPharmacy), getStockLevel(t, f, itemID, api.UnitKindEmergency)
	require.Equal(t, []int{12, 8, 0, 8}, []int{source.Qty, source.OutgoingQty, destination.Qty, destination.IncomingQty})
	require.Equal(t, new(1), getHomeCounts(t, f.Nurse).IncomingTransfers)
}

func TestReceivedTransferKeepsBatchesAndExpiries(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := f.CreateItem(t, apptest.BuildItemInput("Paracetamol")).ID
	earlier, later := formatDaysAhead(f, 60), formatDaysAhead(f, 150)
	f.ReceiveGoods(t, apptest.BuildReceiptLine(itemID, 4, earlier), apptest.BuildReceiptLine(itemID, 16, later))

	received := apptest.Post[api.Transfer](t, f.Nurse, buildReceivePath(sendTransfer(t, f, api.UnitKindEmergency, itemID, 10).ID), nil)

	require.Equal(t, api.TransferStatusReceived, received.Status)
	require.Equal(t, map[string]int{earlier: 0, later: 10}, listBatchQuantities(t, f, itemID, api.UnitKindPharmacy))
	require.Equal(t, map[string]int{earlier: 4, later: 6}, listBatchQuantities(t, f, itemID, api.UnitKindEmergency))
}

func TestReplayedTransferCountsOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	itemID := stockParacetamol(t, f, 20)
	input := buildTransferInput(f, api.UnitKindEmergency, api.TransferLineInput{ItemID: itemID, Qty: 6})

	sent := apptest.RunConcurrently(8, func(int) apptest.Response { return f.Pharmacist.Send(t, http.MethodPost, "/transfers", input) })
	received := apptest.RunConcurrently(8, func(int) apptest.Response { return f.Nurse.Send(t, http.MethodPost, buildReceivePath(input.ID), nil) })

	require.Equal(t, map[int]int{http.StatusCreated: 8, http.StatusOK: 8}, apptest.CountStatuses(append(sent, received...)))
	require.Equal(t, []int{14, 6}, []int{getStockLevel(t, f, itemID, api.UnitKindPharmacy).Qty, getStockLevel(t, f, itemID, api.UnitKindEmergency).Qty})
}

func TestTransferLinesOfOneItemShareItsStock(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	line := api.TransferLineInput{ItemID: stockParacetamol(t, f, 10), Qty: 6}

	response := f.Pharmacist.Send(t, http.MethodPost, "/transfers", buildTransferInput(f, api.UnitKindEmergency, line, line))

	require.Equal(t, []int{2}, listMissingQuantities(t, response))
}

func TestTransferToItsOwnSourceIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildTransferInput(f, api.UnitKindPharmacy, api.TransferLineInput{ItemID: stockParacetamol(t, f, 10), Qty: 6})

	f.Pharmacist.Send(t, http.MethodPost, "/transfers", input).RequireFieldError(t, "toUnitId", "sameLocation")
}

func TestNurseCannotSeeOrReceiveAnotherUnitsTransfer(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	transfer := sendTransfer(t, f, api.UnitKindOutpatient, stockParacetamol(t, f, 20), 10)

	require.Empty(t, apptest.Get[api.TransferList](t, f.Nurse, "/transfers").Items)
	f.Nurse.Send(t, http.MethodPost, buildReceivePath(transfer.ID), nil).RequireError(t, http.StatusForbidden, "forbidden")
}

// stockInvariantViolations are queries that count the rows that break each invariant.
var stockInvariantViolations = map[string]string{
	"a batch equals the sum of its moves": `SELECT count(*) FROM stock_batches b
		WHERE qty < 0 OR qty <> (SELECT sum(qty) FROM stock_moves WHERE batch_id = b.id)`,
	"a balance equals the sum of the moves so far": `SELECT count(*) FROM (
		SELECT balance, sum(qty) OVER (PARTITION BY item_id, location_id ORDER BY id) AS total FROM stock_moves) m WHERE balance <> total`,
	"a line is deducted once if dispensed, and never otherwise": `SELECT count(*) FROM prescription_lines l JOIN prescriptions p ON p.id = l.prescription_id
		WHERE (SELECT coalesce(-sum(qty), 0) FROM stock_moves WHERE ref_id = p.id AND line_index = l.position) <> CASE WHEN p.status = 'dispensed' THEN l.qty ELSE 0 END`,
	"a received transfer adds what it took": `SELECT count(*) FROM transfers t WHERE (SELECT sum(qty) FROM stock_moves WHERE ref_id = t.id) <> 0`,
}

func TestConcurrentStockWritesKeepTheLedgerConsistent(t *testing.T) {
	t.Parallel()
	const clientCount, roundCount = 32, 3
	f := apptest.NewFacility(t)
	random := rand.New(rand.NewPCG(6, 6))
	var itemIDs []uuid.UUID
	for index := range 4 {
		itemID := f.CreateItemWithStock(t, apptest.BuildItemInput(fmt.Sprint("Item ", index)), 150).ID
		f.ReceiveGoods(t, apptest.BuildReceiptLine(itemID, 40, formatDaysAhead(f, 30)))
		itemIDs = append(itemIDs, itemID)
	}
	var dispensedCount int

	for range roundCount {
		requests := buildContendingRequests(t, f, random, itemIDs, clientCount)
		responses := apptest.RunConcurrently(clientCount, func(index int) []apptest.Response {
			var responses []apptest.Response
			for _, request := range requests[index] {
				responses = append(responses, f.Pharmacist.Send(t, http.MethodPost, request.path, request.body))
			}
			return responses
		})
		for _, response := range slices.Concat(responses...) {
			// A transfer that was short was never created, so receiving it is forbidden.
			require.Contains(t, []string{"", "stockShortfall", "stockChanged", "prescriptionDispensed", "forbidden"}, response.Error.Code, "%s", response.Body)
			if response.OperationID == "dispensePrescription" && response.Status == http.StatusOK {
				dispensedCount++
			}
		}
	}

	require.NotZero(t, dispensedCount)
	require.Len(t, listQueuedIDs(t, f), roundCount*clientCount/4-dispensedCount)
	for invariant, statement := range stockInvariantViolations {
		var violationCount int
		require.NoError(t, f.Server.Pool.QueryRow(t.Context(), statement).Scan(&violationCount))
		require.Zero(t, violationCount, invariant)
	}
}

// buildContendingRequests returns the requests of each client. In each group of four clients, two dispense the same
// prescription, one transfers and one adjusts, with the items in a random order.
func buildContendingRequests(t *testing.T, f *apptest.Facility, random *rand.Rand, itemIDs []uuid.UUID, clientCount int) [][]accessRequest {
	var requests [][]accessRequest
	for groupIndex := range clientCount / 4 {
		var prescriptionLines []api.PrescriptionLineInput
		var transferLines []api.TransferLineInput
		for _, index := range random.Perm(len(itemIDs)) {
			prescriptionLines = append(prescriptionLines, apptest.BuildItemLine(itemIDs[index], 1+random.IntN(12)))
			transferLines = slices.Insert(transferLines, 0, api.TransferLineInput{ItemID: itemIDs[index], Qty: 1 + random.IntN(8)})
		}
		dispense := accessRequest{path: buildPrescriptionPath(queuePrescription(t, f, prescriptionLines...).ID, "/dispense")}
		transfer := buildTransferInput(f, api.UnitKindEmergency, transferLines...)
		if groupIndex%3 == 2 {
			transfer.FromUnitID, transfer.ToUnitID = transfer.ToUnitID, transfer.FromUnitID
		}
		batch := getStockLevel(t, f, itemIDs[random.IntN(len(itemIDs))], api.UnitKindPharmacy).Batches[random.IntN(2)]
		requests = append(requests,
			[]accessRequest{dispense},
			[]accessRequest{dispense},
			[]accessRequest{{path: "/transfers", body: transfer}, {path: buildReceivePath(transfer.ID)}},
			[]accessRequest{{path: "/stock-adjustments", body: buildAdjustmentInput(batch, batch.Qty+3)}},
		)
	}
	return requests
}
