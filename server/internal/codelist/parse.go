package codelist

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode"
	"unicode/utf8"

	"selasar.id/server/api"
	"selasar.id/server/internal/normalize"
)

const (
	maxFileBytes = 20 << 20
	// maxTitleLength is the limit of a diagnosis or procedure text in openapi.yaml.
	maxTitleLength = 300
	textColumnHint = "a spreadsheet changes codes such as 00.10 unless the CODE column is formatted as text"
)

// List is one complete edition of a code system.
type List struct {
	System  api.CodeSystem
	Entries []Entry
}

// Entry is a code and its title. A code is a string: 45.0 and 45.00 differ.
type Entry struct {
	Code  string
	Title string
}

// ParseFile reads the ministry's XLSX or CSV file. The form of its first code determines the system.
// The error of an invalid file names the first invalid row.
func ParseFile(file io.Reader) (List, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxFileBytes+1))
	if err != nil {
		return List{}, err
	}
	if len(content) > maxFileBytes {
		return List{}, fmt.Errorf("the file exceeds %d MB", maxFileBytes>>20)
	}
	rows, err := readTable(content)
	if err != nil {
		return List{}, err
	}

	var list List
	header, rowNumberByCode := rows[0], map[string]int{}
	for _, row := range rows[1:] {
		if row.countColumns() == 0 || row.isHeader() {
			continue
		}
		entry, err := parseEntry(header, row)
		if err != nil {
			return List{}, fmt.Errorf("row %d: %w", row.number, err)
		}
		if list.System == "" {
			list.System = findSystem(entry.Code)
		}
		if findSystem(entry.Code) != list.System {
			return List{}, fmt.Errorf("row %d: code %q is not an %s code, as the rows above are", row.number, entry.Code, GetSystemName(list.System))
		}
		if earlierRowNumber, exists := rowNumberByCode[entry.Code]; exists {
			return List{}, fmt.Errorf("row %d: code %q repeats row %d%s", row.number, entry.Code, earlierRowNumber, buildHint(entry.Code))
		}
		rowNumberByCode[entry.Code] = row.number
		list.Entries = append(list.Entries, entry)
	}
	if len(list.Entries) == 0 {
		return List{}, fmt.Errorf("no code follows the header in row %d", header.number)
	}
	return list, nil
}

func parseEntry(header, row tableRow) (Entry, error) {
	entry := Entry{
		Code:  strings.ToUpper(strings.TrimSpace(row.getCell(header.findColumn(codeHeading)))),
		Title: normalize.Line(row.getCell(header.findColumn(titleHeading))),
	}
	switch {
	case entry.Code == "":
		return Entry{}, errors.New("CODE is empty")
	case findSystem(entry.Code) == "":
		return Entry{}, fmt.Errorf("code %.40q has neither the form A01.0 (ICD-10) nor 47.09 (ICD-9-CM)%s", entry.Code, buildHint(entry.Code))
	case row.countColumns() > header.countColumns():
		return Entry{}, fmt.Errorf("has %d columns, but the header has %d; quote a title that contains the delimiter", row.countColumns(), header.countColumns())
	case entry.Title == "":
		return Entry{}, fmt.Errorf("DISPLAY of code %q is empty", entry.Code)
	case strings.ContainsRune(entry.Title, utf8.RuneError) || strings.ContainsFunc(entry.Title, unicode.IsControl):
		return Entry{}, fmt.Errorf("DISPLAY of code %q is not valid text; save the file as XLSX or CSV UTF-8", entry.Code)
	case utf8.RuneCountInString(entry.Title) > maxTitleLength:
		return Entry{}, fmt.Errorf("DISPLAY of code %q exceeds %d characters", entry.Code, maxTitleLength)
	}
	return entry, nil
}

// buildHint returns textColumnHint as a suffix if a spreadsheet could have read code as a number.
func buildHint(code string) string {
	if strings.Trim(code, "0123456789.,") != "" {
		return ""
	}
	return " (" + textColumnHint + ")"
}
