package sampledata_test

import (
	"testing"
	"time"

	"sefer/dev/sampledata"
	"sefer/internal/database/databasetest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStoreDirectory(t *testing.T) {
	db := databasetest.New(t)
	require.NoError(t, sampledata.StoreDirectory(t.Context(), db, time.Now()))
	var places []model.Place
	require.NoError(t, db.Find(&places).Error)

	t.Run("marks every name as a sample", func(t *testing.T) {
		for _, actual := range places {
			assert.Regexp(t, `^Sample .*\|ሳምፕል `, actual.NameEn+"|"+actual.NameAm)
		}
	})
	t.Run("covers every category", func(t *testing.T) {
		var actual []model.Category
		require.NoError(t, db.Model(&model.Place{}).Distinct().Pluck("category", &actual).Error)
		assert.ElementsMatch(t, model.Categories, actual)
	})
	t.Run("has Sample Injera House in Bole", func(t *testing.T) {
		var actual model.Place
		require.NoError(t, db.Take(&actual, sampledata.GetPlaceID("Sample Injera House")).Error)
		assert.Equal(t, new("ET140104"), actual.SubCityID)
	})
	t.Run("marks every zone as schematic", func(t *testing.T) {
		var actual []bool
		require.NoError(t, db.Model(&model.Area{}).Where("level = ?", model.LevelZone).Distinct().Pluck("is_schematic", &actual).Error)
		assert.Equal(t, []bool{true}, actual)
	})
}
