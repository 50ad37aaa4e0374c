package listing

import (
	"context"
	"strings"
	"unicode"

	"sefer/internal/amharic"
	"sefer/internal/apperror"
	"sefer/internal/decision"
	"sefer/internal/model"
	"sefer/internal/notification"
	"sefer/internal/page"
	"sefer/internal/search"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Suggest queues a missing place, of which it reads ID, Name, Category, Lat and Lng.
// A second call with the same ID is a retry, and returns the first suggestion.
func (s *Service) Suggest(ctx context.Context, author *model.User, suggested model.Suggestion) (*model.Suggestion, error) {
	if !strings.ContainsFunc(suggested.Name, unicode.IsLetter) {
		return nil, ErrNameWithoutLetters
	}
	db := s.DB.WithContext(ctx)
	var located model.Place
	if err := setPosition(db, &located, model.Position{Lat: suggested.Lat, Lng: suggested.Lng}); err != nil {
		return nil, err
	}
	suggested.Name, suggested.CityID = collapseSpaces(suggested.Name), located.CityID
	suggested.AuthorID, suggested.Status, suggested.CreatedAt = author.ID, model.Submitted, s.Now()
	if err := insertSuggestion(db, &suggested); err != nil {
		return nil, err
	}
	var stored model.Suggestion
	if err := db.Preload("Author").Take(&stored, "id = ?", suggested.ID).Error; err != nil {
		return nil, err
	}
	if stored.AuthorID != author.ID {
		return nil, apperror.ErrIDConflict
	}
	return &stored, nil
}

// insertSuggestion skips a stored id. It refuses the id of an imported place, which approval could not create.
func insertSuggestion(db *gorm.DB, suggested *model.Suggestion) error {
	var importedCount int64
	err := db.Model(&model.Place{}).Where("id = ? AND source <> ?", suggested.ID, model.SourceCommunity).Count(&importedCount).Error
	if err != nil {
		return err
	}
	if importedCount > 0 {
		return apperror.ErrIDConflict
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(suggested).Error
}

// ListSuggestionsOfUser returns the suggestions of userID, newest first.
func (s *Service) ListSuggestionsOfUser(ctx context.Context, userID uuid.UUID, request page.Request) (page.Page[model.Suggestion], error) {
	return page.Find[model.Suggestion](s.DB.WithContext(ctx).Where("author_id = ?", userID), page.NewestFirst, request)
}

// QuerySuggestionQueue selects the suggestions that await a moderator.
func QuerySuggestionQueue(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Suggestion{}).Where("status = ?", model.Submitted)
}

// ListSuggestionQueue returns the suggestions that await a moderator, oldest first.
func (s *Service) ListSuggestionQueue(ctx context.Context, request page.Request) (page.Page[model.Suggestion], error) {
	return page.Find[model.Suggestion](QuerySuggestionQueue(s.DB.WithContext(ctx)).Preload("Author"), page.OldestFirst, request)
}

// DecideSuggestion lists or rejects the suggestion with id, and notifies its author.
func (s *Service) DecideSuggestion(ctx context.Context, id uuid.UUID, verdict decision.Decision) error {
	if err := verdict.Validate(); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var decided model.Suggestion
		if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&decided, "id = ?", id).Error; err != nil {
			return err
		}
		if decided.Status != model.Submitted {
			return decision.ErrAlreadyDecided
		}
		action := model.ModerationAction{TargetID: id.String(), UserID: &decided.AuthorID}
		notice := model.Notification{UserID: decided.AuthorID, CreatedAt: s.Now()}
		if verdict.IsApproved {
			if err := s.createPlace(tx, &decided); err != nil {
				return err
			}
			decided.Status = model.Approved
			action.Kind, action.PlaceID = model.ActionSuggestionApproved, &id
			notice.Kind, notice.PlaceID = model.NotificationPlaceApproved, &id
		} else {
			decided.Status, decided.Reason = model.Rejected, verdict.Reason
			action.Kind, action.Label, action.Reason = model.ActionSuggestionRejected, decided.Name, verdict.Reason
			notice.Kind = model.NotificationPlaceRejected
		}
		if err := tx.Save(&decided).Error; err != nil {
			return err
		}
		if err := notification.Create(tx, notice); err != nil {
			return err
		}
		return s.Log.Record(tx, verdict.Moderator, action)
	})
}

func (s *Service) createPlace(tx *gorm.DB, approved *model.Suggestion) error {
	now := s.Now()
	created := model.Place{
		ID: approved.ID, Source: model.SourceCommunity, SourceID: approved.ID.String(), Category: approved.Category,
		NameEnOrigin: model.NameGenerated, NameAmOrigin: model.NameGenerated, Status: model.PlaceActive, CreatedAt: now, UpdatedAt: now,
	}
	if amharic.HasEthiopic(approved.Name) {
		created.NameAm, created.NameAmOrigin = approved.Name, model.NameFromSource
	} else {
		created.NameEn, created.NameEnOrigin = approved.Name, model.NameFromSource
	}
	if err := setPosition(tx, &created, model.Position{Lat: approved.Lat, Lng: approved.Lng}); err != nil {
		return err
	}
	if err := s.generateMissingName(tx, &created); err != nil {
		return err
	}
	if err := tx.Create(&created).Error; err != nil {
		return err
	}
	return search.IndexPlaces(tx, []model.Place{created})
}
