package apptest

import (
	"testing"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

// BuildTestInput returns a test of kind, with a unique name, that costs Rp 85.000.
func BuildTestInput(kind api.OrderKind) api.PriceListEntryInput {
	input := api.PriceListEntryInput{Kind: api.PriceListKindTest, Name: "Test " + uuid.NewString(), OrderKind: &kind, Price: new(int64(85000))}
	if kind == api.OrderKindLab {
		input.Analytes = []api.Analyte{{Name: "Haemoglobin", Unit: new("g/dL"), Range: new("12,0-16,0"), MaleRange: new("13,0-17,0")}}
	}
	return input
}

// AddPriceListEntry saves input as a new entry.
func (f *Facility) AddPriceListEntry(t *testing.T, input api.PriceListEntryInput) api.PriceListEntry {
	t.Helper()
	return Put[api.PriceListEntry](t, f.Admin, "/price-list/"+uuid.NewString(), input)
}

// OrderTest orders testID as the doctor.
func (f *Facility) OrderTest(t *testing.T, visitID, testID uuid.UUID) api.Order {
	t.Helper()
	return Post[api.OrderList](t, f.Doctor, "/orders", api.OrderInput{ID: uuid.New(), VisitID: visitID, TestIds: []uuid.UUID{testID}}).Items[0]
}

// CreateOrder adds a test of kind to the catalogue and orders it.
func (f *Facility) CreateOrder(t *testing.T, visitID uuid.UUID, kind api.OrderKind) api.Order {
	t.Helper()
	return f.OrderTest(t, visitID, f.AddPriceListEntry(t, BuildTestInput(kind)).ID)
}

// BuildResultInput returns a first result whose only value is a haemoglobin with the range 12,0-16,0.
func BuildResultInput(value string) api.ResultInput {
	return api.ResultInput{ID: uuid.New(), Values: []api.ResultValueInput{{Name: "Haemoglobin", Value: value, Unit: new("g/dL"), Range: new("12,0-16,0")}}}
}

// RecordResult records input as lab staff.
func (f *Facility) RecordResult(t *testing.T, orderID uuid.UUID, input api.ResultInput) api.Order {
	t.Helper()
	return Post[api.Order](t, f.LabStaff, "/orders/"+orderID.String()+"/results", input)
}
