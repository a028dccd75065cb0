package insurance

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/insurance/bpjs"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

// VClaim has no status for a referral.
var dischargeStatuses = map[api.VisitOutcome]bpjs.DischargeStatus{
	api.VisitOutcomeHome:              bpjs.DischargeApproved,
	api.VisitOutcomeLeftAgainstAdvice: bpjs.DischargeOwnRequest,
	api.VisitOutcomeDied:              bpjs.DischargeDied,
	api.VisitOutcomeReferred:          bpjs.DischargeOther,
}

// NeedsDeathCertificate reports whether the visit's discharge update requires a death certificate number.
func NeedsDeathCertificate(visit store.VisitDetail) bool {
	return visit.UnitKind == string(api.UnitKindInpatient) && visit.Outcome != nil && *visit.Outcome == string(api.VisitOutcomeDied)
}

// EnqueueDischarge enqueues the discharge update of a locked visit, if it is an inpatient visit that is claimed and has
// a verified SEP. It is called after both of those events, because they occur in either order.
func EnqueueDischarge(ctx context.Context, queries *store.Queries, facilityID, visitID uuid.UUID, now time.Time) error {
	c, err := getCoverage(ctx, queries, facilityID, visitID)
	if err != nil || c.DischargeReportedAt != nil || !c.isReadyForDischarge() {
		return err
	}
	return syncjob.Enqueue(ctx, queries, buildJob(facilityID, visitID, api.SyncResourceTypeDischargeUpdate), now)
}

func (c coverage) isReadyForDischarge() bool {
	return c.VisitDetail.UnitKind == string(api.UnitKindInpatient) && c.ClaimedByName != "" &&
		c.SepStatus != nil && *c.SepStatus == string(api.SepStatusVerified) &&
		(c.DeathCertificateNo != nil || !NeedsDeathCertificate(c.VisitDetail))
}

func (s *Service) runDischargeUpdate(ctx context.Context, job syncjob.Job) error {
	queries := store.New(s.pool)
	c, err := getCoverage(ctx, queries, job.FacilityID, job.VisitID)
	if err != nil || c.DischargeReportedAt != nil {
		return err
	}
	if !c.isReadyForDischarge() {
		// The SEP number was replaced after this job was enqueued. Its verification enqueues the job again.
		return &syncjob.Failure{Reason: api.SyncFailureReasonSepMismatch}
	}
	client, err := s.buildClient(ctx, job.FacilityID, jobTimeout)
	if err != nil {
		return err
	}
	updateErr := client.ReportDischarge(ctx, bpjs.Discharge{
		SEPNo:              *c.VisitDetail.SepNo,
		Date:               c.getFacilityActor().LocalDate(*c.VisitDetail.FinishedAt),
		Status:             dischargeStatuses[api.VisitOutcome(*c.VisitDetail.Outcome)],
		DeathCertificateNo: *cmp.Or(c.DeathCertificateNo, new("")),
		OperatorName:       c.ClaimedByName,
	})
	result := store.SetDischargeResultParams{FacilityID: job.FacilityID, VisitID: job.VisitID, InsurerMessage: getInsurerMessage(updateErr)}
	if updateErr == nil {
		result.DischargeReportedAt = new(s.now())
	}
	err = s.changeCoverage(ctx, job.FacilityID, job.VisitID, func(queries *store.Queries, current coverage) error {
		if *current.VisitDetail.SepNo != *c.VisitDetail.SepNo {
			return nil
		}
		return queries.SetDischargeResult(ctx, result)
	})
	return cmp.Or(err, updateErr)
}
