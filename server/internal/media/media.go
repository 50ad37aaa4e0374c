// Package media stores uploaded photos, attaches them to their owners and decides who reads them.
package media

import (
	"context"
	"crypto/rand"
	"io"
	"os"
	"time"

	"sefer/internal/model"
	"sefer/internal/objectstore"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
)

const (
	jpegContentType = "image/jpeg"
	// Decoding a progressive JPEG of the maximum size allocates about 100 MB.
	maxConcurrentDecodes = 1
	maxUnattachedPerUser = 100
	unattachedCondition  = "num_nonnulls(review_id, place_id, claim_id) = 0"
)

// Service stores and serves media.
type Service struct {
	DB    *gorm.DB
	Store *objectstore.Store
	Now   func() time.Time
	// Finders are asked in order for the file of a key. Append one to serve another kind of file.
	Finders []Finder
	decodes *semaphore.Weighted
}

// NewService returns a Service that serves uploaded photos.
func NewService(db *gorm.DB, store *objectstore.Store, now func() time.Time) *Service {
	service := &Service{DB: db, Store: store, Now: now, decodes: semaphore.NewWeighted(maxConcurrentDecodes)}
	service.Finders = []Finder{service.findPhoto}
	return service
}

// Upload stores the JPEG in content with a thumbnail, unattached, and returns its key.
func (s *Service) Upload(ctx context.Context, uploaderID uuid.UUID, content io.Reader) (string, error) {
	db := s.DB.WithContext(ctx)
	var unattachedCount int64
	err := db.Model(&model.Media{}).Where("uploader_id = ?", uploaderID).Where(unattachedCondition).Count(&unattachedCount).Error
	if err != nil {
		return "", err
	}
	if unattachedCount >= maxUnattachedPerUser {
		return "", ErrTooManyUploads
	}
	photo, err := s.receivePhoto(ctx, content)
	if err != nil {
		return "", err
	}
	// The row comes first, so that the cleanup job finds the objects of an interrupted upload.
	key := rand.Text()
	if err := db.Create(&model.Media{Key: key, UploaderID: uploaderID, CreatedAt: s.Now()}).Error; err != nil {
		return "", err
	}
	if err := s.Store.Put(ctx, getObjectKey(key, SizeFull), jpegContentType, photo.full); err != nil {
		return "", err
	}
	return key, s.Store.Put(ctx, getObjectKey(key, SizeThumbnail), jpegContentType, photo.thumbnail)
}

// receivePhoto buffers content on disk, so that a slow or queued upload holds no memory and blocks no decode.
func (s *Service) receivePhoto(ctx context.Context, content io.Reader) (encodedPhoto, error) {
	buffer, err := os.CreateTemp("", "sefer-upload-*")
	if err != nil {
		return encodedPhoto{}, err
	}
	defer os.Remove(buffer.Name())
	defer buffer.Close()
	byteCount, err := io.Copy(buffer, io.LimitReader(content, maxFileBytes+1))
	if err != nil {
		return encodedPhoto{}, err
	}
	if byteCount > maxFileBytes {
		return encodedPhoto{}, ErrFileTooLarge
	}

	if err := s.decodes.Acquire(ctx, 1); err != nil {
		return encodedPhoto{}, err
	}
	defer s.decodes.Release(1)
	received, err := os.ReadFile(buffer.Name())
	if err != nil {
		return encodedPhoto{}, err
	}
	return encodePhoto(received)
}

func getObjectKey(key string, size Size) string {
	return "photos/" + key + "/" + string(size) + ".jpg"
}
