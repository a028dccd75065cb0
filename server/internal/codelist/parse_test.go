package codelist_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"selasar.id/server/api"
	"selasar.id/server/internal/codelist"
)

const cleanCSV = "CODE,DISPLAY,VERSION\n00.01,\"First, invented\",V\n45.0,Second,V\n45.00,Third,V"

var expectedList = codelist.List{
	System:  api.CodeSystemIcd9Cm,
	Entries: []codelist.Entry{{Code: "00.01", Title: "First, invented"}, {Code: "45.0", Title: "Second"}, {Code: "45.00", Title: "Third"}},
}

func buildWorkbook(t *testing.T, rowsBySheet map[string][][]any) *bytes.Buffer {
	workbook := excelize.NewFile()
	for sheet, rows := range rowsBySheet {
		_, err := workbook.NewSheet(sheet)
		require.NoError(t, err)
		for index, row := range rows {
			cell, err := excelize.CoordinatesToCellName(1, index+1)
			require.NoError(t, err)
			require.NoError(t, workbook.SetSheetRow(sheet, cell, &row))
		}
	}
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer
}

func TestParseFileReadsEveryFormOfCSV(t *testing.T) {
	t.Parallel()
	utf16CSV, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanCSV)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"clean":           cleanCSV,
		"byte order mark": "\uFEFF" + cleanCSV,
		"UTF-16":          utf16CSV,
		"CRLF":            strings.ReplaceAll(cleanCSV, "\n", "\r\n") + "\r\n",
		"CR":              strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"title rows":      "Daftar \"resmi\",,\nTahun 2010\n\n" + cleanCSV,
		"empty rows":      strings.ReplaceAll(cleanCSV, "\n", "\n,,\n\n"),
		"semicolons":      "CODE;DISPLAY;VERSION\n00.01;First, invented;V\n45.0;Second;V\n45.00;Third;V",
		"tabs":            "CODE\tDISPLAY\n00.01\tFirst, invented\n45.0\tSecond\n45.00\tThird",
		"header case":     strings.Replace(cleanCSV, "CODE,DISPLAY", " Code ,display", 1),
		"column order":    "No,DISPLAY,CODE\n1,\" First,  invented \",00.01\n2,Second, 45.0\n3,Third,45.00",
	} {
		t.Run(name, func(t *testing.T) {
			list, err := codelist.ParseFile(strings.NewReader(content))
			require.NoError(t, err)
			require.Equal(t, expectedList, list)
		})
	}
}

func TestParseFileReadsTheSheetThatHasTheHeader(t *testing.T) {
	t.Parallel()
	list, err := codelist.ParseFile(buildWorkbook(t, map[string][][]any{
		"Codes": {{"Title"}, {}, {"code", "display"}, {"00.01", "First, invented "}, {}, {"45.0", "Second"}, {"45.00", "Third"}},
	}))
	require.NoError(t, err)
	require.Equal(t, expectedList, list)
}

func TestParseFileRefusesTwoListsInOneWorkbook(t *testing.T) {
	t.Parallel()
	_, err := codelist.ParseFile(buildWorkbook(t, map[string][][]any{
		"Diagnoses":  {{"CODE", "DISPLAY"}, {"A00", "First"}},
		"Procedures": {{"CODE", "DISPLAY"}, {"00.01", "First"}},
	}))
	require.ErrorContains(t, err, "holds a second code list")
}

func TestParseFileRefusesCodesStoredAsNumbers(t *testing.T) {
	t.Parallel()
	_, err := codelist.ParseFile(buildWorkbook(t, map[string][][]any{"Codes": {{"CODE", "DISPLAY"}, {}, {0.01, "First"}}}))
	require.ErrorContains(t, err, `row 3: code "0.01"`)
	require.ErrorContains(t, err, "formatted as text")
}

func TestParseFileNamesTheCause(t *testing.T) {
	t.Parallel()
	const start = "CODE,DISPLAY\nA00,First\n\n"
	for name, testCase := range map[string]struct{ content, expected string }{
		"empty file":         {"", "header row that has the columns CODE and DISPLAY"},
		"no header":          {"A00,First", "header row that has the columns CODE and DISPLAY"},
		"no codes":           {"Title\nCODE,DISPLAY\n", "no code follows the header in row 2"},
		"damaged workbook":   {"PK\x03\x04 damaged", "open XLSX workbook"},
		"oversized file":     {strings.Repeat("x", 20<<20+1), "exceeds 20 MB"},
		"malformed code":     {start + "A1,Second", `row 4: code "A1" has neither the form`},
		"missing code":       {start + ",Second", "row 4: CODE is empty"},
		"missing title":      {start + "A01", `row 4: DISPLAY of code "A01" is empty`},
		"other system":       {start + "47.09,Second", `row 4: code "47.09" is not an ICD-10 code`},
		"repeated code":      {start + "a00,Second", `row 4: code "A00" repeats row 2`},
		"unquoted delimiter": {start + "A01,Second, invented", "row 4: has 3 columns, but the header has 2"},
		"unclosed quote":     {start + "A01,\"Second\nA02,Third", "row 4: extraneous or missing \""},
		"Latin-1 title":      {start + "A01,M\xe9ni\xe8re", "row 4: DISPLAY of code \"A01\" is not valid text"},
		"NUL in title":       {start + "A01,Sec\x00ond", "row 4: DISPLAY of code \"A01\" is not valid text"},
		"long title":         {start + "A01," + strings.Repeat("x", 301), "row 4: DISPLAY of code \"A01\" exceeds 300 characters"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := codelist.ParseFile(strings.NewReader(testCase.content))
			require.ErrorContains(t, err, testCase.expected)
		})
	}
}
