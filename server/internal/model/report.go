package model

import (
	"time"

	"github.com/google/uuid"
)

// TargetType is a kind of content that can be reported.
type TargetType string

// The target types. The id of an owner's reply is the id of its review.
const (
	TargetReview      TargetType = "review"
	TargetOwnerReply  TargetType = "owner_reply"
	TargetQuestion    TargetType = "question"
	TargetAnswer      TargetType = "answer"
	TargetGuideAnswer TargetType = "guide_answer"
)

// CaseStatus is the state of a ReportCase.
type CaseStatus string

// A case is open until a moderator hides or restores its content.
const (
	CaseOpen     CaseStatus = "open"
	CaseHidden   CaseStatus = "hidden"
	CaseRestored CaseStatus = "restored"
)

// ReportCase groups the reports on one item of content.
type ReportCase struct {
	ID         uuid.UUID
	TargetType TargetType
	TargetID   uuid.UUID
	Status     CaseStatus
	Reports    []Report `gorm:"foreignKey:CaseID"`
	CreatedAt  time.Time

	// The queue's query reads these from the view reportable_content.
	Text          string        `gorm:"->"`
	ContentStatus ContentStatus `gorm:"->"`
	AuthorID      *uuid.UUID    `gorm:"->"`
	Author        *User
	PlaceID       *uuid.UUID `gorm:"->"`
	Place         *Place
	ReviewPhotos  []Media `gorm:"foreignKey:ReviewID;references:TargetID"`
}

// GetPageKey implements page.Keyed.
func (c ReportCase) GetPageKey() (time.Time, uuid.UUID) { return c.CreatedAt, c.ID }

// Report is one user's report on one item of content.
type Report struct {
	ID                  uuid.UUID
	CaseID              uuid.UUID
	ReporterID          uuid.UUID
	Reporter            *User
	ReporterFingerprint string
	Reason              string
	Note                string
	CreatedAt           time.Time
}
