package drug_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/drug"
)

func FuzzSurroundingTextHidesNoAllergen(f *testing.F) {
	f.Add("alergi berat", "500 mg tablet")
	f.Fuzz(func(t *testing.T, allergyText, medicineText string) {
		_, isMatch := drug.MatchAllergy(allergyText+" penisilin", "Amoxicillin "+medicineText)
		require.True(t, isMatch)
	})
}
