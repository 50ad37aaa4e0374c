package moderation

import (
	"context"
	"errors"

	"sefer/internal/decision"
	"sefer/internal/media"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/place"
	"sefer/internal/review"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// autoHideReportCount is the number of reporters in one case that hides content until a moderator checks it.
const autoHideReportCount = 3

// Report records that reporter objects to target. An address reports an item once, in all its cases,
// so restored content is not hidden again by the same people.
func (s *Service) Report(ctx context.Context, reporter *model.User, target Target, reason, note string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		reported, err := lockContent(tx, target)
		if err != nil {
			return err
		}
		if reported.AuthorID != nil && *reported.AuthorID == reporter.ID {
			return ErrOwnContent
		}
		isRepeated, err := hasReported(tx, reporter, target)
		if err != nil || isRepeated || reported.Status != model.StatusVisible {
			return err
		}
		caseID, err := s.findOrOpenCase(tx, target)
		if err != nil {
			return err
		}
		err = tx.Create(&model.Report{
			ID: uuid.New(), CaseID: caseID, ReporterID: reporter.ID, ReporterFingerprint: reporter.EmailFingerprint,
			Reason: reason, Note: note, CreatedAt: s.Now(),
		}).Error
		if err != nil {
			return err
		}
		return hideIfOftenReported(tx, target, caseID)
	})
}

func hasReported(tx *gorm.DB, reporter *model.User, target Target) (bool, error) {
	var count int64
	err := tx.Model(&model.Report{}).Joins("JOIN report_cases ON report_cases.id = case_id").Scopes(selectTarget(target)).
		Where("reporter_fingerprint = ?", reporter.EmailFingerprint).Count(&count).Error
	return count > 0, err
}

func hideIfOftenReported(tx *gorm.DB, target Target, caseID uuid.UUID) error {
	var count int64
	if err := tx.Model(&model.Report{}).Where("case_id = ?", caseID).Count(&count).Error; err != nil || count < autoHideReportCount {
		return err
	}
	return contentStores[target.Type].setStatus(tx, target.ID, model.StatusHidden, model.ReasonReported)
}

// findOrOpenCase returns the id of the one case of target that is not restored.
func (s *Service) findOrOpenCase(tx *gorm.DB, target Target) (uuid.UUID, error) {
	var current model.ReportCase
	err := tx.Scopes(selectTarget(target)).Take(&current, "status <> ?", model.CaseRestored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		current = model.ReportCase{ID: uuid.New(), TargetType: target.Type, TargetID: target.ID, Status: model.CaseOpen, CreatedAt: s.Now()}
		err = tx.Create(&current).Error
	}
	return current.ID, err
}

// DecideContent restores target if verdict approves and hides it otherwise. Either closes its open case.
func (s *Service) DecideContent(ctx context.Context, target Target, verdict decision.Decision) error {
	if err := verdict.Validate(); err != nil {
		return err
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		decided, err := lockContent(tx, target)
		if err != nil {
			return err
		}
		action := model.ModerationAction{TargetID: target.ID.String(), PlaceID: decided.PlaceID, UserID: decided.AuthorID, Reason: verdict.Reason}
		if verdict.IsApproved {
			action.Kind = model.ActionContentRestored
			err = restoreContent(tx, target)
		} else {
			action.Kind = model.ActionContentHidden
			err = s.hideContent(tx, target, verdict.Reason)
		}
		if err != nil {
			return err
		}
		return s.Log.Record(tx, verdict.Moderator, action)
	})
	if err != nil || target.Type != model.TargetReview {
		return err
	}
	// A review that was rejected while pending becomes visible here for the first time.
	return s.Reviews.Announce(ctx, target.ID)
}

// hideContent leaves a hidden case even without reports, so that a moderator can find and restore target.
func (s *Service) hideContent(tx *gorm.DB, target Target, reason model.Reason) error {
	caseID, err := s.findOrOpenCase(tx, target)
	if err != nil {
		return err
	}
	if err := tx.Model(&model.ReportCase{ID: caseID}).Update("status", model.CaseHidden).Error; err != nil {
		return err
	}
	if target.Type == model.TargetReview {
		if err := review.SetModeratorReason(tx, target.ID, reason); err != nil {
			return err
		}
	}
	return contentStores[target.Type].setStatus(tx, target.ID, model.StatusHidden, model.ReasonModerator)
}

func restoreContent(tx *gorm.DB, target Target) error {
	if err := tx.Model(&model.ReportCase{}).Scopes(selectTarget(target)).Update("status", model.CaseRestored).Error; err != nil {
		return err
	}
	return contentStores[target.Type].setStatus(tx, target.ID, model.StatusVisible, "")
}

// queryCases selects the cases with status whose content still exists, together with that content.
// LIMIT makes PostgreSQL look each item up by its id, where a plain join scans every post.
func queryCases(db *gorm.DB, status model.CaseStatus) *gorm.DB {
	withContent := db.Table("report_cases").
		Select("report_cases.*, text, author_id, place_id, reportable_content.status AS content_status").
		Joins(`CROSS JOIN LATERAL (
			SELECT * FROM reportable_content WHERE target_type = report_cases.target_type AND target_id = report_cases.target_id LIMIT 1
		) AS reportable_content`)
	return db.Model(&model.ReportCase{}).Table("(?) AS report_cases", withContent).Scopes(place.ExcludeRemoved).Where("status = ?", status)
}

// ListCases returns the cases with status, each with its content and its reports.
func (s *Service) ListCases(
	ctx context.Context, status model.CaseStatus, order page.Order, request page.Request,
) (page.Page[model.ReportCase], error) {
	query := queryCases(s.DB.WithContext(ctx), status).
		Preload("Author").Preload("Place").Preload("Reports.Reporter").
		Preload("Reports", func(reports *gorm.DB) *gorm.DB { return reports.Order("created_at") }).
		Preload("ReviewPhotos", media.OrderPhotos)
	return page.Find[model.ReportCase](query, order, request)
}
