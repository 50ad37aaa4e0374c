package api

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"regexp"
	"strconv"

	"sefer/internal/clip"
	"sefer/internal/media"
	"sefer/internal/objectstore"
)

const (
	// A file never changes, but its review can be hidden, so caches keep it for one day only.
	publicCacheControl  = "public, max-age=86400, immutable"
	privateCacheControl = "private, no-store"
)

// singleRangePattern matches the ranges that object stores support. Any other gets the whole file, as HTTP allows.
var singleRangePattern = regexp.MustCompile(`^bytes=(\d{1,18}-\d{0,18}|-\d{1,18})$`)

// UploadPhoto implements POST /media.
func (h *Handler) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	key, err := h.Media.Upload(ctx, getViewer(ctx).ID, file)
	if err != nil {
		return nil, err
	}
	return UploadPhoto201JSONResponse{Key: key}, nil
}

func findFilePart(form *multipart.Reader) (io.Reader, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, errors.Join(media.ErrFileRequired, err)
		}
		if part.FormName() == "file" {
			return uploadReader{part}, nil
		}
	}
}

// uploadReader reports a truncated or undecodable upload as the client's error.
type uploadReader struct {
	part *multipart.Part
}

func (r uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = errors.Join(errMalformedRequest, err)
	}
	return byteCount, err
}

// GetMedia implements GET /media/{key}.
func (h *Handler) GetMedia(ctx context.Context, request GetMediaRequestObject) (GetMediaResponseObject, error) {
	if content, ok := clip.ReadBundledFile(request.Key); ok {
		return bundledFileResponse{request: getGinContext(ctx).Request, name: request.Key, content: content}, nil
	}
	size := getOrDefault((*media.Size)(request.Params.Size), media.SizeFull)
	file, err := h.Media.FindFile(ctx, getViewer(ctx), request.Key, size)
	if err != nil {
		return nil, err
	}
	object, err := h.Media.Store.Get(ctx, file.ObjectKey, singleRangePattern.FindString(getGinContext(ctx).GetHeader("Range")))
	if errors.Is(err, objectstore.ErrRangeNotSatisfiable) {
		return GetMedia416Response{}, nil
	}
	if err != nil {
		return nil, err
	}
	return mediaResponse{file: file, object: object}, nil
}

// mediaResponse streams an object, or a byte range of it, from the store.
type mediaResponse struct {
	file   *media.File
	object *objectstore.Object
}

func (r mediaResponse) VisitGetMediaResponse(w http.ResponseWriter) error {
	defer r.object.Body.Close()
	header := w.Header()
	header.Set("Content-Type", r.object.ContentType)
	header.Set("Content-Length", strconv.FormatInt(r.object.ContentLength, 10))
	header.Set("Accept-Ranges", "bytes")
	header.Set("Cache-Control", privateCacheControl)
	if r.file.IsPublic {
		header.Set("Cache-Control", publicCacheControl)
	}
	if r.object.ContentRange != "" {
		header.Set("Content-Range", r.object.ContentRange)
		w.WriteHeader(http.StatusPartialContent)
	}
	_, err := io.Copy(w, r.object.Body)
	return err
}
