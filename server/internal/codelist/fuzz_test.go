package codelist_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/codelist"
)

func FuzzParsedEntriesCanBeStoredInANote(f *testing.F) {
	f.Add(cleanCSV)
	f.Add("\ufeffCODE;DISPLAY\r\na01.0;Invented title\r\n")
	f.Fuzz(func(t *testing.T, content string) {
		list, _ := codelist.ParseFile(strings.NewReader(content))
		for _, entry := range list.Entries {
			require.Regexp(t, `^([A-Z][0-9]{2}(\.[0-9]{1,2})?|[0-9]{2}(\.[0-9]{1,3})?)$`, entry.Code)
			require.Regexp(t, `^[^\x00]{1,300}$`, entry.Title)
			require.True(t, utf8.ValidString(entry.Title))
		}
	})
}
