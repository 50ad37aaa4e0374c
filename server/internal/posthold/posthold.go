// Package posthold stops an author from posting a hidden question, answer or owner's reply again.
// Reviews have a hold of their own, which sends the next one to the moderators' queue.
package posthold

import (
	"sefer/internal/apperror"
	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ErrTextHidden refuses a text that is on hold.
var ErrTextHidden = apperror.NewFieldError("text", "text_hidden",
	"An earlier post of yours with this text was hidden, so it can't be posted again.",
	"ይህን ጽሑፍ የያዘ የቀድሞ ልጥፍዎ ስለተደበቀ እንደገና መለጠፍ አይቻልም።")

// Update starts a hold on the text of a post whose new status is hidden, and ends it otherwise.
func Update(tx *gorm.DB, targetType model.TargetType, id uuid.UUID, status model.ContentStatus) error {
	hold := tx.Table("reportable_content").Joins("JOIN users ON users.id = author_id").
		Select("email_fingerprint, compute_text_digest(text)").Where("target_type = ? AND target_id = ?", targetType, id)
	if status == model.StatusHidden {
		return tx.Exec("INSERT INTO post_holds (author_fingerprint, text_digest) ? ON CONFLICT DO NOTHING", hold).Error
	}
	return tx.Exec("DELETE FROM post_holds WHERE (author_fingerprint, text_digest) IN (?)", hold).Error
}

// CheckText returns ErrTextHidden if text is on hold for the address of author.
func CheckText(db *gorm.DB, author *model.User, text string) error {
	var holdCount int64
	err := db.Table("post_holds").
		Where("author_fingerprint = ? AND text_digest = compute_text_digest(?)", author.EmailFingerprint, text).Count(&holdCount).Error
	if err == nil && holdCount > 0 {
		return ErrTextHidden
	}
	return err
}
