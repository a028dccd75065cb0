package insurance

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/insurance/bpjs"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/parallel"
	"selasar.id/server/internal/store"
)

// CheckEligibility looks up a registered patient, or a number that the clerk has typed. It changes no visit,
// and audits a lookup that fails too.
func (s *Service) CheckEligibility(ctx context.Context, actor access.Actor, input api.EligibilityInput) (api.Eligibility, error) {
	number, err := s.getLookupNumber(ctx, actor, input)
	if err != nil {
		return api.Eligibility{}, err
	}
	resourceID := cmp.Or(input.PatientID, &actor.FacilityID)
	entry := audit.Entry{Action: "eligibility.check", ResourceID: *resourceID, PatientID: input.PatientID, At: s.now()}
	var eligibility api.Eligibility
	err = parallel.Run(
		func() error { return audit.Record(ctx, store.New(s.pool), actor, entry) },
		func() (err error) {
			eligibility, err = s.lookUpNumber(ctx, actor, number)
			return err
		},
	)
	return eligibility, err
}

func (s *Service) getLookupNumber(ctx context.Context, actor access.Actor, input api.EligibilityInput) (string, error) {
	if input.PatientID != nil {
		row, err := store.New(s.pool).GetPatient(ctx, store.GetPatientParams{FacilityID: actor.FacilityID, ID: *input.PatientID})
		if err != nil {
			return "", fmt.Errorf("get patient %s: %w", *input.PatientID, err)
		}
		return getPatientNumber(row), nil
	}
	number, err := normalize.InsuranceNo(input.InsuranceNo)
	if number == nil && err == nil {
		number, err = normalize.NationalID(input.NationalID)
	}
	return *cmp.Or(number, new("")), err
}

// getPatientNumber returns the patient's card number, or else the national ID, or else "".
func getPatientNumber(row store.Patient) string {
	return *cmp.Or(row.InsuranceNo, row.NationalID, new(""))
}

// lookUpNumber returns today's eligibility of number, for a user who waits.
func (s *Service) lookUpNumber(ctx context.Context, actor access.Actor, number string) (api.Eligibility, error) {
	return s.lookUpParticipant(ctx, actor, number, s.now(), s.config.Timeout)
}

// lookUpParticipant returns the eligibility of number on the local date of serviceTime. An unknown number is inactive.
func (s *Service) lookUpParticipant(ctx context.Context, actor access.Actor, number string, serviceTime time.Time, timeout time.Duration) (api.Eligibility, error) {
	client, err := s.buildClient(ctx, actor.FacilityID, timeout)
	if err != nil {
		return api.Eligibility{}, err
	}
	if number == "" {
		return api.Eligibility{}, errNumberMissing
	}
	participant, err := client.GetParticipant(ctx, number, actor.LocalDate(serviceTime))
	eligibility := api.Eligibility{Status: api.EligibilityStatusInactive, CheckedAt: s.now()}
	if bpjs.IsNotFound(err) {
		return eligibility, nil
	}
	if err != nil {
		return api.Eligibility{}, wrapClientError(err)
	}
	if participant.Active {
		eligibility.Status = api.EligibilityStatusActive
	}
	eligibility.Participant = &api.InsuranceParticipant{
		Name: participant.Name, InsuranceNo: participant.CardNo, StatusText: participant.StatusText,
		Class: participant.Class, PrimaryClinic: participant.PrimaryClinic,
	}
	if participant.BirthDate != nil {
		eligibility.Participant.BirthDate = &types.Date{Time: *participant.BirthDate}
	}
	return eligibility, nil
}
