package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"sefer/internal/locale"
	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Profiles reads and changes a user's own profile.
type Profiles struct {
	DB  *gorm.DB
	Now func() time.Time
}

// ProfileChanges holds the fields to change. A nil field keeps its value.
type ProfileChanges struct {
	DisplayName  *string
	Locale       *locale.Language
	AcceptsRules bool
}

// ActivityCounts counts a user's rows in any status.
type ActivityCounts struct {
	ReviewCount     int
	QuestionCount   int
	AnswerCount     int
	ClaimCount      int
	OwnedPlaceCount int
}

// LockUser returns the undeleted user with id, with a row lock until tx ends.
func LockUser(tx *gorm.DB, id uuid.UUID) (*model.User, error) {
	var user model.User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ? AND deleted_at IS NULL", id).Error
	return &user, err
}

// Update applies changes to the user with userID and returns the result.
func (p *Profiles) Update(ctx context.Context, userID uuid.UUID, changes ProfileChanges) (user *model.User, err error) {
	err = p.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if user, err = LockUser(tx, userID); err != nil {
			return err
		}
		if err := p.applyChanges(user, changes); err != nil {
			return err
		}
		return tx.Select("display_name", "locale", "rules_accepted_at").Updates(user).Error
	})
	return user, err
}

func (p *Profiles) applyChanges(user *model.User, changes ProfileChanges) (err error) {
	if changes.DisplayName != nil {
		if user.DisplayName, err = ParseDisplayName(*changes.DisplayName); err != nil {
			return err
		}
	}
	if changes.Locale != nil {
		user.Locale = *changes.Locale
	}
	if changes.AcceptsRules && user.RulesAcceptedAt == nil {
		// Acceptance is what permits posting, and a post needs an author's name.
		if user.DisplayName == "" {
			return ErrInvalidDisplayName
		}
		user.RulesAcceptedAt = new(p.Now())
	}
	return nil
}

// CountActivity returns the counts that the Profile screen shows.
func (p *Profiles) CountActivity(ctx context.Context, userID uuid.UUID) (ActivityCounts, error) {
	var counts ActivityCounts
	err := p.DB.WithContext(ctx).Raw(`SELECT
		(SELECT count(*) FROM reviews WHERE author_id = @id) AS review_count,
		(SELECT count(*) FROM questions WHERE author_id = @id) AS question_count,
		(SELECT count(*) FROM answers WHERE author_id = @id) AS answer_count,
		(SELECT count(*) FROM claims WHERE user_id = @id) AS claim_count,
		(SELECT count(*) FROM claims WHERE user_id = @id AND status = 'approved') AS owned_place_count`,
		sql.Named("id", userID)).Scan(&counts).Error
	return counts, err
}

// GrantModerator gives the moderator role to the account of an address.
func GrantModerator(ctx context.Context, db *gorm.DB, emailText string) error {
	address, err := ParseEmail(emailText)
	if err != nil {
		return fmt.Errorf("%q is not an email address", emailText)
	}
	result := db.WithContext(ctx).Model(&model.User{}).Where("email = ?", address).Update("role", model.RoleModerator)
	if result.Error == nil && result.RowsAffected == 0 {
		return errors.New("no account has this address; sign in with it in the app first")
	}
	return result.Error
}
