// Package labvalue interprets a result's value and reference range as lab staff type them.
// The app has a twin, mobile/src/lib/labValue.js, for live flags. Both are tested with testdata/cases.json.
package labvalue

import (
	"errors"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"selasar.id/server/api"
)

// Errors for text that could be misread.
var (
	ErrInvalidRange    = errors.New("must be an interval such as 12,0-16,0, a limit such as <14, or text without digits")
	ErrInvalidNumber   = errors.New("must be a number, a limit, an interval or text without digits if range is numeric")
	ErrAmbiguousNumber = errors.New("has a separator that may mark thousands or decimals")
)

// Interpretation holds what follows from a value and its range. Each field is nil if it does not apply.
type Interpretation struct {
	Flag *api.ResultFlag
	// Number is set only for a plain number, so that "<10" is never graphed.
	Number              *float64
	RangeLow, RangeHigh *float64
}

// A number is a titre (1/80), or digits with separators.
const numberPattern = `(1[/:]\d+|[+-]?\d+(?:[.,]\d+)*)`

var (
	singlePattern   = regexp.MustCompile(`^(<=|>=|<|>)?` + numberPattern + `$`)
	intervalPattern = regexp.MustCompile(`^` + numberPattern + `(?:-|s/d|to)` + numberPattern + `$`)
	// ambiguousPattern matches 12.500, which is twelve thousand five hundred in Indonesian and 12.5 in English.
	ambiguousPattern = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}[.,]\d{3}$`)
	groupedPattern   = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}(?:(?:\.\d{3}){2,}|(?:,\d{3}){2,})$`)
	// splitNumberPattern matches "12 5", which may lack its decimal separator.
	splitNumberPattern = regexp.MustCompile(`\d\s+\d`)

	symbolReplacer    = strings.NewReplacer("–", "-", "—", "-", "−", "-", "≤", "<=", "≥", ">=")
	separatorRemover  = strings.NewReplacer(".", "", ",", "")
	negativeSpellings = []string{"negative", "negatif", "neg", "-", "(-)", "nonreactive", "non-reactive", "nonreaktif", "non-reaktif"}
)

// expression is a number, a limit or an interval whose numbers are still text.
type expression struct {
	comparator string
	numbers    []string
}

type interval struct {
	low, high                 float64
	excludesLow, excludesHigh bool
}

// CheckRange returns ErrInvalidRange if Interpret would refuse rangeText.
func CheckRange(rangeText string) error {
	_, err := Interpret("", rangeText)
	return err
}

// Interpret compares valueText with rangeText. A limit or an interval is flagged only if all of it is out of range.
func Interpret(valueText, rangeText string) (Interpretation, error) {
	value, isNumericValue := parseExpression(valueText)
	if !containsDigit(rangeText) {
		return interpretWithoutNumericRange(valueText, rangeText, value), nil
	}
	reference, isNumericRange := parseExpression(rangeText)
	hasThousands := reference.hasThousandsSeparators()
	referenceInterval, isValid := reference.toInterval(hasThousands)
	if !isNumericRange || !isValid {
		return Interpretation{}, ErrInvalidRange
	}
	result := Interpretation{RangeLow: getFinite(referenceInterval.low), RangeHigh: getFinite(referenceInterval.high)}
	if !containsDigit(valueText) {
		return result, nil
	}

	// The range tells how to read an ambiguous value: as a decimal beside decimals, as thousands beside thousands.
	hasDecimals := !hasThousands && slices.ContainsFunc(reference.numbers, isDecimal)
	isLarge := slices.ContainsFunc([]*float64{result.RangeLow, result.RangeHigh}, func(limit *float64) bool { return limit != nil && *limit >= 1000 })
	if value.isAmbiguous() && !hasDecimals && !isLarge {
		return Interpretation{}, ErrAmbiguousNumber
	}
	valueInterval, isValid := value.toInterval(!hasDecimals)
	if !isNumericValue || !isValid {
		return Interpretation{}, ErrInvalidNumber
	}
	if value.isPlainNumber() {
		result.Number = &valueInterval.low
	}
	switch {
	case valueInterval.isBelow(referenceInterval):
		result.Flag = new(api.ResultFlagLow)
	case referenceInterval.isBelow(valueInterval):
		result.Flag = new(api.ResultFlagHigh)
	}
	return result, nil
}

func interpretWithoutNumericRange(valueText, rangeText string, value expression) Interpretation {
	var result Interpretation
	if valueInterval, isValid := value.toInterval(false); isValid && value.isPlainNumber() && !value.isAmbiguous() {
		result.Number = &valueInterval.low
	}
	actual, expected := compactText(valueText), compactText(rangeText)
	isNegative := slices.Contains(negativeSpellings, actual) || actual == "0"
	// A lone dash in the range column means that there is no range.
	if expected != "" && expected != "-" && actual != expected && (!isNegative || !slices.Contains(negativeSpellings, expected)) {
		result.Flag = new(api.ResultFlagAbnormal)
	}
	return result
}

func compactText(text string) string {
	return symbolReplacer.Replace(strings.ToLower(strings.Join(strings.Fields(text), "")))
}

func containsDigit(text string) bool {
	return strings.ContainsAny(text, "0123456789")
}

func parseExpression(text string) (expression, bool) {
	if splitNumberPattern.MatchString(text) {
		return expression{}, false
	}
	compact := compactText(text)
	if match := singlePattern.FindStringSubmatch(compact); match != nil {
		return expression{comparator: match[1], numbers: match[2:]}, true
	}
	if match := intervalPattern.FindStringSubmatch(compact); match != nil {
		return expression{numbers: match[1:]}, true
	}
	return expression{}, false
}

func isTitre(number string) bool {
	return strings.ContainsAny(number, "/:")
}

func isDecimal(number string) bool {
	return strings.ContainsAny(number, ".,") && !groupedPattern.MatchString(number)
}

func (e expression) isAmbiguous() bool {
	return slices.ContainsFunc(e.numbers, ambiguousPattern.MatchString)
}

func (e expression) isPlainNumber() bool {
	return e.comparator == "" && len(e.numbers) == 1 && !isTitre(e.numbers[0])
}

// hasThousandsSeparators tells the range 4.000-10.500 from 1.000-1.030: every limit with a separator is a round hundred.
func (e expression) hasThousandsSeparators() bool {
	return e.isAmbiguous() && !slices.ContainsFunc(e.numbers, func(number string) bool {
		return isDecimal(number) && (!ambiguousPattern.MatchString(number) || !strings.HasSuffix(number, "00"))
	})
}

// toInterval converts the numbers. ambiguousIsThousands selects the reading of those that match ambiguousPattern.
func (e expression) toInterval(ambiguousIsThousands bool) (interval, bool) {
	if len(e.numbers) == 0 {
		return interval{}, false
	}
	first, firstError := parseNumber(e.numbers[0], ambiguousIsThousands)
	last, lastError := parseNumber(e.numbers[len(e.numbers)-1], ambiguousIsThousands)
	result := interval{low: first, high: last}
	switch e.comparator {
	case "<", "<=":
		result.low, result.excludesHigh = math.Inf(-1), e.comparator == "<"
	case ">", ">=":
		result.high, result.excludesLow = math.Inf(1), e.comparator == ">"
	}
	return result, firstError == nil && lastError == nil && first <= last
}

func parseNumber(number string, ambiguousIsThousands bool) (float64, error) {
	switch {
	case isTitre(number):
		number = number[2:]
	case groupedPattern.MatchString(number) || (ambiguousIsThousands && ambiguousPattern.MatchString(number)):
		number = separatorRemover.Replace(number)
	}
	return strconv.ParseFloat(strings.ReplaceAll(number, ",", "."), 64)
}

func (i interval) isBelow(other interval) bool {
	return i.high < other.low || (i.high == other.low && (i.excludesHigh || other.excludesLow))
}

func getFinite(number float64) *float64 {
	if math.IsInf(number, 0) {
		return nil
	}
	return &number
}
