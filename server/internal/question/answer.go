package question

import (
	"context"

	"sefer/internal/account"
	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/notification"
	"sefer/internal/page"
	"sefer/internal/posthold"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// NewAnswer is the input of CreateAnswer. The client chooses ID.
type NewAnswer struct {
	ID         uuid.UUID
	QuestionID uuid.UUID
	Text       string
}

// ListAnswers returns the answers to a question that Find returned, oldest first.
func (s *Service) ListAnswers(
	ctx context.Context, viewer *model.User, question *model.Question, request page.Request,
) (page.Page[model.Answer], error) {
	query := queryVisibleAnswers(s.DB.WithContext(ctx), viewer).Where("question_id = ?", question.ID).Preload("Author")
	answers, err := page.Find[model.Answer](query, page.OldestFirst, request)
	for index := range answers.Items {
		answers.Items[index].Question = question
	}
	return answers, err
}

// FindAnswer returns the answer with id, or gorm.ErrRecordNotFound if viewer may not read it or its question.
func (s *Service) FindAnswer(ctx context.Context, viewer *model.User, id uuid.UUID) (*model.Answer, error) {
	var answer model.Answer
	err := queryVisibleAnswers(s.DB.WithContext(ctx), viewer).Preload("Author").Take(&answer, "id = ?", id).Error
	if err != nil {
		return nil, err
	}
	if answer.Question, err = s.Find(ctx, viewer, answer.QuestionID); err != nil {
		return nil, err
	}
	return &answer, nil
}

// CreateAnswer stores an answer and notifies the asker. A retry with the same input.ID returns the stored answer.
func (s *Service) CreateAnswer(ctx context.Context, author *model.User, input NewAnswer) (*model.Answer, error) {
	answer := &model.Answer{
		ID: input.ID, QuestionID: input.QuestionID, AuthorID: author.ID, Text: input.Text,
		Lang: locale.DetectLanguage(input.Text), Status: model.StatusVisible, CreatedAt: s.Now(),
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps the question from being deleted before the answer references it.
		err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).Take(&model.Question{}, "id = ?", input.QuestionID).Error
		if err != nil {
			return err
		}
		question, err := findVisible(tx, author, input.QuestionID)
		if err != nil {
			return err
		}
		if err := posthold.CheckText(tx, author, input.Text); err != nil {
			return err
		}
		isInserted, err := insertOnce(tx, answer, input.ID, author)
		if err != nil || !isInserted {
			return err
		}
		return notifyAsker(tx, question, answer)
	})
	if err != nil {
		return nil, err
	}
	return s.FindAnswer(ctx, author, input.ID)
}

// DeleteAnswer removes author's answer, or returns gorm.ErrRecordNotFound.
func (s *Service) DeleteAnswer(ctx context.Context, author *model.User, id uuid.UUID) error {
	return deleteOwn(s.DB.WithContext(ctx), &model.Answer{}, id, author)
}

func queryVisibleAnswers(db *gorm.DB, viewer *model.User) *gorm.DB {
	return db.Model(&model.Answer{}).
		Where("answers.status = ?", model.StatusVisible).
		Scopes(account.ExcludeBlockedAuthors(viewer))
}

// notifyAsker skips an answer that the asker wrote, or cannot see because of a block.
func notifyAsker(tx *gorm.DB, question *model.Question, answer *model.Answer) error {
	if answer.AuthorID == question.AuthorID {
		return nil
	}
	var visibleCount int64
	err := queryVisibleAnswers(tx, question.Author).Where("id = ?", answer.ID).Count(&visibleCount).Error
	if err != nil || visibleCount == 0 {
		return err
	}
	return notification.Create(tx, model.Notification{
		UserID: question.AuthorID, Kind: model.NotificationAnswer,
		PlaceID: question.PlaceID, QuestionID: &question.ID, AnswerID: &answer.ID, CreatedAt: answer.CreatedAt,
	})
}
