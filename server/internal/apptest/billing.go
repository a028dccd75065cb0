package apptest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake"
)

// BPJSConsumerID is the consumer ID that ConnectInsurer stores.
const BPJSConsumerID = "99001"

// SetUnitPrice adds the consultation or bed day price of the unit of unitKind.
func (f *Facility) SetUnitPrice(t *testing.T, kind api.PriceListKind, unitKind api.UnitKind, price int64) {
	t.Helper()
	f.AddPriceListEntry(t, api.PriceListEntryInput{Kind: kind, Name: string(kind), UnitID: new(f.UnitIDs[unitKind]), Price: &price})
}

// GetBill returns the newest bill of a visit.
func (f *Facility) GetBill(t *testing.T, visitID uuid.UUID) api.Bill {
	t.Helper()
	var billID uuid.UUID
	row := f.Server.Pool.QueryRow(t.Context(), "SELECT id FROM bills WHERE visit_id = $1 ORDER BY created_at DESC LIMIT 1", visitID)
	require.NoError(t, row.Scan(&billID))
	return Get[api.Bill](t, f.Cashier, "/bills/"+billID.String())
}

// PriceBill returns the newest bill of a visit, after setting each unpriced line to Rp 50.000.
func (f *Facility) PriceBill(t *testing.T, visitID uuid.UUID) api.Bill {
	t.Helper()
	bill := f.GetBill(t, visitID)
	for _, line := range bill.Lines {
		if line.UnitPrice == nil {
			bill = Put[api.Bill](t, f.Cashier, "/bill-lines/"+line.ID.String()+"/price", api.BillLinePriceInput{UnitPrice: 50000})
		}
	}
	return bill
}

// CreateDueBill returns the payable bill, of Rp 50.000, of a finished outpatient visit.
func (f *Facility) CreateDueBill(t *testing.T) api.Bill {
	t.Helper()
	return f.PriceBill(t, f.FinishVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID).ID)
}

// BuildPayment returns a valid payment of bill by method.
func BuildPayment(bill api.Bill, method api.PaymentMethod) api.PaymentInput {
	return api.PaymentInput{ID: uuid.New(), Method: method, ExpectedTotal: bill.Total, Received: &bill.Total, Reference: new("TRF-001")}
}

// SendPayment sends input as the cashier.
func (f *Facility) SendPayment(t *testing.T, billID uuid.UUID, input api.PaymentInput) Response {
	t.Helper()
	return f.Cashier.Send(t, http.MethodPost, "/bills/"+billID.String()+"/pay", input)
}

// SettleVisit finishes a visit, prices its bill and settles it by method.
func (f *Facility) SettleVisit(t *testing.T, visitID uuid.UUID, method api.PaymentMethod) api.Bill {
	t.Helper()
	bill := f.PriceBill(t, f.FinishVisit(t, visitID).ID)
	return Decode[api.Bill](t, f.SendPayment(t, bill.ID, BuildPayment(bill, method)))
}

// BuildInsuranceCredentials returns credentials that the BPJS stand-in accepts.
func BuildInsuranceCredentials() api.InsuranceCredentialsInput {
	credentials := fake.GetBPJSCredentials(BPJSConsumerID)
	return api.InsuranceCredentialsInput{
		ConsumerID: credentials.ConsumerID, Secret: credentials.Secret, UserKey: credentials.UserKey,
		Username: &credentials.Username, Password: &credentials.Password,
	}
}

// ConnectInsurer stores valid BPJS credentials.
func (f *Facility) ConnectInsurer(t *testing.T) {
	t.Helper()
	Put[api.InsuranceSettings](t, f.Admin, "/insurance/settings", BuildInsuranceCredentials())
}

// BuildInsuredVisitInput registers a patient with cardNo, and returns an insurance visit for them.
func (f *Facility) BuildInsuredVisitInput(t *testing.T, cardNo string, kind api.UnitKind) api.VisitInput {
	t.Helper()
	patient := BuildPatientInput("Sari Lestari")
	patient.InsuranceNo, patient.AllowDuplicate = &cardNo, true
	input := f.BuildVisitInput(Post[api.Patient](t, f.Clerk, "/patients", patient).ID, kind)
	input.Payer = api.PayerInsurance
	return input
}

// CreateInsuredVisit connects the insurer and opens an insurance visit for its active participant.
func (f *Facility) CreateInsuredVisit(t *testing.T, kind api.UnitKind) api.Visit {
	t.Helper()
	f.ConnectInsurer(t)
	return Post[api.Visit](t, f.Clerk, "/visits", f.BuildInsuredVisitInput(t, fake.BPJSActiveParticipant.CardNo, kind))
}

// AddSEP makes the BPJS stand-in know sepNo for cardNo, dated dayOffset days from today.
func (f *Facility) AddSEP(sepNo, cardNo string, dayOffset int) {
	date := f.Clerk.LocalDate(f.Server.Clock.Now()).AddDate(0, 0, dayOffset)
	f.Server.Fakes.BPJS.AddSEP(fake.BPJSSEP{SEPNo: sepNo, CardNo: cardNo, Date: date.Format(time.DateOnly)})
}
