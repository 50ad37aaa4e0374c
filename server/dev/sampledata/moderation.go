package sampledata

import (
	"context"
	"errors"
	"fmt"

	"sefer/internal/api"
	"sefer/internal/decision"
	"sefer/internal/hours"
	"sefer/internal/model"
	"sefer/internal/moderation"
	"sefer/internal/review"

	"github.com/google/uuid"
)

const demoPhone = "0911 000 000"

type moderationSeeder struct {
	services *api.Handler
	users    map[uuid.UUID]*model.User
}

// SeedModeration gives Owner two places and puts items in every queue, unless the database has a claim.
// It needs the demo posts.
func SeedModeration(ctx context.Context, services *api.Handler) error {
	db := services.DB.WithContext(ctx)
	var claimCount int64
	if err := db.Model(&model.Claim{}).Count(&claimCount).Error; err != nil || claimCount > 0 {
		return err
	}
	seeder := &moderationSeeder{services: services, users: map[uuid.UUID]*model.User{}}
	for _, demo := range append([]Account{Member, Owner, Moderator}, Reviewers...) {
		user, err := demo.Load(db)
		if err != nil {
			return err
		}
		seeder.users[demo.ID] = user
	}
	for _, seed := range []func(context.Context) error{seeder.seedOwner, seeder.seedClaims, seeder.seedFlaggedReviews, seeder.seedPlaceReports} {
		if err := seed(ctx); err != nil {
			return fmt.Errorf("seed demo claims and reports: %w", err)
		}
	}
	return nil
}

func (s *moderationSeeder) getUser(demo Account) *model.User {
	return s.users[demo.ID]
}

func (s *moderationSeeder) seedClaims(ctx context.Context) error {
	if _, err := s.submitClaim(ctx, Reviewers[4], "Sample Kitfo House", "manager"); err != nil {
		return err
	}
	if _, err := s.submitClaim(ctx, Member, "Sample Piassa Pastry", "owner"); err != nil {
		return err
	}
	rejected, err := s.submitClaim(ctx, Member, "Sample Spice Market", "employee")
	if err != nil {
		return err
	}
	return s.services.Claims.Decide(ctx, rejected.ID, decision.Decision{Moderator: s.getUser(Moderator), Reason: model.Reason{Code: "document_mismatch"}})
}

// seedFlaggedReviews posts one review that is pending, and one that three reports hide.
func (s *moderationSeeder) seedFlaggedReviews(ctx context.Context) error {
	author := s.getUser(Reviewers[10])
	_, err := s.services.Reviews.Create(ctx, author, uuid.New(), GetPlaceID("Sample Tej House"), review.Content{
		Rating: 5, Text: "Good honey wine and live music. Call " + demoPhone + " to book a table.",
	})
	if err != nil {
		return err
	}
	reported, err := s.services.Reviews.Create(ctx, author, uuid.New(), GetPlaceID("Sample Adama Resort"), review.Content{
		Rating: 1, Text: "Never been here. Come to my guest house instead, it is half the price.",
	})
	if err != nil {
		return err
	}
	target := moderation.Target{Type: model.TargetReview, ID: reported.ID}
	return errors.Join(
		s.services.Moderation.Report(ctx, s.getUser(Reviewers[0]), target, "advertising", "It promotes another business."),
		s.services.Moderation.Report(ctx, s.getUser(Reviewers[1]), target, "not_visited", ""),
		s.services.Moderation.Report(ctx, s.getUser(Reviewers[2]), target, "advertising", ""),
	)
}

func (s *moderationSeeder) seedPlaceReports(ctx context.Context) error {
	listings := s.services.Listings
	week, err := hours.Parse("Mo-Sa 11:00-21:00")
	if err != nil {
		return err
	}
	_, err = listings.Suggest(ctx, s.getUser(Member), model.Suggestion{
		ID: uuid.New(), Name: "Sample Juice Bar", Category: model.CategoryCafe, Lat: 9.0301, Lng: 38.7625,
	})
	return errors.Join(err,
		listings.SubmitCorrection(ctx, s.getUser(Reviewers[6]), model.Correction{
			ID: uuid.New(), PlaceID: GetPlaceID("Sample Shiro House"), Kind: model.CorrectionWrong,
			Changes: model.PlaceChanges{Phones: &[]string{demoPhone}, Hours: &week}, Note: "From the sign on the door.",
		}),
		listings.SubmitCorrection(ctx, s.getUser(Reviewers[7]), model.Correction{
			ID: uuid.New(), PlaceID: GetPlaceID("Sample Airport Fuel Station"), Kind: model.CorrectionClosed, Note: "በመንገድ ሥራ ምክንያት ፈርሷል።",
		}),
	)
}
