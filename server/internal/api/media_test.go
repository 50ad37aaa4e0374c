package api_test

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// exifSegment is an APP1 segment with orientation 6 (rotate clockwise) and a GPS directory.
var exifSegment = slices.Concat(
	[]byte("\xFF\xE1\x00\x40Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08"),
	[]byte("\x00\x02"),
	[]byte("\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"), // Orientation
	[]byte("\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26"), // GPSInfo
	[]byte("\x00\x00\x00\x00\x00\x01"),
	[]byte("\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00"), // GPSLatitudeRef
	[]byte("\x00\x00\x00\x00"),
)

func encodeBlackJPEG(t *testing.T, width, height int) []byte {
	return apptest.EncodeJPEG(t, image.NewGray(image.Rect(0, 0, width, height)))
}

func uploadAndDownload(member *apptest.Client, content []byte, query string) []byte {
	response := member.Get("/media/" + apptest.Decode[api.Upload](member.UploadFile(content)).Key + query)
	response.RequireSuccess()
	return response.Body
}

func TestUploadPhotoAppliesOrientationAndRemovesEXIF(t *testing.T) {
	t.Parallel()
	whiteOnLeft := image.NewGray(image.Rect(0, 0, 80, 40))
	draw.Draw(whiteOnLeft, image.Rect(0, 0, 40, 40), image.White, image.Point{}, draw.Src)
	content := slices.Insert(apptest.EncodeJPEG(t, whiteOnLeft), 2, exifSegment...)

	served := uploadAndDownload(apptest.NewServer(t).NewMember(), content, "")

	actual, err := jpeg.Decode(bytes.NewReader(served))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(40, 80), actual.Bounds().Size())
	assert.Greater(t, color.GrayModel.Convert(actual.At(20, 10)).(color.Gray).Y, uint8(200), "the top is white")
	assert.NotContains(t, string(served), "Exif")
}

func TestThumbnailOfNoisyPhotoIsUnder30KB(t *testing.T) {
	t.Parallel()
	noise := image.NewGray(image.Rect(0, 0, 800, 800))
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)

	actual := uploadAndDownload(apptest.NewServer(t).NewMember(), apptest.EncodeJPEG(t, noise), "?size=thumbnail")

	assert.Less(t, len(actual), 30_000)
}

func TestUploadPhotoRejectsContentThatIsNotJPEG(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()
	var pngFile bytes.Buffer
	require.NoError(t, png.Encode(&pngFile, image.NewGray(image.Rect(0, 0, 8, 8))))
	jpegFile := encodeBlackJPEG(t, 400, 400)

	for name, content := range map[string][]byte{
		"PNG":       pngFile.Bytes(),
		"HEIC":      []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"),
		"empty":     {},
		"truncated": jpegFile[:len(jpegFile)/2],
	} {
		assert.Equal(t, http.StatusUnsupportedMediaType, member.UploadFile(content).Status, name)
	}
}

func TestUploadPhotoRejectsHugeDeclaredSizeBeforeDecoding(t *testing.T) {
	t.Parallel()
	content := encodeBlackJPEG(t, 8, 8)
	frameHeaderIndex := bytes.Index(content, []byte{0xFF, 0xC0})
	copy(content[frameHeaderIndex+5:], []byte{0xFD, 0xE8, 0xFD, 0xE8}) // 65,000 × 65,000

	actual := apptest.NewServer(t).NewMember().UploadFile(content)

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual.Status)
}

func TestUploadPhotoLimitsLongEdgeTo2048Pixels(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()

	assert.Equal(t, http.StatusCreated, member.UploadFile(encodeBlackJPEG(t, 8, 2048)).Status)
	assert.Equal(t, http.StatusRequestEntityTooLarge, member.UploadFile(encodeBlackJPEG(t, 8, 2049)).Status)
}

func TestUploadPhotoLimitsFileTo5MB(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()
	padded := make([]byte, 5<<20)
	copy(padded, encodeBlackJPEG(t, 8, 8))

	assert.Equal(t, http.StatusCreated, member.UploadFile(padded).Status)
	assert.Equal(t, http.StatusRequestEntityTooLarge, member.UploadFile(append(padded, 0)).Status)
}

func TestUploadPhotoIsUnavailableWhileObjectStoreIsDown(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Fakes.ObjectStore.Close()

	actual := server.NewMember().UploadFile(encodeBlackJPEG(t, 8, 8))

	assert.Equal(t, http.StatusServiceUnavailable, actual.Status)
}

func TestReadinessNamesUnavailableObjectStore(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Fakes.ObjectStore.Close()

	actual := apptest.Decode[api.Health](server.NewVisitor().Get("/readyz"))

	assert.Equal(t, &[]string{"objectStore"}, actual.Unavailable)
}

func TestGetMediaServesByteRange(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()
	path := "/media/" + member.UploadPhoto()
	expected := member.Get(path).Body[10:20]
	member.Header.Set("Range", "bytes=10-19")

	actual := member.Get(path)

	assert.Equal(t, http.StatusPartialContent, actual.Status)
	assert.Equal(t, expected, actual.Body)
}

func TestGetMediaRejectsRangeOutsideFile(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()
	path := "/media/" + member.UploadPhoto()
	member.Header.Set("Range", "bytes=9000000-")

	assert.Equal(t, http.StatusRequestedRangeNotSatisfiable, member.Get(path).Status)
}
