package syncjob

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

// EnqueueClosedVisit queues the national submissions that the visit does not have yet, and its final update again.
// It does nothing unless the visit is closed, so every clinical write can call it with the row that it has locked.
func EnqueueClosedVisit(ctx context.Context, queries *store.Queries, actor access.Actor, visit store.Visit, now time.Time) error {
	if visit.Status != string(api.VisitStatusClosed) {
		return nil
	}
	if sendable, err := isSendable(ctx, queries, actor, visit); err != nil || !sendable {
		return err
	}
	if err := resetWithdrawnDiagnoses(ctx, queries, visit); err != nil {
		return err
	}
	resources, err := queries.ListSendableResources(ctx, store.ListSendableResourcesParams{FacilityID: visit.FacilityID, VisitID: visit.ID})
	if err != nil {
		return fmt.Errorf("list resources of visit %s: %w", visit.ID, err)
	}
	if err := resetJob(ctx, queries, buildNationalJob(visit, api.SyncResourceTypeEncounterFinish, visit.ID)); err != nil {
		return err
	}
	// An addendum may have corrected the code.
	if err := queries.ResetSyncJobsWithRejectedCode(ctx, store.ResetSyncJobsWithRejectedCodeParams{FacilityID: visit.FacilityID, VisitID: visit.ID}); err != nil {
		return fmt.Errorf("reset jobs of visit %s: %w", visit.ID, err)
	}
	afterEncounter := []string{string(api.SyncResourceTypeEncounter)}
	afterConditions := []string{string(api.SyncResourceTypeEncounter), string(api.SyncResourceTypeCondition)}
	for _, group := range []struct {
		resourceType    api.SyncResourceType
		resourceIDs     []uuid.UUID
		dependencyTypes []string
	}{
		{api.SyncResourceTypeEncounter, []uuid.UUID{visit.ID}, nil},
		{api.SyncResourceTypeCondition, resources.DiagnosisIds, afterEncounter},
		{api.SyncResourceTypeProcedure, resources.ProcedureIds, afterEncounter},
		{api.SyncResourceTypeClinicalImpression, resources.NoteIds, afterEncounter},
		{api.SyncResourceTypeCarePlan, resources.PlanNoteIds, afterEncounter},
		{api.SyncResourceTypeObservation, resources.ReadingIds, afterEncounter},
		{api.SyncResourceTypeEncounterFinish, []uuid.UUID{visit.ID}, afterConditions},
	} {
		err := insertJobs(ctx, queries, store.InsertSyncJobsParams{
			FacilityID: visit.FacilityID, VisitID: visit.ID, Target: string(api.SyncTargetNational),
			ResourceType: string(group.resourceType), ResourceIds: group.resourceIDs, DependencyTypes: group.dependencyTypes,
		})
		if err != nil {
			return err
		}
	}
	return scheduleReadyJobs(ctx, queries, visit.FacilityID, visit.ID, now)
}

// EnqueueVoidedReading queues the retraction of a reading that has a job. It ignores the facility's modules,
// so that a reading voided while nationalSync is off is retracted once it is on again.
func EnqueueVoidedReading(ctx context.Context, queries *store.Queries, visit store.Visit, readingID uuid.UUID, now time.Time) error {
	if visit.Status != string(api.VisitStatusClosed) {
		return nil
	}
	if err := resetJob(ctx, queries, buildNationalJob(visit, api.SyncResourceTypeObservation, readingID)); err != nil {
		return err
	}
	return scheduleReadyJobs(ctx, queries, visit.FacilityID, visit.ID, now)
}

// resetWithdrawnDiagnoses queues the retraction of each withdrawn diagnosis that has a job.
func resetWithdrawnDiagnoses(ctx context.Context, queries *store.Queries, visit store.Visit) error {
	diagnosisIDs, err := queries.ListWithdrawnDiagnosisIDs(ctx, store.ListWithdrawnDiagnosisIDsParams{FacilityID: visit.FacilityID, VisitID: visit.ID})
	if err != nil {
		return fmt.Errorf("list withdrawn diagnoses of visit %s: %w", visit.ID, err)
	}
	for _, diagnosisID := range diagnosisIDs {
		if err := resetJob(ctx, queries, buildNationalJob(visit, api.SyncResourceTypeCondition, diagnosisID)); err != nil {
			return err
		}
	}
	return nil
}

// isSendable excludes an outside prescription, which is a sale without a clinician or a diagnosis. While nationalSync is
// off, a visit that already has jobs still gets more, so that its corrections are sent once the module is on again.
func isSendable(ctx context.Context, queries *store.Queries, actor access.Actor, visit store.Visit) (bool, error) {
	switch {
	case visit.Channel == string(api.VisitChannelOutsidePrescription):
		return false, nil
	case actor.HasModule(api.ModuleNationalSync):
		return true, nil
	}
	hasJobs, err := queries.HasNationalSyncJobs(ctx, store.HasNationalSyncJobsParams{FacilityID: visit.FacilityID, VisitID: visit.ID})
	if err != nil {
		return false, fmt.Errorf("find national jobs of visit %s: %w", visit.ID, err)
	}
	return hasJobs, nil
}

func buildNationalJob(visit store.Visit, resourceType api.SyncResourceType, resourceID uuid.UUID) Job {
	return Job{FacilityID: visit.FacilityID, VisitID: visit.ID, Target: api.SyncTargetNational, ResourceType: resourceType, ResourceID: resourceID}
}
