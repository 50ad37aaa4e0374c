package review

import (
	"context"
	"slices"

	"sefer/internal/apperror"
	"sefer/internal/locale"
	"sefer/internal/media"
	"sefer/internal/model"
	"sefer/internal/place"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Content is the part of a review that its author writes.
type Content struct {
	Rating    int
	Text      string
	PhotoKeys []string
}

// Create posts author's review of a place. A retry with the same id returns the stored review.
func (s *Service) Create(ctx context.Context, author *model.User, id, placeID uuid.UUID, content Content) (*model.Review, error) {
	return s.commitAndAnnounce(ctx, id, func(tx *gorm.DB) error {
		reviewed, err := place.Lock(tx, placeID)
		if err != nil {
			return err
		}
		stored, err := findOptional(tx.Where("id = ?", id))
		switch {
		case err != nil:
			return err
		case stored != nil && stored.AuthorID == author.ID && stored.PlaceID == placeID:
			return nil
		case stored != nil:
			return apperror.ErrIDConflict
		case reviewed.IsOwnedBy(author.ID):
			return ErrOwnPlace
		case reviewed.Status == model.PlaceClosed:
			return ErrPlaceClosed
		}
		created := &model.Review{
			ID: id, PlaceID: placeID, AuthorID: author.ID, AuthorFingerprint: author.EmailFingerprint,
			Rating: content.Rating, IsAnnouncementDue: true, CreatedAt: s.Now(),
		}
		if err := replaceReviewOfDeletedAccount(tx, created); err != nil {
			return err
		}
		if err := setText(tx, created, content.Text); err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(created)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.ErrIDConflict
		}
		return attachPhotosAndRefresh(tx, created, content.PhotoKeys)
	})
}

// Update replaces the content of author's review.
func (s *Service) Update(ctx context.Context, author *model.User, id uuid.UUID, content Content) (*model.Review, error) {
	return s.commitAndAnnounce(ctx, id, func(tx *gorm.DB) error {
		edited, err := lockOwnReview(tx, author, id)
		switch {
		case err != nil:
			return err
		case edited.Place.IsOwnedBy(author.ID):
			return ErrOwnPlace
		case hasContent(edited, content):
			return nil
		}
		// An unchanged text is not screened again, because a moderator may have approved it.
		if content.Text != edited.Text {
			if err := setText(tx, edited, content.Text); err != nil {
				return err
			}
		}
		edited.Rating, edited.EditedAt = content.Rating, new(s.Now())
		err = tx.Model(edited).Select("rating", "text", "lang", "status", "status_reason", "edited_at").Updates(edited).Error
		if err != nil {
			return err
		}
		return attachPhotosAndRefresh(tx, edited, content.PhotoKeys)
	})
}

// Delete removes author's review and detaches its photos.
func (s *Service) Delete(ctx context.Context, author *model.User, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deleted, err := lockOwnReview(tx, author, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&model.Review{ID: id}).Error; err != nil {
			return err
		}
		return RefreshPlace(tx, deleted.PlaceID)
	})
}

func lockOwnReview(tx *gorm.DB, author *model.User, id uuid.UUID) (*model.Review, error) {
	locked, err := lockReview(tx, id)
	if err != nil {
		return nil, err
	}
	if locked.AuthorID != author.ID {
		return nil, apperror.ErrForbidden
	}
	return locked, nil
}

// replaceReviewOfDeletedAccount keeps one review per email address and place.
func replaceReviewOfDeletedAccount(tx *gorm.DB, created *model.Review) error {
	previous, err := findOptional(tx.Where("place_id = ? AND author_fingerprint = ?", created.PlaceID, created.AuthorFingerprint))
	if err != nil || previous == nil {
		return err
	}
	if previous.AuthorID == created.AuthorID {
		return ErrAlreadyReviewed
	}
	return tx.Delete(previous).Error
}

// setText sets the text of written with its language and status. What reports or a moderator hid stays hidden.
func setText(tx *gorm.DB, written *model.Review, text string) error {
	written.Text, written.Lang = text, locale.DetectLanguage(text)
	// The callers refuse an owner, so ReasonOwnPlace here belongs to an ownership that has ended.
	if written.Status == model.StatusHidden && written.StatusReason != model.ReasonOwnPlace {
		return nil
	}
	isHeld, err := hasHold(tx, written)
	if isHeld {
		written.Status, written.StatusReason = model.StatusPending, model.ReasonReplacesHidden
	} else {
		written.Status, written.StatusReason = screenText(text)
	}
	return err
}

func hasContent(stored *model.Review, content Content) bool {
	return stored.Rating == content.Rating && stored.Text == content.Text &&
		slices.EqualFunc(stored.Photos, content.PhotoKeys, func(photo model.Media, key string) bool { return photo.Key == key })
}

func attachPhotosAndRefresh(tx *gorm.DB, written *model.Review, photoKeys []string) error {
	if err := media.AttachToReview(tx, written.AuthorID, written.ID, photoKeys); err != nil {
		return err
	}
	return RefreshPlace(tx, written.PlaceID)
}
