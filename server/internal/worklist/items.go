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
	visits := make(map[uuid.UUID]*api.Visit, len(visitRows))
	for _, row := range visitRows {
		visits[row.PatientID] = new(visit.Convert(row))
	}
	return store.ConvertRows(rows, func(row store.Patient) api.PatientListItem {
		return api.PatientListItem{Patient: patient.ConvertIdentity(row), Visit: visits[row.ID]}
	}), nil
}

// buildVisitItems returns one item per visit, with its patient.
func buildVisitItems(ctx context.Context, queries *store.Queries, actor access.Actor, rows []store.VisitDetail) ([]api.PatientListItem, error) {
	patientIDs := store.ConvertRows(rows, func(row store.VisitDetail) uuid.UUID { return row.PatientID })
	identities, err := patient.GetIdentities(ctx, queries, actor.FacilityID, patientIDs)
	if err != nil {
		return nil, err
	}
	return store.ConvertRows(rows, func(row store.VisitDetail) api.PatientListItem {
		return api.PatientListItem{Patient: identities[row.PatientID], Visit: new(visit.Convert(row))}
	}), nil
}

// addClinicalSummaries sets Clinical on each item that has a visit.
func addClinicalSummaries(ctx context.Context, queries *store.Queries, actor access.Actor, items []api.PatientListItem) error {
	var visitIDs []uuid.UUID
	summaries := map[uuid.UUID]*api.ClinicalSummary{}
	for index, item := range items {
		if item.Visit != nil {
			items[index].Clinical = &api.ClinicalSummary{}
			summaries[item.Visit.ID] = items[index].Clinical
			visitIDs = append(visitIDs, item.Visit.ID)
		}
	}
	if len(visitIDs) == 0 {
		return nil
	}

	return parallel.Run(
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
		if row.Diagnosis != "" {
			summaries[row.VisitID].Diagnosis = &row.Diagnosis
		}
	}
	return nil
}

func addLatestReadings(ctx context.Context, queries *store.Queries, actor access.Actor, visitIDs []uuid.UUID, summaries map[uuid.UUID]*api.ClinicalSummary) error {
	readingRows, err := queries.ListLatestVitalSigns(ctx, store.ListLatestVitalSignsParams{FacilityID: actor.FacilityID, VisitIds: visitIDs, RowLimit: 2})
	if err != nil {
		return fmt.Errorf("list latest readings of visits: %w", err)
	}
	for _, row := range readingRows {
		summary := summaries[row.VisitID]
		if summary.LatestVitals == nil {
			summary.LatestVitals = new(vitals.Convert(row))
		} else if !row.Incomplete {
			summary.PreviousEws = row.Ews
		}
	}
	return nil
}
