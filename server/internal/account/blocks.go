package account

import (
	"sefer/internal/model"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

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
