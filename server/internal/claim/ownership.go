package claim

import (
	"context"
	"errors"

	"sefer/internal/account"
	"sefer/internal/decision"
	"sefer/internal/model"
	"sefer/internal/notification"
	"sefer/internal/place"
	"sefer/internal/reply"
	"sefer/internal/review"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Decide approves or rejects the submitted claim with id. The lock on the place serializes
// concurrent approvals, and the index claims_one_approved_per_place refuses a second owner.
func (s *Service) Decide(ctx context.Context, id uuid.UUID, verdict decision.Decision) error {
	if err := verdict.Validate(); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var decided model.Claim
		if _, err := place.LockWithRow(tx, &decided, id); err != nil {
			return err
		}
		if decided.Status != model.ClaimSubmitted {
			return decision.ErrAlreadyDecided
		}
		action := model.ModerationAction{TargetID: id.String(), PlaceID: &decided.PlaceID, UserID: &decided.UserID}
		var err error
		if verdict.IsApproved {
			action.Kind = model.ActionClaimApproved
			err = s.approveClaim(tx, &decided)
		} else {
			action.Kind, action.Reason = model.ActionClaimRejected, verdict.Reason
			err = s.closeClaim(tx, &decided, model.ClaimRejected, verdict.Reason)
		}
		if err != nil {
			return err
		}
		return s.Log.Record(tx, verdict.Moderator, action)
	})
}

// Revoke removes the owner of placeID, and the replies that speak for that owner.
func (s *Service) Revoke(ctx context.Context, moderator *model.User, placeID uuid.UUID, reason model.Reason) error {
	if err := decision.RequireReason(reason); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := place.Lock(tx, placeID); err != nil {
			return err
		}
		var approved model.Claim
		err := tx.Take(&approved, "place_id = ? AND status = ?", placeID, model.ClaimApproved).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrNoOwner
		}
		if err != nil {
			return err
		}
		if err := s.endOwnership(tx, &approved, reason); err != nil {
			return err
		}
		return s.Log.Record(tx, moderator, model.ModerationAction{
			Kind: model.ActionOwnershipRevoked, TargetID: approved.ID.String(), PlaceID: &placeID, UserID: &approved.UserID, Reason: reason,
		})
	})
}

func (s *Service) approveClaim(tx *gorm.DB, approved *model.Claim) error {
	if err := s.closeClaim(tx, approved, model.ClaimApproved, model.Reason{}); err != nil {
		return err
	}
	if err := setOwner(tx, approved, &approved.UserID); err != nil {
		return err
	}
	if err := hideOwnReview(tx, approved); err != nil {
		return err
	}
	var competing []model.Claim
	if err := tx.Find(&competing, "place_id = ? AND status = ?", approved.PlaceID, model.ClaimSubmitted).Error; err != nil {
		return err
	}
	for _, other := range competing {
		if err := s.closeClaim(tx, &other, model.ClaimRejected, model.Reason{Code: model.ReasonAlreadyOwned}); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) endOwnership(tx *gorm.DB, approved *model.Claim, reason model.Reason) error {
	if reason.Code == "" {
		reason.Code = model.ReasonRevoked
	}
	if err := s.closeClaim(tx, approved, model.ClaimRejected, reason); err != nil {
		return err
	}
	if err := reply.DeleteAllOfPlace(tx, approved.PlaceID); err != nil {
		return err
	}
	return setOwner(tx, approved, nil)
}

// closeClaim stores the outcome of a claim and notifies its claimant.
func (s *Service) closeClaim(tx *gorm.DB, closed *model.Claim, status model.ClaimStatus, reason model.Reason) error {
	now := s.Now()
	err := tx.Model(closed).Updates(map[string]any{
		"status": status, "reason_code": reason.Code, "reason_note": reason.Note, "reviewed_at": now,
	}).Error
	if err != nil {
		return err
	}
	kind := model.NotificationClaimRejected
	if status == model.ClaimApproved {
		kind = model.NotificationClaimApproved
	}
	return notification.Create(tx, model.Notification{UserID: closed.UserID, Kind: kind, PlaceID: &closed.PlaceID, CreatedAt: now})
}

// setOwner stores ownerID on the place of decided and derives the claimant's role. A moderator stays one.
func setOwner(tx *gorm.DB, decided *model.Claim, ownerID *uuid.UUID) error {
	// The lock orders this against a decision on another place of the same claimant.
	claimant, err := account.LockUser(tx, decided.UserID)
	if err != nil {
		return err
	}
	if err := tx.Model(&model.Place{ID: decided.PlaceID}).UpdateColumn("owner_id", ownerID).Error; err != nil {
		return err
	}
	if claimant.IsModerator() {
		return nil
	}
	role := gorm.Expr("CASE WHEN EXISTS (SELECT FROM places WHERE owner_id = users.id) THEN ? ELSE ? END", model.RoleOwner, model.RoleMember)
	return tx.Model(claimant).Update("role", role).Error
}

// hideOwnReview takes the claimant's earlier review out of the rating. The fingerprint also finds
// one that the same address wrote from a deleted account.
func hideOwnReview(tx *gorm.DB, approved *model.Claim) error {
	var own model.Review
	err := tx.Take(&own, "place_id = ? AND author_fingerprint = (SELECT email_fingerprint FROM users WHERE id = ?)",
		approved.PlaceID, approved.UserID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return review.SetStatus(tx, own.ID, model.StatusHidden, model.ReasonOwnPlace)
}
