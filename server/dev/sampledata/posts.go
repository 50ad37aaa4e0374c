package sampledata

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"sefer/dev/illustration"
	"sefer/internal/api"
	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/question"
	"sefer/internal/review"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

// ListPostTexts returns every demo post in both languages. Its author posts the side in the account's language.
// The translations are model-labelled.
func ListPostTexts() []locale.Text {
	var texts []locale.Text
	for _, demo := range demoReviews {
		texts = append(texts, demo.text)
	}
	for _, demo := range demoQuestions {
		texts = append(texts, demo.text)
		for _, answer := range demo.answers {
			texts = append(texts, answer.text)
		}
	}
	return texts
}

// SeedPosts posts the demo reviews, questions and answers through services, unless the database has a question.
func SeedPosts(ctx context.Context, services *api.Handler) error {
	var questionCount int64
	if err := services.DB.WithContext(ctx).Model(&model.Question{}).Count(&questionCount).Error; err != nil || questionCount > 0 {
		return err
	}
	group, groupCtx := errgroup.WithContext(ctx)
	for _, demo := range demoReviews {
		group.Go(func() error { return postReview(groupCtx, services, demo) })
	}
	if err := group.Wait(); err != nil {
		return fmt.Errorf("seed demo reviews: %w", err)
	}
	for _, demo := range demoQuestions {
		if err := postQuestion(ctx, services, demo); err != nil {
			return fmt.Errorf("seed demo questions: %w", err)
		}
	}
	return nil
}

func postReview(ctx context.Context, services *api.Handler, demo demoReview) error {
	author, err := demo.author.Load(services.DB)
	if err != nil {
		return err
	}
	content := review.Content{Rating: demo.rating, Text: demo.text.In(author.Locale)}
	for _, scene := range demo.photos {
		photo, err := illustration.EncodeJPEG(scene)
		if err != nil {
			return err
		}
		key, err := services.Media.Upload(ctx, author.ID, bytes.NewReader(photo))
		if err != nil {
			return err
		}
		content.PhotoKeys = append(content.PhotoKeys, key)
	}
	reviews := *services.Reviews
	reviews.Now = newPastClock(services.Now, demo.age)
	_, err = reviews.Create(ctx, author, derivePostID(demo.text), GetPlaceID(demo.placeName), content)
	return err
}

func postQuestion(ctx context.Context, services *api.Handler, demo demoQuestion) error {
	author, err := demo.author.Load(services.DB)
	if err != nil {
		return err
	}
	input := question.NewQuestion{ID: derivePostID(demo.text), Text: demo.text.In(author.Locale)}
	if demo.placeName != "" {
		input.PlaceID = new(GetPlaceID(demo.placeName))
	}
	questions := *services.Questions
	questions.Now = newPastClock(services.Now, demo.age)
	if _, err := questions.Create(ctx, author, input); err != nil {
		return err
	}
	for _, answer := range demo.answers {
		if err := postAnswer(ctx, services, input.ID, answer); err != nil {
			return err
		}
	}
	return nil
}

func postAnswer(ctx context.Context, services *api.Handler, questionID uuid.UUID, demo demoAnswer) error {
	author, err := demo.author.Load(services.DB)
	if err != nil {
		return err
	}
	questions := *services.Questions
	questions.Now = newPastClock(services.Now, demo.age)
	_, err = questions.CreateAnswer(ctx, author, question.NewAnswer{
		ID: derivePostID(demo.text), QuestionID: questionID, Text: demo.text.In(author.Locale),
	})
	return err
}

// derivePostID gives a post the same id on every run, so an interrupted run can be repeated.
func derivePostID(text locale.Text) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(text.En))
}

func newPastClock(now func() time.Time, age time.Duration) func() time.Time {
	return func() time.Time { return now().Add(-age) }
}
