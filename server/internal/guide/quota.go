package guide

import (
	"context"
	"time"

	"sefer/internal/account"
	"sefer/internal/apperror"
	"sefer/internal/hours"
	"sefer/internal/model"

	"gorm.io/gorm"
)

// The number of questions a day.
const (
	VisitorDailyLimit = 5
	MemberDailyLimit  = 30
)

// The refusals of a question past a daily limit.
var (
	ErrVisitorLimit = apperror.New(apperror.RateLimited, "guide_limit",
		"You've used today's questions. Sign in to ask more.", "የዛሬ ጥያቄዎችዎን ጨርሰዋል። ተጨማሪ ለመጠየቅ ይግቡ።")
	ErrMemberLimit = apperror.New(apperror.RateLimited, "guide_limit",
		"You've used today's questions. Ask again tomorrow.", "የዛሬ ጥያቄዎችዎን ጨርሰዋል። ነገ እንደገና ይጠይቁ።")
)

// Asker identifies who asks. User is nil for a visitor.
type Asker struct {
	User      *model.User
	DeviceID  string
	ClientKey string
}

// counter is one daily limit that applies to an Asker.
type counter struct {
	subject string
	limit   int
}

// listCounters counts a visitor by client address too, because a device id is free to replace.
func (s *Service) listCounters(asker Asker) []counter {
	newCounter := func(name string, limit int) counter {
		return counter{subject: account.ComputeKeyedHash(s.Secret, name), limit: limit}
	}
	if asker.User != nil {
		return []counter{newCounter("account:"+asker.User.EmailFingerprint, MemberDailyLimit)}
	}
	return []counter{
		newCounter("device:"+asker.DeviceID, VisitorDailyLimit),
		newCounter("client:"+asker.ClientKey, s.ClientDailyLimit),
	}
}

func (s *Service) getToday() string {
	return s.Now().In(hours.AddisAbaba).Format(time.DateOnly)
}

// useQuestion counts one question on every counter of asker, or on none, and returns how many remain.
func (s *Service) useQuestion(ctx context.Context, asker Asker) (int, error) {
	remainingCount := MemberDailyLimit
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, current := range s.listCounters(asker) {
			var usedCount int
			err := tx.Raw(`
				INSERT INTO guide_usage (day, subject, question_count) VALUES (?, ?, 1)
				ON CONFLICT (day, subject) DO UPDATE SET question_count = guide_usage.question_count + 1
				RETURNING question_count`, s.getToday(), current.subject).Scan(&usedCount).Error
			if err != nil {
				return err
			}
			remainingCount = min(remainingCount, current.limit-usedCount)
		}
		switch {
		case remainingCount >= 0:
			return nil
		case asker.User == nil:
			return ErrVisitorLimit
		default:
			return ErrMemberLimit
		}
	})
	return remainingCount, err
}

// CountRemaining returns the number of questions that asker has left today.
func (s *Service) CountRemaining(ctx context.Context, asker Asker) (int, error) {
	remainingCount := MemberDailyLimit
	for _, current := range s.listCounters(asker) {
		var usedCount int
		err := s.DB.WithContext(ctx).
			Raw("SELECT question_count FROM guide_usage WHERE day = ? AND subject = ?", s.getToday(), current.subject).
			Scan(&usedCount).Error
		if err != nil {
			return 0, err
		}
		remainingCount = min(remainingCount, current.limit-usedCount)
	}
	return max(remainingCount, 0), nil
}
