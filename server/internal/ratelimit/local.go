package ratelimit

import (
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/time/rate"
)

const maxClientCount = 50_000

// Local counts in this process, for limits that must not depend on Redis.
type Local struct {
	count    int
	window   time.Duration
	limiters *expirable.LRU[string, *rate.Limiter]
}

// NewLocal returns a limiter that allows count events per key in each window.
func NewLocal(count int, window time.Duration) *Local {
	return &Local{count: count, window: window, limiters: expirable.NewLRU[string, *rate.Limiter](maxClientCount, nil, 0)}
}

// Allow counts one event for key and reports whether it is within the limit.
func (l *Local) Allow(key string) bool {
	limiter, ok := l.limiters.Get(key)
	if !ok {
		limiter = rate.NewLimiter(rate.Limit(float64(l.count)/l.window.Seconds()), l.count)
		l.limiters.Add(key, limiter)
	}
	return limiter.Allow()
}
