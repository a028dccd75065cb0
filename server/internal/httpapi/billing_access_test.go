package httpapi_test

import (
	"net/http"
	"testing"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func init() {
	operationsWithoutRole = append(operationsWithoutRole, "getInvoicePage")

	type buildRequest = func(*testing.T, *apptest.Facility) accessRequest
	createCaseBuilder := func(module api.Module, roles ...api.Role) func(buildRequest) accessCase {
		return func(build buildRequest) accessCase {
			return accessCase{roles: roles, modules: []api.Module{module}, build: build}
		}
	}
	buildCashierCase, buildBillingAdminCase := createCaseBuilder(api.ModuleBilling, api.RoleCashier), createCaseBuilder(api.ModuleBilling, api.RoleAdmin)
	buildClaimCase := createCaseBuilder(api.ModuleInsurance, api.RoleCashier)
	buildStaffCase := createCaseBuilder(api.ModuleInsurance, api.RoleClerk, api.RoleCashier)
	buildInsuranceAdminCase := createCaseBuilder(api.ModuleInsurance, api.RoleAdmin)
	buildInsuredVisitCase := func(method, suffix string, body any) accessCase {
		return buildStaffCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: method, path: "/visits/" + f.CreateInsuredVisit(t, api.UnitKindOutpatient).ID.String() + suffix, body: body}
		})
	}
	buildSettingsCase := func(method, path string, body any) accessCase {
		return buildBillingAdminCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: method, path: path, body: body, privateID: uploadQrisImage(t, f)}
		})
	}
	buildCredentialsCase := func(method string, body any) accessCase {
		return buildInsuranceAdminCase(func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: method, path: "/insurance/settings", body: body, privateID: f.ID}
		})
	}

	registerAccessCases(map[string]accessCase{
		"listBills": buildCashierCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/bills?search=siti", privateID: f.CreateDueBill(t).ID}
		}),
		"getBill": buildCashierCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/bills/" + f.CreateDueBill(t).ID.String()}
		}),
		"addBillLine": buildCashierCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/bills/" + f.CreateDueBill(t).ID.String() + "/lines", body: buildBillLineInput(1, 5000)}
		}),
		"priceBillLine": buildCashierCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			line := f.GetBill(t, f.CreateVisit(t, api.UnitKindOutpatient).ID).Lines[0]
			return accessRequest{method: http.MethodPut, path: "/bill-lines/" + line.ID.String() + "/price", body: api.BillLinePriceInput{UnitPrice: 1}}
		}),
		"voidBillLine": buildCashierCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/bill-lines/" + f.CreateDueBill(t).Lines[0].ID.String() + "/void", body: voidReasonInput}
		}),
		"issueInvoice": buildCashierCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			uploadQrisImage(t, f)
			bill := f.CreateDueBill(t)
			return accessRequest{method: http.MethodPost, path: "/bills/" + bill.ID.String() + "/invoice", body: api.InvoiceInput{ExpectedTotal: bill.Total}}
		}),
		"payBill": buildCashierCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			bill := f.CreateDueBill(t)
			return accessRequest{method: http.MethodPost, path: "/bills/" + bill.ID.String() + "/pay", body: apptest.BuildPayment(bill, api.PaymentMethodCash)}
		}),
		"listClaims": buildClaimCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: "/claims", privateID: createClaim(t, f).ID}
		}),
		"exportClaims": buildClaimCase(func(_ *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/claims/export", body: buildClaimExportInput(f, 0), privateID: f.ID}
		}),

		"getBillingSettings": buildSettingsCase(http.MethodGet, "/billing-settings", nil),
		"saveBankAccount":    buildSettingsCase(http.MethodPut, "/billing-settings", exampleBankAccount),
		"removeQrisImage":    buildSettingsCase(http.MethodDelete, "/billing-settings/qris", nil),
		"getQrisImage": buildBillingAdminCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			uploadQrisImage(t, f)
			return accessRequest{method: http.MethodGet, path: "/billing-settings/qris"}
		}),
		"uploadQrisImage": buildBillingAdminCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodPost, path: "/billing-settings/qris", body: buildQrisBody(t), privateID: f.ID}
		}),

		"checkEligibility": createCaseBuilder(api.ModuleInsurance, api.RoleClerk)(func(t *testing.T, f *apptest.Facility) accessRequest {
			input := api.EligibilityInput{PatientID: new(f.CreateInsuredVisit(t, api.UnitKindOutpatient).PatientID)}
			return accessRequest{method: http.MethodPost, path: "/insurance/eligibility", body: input}
		}),
		"getVisitInsurance":  buildInsuredVisitCase(http.MethodGet, "/insurance", nil),
		"recheckEligibility": buildInsuredVisitCase(http.MethodPost, "/insurance/recheck", nil),
		"setSep":             buildInsuredVisitCase(http.MethodPut, "/insurance/sep", api.SepInput{SepNo: exampleSepNo}),
		"changePayer":        buildInsuredVisitCase(http.MethodPut, "/payer", api.PayerInput{Payer: api.PayerGeneral}),

		"getInsuranceSettings":     buildCredentialsCase(http.MethodGet, nil),
		"saveInsuranceCredentials": buildCredentialsCase(http.MethodPut, apptest.BuildInsuranceCredentials()),
		"testInsuranceConnection": buildInsuranceAdminCase(func(t *testing.T, f *apptest.Facility) accessRequest {
			f.ConnectInsurer(t)
			return accessRequest{method: http.MethodPost, path: "/insurance/settings/test", privateID: f.ID}
		}),
	})
}
