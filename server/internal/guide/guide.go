// Package guide answers questions in plain language, using only the directory.
package guide

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"sefer/internal/area"
	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/place"
	"sefer/internal/search"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

const maxAnswerLength = 1500

var errUngroundedReply = errors.New("model reply has no usable text or cites none of the records")

// Service answers questions and keeps their history.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Logger *slog.Logger
	Areas  *area.Service
	Search *search.Service
	// Model is nil when the operator has none.
	Model Model
	// Secret keys the hashes under which questions are counted.
	Secret []byte
	// ClientDailyLimit is the number of questions that all visitors behind one address share.
	ClientDailyLimit int
}

// Request is one question.
type Request struct {
	Asker
	Text     string
	Position *orb.Point
	// Language is the interface's. A question in Amharic is answered in Amharic regardless.
	Language locale.Language
}

// Ask answers request, stores the message, and returns it with the number of questions left today.
func (s *Service) Ask(ctx context.Context, request Request) (*model.GuideMessage, int, error) {
	remainingCount, err := s.useQuestion(ctx, request.Asker)
	if err != nil {
		return nil, 0, err
	}
	if locale.DetectLanguage(request.Text) == locale.Amharic {
		request.Language = locale.Amharic
	}
	findings, err := s.Retrieve(ctx, request.User, request.Text, request.Position)
	if err != nil {
		return nil, 0, err
	}
	answer, cited := s.composeAnswer(ctx, request, findings)

	message := &model.GuideMessage{
		ID: uuid.New(), DeviceID: request.DeviceID, Question: request.Text, Answer: answer,
		Status: model.StatusVisible, CreatedAt: s.Now(),
	}
	if request.User != nil {
		message.UserID = &request.User.ID
	}
	for _, citedPlace := range cited {
		message.PlaceIDs = append(message.PlaceIDs, citedPlace.ID.String())
		message.Places = append(message.Places, *citedPlace)
	}
	return message, remainingCount, s.DB.WithContext(ctx).Create(message).Error
}

func (s *Service) composeAnswer(ctx context.Context, request Request, findings Findings) (string, []*model.Place) {
	if len(findings.Places) == 0 {
		return NoResultsText.In(request.Language), nil
	}
	answer, cited := summarizeFindings(findings, request.Language)
	if s.Model != nil {
		if modelAnswer, modelCited, err := s.askModel(ctx, request, findings); err == nil {
			answer, cited = modelAnswer, modelCited
		} else {
			s.Logger.WarnContext(ctx, "guide answered without the model", "error", err)
		}
	}
	return addCaveats(answer, findings, request.Language), cited
}

// askModel returns the model's text and those of its citations that are among findings.
func (s *Service) askModel(ctx context.Context, request Request, findings Findings) (string, []*model.Place, error) {
	records, err := s.buildRecords(ctx, request, findings)
	if err != nil {
		return "", nil, err
	}
	reply, err := s.Model.Answer(ctx, Prompt{
		Question: request.Text, Language: request.Language, IsNearestFirst: findings.Origin != nil, Records: records,
	})
	if err != nil {
		return "", nil, err
	}
	var cited []*model.Place
	for _, id := range reply.PlaceIDs {
		index := slices.IndexFunc(records, func(record Record) bool { return record.ID == id })
		if index >= 0 && !slices.Contains(cited, findings.Places[index]) {
			cited = append(cited, findings.Places[index])
		}
	}
	text := strings.TrimSpace(strings.ReplaceAll(reply.Text, "\x00", ""))
	if len(cited) == 0 || text == "" || utf8.RuneCountInString(text) > maxAnswerLength {
		return "", nil, errUngroundedReply
	}
	return text, cited, nil
}

// buildRecords returns one Record for each of findings.Places, in the same order.
func (s *Service) buildRecords(ctx context.Context, request Request, findings Findings) ([]Record, error) {
	areas, err := s.Areas.LoadCatalog(ctx)
	if err != nil {
		return nil, err
	}
	reviewTexts, err := s.loadReviewTexts(ctx, request.User, findings.Places)
	if err != nil {
		return nil, err
	}
	records := make([]Record, len(findings.Places))
	for index, found := range findings.Places {
		records[index] = Record{
			ID:          found.ID.String(),
			Name:        getPlaceName(found, request.Language),
			Category:    string(found.Category),
			Address:     place.FormatAddress(found, areas).In(request.Language),
			AvgRating:   found.AvgRating,
			ReviewCount: found.ReviewCount,
			Hours:       formatHours(found.Hours),
			Excerpts:    selectExcerpts(reviewTexts[found.ID], findings.Keywords),
		}
		if found.Hours != nil {
			records[index].IsOpenNow = new(found.Hours.IsOpenAt(s.Now()))
		}
	}
	return records, nil
}
