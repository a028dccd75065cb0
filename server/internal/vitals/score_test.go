package vitals_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/vitals"
)

type expectedAssessment struct {
	Ews         *int
	EwsBand     *api.EwsBand
	Response    api.ClinicalResponse
	DueMinutes  int
	AlertReason *api.AlertReason
	Incomplete  bool
}

// caseTable is shared with the app's tests. Each case changes the normal reading; null removes a value.
type caseTable struct {
	Normal     json.RawMessage
	Boundaries []struct {
		Changes   json.RawMessage
		Spo2Scale int
		Ews       int
	}
	Assessments []struct {
		Name           string
		Changes        json.RawMessage
		UnscoredReason string
		Expected       expectedAssessment
	}
	Applicability []struct {
		BirthDate, Date types.Date
		Pregnant        bool
		UnscoredReason  *api.UnscoredReason
	}
}

func loadCaseTable(t *testing.T) caseTable {
	content, err := os.ReadFile("../../../testdata/warning-score-cases.json")
	require.NoError(t, err)
	var table caseTable
	require.NoError(t, json.Unmarshal(content, &table))
	return table
}

func (table caseTable) buildReading(t *testing.T, changes json.RawMessage) api.VitalSignInput {
	var reading api.VitalSignInput
	require.NoError(t, json.Unmarshal(table.Normal, &reading))
	require.NoError(t, json.Unmarshal(changes, &reading))
	return reading
}

func TestScoreAtEachBoundary(t *testing.T) {
	t.Parallel()
	table := loadCaseTable(t)
	require.NotEmpty(t, table.Boundaries)
	for _, testCase := range table.Boundaries {
		assessment := vitals.Assess(table.buildReading(t, testCase.Changes), testCase.Spo2Scale, true)
		require.Equal(t, testCase.Ews, *assessment.Score, "%s on scale %d", testCase.Changes, testCase.Spo2Scale)
	}
}

func TestAssessment(t *testing.T) {
	t.Parallel()
	table := loadCaseTable(t)
	require.NotEmpty(t, table.Assessments)
	for _, testCase := range table.Assessments {
		actual := vitals.Assess(table.buildReading(t, testCase.Changes), 1, testCase.UnscoredReason == "")
		require.Equal(t, testCase.Expected, expectedAssessment{
			Ews: actual.Score, EwsBand: actual.Band, Response: actual.Response, DueMinutes: int(actual.DueAfter.Minutes()),
			AlertReason: actual.AlertReason, Incomplete: actual.Incomplete,
		}, testCase.Name)
	}
}

func TestUnscoredReason(t *testing.T) {
	t.Parallel()
	table := loadCaseTable(t)
	require.NotEmpty(t, table.Applicability)
	for _, testCase := range table.Applicability {
		actual := vitals.GetUnscoredReason(testCase.BirthDate.Time, testCase.Date.Time, testCase.Pregnant)
		require.Equal(t, testCase.UnscoredReason, actual, "born %s, on %s", testCase.BirthDate, testCase.Date)
	}
}
