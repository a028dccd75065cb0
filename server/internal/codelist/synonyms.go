package codelist

import (
	_ "embed"
	"encoding/csv"
	"slices"
	"strings"

	"selasar.id/server/api"
)

//go:embed synonyms.csv
var synonymsCSV string

// synonym holds the everyday names of one code.
type synonym struct {
	names map[api.Language]string
	// phrases holds each name and term in the form of query.phrase.
	phrases    []string
	searchText string
}

// synonymsByCode covers both systems, whose codes never coincide.
var synonymsByCode = mustParseSynonyms()

func mustParseSynonyms() map[string]*synonym {
	reader := csv.NewReader(strings.NewReader(synonymsCSV))
	reader.Comment = '#'
	records, err := reader.ReadAll()
	if err != nil {
		panic("parse synonyms.csv: " + err.Error())
	}
	synonyms := make(map[string]*synonym, len(records))
	for _, record := range records {
		code, english, indonesian, terms := record[0], record[1], record[2], record[3]
		parsed := &synonym{names: map[api.Language]string{api.LanguageEn: english, api.LanguageID: indonesian}}
		for term := range strings.SplitSeq(strings.TrimSuffix(english+";"+indonesian+";"+terms, ";"), ";") {
			parsed.phrases = append(parsed.phrases, parseQuery(term).phrase)
			parsed.searchText += buildSearchText(term)
		}
		synonyms[code] = parsed
	}
	return synonyms
}

// ListCodesNamed returns the codes of both systems that have text as a whole name or term: "DBD" gives A91.
func ListCodesNamed(text string) []string {
	phrase, codes := parseQuery(text).phrase, []string{}
	for code, synonym := range synonymsByCode {
		if slices.Contains(synonym.phrases, phrase) {
			codes = append(codes, code)
		}
	}
	return codes
}
