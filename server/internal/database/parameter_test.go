package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/database"
	"tourmile/server/internal/testutil"
)

func TestUUIDParametersRoundTripAloneAndInArrays(t *testing.T) {
	id := uuid.New()
	var asUUID, asText, inArray string

	err := testutil.NewServer(t).DB.Raw("SELECT ?::uuid, ?::text, (?::uuid[])[1]", id, id, database.NewArray([]uuid.UUID{id})).
		Row().Scan(&asUUID, &asText, &inArray)

	require.NoError(t, err)
	assert.Equal(t, []string{id.String(), id.String(), id.String()}, []string{asUUID, asText, inArray})
}

func TestPlanPerCallPreparesNoStatement(t *testing.T) {
	db := testutil.NewServer(t).DB
	var statements []string

	err := database.PlanPerCall(db).Table("pg_prepared_statements").
		Where("statement LIKE ?", "%pg_prepared_statements%").Pluck("statement", &statements).Error

	require.NoError(t, err)
	assert.Empty(t, statements)
}
