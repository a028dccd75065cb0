package codelist

import (
	"maps"
	"slices"
	"strings"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
)

const (
	maxMatchCount = 30
	maxKeyBytes   = 3
)

// The ranks of a match, best first.
const (
	rankExactCode = iota
	rankRecent
	rankExactSynonym
	rankHasSynonym
	rankTitleStart
	rankOther
	rankCount
)

type indexEntry struct {
	code string
	// title is empty for a code that only the synonym table knows.
	title string
	// synonym is nil for most codes.
	synonym *synonym
	// searchText starts with the code's word, followed by the title's words.
	searchText string
}

// index holds the searchable codes of one system, in code order. It never changes once built.
type index struct {
	// revision is 0 if the system was never imported. The entries then come from the synonym table.
	revision int
	entries  []indexEntry
	// positionsByKey maps the first 1 to maxKeyBytes bytes of each word to the ascending positions of its entries.
	positionsByKey map[string][]int32
}

func buildIndex(system api.CodeSystem, revision int, rows []store.ListActiveCodesRow) *index {
	built := &index{revision: revision, positionsByKey: map[string][]int32{}}
	for _, row := range rows {
		built.addEntry(buildIndexEntry(row.Code, row.Title))
	}
	if revision == 0 {
		for _, code := range slices.Sorted(maps.Keys(synonymsByCode)) {
			if findSystem(code) == system {
				built.addEntry(buildIndexEntry(code, ""))
			}
		}
	}
	return built
}

func (x *index) addEntry(entry indexEntry) {
	position := int32(len(x.entries))
	x.entries = append(x.entries, entry)
	for word := range strings.FieldsSeq(entry.searchText) {
		for length := range min(len(word), maxKeyBytes) {
			key := word[:length+1]
			if positions := x.positionsByKey[key]; len(positions) == 0 || positions[len(positions)-1] != position {
				x.positionsByKey[key] = append(positions, position)
			}
		}
	}
}

// listCandidates returns the positions of the entries that may match the most selective word of q.
func (x *index) listCandidates(q query) []int32 {
	var candidates []int32
	for wordIndex, word := range strings.Fields(q.phrase) {
		if positions := x.positionsByKey[word[:min(len(word), maxKeyBytes)]]; wordIndex == 0 || len(positions) < len(candidates) {
			candidates = positions
		}
	}
	return candidates
}

func buildIndexEntry(code, title string) indexEntry {
	entry := indexEntry{code: code, title: title, synonym: synonymsByCode[code], searchText: buildSearchText(code) + buildSearchText(title)}
	if entry.synonym != nil {
		entry.searchText += entry.synonym.searchText
	}
	return entry
}

// listRecentEntries returns one entry for each code of rows. An imported list excludes the codes that it lacks.
// Without one, a code that the author typed keeps the author's text.
func (x *index) listRecentEntries(rows []store.ListRecentCodesRow) []indexEntry {
	var entries []indexEntry
	for _, row := range rows {
		if containsCode(entries, row.Code) {
			continue
		}
		position, isListed := slices.BinarySearchFunc(x.entries, row.Code, func(entry indexEntry, code string) int { return strings.Compare(entry.code, code) })
		if isListed {
			entries = append(entries, x.entries[position])
		} else if x.revision == 0 {
			entries = append(entries, buildIndexEntry(row.Code, row.Text))
		}
	}
	return entries
}

// search returns the best matches of q. An empty query matches recentEntries only.
func (x *index) search(q query, recentEntries []indexEntry) []indexEntry {
	var matchesByRank [rankCount][]indexEntry
	for _, entry := range recentEntries {
		if q.matches(entry.searchText) {
			rank := min(getRank(entry, q), rankRecent)
			matchesByRank[rank] = append(matchesByRank[rank], entry)
		}
	}
	for _, position := range x.listCandidates(q) {
		entry := x.entries[position]
		rank := getRank(entry, q)
		if len(matchesByRank[rank]) < maxMatchCount && q.matches(entry.searchText) && !containsCode(recentEntries, entry.code) {
			matchesByRank[rank] = append(matchesByRank[rank], entry)
		}
	}
	matches := slices.Concat(matchesByRank[:]...)
	return matches[:min(len(matches), maxMatchCount)]
}

func getRank(entry indexEntry, q query) int {
	codeWord, titleWords, _ := strings.Cut(entry.searchText[1:], " ")
	switch {
	case codeWord == q.phrase:
		return rankExactCode
	case entry.synonym != nil && slices.Contains(entry.synonym.phrases, q.phrase):
		return rankExactSynonym
	case entry.synonym != nil:
		return rankHasSynonym
	case strings.HasPrefix(titleWords, q.phrase):
		return rankTitleStart
	default:
		return rankOther
	}
}

func containsCode(entries []indexEntry, code string) bool {
	return slices.ContainsFunc(entries, func(entry indexEntry) bool { return entry.code == code })
}
