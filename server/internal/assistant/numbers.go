package assistant

import (
	"regexp"
	"slices"
	"strings"
)

var (
	numberPattern = regexp.MustCompile(`[0-9]+(?:[.,][0-9]+)*`)
	// namePattern matches the clinical names whose digit is not a quantity.
	namePattern = regexp.MustCompile(`(?i)\b(?:(?:sp|sa|fi|pa?c?|c)?o2|hba1c)\b`)
)

// collectNumbers returns the set of the normalized numbers in input.
func collectNumbers(input string) map[string]bool {
	knownNumbers := map[string]bool{}
	for _, number := range listNumbers(input) {
		knownNumbers[normalizeNumber(number)] = true
	}
	return knownNumbers
}

// listNumbersToCheck returns the numbers of output, as written there, that are not among knownNumbers.
func listNumbersToCheck(output string, knownNumbers map[string]bool) []string {
	unknownNumbers := []string{}
	for _, number := range listNumbers(output) {
		if !knownNumbers[normalizeNumber(number)] && !slices.Contains(unknownNumbers, number) {
			unknownNumbers = append(unknownNumbers, number)
		}
	}
	return unknownNumbers
}

func listNumbers(text string) []string {
	return numberPattern.FindAllString(namePattern.ReplaceAllString(text, " "), -1)
}

// normalizeNumber equates 37,0 with 37.0 and 37. It keeps further zeros, because 1.000 is a thousand in Indonesian.
func normalizeNumber(number string) string {
	return strings.TrimSuffix(strings.ReplaceAll(number, ",", "."), ".0")
}
