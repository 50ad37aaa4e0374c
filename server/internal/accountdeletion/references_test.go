package accountdeletion

import (
	"testing"

	"sefer/internal/database"
	"sefer/internal/database/databasetest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryForeignKeyToUsersHasPolicy(t *testing.T) {
	db, err := database.Open(databasetest.NewURL(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	var expected []string
	require.NoError(t, db.Raw(`
		SELECT conrelid::regclass || '.' || attname
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
		WHERE confrelid = 'users'::regclass`).Scan(&expected).Error)

	var actual []string
	for _, reference := range userReferences {
		actual = append(actual, reference.table+"."+reference.column)
	}

	assert.ElementsMatch(t, expected, actual, "userReferences must list every foreign key to users")
}
