package bpjs

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzDecompressedTextIsValidUnicode(f *testing.F) {
	f.Add("BYUwNmD2Q")
	f.Fuzz(func(t *testing.T, compressed string) {
		text, _ := decompress(compressed)
		require.True(t, utf8.ValidString(text))
	})
}
