// Package worklist builds the patient list: visits by unit and status, all patients, or search results.
package worklist

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/vitals"
)

const pageSize = 50

// Service lists patients.
type Service struct {
	pool *pgxpool.Pool
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool}
}

// ListPatients returns one page of the list. Only a clinician gets clinical fields, or an order that depends on them.
func (s *Service) ListPatients(ctx context.Context, actor access.Actor, params api.ListPatientsParams) (api.PatientList, error) {
	queries := store.New(s.pool)
	status := api.PatientListFilterOpen
	if params.Status != nil {
		status = *params.Status
	}

	var list api.PatientList
	var err error
	switch {
	case normalize.Optional(params.Search) != nil:
		list, err = searchPatients(ctx, queries, actor, *params.Search)
	case status == api.PatientListFilterAll:
		list, err = listNewestPatients(ctx, queries, actor, params.Cursor)
	default:
		list, err = listVisits(ctx, queries, actor, status, params)
	}
	if err != nil {
		return api.PatientList{}, err
	}

	if len(list.Items) == 0 {
		list.FacilityHasPatients, err = queries.HasPatients(ctx, actor.FacilityID)
		return list, err
	}
	list.FacilityHasPatients = true
	return list, nil
}

func searchPatients(ctx context.Context, queries *store.Queries, actor access.Actor, text string) (api.PatientList, error) {
	rows, err := patient.Search(ctx, queries, actor.FacilityID, text)
	if err != nil {
		return api.PatientList{}, err
	}
	items, err := buildPatientItems(ctx, queries, actor, rows)
	return api.PatientList{Items: items}, err
}

func listNewestPatients(ctx context.Context, queries *store.Queries, actor access.Actor, pageCursor *string) (api.PatientList, error) {
	position, err := cursor.Decode(pageCursor, cursor.Position{Text: "9999999"})
	if err != nil {
		return api.PatientList{}, err
	}
	rows, err := queries.ListNewestPatients(ctx, store.ListNewestPatientsParams{FacilityID: actor.FacilityID, BeforeMrn: position.Text, RowLimit: pageSize + 1})
	if err != nil {
		return api.PatientList{}, fmt.Errorf("list newest patients: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row store.Patient) cursor.Position { return cursor.Position{Text: row.Mrn} })
	items, err := buildPatientItems(ctx, queries, actor, rows)
	return api.PatientList{Items: items, NextCursor: nextCursor}, err
}

type visitFilter struct {
	status   api.PatientListFilter
	unitIDs  []uuid.UUID
	doctorID *uuid.UUID
	cursor   *string
}

func listVisits(ctx context.Context, queries *store.Queries, actor access.Actor, status api.PatientListFilter, params api.ListPatientsParams) (api.PatientList, error) {
	unitIDs, err := resolveUnitIDs(ctx, queries, actor, params.Unit)
	if err != nil {
		return api.PatientList{}, err
	}
	filter := visitFilter{status: status, unitIDs: unitIDs, cursor: params.Cursor}
	if params.Mine != nil && *params.Mine {
		if actor.HasRole(api.RoleDoctor) {
			filter.doctorID = &actor.UserID
		} else {
			filter.unitIDs = slices.DeleteFunc(unitIDs, func(unitID uuid.UUID) bool { return !actor.WorksInUnit(unitID) })
		}
	}

	listRows := listOpenVisits
	if status == api.PatientListFilterClosed {
		listRows = listClosedVisits
	}
	rows, nextCursor, err := listRows(ctx, queries, actor, filter)
	if err != nil {
		return api.PatientList{}, err
	}
	items, err := buildVisitItems(ctx, queries, actor, rows)
	return api.PatientList{Items: items, NextCursor: nextCursor}, err
}

// resolveUnitIDs checks requestedIDs, or returns every unit if it is nil.
func resolveUnitIDs(ctx context.Context, queries *store.Queries, actor access.Actor, requestedIDs *[]uuid.UUID) ([]uuid.UUID, error) {
	units, err := queries.ListUnits(ctx, actor.FacilityID)
	if err != nil {
		return nil, fmt.Errorf("list units: %w", err)
	}
	if requestedIDs == nil {
		return store.ConvertRows(units, func(unit store.Unit) uuid.UUID { return unit.ID }), nil
	}
	for _, unitID := range *requestedIDs {
		index := slices.IndexFunc(units, func(unit store.Unit) bool { return unit.ID == unitID })
		if index < 0 {
			return nil, apperr.ErrForbidden
		}
		if !actor.IsUnitKindEnabled(api.UnitKind(units[index].Kind)) {
			return nil, apperr.ErrModuleDisabled
		}
	}
	return *requestedIDs, nil
}

func listOpenVisits(ctx context.Context, queries *store.Queries, actor access.Actor, filter visitFilter) ([]store.VisitDetail, *string, error) {
	position, err := cursor.Decode(filter.cursor, cursor.Position{Number: math.MinInt32})
	if err != nil {
		return nil, nil, err
	}
	rows, err := queries.ListOpenVisits(ctx, store.ListOpenVisitsParams{
		FacilityID:        actor.FacilityID,
		UnitIds:           filter.unitIDs,
		Status:            string(filter.status),
		DoctorID:          filter.doctorID,
		ByUrgency:         actor.IsClinician(),
		UnassessedUrgency: vitals.UrgencyUnassessed,
		AfterRank:         int64(position.Number),
		AfterTime:         position.Time,
		AfterID:           position.ID,
		RowLimit:          pageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list open visits: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row store.ListOpenVisitsRow) cursor.Position {
		return cursor.Position{Number: row.SortRank, Time: row.VisitDetail.OpenedAt, ID: row.VisitDetail.ID}
	})
	return store.ConvertRows(rows, func(row store.ListOpenVisitsRow) store.VisitDetail { return row.VisitDetail }), nextCursor, nil
}

func listClosedVisits(ctx context.Context, queries *store.Queries, actor access.Actor, filter visitFilter) ([]store.VisitDetail, *string, error) {
	position, err := cursor.Decode(filter.cursor, cursor.Latest)
	if err != nil {
		return nil, nil, err
	}
	rows, err := queries.ListClosedVisits(ctx, store.ListClosedVisitsParams{
		FacilityID: actor.FacilityID, UnitIds: filter.unitIDs, DoctorID: filter.doctorID,
		BeforeTime: position.Time, BeforeID: position.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list closed visits: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row store.VisitDetail) cursor.Position {
		return cursor.Position{Time: row.OpenedAt, ID: row.ID}
	})
	return rows, nextCursor, nil
}
