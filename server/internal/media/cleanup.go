package media

import (
	"context"
	"time"

	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The schedule of RemoveUnattached.
const (
	CleanupJobType  = "media:cleanup"
	CleanupInterval = time.Hour
)

const (
	unattachedLifetime = 24 * time.Hour
	cleanupBatchSize   = 200
)

// ExpireUnattached makes the next RemoveUnattached delete the unattached uploads of uploaderID, whatever their age.
func ExpireUnattached(tx *gorm.DB, uploaderID uuid.UUID) error {
	return tx.Model(&model.Media{}).Where("uploader_id = ?", uploaderID).Where(unattachedCondition).Update("is_expired", true).Error
}

// RemoveUnattached deletes the photos that are attached to nothing, and are expired or were uploaded over a day ago.
// It marks them expired first, so that a photo whose objects are partly deleted cannot be attached.
func (s *Service) RemoveUnattached(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	err := db.Model(&model.Media{}).
		Where(unattachedCondition).Where("created_at < ?", s.Now().Add(-unattachedLifetime)).
		Update("is_expired", true).Error
	if err != nil {
		return err
	}
	var batch []model.Media
	return db.Where(unattachedCondition).Where("is_expired").FindInBatches(&batch, cleanupBatchSize, func(*gorm.DB, int) error {
		for _, photo := range batch {
			for _, size := range []Size{SizeFull, SizeThumbnail} {
				if err := s.Store.Delete(ctx, getObjectKey(photo.Key, size)); err != nil {
					return err
				}
			}
		}
		return db.Delete(&batch).Error
	}).Error
}
