// Package ratelimit counts requests per client.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

// Rule allows Count events per key in each Window.
type Rule struct {
	Name   string
	Count  int
	Window time.Duration
}

// Shared counts in Redis, so that all server instances agree.
type Shared struct {
	Redis *redis.Client
	Now   func() time.Time
}

// Allow counts one event for key and reports whether rule allows it. Redis sees only a hash of key.
func (s Shared) Allow(ctx context.Context, rule Rule, key string) (bool, error) {
	windowStart := s.Now().Truncate(rule.Window).Unix()
	counterKey := fmt.Sprintf("ratelimit:%s:%x:%d", rule.Name, sha256.Sum256([]byte(key)), windowStart)
	pipeline := s.Redis.TxPipeline()
	count := pipeline.Incr(ctx, counterKey)
	pipeline.Expire(ctx, counterKey, rule.Window)
	if _, err := pipeline.Exec(ctx); err != nil {
		return false, fmt.Errorf("count rate limit %s: %w", rule.Name, err)
	}
	return count.Val() <= int64(rule.Count), nil
}
