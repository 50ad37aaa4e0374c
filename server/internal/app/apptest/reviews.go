package apptest

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"sefer/internal/api"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// NewReviewBody returns a valid 5-star review of reviewed, after changes have modified it.
func NewReviewBody(reviewed *model.Place, changes ...func(*api.NewReview)) api.NewReview {
	body := api.NewReview{ID: uuid.New(), PlaceID: reviewed.ID}
	body.Rating, body.Text = 5, "The injera is fresh and the staff are kind."
	for _, change := range changes {
		change(&body)
	}
	return body
}

// WithRating is a change for CreateReview.
func WithRating(rating int) func(*api.NewReview) {
	return func(body *api.NewReview) { body.Rating = rating }
}

// WithReviewText is a change for CreateReview.
func WithReviewText(text string) func(*api.NewReview) {
	return func(body *api.NewReview) { body.Text = text }
}

// WithPhotos is a change for CreateReview.
func WithPhotos(keys ...string) func(*api.NewReview) {
	return func(body *api.NewReview) { body.PhotoKeys = &keys }
}

// CreateReview posts NewReviewBody as the client's user.
func (c *Client) CreateReview(reviewed *model.Place, changes ...func(*api.NewReview)) api.Review {
	c.t.Helper()
	return Decode[api.Review](c.Post("/reviews", NewReviewBody(reviewed, changes...)))
}

// UploadPhoto uploads a small JPEG as the client's user and returns its key.
func (c *Client) UploadPhoto() string {
	c.t.Helper()
	return Decode[api.Upload](c.UploadFile(EncodeJPEG(c.t, image.NewGray(image.Rect(0, 0, 64, 48))))).Key
}

// UploadFile sends content to POST /media under the name photo.jpg.
func (c *Client) UploadFile(content []byte) Response {
	c.t.Helper()
	return c.PostFile("/media", content)
}

// EncodeJPEG returns photo as a JPEG file.
func EncodeJPEG(t testing.TB, photo image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, nil))
	return encoded.Bytes()
}
