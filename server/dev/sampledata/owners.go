package sampledata

import (
	"bytes"
	"context"

	"sefer/dev/illustration"
	"sefer/internal/claim"
	"sefer/internal/decision"
	"sefer/internal/model"
)

// seedOwner makes Owner the owner of two places, and completes the first: a description, photos and one reply.
func (s *moderationSeeder) seedOwner(ctx context.Context) error {
	for _, placeName := range []string{"Sample Buna", "Sample Garden Hotel"} {
		submitted, err := s.submitClaim(ctx, Owner, placeName, "owner")
		if err != nil {
			return err
		}
		if err := s.services.Claims.Decide(ctx, submitted.ID, decision.Decision{Moderator: s.getUser(Moderator), IsApproved: true}); err != nil {
			return err
		}
	}
	owner, cafeID := s.getUser(Owner), GetPlaceID("Sample Buna")
	photoKeys, err := s.uploadScenes(ctx, Owner, illustration.DrawJebena, illustration.DrawMacchiato)
	if err != nil {
		return err
	}
	err = s.services.Listings.Update(ctx, owner, cafeID, model.PlaceChanges{
		Description: new("We roast Sidama and Harar beans every morning, and serve them from the jebena all day."), PhotoKeys: &photoKeys,
	})
	if err != nil {
		return err
	}
	var oldest model.Review
	if err := s.services.DB.WithContext(ctx).Order("created_at").Take(&oldest, "place_id = ?", cafeID).Error; err != nil {
		return err
	}
	return s.services.Replies.Set(ctx, owner, oldest.ID, "እናመሰግናለን። በድጋሚ እንጠብቅዎታለን።")
}

func (s *moderationSeeder) submitClaim(ctx context.Context, claimant Account, placeName, role string) (*model.Claim, error) {
	keys, err := s.uploadScenes(ctx, claimant, illustration.DrawDocument)
	if err != nil {
		return nil, err
	}
	return s.services.Claims.Submit(ctx, s.getUser(claimant), claim.Input{
		PlaceID: GetPlaceID(placeName), Role: role, Phone: demoPhone, DocumentKey: keys[0],
	})
}

func (s *moderationSeeder) uploadScenes(ctx context.Context, uploader Account, scenes ...illustration.Scene) ([]string, error) {
	var keys []string
	for _, scene := range scenes {
		photo, err := illustration.EncodeJPEG(scene)
		if err != nil {
			return nil, err
		}
		key, err := s.services.Media.Upload(ctx, uploader.ID, bytes.NewReader(photo))
		if err != nil {
			return nil, err
		}
		keys = append(keys, key)
	}
	return keys, nil
}
