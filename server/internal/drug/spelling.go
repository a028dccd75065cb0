// Package drug compares drug names across English and Indonesian spellings, and matches allergies to medicines.
package drug

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"selasar.id/server/internal/normalize"
)

// minTypoLength is the length from which two canonical words that differ by one letter count as the same word.
const minTypoLength = 8

var (
	letterRunPattern = regexp.MustCompile(`\pL+`)
	// spellingReplacer applies Indonesian orthography to an international name. Earlier pairs take precedence.
	spellingReplacer = strings.NewReplacer(
		"ph", "f", "th", "t", "ch", "k", "qu", "ku", "ce", "se", "ci", "si", "cy", "si", "c", "k", "x", "ks", "y", "i", "ae", "e",
	)
	// informalSpellings maps common misspellings, in canonical form, to the word that they stand for.
	informalSpellings = map[string]string{"amoksilin": "amoksisilin", "pinisilin": "penisilin"}
)

// Canonicalize returns the spelling that the English and Indonesian forms of a lower-case word share:
// both "amoxicillin" and "amoksisilin" give "amoksisilin".
func Canonicalize(word string) string {
	if strings.ContainsAny(word, "0123456789") {
		return word
	}
	canonical := string(slices.Compact([]rune(spellingReplacer.Replace(word))))
	if len(canonical) > len("ace") {
		return strings.TrimSuffix(canonical, "e")
	}
	return canonical
}

// splitWords returns the canonical words of text without its numbers: "Amoxicillin500mg" gives amoksisilin, mg.
func splitWords(text string) []string {
	words := letterRunPattern.FindAllString(strings.Join(normalize.Words(text), " "), -1)
	for index, word := range words {
		canonical := Canonicalize(word)
		words[index] = cmp.Or(informalSpellings[canonical], canonical)
	}
	return words
}

// isSameWord reports whether two canonical words are equal, allowing one wrong, missing or extra letter in long ones.
func isSameWord(a, b string) bool {
	if len(a) < len(b) {
		a, b = b, a
	}
	if len(a) < minTypoLength || len(a)-len(b) > 1 {
		return a == b
	}
	index := 0
	for index < len(b) && a[index] == b[index] {
		index++
	}
	if index == len(b) {
		return true
	}
	return a[index+1:] == b[index+1-(len(a)-len(b)):]
}
