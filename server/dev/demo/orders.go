package demo

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/attachment"
)

// orderPlan is an order and how far it got. With neither values, report nor rejection, it is still open.
type orderPlan struct {
	test string
	// delay is the time from the visit's opening to the order.
	delay time.Duration
	note  string
	// values follow the order of the test's analytes. A trailing "!" marks a critical value.
	values    []string
	report    string
	rejection string

	isUrgent, isStarted, isNew, hasImage bool
}

const orderDelay = 10 * time.Minute

func planResult(test string, delay time.Duration, values ...string) orderPlan {
	return orderPlan{test: test, delay: delay, values: values}
}

func planNewResult(test string, delay time.Duration, values ...string) orderPlan {
	return orderPlan{test: test, delay: delay, values: values, isNew: true}
}

// latestVisitOrders holds the orders of each named patient's latest visit.
var latestVisitOrders = map[string][]orderPlan{
	"Siti Rahmawati": {
		planResult("Blood count", orderDelay, "11.2", "12.4", "38", "284"),
		{
			test: "Chest X-ray", delay: orderDelay, note: "Fever and cough, crackles at the right base", hasImage: true,
			report: "Right lower lobe consolidation.\nAir bronchograms are visible. No pleural effusion or pneumothorax. Heart size is normal.",
		},
		planResult("Kidney function", orderDelay, "32", "0.9"),
		planResult("Blood count", 25*time.Hour, "13.9", "11.9", "37", "301"),
		{test: "Blood culture", delay: 25 * time.Hour, note: "Two sets. On levofloxacin.", isStarted: true},
		planNewResult("Blood count", 52*time.Hour, "16.8", "11.2", "36", "322"),
	},
	"Made Wirawan": {
		planResult("Electrolytes", orderDelay, "134", "4.2", "99"),
		planResult("Troponin T", orderDelay, "<10"),
		planNewResult("Electrolytes", 27*time.Hour, "132", "3.3", "96"),
		{test: "Chest X-ray", delay: 29 * time.Hour, note: "More breathless. Pulmonary oedema? Bedside, please.", isUrgent: true},
	},
	"Yohanes Tambunan": {
		planResult("Dengue NS1 and antibodies", orderDelay, "positive", "positive", "negative"),
		planResult("Blood count", orderDelay, "3.4", "15.1", "45", "88"),
		planResult("Blood count", 9*time.Hour, "2.9", "16.2", "49", "54"),
		planNewResult("Blood count", 19*time.Hour, "2.6", "17.4", "53", "18!"),
	},
	"Fitri Handayani": {
		planResult("Blood count", orderDelay, "3.8", "12.9", "39", "112"),
		{test: "Blood count", delay: 25 * time.Hour},
	},
	"Agus Halim":       {planResult("Widal test", orderDelay, "1/320", "1/160"), {test: "Liver function", delay: 46 * time.Hour, isStarted: true}},
	"Agus Salim":       {planResult("Blood count", orderDelay, "14.6", "14.2", "43", "265")},
	"Teuku Iskandar":   {{test: "Electrolytes", delay: 20 * time.Hour, rejection: "Sample haemolysed. Please send a new one.", isNew: true}},
	"Maria Wenda":      {{test: "Electrolytes", delay: 95 * time.Minute, note: "Vomiting for two days", isUrgent: true}},
	"Budi Santoso":     {planResult("Lipid profile", orderDelay, "228", "146", "44", "172")},
	"Andi Mappaseng":   {{test: "Abdominal ultrasound", delay: 22 * time.Minute, note: "Gallstones?"}},
	"Bambang Sutrisno": {{test: "Urinalysis", delay: 47 * time.Hour}},
}

// hba1cValues are the results of a patient's successive diabetes reviews.
var hba1cValues = []string{"10.4", "9.8", "9.9", "9.3", "8.8", "9.0", "9.4", "9.6", "9.1", "8.4", "7.7", "7.4"}

func (l *loader) loadOrders(ctx context.Context) error {
	tests, err := l.app.PriceList.ListOrderableTests(ctx, l.getActor(api.RoleDoctor))
	if err != nil {
		return err
	}
	reviewCounts := map[uuid.UUID]int{}
	for index, visit := range l.visits {
		var plans []orderPlan
		if visit.condition.icd10 == diabetes.icd10 {
			plans = append(plans, planResult("HbA1c", orderDelay, hba1cValues[reviewCounts[visit.PatientID]%len(hba1cValues)]))
			reviewCounts[visit.PatientID]++
		}
		if index == len(l.visits)-1 || l.visits[index+1].PatientID != visit.PatientID {
			plans = append(plans, latestVisitOrders[visit.patient.Name]...)
		}
		for _, plan := range plans {
			if err := l.loadOrder(ctx, visit, findTest(tests, plan.test), plan); err != nil {
				return fmt.Errorf("load order of %s in visit %s: %w", plan.test, visit.ID, err)
			}
		}
	}
	return nil
}

func (l *loader) loadOrder(ctx context.Context, visit demoVisit, test api.PriceListEntry, plan orderPlan) error {
	labStaff, orderedAt := l.getActor(api.RoleLabStaff), visit.OpenedAt.Add(plan.delay)
	l.clock.Set(orderedAt)
	orders, err := l.app.Orders.CreateOrders(ctx, visit.doctor, api.OrderInput{
		ID: uuid.New(), VisitID: visit.ID, TestIds: []uuid.UUID{test.ID}, Urgent: plan.isUrgent, Note: &plan.note,
	})
	if err != nil {
		return err
	}
	orderID := orders[0].ID

	l.clock.Set(orderedAt.Add(25 * time.Minute))
	switch {
	case plan.isStarted:
		_, err = l.app.Orders.StartOrder(ctx, labStaff, orderID)
	case plan.rejection != "":
		_, err = l.app.Orders.RejectOrder(ctx, labStaff, orderID, plan.rejection)
	case len(plan.values) > 0 || plan.report != "":
		if err = l.loadResult(ctx, orderID, plan); err == nil && !plan.isNew {
			l.clock.Set(orderedAt.Add(32 * time.Minute))
			err = l.app.Orders.ReviewResults(ctx, visit.doctor, []api.ResultReview{{OrderID: orderID, Version: 1}})
		}
	}
	return err
}

func (l *loader) loadResult(ctx context.Context, orderID uuid.UUID, plan orderPlan) error {
	labStaff := l.getActor(api.RoleLabStaff)
	record, err := l.app.Orders.GetOrderRecord(ctx, labStaff, orderID)
	if err != nil {
		return err
	}
	input := api.ResultInput{ID: uuid.New(), Report: plan.report}
	for index, markedValue := range plan.values {
		analyte := record.Analytes[index]
		value, isCritical := strings.CutSuffix(markedValue, "!")
		input.Values = append(input.Values, api.ResultValueInput{Name: analyte.Name, Value: value, Unit: analyte.Unit, Range: analyte.Range, Critical: isCritical})
	}
	if plan.hasImage {
		content, err := drawChestRadiograph()
		if err != nil {
			return err
		}
		upload, err := attachment.NewUpload(uuid.New(), "thorax.jpg", content, attachment.ImageTypes)
		if err != nil {
			return err
		}
		if _, err := l.app.Orders.AddImage(ctx, labStaff, orderID, upload); err != nil {
			return err
		}
		input.ImageIds = []uuid.UUID{upload.ID}
	}
	_, err = l.app.Orders.RecordResult(ctx, labStaff, orderID, input)
	return err
}
