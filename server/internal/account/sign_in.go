package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"time"

	"sefer/internal/config"
	"sefer/internal/jobs"
	"sefer/internal/locale"
	"sefer/internal/mailer"
	"sefer/internal/model"
	"sefer/internal/ratelimit"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const maxAttemptCount = 5

// SignIn implements sign-in by emailed code.
type SignIn struct {
	DB      *gorm.DB
	Now     func() time.Time
	Queue   *jobs.Queue
	Mailer  mailer.Mailer
	Limiter ratelimit.Shared
	Limits  config.RateLimits
	// FingerprintSecret keys the hashes of addresses and codes. It is never rotated.
	FingerprintSecret []byte
}

// ComputeFingerprint returns the keyed hash that identifies address after its account is deleted.
func (s *SignIn) ComputeFingerprint(address string) string {
	return ComputeKeyedHash(s.FingerprintSecret, "address:"+address)
}

func (s *SignIn) computeCodeHash(address, code string) string {
	return ComputeKeyedHash(s.FingerprintSecret, "code:"+code+":"+address)
}

// ComputeKeyedHash returns the HMAC-SHA256 of text under secret, in hexadecimal.
func ComputeKeyedHash(secret []byte, text string) string {
	hash := hmac.New(sha256.New, secret)
	hash.Write([]byte(text))
	return hex.EncodeToString(hash.Sum(nil))
}

// VerifyCode consumes the code of an address and returns its user. A new user gets language as locale.
func (s *SignIn) VerifyCode(ctx context.Context, emailText, codeText string, language locale.Language) (*model.User, error) {
	address, err := ParseEmail(emailText)
	if err != nil {
		return nil, err
	}
	code, err := ParseCode(codeText)
	if err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	stored, err := s.countAttempt(db, address)
	if err != nil {
		return nil, err
	}
	if !hmac.Equal([]byte(stored.CodeHash), []byte(s.computeCodeHash(address, code))) {
		return nil, ErrWrongCode
	}
	var user *model.User
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := consumeCode(tx, stored); err != nil {
			return err
		}
		user, err = s.findOrCreateUser(tx, address, language)
		return err
	})
	return user, err
}

// countAttempt commits the attempt before the comparison, so concurrent requests share maxAttemptCount.
func (s *SignIn) countAttempt(db *gorm.DB, address string) (*model.SignInCode, error) {
	var stored model.SignInCode
	result := db.Model(&stored).Clauses(clause.Returning{}).
		Where("email_fingerprint = ? AND expires_at > ?", s.ComputeFingerprint(address), s.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	switch {
	case result.Error != nil:
		return nil, result.Error
	case result.RowsAffected == 0:
		return nil, ErrCodeExpired
	case stored.AttemptCount > maxAttemptCount:
		return nil, ErrTooManyAttempts
	}
	return &stored, nil
}

func consumeCode(tx *gorm.DB, stored *model.SignInCode) error {
	result := tx.Where("code_hash = ?", stored.CodeHash).Delete(stored)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrCodeExpired
	}
	return result.Error
}

func (s *SignIn) findOrCreateUser(tx *gorm.DB, address string, language locale.Language) (*model.User, error) {
	var existing model.User
	if err := tx.Take(&existing, "email = ?", address).Error; !errors.Is(err, gorm.ErrRecordNotFound) {
		return &existing, err
	}
	// A suspension passes from the address's last deleted account to the new one.
	var previous model.User
	fingerprint := s.ComputeFingerprint(address)
	if err := tx.Order("created_at DESC").Limit(1).Find(&previous, "email_fingerprint = ?", fingerprint).Error; err != nil {
		return nil, err
	}
	created := &model.User{
		ID: uuid.New(), Email: &address, EmailFingerprint: fingerprint, Locale: language, Role: model.RoleMember,
		SuspendedAt: previous.SuspendedAt, CreatedAt: s.Now(),
	}
	return created, tx.Create(created).Error
}

// DeleteExpiredCodes is a repeated job.
func (s *SignIn) DeleteExpiredCodes(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.SignInCode{}, "expires_at <= ?", s.Now()).Error
}
