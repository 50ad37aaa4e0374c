package review

import (
	"sefer/internal/model"

	"gorm.io/gorm"
)

// MarkBlockedReplies is a GORM scope that sets IsReplyBlocked on the reviews of places whose owner viewer
// has blocked. A nil viewer is a visitor.
func MarkBlockedReplies(viewer *model.User) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if viewer == nil {
			return query
		}
		return query.Select(`reviews.*, EXISTS (
			SELECT FROM places JOIN blocks ON blocks.blocked_user_id = places.owner_id
			WHERE places.id = reviews.place_id AND blocks.user_id = ?) AS is_reply_blocked`, viewer.ID)
	}
}
