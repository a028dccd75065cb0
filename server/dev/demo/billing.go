package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
)

var (
	recentPatientNames = []string{"Ratna Dewanti", "Dedi Mulyana", "Endang Susilowati", "Ahmad Fauzi", "Grace Manoppo", "Zainal Abidin"}
	// unsettledPatientNames have a bill from today that waits for the cashier.
	unsettledPatientNames = []string{"Budi Santoso", "Agus Salim", "Grace Manoppo", "Zainal Abidin"}
)

// loadRecentVisits adds outpatient visits that finished within the last hour, for today's queue and totals.
func (l *loader) loadRecentVisits(ctx context.Context) error {
	for index, name := range recentPatientNames {
		earlier := l.visits[slices.IndexFunc(l.visits, func(visit demoVisit) bool { return visit.patient.Name == name })]
		plan := planPastVisit(api.UnitKindOutpatient, time.Duration(80-5*index)*time.Minute, earlier.condition)
		if err := l.loadVisit(ctx, earlier.patient, earlier.doctor, plan); err != nil {
			return err
		}
	}
	return nil
}

// loadPayments settles the finished visits in the order in which they finished.
func (l *loader) loadPayments(ctx context.Context) error {
	_, err := l.app.Billing.SaveBankAccount(ctx, l.getActor(api.RoleAdmin), api.BankAccount{
		BankName: "Bank Contoh", AccountNo: "0009912345678", AccountHolder: "Yayasan RS Harapan",
	})
	if err != nil {
		return err
	}
	visits := slices.SortedFunc(slices.Values(l.visits), func(a, b demoVisit) int { return a.finishesAt.Compare(b.finishesAt) })
	for index, visit := range visits {
		isUnsettled := visit.finishesAt.After(l.now.Add(-day)) && slices.Contains(unsettledPatientNames, visit.patient.Name)
		if visit.finishesAt.IsZero() || isUnsettled {
			continue
		}
		l.clock.Set(visit.finishesAt.Add(4 * time.Minute))
		if err := l.settleBill(ctx, visit.Visit, chooseMethod(visit.patient, index)); err != nil {
			return fmt.Errorf("settle bill of visit %s: %w", visit.ID, err)
		}
	}
	return nil
}

func chooseMethod(patient api.Patient, index int) api.PaymentMethod {
	if isInsured(patient) {
		return api.PaymentMethodClaim
	}
	return []api.PaymentMethod{api.PaymentMethodOnline, api.PaymentMethodCash}[index%2]
}

// loadConsultPayments settles the bills of past teleconsultations by online invoice.
func (l *loader) loadConsultPayments(ctx context.Context) error {
	bills, err := l.app.Billing.ListBills(ctx, l.getActor(api.RoleCashier), api.ListBillsParams{})
	if err != nil {
		return err
	}
	for _, bill := range bills.Items {
		if bill.Visit.Channel != api.VisitChannelTeleconsult {
			continue
		}
		l.clock.Set(bill.Visit.FinishedAt.Add(4 * time.Minute))
		if err := l.settleBill(ctx, bill.Visit, api.PaymentMethodOnline); err != nil {
			return err
		}
	}
	return nil
}

func (l *loader) settleBill(ctx context.Context, visit api.Visit, method api.PaymentMethod) error {
	const banknote = 50000
	cashier := l.getActor(api.RoleCashier)
	billID, err := store.New(l.app.Pool).GetOpenBillID(ctx, store.GetOpenBillIDParams{FacilityID: l.facility.ID, VisitID: visit.ID})
	if err != nil {
		return err
	}
	bill, err := l.app.Billing.GetBill(ctx, cashier, billID)
	if err != nil || len(bill.Blockers) > 0 {
		return err
	}
	payment := api.PaymentInput{ID: uuid.New(), Method: method, ExpectedTotal: bill.Total}
	switch method {
	case api.PaymentMethodOnline:
		payment.Reference = new(fmt.Sprintf("TRF%08d", l.random.IntN(1e8)))
		if _, err := l.app.Billing.IssueInvoice(ctx, cashier, billID, bill.Total); err != nil {
			return err
		}
	case api.PaymentMethodCash:
		payment.Received = new((bill.Total/banknote + 1) * banknote)
	}
	_, err = l.app.Billing.PayBill(ctx, cashier, billID, payment)
	return err
}
