package clip

import "embed"

// The files of the clip that migration 00013 lists. `npm run record-clip` writes them.
//
//go:embed bundled
var bundledFiles embed.FS

// ReadBundledFile returns the embedded video or poster with key, if there is one.
func ReadBundledFile(key string) ([]byte, bool) {
	content, err := bundledFiles.ReadFile("bundled/" + key)
	return content, err == nil
}
