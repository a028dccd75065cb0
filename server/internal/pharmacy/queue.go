// Package pharmacy joins prescriptions to stock: the queue, dispensing and outside prescriptions.
package pharmacy

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/parallel"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/prescription"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
)

const pageSize = 30

// Service fills prescriptions.
type Service struct {
	pool     *pgxpool.Pool
	patients *patient.Service
	visits   *visit.Service
	now      func() time.Time
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, patients *patient.Service, visits *visit.Service, now func() time.Time) *Service {
	return &Service{pool: pool, patients: patients, visits: visits, now: now}
}

// ListQueue returns one page of the waiting prescriptions, oldest first, or of the dispensed ones, latest first.
func (s *Service) ListQueue(ctx context.Context, actor access.Actor, params api.ListPrescriptionsParams) (api.PrescriptionQueue, error) {
	listPage := listWaitingPage
	if params.Status != nil && *params.Status == api.PrescriptionQueueFilterDispensed {
		listPage = listDispensedPage
	}
	queries := store.New(s.pool)
	rows, nextCursor, err := listPage(ctx, queries, actor, params.Cursor)
	if err != nil {
		return api.PrescriptionQueue{}, err
	}
	items, err := buildQueueItems(ctx, queries, actor, rows)
	return api.PrescriptionQueue{Items: items, NextCursor: nextCursor}, err
}

func listWaitingPage(ctx context.Context, queries *store.Queries, actor access.Actor, pageCursor *string) ([]store.Prescription, *string, error) {
	position, err := cursor.Decode(pageCursor, cursor.Position{})
	if err != nil {
		return nil, nil, err
	}
	rows, err := queries.ListWaitingPrescriptions(ctx, store.ListWaitingPrescriptionsParams{
		FacilityID: actor.FacilityID, AfterTime: position.Time, AfterID: position.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list waiting prescriptions: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row store.Prescription) cursor.Position { return cursor.Position{Time: row.WrittenAt, ID: row.ID} })
	return rows, nextCursor, nil
}

func listDispensedPage(ctx context.Context, queries *store.Queries, actor access.Actor, pageCursor *string) ([]store.Prescription, *string, error) {
	position, err := cursor.Decode(pageCursor, cursor.Latest)
	if err != nil {
		return nil, nil, err
	}
	rows, err := queries.ListDispensedPrescriptions(ctx, store.ListDispensedPrescriptionsParams{
		FacilityID: actor.FacilityID, BeforeTime: position.Time, BeforeID: position.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list dispensed prescriptions: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row store.Prescription) cursor.Position {
		return cursor.Position{Time: *row.ResolvedAt, ID: row.ID}
	})
	return rows, nextCursor, nil
}

// ListReturned returns the actor's prescriptions that the pharmacy returned, oldest first.
func (s *Service) ListReturned(ctx context.Context, actor access.Actor) (api.PrescriptionQueue, error) {
	queries := store.New(s.pool)
	rows, err := queries.ListReturnedPrescriptions(ctx, store.ListReturnedPrescriptionsParams{FacilityID: actor.FacilityID, PrescriberID: actor.UserID})
	if err != nil {
		return api.PrescriptionQueue{}, fmt.Errorf("list returned prescriptions: %w", err)
	}
	items, err := buildQueueItems(ctx, queries, actor, rows)
	return api.PrescriptionQueue{Items: items}, err
}

func buildQueueItems(ctx context.Context, queries *store.Queries, actor access.Actor, rows []store.Prescription) ([]api.PrescriptionQueueItem, error) {
	visitIDs := store.ConvertRows(rows, func(row store.Prescription) uuid.UUID { return row.VisitID })
	var prescriptions store.Groups[api.Prescription]
	var visitRows []store.ListPrescriptionVisitsRow
	err := parallel.Run(
		func() (err error) {
			prescriptions, err = prescription.ListForVisits(ctx, queries, actor, visitIDs)
			return err
		},
		func() (err error) {
			visitRows, err = queries.ListPrescriptionVisits(ctx, store.ListPrescriptionVisitsParams{FacilityID: actor.FacilityID, VisitIds: visitIDs})
			return err
		},
	)
	if err != nil {
		return nil, fmt.Errorf("load queue items: %w", err)
	}
	visits := store.GroupRows(visitRows, func(row store.ListPrescriptionVisitsRow) uuid.UUID { return row.ID })
	return store.ConvertRows(rows, func(row store.Prescription) api.PrescriptionQueueItem {
		siblings, visitRow := prescriptions[row.VisitID], visits[row.VisitID][0]
		return api.PrescriptionQueueItem{
			Prescription: siblings[slices.IndexFunc(siblings, func(sibling api.Prescription) bool { return sibling.ID == row.ID })],
			Patient:      patient.ConvertIdentity(visitRow.Patient),
			UnitName:     visitRow.UnitName,
			UnitKind:     api.UnitKind(visitRow.UnitKind),
		}
	}), nil
}
