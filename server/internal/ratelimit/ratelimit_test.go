package ratelimit

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLimitAppliesPerKey(t *testing.T) {
	limiter := NewLimiter(2, time.Hour, func() time.Time { return time.Unix(0, 0) })
	require.NoError(t, limiter.Admit("first"))
	require.NoError(t, limiter.Admit("first"))

	assert.Equal(t, &ExceededError{RetryAfter: time.Hour}, limiter.Admit("first"))
	assert.NoError(t, limiter.Admit("second"))
}

func TestLimitResetsWhenTheWindowEnds(t *testing.T) {
	now := time.Unix(0, 0)
	limiter := NewLimiter(1, time.Hour, func() time.Time { return now })
	require.NoError(t, limiter.Admit("key"))

	now = now.Add(time.Hour - time.Second)
	assert.Equal(t, &ExceededError{RetryAfter: time.Second}, limiter.Admit("key"))
	now = now.Add(time.Second)
	assert.NoError(t, limiter.Admit("key"))
}

func TestIdleLimiterDiscardsItsKeysWhenTheWindowEnds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewLimiter(1, time.Hour, time.Now)
		require.NoError(t, limiter.Admit("key"))

		time.Sleep(time.Hour)
		synctest.Wait()

		assert.Empty(t, limiter.requestCounts)
	})
}
