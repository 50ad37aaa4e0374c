package media

import (
	"context"

	"sefer/internal/apperror"
	"sefer/internal/model"

	"github.com/google/uuid"
)

// Size selects one of the stored files of a photo.
type Size string

// The sizes.
const (
	SizeFull      Size = "full"
	SizeThumbnail Size = "thumbnail"
)

// File is a stored object that a viewer may read. Its content never changes.
type File struct {
	ObjectKey string
	// IsPublic tells whether a visitor may read it too, so that shared caches may keep it.
	IsPublic bool
}

// Finder returns the File of key, or nil if it has none that viewer may read. A nil viewer is a visitor.
type Finder func(ctx context.Context, viewer *model.User, key string, size Size) (*File, error)

// FindFile returns the File of key. A file that viewer may not read is reported as not found.
func (s *Service) FindFile(ctx context.Context, viewer *model.User, key string, size Size) (*File, error) {
	for _, find := range s.Finders {
		if file, err := find(ctx, viewer, key, size); file != nil || err != nil {
			return file, err
		}
	}
	return nil, apperror.ErrNotFound
}

// findPhoto serves the photos of listed places and of their visible reviews to everyone, other attached
// photos to their uploader and to moderators, and unattached photos to their uploader.
func (s *Service) findPhoto(ctx context.Context, viewer *model.User, key string, size Size) (*File, error) {
	var photo struct {
		UploaderID   uuid.UUID
		IsPublic     bool
		IsUnattached bool
	}
	result := s.DB.WithContext(ctx).Raw(`
		SELECT uploader_id, `+unattachedCondition+` AS is_unattached,
			EXISTS (
				SELECT FROM places WHERE status <> ? AND id = coalesce(
					media.place_id, (SELECT place_id FROM reviews WHERE id = media.review_id AND status = ?))) AS is_public
		FROM media WHERE key = ? AND NOT is_expired`, model.PlaceRemoved, model.StatusVisible, key).Scan(&photo)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	isUploader := viewer != nil && viewer.ID == photo.UploaderID
	if photo.IsPublic || isUploader || (viewer.IsModerator() && !photo.IsUnattached) {
		return &File{ObjectKey: getObjectKey(key, size), IsPublic: photo.IsPublic}, nil
	}
	return nil, nil
}
