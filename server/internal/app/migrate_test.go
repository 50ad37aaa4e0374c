package app_test

import (
	_ "embed"
	"testing"
	"time"

	"sefer/internal/app"
	"sefer/internal/area"
	"sefer/internal/database/databasetest"
	"sefer/internal/search"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

//go:embed testdata/schema-14.sql
var schema14Rows string

func newSchema14Database(t *testing.T) *gorm.DB {
	db := databasetest.NewAtVersion(t, 14)
	pool, err := db.DB()
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), schema14Rows)
	require.NoError(t, err)
	return db
}

func readValue(t *testing.T, db *gorm.DB, query string) (value string) {
	require.NoError(t, db.Raw(query).Scan(&value).Error)
	return value
}

func TestMigrateKeepsEveryValueOfSchema14(t *testing.T) {
	t.Parallel()
	db := newSchema14Database(t)
	expected := map[string]string{}
	for _, table := range []string{"users", "areas", "area_shapes", "places", "reviews", "questions", "corrections"} {
		expected[table] = readValue(t, db, "SELECT jsonb_agg(stored) FROM "+table+" AS stored")
	}

	require.NoError(t, app.Migrate(t.Context(), db))

	for table, rows := range expected {
		var isKept bool
		require.NoError(t, db.Raw("SELECT ?::jsonb <@ jsonb_agg(stored) FROM "+table+" AS stored", rows).Scan(&isKept).Error)
		assert.True(t, isKept, table)
	}
}

func TestMigrateHoldsTextsHiddenInSchema14(t *testing.T) {
	t.Parallel()
	db := newSchema14Database(t)

	require.NoError(t, app.Migrate(t.Context(), db))

	actual := readValue(t, db, "SELECT author_fingerprint FROM post_holds WHERE text_digest = compute_text_digest('A hidden question')")
	assert.Equal(t, "fingerprint", actual)
}

func TestMigrateUpdatesSearchIndexOfSchema14(t *testing.T) {
	t.Parallel()
	db := newSchema14Database(t)

	require.NoError(t, app.Migrate(t.Context(), db))

	service := search.NewService(db, &area.Service{DB: db}, time.Now)
	result, err := service.Search(t.Context(), search.Request{Criteria: search.Criteria{Text: "secondary"}})
	require.NoError(t, err)
	assert.Len(t, result.Places, 1)
}
