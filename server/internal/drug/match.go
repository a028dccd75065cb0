package drug

import (
	"slices"
	"strings"

	"selasar.id/server/api"
)

const (
	minIngredientLength = 3
	maxTermWordCount    = 3
)

var (
	ignoredWords   = splitWords(nonIngredientWords)
	termsByClassID = buildClassTerms()
)

func buildClassTerms() map[string][]string {
	terms := map[string][]string{}
	for _, class := range classes {
		for term := range strings.SplitSeq(class.terms, ",") {
			terms[class.id] = append(terms[class.id], strings.Join(splitWords(term), ""))
		}
	}
	return terms
}

// MatchAllergy reports whether an allergy to substance calls for a warning on medicine, and the closest relation.
// medicine holds the medicine's name and all of its ingredients. Only whole words match.
func MatchAllergy(substance, medicine string) (match api.AllergyMatch, isMatch bool) {
	allergyWords, medicineWords := splitWords(substance), splitWords(medicine)
	for _, word := range allergyWords {
		if len(word) >= minIngredientLength && !slices.Contains(ignoredWords, word) && containsWord(medicineWords, word) {
			return api.AllergyMatchIngredient, true
		}
	}
	medicineClasses := findClasses(medicineWords)
	for _, allergyClass := range findClasses(allergyWords) {
		for _, medicineClass := range medicineClasses {
			if allergyClass.id == medicineClass.id {
				return api.AllergyMatchSameClass, true
			}
			if slices.Contains(allergyClass.relatedClassIDs, medicineClass.id) || slices.Contains(medicineClass.relatedClassIDs, allergyClass.id) {
				match, isMatch = api.AllergyMatchCrossReactivity, true
			}
		}
	}
	return match, isMatch
}

// findClasses returns the classes that words name. Adjacent words are also tried joined, so that "beta laktam",
// "beta-lactam" and "betalaktam" are equal.
func findClasses(words []string) []drugClass {
	var phrases []string
	for start := range words {
		for end := start + 1; end <= min(start+maxTermWordCount, len(words)); end++ {
			phrases = append(phrases, strings.Join(words[start:end], ""))
		}
	}
	var matches []drugClass
	for _, class := range classes {
		if slices.ContainsFunc(termsByClassID[class.id], func(term string) bool { return containsWord(phrases, term) }) {
			matches = append(matches, class)
		}
	}
	return matches
}

func containsWord(words []string, target string) bool {
	return slices.ContainsFunc(words, func(word string) bool { return isSameWord(word, target) })
}
