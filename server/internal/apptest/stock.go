package apptest

import (
	"testing"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

// BuildItemInput returns a tablet without a minimum that costs Rp 1,000.
func BuildItemInput(name string) api.ItemInput {
	return api.ItemInput{ID: uuid.New(), Name: name, Form: "Tablet", Unit: "tablet", Price: 1000}
}

// CreateItem adds input as the pharmacist.
func (f *Facility) CreateItem(t *testing.T, input api.ItemInput) api.Item {
	t.Helper()
	return Post[api.Item](t, f.Pharmacist, "/items", input)
}

// BuildReceiptLine returns qty units of itemID in a batch that is named after its expiry.
func BuildReceiptLine(itemID uuid.UUID, qty int, expiry string) api.GoodsReceiptLineInput {
	return api.GoodsReceiptLineInput{ItemID: itemID, Batch: "B" + expiry, Expiry: expiry, Qty: qty, UnitCost: 700}
}

// BuildReceiptInput returns a delivery to the pharmacy with an unused invoice number.
func BuildReceiptInput(lines ...api.GoodsReceiptLineInput) api.GoodsReceiptInput {
	return api.GoodsReceiptInput{ID: uuid.New(), Supplier: "PT Sehat Farma", InvoiceNo: uuid.NewString(), Lines: lines}
}

// ReceiveGoods adds lines to the pharmacy's stock.
func (f *Facility) ReceiveGoods(t *testing.T, lines ...api.GoodsReceiptLineInput) api.GoodsReceipt {
	t.Helper()
	return Post[api.GoodsReceipt](t, f.Pharmacist, "/goods-receipts", BuildReceiptInput(lines...))
}

// CreateItemWithStock adds input, with qty units in the pharmacy that expire in two years.
func (f *Facility) CreateItemWithStock(t *testing.T, input api.ItemInput, qty int) api.Item {
	t.Helper()
	item := f.CreateItem(t, input)
	f.ReceiveGoods(t, BuildReceiptLine(item.ID, qty, f.Server.Clock.Now().AddDate(2, 0, 0).Format("2006-01")))
	return item
}

// DispensePrescription dispenses from the pharmacy.
func (f *Facility) DispensePrescription(t *testing.T, prescriptionID uuid.UUID) api.Dispensing {
	t.Helper()
	return Post[api.Dispensing](t, f.Pharmacist, "/prescriptions/"+prescriptionID.String()+"/dispense", nil)
}
