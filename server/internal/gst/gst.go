// Package gst validates the identifiers of India's Goods and Services Tax.
package gst

import (
	"regexp"
	"strings"
)

// Currency is the only currency for which GST and UPI apply.
const Currency = "INR"

const checkAlphabet = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ"

var (
	// 01 to 38 are the states and union territories, and 97 is Other Territory.
	stateCodePattern = regexp.MustCompile(`^(0[1-9]|[12][0-9]|3[0-8]|97)$`)
	gstinPattern     = regexp.MustCompile(`^[0-9]{2}[0-9A-Z]{13}$`)
)

// IsStateCode reports whether code is a two-digit GST state code.
func IsStateCode(code string) bool {
	return stateCodePattern.MatchString(code)
}

// NormalizeGSTIN returns text in upper case, without spaces and hyphens.
func NormalizeGSTIN(text string) string {
	return strings.ToUpper(strings.Join(strings.Fields(strings.ReplaceAll(text, "-", " ")), ""))
}

// IsGSTIN reports whether gstin, already normalized, has 15 characters, a state code and the right check character.
func IsGSTIN(gstin string) bool {
	return gstinPattern.MatchString(gstin) &&
		IsStateCode(GetStateCode(gstin)) &&
		gstin[len(gstin)-1] == calculateCheckCharacter(gstin[:len(gstin)-1])
}

// GetStateCode returns the state code of a valid GSTIN.
func GetStateCode(gstin string) string {
	return gstin[:2]
}

// calculateCheckCharacter implements Luhn mod 36.
func calculateCheckCharacter(body string) byte {
	const base = len(checkAlphabet)
	sum := 0
	for index, character := range body {
		product := strings.IndexRune(checkAlphabet, character) * (1 + index%2)
		sum += product/base + product%base
	}
	return checkAlphabet[(base-sum%base)%base]
}
