package assistant

import (
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/store"
)

func TestRedactorReplacesWholeNamesAndIdentifiersOnly(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, text, expected string }{
		{"Siti Nur'aini", "Ny. SITI NUR'AINI (004217) batuk", "Ny. [patient] ([patient]) batuk"},
		{"Siti Aminah", "Siti Aminah 004217", "[patient] [patient]"},
		{"Siti Aminah", "trombosit 1004217", "trombosit 1004217"},
		{"Murni", "Murni: bunyi jantung murni", "[patient]: bunyi jantung murni"},
		{"Ana", "Anamnesis", "Anamnesis"},
		{"Budi (alm.)", "Budi (alm.)", "[patient]"},
	} {
		require.Equal(t, testCase.expected, newRedactor(store.Patient{Name: testCase.name, Mrn: "004217"})(testCase.text))
	}
}
