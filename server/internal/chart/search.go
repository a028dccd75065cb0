package chart

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/codelist"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/store"
)

const (
	matchPageSize   = 30
	maxExcerptLines = 3
	// The lengths count characters. An excerpt line starts excerptLeadLength before its first match.
	maxExcerptLineLength = 140
	excerptLeadLength    = 40
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// SearchRecord returns one page of a patient's entries that contain every word of params.Search, newest first.
// A synonym such as "DBD" also finds the entries with its code. The audit entry does not hold the search term.
func (s *Service) SearchRecord(ctx context.Context, actor access.Actor, patientID uuid.UUID, params api.SearchPatientRecordParams) (api.RecordMatchList, error) {
	position, err := cursor.Decode(params.Cursor, cursor.Latest)
	if err != nil {
		return api.RecordMatchList{}, err
	}
	queries := store.New(s.pool)
	patientRow, err := queries.GetPatient(ctx, store.GetPatientParams{FacilityID: actor.FacilityID, ID: patientID})
	if err != nil {
		return api.RecordMatchList{}, fmt.Errorf("get patient %s: %w", patientID, err)
	}

	words := store.ConvertRows(strings.Fields(foldText(params.Search)), func(word string) string {
		return cmp.Or(strings.TrimRight(word, "."), word)
	})
	rows, err := queries.SearchRecordEntries(ctx, store.SearchRecordEntriesParams{
		FacilityID: actor.FacilityID, PatientID: patientRow.ID, ReaderID: actor.UserID,
		Patterns:   store.ConvertRows(words, func(word string) string { return "%" + likeEscaper.Replace(word) + "%" }),
		Codes:      codelist.ListCodesNamed(params.Search),
		BeforeTime: position.Time, BeforeID: position.ID, RowLimit: matchPageSize + 1,
	})
	if err != nil {
		return api.RecordMatchList{}, fmt.Errorf("search record of patient %s: %w", patientRow.ID, err)
	}
	rows, nextCursor := cursor.CutPage(rows, matchPageSize, func(row store.SearchRecordEntriesRow) cursor.Position {
		return cursor.Position{Time: row.At, ID: row.ID}
	})
	items := store.ConvertRows(rows, func(row store.SearchRecordEntriesRow) api.RecordMatch {
		return api.RecordMatch{
			ID: row.ID, VisitID: row.VisitID, UnitName: row.UnitName, Kind: api.RecordEntryKind(row.Kind), At: row.At,
			Status: (*api.RecordEntryStatus)(normalize.Optional(&row.ExceptionStatus)),
			Code:   normalize.Optional(&row.Code), Title: normalize.Optional(&row.Title), Excerpt: buildExcerpt(row.Body, words),
		}
	})
	return api.RecordMatchList{Items: items, NextCursor: nextCursor},
		audit.Record(ctx, queries, actor, audit.Entry{Action: "chart.search", ResourceID: patientRow.ID, PatientID: &patientRow.ID, At: s.now()})
}

// foldText lowers letter case and turns commas into points. It keeps the number of characters.
func foldText(text string) string {
	return strings.Map(unicode.ToLower, strings.ReplaceAll(text, ",", "."))
}

// buildExcerpt returns the first lines of body that contain one of words, or its first lines if none does.
func buildExcerpt(body string, words []string) []string {
	lines := slices.DeleteFunc(store.ConvertRows(strings.Split(body, "\n"), normalize.Line), func(line string) bool { return line == "" })
	if matchingLines := slices.DeleteFunc(slices.Clone(lines), func(line string) bool { return findFirstWord(line, words) < 0 }); len(matchingLines) > 0 {
		lines = matchingLines
	}
	return store.ConvertRows(lines[:min(len(lines), maxExcerptLines)], func(line string) string {
		return clipLine(line, findFirstWord(line, words))
	})
}

// findFirstWord returns the character offset in line of the first of words that it contains, or -1.
func findFirstWord(line string, words []string) int {
	folded := foldText(line)
	for _, word := range words {
		if before, _, isFound := strings.Cut(folded, word); isFound {
			return len([]rune(before))
		}
	}
	return -1
}

// clipLine shortens line to the part around matchOffset, and marks each removed end with an ellipsis.
func clipLine(line string, matchOffset int) string {
	characters := []rune(line)
	start := max(0, min(matchOffset-excerptLeadLength, len(characters)-maxExcerptLineLength))
	end := min(len(characters), start+maxExcerptLineLength)
	// The ends move outwards to a space, so that no number loses digits.
	for start > 0 && characters[start-1] != ' ' {
		start--
	}
	for end < len(characters) && characters[end] != ' ' {
		end++
	}
	clipped := string(characters[start:end])
	if start > 0 {
		clipped = "… " + clipped
	}
	if end < len(characters) {
		clipped += " …"
	}
	return clipped
}
