package encounter

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/patient"
	"selasar.id/server/internal/store"
)

// ListForVisits returns the signed encounters of visitIDs and the actor's own drafts, newest first.
func ListForVisits(ctx context.Context, queries *store.Queries, actor access.Actor, visitIDs []uuid.UUID) (store.Groups[api.Encounter], error) {
	rows, err := queries.ListEncountersOfVisits(ctx, store.ListEncountersOfVisitsParams{FacilityID: actor.FacilityID, VisitIds: visitIDs, ReaderID: actor.UserID})
	if err != nil {
		return nil, fmt.Errorf("list encounters of visits: %w", err)
	}
	encounterIDs := store.ConvertRows(rows, func(row store.ListEncountersOfVisitsRow) uuid.UUID { return row.Encounter.ID })
	var diagnosisRows []store.DiagnosisDetail
	var procedureRows []store.Procedure
	err = queries.RunBatched(ctx,
		func(queries *store.Queries) (err error) {
			diagnosisRows, err = queries.ListDiagnoses(ctx, store.ListDiagnosesParams{FacilityID: actor.FacilityID, EncounterIds: encounterIDs})
			return err
		},
		func(queries *store.Queries) (err error) {
			procedureRows, err = queries.ListProcedures(ctx, store.ListProceduresParams{FacilityID: actor.FacilityID, EncounterIds: encounterIDs})
			return err
		},
	)
	if err != nil {
		return nil, fmt.Errorf("list diagnoses and procedures: %w", err)
	}
	diagnoses := store.GroupRows(diagnosisRows, func(row store.DiagnosisDetail) uuid.UUID { return row.EncounterID })
	procedures := store.GroupRows(procedureRows, func(row store.Procedure) uuid.UUID { return row.EncounterID })

	notes := store.ConvertRows(rows, func(row store.ListEncountersOfVisitsRow) api.Encounter {
		return convertEncounter(row.Encounter, row.AuthorName, diagnoses[row.Encounter.ID], procedures[row.Encounter.ID])
	})
	return store.GroupRows(notes, func(note api.Encounter) uuid.UUID { return note.VisitID }), nil
}

func getEncounter(ctx context.Context, queries *store.Queries, actor access.Actor, visitID, encounterID uuid.UUID) (api.Encounter, error) {
	notes, err := ListForVisits(ctx, queries, actor, []uuid.UUID{visitID})
	if err != nil {
		return api.Encounter{}, err
	}
	for _, note := range notes[visitID] {
		if note.ID == encounterID {
			return note, nil
		}
	}
	return api.Encounter{}, apperr.ErrForbidden
}

// ListDrafts returns the actor's unsigned drafts, oldest first.
func (s *Service) ListDrafts(ctx context.Context, actor access.Actor) ([]api.EncounterDraft, error) {
	rows, err := store.New(s.pool).ListEncounterDrafts(ctx, store.ListEncounterDraftsParams{FacilityID: actor.FacilityID, AuthorID: actor.UserID})
	if err != nil {
		return nil, fmt.Errorf("list drafts: %w", err)
	}
	return store.ConvertRows(rows, func(row store.ListEncounterDraftsRow) api.EncounterDraft {
		return api.EncounterDraft{
			ID:         row.ID,
			VisitID:    row.VisitID,
			Patient:    patient.ConvertIdentity(row.Patient),
			IsAddendum: row.AddendumToID != nil,
			UpdatedAt:  row.UpdatedAt,
		}
	}), nil
}

func convertEncounter(row store.Encounter, authorName string, diagnoses []store.DiagnosisDetail, procedures []store.Procedure) api.Encounter {
	return api.Encounter{
		ID:           row.ID,
		VisitID:      row.VisitID,
		AddendumToID: row.AddendumToID,
		AuthorID:     row.AuthorID,
		AuthorName:   authorName,
		Status:       api.EncounterStatus(row.Status),
		Version:      row.Version,
		Complaint:    row.Complaint,
		Subjective:   row.Subjective,
		Objective:    row.Objective,
		Assessment:   row.Assessment,
		Plan:         row.Plan,
		CarePlan:     row.CarePlan,
		Dictation:    row.Dictation,
		AiAssisted:   row.AiAssisted,
		UpdatedAt:    row.UpdatedAt,
		SignedAt:     row.SignedAt,
		Diagnoses: store.ConvertRows(diagnoses, func(diagnosis store.DiagnosisDetail) api.Diagnosis {
			converted := api.Diagnosis{Icd10: diagnosis.Icd10, Text: diagnosis.Text, Primary: diagnosis.IsPrimary}
			if diagnosis.Withdrawn {
				converted.Withdrawn = new(true)
			}
			return converted
		}),
		Procedures: store.ConvertRows(procedures, func(procedure store.Procedure) api.Procedure {
			return api.Procedure{Icd9Cm: procedure.Icd9cm, Text: procedure.Text}
		}),
		WithdrawnIcd10Codes: row.WithdrawnIcd10Codes,
	}
}
