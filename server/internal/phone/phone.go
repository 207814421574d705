// Package phone reads phone numbers as people type and paste them.
package phone

import (
	"regexp"
	"strings"
	"unicode"

	"tourmile/server/internal/apierror"
)

const (
	minDigitCount = 5
	maxDigitCount = 15
	// subscriberDigitCount is how many final digits identify a number whatever its country or trunk prefix.
	subscriberDigitCount = 10
)

var (
	numberPattern   = regexp.MustCompile(`^[0-9+(). -]+$`)
	nonDigitPattern = regexp.MustCompile(`[^0-9]`)
)

// Normalize returns text in its stored form, or a 422 for the field "phone". Empty text stays empty.
func Normalize(text string) (string, error) {
	number, digits := parseNumber(text)
	if text != "" && (len(digits) < minDigitCount || len(digits) > maxDigitCount) {
		return "", apierror.NewFieldProblem("phone", "must be a phone number of %d to %d digits", minDigitCount, maxDigitCount)
	}
	return number, nil
}

// ExtractSubscriberDigits returns the last digits of text, or "" if text is not written like a phone number.
func ExtractSubscriberDigits(text string) string {
	_, digits := parseNumber(text)
	return digits[max(0, len(digits)-subscriberDigitCount):]
}

// parseNumber returns two empty strings if text is not written like a phone number.
func parseNumber(text string) (number, digits string) {
	number = strings.Map(convertToASCII, text)
	if !numberPattern.MatchString(number) {
		return "", ""
	}
	return number, nonDigitPattern.ReplaceAllString(number, "")
}

// convertToASCII maps Devanagari digits, and the spaces, dashes and direction marks of a pasted contact.
func convertToASCII(character rune) rune {
	switch {
	case character >= '०' && character <= '९':
		return '0' + character - '०'
	case unicode.IsSpace(character):
		return ' '
	case unicode.Is(unicode.Dash, character):
		return '-'
	case unicode.Is(unicode.Cf, character):
		return -1
	}
	return character
}
