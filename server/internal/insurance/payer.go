package insurance

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

// CreateVisit opens a visit. With the payer insurance it asks BPJS first: an inactive participant is refused,
// and without an answer the visit is saved with eligibility recheck.
func (s *Service) CreateVisit(ctx context.Context, actor access.Actor, input api.VisitInput) (api.Visit, error) {
	if input.Payer != api.PayerInsurance {
		return s.visits.CreateVisit(ctx, actor, input)
	}
	number, err := s.getLookupNumber(ctx, actor, api.EligibilityInput{PatientID: &input.PatientID})
	if err != nil {
		return api.Visit{}, err
	}
	eligibility, lookupErr := s.requireNotInactive(ctx, actor, number, s.now())
	// The callback does not run for a replay, which thus returns the stored visit whatever BPJS answers now.
	return s.visits.CreateVisitWithCallback(ctx, actor, input, func(queries *store.Queries) error {
		if lookupErr != nil {
			return lookupErr
		}
		c, err := getCoverage(ctx, queries, actor.FacilityID, input.ID)
		if err != nil {
			return err
		}
		return s.setInsurancePayer(ctx, queries, c, number, eligibility)
	})
}

// ChangePayer changes the payer of an unsettled visit. A change to insurance follows the rules of CreateVisit.
func (s *Service) ChangePayer(ctx context.Context, actor access.Actor, visitID uuid.UUID, payer api.Payer) (api.VisitInsurance, error) {
	before, err := getCoverage(ctx, store.New(s.pool), actor.FacilityID, visitID)
	if err != nil {
		return api.VisitInsurance{}, err
	}
	if before.VisitDetail.Payer == string(payer) {
		return s.GetVisitInsurance(ctx, actor, visitID)
	}
	number := getPatientNumber(before.Patient)
	var eligibility *api.Eligibility
	if payer == api.PayerInsurance && before.canChangePayer() {
		if eligibility, err = s.requireNotInactive(ctx, actor, number, before.VisitDetail.OpenedAt); err != nil {
			return api.VisitInsurance{}, err
		}
	}
	return s.changeCoverageAsUser(ctx, actor, visitID, "visit.changePayer", func(queries *store.Queries, c coverage) error {
		switch {
		case !c.canChangePayer():
			return errPayerLocked
		case payer == api.PayerInsurance:
			return s.setInsurancePayer(ctx, queries, c, number, eligibility)
		default:
			return s.removeInsurance(ctx, queries, actor.FacilityID, visitID)
		}
	})
}

// requireNotInactive returns an active eligibility, or nil if BPJS gives no answer.
func (s *Service) requireNotInactive(ctx context.Context, actor access.Actor, number string, serviceTime time.Time) (*api.Eligibility, error) {
	eligibility, err := s.lookUpParticipant(ctx, actor, number, serviceTime, s.config.Timeout)
	switch {
	case isUndecided(err):
		slog.Info("eligibility is undecided", "facility", actor.FacilityID, "error", err)
		return nil, nil
	case err != nil:
		return nil, err
	case eligibility.Status != api.EligibilityStatusActive:
		return nil, errInactive.WithDetails(map[string]any{"eligibility": eligibility})
	default:
		return &eligibility, nil
	}
}

// setInsurancePayer stores eligibility, the answer for checkedNumber. It sets the recheck flag instead if the patient's
// number has changed since the lookup began.
func (s *Service) setInsurancePayer(ctx context.Context, queries *store.Queries, c coverage, checkedNumber string, eligibility *api.Eligibility) error {
	if getPatientNumber(c.Patient) != checkedNumber {
		eligibility = nil
	}
	return storeEligibility(ctx, queries, c.VisitDetail.FacilityID, c.VisitDetail.ID, eligibility, s.now())
}

// storeEligibility sets the payer to insurance. If eligibility is nil, it sets the recheck flag and enqueues the job.
func storeEligibility(ctx context.Context, queries *store.Queries, facilityID, visitID uuid.UUID, eligibility *api.Eligibility, now time.Time) error {
	status := string(api.VisitEligibilityRecheck)
	if eligibility != nil {
		status = string(eligibility.Status)
	}
	err := queries.SetVisitPayer(ctx, store.SetVisitPayerParams{FacilityID: facilityID, ID: visitID, Payer: string(api.PayerInsurance), Eligibility: &status})
	if err != nil {
		return fmt.Errorf("set eligibility of visit %s: %w", visitID, err)
	}
	job := buildJob(facilityID, visitID, api.SyncResourceTypeEligibilityCheck)
	if eligibility == nil {
		return syncjob.Enqueue(ctx, queries, job, now)
	}
	lastCheck, err := json.Marshal(eligibility)
	if err != nil {
		return fmt.Errorf("encode eligibility of visit %s: %w", visitID, err)
	}
	if err := queries.SetEligibilityCheck(ctx, store.SetEligibilityCheckParams{FacilityID: facilityID, VisitID: visitID, LastCheck: lastCheck}); err != nil {
		return fmt.Errorf("store eligibility of visit %s: %w", visitID, err)
	}
	return syncjob.Resolve(ctx, queries, job, now)
}

func (s *Service) removeInsurance(ctx context.Context, queries *store.Queries, facilityID, visitID uuid.UUID) error {
	if err := queries.SetVisitPayer(ctx, store.SetVisitPayerParams{FacilityID: facilityID, ID: visitID, Payer: string(api.PayerGeneral)}); err != nil {
		return fmt.Errorf("set payer of visit %s: %w", visitID, err)
	}
	if err := queries.DeleteVisitInsurance(ctx, store.DeleteVisitInsuranceParams{FacilityID: facilityID, VisitID: visitID}); err != nil {
		return fmt.Errorf("delete insurance of visit %s: %w", visitID, err)
	}
	if err := syncjob.Resolve(ctx, queries, buildJob(facilityID, visitID, api.SyncResourceTypeEligibilityCheck), s.now()); err != nil {
		return err
	}
	return syncjob.Resolve(ctx, queries, buildJob(facilityID, visitID, api.SyncResourceTypeSepVerification), s.now())
}
