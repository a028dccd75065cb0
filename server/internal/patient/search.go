package patient

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/store"
)

const (
	maxMatchCount     = 20
	maxQueryWordCount = 6
	minTypoWordLength = 4
	maxTypoWordLength = 20
	minFragmentLength = 3
	// maxJoinedWordLength covers the words that are written both apart from and joined to the next: Nur, Sri, Tri, Dwi.
	maxJoinedWordLength = 3
	canonicalMuhammad   = "muhammad"
)

var muhammadVariants = []string{
	"m", "moh", "moch", "muh", "mhd", "muhamad", "muhammed", "mohamad", "mohammad", "mohammed", "mochamad", "mochammad", "muchamad",
}

// mrnLabelPattern matches the label that screens and documents print before a record number.
var mrnLabelPattern = regexp.MustCompile(`(?i)^\s*(?:no\.?\s*)?(?:rm|mrn):?`)

// spellingReplacer maps the pre-1972 Indonesian spelling to the current one: Soekarno, Djoko, Tjahjo, Achmad, Sjarif.
var spellingReplacer = strings.NewReplacer("oe", "u", "dj", "j", "tj", "c", "sj", "sy", "ch", "h", "kh", "h")

// getCanonicalWord returns the spelling that all variants of word share.
func getCanonicalWord(word string) string {
	if slices.Contains(muhammadVariants, word) {
		return canonicalMuhammad
	}
	return spellingReplacer.Replace(word)
}

// GetNameWords returns the distinct words under which name is indexed.
func GetNameWords(name string) []string {
	var words []string
	typedWords := normalize.Words(name)
	for index, word := range typedWords {
		words = append(words, word, getCanonicalWord(word))
		if len(word) <= maxJoinedWordLength && index+1 < len(typedWords) {
			words = append(words, word+typedWords[index+1])
		}
	}
	return removeDuplicates(words)
}

// getSearchName returns the letters and digits of name, which a fragment search matches.
func getSearchName(name string) string {
	return strings.Join(normalize.Words(name), "")
}

func indexName(ctx context.Context, queries *store.Queries, facilityID, patientID uuid.UUID, name string) error {
	words := GetNameWords(name)
	err := queries.InsertPatientNameWords(ctx, store.InsertPatientNameWordsParams{
		FacilityID: facilityID, PatientID: patientID, Words: words, NameWords: " " + strings.Join(words, " "),
	})
	if err != nil {
		return fmt.Errorf("index name of patient %s: %w", patientID, err)
	}
	return nil
}

// Search returns the best matches of text, which is a name, record number, national ID or insurance number.
// A merged record is replaced by the record that it was merged into.
func Search(ctx context.Context, queries *store.Queries, facilityID uuid.UUID, text string) ([]store.Patient, error) {
	ids, err := findIDs(ctx, queries, facilityID, text)
	if err != nil {
		return nil, fmt.Errorf("search patients: %w", err)
	}
	rows, err := queries.ListPatientsByID(ctx, store.ListPatientsByIDParams{FacilityID: facilityID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("list matching patients: %w", err)
	}
	slices.SortFunc(rows, func(a, b store.Patient) int { return slices.Index(ids, a.ID) - slices.Index(ids, b.ID) })

	matches := make([]store.Patient, 0, len(rows))
	for _, row := range rows {
		if row.MergedIntoID != nil {
			if row, err = queries.GetPatient(ctx, store.GetPatientParams{FacilityID: facilityID, ID: row.ID}); err != nil {
				return nil, fmt.Errorf("get surviving record: %w", err)
			}
		}
		if !slices.ContainsFunc(matches, func(match store.Patient) bool { return match.ID == row.ID }) {
			matches = append(matches, row)
		}
	}
	return matches, nil
}

// findIDs tries word prefixes in any order, then one typo, then a mid-word fragment.
func findIDs(ctx context.Context, queries *store.Queries, facilityID uuid.UUID, text string) ([]uuid.UUID, error) {
	if digits, isNumber := normalize.Digits(mrnLabelPattern.ReplaceAllString(text, "")); isNumber {
		return queries.SearchPatientsByNumber(ctx, store.SearchPatientsByNumberParams{
			FacilityID: facilityID, Digits: digits, Mrn: fmt.Sprintf("%06s", digits),
		})
	}
	words := normalize.Words(text)
	words = words[:min(len(words), maxQueryWordCount)]
	if len(words) == 0 {
		return nil, nil
	}

	if ids, err := findByPrefixes(ctx, queries, facilityID, listPrefixQueries(words)); err != nil || len(ids) > 0 {
		return ids, err
	}
	for index, word := range words {
		if len(word) < minTypoWordLength || len(word) > maxTypoWordLength {
			continue
		}
		ids, err := queries.SearchPatientsByWordVariants(ctx, store.SearchPatientsByWordVariantsParams{
			FacilityID: facilityID,
			Variants:   listSingleEdits(word),
			Patterns:   buildPrefixPatterns(store.ConvertRows(slices.Concat(words[:index], words[index+1:]), getCanonicalWord)),
		})
		if err != nil || len(ids) > 0 {
			return ids, err
		}
	}
	fragment := strings.Join(words, "")
	if len(fragment) < minFragmentLength {
		return nil, nil
	}
	return queries.SearchPatientsByFragment(ctx, store.SearchPatientsByFragmentParams{FacilityID: facilityID, Pattern: "%" + fragment + "%"})
}

// findByPrefixes returns the matches of each word list in alternatives, in that order.
func findByPrefixes(ctx context.Context, queries *store.Queries, facilityID uuid.UUID, alternatives [][]string) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	for _, prefixes := range alternatives {
		matchIDs, err := queries.SearchPatientsByPrefixes(ctx, store.SearchPatientsByPrefixesParams{
			FacilityID: facilityID, Prefixes: prefixes, Patterns: buildPrefixPatterns(prefixes),
		})
		if err != nil {
			return nil, err
		}
		if ids = removeDuplicates(append(ids, matchIDs...)); len(ids) >= maxMatchCount {
			return ids[:maxMatchCount], nil
		}
	}
	return ids, nil
}

// listPrefixQueries returns the alternative word lists of a prefix search: the words as typed, in canonical spelling,
// and with each pair of adjacent words joined.
func listPrefixQueries(words []string) [][]string {
	canonical := store.ConvertRows(words, getCanonicalWord)
	// A final word of one letter is the start of any name, so "m" is not expanded there.
	if last := len(words) - 1; len(words[last]) == 1 {
		canonical[last] = words[last]
	}
	alternatives := slices.CompactFunc([][]string{words, canonical}, slices.Equal)
	for index := range len(words) - 1 {
		alternatives = append(alternatives, slices.Concat(words[:index], []string{words[index] + words[index+1]}, words[index+2:]))
	}
	return alternatives
}

// buildPrefixPatterns returns LIKE patterns for name_words. Words hold only letters and digits, so none needs escaping.
func buildPrefixPatterns(words []string) []string {
	return store.ConvertRows(words, func(word string) string { return "% " + word + "%" })
}

// listSingleEdits returns the strings that are one deletion, transposition, substitution or insertion from word.
func listSingleEdits(word string) []string {
	var edits []string
	characters := []rune(word)
	for index := range len(characters) + 1 {
		head, tail := string(characters[:index]), characters[index:]
		if len(tail) > 0 {
			edits = append(edits, head+string(tail[1:]))
		}
		if len(tail) > 1 {
			edits = append(edits, head+string(tail[1])+string(tail[0])+string(tail[2:]))
		}
		for letter := 'a'; letter <= 'z'; letter++ {
			edits = append(edits, head+string(letter)+string(tail))
			if len(tail) > 0 {
				edits = append(edits, head+string(letter)+string(tail[1:]))
			}
		}
	}
	slices.Sort(edits)
	return slices.Compact(edits)
}

func removeDuplicates[Element comparable](elements []Element) []Element {
	var distinct []Element
	for _, element := range elements {
		if !slices.Contains(distinct, element) {
			distinct = append(distinct, element)
		}
	}
	return distinct
}
