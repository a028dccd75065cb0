// Package normalize converts input as people type it to its stored form.
package normalize

import (
	"fmt"
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"selasar.id/server/internal/apperr"
)

// Line trims text and collapses each run of white space to one space.
func Line(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// Optional trims text, and returns nil if it is nil or blank.
func Optional(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// Email returns the lower-case address in text, or a validation error for field.
func Email(field, text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", apperr.NewInvalidField(field, "invalidEmail", "must be an email address")
	}
	return email, nil
}

// Digits removes white space, dots, dashes and invisible formatting characters from text.
// isNumber reports whether at least one digit, and nothing else, remains.
func Digits(text string) (digits string, isNumber bool) {
	digits = strings.Map(func(character rune) rune {
		if character == '.' || unicode.In(character, unicode.White_Space, unicode.Pd, unicode.Cf) {
			return -1
		}
		return character
	}, text)
	return digits, digits != "" && strings.Trim(digits, "0123456789") == ""
}

// NationalID returns the 16 digits in text, nil if text is nil or blank, or a validation error for nationalId.
func NationalID(text *string) (*string, error) {
	return parseIdentifier("nationalId", text, 16)
}

// InsuranceNo returns the 13 digits in text, nil if text is nil or blank, or a validation error for insuranceNo.
func InsuranceNo(text *string) (*string, error) {
	return parseIdentifier("insuranceNo", text, 13)
}

func parseIdentifier(field string, text *string, digitCount int) (*string, error) {
	if Optional(text) == nil {
		return nil, nil
	}
	digits, isNumber := Digits(*text)
	if !isNumber || len(digits) != digitCount {
		return nil, apperr.NewInvalidField(field, fmt.Sprintf("digits%d", digitCount), fmt.Sprintf("must be %d digits", digitCount))
	}
	return &digits, nil
}

// Words returns the lower-case words of text without accents and apostrophes: "Nur'aini, S.Pd" gives nuraini, s, pd.
func Words(text string) []string {
	return strings.Fields(strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character) || strings.ContainsRune("'’‘`´ʼ", character):
			return -1
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFD.String(text)))
}
