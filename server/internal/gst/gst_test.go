package gst_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/gst"
)

func TestIsGSTIN(t *testing.T) {
	for gstin, expected := range map[string]bool{
		"27AAPFU0939F1ZV":  true,
		"29AAGCB7383J1Z4":  true,
		"22AAAAA0000A1Z5":  false,
		"27AAPFU0939F1Z":   false,
		"27AAPFU0939F1ZV0": false,
		"":                 false,
	} {
		assert.Equal(t, expected, gst.IsGSTIN(gstin), gstin)
	}
}

func TestIsStateCode(t *testing.T) {
	for code, expected := range map[string]bool{"01": true, "38": true, "97": true, "00": false, "39": false, "8": false} {
		assert.Equal(t, expected, gst.IsStateCode(code), code)
	}
}

func TestNormalizeGSTINAcceptsTypedInput(t *testing.T) {
	assert.Equal(t, "27AAPFU0939F1ZV", gst.NormalizeGSTIN(" 27 aapfu-0939f 1zv "))
}

func FuzzGSTINDetectsAnySingleCharacterError(f *testing.F) {
	f.Add("27AAPFU0939F1ZV", uint8(4), byte('Q'))
	f.Add("29AAGCB7383J1Z4", uint8(14), byte('5'))
	f.Add("२७\x00", uint8(0), byte(0xff))
	f.Fuzz(func(t *testing.T, text string, position uint8, replacement byte) {
		gstin := gst.NormalizeGSTIN(text)
		if !gst.IsGSTIN(gstin) {
			return
		}
		changed := []byte(gstin)
		changed[int(position)%len(changed)] = replacement
		assert.Equal(t, string(changed) == gstin, gst.IsGSTIN(string(changed)))
	})
}
