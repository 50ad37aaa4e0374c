// Package claim handles requests to own a listing, and the ownership that follows from them.
package claim

import (
	"context"
	"errors"
	"time"

	"sefer/internal/account"
	"sefer/internal/decision"
	"sefer/internal/media"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/phone"
	"sefer/internal/place"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service stores and decides claims.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
	Log *decision.Log
}

// Input is a claim as its claimant typed it.
type Input struct {
	PlaceID     uuid.UUID
	Role        string
	Phone       string
	DocumentKey string
}

// Submit stores a claim. A claim on an owned place is stored as rejected.
// A second call with the same DocumentKey is a retry, and returns the first claim.
func (s *Service) Submit(ctx context.Context, claimant *model.User, input Input) (*model.Claim, error) {
	phoneE164, err := phone.Parse(input.Phone)
	if err != nil {
		return nil, ErrInvalidPhone
	}
	var submitted *model.Claim
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		claimed, err := place.Lock(tx, input.PlaceID)
		if err != nil {
			return err
		}
		// The lock keeps a claim from outliving a concurrent deletion of the account.
		if _, err := account.LockUser(tx, claimant.ID); err != nil {
			return err
		}
		submitted, err = findByDocument(tx, claimant, input)
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		if err := s.insertClaim(tx, claimant, claimed, input, phoneE164); err != nil {
			return err
		}
		submitted, err = findByDocument(tx, claimant, input)
		return err
	})
	return submitted, err
}

func (s *Service) insertClaim(tx *gorm.DB, claimant *model.User, claimed *model.Place, input Input, phoneE164 string) error {
	if claimed.IsOwnedBy(claimant.ID) {
		return ErrAlreadyOwner
	}
	created := model.Claim{
		ID: uuid.New(), PlaceID: claimed.ID, UserID: claimant.ID, ClaimantRole: input.Role, PhoneE164: phoneE164,
		Status: model.ClaimSubmitted, CreatedAt: s.Now(),
	}
	if claimed.OwnerID != nil {
		created.Status, created.Reason.Code, created.ReviewedAt = model.ClaimRejected, model.ReasonAlreadyOwned, &created.CreatedAt
	}
	err := tx.Create(&created).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrAlreadySubmitted
	}
	if err != nil {
		return err
	}
	return media.AttachToClaim(tx, claimant.ID, created.ID, input.DocumentKey)
}

func findByDocument(tx *gorm.DB, claimant *model.User, input Input) (*model.Claim, error) {
	var found model.Claim
	err := tx.Scopes(preloadDetails).
		Where("user_id = ? AND place_id = ?", claimant.ID, input.PlaceID).
		Take(&found, "id = (SELECT claim_id FROM media WHERE key = ?)", input.DocumentKey).Error
	return &found, err
}

func preloadDetails(query *gorm.DB) *gorm.DB {
	return query.Preload("Place").Preload("User").Preload("Document")
}

// ListForUser returns the claims of userID, newest first.
func (s *Service) ListForUser(ctx context.Context, userID uuid.UUID, request page.Request) (page.Page[model.Claim], error) {
	query := s.DB.WithContext(ctx).Scopes(preloadDetails, place.ExcludeRemoved).Where("user_id = ?", userID)
	return page.Find[model.Claim](query, page.NewestFirst, request)
}

// QueryQueue selects the claims that await a moderator.
func QueryQueue(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Claim{}).Scopes(place.ExcludeRemoved).Where("status = ?", model.ClaimSubmitted)
}

// ListQueue returns the claims that await a moderator, oldest first.
func (s *Service) ListQueue(ctx context.Context, request page.Request) (page.Page[model.Claim], error) {
	return page.Find[model.Claim](QueryQueue(s.DB.WithContext(ctx)).Scopes(preloadDetails), page.OldestFirst, request)
}
