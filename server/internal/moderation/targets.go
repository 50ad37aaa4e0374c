package moderation

import (
	"sefer/internal/model"
	"sefer/internal/place"
	"sefer/internal/posthold"
	"sefer/internal/review"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Target identifies one item of content.
type Target struct {
	Type model.TargetType
	ID   uuid.UUID
}

// content is one row of the view reportable_content.
type content struct {
	AuthorID *uuid.UUID
	PlaceID  *uuid.UUID
	Status   model.ContentStatus
}

// contentStore changes the items of one TargetType.
type contentStore interface {
	// lockItem serializes the reports and decisions on the item with id until tx ends.
	lockItem(tx *gorm.DB, id uuid.UUID) error
	// setStatus hides the item for reason, or restores it.
	setStatus(tx *gorm.DB, id uuid.UUID, status model.ContentStatus, reason model.StatusReason) error
}

// contentStores has an entry for each branch of the view reportable_content.
var contentStores = map[model.TargetType]contentStore{
	model.TargetReview:      reviewStore{},
	model.TargetOwnerReply:  replyStore{},
	model.TargetQuestion:    tableStore{model.TargetQuestion, "questions"},
	model.TargetAnswer:      tableStore{model.TargetAnswer, "answers"},
	model.TargetGuideAnswer: tableStore{model.TargetGuideAnswer, "guide_messages"},
}

func lockContent(tx *gorm.DB, target Target) (content, error) {
	var locked content
	if err := contentStores[target.Type].lockItem(tx, target.ID); err != nil {
		return locked, err
	}
	err := tx.Table("reportable_content").Scopes(selectTarget(target)).Take(&locked).Error
	return locked, err
}

func selectTarget(target Target) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("target_type = ? AND target_id = ?", target.Type, target.ID)
	}
}

// tableStore serves a table that has the columns id and status.
type tableStore struct {
	targetType model.TargetType
	table      string
}

func (s tableStore) lockItem(tx *gorm.DB, id uuid.UUID) error {
	var row struct{ ID uuid.UUID }
	return tx.Table(s.table).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&row, "id = ?", id).Error
}

func (s tableStore) setStatus(tx *gorm.DB, id uuid.UUID, status model.ContentStatus, _ model.StatusReason) error {
	if err := tx.Table(s.table).Where("id = ?", id).Update("status", status).Error; err != nil {
		return err
	}
	return posthold.Update(tx, s.targetType, id, status)
}

type reviewStore struct{}

func (reviewStore) lockItem(tx *gorm.DB, id uuid.UUID) error {
	_, err := place.LockWithRow(tx, &model.Review{}, id)
	return err
}

// setStatus never publishes an owner's own review, nor a pending one, which has its own queue.
func (reviewStore) setStatus(tx *gorm.DB, id uuid.UUID, status model.ContentStatus, reason model.StatusReason) error {
	var current model.Review
	if err := tx.Take(&current, "id = ?", id).Error; err != nil {
		return err
	}
	if current.StatusReason == model.ReasonOwnPlace || (current.Status == model.StatusPending && status == model.StatusVisible) {
		return nil
	}
	return review.SetStatus(tx, id, status, reason)
}

type replyStore struct{ reviewStore }

func (replyStore) setStatus(tx *gorm.DB, id uuid.UUID, status model.ContentStatus, _ model.StatusReason) error {
	if err := tx.Model(&model.Review{ID: id}).Update("owner_reply_status", status).Error; err != nil {
		return err
	}
	return posthold.Update(tx, model.TargetOwnerReply, id, status)
}
