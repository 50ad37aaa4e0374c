// Package config reads the server's settings from the environment. .env.example documents each.
package config

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength = 32
	// minDistinctCharacterCount refuses a repeated word. 32 random hexadecimal digits pass.
	minDistinctCharacterCount = 10
)

// Database is the configuration of commands that need only PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config is the configuration of the server and the worker.
type Config struct {
	Database
	RedisURL             string        `env:"REDIS_URL,notEmpty"`
	JWTSecret            string        `env:"JWT_SECRET,notEmpty"`
	FingerprintSecret    string        `env:"FINGERPRINT_SECRET,notEmpty"`
	ListenHost           string        `env:"LISTEN_HOST" envDefault:"127.0.0.1"`
	Port                 int           `env:"PORT" envDefault:"8080"`
	MetricsAddress       string        `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	WorkerMetricsAddress string        `env:"WORKER_METRICS_ADDRESS" envDefault:"127.0.0.1:9465"`
	RequestTimeout       time.Duration `env:"REQUEST_TIMEOUT" envDefault:"30s"`
	TrustedProxies       []string      `env:"TRUSTED_PROXIES"`
	CORSOrigins          []string      `env:"CORS_ORIGINS"`
	SMTP                 SMTP          `envPrefix:"SMTP_"`
	S3                   S3            `envPrefix:"S3_"`
	LLM                  LLM           `envPrefix:"LLM_"`
	RateLimits           RateLimits
}

// SMTP is the mail server that sends sign-in codes.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	// RequireTLS is false only for a relay on the same host or private network.
	RequireTLS bool `env:"REQUIRE_TLS" envDefault:"true"`
}

// S3 is the S3-compatible object store.
type S3 struct {
	Endpoint  string `env:"ENDPOINT,notEmpty"`
	Region    string `env:"REGION" envDefault:"us-east-1"`
	Bucket    string `env:"BUCKET,notEmpty"`
	AccessKey string `env:"ACCESS_KEY,notEmpty"`
	SecretKey string `env:"SECRET_KEY,notEmpty"`
}

// LLM is the OpenAI-compatible chat endpoint. An empty BaseURL means that there is none.
type LLM struct {
	BaseURL string        `env:"BASE_URL"`
	Model   string        `env:"MODEL"`
	APIKey  string        `env:"API_KEY"`
	Timeout time.Duration `env:"TIMEOUT" envDefault:"10s"`
}

// RateLimits are request counts per client address, which many phones of one carrier can share.
type RateLimits struct {
	ReadsPerSecond     int `env:"RATE_LIMIT_READS_PER_SECOND" envDefault:"200"`
	WritesPerMinute    int `env:"RATE_LIMIT_WRITES_PER_MINUTE" envDefault:"120"`
	SignInCodesPerHour int `env:"RATE_LIMIT_SIGN_IN_CODES_PER_HOUR" envDefault:"60"`
	// SignInCodesPerEmailPerHour alone counts per email address, from all clients.
	SignInCodesPerEmailPerHour int `env:"RATE_LIMIT_SIGN_IN_CODES_PER_EMAIL_PER_HOUR" envDefault:"5"`
	VisitorGuideAnswersDaily   int `env:"RATE_LIMIT_VISITOR_GUIDE_ANSWERS_PER_DAY" envDefault:"50"`
}

// Parse returns the Config that environment describes.
func Parse(environment map[string]string) (Config, error) {
	parsed, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if err := errors.Join(checkSecret("JWT_SECRET", parsed.JWTSecret), checkSecret("FINGERPRINT_SECRET", parsed.FingerprintSecret)); err != nil {
		return Config{}, err
	}
	return parsed, nil
}

func checkSecret(name, secret string) error {
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values([]rune(secret)))))
	if len(secret) >= minSecretLength && distinctCount >= minDistinctCharacterCount {
		return nil
	}
	return fmt.Errorf(
		"%s has %d characters, %d of them distinct, expected at least %d and %d; generate one with: openssl rand -base64 48",
		name, len(secret), distinctCount, minSecretLength, minDistinctCharacterCount)
}
