package insurance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

// RecheckEligibility asks BPJS again and stores its answer. Without an answer it returns the cause and changes nothing.
func (s *Service) RecheckEligibility(ctx context.Context, actor access.Actor, visitID uuid.UUID) (api.VisitInsurance, error) {
	before, err := getCoverage(ctx, store.New(s.pool), actor.FacilityID, visitID)
	if err != nil {
		return api.VisitInsurance{}, err
	}
	if !before.isInsured() {
		return api.VisitInsurance{}, errNotInsured
	}
	change, err := s.prepareRecheck(ctx, before, s.config.Timeout)
	if err != nil {
		return api.VisitInsurance{}, err
	}
	return s.changeCoverageAsUser(ctx, actor, visitID, "eligibility.check", change)
}

func (s *Service) runEligibilityCheck(ctx context.Context, job syncjob.Job) error {
	before, err := getCoverage(ctx, store.New(s.pool), job.FacilityID, job.VisitID)
	if err != nil || !before.acceptsEligibility() {
		return err
	}
	change, err := s.prepareRecheck(ctx, before, jobTimeout)
	if err != nil {
		return err
	}
	return s.changeCoverage(ctx, job.FacilityID, job.VisitID, change)
}

// prepareRecheck asks BPJS about the date on which the visit opened, and returns the change that stores the answer.
func (s *Service) prepareRecheck(ctx context.Context, before coverage, timeout time.Duration) (coverageChange, error) {
	eligibility, err := s.lookUpParticipant(ctx, before.getFacilityActor(), getPatientNumber(before.Patient), before.VisitDetail.OpenedAt, timeout)
	return func(queries *store.Queries, c coverage) error {
		if !c.acceptsEligibility() || getPatientNumber(c.Patient) != getPatientNumber(before.Patient) {
			return nil
		}
		return storeEligibility(ctx, queries, c.VisitDetail.FacilityID, c.VisitDetail.ID, &eligibility, s.now())
	}, err
}

// acceptsEligibility is false for a claimed visit, which keeps the answer that its claim rests on.
func (c coverage) acceptsEligibility() bool {
	return c.isInsured() && c.ClaimedByName == "" && c.VisitDetail.Status != string(api.VisitStatusCancelled)
}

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
