package main

import (
	"sefer/internal/importer/source"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
)

func newDownloadCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "download DATA_DIRECTORY",
		Short: "Download the publishers' files for import",
		Long:  "Download the publishers' files for import. DOWNLOAD_OSM_URL and DOWNLOAD_HDX_URL select mirrors.",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			urls, err := env.ParseAs[source.URLs]()
			if err != nil {
				return err
			}
			return source.Download(command.Context(), urls, arguments[0], command.ErrOrStderr())
		},
	}
}
