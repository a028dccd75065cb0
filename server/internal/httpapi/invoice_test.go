package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

var exampleBankAccount = api.BankAccount{BankName: "Bank <b>Contoh</b>", AccountNo: "000-991 234", AccountHolder: "Yayasan Harapan"}

func buildQrisBody(t *testing.T) apptest.RawBody {
	return apptest.BuildUploadBody(t, uuid.New(), "qris.jpg", apptest.BuildJPEG(t, 40, 40))
}

func uploadQrisImage(t *testing.T, f *apptest.Facility) uuid.UUID {
	return *apptest.Post[api.BillingSettings](t, f.Admin, "/billing-settings/qris", buildQrisBody(t)).QrisAttachmentID
}

func issueInvoice(t *testing.T, f *apptest.Facility, bill api.Bill) api.Bill {
	apptest.Put[api.BillingSettings](t, f.Admin, "/billing-settings", exampleBankAccount)
	return apptest.Post[api.Bill](t, f.Cashier, "/bills/"+bill.ID.String()+"/invoice", api.InvoiceInput{ExpectedTotal: bill.Total})
}

func getInvoicePage(t *testing.T, f *apptest.Facility, path string) string {
	response := f.Server.NewClient("").Send(t, http.MethodGet, path, nil)
	response.RequireSuccess(t)
	return string(response.Body)
}

func TestInvoicePageShowsTheAmountAndPaymentDetails(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	uploadQrisImage(t, f)

	page := getInvoicePage(t, f, issueInvoice(t, f, f.CreateDueBill(t)).Invoice.Path)

	for _, text := range []string{"Rp 50.000", "B-000001", "000991234", "Bank &lt;b&gt;Contoh", `src="data:image/jpeg;base64,`, "Menunggu pembayaran"} {
		require.Contains(t, page, text)
	}
}

func TestInvoicePageShowsItsExpiryInTheFacilitysTime(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.Server.Clock.Set(time.Date(2020, time.May, 1, 20, 30, 0, 0, time.UTC))

	path := issueInvoice(t, f, f.CreateDueBill(t)).Invoice.Path

	require.Regexp(t, `5 Mei 2020, 03:\d\d WIB`, getInvoicePage(t, f, path))
	require.Regexp(t, `5 May 2020, 03:\d\d WIB`, getInvoicePage(t, f, path+"?lang=en"))
}

func TestInvoicePageHasNoPatientOrClinicalDetail(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := issueInvoice(t, f, f.CreateDueBill(t))

	page := getInvoicePage(t, f, bill.Invoice.Path)

	require.NotContains(t, page, bill.Patient.Name)
	require.NotContains(t, page, bill.Lines[0].Desc)
}

func TestExpiredInvoiceLooksLikeAnUnknownOne(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := issueInvoice(t, f, f.CreateDueBill(t))

	f.Server.Clock.Advance(73 * time.Hour)

	require.Equal(t, getInvoicePage(t, f, "/invoices/unknown"), getInvoicePage(t, f, bill.Invoice.Path))
}

func TestInvoiceKeepsItsAddressUntilItExpires(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	setClockToWIB(f, -4, 12)
	bill := issueInvoice(t, f, f.CreateDueBill(t))

	require.Equal(t, bill.Invoice, issueInvoice(t, f, bill).Invoice)
	f.Server.Clock.Advance(73 * time.Hour)
	renewed := issueInvoice(t, f, bill)
	require.NotEqual(t, bill.Invoice.Path, renewed.Invoice.Path)
	require.Equal(t, bill.Number, renewed.Number)
}

func TestInvoiceRequiresPaymentDetails(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := f.CreateDueBill(t)

	response := f.Cashier.Send(t, http.MethodPost, "/bills/"+bill.ID.String()+"/invoice", api.InvoiceInput{ExpectedTotal: bill.Total})

	response.RequireError(t, http.StatusConflict, "paymentDetailsMissing")
}

func TestPendingBillIsSettledByReferenceOrCash(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for _, method := range []api.PaymentMethod{api.PaymentMethodOnline, api.PaymentMethodCash} {
		pending := issueInvoice(t, f, f.CreateDueBill(t))
		require.Equal(t, api.VisitStatusAwaitingPayment, pending.Visit.Status)

		paid := apptest.Decode[api.Bill](t, f.SendPayment(t, pending.ID, apptest.BuildPayment(pending, method)))

		require.Equal(t, api.VisitStatusClosed, paid.Visit.Status)
		require.Contains(t, getInvoicePage(t, f, pending.Invoice.Path+"?lang=en"), "nothing more to pay")
	}
}

func TestTransferConfirmationRequiresAReference(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := issueInvoice(t, f, f.CreateDueBill(t))
	payment := apptest.BuildPayment(bill, api.PaymentMethodOnline)
	payment.Reference = new("  ")

	f.SendPayment(t, bill.ID, payment).RequireFieldError(t, "reference", "required")
}

func TestLateChargeDoesNotRaiseAnIssuedInvoice(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := issueInvoice(t, f, f.CreateDueBill(t))

	f.SignNote(t, apptest.BuildEncounterInput(bill.VisitID))

	require.Equal(t, bill, apptest.Get[api.Bill](t, f.Cashier, "/bills/"+bill.ID.String()))
	require.True(t, f.GetBill(t, bill.VisitID).Supplementary)
}

func TestCashiersLineJoinsTheInvoicedBill(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	bill := issueInvoice(t, f, f.CreateDueBill(t))

	corrected := apptest.Post[api.Bill](t, f.Cashier, "/bills/"+bill.ID.String()+"/lines", buildBillLineInput(1, 5000))

	require.Equal(t, bill.Total+5000, corrected.Total)
	require.Contains(t, getInvoicePage(t, f, bill.Invoice.Path), "Rp 55.000")
}

func TestPartialBankAccountIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	f.Admin.Send(t, http.MethodPut, "/billing-settings", api.BankAccount{BankName: "Bank Contoh"}).RequireFieldError(t, "accountNo", "digitsOnly")
}
