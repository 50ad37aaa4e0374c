package api

import (
	"context"

	"sefer/internal/decision"
	"sefer/internal/model"
	"sefer/internal/moderation"
	"sefer/internal/page"
)

// CreateReport implements POST /reports.
func (h *Handler) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	body := request.Body
	target := moderation.Target{Type: model.TargetType(body.TargetType), ID: body.TargetID}
	return CreateReport204Response{}, h.Moderation.Report(ctx, getViewer(ctx), target, string(body.Reason), getOrZero(body.Note))
}

// ListReportCases implements GET /moderation/reports.
func (h *Handler) ListReportCases(ctx context.Context, request ListReportCasesRequestObject) (ListReportCasesResponseObject, error) {
	cases, err := h.Moderation.ListCases(ctx, model.CaseOpen, page.OldestFirst, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListReportCases200JSONResponse{Items: presentAll(cases.Items, p.presentReportCase), NextCursor: omitZero(cases.NextCursor)}, nil
}

// ListHiddenContent implements GET /moderation/hidden.
func (h *Handler) ListHiddenContent(ctx context.Context, request ListHiddenContentRequestObject) (ListHiddenContentResponseObject, error) {
	cases, err := h.Moderation.ListCases(ctx, model.CaseHidden, page.NewestFirst, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListHiddenContent200JSONResponse{Items: presentAll(cases.Items, p.presentReportCase), NextCursor: omitZero(cases.NextCursor)}, nil
}

// SetContentVisibility implements PUT /moderation/visibility.
func (h *Handler) SetContentVisibility(ctx context.Context, request SetContentVisibilityRequestObject) (SetContentVisibilityResponseObject, error) {
	body := request.Body
	target := moderation.Target{Type: model.TargetType(body.TargetType), ID: body.TargetID}
	verdict := decision.Decision{Moderator: getViewer(ctx), IsApproved: !body.IsHidden, Reason: newReason(body.Justification)}
	return SetContentVisibility204Response{}, h.Moderation.DecideContent(ctx, target, verdict)
}

func (p presenter) presentReportCase(source *model.ReportCase) ReportCase {
	view := ReportCase{
		ID:         source.ID,
		TargetType: ReportTargetType(source.TargetType),
		TargetID:   source.TargetID,
		Text:       source.Text,
		PhotoKeys:  []string{},
		IsHidden:   source.ContentStatus == model.StatusHidden,
		Author:     presentAuthor(source.Author),
		Place:      presentOptional(source.Place, p.presentPlace),
		Reports:    presentAll(source.Reports, presentReport),
		CreatedAt:  source.CreatedAt,
	}
	if source.TargetType == model.TargetReview {
		view.PhotoKeys = presentMediaKeys(source.ReviewPhotos)
	}
	return view
}

func presentReport(report *model.Report) Report {
	return Report{
		ID:        report.ID,
		Reporter:  presentAuthor(report.Reporter),
		Reason:    ReportReason(report.Reason),
		Note:      omitZero(report.Note),
		CreatedAt: report.CreatedAt,
	}
}
