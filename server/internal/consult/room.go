package consult

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/prescription"
	"selasar.id/server/internal/store"
)

// GetRoom returns a consult with its submitted prescriptions. The doctor also gets the allergies, and is audited.
func (s *Service) GetRoom(ctx context.Context, actor access.Actor, consultID uuid.UUID) (api.ConsultRoom, error) {
	queries := store.New(s.pool)
	caller, err := authorizeParticipant(ctx, queries, actor, consultID)
	if err != nil {
		return api.ConsultRoom{}, err
	}
	row, err := getDetail(ctx, queries, caller.actor, consultID)
	if err != nil {
		return api.ConsultRoom{}, err
	}
	room := api.ConsultRoom{Consult: convertConsult(row), FacilityAddress: row.FacilityAddress, Prescriptions: []api.Prescription{}}
	if row.VisitID != nil {
		if room.Prescriptions, err = prescription.ListForPatient(ctx, queries, row.FacilityID, *row.VisitID); err != nil {
			return api.ConsultRoom{}, err
		}
	}
	if !caller.isDoctor {
		return room, nil
	}

	patientRow, err := queries.GetPatient(ctx, store.GetPatientParams{FacilityID: row.FacilityID, ID: row.PatientID})
	if err != nil {
		return api.ConsultRoom{}, fmt.Errorf("get patient %s: %w", row.PatientID, err)
	}
	allergies, err := patient.GetAllergies(ctx, queries, patientRow)
	if err != nil {
		return api.ConsultRoom{}, err
	}
	room.Allergies = &allergies
	return room, s.recordAudit(ctx, queries, actor, "consult.open", consultID, row.PatientID)
}
