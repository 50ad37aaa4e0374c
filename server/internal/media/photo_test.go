package media

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"sefer/internal/apperror"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestEncodePhotoRefusesOrRepairsCorruptJPEG(t *testing.T) {
	original, err := encodeJPEG(image.NewRGBA(image.Rect(0, 0, 32, 24)), fullQuality)
	require.NoError(t, err)

	rapid.Check(t, func(t *rapid.T) {
		corrupt := bytes.Clone(original)
		corrupt[rapid.IntRange(0, len(corrupt)-1).Draw(t, "index")] = rapid.Byte().Draw(t, "value")

		actual, err := encodePhoto(corrupt)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		_, err = jpeg.Decode(bytes.NewReader(actual.full))
		require.NoError(t, err)
	})
}
