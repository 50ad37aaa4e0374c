// Command sefer runs and administers the Sefer server.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	root := &cobra.Command{
		Use:          "sefer",
		Short:        "The Sefer server. Settings come from the environment; see .env.example.",
		SilenceUsage: true,
	}
	root.AddCommand(newServeCommand(), newWorkerCommand(), newMigrateCommand(), newGrantModeratorCommand())
	root.AddCommand(newDownloadCommand(), newImportCommand())

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := root.ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}
