package national

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
)

func (s *submission) listDiagnoses(ctx context.Context) ([]store.ListSignedDiagnosesRow, error) {
	rows, err := s.queries.ListSignedDiagnoses(ctx, store.ListSignedDiagnosesParams{FacilityID: s.visit.FacilityID, VisitID: s.visit.ID})
	if err != nil {
		return nil, fmt.Errorf("list diagnoses of visit %s: %w", s.visit.ID, err)
	}
	return rows, nil
}

func (s *submission) sendCondition(ctx context.Context, diagnosisID uuid.UUID) error {
	rows, err := s.listDiagnoses(ctx)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(rows, func(row store.ListSignedDiagnosesRow) bool { return row.ID == diagnosisID })
	if index < 0 {
		return fmt.Errorf("diagnosis %s is not in a signed note of visit %s", diagnosisID, s.visit.ID)
	}
	if rows[index].Withdrawn {
		return s.retractCondition(ctx, rows[index])
	}
	_, err = s.upsertCondition(ctx, rows[index])
	return err
}

// upsertCondition returns the Condition's ID, or "" if the platform rejects its code and an addendum corrects it.
func (s *submission) upsertCondition(ctx context.Context, row store.ListSignedDiagnosesRow) (string, error) {
	content := buildCondition(row)
	content["clinicalStatus"] = buildConcept(systemHL7+"condition-clinical", "active")
	conditionID, err := s.upsertClinicalResource(ctx, resourceKey{"Condition", row.ID.String()}, content)
	return conditionID, s.ignoreCorrectedCode(ctx, err, row.EncounterID, api.SyncResourceTypeCondition)
}

// retractCondition marks a withdrawn diagnosis as entered-in-error, if the platform may hold it.
func (s *submission) retractCondition(ctx context.Context, row store.ListSignedDiagnosesRow) error {
	key := resourceKey{"Condition", row.ID.String()}
	if known, err := s.getMapping(ctx, key); err != nil || !known.isAttempted {
		return err
	}
	content := buildCondition(row)
	content["verificationStatus"] = buildConcept(systemHL7+"condition-ver-status", "entered-in-error")
	// The platform holds no Condition whose code it rejects.
	if _, err := s.upsertClinicalResource(ctx, key, content); !hasReason(err, api.SyncFailureReasonCodeRejected) {
		return err
	}
	return nil
}

func buildCondition(row store.ListSignedDiagnosesRow) object {
	return object{
		"category":     []object{buildConcept(systemHL7+"condition-category", "encounter-diagnosis")},
		"code":         buildConcept(systemICD10, row.Icd10).setText("text", row.Text),
		"recordedDate": formatTime(row.SignedAt),
	}
}

// ignoreCorrectedCode returns sendErr, unless it is the rejection of a code in the note noteID and a later
// addendum has codes of the same resourceType. A signed note cannot change, so an addendum is the only correction.
func (s *submission) ignoreCorrectedCode(ctx context.Context, sendErr error, noteID uuid.UUID, resourceType api.SyncResourceType) error {
	if !hasReason(sendErr, api.SyncFailureReasonCodeRejected) {
		return sendErr
	}
	addenda, err := s.queries.GetAddendumCodeKinds(ctx, store.GetAddendumCodeKindsParams{FacilityID: s.visit.FacilityID, NoteID: noteID})
	if err != nil {
		return fmt.Errorf("get addenda of note %s: %w", noteID, err)
	}
	if resourceType == api.SyncResourceTypeCondition && addenda.HasDiagnoses || resourceType == api.SyncResourceTypeProcedure && addenda.HasProcedures {
		return nil
	}
	return sendErr
}

func (s *submission) sendProcedure(ctx context.Context, procedureID uuid.UUID) error {
	row, err := s.queries.GetSignedProcedure(ctx, store.GetSignedProcedureParams{FacilityID: s.visit.FacilityID, ID: procedureID})
	if err != nil {
		return fmt.Errorf("get procedure %s: %w", procedureID, err)
	}
	performer, err := s.findPractitioner(ctx, row.AuthorID)
	if err != nil {
		return err
	}
	// A procedure has no time of its own. It took place between the start of the visit and the signature.
	_, err = s.upsertClinicalResource(ctx, resourceKey{"Procedure", procedureID.String()}, object{
		"status":          "completed",
		"code":            buildConcept(systemICD9CM, row.Icd9cm).setText("text", row.Text),
		"performedPeriod": buildPeriod(s.visit.OpenedAt, getEarliest(row.SignedAt, *s.visit.FinishedAt)),
		"performer":       []object{{"actor": performer}},
	})
	return s.ignoreCorrectedCode(ctx, err, row.EncounterID, api.SyncResourceTypeProcedure)
}

// getSignedNote returns a signed note and a reference to its author.
func (s *submission) getSignedNote(ctx context.Context, noteID uuid.UUID) (store.Encounter, object, error) {
	note, err := s.queries.GetEncounter(ctx, store.GetEncounterParams{FacilityID: s.visit.FacilityID, ID: noteID})
	if err != nil {
		return note, nil, fmt.Errorf("get note %s: %w", noteID, err)
	}
	if note.SignedAt == nil {
		return note, nil, fmt.Errorf("note %s is not signed", noteID)
	}
	author, err := s.findPractitioner(ctx, note.AuthorID)
	return note, author, err
}

func (s *submission) sendClinicalImpression(ctx context.Context, noteID uuid.UUID) error {
	note, author, err := s.getSignedNote(ctx, noteID)
	if err != nil {
		return err
	}
	content := object{
		"status":            "completed",
		"code":              buildConcept(systemSNOMED, "312850006"),
		"assessor":          author,
		"date":              formatTime(*note.SignedAt),
		"effectiveDateTime": formatTime(*note.SignedAt),
	}
	content.setText("description", formatSection("Keluhan", note.Complaint)+formatSection("Subjektif", note.Subjective)+formatSection("Objektif", note.Objective))
	content.setText("summary", note.Assessment)
	_, err = s.upsertClinicalResource(ctx, resourceKey{"ClinicalImpression", noteID.String()}, content)
	return err
}

func (s *submission) sendCarePlan(ctx context.Context, noteID uuid.UUID) error {
	note, author, err := s.getSignedNote(ctx, noteID)
	if err != nil {
		return err
	}
	setting := s.getCareSetting()
	content := object{
		"status":   "active",
		"intent":   "plan",
		"title":    "Rencana rawat",
		"category": []object{buildConcept(setting.carePlanSystem, setting.carePlanCode)},
		"author":   author,
		"created":  formatTime(*note.SignedAt),
	}
	content.setText("description", formatSection("Rencana", note.Plan)+formatSection("Rencana asuhan", note.CarePlan))
	_, err = s.upsertClinicalResource(ctx, resourceKey{"CarePlan", noteID.String()}, content)
	return err
}

// formatSection returns text after label, which is in Indonesian like the platform, or "" if text is blank.
func formatSection(label, text string) string {
	if text = strings.TrimSpace(text); text == "" {
		return ""
	}
	return label + ": " + text + "\n"
}
