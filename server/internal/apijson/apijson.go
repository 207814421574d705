// Package apijson is the API's JSON encoding, shared by HTTP bodies, events and activity diffs.
package apijson

import (
	"errors"
	"io"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// timestampLayout matches JavaScript's toISOString, so that timestamps also sort as strings.
const timestampLayout = "2006-01-02T15:04:05.000Z"

// An error detail may quote invalid UTF-8 from the request; it is encoded as U+FFFD.
var marshalOptions = json.JoinOptions(
	jsontext.AllowInvalidUTF8(true),
	json.Deterministic(true),
	json.WithMarshalers(json.MarshalToFunc(marshalTimestamp)),
)

func marshalTimestamp(encoder *jsontext.Encoder, timestamp time.Time) error {
	return encoder.WriteToken(jsontext.String(timestamp.UTC().Format(timestampLayout)))
}

var unmarshalOptions = json.JoinOptions(
	json.RejectUnknownMembers(true),
	json.WithUnmarshalers(json.UnmarshalFromFunc(unmarshalString)),
)

// Marshal encodes value, with timestamps in UTC, map keys sorted and nil slices as [].
func Marshal(value any) ([]byte, error) {
	return json.Marshal(value, marshalOptions)
}

// Write is Marshal to a writer.
func Write(writer io.Writer, value any) error {
	return json.MarshalWrite(writer, value, marshalOptions)
}

// Unmarshal decodes a request body and trims its strings. It refuses invalid UTF-8, NUL,
// and keys that are repeated, unknown or in another case.
func Unmarshal(data []byte, target any) error {
	return json.Unmarshal(data, target, unmarshalOptions)
}

func unmarshalString(decoder *jsontext.Decoder, target *string) error {
	if decoder.PeekKind() != '"' {
		return errors.ErrUnsupported // Continues with the default decoding.
	}
	token, err := decoder.ReadToken()
	if err != nil {
		return err
	}
	text := token.String()
	if strings.ContainsRune(text, 0) {
		return errors.New("string has a NUL character")
	}
	*target = strings.TrimSpace(text)
	return nil
}
