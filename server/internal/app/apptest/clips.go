package apptest

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"
)

// MP4Header is the shortest content that is recognized as an MP4 video.
var MP4Header = []byte("\x00\x00\x00\x14ftypmp42\x00\x00\x00\x00isom")

// PostFile sends content as the part "file" of a multipart form, under the name photo.jpg.
func (c *Client) PostFile(path string, content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.Send(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}
