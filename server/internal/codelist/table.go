package codelist

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	codeHeading  = "CODE"
	titleHeading = "DISPLAY"
	// maxUnzippedBytes is about 20 times the size of the ICD-10 workbook's contents.
	maxUnzippedBytes = 100 << 20
)

var (
	zipSignature = []byte("PK\x03\x04")
	errNoHeader  = errors.New("expected an XLSX or CSV file with a header row that has the columns CODE and DISPLAY")

	// Excel for Mac ends rows with a lone CR, which encoding/csv does not accept.
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

type tableRow struct {
	// number counts from 1, as a spreadsheet or a text editor shows it.
	number int
	cells  []string
}

func (r tableRow) findColumn(heading string) int {
	return slices.IndexFunc(r.cells, func(cell string) bool { return strings.EqualFold(strings.TrimSpace(cell), heading) })
}

func (r tableRow) isHeader() bool {
	return r.findColumn(codeHeading) >= 0 && r.findColumn(titleHeading) >= 0
}

func (r tableRow) getCell(column int) string {
	if column >= len(r.cells) {
		return ""
	}
	return r.cells[column]
}

// countColumns returns the number of cells up to the last one that is not blank.
func (r tableRow) countColumns() int {
	for column, cell := range slices.Backward(r.cells) {
		if strings.TrimSpace(cell) != "" {
			return column + 1
		}
	}
	return 0
}

// readTable returns the header row of an XLSX or CSV file, followed by the rows below it.
func readTable(content []byte) ([]tableRow, error) {
	if bytes.HasPrefix(content, zipSignature) {
		return readWorkbook(content)
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return nil, fmt.Errorf("decode text: %w", err)
	}
	for _, delimiter := range ",;\t" {
		if rows, err := readCSV(newlineReplacer.Replace(string(text)), delimiter); err != nil || len(rows) > 0 {
			return rows, err
		}
	}
	return nil, errNoHeader
}

// readCSV returns no rows if delimiter yields no header row.
func readCSV(text string, delimiter rune) ([]tableRow, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord = delimiter, -1
	var rows []tableRow
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			if len(rows) == 0 {
				continue // A title above the header need not be valid CSV.
			}
			return nil, fmt.Errorf("row %d: %w", parseError.StartLine, parseError.Err)
		}
		line, _ := reader.FieldPos(0)
		if row := (tableRow{number: line, cells: cells}); len(rows) > 0 || row.isHeader() {
			rows = append(rows, row)
		}
	}
}

func readWorkbook(content []byte) ([]tableRow, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, fmt.Errorf("open XLSX workbook: %w", err)
	}
	defer workbook.Close()

	var table []tableRow
	for _, sheet := range workbook.GetSheetList() {
		sheetRows, err := workbook.GetRows(sheet)
		if err != nil {
			return nil, fmt.Errorf("read sheet %q: %w", sheet, err)
		}
		rows := make([]tableRow, len(sheetRows))
		for index, cells := range sheetRows {
			rows[index] = tableRow{number: index + 1, cells: cells}
		}
		headerIndex := slices.IndexFunc(rows, tableRow.isHeader)
		if headerIndex < 0 {
			continue
		}
		if table != nil {
			return nil, fmt.Errorf("sheet %q holds a second code list; save each list as its own file", sheet)
		}
		table = rows[headerIndex:]
	}
	if table == nil {
		return nil, errNoHeader
	}
	return table, nil
}
