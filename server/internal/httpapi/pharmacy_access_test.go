package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func init() {
	pharmacyModule := []api.Module{api.ModulePharmacy}
	newCase := func(build func(t *testing.T, f *apptest.Facility) accessRequest, roles ...api.Role) accessCase {
		return accessCase{roles: roles, modules: pharmacyModule, build: build}
	}

	registerAccessCases(map[string]accessCase{
		"listPrescriptions": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/prescriptions", privateID: queueStockedPrescription(t, f).ID}
		}, api.RolePharmacist),
		"getDispensing": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: buildPrescriptionPath(queueStockedPrescription(t, f).ID, "/dispensing")}
		}, api.RolePharmacist),
		"dispensePrescription": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: buildPrescriptionPath(queueStockedPrescription(t, f).ID, "/dispense")}
		}, api.RolePharmacist),
		"returnPrescription": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: buildPrescriptionPath(queueStockedPrescription(t, f).ID, "/return"), body: api.ReasonInput{Reason: "Dose"}}
		}, api.RolePharmacist),
		"listReturnedPrescriptions": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/returned-prescriptions", privateID: returnPrescription(t, f, queueStockedPrescription(t, f).ID).ID}
		}, api.RoleDoctor),
		"recordOutsidePrescription": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/outside-prescriptions", body: buildOutsideInput(t, f, stockParacetamol(t, f, 10))}
		}, api.RolePharmacist),
		"searchPharmacyPatients": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/pharmacy-patients?search=kartini", privateID: f.CreatePatient(t, "Kartini").ID}
		}, api.RolePharmacist),
		"createPharmacyPatient": newCase(func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/pharmacy-patients", body: buildPharmacyPatientInput(), privateID: f.ID}
		}, api.RolePharmacist),
		"searchMedicines": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/medicines?visit=" + createWardVisit(t, f).ID.String()}
		}, api.RoleDoctor),

		"listItems": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/items", privateID: stockParacetamol(t, f, 10)}
		}, api.RolePharmacist),
		"createItem": newCase(func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/items", body: apptest.BuildItemInput("Paracetamol"), privateID: f.ID}
		}, api.RolePharmacist),
		"updateItem": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			input := apptest.BuildItemInput("Paracetamol")
			return accessRequest{method: http.MethodPut, path: "/items/" + f.CreateItem(t, input).ID.String(), body: input}
		}, api.RolePharmacist),
		"getItemStock": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/items/" + stockParacetamol(t, f, 10).String() + "/stock"}
		}, api.RolePharmacist),
		"listStockMoves": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/items/" + stockParacetamol(t, f, 10).String() + "/moves"}
		}, api.RolePharmacist),
		"listStock": newCase(func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/stock?location=" + f.UnitIDs[api.UnitKindPharmacy].String()}
		}, api.RolePharmacist),
		"adjustStock": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			batch := getStockLevel(t, f, stockParacetamol(t, f, 10), api.UnitKindPharmacy).Batches[0]
			return accessRequest{method: http.MethodPost, path: "/stock-adjustments", body: buildAdjustmentInput(batch, 9)}
		}, api.RolePharmacist),
		"listGoodsReceipts": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/goods-receipts", privateID: stockParacetamol(t, f, 10)}
		}, api.RolePharmacist),
		"createGoodsReceipt": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			line := apptest.BuildReceiptLine(stockParacetamol(t, f, 10), 5, formatDaysAhead(f, 365))
			return accessRequest{method: http.MethodPost, path: "/goods-receipts", body: apptest.BuildReceiptInput(line)}
		}, api.RolePharmacist),
		"sendTransfer": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			line := api.TransferLineInput{ItemID: stockParacetamol(t, f, 10), Qty: 5}
			return accessRequest{method: http.MethodPost, path: "/transfers", body: buildTransferInput(f, api.UnitKindEmergency, line)}
		}, api.RolePharmacist),
		"listTransfers": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/transfers", privateID: sendTransfer(t, f, api.UnitKindEmergency, stockParacetamol(t, f, 10), 5).ID}
		}, api.RolePharmacist, api.RoleNurse),
		"receiveTransfer": newCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: buildReceivePath(sendTransfer(t, f, api.UnitKindEmergency, stockParacetamol(t, f, 10), 5).ID)}
		}, api.RolePharmacist, api.RoleNurse),
	})
}

func buildReceivePath(transferID uuid.UUID) string {
	return "/transfers/" + transferID.String() + "/receive"
}
