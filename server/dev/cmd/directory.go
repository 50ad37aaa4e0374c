package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"time"

	"sefer/dev/sampledata"
	"sefer/internal/importer"
	"sefer/internal/importer/source"
	"sefer/internal/model"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"
)

const sampleDataSource = "sample"

// seedDirectory fills an empty directory from the first available source, and adds the featured
// sample places to a directory that lacks them.
func seedDirectory(ctx context.Context, db *gorm.DB, dev devSettings) error {
	if dev.DataSource != "" && dev.DataSource != sampleDataSource {
		return fmt.Errorf("DATA_SOURCE is %q, expected %q or no value", dev.DataSource, sampleDataSource)
	}
	var storedSources []model.PlaceSource
	if err := db.WithContext(ctx).Model(&model.Place{}).Distinct().Pluck("source", &storedSources).Error; err != nil {
		return err
	}
	if slices.Contains(storedSources, model.SourceSample) {
		return nil
	}
	if len(storedSources) == 0 {
		dataDirectory, err := findDataDirectory(ctx, dev)
		if err != nil {
			return err
		}
		if dataDirectory == "" {
			fmt.Println("Directory: the sample, with invented places and schematic zones")
			return sampledata.StoreDirectory(ctx, db, time.Now())
		}
		fmt.Printf("Directory: importing %s\n", dataDirectory)
		report, err := importer.Import(ctx, db, dataDirectory, importer.StoreOptions{Now: time.Now()})
		if err != nil {
			return err
		}
		fmt.Printf("Directory: %d real places\n", report.Changes.AddedCount)
	}
	return sampledata.StoreFeaturedPlaces(ctx, db, time.Now())
}

// findDataDirectory returns DATA_DIR if it exists, or else the download cache. It returns "" if
// the sample is selected or the download fails.
func findDataDirectory(ctx context.Context, dev devSettings) (string, error) {
	if dev.DataSource == sampleDataSource {
		return "", nil
	}
	if hasPath(dev.DataDirectory) {
		return dev.DataDirectory, nil
	}
	cacheDirectory := filepath.Join(dev.StateDirectory, "downloads")
	if !slices.ContainsFunc(source.FileNames, func(fileName string) bool { return !hasPath(filepath.Join(cacheDirectory, fileName)) }) {
		return cacheDirectory, nil
	}
	urls, err := env.ParseAs[source.URLs]()
	if err != nil {
		return "", err
	}
	fmt.Printf("Directory: DATA_DIR %s does not exist, so downloading from the publishers\n", dev.DataDirectory)
	if err := source.Download(ctx, urls, cacheDirectory, os.Stderr); err != nil {
		fmt.Printf("Directory: the download failed: %v\n", err)
		return "", ctx.Err()
	}
	return cacheDirectory, nil
}

func hasPath(path string) bool {
	_, err := os.Stat(path)
	return err == nil
}
