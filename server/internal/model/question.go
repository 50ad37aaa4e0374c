package model

import (
	"time"

	"sefer/internal/locale"

	"github.com/google/uuid"
)

// Question is a community question, about one place or general.
type Question struct {
	ID        uuid.UUID
	PlaceID   *uuid.UUID
	Place     *Place
	AuthorID  uuid.UUID
	Author    *User
	Text      string
	Lang      locale.Language
	Status    ContentStatus
	CreatedAt time.Time
	// AnswerCount is computed by the query that loads the question.
	AnswerCount int `gorm:"->"`
}

// Answer is a reply to a Question.
type Answer struct {
	ID         uuid.UUID
	QuestionID uuid.UUID
	Question   *Question
	AuthorID   uuid.UUID
	Author     *User
	Text       string
	Lang       locale.Language
	Status     ContentStatus
	CreatedAt  time.Time
}

// GetPageKey implements page.Keyed.
func (q Question) GetPageKey() (time.Time, uuid.UUID) { return q.CreatedAt, q.ID }

// GetPageKey implements page.Keyed.
func (a Answer) GetPageKey() (time.Time, uuid.UUID) { return a.CreatedAt, a.ID }
