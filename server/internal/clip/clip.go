// Package clip serves the help clips and lets moderators manage them.
package clip

import (
	"context"
	"crypto/rand"
	"io"
	"net/http"
	"time"

	"sefer/internal/apperror"
	"sefer/internal/decision"
	"sefer/internal/locale"
	"sefer/internal/media"
	"sefer/internal/model"
	"sefer/internal/objectstore"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const videoContentType = "video/mp4"

// ErrNotMP4 refuses a video in another container.
var ErrNotMP4 = apperror.New(apperror.UnsupportedMedia, "not_mp4",
	"The clip must be an MP4 video.", "ቪዲዮው የኤምፒ4 ዓይነት መሆን አለበት።")

// Service lists and changes clips.
type Service struct {
	DB    *gorm.DB
	Now   func() time.Time
	Store *objectstore.Store
	Log   *decision.Log
}

// List returns every clip, oldest first.
func (s *Service) List(ctx context.Context) ([]model.Clip, error) {
	var clips []model.Clip
	err := s.DB.WithContext(ctx).Order("created_at, id").Find(&clips).Error
	return clips, err
}

// Add stores the MP4 in video as a new clip.
func (s *Service) Add(
	ctx context.Context, moderator *model.User, title locale.Text, durationSec int, video io.Reader,
) (*model.Clip, error) {
	content, err := io.ReadAll(video)
	if err != nil {
		return nil, err
	}
	if http.DetectContentType(content) != videoContentType {
		return nil, ErrNotMP4
	}
	added := &model.Clip{
		ID: uuid.NewString(), TitleEn: title.En, TitleAm: title.Am, MediaKey: rand.Text() + ".mp4",
		DurationSec: durationSec, CreatedAt: s.Now(),
	}
	if err := s.Store.Put(ctx, getObjectKey(added.MediaKey), videoContentType, content); err != nil {
		return nil, err
	}
	return added, s.applyChange(ctx, moderator, model.ActionClipAdded, added, func(tx *gorm.DB) *gorm.DB { return tx.Create(added) })
}

// Retitle replaces both titles of the clip with id.
func (s *Service) Retitle(ctx context.Context, moderator *model.User, id string, title locale.Text) (*model.Clip, error) {
	changed := &model.Clip{}
	return changed, s.applyChange(ctx, moderator, model.ActionClipRetitled, changed, func(tx *gorm.DB) *gorm.DB {
		return tx.Model(changed).Clauses(clause.Returning{}).Where("id = ?", id).
			Updates(model.Clip{TitleEn: title.En, TitleAm: title.Am})
	})
}

// Remove deletes the clip with id and its video.
func (s *Service) Remove(ctx context.Context, moderator *model.User, id string) error {
	removed := &model.Clip{}
	err := s.applyChange(ctx, moderator, model.ActionClipRemoved, removed, func(tx *gorm.DB) *gorm.DB {
		return tx.Clauses(clause.Returning{}).Delete(removed, "id = ?", id)
	})
	if err != nil {
		return err
	}
	// The video is no longer served, so a failure here costs only storage.
	_ = s.Store.Delete(ctx, getObjectKey(removed.MediaKey))
	return nil
}

// applyChange runs write, which must affect one row and leave it in target, and records the action with it.
func (s *Service) applyChange(
	ctx context.Context, moderator *model.User, kind model.ActionKind, target *model.Clip, write func(*gorm.DB) *gorm.DB,
) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := write(tx)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.ErrNotFound
		}
		return s.Log.Record(tx, moderator, model.ModerationAction{Kind: kind, TargetID: target.ID, Label: target.TitleEn})
	})
}

// FindFile is the media.Finder of uploaded clips.
func (s *Service) FindFile(ctx context.Context, _ *model.User, key string, _ media.Size) (*media.File, error) {
	var clipCount int64
	if err := s.DB.WithContext(ctx).Model(&model.Clip{}).Where("media_key = ?", key).Count(&clipCount).Error; clipCount == 0 {
		return nil, err
	}
	return &media.File{ObjectKey: getObjectKey(key), IsPublic: true}, nil
}

func getObjectKey(mediaKey string) string {
	return "clips/" + mediaKey
}
