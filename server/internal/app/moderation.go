package app

import (
	"sefer/internal/api"
	"sefer/internal/claim"
	"sefer/internal/decision"
	"sefer/internal/listing"
	"sefer/internal/moderation"
	"sefer/internal/reply"
)

// addModerationServices sets the claim and moderation fields of services. It needs services.Reviews.
func addModerationServices(services *api.Handler) {
	db, now := services.DB, services.Now
	log := &decision.Log{DB: db, Now: now}
	services.ActionLog = log
	services.Claims = &claim.Service{DB: db, Now: now, Log: log}
	services.Replies = &reply.Service{DB: db, Now: now}
	services.Listings = &listing.Service{DB: db, Now: now, Log: log}
	services.Moderation = &moderation.Service{DB: db, Now: now, Log: log, Reviews: services.Reviews}
}
