package fake

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

const (
	inventedSentence = "Paracetamol 650 mg if febrile."
	maxPointCount    = 5
	maxFactCount     = 4
)

var (
	sentenceEndPattern = regexp.MustCompile(`[.;](?:\s+|$)|\n`)
	summaryLinePattern = regexp.MustCompile(`(?m)^Visit (\d+), [\d-]+, (\w+): (.+)$`)

	fieldsByLabel = map[string]string{
		"Complaint": "subjective", "Subjective": "subjective",
		"Vital signs": "objective", "Objective": "objective",
		"Diagnoses": "assessment", "Assessment": "assessment",
		"Procedures": "plan", "Plan": "plan", "Care plan": "plan",
	}
	// A dictated sentence goes to the first field whose keywords it has, or else to subjective.
	dictationKeywords = []struct {
		field   string
		pattern *regexp.Regexp
	}{
		{"plan", regexp.MustCompile(`(?i)\b(continue|start|give|stop|repeat|review|refer|order|fluids|lactate|lanjut\w*|beri\w*|ulang\w*|kontrol|rujuk|cek)\b`)},
		{"assessment", regexp.MustCompile(`(?i)\b(likely|possible|probably|suspect\w*|impression|worsening|improving|curiga|kesan|kemungkinan)\b`)},
		{"objective", regexp.MustCompile(`(?i)\b(crackles|wheeze|tender\w*|oedema|exam\w*|abdomen|clear|ronki|mengi|edema|tekan)\b`)},
	}
)

func buildSoapAnswer(input string, mode AIMode) map[string]any {
	sentences := map[string][]string{}
	addSentence := func(field, text string) {
		characters := []rune(strings.TrimSpace(text))
		if len(characters) == 0 || mode == AIModeBlankAnswer {
			return
		}
		characters[0] = unicode.ToUpper(characters[0])
		sentences[field] = append(sentences[field], strings.TrimSuffix(string(characters), ".")+".")
	}

	fieldLines, dictation, _ := strings.Cut(input, "\nDictation: ")
	for line := range strings.Lines(fieldLines) {
		label, text, _ := strings.Cut(line, ": ")
		addSentence(fieldsByLabel[label], text)
	}
	for _, sentence := range sentenceEndPattern.Split(dictation, -1) {
		addSentence(classifySentence(sentence), sentence)
	}
	if mode == AIModeInventedNumber {
		addSentence("plan", inventedSentence)
	}

	answer := map[string]any{}
	for _, field := range []string{"subjective", "objective", "assessment", "plan"} {
		answer[field] = strings.Join(sentences[field], " ")
	}
	return answer
}

func classifySentence(sentence string) string {
	for _, keywords := range dictationKeywords {
		if keywords.pattern.MatchString(sentence) {
			return keywords.field
		}
	}
	return "subjective"
}

// buildSummaryAnswer returns one point for each of the first visits: its diagnoses, procedures and result values
// that no earlier point has, up to maxFactCount.
func buildSummaryAnswer(input string, mode AIMode) map[string]any {
	var visitNumbers []int
	factsByVisit, seenFacts := map[int][]string{}, map[string]bool{}
	for _, match := range summaryLinePattern.FindAllStringSubmatch(input, -1) {
		visitNumber, _ := strconv.Atoi(match[1]) // The pattern admits digits only.
		kind, lines := match[2], strings.Split(match[3], " | ")
		fact, facts := lines[0], factsByVisit[visitNumber]
		if kind == "result" {
			fact = strings.TrimSuffix(lines[min(1, len(lines)-1)], ".")
		}
		isRoutine := !slices.Contains([]string{"diagnosis", "procedure", "result"}, kind)
		if seenFacts[fact] || len(facts) == maxFactCount || isRoutine && len(visitNumbers) > 0 {
			continue
		}
		if facts == nil {
			visitNumbers = append(visitNumbers, visitNumber)
		}
		factsByVisit[visitNumber], seenFacts[fact] = append(facts, fact), true
	}

	points := []map[string]any{}
	for _, visitNumber := range visitNumbers[:min(len(visitNumbers), maxPointCount)] {
		points = append(points, map[string]any{"visit": visitNumber, "text": strings.Join(factsByVisit[visitNumber], "; ") + "."})
	}
	switch mode {
	case AIModeBlankAnswer:
		points = points[:0]
	case AIModeInventedNumber:
		points = append(points, map[string]any{"visit": 1, "text": inventedSentence})
	case AIModeUnknownVisit:
		points = append(points, map[string]any{"visit": 999, "text": inventedSentence})
	}
	return map[string]any{"points": points}
}
