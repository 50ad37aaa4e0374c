// Package translation translates reviews, questions and answers, and caches the results.
package translation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"sefer/internal/account"
	"sefer/internal/apperror"
	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/place"
	"sefer/internal/question"
	"sefer/internal/ratelimit"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// TranslatorCallsPerHour is the limit for one account. A cached translation does not count.
const TranslatorCallsPerHour = 60

var translatorRule = ratelimit.Rule{Name: "translation", Count: TranslatorCallsPerHour, Window: time.Hour}

// Translator translates text into target from the other language.
type Translator interface {
	Translate(ctx context.Context, text string, target locale.Language) (string, error)
}

// SourceType is the kind of post to translate.
type SourceType string

// The source types.
const (
	SourceReview   SourceType = "review"
	SourceQuestion SourceType = "question"
	SourceAnswer   SourceType = "answer"
)

// Service translates posts. With a nil Translator it serves only cached translations.
type Service struct {
	DB         *gorm.DB
	Now        func() time.Time
	Limiter    ratelimit.Shared
	Questions  *question.Service
	Translator Translator
}

// source is a post that the viewer may read.
type source struct {
	id   uuid.UUID
	text string
	lang locale.Language
	// table holds the post, and column of translations references it. Neither comes from a request.
	table, column string
}

// Translate returns the text of a post in target, or gorm.ErrRecordNotFound if viewer may not read the post.
func (s *Service) Translate(
	ctx context.Context, viewer *model.User, sourceType SourceType, id uuid.UUID, target locale.Language,
) (string, error) {
	post, err := s.findSource(ctx, viewer, sourceType, id)
	if err != nil {
		return "", err
	}
	if post.lang == target {
		return post.text, nil
	}
	var cached []string
	err = s.DB.WithContext(ctx).Table("translations").
		Where(map[string]any{post.column: post.id, "target_lang": target}).Pluck("text", &cached).Error
	if err != nil {
		return "", err
	}
	if len(cached) > 0 {
		return cached[0], nil
	}
	translated, err := s.callTranslator(ctx, viewer, post.text, target)
	if err != nil {
		return "", err
	}
	return translated, s.storeTranslation(ctx, post, target, translated)
}

func (s *Service) findSource(ctx context.Context, viewer *model.User, sourceType SourceType, id uuid.UUID) (source, error) {
	switch sourceType {
	case SourceReview:
		var review model.Review
		err := s.DB.WithContext(ctx).Scopes(account.ExcludeBlockedAuthors(viewer), place.ExcludeRemoved).
			Take(&review, "id = ? AND status = ?", id, model.StatusVisible).Error
		return source{id: id, text: review.Text, lang: review.Lang, table: "reviews", column: "review_id"}, err
	case SourceQuestion:
		found, err := s.Questions.Find(ctx, viewer, id)
		if err != nil {
			return source{}, err
		}
		return source{id: id, text: found.Text, lang: found.Lang, table: "questions", column: "question_id"}, nil
	case SourceAnswer:
		found, err := s.Questions.FindAnswer(ctx, viewer, id)
		if err != nil {
			return source{}, err
		}
		return source{id: id, text: found.Text, lang: found.Lang, table: "answers", column: "answer_id"}, nil
	default:
		return source{}, fmt.Errorf("unknown sourceType %q", sourceType)
	}
}

func (s *Service) callTranslator(ctx context.Context, viewer *model.User, text string, target locale.Language) (string, error) {
	if s.Translator == nil {
		return "", ErrUnavailable
	}
	isAllowed, err := s.Limiter.Allow(ctx, translatorRule, viewer.ID.String())
	if err != nil {
		return "", errors.Join(ErrUnavailable, err)
	}
	if !isAllowed {
		return "", apperror.ErrRateLimited
	}
	translated, err := s.Translator.Translate(ctx, text, target)
	if err != nil {
		return "", errors.Join(ErrUnavailable, err)
	}
	return translated, nil
}

// storeTranslation stores nothing if the post was edited or deleted while the Translator ran.
func (s *Service) storeTranslation(ctx context.Context, post source, target locale.Language, translated string) error {
	statement := fmt.Sprintf(`
		INSERT INTO translations (%s, target_lang, text, created_at)
		SELECT id, ?, ?, ? FROM %s WHERE id = ? AND text = ? FOR SHARE
		ON CONFLICT DO NOTHING`, post.column, post.table)
	return s.DB.WithContext(ctx).Exec(statement, target, translated, s.Now(), post.id, post.text).Error
}
