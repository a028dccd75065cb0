package syncjob

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
)

const (
	visitPageSize = 20
	jobPageSize   = 50
)

var targetModules = map[api.SyncTarget]api.Module{
	api.SyncTargetNational:  api.ModuleNationalSync,
	api.SyncTargetInsurance: api.ModuleInsurance,
}

// ListTargets returns the targets whose module is enabled, limited to filter if it is not nil.
func ListTargets(actor access.Actor, filter *api.SyncTarget) []string {
	targets := []string{}
	for target, module := range targetModules {
		if actor.HasModule(module) && (filter == nil || *filter == target) {
			targets = append(targets, string(target))
		}
	}
	return targets
}

// ListJobs returns a page of one visit's jobs in the order of their creation, or of the facility's jobs, newest first.
func (s *Service) ListJobs(ctx context.Context, actor access.Actor, params api.ListSyncJobsParams) (api.SyncJobList, error) {
	rows, err := s.listJobRows(ctx, actor, params)
	if err != nil {
		return api.SyncJobList{}, fmt.Errorf("list jobs: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, jobPageSize, func(row store.SyncJobDetail) cursor.Position {
		return cursor.Position{Number: int(row.Sequence)}
	})
	return api.SyncJobList{Items: store.ConvertRows(rows, convertJob), NextCursor: nextCursor}, nil
}

func (s *Service) listJobRows(ctx context.Context, actor access.Actor, params api.ListSyncJobsParams) ([]store.SyncJobDetail, error) {
	start := cursor.Position{Number: math.MaxInt}
	if params.Visit != nil {
		start.Number = 0
	}
	position, err := cursor.Decode(params.Cursor, start)
	if err != nil {
		return nil, err
	}
	queries, targets := store.New(s.pool), ListTargets(actor, nil)
	if params.Visit == nil {
		return queries.ListSyncJobs(ctx, store.ListSyncJobsParams{
			FacilityID: actor.FacilityID, Targets: targets, BeforeSequence: int64(position.Number), RowLimit: jobPageSize + 1,
		})
	}
	if err := s.checkVisit(ctx, actor, *params.Visit); err != nil {
		return nil, err
	}
	return queries.ListSyncJobsOfVisit(ctx, store.ListSyncJobsOfVisitParams{
		FacilityID: actor.FacilityID, VisitID: *params.Visit, Targets: targets, AfterSequence: int64(position.Number), RowLimit: jobPageSize + 1,
	})
}

// checkVisit returns an error unless visitID belongs to the actor's facility.
func (s *Service) checkVisit(ctx context.Context, actor access.Actor, visitID uuid.UUID) error {
	if _, err := store.New(s.pool).GetVisitDetail(ctx, store.GetVisitDetailParams{FacilityID: actor.FacilityID, ID: visitID}); err != nil {
		return fmt.Errorf("get visit %s: %w", visitID, err)
	}
	return nil
}

// ListVisits returns a page of the visits that have a job with params.Status, newest first, and the facility's counts.
// The status sent selects the visits that have no other jobs.
func (s *Service) ListVisits(ctx context.Context, actor access.Actor, params api.ListSyncVisitsParams) (api.SyncVisitList, error) {
	position, err := cursor.Decode(params.Cursor, cursor.Latest)
	if err != nil {
		return api.SyncVisitList{}, err
	}
	queries, targets := store.New(s.pool), ListTargets(actor, params.Target)
	rows, err := queries.ListSyncVisits(ctx, store.ListSyncVisitsParams{
		FacilityID: actor.FacilityID, Status: string(params.Status), Targets: targets,
		BeforeTime: position.Time, BeforeID: position.ID, RowLimit: visitPageSize + 1,
	})
	if err != nil {
		return api.SyncVisitList{}, fmt.Errorf("list visits with %s jobs: %w", params.Status, err)
	}
	rows, nextCursor := cursor.CutPage(rows, visitPageSize, func(row store.ListSyncVisitsRow) cursor.Position {
		return cursor.Position{Time: row.VisitDetail.OpenedAt, ID: row.VisitDetail.ID}
	})
	problemRows, err := queries.ListSyncProblems(ctx, store.ListSyncProblemsParams{
		FacilityID: actor.FacilityID, Targets: targets,
		VisitIds: store.ConvertRows(rows, func(row store.ListSyncVisitsRow) uuid.UUID { return row.VisitDetail.ID }),
	})
	if err != nil {
		return api.SyncVisitList{}, fmt.Errorf("list failure reasons: %w", err)
	}
	problems := store.GroupRows(problemRows, func(row store.SyncJobDetail) uuid.UUID { return row.VisitID })
	items := store.ConvertRows(rows, func(row store.ListSyncVisitsRow) api.SyncVisit {
		return convertVisit(row, problems.Get(row.VisitDetail.ID))
	})
	counts, err := s.countJobs(ctx, actor, targets)
	return api.SyncVisitList{Items: items, NextCursor: nextCursor, Counts: counts}, err
}

func (s *Service) countJobs(ctx context.Context, actor access.Actor, targets []string) (api.SyncCounts, error) {
	now := s.now()
	midnight := actor.StartOfDay(actor.LocalDate(now))
	counts, err := store.New(s.pool).CountSyncJobs(ctx, store.CountSyncJobsParams{FacilityID: actor.FacilityID, Targets: targets, Midnight: midnight, Now: now})
	if err != nil {
		return api.SyncCounts{}, fmt.Errorf("count jobs: %w", err)
	}
	return api.SyncCounts(counts), nil
}

func convertVisit(row store.ListSyncVisitsRow, problems []store.SyncJobDetail) api.SyncVisit {
	return api.SyncVisit{
		VisitID:     row.VisitDetail.ID,
		Patient:     patient.ConvertIdentity(row.Patient),
		UnitName:    row.VisitDetail.UnitName,
		OpenedAt:    row.VisitDetail.OpenedAt,
		Targets:     store.ConvertRows(row.Targets, func(target string) api.SyncTarget { return api.SyncTarget(target) }),
		FailedCount: row.FailedCount,
		QueuedCount: row.QueuedCount,
		SentCount:   row.SentCount,
		Problems:    store.ConvertRows(problems, convertJob),
	}
}

func convertJob(row store.SyncJobDetail) api.SyncJob {
	return api.SyncJob{
		ID:              row.ID,
		VisitID:         row.VisitID,
		Target:          api.SyncTarget(row.Target),
		ResourceType:    api.SyncResourceType(row.ResourceType),
		ResourceID:      row.ResourceID,
		Status:          api.SyncStatus(row.Status),
		Attempts:        row.Attempts,
		LastError:       (*api.SyncFailureReason)(row.LastError),
		ErrorMemberID:   row.ErrorMemberID,
		ErrorMemberName: row.ErrorMemberName,
		ErrorReference:  row.ErrorReference,
		LastAttemptAt:   row.LastAttemptAt,
		NextAttemptAt:   row.NextAttemptAt,
		SentAt:          row.SentAt,
	}
}
