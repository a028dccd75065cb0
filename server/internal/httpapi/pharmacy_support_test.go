package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func stockParacetamol(t *testing.T, f *apptest.Facility, qty int) uuid.UUID {
	return f.CreateItemWithStock(t, apptest.BuildItemInput("Paracetamol 500 mg"), qty).ID
}

func queuePrescription(t *testing.T, f *apptest.Facility, lines ...api.PrescriptionLineInput) api.Prescription {
	return f.SubmitPrescription(t, f.CreateVisit(t, api.UnitKindOutpatient).ID, lines...)
}

func queueStockedPrescription(t *testing.T, f *apptest.Facility) api.Prescription {
	return queuePrescription(t, f, apptest.BuildItemLine(stockParacetamol(t, f, 20), 6))
}

func sendDispense(t *testing.T, f *apptest.Facility, prescriptionID uuid.UUID) apptest.Response {
	return f.Pharmacist.Send(t, http.MethodPost, buildPrescriptionPath(prescriptionID, "/dispense"), api.DispenseInput{})
}

func returnPrescription(t *testing.T, f *apptest.Facility, prescriptionID uuid.UUID) api.Prescription {
	return apptest.Post[api.Prescription](t, f.Pharmacist, buildPrescriptionPath(prescriptionID, "/return"), api.ReasonInput{Reason: "Dose too high"})
}

func listQueuedIDs(t *testing.T, f *apptest.Facility) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range apptest.Get[api.PrescriptionQueue](t, f.Pharmacist, "/prescriptions").Items {
		ids = append(ids, item.Prescription.ID)
	}
	return ids
}

// listMissingQuantities returns the shortfall of each short line in a 409 response.
func listMissingQuantities(t *testing.T, response apptest.Response) []int {
	response.RequireError(t, http.StatusConflict, "stockShortfall")
	var quantities []int
	for _, shortfall := range (*response.Error.Details)["shortfalls"].([]any) {
		quantities = append(quantities, int(shortfall.(map[string]any)["missingQty"].(float64)))
	}
	return quantities
}

func buildPharmacyPatientInput() api.PharmacyPatientInput {
	input := apptest.BuildPatientInput("Kartini")
	return api.PharmacyPatientInput{ID: input.ID, Name: input.Name, BirthDate: input.BirthDate, Sex: input.Sex}
}

func buildOutsideInput(t *testing.T, f *apptest.Facility, itemID uuid.UUID) api.OutsidePrescriptionInput {
	created := apptest.Post[api.PatientIdentity](t, f.Pharmacist, "/pharmacy-patients", buildPharmacyPatientInput())
	return api.OutsidePrescriptionInput{
		ID: uuid.New(), PatientID: created.ID, PrescriberName: "dr. Sari", Items: []api.PrescriptionLineInput{apptest.BuildItemLine(itemID, 6)},
	}
}

// formatDaysAhead returns the facility's date dayCount days from now.
func formatDaysAhead(f *apptest.Facility, dayCount int) string {
	return f.Pharmacist.LocalDate(f.Server.Clock.Now()).AddDate(0, 0, dayCount).Format(time.DateOnly)
}

// advanceDays moves the clock and signs the members in again, because their sessions may have expired.
func advanceDays(t *testing.T, f *apptest.Facility, dayCount int) {
	setPharmacyClock(t, f, f.Server.Clock.Now().AddDate(0, 0, dayCount))
}

func setPharmacyClock(t *testing.T, f *apptest.Facility, instant time.Time) {
	f.Server.Clock.Set(instant)
	for _, client := range []*apptest.Client{f.Doctor, f.Clerk, f.Pharmacist} {
		*client = *f.Server.SignIn(t, client.Email)
	}
}

func getStockLevel(t *testing.T, f *apptest.Facility, itemID uuid.UUID, kind api.UnitKind) api.StockLevel {
	for _, level := range apptest.Get[api.ItemStock](t, f.Pharmacist, "/items/"+itemID.String()+"/stock").Levels {
		if level.LocationID == f.UnitIDs[kind] {
			return level
		}
	}
	return api.StockLevel{}
}

func listBatchQuantities(t *testing.T, f *apptest.Facility, itemID uuid.UUID, kind api.UnitKind) map[string]int {
	quantities := map[string]int{}
	for _, batch := range getStockLevel(t, f, itemID, kind).Batches {
		quantities[batch.Expiry.String()] = batch.Qty
	}
	return quantities
}

func listStockMoves(t *testing.T, f *apptest.Facility, itemID uuid.UUID) []api.StockMove {
	return apptest.Get[api.StockMoveList](t, f.Pharmacist, "/items/"+itemID.String()+"/moves").Items
}

func buildAdjustmentInput(batch api.StockBatch, countedQty int) api.StockAdjustmentInput {
	return api.StockAdjustmentInput{ID: uuid.New(), BatchID: batch.ID, ExpectedQty: batch.Qty, CountedQty: countedQty, Reason: "Stock count"}
}

func buildTransferInput(f *apptest.Facility, destination api.UnitKind, lines ...api.TransferLineInput) api.TransferInput {
	return api.TransferInput{ID: uuid.New(), FromUnitID: f.UnitIDs[api.UnitKindPharmacy], ToUnitID: f.UnitIDs[destination], Lines: lines}
}

func sendTransfer(t *testing.T, f *apptest.Facility, destination api.UnitKind, itemID uuid.UUID, qty int) api.Transfer {
	return apptest.Post[api.Transfer](t, f.Pharmacist, "/transfers", buildTransferInput(f, destination, api.TransferLineInput{ItemID: itemID, Qty: qty}))
}

func getHomeCounts(t *testing.T, client *apptest.Client) api.HomeCounts {
	return apptest.Get[api.Home](t, client, "/home").Counts
}
