package model

import (
	"time"

	"sefer/internal/hours"

	"github.com/google/uuid"
)

// SubmissionStatus is the state of a Suggestion or a Correction.
type SubmissionStatus string

// The submission states.
const (
	Submitted SubmissionStatus = "submitted"
	Approved  SubmissionStatus = "approved"
	Rejected  SubmissionStatus = "rejected"
)

// Suggestion is a place that a member found missing. On approval the Place takes its id.
type Suggestion struct {
	ID        uuid.UUID
	AuthorID  uuid.UUID
	Author    *User
	Name      string
	Category  Category
	Lat       float64
	Lng       float64
	CityID    string
	Status    SubmissionStatus
	Reason    Reason `gorm:"embedded;embeddedPrefix:reason_"`
	CreatedAt time.Time
}

// GetPageKey implements page.Keyed.
func (s Suggestion) GetPageKey() (time.Time, uuid.UUID) { return s.CreatedAt, s.ID }

// CorrectionKind is the fault that a Correction reports.
type CorrectionKind string

// The correction kinds.
const (
	CorrectionClosed      CorrectionKind = "closed"
	CorrectionDuplicate   CorrectionKind = "duplicate"
	CorrectionPrivateHome CorrectionKind = "private_home"
	CorrectionWrong       CorrectionKind = "wrong"
)

// Correction is a member's report on a place.
type Correction struct {
	ID       uuid.UUID
	PlaceID  uuid.UUID
	Place    *Place
	AuthorID uuid.UUID
	Author   *User
	Kind     CorrectionKind
	Changes  PlaceChanges `gorm:"serializer:json"`
	Note     string
	Status   SubmissionStatus
	// WasPlaceClosed records whether Place was closed when a moderator decided.
	WasPlaceClosed bool
	CreatedAt      time.Time
}

// GetPageKey implements page.Keyed.
func (c Correction) GetPageKey() (time.Time, uuid.UUID) { return c.CreatedAt, c.ID }

// Position is a point in degrees.
type Position struct {
	Lat float64 `json:"lat"`
	Lng float64 `json:"lng"`
}

// PlaceChanges is an edit of a Place. A nil field keeps its value.
type PlaceChanges struct {
	NameEn      *string      `json:"nameEn,omitempty"`
	NameAm      *string      `json:"nameAm,omitempty"`
	Category    *Category    `json:"category,omitempty"`
	Position    *Position    `json:"position,omitempty"`
	Phones      *[]string    `json:"phones,omitempty"`
	Hours       *hours.Week  `json:"hours,omitempty"`
	Description *string      `json:"description,omitempty"`
	PhotoKeys   *[]string    `json:"photoKeys,omitempty"`
	Status      *PlaceStatus `json:"status,omitempty"`
}
