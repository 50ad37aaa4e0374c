// Package sampledata holds the dev server's invented places, demo accounts and demo content.
package sampledata

import (
	"context"
	"fmt"
	"slices"
	"time"

	"sefer/internal/area"
	"sefer/internal/importer"
	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// GetPlaceID returns the id of the sample place with the English name nameEn, such as "Sample Buna".
func GetPlaceID(nameEn string) uuid.UUID {
	return importer.DerivePlaceID(model.SourceSample, nameEn)
}

// StoreDirectory stores the schematic areas and every sample place.
func StoreDirectory(ctx context.Context, db *gorm.DB, now time.Time) error {
	var directory importer.Directory
	directory.Areas, directory.Boundaries = buildAreas()
	locator := area.NewLocator(directory.Areas, directory.Boundaries)
	return storePlaces(ctx, db, directory, locator, slices.Concat(featuredPlaces, generatePlaces()), now)
}

// StoreFeaturedPlaces adds the places that demo content refers to, in the areas that db already has.
func StoreFeaturedPlaces(ctx context.Context, db *gorm.DB, now time.Time) error {
	locator, err := area.LoadLocator(ctx, db)
	if err != nil {
		return err
	}
	return storePlaces(ctx, db, importer.Directory{}, locator, featuredPlaces, now)
}

func storePlaces(
	ctx context.Context, db *gorm.DB, directory importer.Directory, locator *area.Locator, samples []samplePlace, now time.Time,
) error {
	directory.Sources = []model.PlaceSource{model.SourceSample}
	for index, sample := range samples {
		place, err := sample.toModel(index)
		if err != nil {
			return err
		}
		if !locator.Assign(&place) {
			return fmt.Errorf("sample place %q at %v, %v is in no zone", place.NameEn, place.Lat, place.Lng)
		}
		directory.Places = append(directory.Places, place)
	}
	_, err := importer.Store(ctx, db, directory, importer.StoreOptions{Now: now})
	return err
}
