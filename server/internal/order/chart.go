package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
)

const (
	pageSize = 50
	// resultsPerTest is the number of each test's latest results that the chart's first page always has.
	resultsPerTest       = 4
	maxEarlierOrderCount = 50
)

// ListForVisits returns the orders of visitIDs with their current results, newest first.
func ListForVisits(ctx context.Context, queries *store.Queries, actor access.Actor, visitIDs []uuid.UUID) (store.Groups[api.Order], error) {
	rows, err := queries.ListOrdersOfVisits(ctx, store.ListOrdersOfVisitsParams{FacilityID: actor.FacilityID, VisitIds: visitIDs})
	if err != nil {
		return nil, fmt.Errorf("list orders of visits: %w", err)
	}
	return store.GroupRows(store.ConvertRows(rows, convertOrder), func(order api.Order) uuid.UUID { return order.VisitID }), nil
}

// ListEarlierOrders returns the orders outside loadedVisitIDs that are open, new, or among the latest results of their test.
func ListEarlierOrders(ctx context.Context, queries *store.Queries, actor access.Actor, patientID uuid.UUID, loadedVisitIDs []uuid.UUID) ([]api.Order, error) {
	rows, err := queries.ListEarlierOrders(ctx, store.ListEarlierOrdersParams{
		FacilityID: actor.FacilityID, PatientID: patientID, ResultsPerTest: resultsPerTest, RowLimit: maxEarlierOrderCount,
		LoadedVisitIds: loadedVisitIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("list earlier orders of patient %s: %w", patientID, err)
	}
	return store.ConvertRows(rows, convertOrder), nil
}

// ListPatientOrders returns one page of a patient's orders across visits, newest first.
func (s *Service) ListPatientOrders(ctx context.Context, actor access.Actor, patientID uuid.UUID, params api.ListPatientOrdersParams) (api.OrderPage, error) {
	position, err := cursor.Decode(params.Cursor, cursor.Latest)
	if err != nil {
		return api.OrderPage{}, err
	}
	queries := store.New(s.pool)
	patientRow, err := queries.GetPatient(ctx, store.GetPatientParams{FacilityID: actor.FacilityID, ID: patientID})
	if err != nil {
		return api.OrderPage{}, fmt.Errorf("get patient %s: %w", patientID, err)
	}
	rows, err := queries.ListPatientOrders(ctx, store.ListPatientOrdersParams{
		FacilityID: actor.FacilityID, PatientID: patientRow.ID, Analyte: normalize.Optional(params.Analyte),
		BeforeTime: position.Time, BeforeID: position.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.OrderPage{}, fmt.Errorf("list orders of patient %s: %w", patientID, err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row store.OrderDetail) cursor.Position { return cursor.Position{Time: row.OrderedAt, ID: row.ID} })
	page := api.OrderPage{Items: store.ConvertRows(rows, convertOrder), NextCursor: nextCursor}
	return page, s.recordAudit(ctx, queries, actor, "chart.openResults", patientRow.ID, patientRow.ID)
}

// GetOrderRecord returns an order with what is needed to enter or judge its result.
func (s *Service) GetOrderRecord(ctx context.Context, actor access.Actor, orderID uuid.UUID) (api.OrderRecord, error) {
	queries := store.New(s.pool)
	row, visitRow, err := getReadableOrder(ctx, queries, actor, orderID)
	if err != nil {
		return api.OrderRecord{}, err
	}
	patientRow, err := queries.GetPatient(ctx, store.GetPatientParams{FacilityID: actor.FacilityID, ID: visitRow.PatientID})
	if err != nil {
		return api.OrderRecord{}, fmt.Errorf("get patient of order %s: %w", orderID, err)
	}
	record := api.OrderRecord{Order: convertOrder(row), Patient: patient.ConvertIdentity(patientRow), UnitName: visitRow.UnitName, Bed: visitRow.BedName}
	if actor.IsClinician() {
		allergies, err := patient.GetAllergies(ctx, queries, patientRow)
		if err != nil {
			return api.OrderRecord{}, err
		}
		record.Allergies = &allergies
	}
	if record.Analytes, err = listAnalytes(ctx, queries, row, record.Patient.Sex); err != nil {
		return api.OrderRecord{}, err
	}
	if record.EarlierResults, err = listEarlierResults(ctx, queries, row); err != nil {
		return api.OrderRecord{}, err
	}

	startedAt := s.now()
	if row.StartedAt != nil {
		startedAt = *row.StartedAt
	}
	previousRows, err := queries.ListPreviousOrder(ctx, store.ListPreviousOrderParams{
		FacilityID: actor.FacilityID, PatientID: visitRow.PatientID, TestID: row.TestID, StartedBefore: startedAt,
	})
	if err != nil {
		return api.OrderRecord{}, fmt.Errorf("get order before %s: %w", orderID, err)
	}
	// The test may have changed its kind, and lab staff read their own kinds only.
	if len(previousRows) > 0 && previousRows[0].Kind == row.Kind {
		record.PreviousOrder = new(convertOrder(previousRows[0]))
	}
	return record, s.recordAudit(ctx, queries, actor, "order.open", orderID, visitRow.PatientID)
}

func listAnalytes(ctx context.Context, queries *store.Queries, row store.OrderDetail, sex api.Sex) ([]api.Analyte, error) {
	test, err := queries.GetPriceListEntry(ctx, store.GetPriceListEntryParams{FacilityID: row.FacilityID, ID: row.TestID})
	if err != nil {
		return nil, fmt.Errorf("get test of order %s: %w", row.ID, err)
	}
	return store.ConvertRows(test.Analytes, func(analyte api.Analyte) api.Analyte {
		if sex == api.SexMale && analyte.MaleRange != nil {
			analyte.Range = analyte.MaleRange
		}
		analyte.MaleRange = nil
		return analyte
	}), nil
}

func listEarlierResults(ctx context.Context, queries *store.Queries, row store.OrderDetail) ([]api.Result, error) {
	if row.ResultVersion <= 1 {
		return []api.Result{}, nil
	}
	rows, err := queries.ListEarlierResults(ctx, store.ListEarlierResultsParams{FacilityID: row.FacilityID, OrderID: row.ID, Version: row.ResultVersion})
	if err != nil {
		return nil, fmt.Errorf("list earlier results of order %s: %w", row.ID, err)
	}
	return store.ConvertRows(rows, func(result store.ListEarlierResultsRow) api.Result {
		return api.Result{
			Version: result.Version, Values: result.ResultValues, Report: result.Report, ImageIds: result.ImageIds,
			CorrectionReason: result.CorrectionReason, EnteredByName: result.EnteredByName, EnteredAt: result.EnteredAt,
		}
	}), nil
}
