package httpapi_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func listOrderIDs(orders []api.Order) []uuid.UUID {
	return store.ConvertRows(orders, func(order api.Order) uuid.UUID { return order.ID })
}

func TestChartListsOrdersUnderTheirVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	order := f.RecordResult(t, f.CreateOrder(t, visit.ID, api.OrderKindLab).ID, apptest.BuildResultInput("11,2"))
	createResultedOrder(t, f)

	chart := f.GetChart(t, visit.PatientID)

	require.Equal(t, []api.Order{order}, chart.Items[0].Orders)
	require.Empty(t, chart.EarlierOrders)
}

func TestChartCarriesOutstandingOrdersAndLatestResultsOfEarlierVisits(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID, test := f.CreatePatient(t, "Kartini").ID, addLabTest(t, f)
	visit := f.OpenVisit(t, patientID, api.UnitKindOutpatient)
	pending := f.OrderTest(t, visit.ID, test.ID)
	var resulted []api.Order
	for range 7 {
		resulted = append(resulted, f.RecordResult(t, f.OrderTest(t, visit.ID, test.ID).ID, apptest.BuildResultInput("13")))
	}
	reviewResults(t, f, resulted[1:]...).RequireSuccess(t)
	f.FinishVisit(t, visit.ID)
	for range 10 {
		f.FinishVisit(t, f.OpenVisit(t, patientID, api.UnitKindOutpatient).ID)
	}

	chart := f.GetChart(t, patientID)

	expectedIDs := []uuid.UUID{resulted[6].ID, resulted[5].ID, resulted[4].ID, resulted[3].ID, resulted[0].ID, pending.ID}
	require.Equal(t, expectedIDs, listOrderIDs(chart.EarlierOrders))
}

func TestResultStaysReadableAfterModuleIsDisabled(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createResultedOrder(t, f)

	f.DisableModules(t, api.ModuleLaboratory, api.ModuleRadiology)

	require.Equal(t, order, getOrderRecord(t, f.Doctor, order).Order)
}

func TestOrderRecordHasSamePatientsPreviousResultOfSameTest(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID, test := f.CreatePatient(t, "Kartini").ID, addLabTest(t, f)
	recordResult := func(visitID, testID uuid.UUID) api.Order {
		return f.RecordResult(t, f.OrderTest(t, visitID, testID).ID, apptest.BuildResultInput("13"))
	}
	earlierVisit := f.OpenVisit(t, patientID, api.UnitKindOutpatient)
	previous := recordResult(earlierVisit.ID, test.ID)
	recordResult(earlierVisit.ID, addLabTest(t, f).ID)
	recordResult(createWardVisit(t, f).ID, test.ID)
	visit := f.OpenVisit(t, patientID, api.UnitKindEmergency)
	order := recordResult(visit.ID, test.ID)
	recordResult(visit.ID, test.ID)

	require.Equal(t, &previous, getOrderRecord(t, f.Doctor, order).PreviousOrder)
}

func TestPatientOrdersFilterByAnalyteInAnyCase(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	matching := f.RecordResult(t, f.CreateOrder(t, visit.ID, api.OrderKindLab).ID, apptest.BuildResultInput("13"))
	f.RecordResult(t, f.CreateOrder(t, visit.ID, api.OrderKindRadiology).ID, api.ResultInput{ID: uuid.New(), Report: "Clear lungs"})

	page := apptest.Get[api.OrderPage](t, f.Doctor, "/patients/"+visit.PatientID.String()+"/orders?analyte=HAEMOGLOBIN")

	require.Equal(t, []api.Order{matching}, page.Items)
}

func TestPatientOrdersContinueAcrossPages(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit, test := createWardVisit(t, f), addLabTest(t, f)
	var expectedIDs []uuid.UUID
	for range 52 {
		expectedIDs = slices.Insert(expectedIDs, 0, f.OrderTest(t, visit.ID, test.ID).ID)
	}
	path := "/patients/" + visit.PatientID.String() + "/orders"

	firstPage := apptest.Get[api.OrderPage](t, f.Doctor, path)
	secondPage := apptest.Get[api.OrderPage](t, f.Doctor, path+"?cursor="+*firstPage.NextCursor)

	require.Equal(t, expectedIDs, listOrderIDs(append(firstPage.Items, secondPage.Items...)))
	require.Nil(t, secondPage.NextCursor)
}
