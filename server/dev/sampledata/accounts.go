package sampledata

import (
	"context"
	"fmt"
	"time"

	"sefer/internal/account"
	"sefer/internal/locale"
	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	reviewerCount = 12
	accountAge    = 120 * 24 * time.Hour
)

// Account is a demo account. It signs in by emailed code, as any account does.
type Account struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	Role        model.Role
	Locale      locale.Language
}

// The demo accounts.
var (
	Member    = newAccount("member@sefer.test", "Demo Member", model.RoleMember, locale.English)
	Owner     = newAccount("owner@sefer.test", "Demo Owner", model.RoleOwner, locale.English)
	Moderator = newAccount("moderator@sefer.test", "Demo Moderator", model.RoleModerator, locale.English)
	// Reviewers write the demo posts. Those at an even index have English names, the others Amharic names.
	Reviewers = newReviewers()
)

func newAccount(email, displayName string, role model.Role, language locale.Language) Account {
	id := uuid.NewSHA1(uuid.NameSpaceURL, []byte("mailto:"+email))
	return Account{ID: id, Email: email, DisplayName: displayName, Role: role, Locale: language}
}

func newReviewers() []Account {
	nameFormat := locale.Text{En: "Sample reviewer %d", Am: "ናሙና ገምጋሚ %d"}
	languages := []locale.Language{locale.English, locale.Amharic}
	reviewers := make([]Account, reviewerCount)
	for index := range reviewers {
		number, language := index+1, languages[index%len(languages)]
		reviewers[index] = newAccount(
			fmt.Sprintf("reviewer%d@sefer.test", number), fmt.Sprintf(nameFormat.In(language), number), model.RoleMember, language)
	}
	return reviewers
}

// Load returns the stored user of a.
func (a Account) Load(db *gorm.DB) (*model.User, error) {
	var user model.User
	if err := db.Take(&user, "id = ?", a.ID).Error; err != nil {
		return nil, fmt.Errorf("load demo account %q: %w", a.DisplayName, err)
	}
	return &user, nil
}

// SeedAccounts stores the demo accounts that signIn's database lacks.
func SeedAccounts(ctx context.Context, signIn *account.SignIn) error {
	createdAt := signIn.Now().Add(-accountAge)
	var users []model.User
	for _, demo := range append([]Account{Member, Owner, Moderator}, Reviewers...) {
		users = append(users, model.User{
			ID: demo.ID, Email: &demo.Email, EmailFingerprint: signIn.ComputeFingerprint(demo.Email),
			DisplayName: demo.DisplayName, Locale: demo.Locale, Role: demo.Role, RulesAcceptedAt: &createdAt, CreatedAt: createdAt,
		})
	}
	return signIn.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&users).Error
}

// DescribeAccounts returns the line that tells a developer how to sign in.
func DescribeAccounts() string {
	return fmt.Sprintf("Demo accounts: %s, %s, %s. Their sign-in codes are printed here.", Member.Email, Owner.Email, Moderator.Email)
}
