package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func init() {
	adminRoles, doctorRoles, labRoles := []api.Role{api.RoleAdmin}, []api.Role{api.RoleDoctor}, []api.Role{api.RoleLabStaff}
	readerRoles := []api.Role{api.RoleLabStaff, api.RoleDoctor, api.RoleNurse}
	modules := []api.Module{api.ModuleLaboratory, api.ModuleRadiology}
	buildOrderAction := func(action string, body any) func(*testing.T, *apptest.Facility) accessRequest {
		return func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: buildOrderPath(createLabOrder(t, f), action), body: body}
		}
	}

	registerAccessCases(map[string]accessCase{
		"listPriceListEntries": {roles: adminRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/price-list", privateID: addLabTest(t, f).ID}
		}},
		"savePriceListEntry": {roles: adminRoles, build: func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPut, path: "/price-list/" + uuid.NewString(), body: buildBedDayEntryInput(f)}
		}},
		"removePriceListEntry": {roles: adminRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodDelete, path: "/price-list/" + addLabTest(t, f).ID.String()}
		}},
		"loadStarterTests": {roles: adminRoles, modules: modules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/starter-tests", body: api.StarterTestsInput{Language: api.LanguageEn}, privateID: addLabTest(t, f).ID}
		}},
		"listOrderableTests": {roles: doctorRoles, modules: modules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/tests", privateID: addLabTest(t, f).ID}
		}},

		"createOrders": {roles: doctorRoles, modules: modules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/orders", body: buildOrderInput(createWardVisit(t, f).ID, addLabTest(t, f).ID)}
		}},
		"listOrders": {roles: readerRoles, modules: modules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/orders", privateID: createLabOrder(t, f).ID}
		}},
		"getOrder": {roles: readerRoles, modules: modules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: buildOrderPath(createLabOrder(t, f), "")}
		}},
		"listPatientOrders": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/patients/" + createWardVisit(t, f).PatientID.String() + "/orders"}
		}},
		"startOrder":   {roles: labRoles, modules: modules, build: buildOrderAction("/start", nil)},
		"rejectOrder":  {roles: labRoles, modules: modules, build: buildOrderAction("/reject", api.ReasonInput{Reason: "Clotted sample"})},
		"cancelOrder":  {roles: doctorRoles, build: buildOrderAction("/cancel", api.ReasonInput{Reason: "Ordered twice"})},
		"recordResult": {roles: labRoles, modules: modules, build: buildOrderAction("/results", apptest.BuildResultInput("13"))},
		"reviewResults": {roles: doctorRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/result-reviews", body: buildReviewInput(createResultedOrder(t, f))}
		}},
		"uploadOrderImage": {roles: labRoles, modules: modules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return buildOrderAction("/images", buildOrderImageBody(t))(t, f)
		}},
		"getOrderImage": {roles: readerRoles, modules: modules, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			order := createLabOrder(t, f)
			return accessRequest{method: http.MethodGet, path: buildOrderPath(order, "/images/"+uploadOrderImage(t, f, order).ID.String())}
		}},
	})
}

func buildBedDayEntryInput(f *apptest.Facility) api.PriceListEntryInput {
	return api.PriceListEntryInput{Kind: api.PriceListKindBedDay, Name: "Bed, Melati", UnitID: new(f.UnitIDs[api.UnitKindInpatient])}
}

func addLabTest(t *testing.T, f *apptest.Facility) api.PriceListEntry {
	return f.AddPriceListEntry(t, apptest.BuildTestInput(api.OrderKindLab))
}

func buildOrderInput(visitID uuid.UUID, testIDs ...uuid.UUID) api.OrderInput {
	return api.OrderInput{ID: uuid.New(), VisitID: visitID, TestIds: testIDs}
}

func buildOrderPath(order api.Order, suffix string) string {
	return "/orders/" + order.ID.String() + suffix
}

func createLabOrder(t *testing.T, f *apptest.Facility) api.Order {
	return f.CreateOrder(t, createWardVisit(t, f).ID, api.OrderKindLab)
}

func createResultedOrder(t *testing.T, f *apptest.Facility) api.Order {
	return f.RecordResult(t, createLabOrder(t, f).ID, apptest.BuildResultInput("13,1"))
}

// buildReviewInput names the version of each of orders as the caller last saw it.
func buildReviewInput(orders ...api.Order) api.ResultReviewInput {
	var input api.ResultReviewInput
	for _, order := range orders {
		review := api.ResultReview{OrderID: order.ID}
		if order.Result != nil {
			review.Version = order.Result.Version
		}
		input.Items = append(input.Items, review)
	}
	return input
}

func buildOrderImageBody(t *testing.T) apptest.RawBody {
	return apptest.BuildUploadBody(t, uuid.New(), "thorax.jpg", apptest.BuildJPEG(t, 60, 80))
}

func uploadOrderImage(t *testing.T, f *apptest.Facility, order api.Order) api.Attachment {
	return apptest.Post[api.Attachment](t, f.LabStaff, buildOrderPath(order, "/images"), buildOrderImageBody(t))
}

func getOrderRecord(t *testing.T, client *apptest.Client, order api.Order) api.OrderRecord {
	return apptest.Get[api.OrderRecord](t, client, buildOrderPath(order, ""))
}

func listQueuedOrderIDs(t *testing.T, client *apptest.Client, query string) []uuid.UUID {
	orderIDs := []uuid.UUID{}
	for _, item := range apptest.Get[api.OrderQueue](t, client, "/orders"+query).Items {
		orderIDs = append(orderIDs, item.Order.ID)
	}
	return orderIDs
}
