package labvalue_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/labvalue"
)

func FuzzFlagAgreesWithTheNumbers(f *testing.F) {
	f.Add("12,4", "12.0-15.5")
	f.Add("450.000", "150.000 - 400.000")
	f.Add("<10", "≤14")
	f.Add("1/160", "<1/80")
	f.Fuzz(func(t *testing.T, valueText, rangeText string) {
		result, err := labvalue.Interpret(valueText, rangeText)
		if err != nil {
			return
		}
		_, err = json.Marshal(result)
		require.NoError(t, err, "every number must be finite")
		if result.Number != nil && result.RangeHigh != nil && *result.Number > *result.RangeHigh {
			require.Equal(t, new(api.ResultFlagHigh), result.Flag)
		}
		if result.Number != nil && result.RangeLow != nil && *result.Number < *result.RangeLow {
			require.Equal(t, new(api.ResultFlagLow), result.Flag)
		}
	})
}
