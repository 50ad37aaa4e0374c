package account

import (
	"context"
	"time"

	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// maxBlockCount bounds the list, which the app loads whole.
const maxBlockCount = 1000

// Blocks lets a user hide the content of other users.
type Blocks struct {
	DB  *gorm.DB
	Now func() time.Time
}

// List returns the users that userID has blocked, newest block first.
func (b *Blocks) List(ctx context.Context, userID uuid.UUID) ([]model.User, error) {
	var blocked []model.User
	err := b.DB.WithContext(ctx).
		Joins("JOIN blocks ON blocks.blocked_user_id = users.id AND blocks.user_id = ?", userID).
		Order("blocks.created_at DESC").Find(&blocked).Error
	return blocked, err
}

// Add blocks blockedUserID for userID. It is idempotent.
func (b *Blocks) Add(ctx context.Context, userID, blockedUserID uuid.UUID) error {
	if userID == blockedUserID {
		return ErrSelfBlock
	}
	db := b.DB.WithContext(ctx)
	if err := db.Take(&model.User{}, "id = ? AND deleted_at IS NULL", blockedUserID).Error; err != nil {
		return err
	}
	var otherCount int64
	err := db.Model(&model.Block{}).Where("user_id = ? AND blocked_user_id <> ?", userID, blockedUserID).Count(&otherCount).Error
	if err != nil {
		return err
	}
	if otherCount >= maxBlockCount {
		return ErrTooManyBlocks
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&model.Block{UserID: userID, BlockedUserID: blockedUserID, CreatedAt: b.Now()}).Error
}

// Remove unblocks blockedUserID for userID. It is idempotent.
func (b *Blocks) Remove(ctx context.Context, userID, blockedUserID uuid.UUID) error {
	return b.DB.WithContext(ctx).Delete(&model.Block{}, "user_id = ? AND blocked_user_id = ?", userID, blockedUserID).Error
}

// ExcludeBlockedAuthors is a GORM scope that drops the rows whose author_id viewer has blocked.
// A nil viewer is a visitor.
func ExcludeBlockedAuthors(viewer *model.User) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if viewer == nil {
			return query
		}
		return query.Where("? NOT IN (SELECT blocked_user_id FROM blocks WHERE user_id = ?)",
			clause.Column{Table: clause.CurrentTable, Name: "author_id"}, viewer.ID)
	}
}
