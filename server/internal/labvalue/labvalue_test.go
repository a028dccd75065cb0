package labvalue_test

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/labvalue"
)

func TestInterpretMatchesSharedCases(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("testdata/cases.json")
	require.NoError(t, err)
	var cases []struct {
		Value, Range, Error string
		Flag                *api.ResultFlag
		Number              *float64
	}
	require.NoError(t, json.Unmarshal(content, &cases))
	errorsByCode := map[string]error{
		"invalidRange": labvalue.ErrInvalidRange, "invalidNumber": labvalue.ErrInvalidNumber, "ambiguousNumber": labvalue.ErrAmbiguousNumber,
	}

	for _, testCase := range cases {
		t.Run(testCase.Value+" in "+testCase.Range, func(t *testing.T) {
			actual, err := labvalue.Interpret(testCase.Value, testCase.Range)

			require.Equal(t, errorsByCode[testCase.Error], err)
			require.Equal(t, testCase.Flag, actual.Flag)
			require.Equal(t, testCase.Number, actual.Number)
		})
	}
}

func TestInterpretReturnsOnlyFiniteRangeLimits(t *testing.T) {
	t.Parallel()
	actual, err := labvalue.Interpret("7,4", "<5,7")

	require.NoError(t, err)
	require.Nil(t, actual.RangeLow)
	require.Equal(t, new(5.7), actual.RangeHigh)
}

func TestInterpretFlagsLikeIntegerComparisonWithEitherDecimalSeparator(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(3, 4))
	formatTenths := func(tenths int) string {
		return strings.Replace(fmt.Sprintf("%d.%d", tenths/10, tenths%10), ".", []string{".", ","}[random.IntN(2)], 1)
	}
	for range 2000 {
		value, low := random.IntN(60), random.IntN(30)
		high := low + random.IntN(30)
		var expected *api.ResultFlag
		if value < low {
			expected = new(api.ResultFlagLow)
		} else if value > high {
			expected = new(api.ResultFlagHigh)
		}

		actual, err := labvalue.Interpret(formatTenths(value), formatTenths(low)+"-"+formatTenths(high))

		require.NoError(t, err)
		require.Equal(t, expected, actual.Flag, "value %d, range %d-%d, in tenths", value, low, high)
	}
}
