package source_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"sefer/internal/importer/source"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

const (
	registryHeader = "Id,Name,Latitude,Longitude,Type,Status\n"
	registryRow    = "1000001,Selam Pharmacy,9.030512,38.740034,Pharmacy,Approved\n"
	registry       = registryHeader + registryRow
)

func writeFile(t *testing.T, fileName, content string) string {
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestReadRegistryReadsFileResavedBySpreadsheet(t *testing.T) {
	expected := []source.Facility{{
		ID: "1000001", Name: "Selam Pharmacy", Types: []string{"pharmacy"}, IsApproved: true, Position: orb.Point{38.740034, 9.030512},
	}}
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(registry, ",", "\t"))
	require.NoError(t, err)
	for title, content := range map[string]string{
		"as published":                  registry,
		"byte order mark and CRLF":      "\ufeff" + strings.ReplaceAll(registry, "\n", "\r\n"),
		"carriage returns":              strings.ReplaceAll(registry, "\n", "\r"),
		"exponent":                      strings.Replace(registry, "38.740034", "3.8740034E+01", 1),
		"semicolons and decimal commas": strings.NewReplacer(",", ";", ".", ",").Replace(registry),
		"UTF-16 with tabs":              utf16,
		"title and empty rows":          "Facilities,,\n,,\n" + registryHeader + ",,,,,\n" + registryRow + "\n",
		"empty trailing column":         strings.ReplaceAll(registry, "\n", ",\n"),
		"reordered columns":             "STATUS, type ,id,name,longitude,latitude\nAPPROVED,Pharmacy,1000001.00,Selam Pharmacy,38.740034,9.030512",
	} {
		t.Run(title, func(t *testing.T) {
			actual, err := source.ReadRegistry(writeFile(t, "registry.csv", content))
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestReadRegistryNamesFileRowAndCause(t *testing.T) {
	for content, expected := range map[string]string{
		"":                                  "no header with the columns Id, Name",
		"Id,Name,Latitude,Longitude,Type\n": "no header with the columns Status;",
		registryHeader:                      "no rows below the header",
		registry + "1000002,Amen Pharm":     "row 3: 2 cells, expected 6",
		strings.Replace(registry, "Selam Pharmacy", "", 1):    "no row has a value in both Name and Type",
		registry + registryRow:                                "row 3: column Id: 1000001 occurs twice",
		registry + "1.00E+06,A,9.1,38.1,Pharmacy,Approved":    `row 3: column Id: "1.00E+06" is not an integer`,
		registry + "2,A,9.030.512,38.1,Pharmacy,Approved":     `row 3: column Latitude: "9.030.512" is not in decimal degrees`,
		registry + "2,A,9.1,NaN,Pharmacy,Approved":            `row 3: column Longitude: "NaN"`,
		registry + "2,A,9.1,38.1,Pharmacy,Appr":               `row 3: column Status: "Appr"`,
		registry + "2,Caf\xe9,9.1,38.1,Pharmacy,Approved":     "row 3: column Name: \"Caf\ufffd\" is not UTF-8",
		registry + "2,\"Amen,9.1,38.1,Pharmacy,Approved":      "parse error on line 3",
		registryHeader + "2,A,9.03,38.74,Pharmacy,Approved\n": "no position has more than 4 decimals",
	} {
		t.Run(expected, func(t *testing.T) {
			_, actual := source.ReadRegistry(writeFile(t, "registry.csv", content))
			assert.ErrorContains(t, actual, "registry.csv: "+expected)
		})
	}
}
