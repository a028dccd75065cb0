package demo

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"selasar.id/server/api"
)

var (
	testPrices = map[string]int64{
		"Blood count": 85000, "HbA1c": 165000, "Blood culture": 320000, "Chest X-ray": 175000, "Random glucose": 25000,
		"Fasting glucose": 25000, "Electrolytes": 140000, "Troponin T": 380000, "Lipid profile": 195000, "Head CT": 1250000,
	}
	categoryPrices = map[string]int64{
		"Haematology": 55000, "Chemistry": 95000, "Serology": 120000, "Urine": 45000, "Microbiology": 60000, "X-ray": 190000, "Ultrasound": 350000,
	}
)

func (l *loader) loadPriceList(ctx context.Context) error {
	admin := l.getActor(api.RoleAdmin)
	tests, err := l.app.PriceList.LoadStarterTests(ctx, admin, api.LanguageEn)
	if err != nil {
		return err
	}
	for _, test := range tests {
		_, err := l.app.PriceList.SaveEntry(ctx, admin, test.ID, api.PriceListEntryInput{
			Kind: test.Kind, Name: test.Name, OrderKind: test.OrderKind, Category: test.Category, Analytes: test.Analytes,
			Price: new(cmp.Or(testPrices[test.Name], categoryPrices[*test.Category])),
		})
		if err != nil {
			return err
		}
	}

	buildUnitEntry := func(kind api.PriceListKind, unitKind api.UnitKind, name string, price int64) api.PriceListEntryInput {
		return api.PriceListEntryInput{Kind: kind, UnitID: new(l.getUnitID(unitKind)), Name: name, Price: &price}
	}
	buildProcedure := func(icd9cm, name string, price int64) api.PriceListEntryInput {
		return api.PriceListEntryInput{Kind: api.PriceListKindProcedure, Icd9Cm: &icd9cm, Name: name, Price: &price}
	}
	for _, input := range []api.PriceListEntryInput{
		buildUnitEntry(api.PriceListKindConsultation, api.UnitKindOutpatient, "Specialist consultation", 150000),
		buildUnitEntry(api.PriceListKindConsultation, api.UnitKindEmergency, "Emergency consultation", 125000),
		buildUnitEntry(api.PriceListKindConsultation, api.UnitKindInpatient, "Admission and ward round", 175000),
		buildUnitEntry(api.PriceListKindBedDay, api.UnitKindInpatient, "Bed day, Melati", 350000),
		buildProcedure("47.09", "Appendectomy", 7500000),
		buildProcedure("86.59", "Wound suture", 225000),
		buildProcedure("89.52", "Electrocardiogram", 95000),
		// The radiology order carries the price, so that coding the procedure does not charge it twice.
		buildProcedure("87.44", "Chest X-ray (charged with its order)", 0),
	} {
		if _, err := l.app.PriceList.SaveEntry(ctx, admin, uuid.New(), input); err != nil {
			return err
		}
	}
	return nil
}

func findTest(tests []api.PriceListEntry, name string) api.PriceListEntry {
	return tests[slices.IndexFunc(tests, func(test api.PriceListEntry) bool { return test.Name == name })]
}
