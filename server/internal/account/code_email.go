package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"sefer/internal/locale"
	"sefer/internal/mailer"
	"sefer/internal/model"
	"sefer/internal/ratelimit"

	"github.com/hibiken/asynq"
	"gorm.io/gorm/clause"
)

// SendCodeJob is the type of the job that SendCode handles.
const SendCodeJob = "account:send-code"

const (
	codeLifetime      = 10 * time.Minute
	possibleCodeCount = 1_000_000
	// With the delays of package jobs, the retries last longer than codeLifetime.
	maxSendRetryCount = 11
)

var (
	codeSubjectFormat = locale.Text{En: "%s is your Sefer code", Am: "%s የሰፈር መግቢያ ኮድዎ ነው"}
	codeTextFormat    = locale.Text{
		En: "Your Sefer sign-in code is %s.\n\nIt works once, within %d minutes. Don't share it with anyone.\n" +
			"If you didn't ask for it, you can ignore this email.",
		Am: "የሰፈር መግቢያ ኮድዎ %s ነው።\n\nኮዱ የሚሠራው አንድ ጊዜ ብቻ፣ በ%d ደቂቃ ውስጥ ነው። ለማንም አያጋሩት።\n" +
			"ኮዱን የጠየቁት እርስዎ ካልሆኑ ይህን ኢሜይል ችላ ይበሉት።",
	}
)

// CodeRequest is the payload of SendCodeJob. The job generates the code, so Redis never holds one.
type CodeRequest struct {
	Address     string
	Language    locale.Language
	RequestedAt time.Time
}

// RequestCode queues a code for an address. It reads no account, so its result reveals none.
func (s *SignIn) RequestCode(ctx context.Context, emailText, clientKey string, language locale.Language) error {
	address, err := ParseEmail(emailText)
	if err != nil {
		return err
	}
	if err := s.checkSendRate(ctx, "code-client", s.Limits.SignInCodesPerHour, clientKey); err != nil {
		return err
	}
	if err := s.checkSendRate(ctx, "code-address", s.Limits.SignInCodesPerEmailPerHour, s.ComputeFingerprint(address)); err != nil {
		return err
	}
	request := CodeRequest{Address: address, Language: language, RequestedAt: s.Now()}
	if err := s.Queue.Enqueue(ctx, SendCodeJob, request, asynq.MaxRetry(maxSendRetryCount)); err != nil {
		return errors.Join(ErrSignInUnavailable, err)
	}
	return nil
}

func (s *SignIn) checkSendRate(ctx context.Context, ruleName string, hourlyCount int, key string) error {
	isAllowed, err := s.Limiter.Allow(ctx, ratelimit.Rule{Name: ruleName, Count: hourlyCount, Window: time.Hour}, key)
	if err != nil {
		return errors.Join(ErrSignInUnavailable, err)
	}
	if !isAllowed {
		return ErrTooManyCodes
	}
	return nil
}

// SendCode generates a code, replaces the stored one and emails it. It drops a request older than codeLifetime.
func (s *SignIn) SendCode(ctx context.Context, request CodeRequest) error {
	if s.Now().Sub(request.RequestedAt) > codeLifetime {
		return nil
	}
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	err = s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.SignInCode{
		EmailFingerprint: s.ComputeFingerprint(request.Address),
		CodeHash:         s.computeCodeHash(request.Address, code),
		ExpiresAt:        s.Now().Add(codeLifetime),
	}).Error
	if err != nil {
		return err
	}
	err = s.Mailer.Send(mailer.Message{
		To:      request.Address,
		Subject: fmt.Sprintf(codeSubjectFormat.In(request.Language), code),
		Text:    fmt.Sprintf(codeTextFormat.In(request.Language), code, int(codeLifetime.Minutes())),
	})
	if errors.Is(err, mailer.ErrRejected) {
		// Unlike SkipRetry, RevokeTask keeps no archived copy of the address in Redis.
		return errors.Join(err, asynq.RevokeTask)
	}
	return err
}
