// Package objectstore is the client of the S3-compatible store that holds photos and clips.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"sefer/internal/apperror"
	"sefer/internal/config"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

const (
	responseHeaderTimeout = 10 * time.Second
	maxAttemptCount       = 2
)

// ErrRangeNotSatisfiable means that a byte range lies outside its object.
var ErrRangeNotSatisfiable = errors.New("byte range not satisfiable")

// Store reads and writes the objects of one bucket.
type Store struct {
	client *s3.Client
	bucket *string
}

// Object is an open object, or a byte range of it. The caller closes Body.
type Object struct {
	Body          io.ReadCloser
	ContentType   string
	ContentLength int64
	// ContentRange is empty unless Body is a byte range.
	ContentRange string
}

// New returns a Store. It opens no connection.
func New(settings config.S3) *Store {
	client := s3.New(s3.Options{
		BaseEndpoint:     &settings.Endpoint,
		Region:           settings.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(settings.AccessKey, settings.SecretKey, ""),
		RetryMaxAttempts: maxAttemptCount,
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
		}),
		// Self-hosted stores support neither bucket subdomains nor the SDK's default checksums.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Store{client: client, bucket: &settings.Bucket}
}

// Put stores content under key.
func (s *Store) Put(ctx context.Context, key, contentType string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: s.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content),
	})
	return wrapFailure("put object", err)
}

// Get opens the object with key. byteRange is the value of a Range header, or empty for the whole object.
func (s *Store) Get(ctx context.Context, key, byteRange string) (*Object, error) {
	input := &s3.GetObjectInput{Bucket: s.bucket, Key: &key}
	if byteRange != "" {
		input.Range = &byteRange
	}
	output, err := s.client.GetObject(ctx, input)
	if refusal, ok := errors.AsType[*awshttp.ResponseError](err); ok {
		switch refusal.HTTPStatusCode() {
		case http.StatusNotFound:
			return nil, apperror.ErrNotFound
		case http.StatusRequestedRangeNotSatisfiable:
			return nil, ErrRangeNotSatisfiable
		}
	}
	if err != nil {
		return nil, wrapFailure("get object", err)
	}
	return &Object{
		Body:          output.Body,
		ContentType:   aws.ToString(output.ContentType),
		ContentLength: aws.ToInt64(output.ContentLength),
		ContentRange:  aws.ToString(output.ContentRange),
	}, nil
}

// Delete removes the object with key, if there is one.
func (s *Store) Delete(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key})
	return wrapFailure("delete object", err)
}

// Ping checks that the bucket exists and accepts the credentials.
func (s *Store) Ping(ctx context.Context) error {
	_, err := s.client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: s.bucket})
	return wrapFailure("head bucket", err)
}

func wrapFailure(operation string, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %s: %w", apperror.ErrUnavailable, operation, err)
}
