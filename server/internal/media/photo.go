package media

import (
	"bytes"
	"image"
	"image/jpeg"

	"github.com/disintegration/imaging"
)

const (
	maxFileBytes      = 5 << 20
	maxEdgePixels     = 2048
	maxThumbnailBytes = 30_000
	fullQuality       = 82
	// A progressive JPEG has about ten scans, and each costs one pass over all its pixels.
	maxScanCount = 256
)

var startOfScanMarker = []byte{0xFF, 0xDA}

// thumbnailSteps are tried in order until the result is under maxThumbnailBytes. The last one always is.
var thumbnailSteps = []struct{ edgePixels, quality int }{
	{720, 70}, {640, 55}, {480, 55}, {360, 50}, {240, 45}, {120, 45},
}

// encodedPhoto holds the two JPEG files that are stored for one upload.
type encodedPhoto struct {
	full      []byte
	thumbnail []byte
}

// encodePhoto applies the EXIF orientation of content and encodes its pixels again, which drops all metadata.
func encodePhoto(content []byte) (encodedPhoto, error) {
	// The decoder allocates what the header declares, so the header is checked first.
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return encodedPhoto{}, ErrNotJPEG
	}
	if max(header.Width, header.Height) > maxEdgePixels {
		return encodedPhoto{}, ErrTooManyPixels
	}
	if bytes.Count(content, startOfScanMarker) > maxScanCount {
		return encodedPhoto{}, ErrNotJPEG
	}
	upright, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return encodedPhoto{}, ErrNotJPEG
	}
	full, err := encodeJPEG(upright, fullQuality)
	if err != nil {
		return encodedPhoto{}, err
	}
	thumbnail, err := encodeThumbnail(upright)
	return encodedPhoto{full: full, thumbnail: thumbnail}, err
}

func encodeThumbnail(photo image.Image) (encoded []byte, err error) {
	for _, step := range thumbnailSteps {
		photo = imaging.Fit(photo, step.edgePixels, step.edgePixels, imaging.CatmullRom)
		if encoded, err = encodeJPEG(photo, step.quality); err != nil || len(encoded) < maxThumbnailBytes {
			break
		}
	}
	return encoded, err
}

func encodeJPEG(photo image.Image, quality int) ([]byte, error) {
	var encoded bytes.Buffer
	err := imaging.Encode(&encoded, photo, imaging.JPEG, imaging.JPEGQuality(quality))
	return encoded.Bytes(), err
}
