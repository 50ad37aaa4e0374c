package main

import (
	"context"
	"fmt"
	"time"

	"sefer/dev/sampledata"
	"sefer/internal/model"

	"gorm.io/gorm"
)

// seedDirectory fills an empty directory, and adds the sample places to one that lacks them.
func seedDirectory(ctx context.Context, db *gorm.DB, _ devSettings) error {
	var sources []model.PlaceSource
	if err := db.WithContext(ctx).Model(&model.Place{}).Distinct().Pluck("source", &sources).Error; err != nil || len(sources) > 0 {
		return err
	}
	fmt.Println("Directory: the sample, with invented places and schematic zones")
	return sampledata.StoreDirectory(ctx, db, time.Now())
}
