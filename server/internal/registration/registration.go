// Package registration serves the registration desk: a patient's administrative record, the day's visits, and merges.
// It returns no clinical data, because clerks use it.
package registration

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
)

const (
	visitPageSize      = 50
	maxEndedVisitCount = 10
)

// Service serves the registration desk.
type Service struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, now func() time.Time) *Service {
	return &Service{pool: pool, now: now}
}

// GetRegistration returns the administrative record of patientID, or of the record that it was merged into.
func (s *Service) GetRegistration(ctx context.Context, actor access.Actor, patientID uuid.UUID) (api.Registration, error) {
	queries := store.New(s.pool)
	record, err := loadRegistration(ctx, queries, actor, patientID)
	if err != nil {
		return api.Registration{}, err
	}
	patientID = record.Patient.ID
	return record, audit.Record(ctx, queries, actor, audit.Entry{Action: "patient.open", ResourceID: patientID, PatientID: &patientID, At: s.now()})
}

func loadRegistration(ctx context.Context, queries *store.Queries, actor access.Actor, patientID uuid.UUID) (api.Registration, error) {
	row, err := queries.GetPatient(ctx, store.GetPatientParams{FacilityID: actor.FacilityID, ID: patientID})
	if err != nil {
		return api.Registration{}, fmt.Errorf("get patient %s: %w", patientID, err)
	}
	record := api.Registration{Patient: patient.Convert(row)}
	if row.MotherID != nil {
		mother, err := queries.GetPatient(ctx, store.GetPatientParams{FacilityID: actor.FacilityID, ID: *row.MotherID})
		if err != nil {
			return api.Registration{}, fmt.Errorf("get mother of patient %s: %w", row.ID, err)
		}
		record.Mother = new(patient.ConvertIdentity(mother))
	}
	if record.VisitCount, err = queries.CountPatientVisits(ctx, store.CountPatientVisitsParams{FacilityID: actor.FacilityID, PatientID: row.ID}); err != nil {
		return api.Registration{}, fmt.Errorf("count visits of patient %s: %w", row.ID, err)
	}
	activeRows, err := queries.ListVisitsInCare(ctx, store.ListVisitsInCareParams{FacilityID: actor.FacilityID, PatientID: row.ID})
	if err != nil {
		return api.Registration{}, fmt.Errorf("list active visits of patient %s: %w", row.ID, err)
	}
	endedRows, err := queries.ListEndedVisits(ctx, store.ListEndedVisitsParams{
		FacilityID: actor.FacilityID, PatientID: row.ID, BeforeTime: cursor.Latest.Time, RowLimit: maxEndedVisitCount,
	})
	if err != nil {
		return api.Registration{}, fmt.Errorf("list ended visits of patient %s: %w", row.ID, err)
	}
	record.Visits = store.ConvertRows(slices.Concat(activeRows, endedRows), visit.Convert)

	mergeRows, err := queries.ListPatientMerges(ctx, store.ListPatientMergesParams{FacilityID: actor.FacilityID, TargetID: row.ID})
	if err != nil {
		return api.Registration{}, fmt.Errorf("list merges of patient %s: %w", row.ID, err)
	}
	record.Merges = store.ConvertRows(mergeRows, func(merge store.ListPatientMergesRow) api.PatientMerge {
		return api.PatientMerge{
			ID: merge.ID, Source: patient.ConvertIdentity(merge.Patient), VisitCount: merge.VisitCount,
			MergedByName: merge.MergedByName, MergedAt: merge.MergedAt,
		}
	})
	return record, nil
}

// ListVisits returns one page of the visits opened on the facility's date params.Date, latest first.
func (s *Service) ListVisits(ctx context.Context, actor access.Actor, params api.ListVisitsParams) (api.VisitList, error) {
	date := actor.LocalDate(s.now())
	if params.Date != nil {
		date = params.Date.Time
	}
	position, err := cursor.Decode(params.Cursor, cursor.Position{Time: actor.StartOfDay(date.AddDate(0, 0, 1))})
	if err != nil {
		return api.VisitList{}, err
	}
	rows, err := store.New(s.pool).ListVisitsOfDay(ctx, store.ListVisitsOfDayParams{
		FacilityID: actor.FacilityID, Status: (*string)(params.Status),
		FromTime: actor.StartOfDay(date), BeforeTime: position.Time, BeforeID: position.ID, RowLimit: visitPageSize + 1,
	})
	if err != nil {
		return api.VisitList{}, fmt.Errorf("list visits of one day: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, visitPageSize, func(row store.ListVisitsOfDayRow) cursor.Position {
		return cursor.Position{Time: row.VisitDetail.OpenedAt, ID: row.VisitDetail.ID}
	})
	items := store.ConvertRows(rows, func(row store.ListVisitsOfDayRow) api.PatientListItem {
		return api.PatientListItem{Patient: patient.ConvertIdentity(row.Patient), Visit: new(visit.Convert(row.VisitDetail))}
	})
	return api.VisitList{Items: items, NextCursor: nextCursor}, nil
}
