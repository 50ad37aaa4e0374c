package api

import (
	"context"

	"sefer/internal/model"
)

// ListOwnReviews implements GET /me/reviews.
func (h *Handler) ListOwnReviews(ctx context.Context, request ListOwnReviewsRequestObject) (ListOwnReviewsResponseObject, error) {
	reviews, err := h.Activity.ListReviews(ctx, getViewer(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListOwnReviews200JSONResponse(p.presentReviewPage(reviews)), nil
}

// ListOwnQuestions implements GET /me/questions.
func (h *Handler) ListOwnQuestions(ctx context.Context, request ListOwnQuestionsRequestObject) (ListOwnQuestionsResponseObject, error) {
	questions, err := h.Activity.ListQuestions(ctx, getViewer(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListOwnQuestions200JSONResponse(p.presentQuestionPage(questions)), nil
}

// ListOwnAnswers implements GET /me/answers.
func (h *Handler) ListOwnAnswers(ctx context.Context, request ListOwnAnswersRequestObject) (ListOwnAnswersResponseObject, error) {
	answers, err := h.Activity.ListAnswers(ctx, getViewer(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return ListOwnAnswers200JSONResponse{Items: presentAll(answers.Items, presentOwnAnswer), NextCursor: omitZero(answers.NextCursor)}, err
}

func presentOwnAnswer(answer *model.Answer) OwnAnswer {
	return OwnAnswer{
		ID:           answer.ID,
		QuestionID:   answer.QuestionID,
		QuestionText: presentOptional(answer.Question, getQuestionText),
		Text:         answer.Text,
		Status:       ContentStatus(answer.Status),
		CreatedAt:    answer.CreatedAt,
	}
}

func getQuestionText(question *model.Question) string {
	return question.Text
}
