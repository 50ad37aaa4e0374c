// Package accountdeletion deletes an account and its personal data across all domains.
package accountdeletion

import (
	"context"
	"database/sql"
	"log/slog"
	"time"

	"sefer/internal/account"
	"sefer/internal/jobs"
	"sefer/internal/media"
	"sefer/internal/model"
	"sefer/internal/reply"
	"sefer/internal/review"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Service deletes accounts.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Logger *slog.Logger
	Queue  *jobs.Queue
}

// Delete erases the account of userID, and queues the removal of its claim documents and unattached photos.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID, deletePosts bool) error {
	if err := s.eraseAccount(ctx, userID, deletePosts); err != nil {
		return err
	}
	if err := s.Queue.Enqueue(ctx, media.CleanupJobType, nil); err != nil {
		s.Logger.WarnContext(ctx, "media of a deleted account remains until the scheduled cleanup", "error", err)
	}
	return nil
}

// eraseAccount applies userReferences to userID and anonymizes its row, in one transaction.
func (s *Service) eraseAccount(ctx context.Context, userID uuid.UUID, deletePosts bool) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		placeIDs, err := lockPlaces(tx, userID)
		if err != nil {
			return err
		}
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if deletePosts {
			if err := removePosts(tx, userID, placeIDs); err != nil {
				return err
			}
		}
		if err := releasePlaces(tx, userID); err != nil {
			return err
		}
		if err := deleteRows(tx, userID, deleteAlways); err != nil {
			return err
		}
		if err := media.ExpireUnattached(tx, userID); err != nil {
			return err
		}
		return tx.Model(user).Updates(map[string]any{
			"email": nil, "display_name": "", "role": model.RoleMember, "rules_accepted_at": nil, "deleted_at": s.Now(),
		}).Error
	})
}

// lockPlaces takes the lock of place.Lock on each place that userID has reviewed or claimed.
// Places come before the user and in id order, as in every other transaction, to avoid deadlocks.
func lockPlaces(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var placeIDs []uuid.UUID
	err := tx.Raw(`
		SELECT id FROM places WHERE id IN (
			SELECT place_id FROM reviews WHERE author_id = @user UNION SELECT place_id FROM claims WHERE user_id = @user)
		ORDER BY id FOR NO KEY UPDATE`, sql.Named("user", userID)).Scan(&placeIDs).Error
	return placeIDs, err
}

func removePosts(tx *gorm.DB, userID uuid.UUID, placeIDs []uuid.UUID) error {
	if err := detachListingPhotos(tx, userID); err != nil {
		return err
	}
	if err := deleteRows(tx, userID, deleteWithPosts); err != nil {
		return err
	}
	for _, placeID := range placeIDs {
		if err := review.RefreshPlace(tx, placeID); err != nil {
			return err
		}
	}
	return nil
}

func detachListingPhotos(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`UPDATE places SET owner_cover_key = NULL
		WHERE (id, owner_cover_key) IN (SELECT place_id, key FROM media WHERE uploader_id = ?)`, userID).Error
	if err != nil {
		return err
	}
	return tx.Exec("UPDATE media SET place_id = NULL WHERE place_id IS NOT NULL AND uploader_id = ?", userID).Error
}

// releasePlaces also removes the owner's replies, which would otherwise read as the next owner's.
func releasePlaces(tx *gorm.DB, userID uuid.UUID) error {
	var placeIDs []uuid.UUID
	if err := tx.Raw("UPDATE places SET owner_id = NULL WHERE owner_id = ? RETURNING id", userID).Scan(&placeIDs).Error; err != nil {
		return err
	}
	for _, placeID := range placeIDs {
		if err := reply.DeleteAllOfPlace(tx, placeID); err != nil {
			return err
		}
	}
	return nil
}

func deleteRows(tx *gorm.DB, userID uuid.UUID, selected policy) error {
	for _, reference := range userReferences {
		if reference.policy != selected {
			continue
		}
		err := tx.Exec("DELETE FROM ? WHERE ? = ?", clause.Table{Name: reference.table}, clause.Column{Name: reference.column}, userID).Error
		if err != nil {
			return err
		}
	}
	return nil
}
