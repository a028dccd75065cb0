package vitals

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
)

// PageSize is the number of readings in a page, and in each visit of a chart.
const PageSize = 50

// ListVitals returns one page of a visit's readings, latest first, and audits the read.
func (s *Service) ListVitals(ctx context.Context, actor access.Actor, visitID uuid.UUID, pageCursor *string) (api.VitalSignList, error) {
	position, err := cursor.Decode(pageCursor, cursor.Latest)
	if err != nil {
		return api.VitalSignList{}, err
	}
	queries := store.New(s.pool)
	currentVisit, err := visit.Get(ctx, queries, actor, visitID)
	if err != nil {
		return api.VitalSignList{}, err
	}
	rows, err := queries.ListVitalSigns(ctx, store.ListVitalSignsParams{
		FacilityID: actor.FacilityID, VisitID: visitID, BeforeTime: position.Time, BeforeID: position.ID, RowLimit: PageSize + 1,
	})
	if err != nil {
		return api.VitalSignList{}, fmt.Errorf("list readings of visit %s: %w", visitID, err)
	}
	return BuildPage(rows), audit.Record(ctx, queries, actor, audit.Entry{Action: "vitals.list", ResourceID: visitID, PatientID: &currentVisit.PatientID, At: s.now()})
}

// BuildPage converts up to PageSize + 1 rows of one visit, latest first, to a page.
func BuildPage(rows []store.VitalSignDetail) api.VitalSignList {
	rows, nextCursor := cursor.CutPage(rows, PageSize, func(row store.VitalSignDetail) cursor.Position {
		return cursor.Position{Time: row.TakenAt, ID: row.ID}
	})
	return api.VitalSignList{Items: store.ConvertRows(rows, Convert), NextCursor: nextCursor}
}

// Convert returns the reading in row.
func Convert(row store.VitalSignDetail) api.VitalSign {
	return api.VitalSign{
		ID:                row.ID,
		VisitID:           row.VisitID,
		TakenAt:           row.TakenAt,
		Rr:                row.Rr,
		Spo2:              row.Spo2,
		OnO2:              row.OnO2,
		Sbp:               row.Sbp,
		Dbp:               row.Dbp,
		Hr:                row.Hr,
		Consciousness:     (*api.Consciousness)(row.Consciousness),
		TempC:             row.TempC,
		WeightKg:          row.WeightKg,
		Spo2Scale:         row.Spo2Scale,
		NotMeasuredReason: row.NotMeasuredReason,
		Concerned:         row.Concerned,
		Ews:               row.Ews,
		EwsBand:           (*api.EwsBand)(row.EwsBand),
		Incomplete:        row.Incomplete,
		UnscoredReason:    (*api.UnscoredReason)(row.UnscoredReason),
		AlertReason:       (*api.AlertReason)(row.AlertReason),
		Response:          api.ClinicalResponse(row.Response),
		DueAt:             row.DueAt,
		RecordedByID:      row.RecordedBy,
		RecordedByName:    row.RecordedByName,
		VoidedAt:          row.VoidedAt,
		VoidedByName:      row.VoidedByName,
		VoidReason:        row.VoidReason,
	}
}
