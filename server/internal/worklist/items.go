package worklist

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/parallel"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
	"selasar.id/server/internal/vitals"
)

// buildPatientItems returns one item per patient, with the patient's open visit if there is one.
func buildPatientItems(ctx context.Context, queries *store.Queries, actor access.Actor, rows []store.Patient) ([]api.PatientListItem, error) {
	patientIDs := store.ConvertRows(rows, func(row store.Patient) uuid.UUID { return row.ID })
	visitRows, err := queries.ListOpenVisitsOfPatients(ctx, store.ListOpenVisitsOfPatientsParams{FacilityID: actor.FacilityID, PatientIds: patientIDs})
	if err != nil {
		return nil, fmt.Errorf("list open visits of patients: %w", err)
	}
	summaries, err := loadClinicalSummaries(ctx, queries, actor, visitRows)
	if err != nil {
		return nil, err
	}
	visitItems := make(map[uuid.UUID]api.PatientListItem, len(visitRows))
	for _, row := range visitRows {
		visitItems[row.PatientID] = api.PatientListItem{Visit: new(visit.Convert(row)), Clinical: summaries[row.ID]}
	}
	return store.ConvertRows(rows, func(row store.Patient) api.PatientListItem {
		item := visitItems[row.ID]
		item.Patient = patient.ConvertIdentity(row)
		return item
	}), nil
}

// buildVisitItems returns one item per visit, with its patient.
func buildVisitItems(ctx context.Context, queries *store.Queries, actor access.Actor, rows []store.VisitDetail) ([]api.PatientListItem, error) {
	patientIDs := store.ConvertRows(rows, func(row store.VisitDetail) uuid.UUID { return row.PatientID })
	var identities map[uuid.UUID]api.PatientIdentity
	var summaries map[uuid.UUID]*api.ClinicalSummary
	err := parallel.Run(
		func() (err error) {
			identities, err = patient.GetIdentities(ctx, queries, actor.FacilityID, patientIDs)
			return err
		},
		func() (err error) {
			summaries, err = loadClinicalSummaries(ctx, queries, actor, rows)
			return err
		},
	)
	if err != nil {
		return nil, err
	}
	return store.ConvertRows(rows, func(row store.VisitDetail) api.PatientListItem {
		return api.PatientListItem{Patient: identities[row.PatientID], Visit: new(visit.Convert(row)), Clinical: summaries[row.ID]}
	}), nil
}

// loadClinicalSummaries returns the summaries of visitRows by visit ID, or none if the actor is not a clinician.
func loadClinicalSummaries(ctx context.Context, queries *store.Queries, actor access.Actor, visitRows []store.VisitDetail) (map[uuid.UUID]*api.ClinicalSummary, error) {
	if !actor.IsClinician() || len(visitRows) == 0 {
		return nil, nil
	}
	visitIDs := store.ConvertRows(visitRows, func(row store.VisitDetail) uuid.UUID { return row.ID })
	summaries := make(map[uuid.UUID]*api.ClinicalSummary, len(visitIDs))
	for _, visitID := range visitIDs {
		summaries[visitID] = &api.ClinicalSummary{}
	}
	return summaries, parallel.Run(
		func() error { return addClinicalFlags(ctx, queries, actor, visitIDs, summaries) },
		func() error { return addLatestReadings(ctx, queries, actor, visitIDs, summaries) },
	)
}

func addClinicalFlags(ctx context.Context, queries *store.Queries, actor access.Actor, visitIDs []uuid.UUID, summaries map[uuid.UUID]*api.ClinicalSummary) error {
	flagRows, err := queries.ListVisitClinicalFlags(ctx, store.ListVisitClinicalFlagsParams{FacilityID: actor.FacilityID, VisitIds: visitIDs})
	if err != nil {
		return fmt.Errorf("list clinical flags of visits: %w", err)
	}
	for _, row := range flagRows {
		summaries[row.VisitID].HasOpenAlert = row.HasOpenAlert
		if row.PreviousEws >= 0 {
			summaries[row.VisitID].PreviousEws = &row.PreviousEws
		}
		if row.Diagnosis != "" {
			summaries[row.VisitID].Diagnosis = &row.Diagnosis
		}
	}
	return nil
}

func addLatestReadings(ctx context.Context, queries *store.Queries, actor access.Actor, visitIDs []uuid.UUID, summaries map[uuid.UUID]*api.ClinicalSummary) error {
	readingRows, err := queries.ListLatestVitalSigns(ctx, store.ListLatestVitalSignsParams{FacilityID: actor.FacilityID, VisitIds: visitIDs, RowLimit: 1})
	if err != nil {
		return fmt.Errorf("list latest readings of visits: %w", err)
	}
	for _, row := range readingRows {
		summaries[row.VisitID].LatestVitals = new(vitals.Convert(row))
	}
	return nil
}
