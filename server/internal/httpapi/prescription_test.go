package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func createAllergicVisit(t *testing.T, f *apptest.Facility) (api.Visit, api.Allergy) {
	created := f.CreateVisit(t, api.UnitKindOutpatient)
	return created, addPenicillinAllergy(t, f, created.PatientID).Items[0]
}

func sendCancellation(t *testing.T, f *apptest.Facility, prescriptionID uuid.UUID) apptest.Response {
	return f.Doctor.Send(t, http.MethodPost, buildPrescriptionPath(prescriptionID, "/cancel"), api.ReasonInput{Reason: "Wrong patient"})
}

func TestChartShowsSubmittedPrescription(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)

	submitted := f.SubmitPrescription(t, visit.ID, apptest.BuildItemLine(stockParacetamol(t, f, 20), 15), apptest.BuildFreeTextLine(" Madu   hitam "))

	require.Equal(t, []api.Prescription{submitted}, f.GetChart(t, visit.PatientID).Items[0].Prescriptions)
	require.Equal(t, []string{"Paracetamol 500 mg", "Madu hitam"}, []string{submitted.Items[0].Name, submitted.Items[1].Name})
}

func TestPrescriptionDraftIsPrivateToItsAuthor(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	draft := f.SavePrescriptionDraft(t, visit.ID, apptest.BuildItemLine(stockParacetamol(t, f, 20), 15))
	colleague := f.AddClient(t, api.RoleDoctor)
	overwrite := api.PrescriptionDraftInput{VisitID: visit.ID, Items: []api.PrescriptionLineInput{apptest.BuildFreeTextLine("Zinc")}}

	require.Empty(t, apptest.Get[api.Chart](t, colleague, "/visits/"+visit.ID.String()+"/record").Items[0].Prescriptions)
	colleague.Send(t, http.MethodPut, buildPrescriptionPath(draft.ID, ""), overwrite).RequireError(t, http.StatusForbidden, "forbidden")
	sendDispense(t, f, draft.ID).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestSubmittingReplacesTheDraft(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	input := apptest.BuildPrescriptionInput(visit.ID, apptest.BuildFreeTextLine("Zinc 20 mg"))
	input.ID = f.SavePrescriptionDraft(t, visit.ID, apptest.BuildFreeTextLine("Oralit"), apptest.BuildFreeTextLine("Loperamide")).ID

	apptest.Post[api.Prescription](t, f.Doctor, "/prescriptions", input)

	prescriptions := f.GetChart(t, visit.PatientID).Items[0].Prescriptions
	require.Len(t, prescriptions, 1)
	require.Len(t, prescriptions[0].Items, 1)
	require.Equal(t, "Zinc 20 mg", prescriptions[0].Items[0].Name)
}

func TestReplayedPrescriptionIsQueuedOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPrescriptionInput(f.CreateVisit(t, api.UnitKindOutpatient).ID, apptest.BuildItemLine(stockParacetamol(t, f, 20), 15))

	responses := apptest.RunConcurrently(8, func(int) apptest.Response { return f.Doctor.Send(t, http.MethodPost, "/prescriptions", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 8}, apptest.CountStatuses(responses))
	require.Equal(t, []uuid.UUID{input.ID}, listQueuedIDs(t, f))
}

func TestSubmittedPrescriptionCannotBeEditedOrDiscarded(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	submitted := queueStockedPrescription(t, f)
	path := buildPrescriptionPath(submitted.ID, "")
	edit := api.PrescriptionDraftInput{VisitID: submitted.VisitID, Items: []api.PrescriptionLineInput{apptest.BuildFreeTextLine("Zinc")}}

	f.Doctor.Send(t, http.MethodPut, path, edit).RequireError(t, http.StatusConflict, "prescriptionSubmitted")
	f.Doctor.Send(t, http.MethodDelete, path, nil).RequireError(t, http.StatusConflict, "prescriptionSubmitted")
}

func TestPrescriptionLineNeedsAnItemOrAName(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPrescriptionInput(f.CreateVisit(t, api.UnitKindOutpatient).ID, apptest.BuildFreeTextLine("  "))

	f.Doctor.Send(t, http.MethodPost, "/prescriptions", input).RequireFieldError(t, "items.0.name", "required")
}

func TestFreeTextPrescriptionWorksWithoutThePharmacyModule(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModulePharmacy)

	submitted := queuePrescription(t, f, apptest.BuildFreeTextLine("Cetirizine 10 mg"))

	require.Equal(t, api.PrescriptionStatusSubmitted, submitted.Status)
	require.False(t, submitted.ForPharmacy)
}

func TestPharmacistCannotReadPrescriptionThatIsFilledElsewhere(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	submitted := queuePrescription(t, f, apptest.BuildFreeTextLine("Cetirizine 10 mg"))

	require.Empty(t, listQueuedIDs(t, f))
	f.Pharmacist.Send(t, http.MethodGet, buildPrescriptionPath(submitted.ID, ""), nil).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestBrandNameItemNeedsAcknowledgementThroughItsIngredients(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit, _ := createAllergicVisit(t, f)
	brand := apptest.BuildItemInput("Bactiklav 625")
	brand.Ingredients = "asam klavulanat, amoksisilin"
	input := apptest.BuildPrescriptionInput(visit.ID, apptest.BuildItemLine(f.CreateItem(t, brand).ID, 15))

	f.Doctor.Send(t, http.MethodPost, "/prescriptions", input).RequireError(t, http.StatusConflict, "allergyUnacknowledged")
	require.Empty(t, f.GetChart(t, visit.PatientID).Items[0].Prescriptions)
}

func TestAllergyAcknowledgementRecordsWhoGaveIt(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit, allergy := createAllergicVisit(t, f)
	line := apptest.BuildFreeTextLine("Amoxicillin 500 mg")
	line.AcknowledgedAllergyIds = []uuid.UUID{allergy.ID}

	warning := f.SubmitPrescription(t, visit.ID, line).Items[0].AllergyWarnings[0]

	require.Equal(t, api.AllergyMatchSameClass, warning.Match)
	require.Equal(t, &f.Doctor.ID, warning.AcknowledgedByID)
}

func TestAllergyAcknowledgementCoversOnlyItsOwnLine(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit, allergy := createAllergicVisit(t, f)
	acknowledged := apptest.BuildFreeTextLine("Cefadroxil 500 mg")
	acknowledged.AcknowledgedAllergyIds = []uuid.UUID{allergy.ID}
	input := apptest.BuildPrescriptionInput(visit.ID, acknowledged, apptest.BuildFreeTextLine("Ampicillin 1 g"))

	f.Doctor.Send(t, http.MethodPost, "/prescriptions", input).RequireError(t, http.StatusConflict, "allergyUnacknowledged")
}

func TestMedicineSearchMarksStockAndAllergies(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit, _ := createAllergicVisit(t, f)
	f.CreateItemWithStock(t, apptest.BuildItemInput("Amlodipine 5 mg"), 10)
	f.CreateItem(t, apptest.BuildItemInput("Amoxicillin 500 mg"))

	medicines := apptest.Get[api.MedicineList](t, f.Doctor, "/medicines?search=am&visit="+visit.ID.String()).Items

	require.Equal(t, []bool{true, false}, []bool{medicines[0].InStock, medicines[1].InStock})
	require.Equal(t, []int{0, 1}, []int{len(medicines[0].AllergyWarnings), len(medicines[1].AllergyWarnings)})
}

func TestCancelledPrescriptionCannotBeDispensed(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	submitted := queueStockedPrescription(t, f)

	sendCancellation(t, f, submitted.ID).RequireSuccess(t)

	require.Empty(t, listQueuedIDs(t, f))
	sendDispense(t, f, submitted.ID).RequireError(t, http.StatusConflict, "prescriptionCancelled")
}

func TestDispensedPrescriptionCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	submitted := queueStockedPrescription(t, f)
	f.DispensePrescription(t, submitted.ID)

	sendCancellation(t, f, submitted.ID).RequireError(t, http.StatusConflict, "prescriptionDispensed")
}

func TestReturnedPrescriptionReachesItsPrescriber(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	returnPrescription(t, f, queueStockedPrescription(t, f).ID)

	require.Empty(t, listQueuedIDs(t, f))
	require.Equal(t, new(1), getHomeCounts(t, f.Doctor).ReturnedPrescriptions)
	require.Equal(t, new("Dose too high"), apptest.Get[api.PrescriptionQueue](t, f.Doctor, "/returned-prescriptions").Items[0].Prescription.Reason)
}

func TestRevisionCancelsTheReturnedPrescription(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	returned := returnPrescription(t, f, queueStockedPrescription(t, f).ID)
	revision := apptest.BuildPrescriptionInput(returned.VisitID, apptest.BuildItemLine(*returned.Items[0].ItemID, 3))
	revision.ReplacesID = &returned.ID

	apptest.Post[api.Prescription](t, f.Doctor, "/prescriptions", revision)

	original := apptest.Get[api.PrescriptionDetail](t, f.Doctor, buildPrescriptionPath(returned.ID, "")).Prescription
	require.Equal(t, api.PrescriptionStatusCancelled, original.Status)
	require.Equal(t, returned.Items, original.Items)
}

func TestPrescriptionExportIsAudited(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	detail := apptest.Get[api.PrescriptionDetail](t, f.Doctor, buildPrescriptionPath(queueStockedPrescription(t, f).ID, "?export=true"))

	require.Subset(t, f.ListAuditActions(t, detail.Patient.ID), []string{"prescription.submit", "prescription.export"})
}

func TestReturnedPrescriptionReachesOtherDoctorsOnceItsPrescriberIsDeactivated(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	returnPrescription(t, f, queueStockedPrescription(t, f).ID)
	colleague := f.AddClient(t, api.RoleDoctor)
	require.Equal(t, new(0), getHomeCounts(t, colleague).ReturnedPrescriptions)

	deactivateDoctor(t, f)

	require.Equal(t, new(1), getHomeCounts(t, colleague).ReturnedPrescriptions)
	require.Len(t, apptest.Get[api.PrescriptionQueue](t, colleague, "/returned-prescriptions").Items, 1)
}
