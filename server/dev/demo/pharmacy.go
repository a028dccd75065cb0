package demo

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

const shortItemName = "Cefixime 200 mg"

// formulary lists invented prices. Bactiklav and Flunara are invented brands.
var formulary = []struct {
	name, ingredients, form, unit string
	minStock                      int
	price                         int64
	// qty is the latest delivery's quantity.
	qty int
}{
	{"Amlodipine 5 mg", "amlodipine", "Tablet", "tablet", 300, 800, 1500},
	{"Amoxicillin 500 mg", "amoxicillin", "Capsule", "capsule", 200, 900, 600},
	{"Bactiklav 625", "amoxicillin, clavulanic acid", "Tablet", "tablet", 30, 9500, 90},
	{"Captopril 25 mg", "captopril", "Tablet", "tablet", 100, 400, 300},
	{shortItemName, "cefixime", "Capsule", "capsule", 60, 3200, 45},
	{"Ceftriaxone 1 g", "ceftriaxone", "Injection", "vial", 20, 18000, 60},
	{"Cetirizine 10 mg", "cetirizine", "Tablet", "tablet", 100, 600, 400},
	{"Cotrimoxazole 480 mg", "sulfamethoxazole, trimethoprim", "Tablet", "tablet", 100, 500, 200},
	{"Flunara", "paracetamol, pseudoephedrine, chlorphenamine", "Tablet", "tablet", 50, 1500, 200},
	{"Furosemide 40 mg", "furosemide", "Tablet", "tablet", 100, 450, 400},
	{"Ibuprofen 400 mg", "ibuprofen", "Tablet", "tablet", 100, 700, 300},
	{"Levofloxacin 500 mg", "levofloxacin", "Tablet", "tablet", 40, 2800, 120},
	{"Magnesium sulfat 20%", "magnesium sulfate", "Injection", "vial", 10, 9000, 24},
	{"Mefenamic acid 500 mg", "mefenamic acid", "Tablet", "tablet", 100, 650, 300},
	{"Metformin 500 mg", "metformin", "Tablet", "tablet", 500, 500, 3000},
	{"Omeprazole 20 mg", "omeprazole", "Capsule", "capsule", 150, 1100, 600},
	{"Oralit", "oral rehydration salts", "Powder", "sachet", 100, 1000, 400},
	{"Paracetamol 500 mg", "paracetamol", "Tablet", "tablet", 500, 400, 2000},
	{"Ringer's lactate 500 mL", "compound sodium lactate", "Infusion", "bag", 60, 14000, 48},
	{"Salbutamol 100 mcg", "salbutamol", "Inhaler", "inhaler", 10, 68000, 4},
	{"Simvastatin 10 mg", "simvastatin", "Tablet", "tablet", 200, 700, 900},
}

type regimen struct {
	itemName, dose, frequency string
	days, qty                 int
}

var paracetamolRegimen = regimen{"Paracetamol 500 mg", "1 tablet", "3 times a day", 5, 15}

var regimensByDiagnosis = map[string][]regimen{
	"J18.9": {{"Levofloxacin 500 mg", "1 tablet", "once a day", 7, 7}, paracetamolRegimen, {"Metformin 500 mg", "1 tablet", "twice a day", 7, 14}},
	"I50.0": {{"Furosemide 40 mg", "1 tablet", "once a day", 7, 7}, {"Captopril 25 mg", "½ tablet", "twice a day", 7, 7}},
	"A91":   {{"Ringer's lactate 500 mL", "1 bag", "every 8 hours", 2, 6}, paracetamolRegimen},
	"E11.9": {{"Metformin 500 mg", "1 tablet", "twice a day", 30, 60}, {"Simvastatin 10 mg", "1 tablet", "once a day", 30, 30}},
	"K35.8": {paracetamolRegimen, {"Omeprazole 20 mg", "1 capsule", "once a day", 7, 7}, {shortItemName, "1 capsule", "twice a day", 4, 8}},
	"A01.0": {{"Ceftriaxone 1 g", "2 vial", "once a day", 5, 10}, paracetamolRegimen},
	"A09.9": {{"Oralit", "1 sachet", "4 times a day", 3, 12}},
	"I10":   {{"Amlodipine 5 mg", "1 tablet", "once a day", 30, 30}},
	"J06.9": {paracetamolRegimen, {"Cetirizine 10 mg", "1 tablet", "once a day", 5, 5}},
	"K30":   {{"Omeprazole 20 mg", "1 capsule", "once a day", 14, 14}},
	"S51.9": {{"Mefenamic acid 500 mg", "1 tablet", "3 times a day", 3, 9}},
}

// waitingTimes names the patients whose latest prescription is still in the queue.
var waitingTimes = map[string]time.Duration{"Agus Salim": 62 * time.Minute, "Sri Wahyuni": 19 * time.Minute, "Andi Mappaseng": 8 * time.Minute}

const returnedPatientName = "Joko Prasetyo"

// pharmacyEvent is one write of the pharmacy's history. Events run in time order, so that stock cards read in order.
type pharmacyEvent struct {
	at  time.Time
	run func() error
}

func getItemID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(name))
}

func (l *loader) loadPharmacy(ctx context.Context) error {
	for _, entry := range formulary {
		_, err := l.app.Stock.CreateItem(ctx, l.getActor(api.RolePharmacist), api.ItemInput{
			ID: getItemID(entry.name), Name: entry.name, Ingredients: entry.ingredients, Form: entry.form, Unit: entry.unit,
			MinStock: entry.minStock, Price: entry.price,
		})
		if err != nil {
			return err
		}
	}
	events := l.listStockEvents(ctx)
	for _, visit := range l.visits {
		if len(regimensByDiagnosis[visit.condition.icd10]) > 0 {
			events = append(events, l.buildPrescriptionEvent(ctx, visit))
		}
	}
	slices.SortStableFunc(events, func(a, b pharmacyEvent) int { return a.at.Compare(b.at) })
	for index, event := range events {
		l.clock.Set(event.at)
		if err := event.run(); err != nil {
			return fmt.Errorf("run pharmacy event %d: %w", index, err)
		}
	}
	return nil
}

func (l *loader) listStockEvents(ctx context.Context) []pharmacyEvent {
	var earliest, latest []api.GoodsReceiptLineInput
	for index, entry := range formulary {
		latest = append(latest, l.buildReceiptLine(entry.name, entry.qty, entry.price, 8+index%14))
		if slices.Contains([]string{"Amlodipine 5 mg", "Metformin 500 mg", "Simvastatin 10 mg"}, entry.name) {
			earliest = append(earliest, l.buildReceiptLine(entry.name, entry.qty, entry.price, 5))
		}
	}
	shortDated := []api.GoodsReceiptLineInput{l.buildReceiptLine("Ibuprofen 400 mg", 40, 700, -1), l.buildReceiptLine("Amoxicillin 500 mg", 80, 900, 1)}
	return []pharmacyEvent{
		l.buildReceiptEvent(ctx, 1200*day, "PT Nusa Medika", earliest),
		l.buildReceiptEvent(ctx, 330*day, "PT Sehat Sentosa", latest),
		l.buildReceiptEvent(ctx, 100*day, "PT Nusa Medika", shortDated),
		l.buildReceiptEvent(ctx, 5*time.Hour, "CV Bina Farma", []api.GoodsReceiptLineInput{l.buildReceiptLine(paracetamolRegimen.itemName, 10, 400, 2)}),
		l.buildTransferEvent(ctx, 6*day, api.UnitKindEmergency, true, map[string]int{shortItemName: 40, paracetamolRegimen.itemName: 100}),
		l.buildTransferEvent(ctx, 25*time.Minute, api.UnitKindInpatient, false, map[string]int{"Ringer's lactate 500 mL": 12, "Ceftriaxone 1 g": 10}),
	}
}

func (l *loader) buildReceiptLine(itemName string, qty int, price int64, monthsToExpiry int) api.GoodsReceiptLineInput {
	month := time.Date(l.now.Year(), l.now.Month()+time.Month(monthsToExpiry), 1, 0, 0, 0, 0, time.UTC)
	return api.GoodsReceiptLineInput{
		ItemID: getItemID(itemName), Qty: qty, UnitCost: price * 3 / 4, Expiry: month.Format("2006-01"),
		Batch: fmt.Sprintf("%s-%d", strings.ToUpper(itemName[:2]), 1000+l.random.IntN(2000)),
	}
}

func (l *loader) buildReceiptEvent(ctx context.Context, ago time.Duration, supplier string, lines []api.GoodsReceiptLineInput) pharmacyEvent {
	at := l.now.Add(-ago)
	return pharmacyEvent{at, func() error {
		_, err := l.app.Stock.CreateGoodsReceipt(ctx, l.getActor(api.RolePharmacist), api.GoodsReceiptInput{
			ID: uuid.New(), Supplier: supplier, InvoiceNo: at.Format("INV/2006/0102"), Lines: lines,
		})
		return err
	}}
}

func (l *loader) buildTransferEvent(ctx context.Context, ago time.Duration, destination api.UnitKind, isReceived bool, quantities map[string]int) pharmacyEvent {
	input := api.TransferInput{ID: uuid.New(), FromUnitID: l.getUnitID(api.UnitKindPharmacy), ToUnitID: l.getUnitID(destination)}
	for _, entry := range formulary {
		if qty := quantities[entry.name]; qty > 0 {
			input.Lines = append(input.Lines, api.TransferLineInput{ItemID: getItemID(entry.name), Qty: qty})
		}
	}
	return pharmacyEvent{l.now.Add(-ago), func() error {
		if _, err := l.app.Stock.SendTransfer(ctx, l.getActor(api.RolePharmacist), input); err != nil || !isReceived {
			return err
		}
		l.clock.Advance(20 * time.Minute)
		_, err := l.app.Stock.ReceiveTransfer(ctx, l.getActor(api.RoleNurse), input.ID)
		return err
	}}
}

func (l *loader) buildPrescriptionEvent(ctx context.Context, visit demoVisit) pharmacyEvent {
	input := api.PrescriptionInput{ID: uuid.New(), VisitID: visit.ID}
	for _, line := range regimensByDiagnosis[visit.condition.icd10] {
		input.Items = append(input.Items, api.PrescriptionLineInput{
			ItemID: new(getItemID(line.itemName)), Dose: line.dose, Frequency: line.frequency, Days: line.days, Qty: line.qty,
		})
	}
	at := visit.OpenedAt.Add(22 * time.Minute)
	waitingTime, isWaiting := waitingTimes[visit.patient.Name]
	if isWaiting = isWaiting && l.now.Sub(visit.OpenedAt) < 7*day; isWaiting {
		at = l.now.Add(-waitingTime)
	}
	return pharmacyEvent{at, func() error {
		_, err := l.app.Prescriptions.SubmitPrescription(ctx, visit.doctor, input)
		if err != nil || isWaiting {
			return err
		}
		l.clock.Advance(9 * time.Minute)
		if visit.patient.Name == returnedPatientName {
			_, err = l.app.Pharmacy.ReturnPrescription(ctx, l.getActor(api.RolePharmacist), input.ID, "He mentions a stomach ulcer. Paracetamol instead?")
			return err
		}
		_, err = l.app.Pharmacy.DispensePrescription(ctx, l.getActor(api.RolePharmacist), input.ID, api.DispenseInput{})
		return err
	}}
}
