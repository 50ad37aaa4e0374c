package api

import (
	"bytes"
	"context"
	"net/http"
	"time"

	"sefer/internal/locale"
	"sefer/internal/model"
)

// ListClips implements GET /clips.
func (h *Handler) ListClips(ctx context.Context, _ ListClipsRequestObject) (ListClipsResponseObject, error) {
	clips, err := h.Clips.List(ctx)
	return ListClips200JSONResponse{Clips: presentAll(clips, presentClip)}, err
}

// AddClip implements POST /clips.
func (h *Handler) AddClip(ctx context.Context, request AddClipRequestObject) (AddClipResponseObject, error) {
	video, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	title := locale.Text{En: request.Params.TitleEn, Am: request.Params.TitleAm}
	added, err := h.Clips.Add(ctx, getViewer(ctx), title, request.Params.DurationSec, video)
	if err != nil {
		return nil, err
	}
	return AddClip201JSONResponse(presentClip(added)), nil
}

// RetitleClip implements PUT /clips/{clipId}.
func (h *Handler) RetitleClip(ctx context.Context, request RetitleClipRequestObject) (RetitleClipResponseObject, error) {
	title := locale.Text{En: request.Body.TitleEn, Am: request.Body.TitleAm}
	changed, err := h.Clips.Retitle(ctx, getViewer(ctx), request.ClipID, title)
	if err != nil {
		return nil, err
	}
	return RetitleClip200JSONResponse(presentClip(changed)), nil
}

// RemoveClip implements DELETE /clips/{clipId}.
func (h *Handler) RemoveClip(ctx context.Context, request RemoveClipRequestObject) (RemoveClipResponseObject, error) {
	return RemoveClip204Response{}, h.Clips.Remove(ctx, getViewer(ctx), request.ClipID)
}

func presentClip(clip *model.Clip) Clip {
	return Clip{
		ID: clip.ID, TitleEn: clip.TitleEn, TitleAm: clip.TitleAm, DurationSec: clip.DurationSec,
		MediaKey: clip.MediaKey, MediaKeyAm: clip.MediaKeyAm, PosterKey: clip.PosterKey,
	}
}

// bundledFileResponse serves a file that is embedded in the server, or a byte range of it.
type bundledFileResponse struct {
	request *http.Request
	name    string
	content []byte
}

func (r bundledFileResponse) VisitGetMediaResponse(w http.ResponseWriter) error {
	w.Header().Set("Cache-Control", publicCacheControl)
	http.ServeContent(w, r.request, r.name, time.Time{}, bytes.NewReader(r.content))
	return nil
}
