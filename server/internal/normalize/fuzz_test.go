package normalize_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/normalize"
)

// Patient search builds LIKE patterns from words without escaping them.
func FuzzWordsHoldOnlyLettersAndDigits(f *testing.F) {
	f.Add("Nur'aini, S.Pd 100%_\\")
	f.Fuzz(func(t *testing.T, text string) {
		for _, word := range normalize.Words(text) {
			require.Regexp(t, `^[\pL\p{Nd}]+$`, word)
		}
	})
}

func FuzzIdentifierIsExactlyItsDigits(f *testing.F) {
	f.Add("0001 234-567.890")
	f.Fuzz(func(t *testing.T, text string) {
		if digits, _ := normalize.InsuranceNo(&text); digits != nil {
			require.Regexp(t, `^[0-9]{13}$`, *digits)
		}
	})
}

func FuzzEmailCannotBreakAMailHeader(f *testing.F) {
	f.Add(" Nurse@Harapan.example\r\n")
	f.Fuzz(func(t *testing.T, text string) {
		email, _ := normalize.Email("email", text)
		require.NotRegexp(t, `[\x00-\x20<>,]`, email)
	})
}
