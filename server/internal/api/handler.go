// Package api serves openapi.yaml over Gin: one file of handlers per resource, and the middleware.
package api

import (
	"log/slog"
	"sync/atomic"
	"time"

	"sefer/internal/account"
	"sefer/internal/accountdeletion"
	"sefer/internal/activity"
	"sefer/internal/area"
	"sefer/internal/claim"
	"sefer/internal/clip"
	"sefer/internal/decision"
	"sefer/internal/feed"
	"sefer/internal/guide"
	"sefer/internal/listing"
	"sefer/internal/media"
	"sefer/internal/metrics"
	"sefer/internal/moderation"
	"sefer/internal/notification"
	"sefer/internal/placepage"
	"sefer/internal/question"
	"sefer/internal/ratelimit"
	"sefer/internal/reply"
	"sefer/internal/review"
	"sefer/internal/saved"
	"sefer/internal/search"
	"sefer/internal/translation"
	"sefer/internal/zone"

	"gorm.io/gorm"
)

// Handler implements every operation of openapi.yaml.
type Handler struct {
	DB           *gorm.DB
	Now          func() time.Time
	Logger       *slog.Logger
	Metrics      *metrics.Metrics
	Limiter      ratelimit.Shared
	HealthChecks map[string]HealthCheck

	PlacePages  *placepage.Service
	SavedPlaces *saved.Service
	Areas       *area.Service
	Search      *search.Service
	Zones       *zone.Service

	Sessions        *account.Sessions
	SignIn          *account.SignIn
	Profiles        *account.Profiles
	Blocks          *account.Blocks
	Activity        *activity.Service
	AccountDeletion *accountdeletion.Service
	Notifications   *notification.Service

	Media   *media.Service
	Reviews *review.Service

	Feed          *feed.Service
	FeedPublisher *feed.Publisher
	FeedHub       *feed.Hub
	Questions     *question.Service

	Guide        *guide.Service
	Clips        *clip.Service
	Translations *translation.Service

	ActionLog  *decision.Log
	Claims     *claim.Service
	Replies    *reply.Service
	Listings   *listing.Service
	Moderation *moderation.Service

	zoneList atomic.Pointer[encodedZoneList]
}
