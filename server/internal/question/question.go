// Package question implements community questions and their answers.
package question

import (
	"context"
	"time"

	"sefer/internal/account"
	"sefer/internal/apperror"
	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/place"
	"sefer/internal/posthold"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Publisher announces a new question to the live feed.
type Publisher interface {
	PublishQuestion(context.Context, *model.Question)
}

// Service reads and writes questions and answers. A nil viewer is a visitor.
type Service struct {
	DB        *gorm.DB
	Now       func() time.Time
	Publisher Publisher
}

// NewQuestion is the input of Create. The client chooses ID, and PlaceID is nil for a general question.
type NewQuestion struct {
	ID      uuid.UUID
	PlaceID *uuid.UUID
	Text    string
}

// QueryWithAnswerCount returns a query of all questions. AnswerCount counts the answers that viewer may read.
func QueryWithAnswerCount(db *gorm.DB, viewer *model.User) *gorm.DB {
	answerCount := queryVisibleAnswers(db, viewer).Select("count(*)").Where("answers.question_id = questions.id")
	return db.Model(&model.Question{}).Select("questions.*, (?) AS answer_count", answerCount)
}

// QueryVisible returns a query of the questions that viewer may read, with Author and AnswerCount.
func QueryVisible(db *gorm.DB, viewer *model.User) *gorm.DB {
	return QueryWithAnswerCount(db, viewer).
		Where("questions.status = ?", model.StatusVisible).
		Scopes(account.ExcludeBlockedAuthors(viewer), place.ExcludeRemoved).
		Preload("Author")
}

// Find returns the question with id and its Place, or gorm.ErrRecordNotFound if viewer may not read it.
func (s *Service) Find(ctx context.Context, viewer *model.User, id uuid.UUID) (*model.Question, error) {
	return findVisible(s.DB.WithContext(ctx), viewer, id)
}

// ListForPlace returns the questions about placeID, newest first.
func (s *Service) ListForPlace(
	ctx context.Context, viewer *model.User, placeID uuid.UUID, request page.Request,
) (page.Page[model.Question], error) {
	query := QueryVisible(s.DB.WithContext(ctx), viewer).Where("questions.place_id = ?", placeID)
	return page.Find[model.Question](query, page.NewestFirst, request)
}

// Create stores and announces a question. A retry with the same input.ID returns the stored question.
func (s *Service) Create(ctx context.Context, author *model.User, input NewQuestion) (*model.Question, error) {
	db := s.DB.WithContext(ctx)
	if input.PlaceID != nil {
		if _, err := place.Find(db, *input.PlaceID); err != nil {
			return nil, err
		}
	}
	if err := posthold.CheckText(db, author, input.Text); err != nil {
		return nil, err
	}
	question := &model.Question{
		ID: input.ID, PlaceID: input.PlaceID, AuthorID: author.ID, Text: input.Text,
		Lang: locale.DetectLanguage(input.Text), Status: model.StatusVisible, CreatedAt: s.Now(),
	}
	isInserted, err := insertOnce(db, question, input.ID, author)
	if err != nil {
		return nil, err
	}
	if isInserted {
		s.Publisher.PublishQuestion(ctx, question)
	}
	return findVisible(db, author, input.ID)
}

// Delete removes author's question with its answers, or returns gorm.ErrRecordNotFound.
func (s *Service) Delete(ctx context.Context, author *model.User, id uuid.UUID) error {
	return deleteOwn(s.DB.WithContext(ctx), &model.Question{}, id, author)
}

func findVisible(db *gorm.DB, viewer *model.User, id uuid.UUID) (*model.Question, error) {
	var question model.Question
	if err := QueryVisible(db, viewer).Preload("Place").Take(&question, "questions.id = ?", id).Error; err != nil {
		return nil, err
	}
	return &question, nil
}

// insertOnce inserts post unless id exists. It returns apperror.ErrIDConflict if another author has id.
func insertOnce[Post any](db *gorm.DB, post *Post, id uuid.UUID, author *model.User) (isInserted bool, err error) {
	insertion := db.Clauses(clause.OnConflict{DoNothing: true}).Create(post)
	if insertion.Error != nil || insertion.RowsAffected == 1 {
		return insertion.Error == nil, insertion.Error
	}
	var ownCount int64
	if err := db.Model(new(Post)).Where("id = ? AND author_id = ?", id, author.ID).Count(&ownCount).Error; err != nil {
		return false, err
	}
	if ownCount == 0 {
		return false, apperror.ErrIDConflict
	}
	return false, nil
}

func deleteOwn(db *gorm.DB, postModel any, id uuid.UUID, author *model.User) error {
	deletion := db.Delete(postModel, "id = ? AND author_id = ?", id, author.ID)
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return gorm.ErrRecordNotFound
	}
	return deletion.Error
}
