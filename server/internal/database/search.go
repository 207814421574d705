package database

import (
	"regexp"

	"gorm.io/gorm/clause"
)

var shortWordPattern = regexp.MustCompile(`^[\pL\pM]{1,2}$`)

// BuildSearchCondition matches the rows whose expression contains text, ignoring case.
// One or two letters match only at the start of a word, since a trigram index cannot find them elsewhere.
func BuildSearchCondition(expression, text string) clause.Expr {
	if shortWordPattern.MatchString(text) {
		return clause.Expr{
			SQL:  "(" + expression + " ILIKE ? OR " + expression + " ILIKE ?)",
			Vars: []any{text + "%", "% " + text + "%"},
		}
	}
	return clause.Expr{SQL: expression + " ILIKE ?", Vars: []any{BuildContainsPattern(text)}}
}
