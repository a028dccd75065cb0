package audit

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/store"
)

const pageSize = 50

// Service reads the audit log.
type Service struct {
	pool *pgxpool.Pool
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool}
}

// ListEntries returns one page of the entries that match every filter in params, latest first.
func (s *Service) ListEntries(ctx context.Context, actor access.Actor, params api.ListAuditEntriesParams) (api.AuditEntryList, error) {
	if params.From != nil && params.To != nil && params.To.Before(params.From.Time) {
		return api.AuditEntryList{}, apperr.NewInvalidField("to", "outOfRange", "must not be before from")
	}
	var fromTime time.Time
	if params.From != nil {
		fromTime = actor.StartOfDay(params.From.Time)
	}
	start := cursor.Latest
	if params.To != nil {
		start.Time = actor.StartOfDay(params.To.AddDate(0, 0, 1))
	}
	position, err := cursor.Decode(params.Cursor, start)
	if err != nil {
		return api.AuditEntryList{}, err
	}
	page := store.ListAuditEntriesParams{
		FacilityID: actor.FacilityID, FromTime: fromTime, BeforeTime: position.Time, BeforeID: int64(position.Number), RowLimit: pageSize + 1,
	}
	if params.ExcludePrefetches != nil && *params.ExcludePrefetches {
		page.ExcludedAction = "chart.prefetch"
	}
	rows, err := listRows(ctx, store.New(s.pool), params, page)
	if err != nil {
		return api.AuditEntryList{}, fmt.Errorf("list audit entries: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row store.AuditEntryDetail) cursor.Position {
		return cursor.Position{Time: row.At, Number: int(row.ID)}
	})
	return api.AuditEntryList{Items: store.ConvertRows(rows, convertEntry), NextCursor: nextCursor}, nil
}

func listRows(ctx context.Context, queries *store.Queries, params api.ListAuditEntriesParams, page store.ListAuditEntriesParams) ([]store.AuditEntryDetail, error) {
	switch {
	case normalize.Optional(params.Mrn) != nil:
		digits, _ := normalize.Digits(*params.Mrn)
		patientIDs, err := queries.ListPatientIDsByMrn(ctx, store.ListPatientIDsByMrnParams{FacilityID: page.FacilityID, Mrn: fmt.Sprintf("%06s", digits)})
		if err != nil {
			return nil, err
		}
		return queries.ListAuditEntriesOfPatients(ctx, store.ListAuditEntriesOfPatientsParams{
			PatientIds: patientIDs, UserID: params.User, ExcludedAction: page.ExcludedAction,
			FacilityID: page.FacilityID, FromTime: page.FromTime, BeforeTime: page.BeforeTime, BeforeID: page.BeforeID, RowLimit: page.RowLimit,
		})
	case params.User != nil:
		return queries.ListAuditEntriesOfUser(ctx, store.ListAuditEntriesOfUserParams{
			UserID: *params.User, ExcludedAction: page.ExcludedAction,
			FacilityID: page.FacilityID, FromTime: page.FromTime, BeforeTime: page.BeforeTime, BeforeID: page.BeforeID, RowLimit: page.RowLimit,
		})
	default:
		return queries.ListAuditEntries(ctx, page)
	}
}

func convertEntry(row store.AuditEntryDetail) api.AuditEntry {
	return api.AuditEntry{
		ID:          row.ID,
		UserID:      row.UserID,
		UserName:    cmp.Or(row.AuthorName, row.AuthorEmail),
		Action:      row.Action,
		ResourceID:  row.ResourceID,
		MemberName:  row.MemberName,
		Detail:      row.Detail,
		PatientName: row.PatientName,
		PatientMrn:  row.PatientMrn,
		At:          row.At,
	}
}
