package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/ratelimit"
)

func TestLimitAppliesPerKey(t *testing.T) {
	limiter := ratelimit.NewLimiter(2, time.Hour, func() time.Time { return time.Unix(0, 0) })
	require.NoError(t, limiter.Admit("first"))
	require.NoError(t, limiter.Admit("first"))

	assert.Equal(t, &ratelimit.ExceededError{RetryAfter: time.Hour}, limiter.Admit("first"))
	assert.NoError(t, limiter.Admit("second"))
}

func TestLimitResetsWhenTheWindowEnds(t *testing.T) {
	now := time.Unix(0, 0)
	limiter := ratelimit.NewLimiter(1, time.Hour, func() time.Time { return now })
	require.NoError(t, limiter.Admit("key"))

	now = now.Add(time.Hour - time.Second)
	assert.Equal(t, &ratelimit.ExceededError{RetryAfter: time.Second}, limiter.Admit("key"))
	now = now.Add(time.Second)
	assert.NoError(t, limiter.Admit("key"))
}
