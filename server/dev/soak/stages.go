package main

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"selasar.id/server/api"
)

// episode is one patient's way through the hospital.
type episode struct {
	patient      api.Patient
	visitID      uuid.UUID
	orderID      uuid.UUID
	prescription api.PrescriptionInput
}

// stage is one role's work on an episode.
type stage struct {
	role     api.Role
	listPath string
	run      func(u user, ctx context.Context, e *episode) error
}

var stages = []stage{
	{role: api.RoleClerk, listPath: "/patients?search=siti", run: user.registerPatient},
	{role: api.RoleNurse, listPath: "/patients", run: user.recordVitals},
	{role: api.RoleDoctor, listPath: "/patients?status=inCare", run: user.treatPatient},
	{role: api.RoleLabStaff, listPath: "/orders", run: user.recordResult},
	{role: api.RolePharmacist, listPath: "/prescriptions", run: user.dispensePrescription},
	{role: api.RoleCashier, listPath: "/bills", run: user.takePayment},
}

func (u user) registerPatient(ctx context.Context, e *episode) error {
	patient := api.PatientInput{
		ID: uuid.New(), Name: "Siti " + uuid.NewString()[:8], Sex: api.SexFemale,
		BirthDate: types.Date{Time: time.Date(1950, time.January, rand.IntN(20_000), 0, 0, 0, 0, time.UTC)},
	}
	if err := u.create(ctx, patientAccount, patient.ID, "/patients", patient, &e.patient); err != nil {
		return err
	}
	e.visitID = uuid.New()
	return u.create(ctx, visitAccount, e.visitID, "/visits", api.VisitInput{
		ID: e.visitID, PatientID: patient.ID, UnitID: u.UnitIDs[api.UnitKindOutpatient], Payer: api.PayerGeneral, DoctorID: new(u.Members[api.RoleDoctor].ID),
	}, nil)
}

func (u user) recordVitals(ctx context.Context, e *episode) error {
	reading := api.VitalSignInput{
		ID: uuid.New(), VisitID: e.visitID, Consciousness: new(api.ConsciousnessAlert),
		Rr: new(16), Spo2: new(98), Sbp: new(120), Hr: new(70), TempC: new(37.0),
	}
	return u.create(ctx, readingAccount, reading.ID, "/vitals", reading, nil)
}

func (u user) treatPatient(ctx context.Context, e *episode) error {
	if err := u.send(ctx, http.MethodGet, "/patients/"+e.patient.ID.String()+"/history", nil, nil); err != nil {
		return err
	}
	for _, write := range []func(context.Context, *episode) error{u.signNote, u.orderTest, u.submitPrescription} {
		if err := write(ctx, e); err != nil {
			return err
		}
	}
	return u.send(ctx, http.MethodPost, "/visits/"+e.visitID.String()+"/finish", api.FinishVisitInput{Outcome: api.VisitOutcomeHome}, nil)
}

func (u user) signNote(ctx context.Context, e *episode) error {
	noteID := uuid.New()
	err := u.send(ctx, http.MethodPut, "/encounters/"+noteID.String(), api.EncounterInput{
		VisitID: e.visitID, EditSessionID: uuid.New(), Version: 1, Complaint: "Lemas", Assessment: "Anemia",
		Diagnoses: []api.Diagnosis{{Icd10: "D64.9", Text: "Anaemia", Primary: true}},
	}, nil)
	if err != nil {
		return err
	}
	return u.create(ctx, noteAccount, noteID, "/encounters/"+noteID.String()+"/sign", api.SignatureInput{Version: 1}, nil)
}

func (u user) orderTest(ctx context.Context, e *episode) error {
	var orders api.OrderList
	if err := u.send(ctx, http.MethodPost, "/orders", api.OrderInput{ID: uuid.New(), VisitID: e.visitID, TestIds: []uuid.UUID{u.testID}}, &orders); err != nil {
		return err
	}
	e.orderID = orders.Items[0].ID
	u.ledger.addAmount(orderAccount, e.orderID, 1)
	return nil
}

// submitPrescription lists its items in random order, which would deadlock if dispensing locked them in that order.
func (u user) submitPrescription(ctx context.Context, e *episode) error {
	e.prescription = api.PrescriptionInput{ID: uuid.New(), VisitID: e.visitID}
	for _, index := range rand.Perm(itemCount)[:3] {
		e.prescription.Items = append(e.prescription.Items, api.PrescriptionLineInput{
			ItemID: &u.itemIDs[index], Qty: 1 + rand.IntN(20), Dose: "1 tablet", Frequency: "2 kali sehari", Days: 5,
		})
	}
	return u.create(ctx, prescriptionAccount, e.prescription.ID, "/prescriptions", e.prescription, nil)
}

func (u user) recordResult(ctx context.Context, e *episode) error {
	result := api.ResultInput{ID: uuid.New(), Values: []api.ResultValueInput{{Name: "Hemoglobin", Value: "12,4"}}}
	return u.create(ctx, resultAccount, e.orderID, "/orders/"+e.orderID.String()+"/results", result, nil)
}

// dispensePrescription takes a 409 on a repeat to mean that the earlier attempt was applied. The ledger checks that.
// One task in ten also receives goods.
func (u user) dispensePrescription(ctx context.Context, e *episode) error {
	err := u.send(ctx, http.MethodPost, "/prescriptions/"+e.prescription.ID.String()+"/dispense", api.DispenseInput{}, nil)
	if err != nil && !errors.Is(err, errConflictOnRepeat) {
		return err
	}
	for _, line := range e.prescription.Items {
		u.ledger.addAmount(dispenseAccount, e.prescription.ID, int64(line.Qty))
		u.ledger.addAmount(stockAccount, *line.ItemID, -int64(line.Qty))
	}
	if rand.IntN(10) > 0 {
		return nil
	}
	return u.receiveGoods(ctx, u.itemIDs[rand.IntN(itemCount)], 300)
}

func (u user) receiveGoods(ctx context.Context, itemID uuid.UUID, quantity int) error {
	line := api.GoodsReceiptLineInput{
		ItemID: itemID, Batch: uuid.NewString()[:8], Expiry: time.Now().AddDate(1, 0, rand.IntN(365)).Format(time.DateOnly), Qty: quantity, UnitCost: 500,
	}
	err := u.send(ctx, http.MethodPost, "/goods-receipts", api.GoodsReceiptInput{
		ID: uuid.New(), Supplier: "PT Sehat Farma", InvoiceNo: uuid.NewString(), Lines: []api.GoodsReceiptLineInput{line},
	}, nil)
	if err == nil {
		u.ledger.addAmount(stockAccount, itemID, int64(quantity))
	}
	return err
}

// takePayment computes the total from the prices, not from the bill, so that a lost or doubled charge is refused.
func (u user) takePayment(ctx context.Context, e *episode) error {
	total := int64(consultationPrice + testPrice)
	for _, line := range e.prescription.Items {
		total += int64(line.Qty) * itemPrice
	}
	var bills api.BillList
	if err := u.send(ctx, http.MethodGet, "/bills?search="+e.patient.Mrn, nil, &bills); err != nil {
		return err
	}
	for _, bill := range bills.Items {
		if bill.VisitID != e.visitID {
			continue
		}
		payment := api.PaymentInput{ID: uuid.New(), Method: api.PaymentMethodCash, ExpectedTotal: total, Received: &total}
		err := u.send(ctx, http.MethodPost, "/bills/"+bill.ID.String()+"/pay", payment, nil)
		if err == nil {
			u.ledger.addAmount(chargeAccount, e.visitID, total)
			u.ledger.addAmount(paymentAccount, e.visitID, total)
		}
		return err
	}
	return fmt.Errorf("visit %s has no bill", e.visitID)
}
