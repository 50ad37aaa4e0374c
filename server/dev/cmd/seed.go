package main

import (
	"context"

	"sefer/dev/sampledata"
	"sefer/internal/app"
)

// seedDatabase fills an empty database.
func seedDatabase(ctx context.Context, server *app.App, dev devSettings) error {
	if err := seedDirectory(ctx, server.DB, dev); err != nil {
		return err
	}
	if err := sampledata.SeedAccounts(ctx, server.Services.SignIn); err != nil {
		return err
	}
	if err := sampledata.SeedPosts(ctx, server.Services); err != nil {
		return err
	}
	return sampledata.SeedModeration(ctx, server.Services)
}
