package national

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
)

var consciousnessCodes = map[api.Consciousness]string{
	api.ConsciousnessAlert:        "248234008",
	api.ConsciousnessNewConfusion: "130987000",
	api.ConsciousnessVoice:        "300202002",
	api.ConsciousnessPain:         "450847001",
	api.ConsciousnessUnresponsive: "422768004",
}

// measurement is one value of a reading. Each becomes an Observation.
type measurement struct {
	field, loincCode string
	// valueKey is the Observation's element that holds value. value is nil if the field was not measured.
	valueKey string
	value    object
}

func listMeasurements(reading store.VitalSignDetail) []measurement {
	var consciousness object
	if reading.Consciousness != nil {
		consciousness = buildConcept(systemSNOMED, consciousnessCodes[api.Consciousness(*reading.Consciousness)])
	}
	return slices.DeleteFunc([]measurement{
		{"rr", "9279-1", "valueQuantity", buildQuantity(reading.Rr, "/min")},
		{"spo2", "59408-5", "valueQuantity", buildQuantity(reading.Spo2, "%")},
		{"sbp", "8480-6", "valueQuantity", buildQuantity(reading.Sbp, "mm[Hg]")},
		{"dbp", "8462-4", "valueQuantity", buildQuantity(reading.Dbp, "mm[Hg]")},
		{"hr", "8867-4", "valueQuantity", buildQuantity(reading.Hr, "/min")},
		{"tempC", "8310-5", "valueQuantity", buildQuantity(reading.TempC, "Cel")},
		{"consciousness", "67775-7", "valueCodeableConcept", consciousness},
	}, func(candidate measurement) bool { return candidate.value == nil })
}

func buildQuantity[Number int | float64](value *Number, unit string) object {
	if value == nil {
		return nil
	}
	return object{"value": *value, "unit": unit, "system": systemUCUM, "code": unit}
}

// sendObservations sends a reading's values. For a voided reading, it retracts those that the platform holds.
func (s *submission) sendObservations(ctx context.Context, readingID uuid.UUID) error {
	reading, err := s.queries.GetVitalSign(ctx, store.GetVitalSignParams{FacilityID: s.visit.FacilityID, ID: readingID})
	if err != nil {
		return fmt.Errorf("get reading %s: %w", readingID, err)
	}
	for _, measured := range listMeasurements(reading) {
		if err := s.sendObservation(ctx, reading, measured); err != nil {
			return err
		}
	}
	return nil
}

func (s *submission) sendObservation(ctx context.Context, reading store.VitalSignDetail, measured measurement) error {
	key := resourceKey{"Observation", reading.ID.String() + "-" + measured.field}
	status := "final"
	if reading.VoidedAt != nil {
		// If the result of a POST is unknown, the upsert leaves one retracted Observation in either case.
		if known, err := s.getMapping(ctx, key); err != nil || !known.isAttempted {
			return err
		}
		status = "entered-in-error"
	}
	performer, err := s.findPractitioner(ctx, reading.RecordedBy)
	if err != nil {
		return err
	}
	_, err = s.upsertClinicalResource(ctx, key, object{
		"status":    status,
		"category":  []object{buildConcept(systemHL7+"observation-category", "vital-signs")},
		"code":      buildConcept(systemLOINC, measured.loincCode),
		"performer": []object{performer},
		// A phone's clock can be ahead of the server's, and the platform rejects future times.
		"effectiveDateTime": formatTime(getEarliest(reading.TakenAt, reading.RecordedAt)),
		"issued":            formatTime(reading.RecordedAt),
		measured.valueKey:   measured.value,
	})
	return err
}
