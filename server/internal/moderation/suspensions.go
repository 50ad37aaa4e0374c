package moderation

import (
	"context"
	"time"

	"sefer/internal/account"
	"sefer/internal/decision"
	"sefer/internal/model"
	"sefer/internal/page"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SuspendedUser is an account that cannot post.
type SuspendedUser struct {
	ID          uuid.UUID
	DisplayName string
	SuspendedAt time.Time
	CreatedAt   time.Time
}

// GetPageKey implements page.Keyed.
func (u SuspendedUser) GetPageKey() (time.Time, uuid.UUID) { return u.CreatedAt, u.ID }

// ListSuspendedUsers returns the suspended accounts, newest account first.
func (s *Service) ListSuspendedUsers(ctx context.Context, request page.Request) (page.Page[SuspendedUser], error) {
	query := s.DB.WithContext(ctx).Table("users").Where("suspended_at IS NOT NULL AND deleted_at IS NULL")
	return page.Find[SuspendedUser](query, page.NewestFirst, request)
}

// Suspend stops userID from posting. The account can still read, and its posts stay.
func (s *Service) Suspend(ctx context.Context, moderator *model.User, userID uuid.UUID, reason model.Reason) error {
	if err := decision.RequireReason(reason); err != nil {
		return err
	}
	action := model.ModerationAction{Kind: model.ActionUserSuspended, Reason: reason}
	return s.setSuspendedAt(ctx, moderator, userID, new(s.Now()), action)
}

// Reinstate ends the suspension of userID.
func (s *Service) Reinstate(ctx context.Context, moderator *model.User, userID uuid.UUID) error {
	return s.setSuspendedAt(ctx, moderator, userID, nil, model.ModerationAction{Kind: model.ActionUserReinstated})
}

// setSuspendedAt records action only if the account's state changes.
func (s *Service) setSuspendedAt(
	ctx context.Context, moderator *model.User, userID uuid.UUID, suspendedAt *time.Time, action model.ModerationAction,
) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if user.IsModerator() && suspendedAt != nil {
			return ErrSuspendModerator
		}
		if (user.SuspendedAt == nil) == (suspendedAt == nil) {
			return nil
		}
		if err := tx.Model(user).Update("suspended_at", suspendedAt).Error; err != nil {
			return err
		}
		action.TargetID, action.UserID = userID.String(), &userID
		return s.Log.Record(tx, moderator, action)
	})
}
