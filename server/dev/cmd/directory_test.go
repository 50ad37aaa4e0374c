package main

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"sefer/internal/importer/source"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newSettingsWithoutData returns settings with no DATA_DIR, an empty cache and publishers that answer 404.
func newSettingsWithoutData(t *testing.T) devSettings {
	publishers := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(publishers.Close)
	t.Setenv("DOWNLOAD_OSM_URL", publishers.URL)
	t.Setenv("DOWNLOAD_HDX_URL", publishers.URL)
	return devSettings{DataDirectory: filepath.Join(t.TempDir(), "missing"), StateDirectory: t.TempDir()}
}

func mustFindDataDirectory(t *testing.T, dev devSettings) string {
	dataDirectory, err := findDataDirectory(t.Context(), dev)
	require.NoError(t, err)
	return dataDirectory
}

func TestFindDataDirectoryPrefersExistingDataDir(t *testing.T) {
	dev := newSettingsWithoutData(t)
	dev.DataDirectory = t.TempDir()
	assert.Equal(t, dev.DataDirectory, mustFindDataDirectory(t, dev))
}

func TestFindDataDirectoryUsesCompleteDownloadCache(t *testing.T) {
	dev := newSettingsWithoutData(t)
	expected := filepath.Join(dev.StateDirectory, "downloads")
	require.NoError(t, os.Mkdir(expected, 0o750))
	for _, fileName := range source.FileNames {
		require.NoError(t, os.WriteFile(filepath.Join(expected, fileName), nil, 0o600))
	}
	assert.Equal(t, expected, mustFindDataDirectory(t, dev))
}

func TestFindDataDirectorySelectsSampleAfterFailedDownload(t *testing.T) {
	assert.Empty(t, mustFindDataDirectory(t, newSettingsWithoutData(t)))
}

func TestFindDataDirectorySelectsSampleOnRequest(t *testing.T) {
	dev := newSettingsWithoutData(t)
	dev.DataDirectory, dev.DataSource = t.TempDir(), sampleDataSource
	assert.Empty(t, mustFindDataDirectory(t, dev))
}
