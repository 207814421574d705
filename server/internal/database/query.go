package database

import (
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/apierror"
)

// FindByID reads the organization's row with this id. An unknown id and another organization's id both give a 404.
func FindByID[Row any](query *gorm.DB, orgID, id uuid.UUID) (Row, error) {
	var row Row
	result := query.Where(
		clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "org_id"}, Value: orgID},
		clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "id"}, Value: id},
	).Take(&row)
	if errors.Is(result.Error, gorm.ErrRecordNotFound) {
		return row, apierror.NotFound.New("%s has no row with id %s", result.Statement.Table, id)
	}
	return row, result.Error
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns a LIKE pattern that matches text anywhere, with % and _ taken literally.
func BuildContainsPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
