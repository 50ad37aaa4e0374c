// Package moderation handles reports, pending reviews, suspensions and removed places, and counts the moderators' queues.
package moderation

import (
	"context"
	"errors"
	"time"

	"sefer/internal/claim"
	"sefer/internal/decision"
	"sefer/internal/listing"
	"sefer/internal/model"
	"sefer/internal/review"

	"gorm.io/gorm"
)

// Service stores reports and applies moderators' decisions on content and accounts.
type Service struct {
	DB      *gorm.DB
	Now     func() time.Time
	Log     *decision.Log
	Reviews *review.Service
}

// QueueCounts is the number of items in each queue.
type QueueCounts struct {
	Claims      int64
	Reviews     int64
	Reports     int64
	Suggestions int64
	Corrections int64
}

// CountQueues returns the length of every queue.
func (s *Service) CountQueues(ctx context.Context) (QueueCounts, error) {
	db := s.DB.WithContext(ctx)
	var counts QueueCounts
	err := errors.Join(
		claim.QueryQueue(db).Count(&counts.Claims).Error,
		queryPendingReviews(db).Count(&counts.Reviews).Error,
		queryCases(db, model.CaseOpen).Count(&counts.Reports).Error,
		listing.QuerySuggestionQueue(db).Count(&counts.Suggestions).Error,
		listing.QueryCorrectionQueue(db).Count(&counts.Corrections).Error,
	)
	return counts, err
}
