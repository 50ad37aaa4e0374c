package apptest

import (
	"sefer/internal/locale"
	"sefer/internal/model"

	"github.com/google/uuid"
)

// CreateQuestion stores a visible general question by author, after changes have modified it.
func (s *Server) CreateQuestion(author *model.User, changes ...func(*model.Question)) *model.Question {
	created := &model.Question{
		ID: uuid.New(), AuthorID: author.ID, Text: "Is there parking nearby?", Status: model.StatusVisible, CreatedAt: s.Now(),
	}
	for _, change := range changes {
		change(created)
	}
	created.Lang = locale.DetectLanguage(created.Text)
	s.Insert(created)
	return created
}

// AskAbout returns a change for CreateQuestion that makes subject the question's place.
func AskAbout(subject *model.Place) func(*model.Question) {
	return func(question *model.Question) { question.PlaceID = &subject.ID }
}

// CreateAnswer stores a visible answer by author, after changes have modified it.
func (s *Server) CreateAnswer(author *model.User, question *model.Question, changes ...func(*model.Answer)) *model.Answer {
	created := &model.Answer{
		ID: uuid.New(), QuestionID: question.ID, AuthorID: author.ID, Text: "Yes, behind the building.",
		Status: model.StatusVisible, CreatedAt: s.Now(),
	}
	for _, change := range changes {
		change(created)
	}
	created.Lang = locale.DetectLanguage(created.Text)
	s.Insert(created)
	return created
}
