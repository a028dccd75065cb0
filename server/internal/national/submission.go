package national

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

// submission is one attempt of a job, with the platform's IDs of its visit's patient and Encounter.
type submission struct {
	client      *client
	queries     *store.Queries
	visit       store.VisitDetail
	patientID   string
	encounterID string
}

// sender sends the resources of the local row resourceID.
type sender func(s *submission, ctx context.Context, resourceID uuid.UUID) error

// RegisterHandlers registers the handler of every national resource type with jobs.
func (s *Service) RegisterHandlers(jobs *syncjob.Service) {
	jobs.RegisterHandler(api.SyncResourceTypeEncounter, func(ctx context.Context, job syncjob.Job) error {
		_, err := s.startSubmission(ctx, job)
		return err
	})
	for resourceType, send := range map[api.SyncResourceType]sender{
		api.SyncResourceTypeCondition:          (*submission).sendCondition,
		api.SyncResourceTypeProcedure:          (*submission).sendProcedure,
		api.SyncResourceTypeClinicalImpression: (*submission).sendClinicalImpression,
		api.SyncResourceTypeCarePlan:           (*submission).sendCarePlan,
		api.SyncResourceTypeObservation:        (*submission).sendObservations,
		api.SyncResourceTypeEncounterFinish:    (*submission).finishEncounter,
	} {
		jobs.RegisterHandler(resourceType, func(ctx context.Context, job syncjob.Job) error {
			started, err := s.startSubmission(ctx, job)
			if err != nil {
				return err
			}
			return send(started, ctx, job.ResourceID)
		})
	}
}

// startSubmission looks up the patient, and creates the visit's Encounter unless the platform has it.
func (s *Service) startSubmission(ctx context.Context, job syncjob.Job) (started *submission, err error) {
	started = &submission{queries: store.New(s.pool)}
	if started.client, err = s.getClient(ctx, job.FacilityID); err != nil {
		return nil, err
	}
	if started.visit, err = started.queries.GetVisitDetail(ctx, store.GetVisitDetailParams{FacilityID: job.FacilityID, ID: job.VisitID}); err != nil {
		return nil, fmt.Errorf("get visit %s: %w", job.VisitID, err)
	}
	if started.patientID, err = started.findPatient(ctx); err != nil {
		return nil, err
	}
	started.encounterID, err = started.ensureEncounter(ctx)
	return started, err
}

func (s *submission) findPatient(ctx context.Context) (string, error) {
	patient, err := s.queries.GetPatient(ctx, store.GetPatientParams{FacilityID: s.visit.FacilityID, ID: s.visit.PatientID})
	if err != nil {
		return "", fmt.Errorf("get patient %s: %w", s.visit.PatientID, err)
	}
	if patient.NationalID == nil {
		return "", &syncjob.Failure{Reason: api.SyncFailureReasonPatientNationalIDMissing}
	}
	remoteIDs, err := s.findPeople(ctx, "Patient", *patient.NationalID)
	switch {
	case err != nil:
		return "", err
	case len(remoteIDs) == 0:
		return "", &syncjob.Failure{Reason: api.SyncFailureReasonPatientNotFound}
	case len(remoteIDs) > 1:
		return "", &syncjob.Failure{Reason: api.SyncFailureReasonPatientAmbiguous}
	default:
		return remoteIDs[0], nil
	}
}

// findPractitioner returns a reference to the Practitioner of the member userID.
func (s *submission) findPractitioner(ctx context.Context, userID uuid.UUID) (object, error) {
	nationalID, err := s.queries.GetMemberNationalID(ctx, store.GetMemberNationalIDParams{FacilityID: s.visit.FacilityID, UserID: userID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, &syncjob.Failure{Reason: api.SyncFailureReasonPractitionerNationalIDMissing, MemberID: &userID}
	}
	if err != nil {
		return nil, fmt.Errorf("get national ID of member %s: %w", userID, err)
	}
	remoteIDs, err := s.findPeople(ctx, "Practitioner", nationalID)
	if err != nil {
		return nil, err
	}
	if len(remoteIDs) != 1 {
		return nil, &syncjob.Failure{Reason: api.SyncFailureReasonPractitionerNotFound, MemberID: &userID}
	}
	return buildReference("Practitioner", remoteIDs[0]), nil
}

// findPeople returns the IDs of the Patients or Practitioners with nationalID. A single match is cached
// under the national ID, so a corrected national ID is looked up again.
func (s *submission) findPeople(ctx context.Context, resourceType, nationalID string) ([]string, error) {
	key := resourceKey{resourceType, nationalID}
	if known, err := s.getMapping(ctx, key); err != nil || known.remoteID != "" {
		return []string{known.remoteID}, err
	}
	matches, err := s.client.searchResources(ctx, resourceType, url.Values{"identifier": {systemNIK + "|" + nationalID}})
	remoteIDs := store.ConvertRows(matches, func(match storedResource) string { return match.ID })
	if err != nil || len(remoteIDs) != 1 {
		return remoteIDs, err
	}
	return remoteIDs, s.saveMapping(ctx, key, &remoteIDs[0], nil)
}

// upsertClinicalResource upserts content as a resource of the visit's patient and Encounter.
func (s *submission) upsertClinicalResource(ctx context.Context, key resourceKey, content object) (string, error) {
	content["subject"], content["encounter"] = buildReference("Patient", s.patientID), buildReference("Encounter", s.encounterID)
	return s.upsertResource(ctx, key, content)
}
