package api

import (
	"context"

	"sefer/internal/model"
	"sefer/internal/question"
)

// CreateQuestion implements POST /questions.
func (h *Handler) CreateQuestion(ctx context.Context, request CreateQuestionRequestObject) (CreateQuestionResponseObject, error) {
	created, err := h.Questions.Create(ctx, getViewer(ctx), question.NewQuestion{
		ID: request.Body.ID, PlaceID: request.Body.PlaceID, Text: request.Body.Text,
	})
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return CreateQuestion201JSONResponse(p.presentQuestion(created)), nil
}

// GetQuestionThread implements GET /questions/{id}.
func (h *Handler) GetQuestionThread(ctx context.Context, request GetQuestionThreadRequestObject) (GetQuestionThreadResponseObject, error) {
	found, err := h.Questions.Find(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	answers, err := h.Questions.ListAnswers(ctx, getViewer(ctx), found, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return GetQuestionThread200JSONResponse{
		Question:   p.presentQuestion(found),
		Items:      presentAll(answers.Items, presentAnswer),
		NextCursor: omitZero(answers.NextCursor),
	}, nil
}

// DeleteQuestion implements DELETE /questions/{id}.
func (h *Handler) DeleteQuestion(ctx context.Context, request DeleteQuestionRequestObject) (DeleteQuestionResponseObject, error) {
	return DeleteQuestion204Response{}, h.Questions.Delete(ctx, getViewer(ctx), request.ID)
}

// ListPlaceQuestions implements GET /places/{id}/questions.
func (h *Handler) ListPlaceQuestions(ctx context.Context, request ListPlaceQuestionsRequestObject) (ListPlaceQuestionsResponseObject, error) {
	questions, err := h.PlacePages.ListQuestions(ctx, getViewer(ctx), request.ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListPlaceQuestions200JSONResponse(p.presentQuestionPage(questions)), nil
}

// CreateAnswer implements POST /answers.
func (h *Handler) CreateAnswer(ctx context.Context, request CreateAnswerRequestObject) (CreateAnswerResponseObject, error) {
	created, err := h.Questions.CreateAnswer(ctx, getViewer(ctx), question.NewAnswer{
		ID: request.Body.ID, QuestionID: request.Body.QuestionID, Text: request.Body.Text,
	})
	if err != nil {
		return nil, err
	}
	return CreateAnswer201JSONResponse(presentAnswer(created)), nil
}

// DeleteAnswer implements DELETE /answers/{id}.
func (h *Handler) DeleteAnswer(ctx context.Context, request DeleteAnswerRequestObject) (DeleteAnswerResponseObject, error) {
	return DeleteAnswer204Response{}, h.Questions.DeleteAnswer(ctx, getViewer(ctx), request.ID)
}

// presentAnswer needs answer.Question.Place to mark the owner's answer.
func presentAnswer(answer *model.Answer) Answer {
	return Answer{
		ID:          answer.ID,
		QuestionID:  answer.QuestionID,
		Author:      presentAuthor(answer.Author),
		Text:        answer.Text,
		Lang:        Language(answer.Lang),
		Status:      ContentStatus(answer.Status),
		IsFromOwner: answer.Question != nil && answer.Question.Place != nil && answer.Question.Place.IsOwnedBy(answer.AuthorID),
		CreatedAt:   answer.CreatedAt,
	}
}
