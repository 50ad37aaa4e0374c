package source_test

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"sefer/internal/importer/source"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type handlersByPath map[string]http.HandlerFunc

func respondWith(body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, body) }
}

// createArchive returns a ZIP file in which the content of each entry is its path.
func createArchive(t *testing.T, entryPaths ...string) string {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for _, entryPath := range entryPaths {
		entry, err := archive.Create(entryPath)
		require.NoError(t, err)
		fmt.Fprint(entry, entryPath)
	}
	require.NoError(t, archive.Close())
	return content.String()
}

// startPublishers serves Geofabrik's redirect and HDX's CKAN API on loopback.
func startPublishers(t *testing.T, overrides handlersByPath) source.URLs {
	handlers := handlersByPath{
		"/latest.osm.pbf": http.RedirectHandler("/dated.osm.pbf", http.StatusFound).ServeHTTP,
		"/dated.osm.pbf":  respondWith("osm"),
		"/facilities.csv": respondWith("registry"),
		"/boundaries":     respondWith(createArchive(t, "eth_admin1.geojson", "eth_admin2.geojson", "v04/eth_admin3.geojson")),
		"/api/3/action/package_show": func(writer http.ResponseWriter, request *http.Request) {
			resource := map[string]string{
				"ethiopian-health-facilities": `{"name":"Facilities","url":"http://%s/facilities.csv"}`,
				"cod-ab-eth":                  `{"name":"eth_admin_boundaries.geojson.zip","url":"http://%s/boundaries"}`,
			}[request.URL.Query().Get("id")]
			fmt.Fprintf(writer, `{"result":{"resources":[{"name":"notes.xlsx"},`+resource+`]}}`, request.Host)
		},
	}
	maps.Copy(handlers, overrides)
	mux := http.NewServeMux()
	for path, handler := range handlers {
		mux.Handle(path, handler)
	}
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return source.URLs{OSM: server.URL + "/latest.osm.pbf", HDX: server.URL}
}

func readFiles(t *testing.T, directory string) map[string]string {
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	contents := map[string]string{}
	for _, entry := range entries {
		content, err := os.ReadFile(filepath.Join(directory, entry.Name()))
		require.NoError(t, err)
		contents[entry.Name()] = string(content)
	}
	return contents
}

func TestDownloadStoresFilesThatImportReads(t *testing.T) {
	dataDirectory := filepath.Join(t.TempDir(), "data")

	require.NoError(t, source.Download(t.Context(), startPublishers(t, nil), dataDirectory, io.Discard))

	expected := map[string]string{
		source.OSMFileName: "osm", source.RegistryFileName: "registry",
		source.ZonesFileName: "eth_admin2.geojson", source.WoredasFileName: "v04/eth_admin3.geojson",
	}
	assert.Equal(t, expected, readFiles(t, dataDirectory))
}

func TestDownloadShowsProgress(t *testing.T) {
	var actual bytes.Buffer
	require.NoError(t, source.Download(t.Context(), startPublishers(t, nil), t.TempDir(), &actual))
	assert.Contains(t, actual.String(), source.OSMFileName+" 100%")
}

func TestFailedDownloadNamesCauseAndKeepsPreviousFiles(t *testing.T) {
	truncateBody := func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "100")
		fmt.Fprint(writer, "partial")
	}
	for expectedError, overrides := range map[string]handlersByPath{
		"ethiopia.osm.pbf: unexpected EOF": {"/dated.osm.pbf": truncateBody},
		"status 404":                       {"/dated.osm.pbf": http.NotFound},
		"size is 0 bytes":                  {"/dated.osm.pbf": respondWith("")},
		"text/html":                        {"/facilities.csv": respondWith("<html>Sign in to the network</html>")},
		"extract eth_admin3.geojson":       {"/boundaries": respondWith(createArchive(t, "eth_admin2.geojson"))},
		"has no resource":                  {"/api/3/action/package_show": respondWith("{}")},
	} {
		t.Run(expectedError, func(t *testing.T) {
			dataDirectory := filepath.Dir(writeFile(t, source.RegistryFileName, "previous"))

			err := source.Download(t.Context(), startPublishers(t, overrides), dataDirectory, io.Discard)

			assert.ErrorContains(t, err, expectedError)
			assert.Equal(t, map[string]string{source.RegistryFileName: "previous"}, readFiles(t, dataDirectory))
		})
	}
}

func TestCanceledDownloadLeavesNoFile(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	urls := startPublishers(t, handlersByPath{"/dated.osm.pbf": func(_ http.ResponseWriter, request *http.Request) {
		cancel()
		<-request.Context().Done()
	}})
	dataDirectory := t.TempDir()

	assert.ErrorIs(t, source.Download(ctx, urls, dataDirectory, io.Discard), context.Canceled)
	assert.Empty(t, readFiles(t, dataDirectory))
}
