package assistant

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestListNumbersToCheck(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		input, output string
		expected      []string
	}{
		"copied numbers":            {"TD120/80, 3x500mg", "BP 120/80. 500 mg 3 times a day.", []string{}},
		"decimal comma":             {"suhu 38,5 lalu 37.0", "38.5, then 37", []string{}},
		"invented dose, once":       {"paracetamol", "650 mg, then 650 mg", []string{"650"}},
		"part of a longer number":   {"500 mg, 38.5", "50 mg, 38, 5", []string{"50", "38", "5"}},
		"moved decimal point":       {"0,5 mg", "5 mg", []string{"5"}},
		"thousand":                  {"1.000 ml", "1 ml", []string{"1"}},
		"digit of a name in input":  {"SpO2 95, HbA1c 7", "for 2 days, 1 tablet", []string{"2", "1"}},
		"digit of a name in output": {"saturation 95", "SpO2 95 on O2", []string{}},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, listNumbersToCheck(testCase.output, collectNumbers(testCase.input)))
		})
	}
}
