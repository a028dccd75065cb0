package codelist

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSynonymTableHasWellFormedCodesAndBothNames(t *testing.T) {
	t.Parallel()
	for code, synonym := range synonymsByCode {
		require.NotEmpty(t, findSystem(code), code)
		require.NotContains(t, synonym.phrases, "", code)
	}
}

func TestSynonymTableRepeatsNoCode(t *testing.T) {
	t.Parallel()
	require.Len(t, synonymsByCode, len(regexp.MustCompile(`(?m)^[^#\n]`).FindAllString(synonymsCSV, -1)))
}
