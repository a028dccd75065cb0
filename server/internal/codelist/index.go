package codelist

import (
	"maps"
	"slices"
	"strings"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
)

const maxMatchCount = 30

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
}

func buildIndex(system api.CodeSystem, revision int, rows []store.ListActiveCodesRow) *index {
	built := &index{revision: revision}
	for _, row := range rows {
		built.entries = append(built.entries, buildIndexEntry(row.Code, row.Title))
	}
	if revision == 0 {
		for _, code := range slices.Sorted(maps.Keys(synonymsByCode)) {
			if findSystem(code) == system {
				built.entries = append(built.entries, buildIndexEntry(code, ""))
			}
		}
	}
	return built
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
	if q.phrase != "" {
		for _, entry := range x.entries {
			if !q.matches(entry.searchText) {
				continue
			}
			if rank := getRank(entry, q); len(matchesByRank[rank]) < maxMatchCount && !containsCode(recentEntries, entry.code) {
				matchesByRank[rank] = append(matchesByRank[rank], entry)
			}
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
