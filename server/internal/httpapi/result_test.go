package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func buildCorrectionInput(value string) api.ResultInput {
	input := apptest.BuildResultInput(value)
	input.BaseVersion, input.CorrectionReason = 1, new("Typing error")
	return input
}

func markCritical(input api.ResultInput) api.ResultInput {
	input.Values[0].Critical = true
	return input
}

func reviewResults(t *testing.T, f *apptest.Facility, orders ...api.Order) apptest.Response {
	return f.Doctor.Send(t, http.MethodPost, "/result-reviews", buildReviewInput(orders...))
}

func TestResultKeepsValuesAsTypedAndFlagsThemByRange(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := api.ResultInput{ID: uuid.New(), Values: []api.ResultValueInput{
		{Name: "Troponin T", Value: "<10", Range: new("<14")},
		{Name: "At the limit", Value: "12,0", Range: new("12,0-16,0")},
		{Name: "Below the limit", Value: "11,9", Range: new("12,0-16,0")},
	}}

	order := f.RecordResult(t, createLabOrder(t, f).ID, input)

	require.Equal(t, []api.ResultValue{
		{Name: "Troponin T", Value: "<10", Range: new("<14"), RangeHigh: new(14.0)},
		{Name: "At the limit", Value: "12,0", Range: new("12,0-16,0"), Number: new(12.0), RangeLow: new(12.0), RangeHigh: new(16.0)},
		{Name: "Below the limit", Value: "11,9", Range: new("12,0-16,0"), Number: new(11.9), RangeLow: new(12.0), RangeHigh: new(16.0), Flag: new(api.ResultFlagLow)},
	}, order.Result.Values)
}

func TestRecordResultRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	path := buildOrderPath(createLabOrder(t, f), "/results")
	buildValue := func(value, rangeText string) api.ResultValueInput {
		return api.ResultValueInput{Name: "Ferritin", Value: value, Range: &rangeText}
	}

	for name, testCase := range map[string]struct {
		values      []api.ResultValueInput
		field, code string
	}{
		"empty":               {nil, "values", "emptyResult"},
		"ambiguous separator": {[]api.ResultValueInput{buildValue("1.250", "20-250")}, "values.0.value", "ambiguousNumber"},
		"letter in a number":  {[]api.ResultValueInput{buildValue("1O5", "20-250")}, "values.0.value", "invalidNumber"},
		"reversed range":      {[]api.ResultValueInput{buildValue("105", "250-20")}, "values.0.range", "invalidRange"},
		"repeated analyte":    {[]api.ResultValueInput{buildValue("1", ""), buildValue("2", "")}, "values.1.name", "duplicateAnalyte"},
	} {
		t.Run(name, func(t *testing.T) {
			f.LabStaff.Send(t, http.MethodPost, path, api.ResultInput{ID: uuid.New(), Values: testCase.values}).RequireFieldError(t, testCase.field, testCase.code)
		})
	}
}

func TestReplayedResultStoresOneVersionAndOneAlert(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order, input := createLabOrder(t, f), markCritical(apptest.BuildResultInput("5,1"))

	first := f.RecordResult(t, order.ID, input)

	require.Equal(t, first, f.RecordResult(t, order.ID, input))
	require.Len(t, listOpenAlerts(t, f.Doctor), 1)
}

func TestConcurrentFirstResultsHaveOneWinner(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	path := buildOrderPath(createLabOrder(t, f), "/results")

	responses := apptest.RunConcurrently(8, func(int) apptest.Response {
		return f.LabStaff.Send(t, http.MethodPost, path, apptest.BuildResultInput("13"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, apptest.CountStatuses(responses))
}

func TestResultCanArriveAfterVisitCloses(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModuleBilling)
	order := createLabOrder(t, f)
	require.Equal(t, api.VisitStatusClosed, f.FinishVisit(t, order.VisitID).Status)

	f.RecordResult(t, order.ID, apptest.BuildResultInput("13"))

	require.Equal(t, []uuid.UUID{order.ID}, listQueuedOrderIDs(t, f.Doctor, "?status=unreviewed"))
}

func TestCorrectionKeepsEarlierVersion(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	original := createResultedOrder(t, f)

	f.RecordResult(t, original.ID, buildCorrectionInput("11,3"))

	record := getOrderRecord(t, f.Doctor, original)
	require.Equal(t, "11,3", record.Order.Result.Values[0].Value)
	require.Equal(t, []api.Result{*original.Result}, record.EarlierResults)
}

func TestCorrectionRequiresReason(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildCorrectionInput("11,3")
	input.CorrectionReason = new(" ")

	f.LabStaff.Send(t, http.MethodPost, buildOrderPath(createResultedOrder(t, f), "/results"), input).RequireFieldError(t, "correctionReason", "required")
}

func TestCorrectionMakesReviewedResultNewAgain(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createResultedOrder(t, f)
	reviewResults(t, f, order).RequireSuccess(t)
	require.Empty(t, listQueuedOrderIDs(t, f.Doctor, "?status=unreviewed"))

	f.RecordResult(t, order.ID, buildCorrectionInput("11,3"))

	require.Equal(t, []uuid.UUID{order.ID}, listQueuedOrderIDs(t, f.Doctor, "?status=unreviewed"))
}

func TestReviewOfOutdatedVersionReviewsNothing(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	unchanged, corrected := createResultedOrder(t, f), createResultedOrder(t, f)
	f.RecordResult(t, corrected.ID, buildCorrectionInput("11,3"))

	reviewResults(t, f, unchanged, corrected).RequireError(t, http.StatusConflict, "resultChanged")

	require.Len(t, listQueuedOrderIDs(t, f.Doctor, "?status=unreviewed"), 2)
}

func TestOpenOrderCannotBeReviewed(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	reviewResults(t, f, createLabOrder(t, f)).RequireError(t, http.StatusConflict, "nothingToReview")
}

func TestUnreviewedListExcludesOtherDoctorsResults(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	createResultedOrder(t, f)

	require.Empty(t, listQueuedOrderIDs(t, f.AddClient(t, api.RoleDoctor), "?status=unreviewed"))
}

func TestDatabaseRefusesChangeToResult(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	createResultedOrder(t, f)

	for _, statement := range []string{"UPDATE results SET report = 'changed'", "DELETE FROM results", "DELETE FROM orders"} {
		_, err := f.Server.Pool.Exec(t.Context(), statement)
		require.ErrorContains(t, err, "HM001", statement)
	}
}

func TestCriticalValueRaisesAlertBesideVitalsAlert(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createLabOrder(t, f)
	f.RecordVitals(t, apptest.BuildHighVitals(order.VisitID))

	f.RecordResult(t, order.ID, markCritical(apptest.BuildResultInput("5,1")))

	alerts := listOpenAlerts(t, f.Nurse)
	require.Len(t, alerts, 2)
	require.Equal(t, api.AlertKindCriticalResult, alerts[0].Kind)
	require.Equal(t, &order.ID, alerts[0].OrderID)
	require.Equal(t, new("Haemoglobin 5,1 g/dL"), alerts[0].ResultSummary)
}

func TestCorrectionWithoutCriticalValueWithdrawsAlert(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := f.RecordResult(t, createLabOrder(t, f).ID, markCritical(apptest.BuildResultInput("5,1")))

	f.RecordResult(t, order.ID, buildCorrectionInput("15,1"))

	require.Empty(t, listOpenAlerts(t, f.Doctor))
}

func TestCorrectionRaisesAnsweredAlertAgainOnlyIfCriticalValueChanged(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for value, expectedAlertCount := range map[string]int{"5,1": 0, "4,1": 1} {
		facility := f.Server.AddFacility(t)
		order := facility.RecordResult(t, createLabOrder(t, facility).ID, markCritical(apptest.BuildResultInput("5,1")))
		path := "/alerts/" + listOpenAlerts(t, facility.Doctor)[0].ID.String() + "/respond"
		facility.Doctor.Send(t, http.MethodPost, path, api.AlertResponseInput{Response: "Transfusing"}).RequireSuccess(t)

		facility.RecordResult(t, order.ID, markCritical(buildCorrectionInput(value)))

		require.Len(t, listOpenAlerts(t, facility.Doctor), expectedAlertCount, value)
	}
}
