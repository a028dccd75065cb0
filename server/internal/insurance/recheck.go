package insurance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

// InvalidateEligibility sets the recheck flag on each unclaimed visit of patientID that was not checked with the
// patient's current card number. Call it under the patient's lock, after their identifiers or visits have changed.
func InvalidateEligibility(ctx context.Context, queries *store.Queries, facilityID, patientID uuid.UUID, now time.Time) error {
	visitIDs, err := queries.LockVisitsWithOutdatedEligibility(ctx, store.LockVisitsWithOutdatedEligibilityParams{FacilityID: facilityID, PatientID: patientID})
	if err != nil {
		return fmt.Errorf("lock insured visits of patient %s: %w", patientID, err)
	}
	for _, visitID := range visitIDs {
		if err := enqueueRecheck(ctx, queries, facilityID, visitID, now); err != nil {
			return err
		}
	}
	return nil
}

// enqueueRecheck discards the insurer's answers for a locked visit, and enqueues the jobs that request them again.
func enqueueRecheck(ctx context.Context, queries *store.Queries, facilityID, visitID uuid.UUID, now time.Time) error {
	c, err := getCoverage(ctx, queries, facilityID, visitID)
	if err != nil || !c.acceptsEligibility() {
		return err
	}
	if err := queries.ClearInsurerAnswers(ctx, store.ClearInsurerAnswersParams{FacilityID: facilityID, VisitID: visitID}); err != nil {
		return fmt.Errorf("clear insurer answers of visit %s: %w", visitID, err)
	}
	if err := storeEligibility(ctx, queries, facilityID, visitID, nil, now); err != nil || c.VisitDetail.SepNo == nil {
		return err
	}
	return syncjob.Enqueue(ctx, queries, buildJob(facilityID, visitID, api.SyncResourceTypeSepVerification), now)
}
