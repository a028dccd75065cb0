package chart

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/alert"
	"selasar.id/server/internal/encounter"
	"selasar.id/server/internal/order"
	"selasar.id/server/internal/parallel"
	"selasar.id/server/internal/prescription"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
	"selasar.id/server/internal/vitals"
)

// loadVisitRecords adds the clinical entries to visitRows, with a query count that does not depend on their number.
func loadVisitRecords(ctx context.Context, queries *store.Queries, actor access.Actor, visitRows []store.VisitDetail) ([]api.VisitRecord, error) {
	visitIDs := listVisitIDs(visitRows)

	var (
		readings      store.Groups[store.VitalSignDetail]
		orders        store.Groups[api.Order]
		moves         store.Groups[api.VisitMove]
		alerts        store.Groups[api.Alert]
		prescriptions store.Groups[api.Prescription]
		encounters    store.Groups[api.Encounter]
	)
	loadReadings := func(queries *store.Queries) (err error) {
		readings, err = listReadings(ctx, queries, actor, visitIDs)
		return err
	}
	loadOrders := func(queries *store.Queries) (err error) {
		orders, err = order.ListForVisits(ctx, queries, actor, visitIDs)
		return err
	}
	loadMoves := func(queries *store.Queries) (err error) {
		moves, err = visit.ListMoves(ctx, queries, actor, visitIDs)
		return err
	}
	loadAlerts := func(queries *store.Queries) (err error) {
		alerts, err = alert.ListForVisits(ctx, queries, actor, visitIDs)
		return err
	}
	loadPrescriptions := func(queries *store.Queries) (err error) {
		prescriptions, err = prescription.ListForVisits(ctx, queries, actor, visitIDs)
		return err
	}
	loadEncounters := func(queries *store.Queries) (err error) {
		encounters, err = encounter.ListForVisits(ctx, queries, actor, visitIDs)
		return err
	}
	// The two batches take about equally long.
	err := parallel.Run(
		func() error { return queries.RunBatched(ctx, loadEncounters, loadReadings, loadAlerts) },
		func() error { return queries.RunBatched(ctx, loadPrescriptions, loadOrders, loadMoves) },
	)
	if err != nil {
		return nil, err
	}

	return store.ConvertRows(visitRows, func(row store.VisitDetail) api.VisitRecord {
		readingPage := vitals.BuildPage(readings[row.ID])
		return api.VisitRecord{
			Prescriptions: prescriptions.Get(row.ID),

			Visit:        visit.Convert(row),
			Outcome:      (*api.VisitOutcome)(row.Outcome),
			Moves:        moves[row.ID],
			Pregnant:     row.Pregnant,
			Spo2Scale:    row.Spo2Scale,
			Vitals:       readingPage.Items,
			VitalsCursor: readingPage.NextCursor,
			Orders:       orders.Get(row.ID),
			Alerts:       alerts.Get(row.ID),
			Encounters:   encounters.Get(row.ID),
		}
	}), nil
}

func listReadings(ctx context.Context, queries *store.Queries, actor access.Actor, visitIDs []uuid.UUID) (store.Groups[store.VitalSignDetail], error) {
	rows, err := queries.ListLatestVitalSigns(ctx, store.ListLatestVitalSignsParams{
		FacilityID: actor.FacilityID, VisitIds: visitIDs, IncludeVoided: true, RowLimit: vitals.PageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list readings of visits: %w", err)
	}
	return store.GroupRows(rows, func(row store.VitalSignDetail) uuid.UUID { return row.VisitID }), nil
}

func listVisitIDs(visitRows []store.VisitDetail) []uuid.UUID {
	return store.ConvertRows(visitRows, func(row store.VisitDetail) uuid.UUID { return row.ID })
}
