package codelist

import (
	"regexp"
	"strings"

	"selasar.id/server/internal/normalize"
)

// minRespelledLength keeps short words such as "toe" and "four" as they are.
const minRespelledLength = 5

var (
	separatedCodePattern = regexp.MustCompile(`\b([A-Za-z]?[0-9]{2})[.,\s]([0-9]{1,3})\b`)
	americanSpeller      = strings.NewReplacer("ae", "e", "oe", "e", "our", "or")
)

// listQueryWords returns the lower-case words of text in American spelling. A code is one word: "E11.9" gives e119.
func listQueryWords(text string) []string {
	words := normalize.Words(separatedCodePattern.ReplaceAllString(text, "$1$2"))
	for index, word := range words {
		if len(word) >= minRespelledLength {
			words[index] = americanSpeller.Replace(word)
		}
	}
	return words
}

// buildSearchText returns the words of text, each after a space. A British word appears in both spellings,
// so that each of its prefixes matches while the user types.
func buildSearchText(text string) string {
	searchText := " " + strings.Join(listQueryWords(text), " ")
	for _, word := range normalize.Words(text) {
		if americanSpeller.Replace(word) != word {
			searchText += " " + word
		}
	}
	return searchText
}

// query is a parsed search term.
type query struct {
	// phrase holds the words, separated by spaces.
	phrase string
	// prefixes holds each word after a space, the form in which it starts a word of a search text.
	prefixes []string
}

func parseQuery(text string) query {
	words := listQueryWords(text)
	parsed := query{phrase: strings.Join(words, " ")}
	for _, word := range words {
		parsed.prefixes = append(parsed.prefixes, " "+word)
	}
	return parsed
}

// matches reports whether every word of q, in any order, starts a word of searchText.
func (q query) matches(searchText string) bool {
	for _, prefix := range q.prefixes {
		if !strings.Contains(searchText, prefix) {
			return false
		}
	}
	return true
}
