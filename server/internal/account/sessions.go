// Package account implements sign-in, sessions, profiles and blocks.
package account

import (
	"context"
	"errors"
	"time"

	"sefer/internal/apperror"
	"sefer/internal/model"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const sessionLifetime = 180 * 24 * time.Hour

// Sessions issues and checks session tokens. A token is a JWT whose id names a row of sessions.
type Sessions struct {
	DB     *gorm.DB
	Secret []byte
	Now    func() time.Time
}

// Create starts a session for userID and returns its token.
func (s *Sessions) Create(ctx context.Context, userID uuid.UUID) (string, error) {
	session := model.Session{ID: uuid.New(), UserID: userID, CreatedAt: s.Now(), ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := s.DB.WithContext(ctx).Create(&session).Error; err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.Secret)
}

// Authenticate returns the user of token, or apperror.ErrSignInRequired.
func (s *Sessions) Authenticate(ctx context.Context, token string) (*model.User, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return nil, apperror.ErrSignInRequired
	}
	var user model.User
	err = s.DB.WithContext(ctx).Take(&user, "id = (SELECT user_id FROM sessions WHERE id = ?) AND deleted_at IS NULL", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.ErrSignInRequired
	}
	return &user, err
}

// Revoke ends the session of token.
func (s *Sessions) Revoke(ctx context.Context, token string) error {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return apperror.ErrSignInRequired
	}
	return s.DB.WithContext(ctx).Delete(&model.Session{ID: sessionID}).Error
}

// DeleteExpired is a repeated job.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&model.Session{}, "expires_at <= ?", s.Now()).Error
}

func (s *Sessions) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
