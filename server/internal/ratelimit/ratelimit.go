// Package ratelimit provides an in-memory fixed-window rate limiter.
package ratelimit

import (
	"fmt"
	"sync"
	"time"
)

// ExceededError reports that a key has reached its limit.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit exceeded, retry after %s", e.RetryAfter)
}

// Limiter admits a fixed number of requests per key and window. It discards every key when the
// window ends, so it needs no eviction.
type Limiter struct {
	limit  int
	window time.Duration
	now    func() time.Time

	mutex         sync.Mutex
	windowEnd     time.Time
	requestCounts map[string]int
}

// NewLimiter returns a Limiter that admits limit requests per key in each window.
func NewLimiter(limit int, window time.Duration, now func() time.Time) *Limiter {
	return &Limiter{limit: limit, window: window, now: now}
}

// Admit counts one request for key, or returns an *ExceededError.
func (l *Limiter) Admit(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	now := l.now()
	if !now.Before(l.windowEnd) {
		l.startWindow(now)
	}
	if l.requestCounts[key] >= l.limit {
		return &ExceededError{RetryAfter: l.windowEnd.Sub(now)}
	}
	l.requestCounts[key]++
	return nil
}

// startWindow requires the mutex. Keys can be client addresses, so a timer discards them even if
// no later request starts a new window.
func (l *Limiter) startWindow(now time.Time) {
	requestCounts := map[string]int{}
	l.requestCounts = requestCounts
	l.windowEnd = now.Add(l.window)
	time.AfterFunc(l.window, func() {
		l.mutex.Lock()
		defer l.mutex.Unlock()
		clear(requestCounts)
	})
}
