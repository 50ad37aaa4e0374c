// Package activity lists a user's own posts in any status, newest first.
package activity

import (
	"context"

	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/question"
	"sefer/internal/review"

	"gorm.io/gorm"
)

// Service reads a user's own posts.
type Service struct {
	DB *gorm.DB
}

// ListReviews returns one page of author's reviews, with their places and photos.
func (s *Service) ListReviews(ctx context.Context, author *model.User, request page.Request) (page.Page[model.Review], error) {
	query := s.selectPosts(ctx, author).Scopes(review.PreloadDetails, review.MarkBlockedReplies(author))
	return page.Find[model.Review](query, page.NewestFirst, request)
}

// ListQuestions returns one page of author's questions, with their places and answer counts.
func (s *Service) ListQuestions(ctx context.Context, author *model.User, request page.Request) (page.Page[model.Question], error) {
	query := question.QueryWithAnswerCount(s.DB.WithContext(ctx), author).Where("author_id = ?", author.ID).Preload("Place")
	return page.Find[model.Question](query, page.NewestFirst, request)
}

// ListAnswers returns one page of author's answers. Question is nil where it is hidden.
func (s *Service) ListAnswers(ctx context.Context, author *model.User, request page.Request) (page.Page[model.Answer], error) {
	query := s.selectPosts(ctx, author).Preload("Question", "status = ?", model.StatusVisible)
	return page.Find[model.Answer](query, page.NewestFirst, request)
}

func (s *Service) selectPosts(ctx context.Context, author *model.User) *gorm.DB {
	return s.DB.WithContext(ctx).Where("author_id = ?", author.ID)
}
