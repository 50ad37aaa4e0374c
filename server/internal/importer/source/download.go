package source

import (
	"archive/zip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"strings"
	"time"

	"github.com/schollz/progressbar/v3"
)

// URLs are the publishers' addresses.
type URLs struct {
	OSM string `env:"DOWNLOAD_OSM_URL" envDefault:"https://download.geofabrik.de/africa/ethiopia-latest.osm.pbf"`
	// HDX is the root of the CKAN site that lists the registry and the boundaries.
	HDX string `env:"DOWNLOAD_HDX_URL" envDefault:"https://data.humdata.org"`
}

const (
	registryDataset    = "ethiopian-health-facilities"
	boundariesDataset  = "cod-ab-eth"
	boundariesResource = "eth_admin_boundaries.geojson.zip"

	connectTimeout  = 5 * time.Second
	responseTimeout = 30 * time.Second
	transferTimeout = time.Hour
	// maxFileSize is over five times the size of the largest file.
	maxFileSize = 1 << 30
)

var httpClient = &http.Client{
	Timeout: transferTimeout,
	Transport: &http.Transport{
		Proxy:                 http.ProxyFromEnvironment,
		DialContext:           (&net.Dialer{Timeout: connectTimeout}).DialContext,
		TLSHandshakeTimeout:   connectTimeout,
		ResponseHeaderTimeout: responseTimeout,
	},
}

// Download fetches the files of FileNames into dataDirectory, and draws progress bars on progress.
// It replaces existing files only after all have arrived, and leaves no partial file.
func Download(ctx context.Context, urls URLs, dataDirectory string, progress io.Writer) (err error) {
	registryURL, err := findResourceURL(ctx, urls.HDX, registryDataset, ".csv")
	if err != nil {
		return err
	}
	boundariesURL, err := findResourceURL(ctx, urls.HDX, boundariesDataset, boundariesResource)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(dataDirectory, 0o750); err != nil {
		return err
	}
	stagingDirectory, err := os.MkdirTemp(dataDirectory, ".download-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(stagingDirectory)) }()

	for _, file := range []struct{ url, name string }{
		{registryURL, RegistryFileName}, {boundariesURL, boundariesResource}, {urls.OSM, OSMFileName},
	} {
		if err := downloadFile(ctx, file.url, filepath.Join(stagingDirectory, file.name), progress); err != nil {
			return fmt.Errorf("download %s: %w", file.name, err)
		}
	}
	for _, fileName := range []string{ZonesFileName, WoredasFileName} {
		if err := extractFile(filepath.Join(stagingDirectory, boundariesResource), fileName, stagingDirectory); err != nil {
			return fmt.Errorf("extract %s from %s: %w", fileName, boundariesResource, err)
		}
	}
	for _, fileName := range FileNames {
		if err := os.Rename(filepath.Join(stagingDirectory, fileName), filepath.Join(dataDirectory, fileName)); err != nil {
			return err
		}
	}
	return nil
}

// findResourceURL returns the first resource of a CKAN dataset whose name or URL ends with suffix.
func findResourceURL(ctx context.Context, siteURL, dataset, suffix string) (string, error) {
	response, err := sendRequest(ctx, strings.TrimSuffix(siteURL, "/")+"/api/3/action/package_show?id="+dataset)
	if err != nil {
		return "", fmt.Errorf("list dataset %s: %w", dataset, err)
	}
	defer response.Body.Close()
	var listing struct {
		Result struct {
			Resources []struct{ Name, URL string }
		}
	}
	if err := json.NewDecoder(response.Body).Decode(&listing); err != nil {
		return "", fmt.Errorf("list dataset %s: %w", dataset, err)
	}
	for _, resource := range listing.Result.Resources {
		if strings.HasSuffix(strings.ToLower(resource.Name), suffix) || strings.HasSuffix(strings.ToLower(resource.URL), suffix) {
			return resource.URL, nil
		}
	}
	return "", fmt.Errorf("dataset %s has no resource that ends with %q", dataset, suffix)
}

// sendRequest returns a response with status 200 that is not a web page, such as a captive portal's.
func sendRequest(ctx context.Context, url string) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return nil, err
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	contentType := response.Header.Get("Content-Type")
	if response.StatusCode != http.StatusOK || strings.HasPrefix(contentType, "text/html") {
		return nil, errors.Join(fmt.Errorf("GET %s: status %d with content type %q", url, response.StatusCode, contentType), response.Body.Close())
	}
	return response, nil
}

func downloadFile(ctx context.Context, url, outputPath string, progress io.Writer) error {
	response, err := sendRequest(ctx, url)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	bar := progressbar.NewOptions64(response.ContentLength,
		progressbar.OptionSetWriter(progress), progressbar.OptionSetDescription(filepath.Base(outputPath)),
		progressbar.OptionShowBytes(true), progressbar.OptionThrottle(200*time.Millisecond),
		progressbar.OptionSetSpinnerChangeInterval(0))
	defer fmt.Fprintln(progress)
	return writeFile(outputPath, io.TeeReader(response.Body, bar))
}

// extractFile writes the archive's entry named fileName, in whichever directory it is, to outputDirectory.
func extractFile(archivePath, fileName, outputDirectory string) error {
	archive, err := zip.OpenReader(archivePath)
	if err != nil {
		return err
	}
	defer archive.Close()
	for _, entry := range archive.File {
		if path.Base(entry.Name) != fileName {
			continue
		}
		content, err := entry.Open()
		if err != nil {
			return err
		}
		return errors.Join(writeFile(filepath.Join(outputDirectory, fileName), content), content.Close())
	}
	return errors.New("the archive has no such file")
}

func writeFile(outputPath string, content io.Reader) error {
	file, err := os.Create(outputPath)
	if err != nil {
		return err
	}
	size, err := io.Copy(file, io.LimitReader(content, maxFileSize+1))
	if err == nil && (size == 0 || size > maxFileSize) {
		err = fmt.Errorf("size is %d bytes, expected 1 to %d", size, maxFileSize)
	}
	return errors.Join(err, file.Close())
}
