package insurance

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/insurance/bpjs"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
	"selasar.id/server/internal/visit"
)

const (
	sepNoIndexName            = "visit_insurance_sep_no"
	minDeathCertificateLength = 5
)

var sepNoPattern = regexp.MustCompile(`^[0-9A-Z]{19}$`)

var (
	errSepNotUsed = apperr.NewConflict("sepNotUsed", "only a hospital's visits have a SEP")
	errSepLocked  = apperr.NewConflict("sepLocked", "the discharge is already reported for this SEP")
)

var sepFailureReasons = map[api.SepStatus]api.SyncFailureReason{
	api.SepStatusNotFound: api.SyncFailureReasonSepNotFound,
	api.SepStatusMismatch: api.SyncFailureReasonSepMismatch,
}

// SetSep stores the SEP number that staff obtained in BPJS's own application, and enqueues its verification.
func (s *Service) SetSep(ctx context.Context, actor access.Actor, visitID uuid.UUID, input api.SepInput) (api.VisitInsurance, error) {
	sepNo := strings.ToUpper(strings.Join(normalize.Words(input.SepNo), ""))
	if !sepNoPattern.MatchString(sepNo) {
		return api.VisitInsurance{}, apperr.NewInvalidField("sepNo", "sepFormat", "must be 19 letters and digits")
	}
	certificateNo := normalize.Optional(input.DeathCertificateNo)
	if certificateNo != nil && len(*certificateNo) < minDeathCertificateLength {
		return api.VisitInsurance{}, apperr.NewInvalidField("deathCertificateNo", "certificateTooShort", "must have at least 5 characters")
	}
	return s.changeCoverageAsUser(ctx, actor, visitID, "visit.setSep", func(queries *store.Queries, c coverage) error {
		switch {
		case c.VisitDetail.Status == string(api.VisitStatusCancelled):
			return visit.ErrCancelled
		case !c.isInsured():
			return errNotInsured
		case !UsesSep(c.FacilityType):
			return errSepNotUsed
		case c.DischargeReportedAt != nil:
			return errSepLocked
		}
		err := queries.SetVisitSep(ctx, store.SetVisitSepParams{FacilityID: actor.FacilityID, VisitID: visitID, SepNo: &sepNo, DeathCertificateNo: certificateNo})
		if store.IsConstraintViolation(err, sepNoIndexName) {
			return apperr.NewInvalidField("sepNo", "sepInUse", "belongs to another visit")
		}
		if err != nil {
			return fmt.Errorf("store SEP of visit %s: %w", visitID, err)
		}
		return syncjob.Enqueue(ctx, queries, buildJob(actor.FacilityID, visitID, api.SyncResourceTypeSepVerification), s.now())
	})
}

func (s *Service) runSepVerification(ctx context.Context, job syncjob.Job) error {
	before, err := getCoverage(ctx, store.New(s.pool), job.FacilityID, job.VisitID)
	if err != nil || before.VisitDetail.SepNo == nil {
		return err
	}
	client, err := s.buildClient(ctx, job.FacilityID, jobTimeout)
	if err != nil {
		return err
	}
	sep, lookupErr := client.GetSEP(ctx, *before.VisitDetail.SepNo)
	status := api.SepStatusUnverified
	switch {
	case bpjs.IsNotFound(lookupErr):
		status = api.SepStatusNotFound
	case lookupErr == nil:
		if status, err = s.compareSep(before, sep); err != nil {
			return err
		}
	}

	err = s.changeCoverage(ctx, job.FacilityID, job.VisitID, func(queries *store.Queries, c coverage) error {
		if c.VisitDetail.SepNo == nil || *c.VisitDetail.SepNo != *before.VisitDetail.SepNo {
			return nil
		}
		err := queries.SetSepResult(ctx, store.SetSepResultParams{
			FacilityID: job.FacilityID, VisitID: job.VisitID, SepStatus: new(string(status)), InsurerMessage: getInsurerMessage(lookupErr),
		})
		if err != nil {
			return fmt.Errorf("store SEP status of visit %s: %w", job.VisitID, err)
		}
		return EnqueueDischarge(ctx, queries, job.FacilityID, job.VisitID, s.now())
	})
	if store.IsConstraintViolation(err, sepNoIndexName) {
		return &syncjob.Failure{Reason: api.SyncFailureReasonSepMismatch}
	}
	if reason, isRefused := sepFailureReasons[status]; isRefused && err == nil {
		return &syncjob.Failure{Reason: reason}
	}
	return cmp.Or(err, lookupErr)
}

// compareSep verifies that sep is for the visit's participant, and is dated within the visit.
// The previous day also counts, for a SEP that was issued just before midnight.
func (s *Service) compareSep(c coverage, sep bpjs.SEP) (api.SepStatus, error) {
	lastCheck, err := c.getLastCheck()
	if err != nil {
		return "", err
	}
	cardNo := c.Patient.InsuranceNo
	if lastCheck != nil && lastCheck.Participant != nil {
		cardNo = &lastCheck.Participant.InsuranceNo
	}
	if cardNo == nil {
		return "", errNumberMissing
	}
	actor := c.getFacilityActor()
	firstDate := actor.LocalDate(c.VisitDetail.OpenedAt).AddDate(0, 0, -1)
	lastDate := actor.LocalDate(*cmp.Or(c.VisitDetail.FinishedAt, new(s.now())))
	if sep.CardNo != *cardNo || sep.Date.Before(firstDate) || sep.Date.After(lastDate) {
		return api.SepStatusMismatch, nil
	}
	return api.SepStatusVerified, nil
}
