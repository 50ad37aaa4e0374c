package importer

import (
	"context"
	"fmt"
	"time"

	"sefer/internal/area"

	"gorm.io/gorm"
)

const (
	batchSize = 1000
	// importLockKey is the advisory lock that serializes imports.
	importLockKey = 0x5efe7001
)

// StoreOptions are the settings of Store.
type StoreOptions struct {
	Now time.Time
	// AllowMassRemoval accepts a source that lacks more than maxMissingShare of its stored places.
	AllowMassRemoval bool
}

// Changes counts what Store did.
type Changes struct {
	AddedCount     int
	UpdatedCount   int
	UnchangedCount int
	// WithdrawnCount is the number of places that left their source and are no longer served.
	WithdrawnCount int
	// RetainedCount is the number of places that left their source but stay, because users rely on them.
	RetainedCount    int
	ChangedAreaCount int
}

// Store makes the database agree with directory, in one transaction. If it already does, Store
// writes nothing and the directory version stays the same.
func Store(ctx context.Context, db *gorm.DB, directory Directory, options StoreOptions) (Changes, error) {
	var changes Changes
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", importLockKey).Error; err != nil {
			return err
		}
		if err := storeAreas(tx, directory, &changes); err != nil {
			return fmt.Errorf("store areas: %w", err)
		}
		if err := storePlaces(tx, directory, options, &changes); err != nil {
			return fmt.Errorf("store places: %w", err)
		}
		if err := deleteMissingAreas(tx, directory, &changes); err != nil {
			return fmt.Errorf("delete areas: %w", err)
		}
		if err := storeVocabulary(tx, directory.Vocabulary); err != nil {
			return fmt.Errorf("store name vocabulary: %w", err)
		}
		if changes.ChangedAreaCount == 0 {
			return nil
		}
		return area.IncrementVersion(tx)
	})
	return changes, err
}
