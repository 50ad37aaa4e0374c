// Package fakes holds the in-process stand-ins that the dev server and the tests use.
package fakes

import (
	"net/http/httptest"
	"strconv"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3"
)

const (
	bucketName = "sefer"
	// unlimitedRate keeps the per-client limits out of the way of tests and benchmarks.
	unlimitedRate = "100000000"
)

// Services are Redis, an object store and a mail server, all on loopback.
type Services struct {
	Redis       *miniredis.Miniredis
	ObjectStore *httptest.Server
	Mailbox     *Mailbox
}

// StartServices starts the services. The object store keeps its objects in backend.
func StartServices(backend gofakes3.Backend, onEmail func(Email)) (*Services, error) {
	if err := backend.CreateBucket(bucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, err
	}
	redis, err := miniredis.Run()
	if err != nil {
		return nil, err
	}
	mailbox, err := StartMailbox(onEmail)
	if err != nil {
		return nil, err
	}
	return &Services{Redis: redis, ObjectStore: httptest.NewServer(gofakes3.New(backend).Server()), Mailbox: mailbox}, nil
}

// GetEnvironment returns the settings that point a server at these services, all but DATABASE_URL.
func (s *Services) GetEnvironment() map[string]string {
	return map[string]string{
		"REDIS_URL":                         "redis://" + s.Redis.Addr(),
		"JWT_SECRET":                        "development-only-secret-development-only-secret",
		"FINGERPRINT_SECRET":                "development-only-fingerprint-secret",
		"CORS_ORIGINS":                      "*",
		"SMTP_HOST":                         "127.0.0.1",
		"SMTP_PORT":                         strconv.Itoa(s.Mailbox.Port),
		"SMTP_FROM":                         "sefer@sefer.test",
		"SMTP_REQUIRE_TLS":                  "false",
		"S3_ENDPOINT":                       s.ObjectStore.URL,
		"S3_BUCKET":                         bucketName,
		"S3_ACCESS_KEY":                     "development",
		"S3_SECRET_KEY":                     "development",
		"RATE_LIMIT_READS_PER_SECOND":       unlimitedRate,
		"RATE_LIMIT_WRITES_PER_MINUTE":      unlimitedRate,
		"RATE_LIMIT_SIGN_IN_CODES_PER_HOUR": unlimitedRate,
		"RATE_LIMIT_SIGN_IN_CODES_PER_EMAIL_PER_HOUR": unlimitedRate,
		"RATE_LIMIT_VISITOR_GUIDE_ANSWERS_PER_DAY":    unlimitedRate,
	}
}

// Close stops the services.
func (s *Services) Close() error {
	s.Redis.Close()
	s.ObjectStore.Close()
	return s.Mailbox.Close()
}
