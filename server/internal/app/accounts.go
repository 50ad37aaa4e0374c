package app

import (
	"time"

	"sefer/internal/account"
	"sefer/internal/accountdeletion"
	"sefer/internal/activity"
	"sefer/internal/api"
	"sefer/internal/config"
	"sefer/internal/jobs"
	"sefer/internal/mailer"
	"sefer/internal/notification"
)

// addAccountServices sets the account fields of services and registers their jobs.
func (a *App) addAccountServices(services *api.Handler, settings config.Config) {
	db, now, queue := a.DB, services.Now, jobs.NewQueue(a.Redis)
	services.Sessions = &account.Sessions{DB: db, Secret: []byte(settings.JWTSecret), Now: now}
	services.SignIn = &account.SignIn{
		DB:                db,
		Now:               now,
		Queue:             queue,
		Mailer:            mailer.Mailer{Settings: settings.SMTP},
		Limiter:           services.Limiter,
		Limits:            settings.RateLimits,
		FingerprintSecret: []byte(settings.FingerprintSecret),
	}
	services.Profiles = &account.Profiles{DB: db, Now: now}
	services.Blocks = &account.Blocks{DB: db, Now: now}
	services.Activity = &activity.Service{DB: db}
	services.AccountDeletion = &accountdeletion.Service{DB: db, Now: now, Logger: services.Logger, Queue: queue}
	services.Notifications = &notification.Service{DB: db, Now: now}

	jobs.Handle(a.Worker, account.SendCodeJob, services.SignIn.SendCode)
	a.Worker.Repeat("account:delete-expired-codes", time.Hour, services.SignIn.DeleteExpiredCodes)
	a.Worker.Repeat("account:delete-expired-sessions", time.Hour, services.Sessions.DeleteExpired)
}
