// Package source downloads and reads the publishers' files. It knows their formats, not the directory's rules.
package source

// The names of the files in a data directory.
const (
	OSMFileName      = "ethiopia.osm.pbf"
	RegistryFileName = "ethiopian-health-facilities.csv"
	ZonesFileName    = "eth_admin2.geojson"
	WoredasFileName  = "eth_admin3.geojson"
)

// FileNames lists every file that an import reads.
var FileNames = []string{OSMFileName, RegistryFileName, ZonesFileName, WoredasFileName}
