package vitals

import (
	"math"
	"slices"
	"time"

	"selasar.id/server/api"
)

// The app implements the same rules. testdata/warning-score-cases.json, at the repository root, tests both.

// scoreStep gives points to every value up to and including upperBound that no earlier step covers.
type scoreStep struct {
	upperBound float64
	points     int
}

const unbounded = math.MaxFloat64

var (
	respiratoryRateSteps    = []scoreStep{{8, 3}, {11, 1}, {20, 0}, {24, 2}, {unbounded, 3}}
	spo2Scale1Steps         = []scoreStep{{91, 3}, {93, 2}, {95, 1}, {unbounded, 0}}
	spo2Scale2OnAirSteps    = []scoreStep{{83, 3}, {85, 2}, {87, 1}, {unbounded, 0}}
	spo2Scale2OnOxygenSteps = []scoreStep{{83, 3}, {85, 2}, {87, 1}, {92, 0}, {94, 1}, {96, 2}, {unbounded, 3}}
	systolicSteps           = []scoreStep{{90, 3}, {100, 2}, {110, 1}, {219, 0}, {unbounded, 3}}
	pulseSteps              = []scoreStep{{40, 3}, {50, 1}, {90, 0}, {110, 1}, {130, 2}, {unbounded, 3}}
	temperatureSteps        = []scoreStep{{35.0, 3}, {36.0, 1}, {38.0, 0}, {39.0, 1}, {unbounded, 2}}
)

const (
	oxygenPoints       = 2
	maxParameterPoints = 3
	mediumBandScore    = 5
	highBandScore      = 7
	dangerSpo2         = 91
	adultAgeYears      = 16
)

// Urgency tiers. A reading's urgency is its tier plus its score.
const (
	urgencyLow = 100 * iota
	// UrgencyUnassessed also ranks a visit without a reading: above the low band, because its state is unknown.
	UrgencyUnassessed
	urgencyMedium
	urgencyAlert
	urgencyHigh
)

// Assessment is what the NEWS2 rules conclude from one reading.
type Assessment struct {
	// Score is nil for an unscored reading, and a lower bound for an incomplete one.
	Score *int
	// Band is nil for an unscored reading, and for an incomplete one that would otherwise be low.
	Band        *api.EwsBand
	Incomplete  bool
	AlertReason *api.AlertReason
	Response    api.ClinicalResponse
	DueAfter    time.Duration
	Urgency     int
}

// GetUnscoredReason returns why NEWS2 does not apply to a patient on date, or nil if it does.
func GetUnscoredReason(birthDate, date time.Time, isPregnant bool) *api.UnscoredReason {
	switch {
	case date.Before(birthDate.AddDate(adultAgeYears, 0, 0)):
		return new(api.UnscoredReasonChild)
	case isPregnant:
		return new(api.UnscoredReasonPregnancy)
	default:
		return nil
	}
}

// Assess applies the NEWS2 rules to reading. isScored is false for a child or in pregnancy.
func Assess(reading api.VitalSignInput, spo2Scale int, isScored bool) Assessment {
	assessment := assessDangerSigns(reading)
	if isScored {
		assessment = assessScore(reading, spo2Scale)
	}
	if assessment.AlertReason == nil && reading.Concerned != nil && *reading.Concerned {
		assessment.AlertReason = new(api.AlertReasonConcern)
		assessment.Response = api.ClinicalResponseUrgentReview
		assessment.Urgency = urgencyAlert
	}
	if assessment.Score != nil {
		assessment.Urgency += *assessment.Score
	}
	assessment.Incomplete = isIncomplete(reading)
	return assessment
}

func assessDangerSigns(reading api.VitalSignInput) Assessment {
	assessment := Assessment{Response: api.ClinicalResponseNurseAssessment, DueAfter: 4 * time.Hour, Urgency: UrgencyUnassessed}
	if isNotAlert(reading) || (reading.Spo2 != nil && *reading.Spo2 <= dangerSpo2) {
		assessment.AlertReason = new(api.AlertReasonDangerSign)
		assessment.Response = api.ClinicalResponseUrgentReview
		assessment.Urgency = urgencyAlert
	}
	return assessment
}

func assessScore(reading api.VitalSignInput, spo2Scale int) Assessment {
	parameterPoints := listParameterPoints(reading, spo2Scale)
	score := 0
	for _, points := range parameterPoints {
		score += points
	}
	build := func(band *api.EwsBand, response api.ClinicalResponse, dueAfter time.Duration, urgency int) Assessment {
		return Assessment{Score: &score, Band: band, Response: response, DueAfter: dueAfter, Urgency: urgency}
	}
	switch {
	case score >= highBandScore:
		assessment := build(new(api.EwsBandHigh), api.ClinicalResponseEmergencyReview, 30*time.Minute, urgencyHigh)
		assessment.AlertReason = new(api.AlertReasonHighScore)
		return assessment
	case score >= mediumBandScore:
		return build(new(api.EwsBandMedium), api.ClinicalResponseUrgentReview, time.Hour, urgencyMedium)
	case slices.Contains(parameterPoints, maxParameterPoints):
		return build(new(api.EwsBandMedium), api.ClinicalResponseTellDoctor, time.Hour, urgencyMedium)
	case isIncomplete(reading):
		return build(nil, api.ClinicalResponseNurseAssessment, 4*time.Hour, UrgencyUnassessed)
	case score > 0:
		return build(new(api.EwsBandLow), api.ClinicalResponseNurseAssessment, 4*time.Hour, urgencyLow)
	default:
		return build(new(api.EwsBandLow), api.ClinicalResponseRoutine, 12*time.Hour, urgencyLow)
	}
}

func listParameterPoints(reading api.VitalSignInput, spo2Scale int) []int {
	points := []int{
		getPoints(reading.Rr, respiratoryRateSteps),
		getPoints(reading.Spo2, getSpo2Steps(spo2Scale, reading.OnO2)),
		getPoints(reading.Sbp, systolicSteps),
		getPoints(reading.Hr, pulseSteps),
		getPoints(reading.TempC, temperatureSteps),
	}
	if reading.OnO2 {
		points = append(points, oxygenPoints)
	}
	if isNotAlert(reading) {
		points = append(points, maxParameterPoints)
	}
	return points
}

func getSpo2Steps(spo2Scale int, isOnOxygen bool) []scoreStep {
	switch {
	case spo2Scale == 1:
		return spo2Scale1Steps
	case isOnOxygen:
		return spo2Scale2OnOxygenSteps
	default:
		return spo2Scale2OnAirSteps
	}
}

func getPoints[Value int | float64](value *Value, steps []scoreStep) int {
	if value == nil {
		return 0
	}
	return steps[slices.IndexFunc(steps, func(step scoreStep) bool { return float64(*value) <= step.upperBound })].points
}

func isNotAlert(reading api.VitalSignInput) bool {
	return reading.Consciousness != nil && *reading.Consciousness != api.ConsciousnessAlert
}

func isIncomplete(reading api.VitalSignInput) bool {
	return reading.Rr == nil || reading.Spo2 == nil || reading.Sbp == nil || reading.Hr == nil ||
		reading.TempC == nil || reading.Consciousness == nil
}
