package national

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

// careSetting holds the codes that depend on the kind of the visit's unit.
type careSetting struct {
	encounterClass, locationType string
	carePlanSystem, carePlanCode string
}

var careSettings = map[api.UnitKind]careSetting{
	api.UnitKindOutpatient: {"AMB", "ro", systemSNOMED, "736271009"},
	api.UnitKindEmergency:  {"EMER", "ro", systemKemkes, "TK000068"},
	api.UnitKindInpatient:  {"IMP", "wa", systemSNOMED, "736353004"},
}

var dischargeDispositions = map[api.VisitOutcome]string{
	api.VisitOutcomeHome:              "home",
	api.VisitOutcomeReferred:          "other-hcf",
	api.VisitOutcomeLeftAgainstAdvice: "oth",
	api.VisitOutcomeDied:              "oth",
}

// getCareSetting treats a visit in any other kind of unit, such as a teleconsultation, as an outpatient visit.
func (s *submission) getCareSetting() careSetting {
	if setting, exists := careSettings[api.UnitKind(s.visit.UnitKind)]; exists {
		return setting
	}
	return careSettings[api.UnitKindOutpatient]
}

func (s *submission) getEncounterKey() resourceKey {
	return resourceKey{"Encounter", s.visit.ID.String()}
}

// ensureEncounter returns the ID of the visit's Encounter. It creates the Encounter as in-progress,
// because a finished one must refer to its Conditions, which refer to it.
func (s *submission) ensureEncounter(ctx context.Context) (string, error) {
	if known, err := s.getMapping(ctx, s.getEncounterKey()); err != nil || known.remoteID != "" {
		return known.remoteID, err
	}
	content, err := s.buildEncounter(ctx)
	if err != nil {
		return "", err
	}
	content["status"] = "in-progress"
	content["period"] = object{"start": formatTime(s.visit.OpenedAt)}
	content["statusHistory"] = s.buildStatusHistory()
	return s.upsertResource(ctx, s.getEncounterKey(), content)
}

func (s *submission) finishEncounter(ctx context.Context, _ uuid.UUID) error {
	diagnoses, err := s.buildRankedDiagnoses(ctx)
	if err != nil {
		return err
	}
	content, err := s.buildEncounter(ctx)
	if err != nil {
		return err
	}
	finishedAt := *s.visit.FinishedAt
	content["status"] = "finished"
	content["period"] = buildPeriod(s.visit.OpenedAt, finishedAt)
	content["statusHistory"] = append(s.buildStatusHistory(), object{"status": "finished", "period": buildPeriod(finishedAt, finishedAt)})
	content["diagnosis"] = diagnoses
	content["hospitalization"] = object{
		"dischargeDisposition": buildConcept(systemHL7+"discharge-disposition", dischargeDispositions[api.VisitOutcome(*s.visit.Outcome)]),
	}
	_, err = s.upsertResource(ctx, s.getEncounterKey(), content)
	return err
}

// buildEncounter returns the fields that an in-progress and a finished Encounter share.
func (s *submission) buildEncounter(ctx context.Context) (object, error) {
	attender, err := s.findAttender(ctx)
	if err != nil {
		return nil, err
	}
	locationID, err := s.upsertLocations(ctx)
	if err != nil {
		return nil, err
	}
	return object{
		"class":           object{"system": systemHL7 + "v3-ActCode", "code": s.getCareSetting().encounterClass},
		"subject":         buildReference("Patient", s.patientID),
		"serviceProvider": buildReference("Organization", s.client.organizationID),
		"participant":     []object{{"type": []object{buildConcept(systemHL7+"v3-ParticipationType", "ATND")}, "individual": attender}},
		"location":        []object{{"location": buildReference("Location", locationID)}},
	}, nil
}

// findAttender returns a reference to the visit's doctor. An emergency visit can have none;
// the author of its first signed note, or else the doctor who finished it, is then the attender.
func (s *submission) findAttender(ctx context.Context) (object, error) {
	if s.visit.DoctorID != nil {
		return s.findPractitioner(ctx, *s.visit.DoctorID)
	}
	userID, err := s.queries.FindVisitParticipant(ctx, store.FindVisitParticipantParams{
		FacilityID: s.visit.FacilityID, VisitID: s.visit.ID, FinishedAt: *s.visit.FinishedAt,
	})
	if err != nil {
		return nil, fmt.Errorf("find participant of visit %s: %w", s.visit.ID, err)
	}
	return s.findPractitioner(ctx, userID)
}

// buildStatusHistory returns the statuses before finished. An inpatient Encounter has no status arrived.
func (s *submission) buildStatusHistory() []object {
	if s.visit.UnitKind == string(api.UnitKindInpatient) {
		return []object{{"status": "in-progress", "period": buildPeriod(s.visit.OpenedAt, *s.visit.FinishedAt)}}
	}
	return []object{
		{"status": "arrived", "period": buildPeriod(s.visit.OpenedAt, *s.visit.CareStartedAt)},
		{"status": "in-progress", "period": buildPeriod(*s.visit.CareStartedAt, *s.visit.FinishedAt)},
	}
}

// buildRankedDiagnoses lists each code that stands once. Rank 1 is the primary diagnosis of the latest note that has one.
func (s *submission) buildRankedDiagnoses(ctx context.Context) ([]object, error) {
	rows, err := s.listDiagnoses(ctx)
	if err != nil {
		return nil, err
	}
	rows = slices.DeleteFunc(rows, func(row store.ListSignedDiagnosesRow) bool { return row.Withdrawn })
	if len(rows) == 0 {
		return nil, &syncjob.Failure{Reason: api.SyncFailureReasonDiagnosisMissing}
	}
	var diagnoses []object
	isListed := map[string]bool{}
	for _, row := range rows {
		if isListed[row.Icd10] {
			continue
		}
		isListed[row.Icd10] = true
		conditionID, err := s.upsertCondition(ctx, row)
		if err != nil {
			return nil, err
		}
		if conditionID == "" {
			continue
		}
		diagnoses = append(diagnoses, object{
			"condition": buildReference("Condition", conditionID),
			"use":       buildConcept(systemHL7+"diagnosis-role", "DD"),
			"rank":      len(diagnoses) + 1,
		})
	}
	return diagnoses, nil
}

// upsertLocations sends the visit's unit and bed, and returns the bed's ID, or the unit's if there is no bed.
func (s *submission) upsertLocations(ctx context.Context) (string, error) {
	unit := s.buildLocation(s.visit.UnitName, s.getCareSetting().locationType)
	unitID, err := s.upsertResource(ctx, resourceKey{"Location", s.visit.UnitID.String()}, unit)
	if err != nil || s.visit.BedID == nil {
		return unitID, err
	}
	bed := s.buildLocation(s.visit.UnitName+" "+*s.visit.BedName, "bd")
	bed["partOf"] = buildReference("Location", unitID)
	return s.upsertResource(ctx, resourceKey{"Location", s.visit.BedID.String()}, bed)
}

func (s *submission) buildLocation(name, physicalType string) object {
	return object{
		"status":               "active",
		"mode":                 "instance",
		"name":                 name,
		"physicalType":         buildConcept(systemHL7+"location-physical-type", physicalType),
		"managingOrganization": buildReference("Organization", s.client.organizationID),
	}
}
