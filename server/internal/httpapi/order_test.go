package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func listTestChargePrices(t *testing.T, f *apptest.Facility) []int64 {
	rows, err := f.Server.Pool.Query(t.Context(), "SELECT unit_price FROM bill_lines WHERE kind = 'test' AND voided_at IS NULL")
	require.NoError(t, err)
	prices, err := pgx.CollectRows(rows, pgx.RowTo[int64])
	require.NoError(t, err)
	return prices
}

func TestCreateOrdersChargesEachTest(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)

	orders := apptest.Post[api.OrderList](t, f.Doctor, "/orders", buildOrderInput(visit.ID, addLabTest(t, f).ID, addLabTest(t, f).ID)).Items

	require.Len(t, orders, 2)
	require.Equal(t, []int64{85000, 85000}, listTestChargePrices(t, f))
}

func TestCreateOrdersStartsCare(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)

	f.CreateOrder(t, visit.ID, api.OrderKindLab)

	require.Equal(t, api.VisitStatusInCare, f.GetChart(t, visit.PatientID).Items[0].Visit.Status)
}

func TestConcurrentReplaysCreateOneOrder(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOrderInput(createWardVisit(t, f).ID, addLabTest(t, f).ID)

	responses := apptest.RunConcurrently(8, func(int) apptest.Response { return f.Doctor.Send(t, http.MethodPost, "/orders", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 8}, apptest.CountStatuses(responses))
	require.Len(t, listQueuedOrderIDs(t, f.LabStaff, ""), 1)
	require.Len(t, listTestChargePrices(t, f), 1)
}

func TestCreateOrdersCreatesNoneIfOneModuleIsDisabled(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOrderInput(createWardVisit(t, f).ID, addLabTest(t, f).ID, f.AddPriceListEntry(t, apptest.BuildTestInput(api.OrderKindRadiology)).ID)
	f.DisableModules(t, api.ModuleRadiology)

	f.Doctor.Send(t, http.MethodPost, "/orders", input).RequireError(t, http.StatusForbidden, "moduleDisabled")

	require.Empty(t, listQueuedOrderIDs(t, f.LabStaff, ""))
}

func TestStoppingOrderVoidsItsCharge(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	reason := api.ReasonInput{Reason: "Not needed"}

	apptest.Post[api.Order](t, f.Doctor, buildOrderPath(createLabOrder(t, f), "/cancel"), reason)
	apptest.Post[api.Order](t, f.LabStaff, buildOrderPath(createLabOrder(t, f), "/reject"), reason)

	require.Empty(t, listTestChargePrices(t, f))
}

func TestRejectionReachesDoctorWithItsReason(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	apptest.Post[api.Order](t, f.LabStaff, buildOrderPath(createLabOrder(t, f), "/reject"), api.ReasonInput{Reason: "Clotted sample"})

	items := apptest.Get[api.OrderQueue](t, f.Doctor, "/orders?status=unreviewed").Items

	require.Len(t, items, 1)
	require.Equal(t, api.OrderStatusRejected, items[0].Order.Status)
	require.Equal(t, new("Clotted sample"), items[0].Order.StopReason)
}

func TestResultedOrderCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	response := f.Doctor.Send(t, http.MethodPost, buildOrderPath(createResultedOrder(t, f), "/cancel"), api.ReasonInput{Reason: "Not needed"})

	response.RequireError(t, http.StatusConflict, "orderResulted")
}

func TestCancellationRacingResultHasOneWinner(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for range 8 {
		order := createLabOrder(t, f)

		responses := apptest.RunConcurrently(2, func(index int) apptest.Response {
			if index == 0 {
				return f.Doctor.Send(t, http.MethodPost, buildOrderPath(order, "/cancel"), api.ReasonInput{Reason: "Not needed"})
			}
			return f.LabStaff.Send(t, http.MethodPost, buildOrderPath(order, "/results"), apptest.BuildResultInput("13"))
		})

		require.Equal(t, 1, apptest.CountStatuses(responses)[http.StatusConflict])
		require.Equal(t, responses[1].Status == http.StatusCreated, getOrderRecord(t, f.Doctor, order).Order.Result != nil)
	}
}

func TestStartingOrderAgainKeepsItsTime(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	path := buildOrderPath(createLabOrder(t, f), "/start")
	first := apptest.Post[api.Order](t, f.LabStaff, path, nil)

	require.Equal(t, api.OrderStatusInProgress, first.Status)
	require.Equal(t, first, apptest.Post[api.Order](t, f.LabStaff, path, nil))
}

func TestOrderQueueSortsUrgentThenOldestAcrossPages(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit, test := createWardVisit(t, f), addLabTest(t, f)
	var expectedIDs []uuid.UUID
	for range 51 {
		expectedIDs = append(expectedIDs, f.OrderTest(t, visit.ID, test.ID).ID)
	}
	urgentInput := buildOrderInput(visit.ID, test.ID)
	urgentInput.Urgent = true
	expectedIDs = slices.Insert(expectedIDs, 0, apptest.Post[api.OrderList](t, f.Doctor, "/orders", urgentInput).Items[0].ID)

	nextCursor := apptest.Get[api.OrderQueue](t, f.LabStaff, "/orders").NextCursor

	require.NotNil(t, nextCursor)
	require.Equal(t, expectedIDs, append(listQueuedOrderIDs(t, f.LabStaff, ""), listQueuedOrderIDs(t, f.LabStaff, "?cursor="+*nextCursor)...))
}

func TestResultMovesOrderToCompletedList(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createResultedOrder(t, f)

	require.Empty(t, listQueuedOrderIDs(t, f.LabStaff, ""))
	require.Equal(t, []uuid.UUID{order.ID}, listQueuedOrderIDs(t, f.LabStaff, "?status=completed"))
}

func TestLabStaffListOnlyOrdersOfTheirUnitsKind(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	radiographer := f.AddClient(t, api.RoleLabStaff, f.UnitIDs[api.UnitKindRadiology])
	createLabOrder(t, f)
	radiologyOrder := f.CreateOrder(t, createWardVisit(t, f).ID, api.OrderKindRadiology)

	require.Equal(t, []uuid.UUID{radiologyOrder.ID}, listQueuedOrderIDs(t, radiographer, ""))
	require.Empty(t, listQueuedOrderIDs(t, radiographer, "?kind=lab"))
}

func TestLabStaffCannotAccessOrderOfAnotherKind(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	radiographer := f.AddClient(t, api.RoleLabStaff, f.UnitIDs[api.UnitKindRadiology])
	order := createLabOrder(t, f)
	image := uploadOrderImage(t, f, order)

	for _, request := range []accessRequest{
		{method: http.MethodGet},
		{method: http.MethodGet, path: "/images/" + image.ID.String()},
		{method: http.MethodPost, path: "/start"},
		{method: http.MethodPost, path: "/reject", body: api.ReasonInput{Reason: "Clotted sample"}},
		{method: http.MethodPost, path: "/results", body: apptest.BuildResultInput("13")},
		{method: http.MethodPost, path: "/images", body: buildOrderImageBody(t)},
	} {
		radiographer.Send(t, request.method, buildOrderPath(order, request.path), request.body).RequireError(t, http.StatusForbidden, "forbidden")
	}
}

func TestNurseListsOnlyOrdersOfOwnUnits(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	wardOrder := createLabOrder(t, f)
	f.CreateOrder(t, f.CreateVisit(t, api.UnitKindOutpatient).ID, api.OrderKindLab)

	require.Equal(t, []uuid.UUID{wardOrder.ID}, listQueuedOrderIDs(t, f.Nurse, ""))
}

func TestHomeCountsOrdersByRole(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	createLabOrder(t, f)
	createLabOrder(t, f)
	createResultedOrder(t, f)

	for role, expected := range map[api.Role][]*int{
		api.RoleDoctor: {new(2), new(1)}, api.RoleNurse: {new(2), nil}, api.RoleLabStaff: {new(2), nil}, api.RoleClerk: {nil, nil},
	} {
		counts := apptest.Get[api.Home](t, f.GetClient(role), "/home").Counts
		require.Equal(t, expected, []*int{counts.OpenOrders, counts.UnreviewedResults}, role)
	}
}

func TestOrderRecordPrefillsRangeForPatientsSex(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for sex, expectedRange := range map[api.Sex]string{api.SexFemale: "12,0-16,0", api.SexMale: "13,0-17,0"} {
		input := apptest.BuildPatientInput("Dwi")
		input.Sex = sex
		visit := f.OpenVisit(t, apptest.Post[api.Patient](t, f.Clerk, "/patients", input).ID, api.UnitKindOutpatient)

		record := getOrderRecord(t, f.LabStaff, f.CreateOrder(t, visit.ID, api.OrderKindLab))

		require.Equal(t, []api.Analyte{{Name: "Haemoglobin", Unit: new("g/dL"), Range: &expectedRange}}, record.Analytes)
	}
}

func TestOrderRecordHasAllergiesForCliniciansOnly(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	allergies := addPenicillinAllergy(t, f, visit.PatientID)
	order := f.CreateOrder(t, visit.ID, api.OrderKindLab)

	require.Equal(t, &allergies, getOrderRecord(t, f.Nurse, order).Allergies)
	require.Nil(t, getOrderRecord(t, f.LabStaff, order).Allergies)
}

func TestOrderStepsAreAudited(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	order := f.CreateOrder(t, visit.ID, api.OrderKindLab)

	apptest.Post[api.Order](t, f.LabStaff, buildOrderPath(order, "/start"), nil)
	f.Doctor.Send(t, http.MethodGet, buildOrderPath(order, "/images/"+uploadOrderImage(t, f, order).ID.String()), nil).RequireSuccess(t)
	f.RecordResult(t, order.ID, apptest.BuildResultInput("13"))
	f.RecordResult(t, order.ID, buildCorrectionInput("14"))
	reviewResults(t, f, getOrderRecord(t, f.Doctor, order).Order).RequireSuccess(t)

	require.Subset(t, f.ListAuditActions(t, visit.PatientID), []string{
		"order.create", "order.start", "order.addImage", "order.openImage", "result.record", "result.correct", "order.open", "result.review",
	})
}

func TestNurseWithLabRoleButNoLabUnitRecordsAResult(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildMemberInput(true, api.RoleNurse, api.RoleLabStaff)
	input.UnitIds = []uuid.UUID{f.UnitIDs[api.UnitKindOutpatient]}
	sendMemberUpdate(t, f.Admin, f.Members[api.RoleNurse].ID, input).RequireSuccess(t)

	f.Nurse.Send(t, http.MethodPost, buildOrderPath(createLabOrder(t, f), "/results"), apptest.BuildResultInput("13")).RequireSuccess(t)
}

func deactivateDoctor(t *testing.T, f *apptest.Facility) {
	sendMemberUpdate(t, f.Admin, f.Members[api.RoleDoctor].ID, buildMemberInput(false, api.RoleDoctor)).RequireSuccess(t)
}

func TestNewResultReachesOtherDoctorsOnceItsDoctorIsDeactivated(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order, colleague := createResultedOrder(t, f), f.AddClient(t, api.RoleDoctor)
	require.Empty(t, listQueuedOrderIDs(t, colleague, "?status=unreviewed"))

	deactivateDoctor(t, f)

	require.Equal(t, []uuid.UUID{order.ID}, listQueuedOrderIDs(t, colleague, "?status=unreviewed"))
	require.Equal(t, new(1), getHomeCounts(t, colleague).UnreviewedResults)
}
