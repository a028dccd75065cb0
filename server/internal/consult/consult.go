// Package consult manages teleconsultations: a patient's account link, bookings, the chat and the consult's visit.
//
// Row locks are taken in this order: the doctor's schedule, the patient, the visit, the consult.
package consult

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/attachment"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/encounter"
	"selasar.id/server/internal/facility"
	"selasar.id/server/internal/mail"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
)

const (
	statusBooked    = string(api.ConsultStatusBooked)
	statusLive      = string(api.ConsultStatusLive)
	statusEnded     = string(api.ConsultStatusEnded)
	statusNoShow    = string(api.ConsultStatusNoShow)
	statusCancelled = string(api.ConsultStatusCancelled)
)

var (
	errClosed  = apperr.NewConflict("consultClosed", "the consult has ended, is cancelled or is a no-show")
	errStarted = apperr.NewConflict("consultStarted", "the consult has already started")
)

// Dependencies are the services that a consult writes through.
type Dependencies struct {
	Attachments *attachment.Store
	Encounters  *encounter.Service
	Facilities  *facility.Service
	Mail        *mail.Sender
	Visits      *visit.Service
}

// Service manages consults.
type Service struct {
	services Dependencies
	pool     *pgxpool.Pool
	now      func() time.Time
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, services Dependencies, now func() time.Time) *Service {
	return &Service{services: services, pool: pool, now: now}
}

// participant is a consult's doctor or patient.
type participant struct {
	// actor is scoped to the consult's facility. For the patient it has no roles.
	actor    access.Actor
	isDoctor bool
	consult  store.Consult
}

// authorizeParticipant refuses everyone but the consult's doctor and the account that is still linked to it.
func authorizeParticipant(ctx context.Context, queries *store.Queries, actor access.Actor, consultID uuid.UUID) (participant, error) {
	row, err := queries.GetConsultAccess(ctx, consultID)
	if err != nil {
		return participant{}, fmt.Errorf("get participants of consult %s: %w", consultID, err)
	}
	isDoctor := actor.UserID == row.Consult.DoctorID && actor.FacilityID == row.Consult.FacilityID && actor.HasRole(api.RoleDoctor)
	isPatient := actor.UserID == row.PatientUserID && row.LinkRemovedAt == nil
	if !isDoctor && !isPatient {
		return participant{}, apperr.ErrForbidden
	}
	if !slices.Contains(row.EnabledModules, api.ModuleTelemedicine) {
		return participant{}, apperr.ErrModuleDisabled
	}
	if isPatient {
		actor = access.Actor{SessionID: actor.SessionID, UserID: actor.UserID, FacilityID: row.Consult.FacilityID}
	}
	return participant{actor: actor, isDoctor: isDoctor, consult: row.Consult}, nil
}

// getDetail returns a consult of the actor's facility, without checking its participants.
func getDetail(ctx context.Context, queries *store.Queries, actor access.Actor, consultID uuid.UUID) (store.ConsultDetail, error) {
	row, err := queries.GetConsultDetail(ctx, store.GetConsultDetailParams{FacilityID: actor.FacilityID, ID: consultID})
	if err != nil {
		return row, fmt.Errorf("get consult %s: %w", consultID, err)
	}
	return row, nil
}

// getOwnConsult returns a consult whose doctor is the actor.
func getOwnConsult(ctx context.Context, queries *store.Queries, actor access.Actor, consultID uuid.UUID) (store.ConsultDetail, error) {
	row, err := getDetail(ctx, queries, actor, consultID)
	if err == nil && row.DoctorID != actor.UserID {
		return store.ConsultDetail{}, apperr.ErrForbidden
	}
	return row, err
}

// lockOwnConsult is lockConsult for a consult whose doctor is the actor.
func lockOwnConsult(ctx context.Context, queries *store.Queries, actor access.Actor, consultID uuid.UUID) (store.ConsultDetail, error) {
	row, err := getOwnConsult(ctx, queries, actor, consultID)
	if err != nil {
		return row, err
	}
	return lockConsult(ctx, queries, actor, consultID, row.VisitID)
}

// lockConsult locks a consult, after visitID unless that is nil, and reads it under the lock.
func lockConsult(ctx context.Context, queries *store.Queries, actor access.Actor, consultID uuid.UUID, visitID *uuid.UUID) (store.ConsultDetail, error) {
	if visitID != nil {
		if _, err := visit.Lock(ctx, queries, actor, *visitID); err != nil {
			return store.ConsultDetail{}, err
		}
	}
	if err := queries.LockConsult(ctx, store.LockConsultParams{FacilityID: actor.FacilityID, ID: consultID}); err != nil {
		return store.ConsultDetail{}, fmt.Errorf("lock consult %s: %w", consultID, err)
	}
	return getDetail(ctx, queries, actor, consultID)
}

func isOpen(status string) bool {
	return status == statusBooked || status == statusLive
}

func (s *Service) recordAudit(ctx context.Context, queries *store.Queries, actor access.Actor, action string, resourceID, patientID uuid.UUID) error {
	return audit.Record(ctx, queries, actor, audit.Entry{Action: action, ResourceID: resourceID, PatientID: &patientID, At: s.now()})
}

func convertConsult(row store.ConsultDetail) api.Consult {
	return api.Consult{
		ID:           row.ID,
		FacilityName: row.FacilityName,
		TimeZone:     api.TimeZone(row.TimeZone),
		Patient: api.PatientIdentity{
			ID: row.PatientID, Mrn: row.PatientMrn, Name: row.PatientName,
			BirthDate: types.Date{Time: row.PatientBirthDate}, Sex: api.Sex(row.PatientSex),
		},
		DoctorID:        row.DoctorID,
		DoctorName:      row.DoctorName,
		VisitID:         row.VisitID,
		SlotAt:          row.SlotAt,
		DurationMinutes: int(row.SlotEndsAt.Sub(row.SlotAt).Minutes()),
		Status:          api.ConsultStatus(row.Status),
		EmailSent:       row.EmailSent,
		LinkRemoved:     row.LinkRemovedAt != nil,
		PatientJoinedAt: row.PatientJoinedAt,
		StartedAt:       row.StartedAt,
		EndedAt:         row.EndedAt,
	}
}

// changeConsult runs change in a transaction and returns the consult as it is committed.
func (s *Service) changeConsult(ctx context.Context, actor access.Actor, consultID uuid.UUID, change func(tx pgx.Tx) error) (store.ConsultDetail, error) {
	return store.RunInTx(ctx, s.pool, func(tx pgx.Tx) (store.ConsultDetail, error) {
		if err := change(tx); err != nil {
			return store.ConsultDetail{}, err
		}
		return getDetail(ctx, store.New(tx), actor, consultID)
	})
}
