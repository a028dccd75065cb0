package prescription

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
)

// ListForVisits returns the submitted prescriptions of visitIDs and the actor's own drafts, newest first.
// Those that may still be dispensed are checked against the patient's current allergies.
func ListForVisits(ctx context.Context, queries *store.Queries, actor access.Actor, visitIDs []uuid.UUID) (store.Groups[api.Prescription], error) {
	rows, err := queries.ListPrescriptionLinesOfVisits(ctx, store.ListPrescriptionLinesOfVisitsParams{
		FacilityID: actor.FacilityID, VisitIds: visitIDs, ReaderID: actor.UserID,
	})
	if err != nil {
		return nil, fmt.Errorf("list prescriptions of visits: %w", err)
	}
	var pendingVisitIDs []uuid.UUID
	for _, row := range rows {
		if isPending(row.Prescription) {
			pendingVisitIDs = append(pendingVisitIDs, row.Prescription.VisitID)
		}
	}
	allergies, err := ListAllergies(ctx, queries, actor, pendingVisitIDs)
	if err != nil {
		return nil, err
	}

	var prescriptions []api.Prescription
	for _, row := range rows {
		if row.PrescriptionLine.Position == 0 {
			prescriptions = append(prescriptions, convertHeader(row))
		}
		last := &prescriptions[len(prescriptions)-1]
		last.Items = append(last.Items, convertLine(row, allergies[row.Prescription.VisitID]))
	}
	return store.GroupRows(prescriptions, func(listed api.Prescription) uuid.UUID { return listed.VisitID }), nil
}

// ListForPatient returns the prescriptions of visitID, newest first, without drafts, reasons and allergy warnings.
func ListForPatient(ctx context.Context, queries *store.Queries, facilityID, visitID uuid.UUID) ([]api.Prescription, error) {
	groups, err := ListForVisits(ctx, queries, access.Actor{FacilityID: facilityID}, []uuid.UUID{visitID})
	return store.ConvertRows(groups[visitID], func(listed api.Prescription) api.Prescription {
		listed.Reason = nil
		for index := range listed.Items {
			listed.Items[index].AllergyWarnings = []api.AllergyWarning{}
		}
		return listed
	}), err
}

// Get returns one prescription of visitID. Another prescriber's draft is forbidden.
func Get(ctx context.Context, queries *store.Queries, actor access.Actor, visitID, prescriptionID uuid.UUID) (api.Prescription, error) {
	prescriptions, err := ListForVisits(ctx, queries, actor, []uuid.UUID{visitID})
	if err != nil {
		return api.Prescription{}, err
	}
	for _, listed := range prescriptions[visitID] {
		if listed.ID == prescriptionID {
			return listed, nil
		}
	}
	return api.Prescription{}, apperr.ErrForbidden
}

// GetPrescription returns a prescription with its patient, and audits the read or export.
func (s *Service) GetPrescription(ctx context.Context, actor access.Actor, prescriptionID uuid.UUID, params api.GetPrescriptionParams) (api.PrescriptionDetail, error) {
	queries := store.New(s.pool)
	detail, err := GetDetail(ctx, queries, actor, prescriptionID)
	if err != nil {
		return api.PrescriptionDetail{}, err
	}
	action := "prescription.open"
	if params.Export != nil && *params.Export {
		action = "prescription.export"
	}
	return detail, audit.Record(ctx, queries, actor, audit.Entry{Action: action, ResourceID: prescriptionID, PatientID: &detail.Patient.ID, At: s.now()})
}

// GetDetail returns a prescription with its patient's identity, allergies and latest weight.
// An actor who is not a clinician may read only a prescription that was sent to the pharmacy.
func GetDetail(ctx context.Context, queries *store.Queries, actor access.Actor, prescriptionID uuid.UUID) (api.PrescriptionDetail, error) {
	row, err := getRow(ctx, queries, actor, prescriptionID)
	if err != nil {
		return api.PrescriptionDetail{}, err
	}
	if !row.ForPharmacy && !actor.IsClinician() {
		return api.PrescriptionDetail{}, apperr.ErrForbidden
	}
	visits, err := queries.ListPrescriptionVisits(ctx, store.ListPrescriptionVisitsParams{FacilityID: actor.FacilityID, VisitIds: []uuid.UUID{row.VisitID}})
	if err != nil {
		return api.PrescriptionDetail{}, fmt.Errorf("get visit %s: %w", row.VisitID, err)
	}
	detail := api.PrescriptionDetail{Patient: patient.ConvertIdentity(visits[0].Patient), UnitName: visits[0].UnitName}
	var weights []store.GetLatestWeightRow
	err = queries.RunBatched(ctx,
		func(queries *store.Queries) (err error) {
			detail.Prescription, err = Get(ctx, queries, actor, row.VisitID, prescriptionID)
			return err
		},
		func(queries *store.Queries) (err error) {
			detail.Allergies, err = patient.GetAllergies(ctx, queries, visits[0].Patient)
			return err
		},
		func(queries *store.Queries) (err error) {
			weights, err = queries.GetLatestWeight(ctx, store.GetLatestWeightParams{FacilityID: actor.FacilityID, PatientID: detail.Patient.ID})
			return err
		},
	)
	if err != nil {
		return api.PrescriptionDetail{}, fmt.Errorf("load details of prescription %s: %w", prescriptionID, err)
	}
	if len(weights) > 0 {
		detail.WeightKg, detail.WeighedAt = weights[0].WeightKg, &weights[0].TakenAt
	}
	return detail, nil
}

func getRow(ctx context.Context, queries *store.Queries, actor access.Actor, prescriptionID uuid.UUID) (store.Prescription, error) {
	row, err := queries.GetPrescription(ctx, store.GetPrescriptionParams{FacilityID: actor.FacilityID, ID: prescriptionID})
	if err != nil {
		return row, fmt.Errorf("get prescription %s: %w", prescriptionID, err)
	}
	return row, nil
}

func isPending(row store.Prescription) bool {
	return row.Status == string(api.PrescriptionStatusDraft) || row.Status == string(api.PrescriptionStatusSubmitted) && row.ForPharmacy
}

func convertHeader(row store.ListPrescriptionLinesOfVisitsRow) api.Prescription {
	header := row.Prescription
	converted := api.Prescription{
		ID:              header.ID,
		VisitID:         header.VisitID,
		PrescriberID:    header.PrescriberID,
		PrescriberName:  row.PrescriberName,
		ReportedAllergy: header.ReportedAllergy,
		ReplacesID:      header.ReplacesID,
		Status:          api.PrescriptionStatus(header.Status),
		ForPharmacy:     header.ForPharmacy,
		WrittenAt:       header.WrittenAt,
		ResolvedAt:      header.ResolvedAt,
		ResolvedByName:  row.ResolvedByName,
		Reason:          header.Reason,
	}
	if header.OutsidePrescriberName != nil {
		converted.Outside, converted.PrescriberName = true, *header.OutsidePrescriberName
	}
	return converted
}

func convertLine(row store.ListPrescriptionLinesOfVisitsRow, allergies []store.ListAllergiesOfVisitsRow) api.PrescriptionLine {
	header, line := row.Prescription, row.PrescriptionLine
	warnings := line.AcknowledgedWarnings
	if isPending(header) {
		warnings = AppendWarnings(warnings, allergies, line.Name, row.Ingredients)
	}
	return api.PrescriptionLine{
		ID:              line.ID,
		ItemID:          line.ItemID,
		Name:            line.Name,
		Unit:            line.Unit,
		Qty:             line.Qty,
		Dose:            line.Dose,
		Frequency:       line.Frequency,
		Days:            line.Days,
		Instructions:    line.Instructions,
		AllergyWarnings: warnings,
	}
}
