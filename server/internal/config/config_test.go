package config_test

import (
	"maps"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/config"
)

func loadWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres:///pennant", "SIGNING_SECRET": strings.Repeat("s", 32)}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestDefaultsAreSafe(t *testing.T) {
	cfg, err := loadWith(nil)

	require.NoError(t, err)
	assert.Empty(t, cfg.Model.URL)
	assert.Empty(t, cfg.TrustedProxies)
	assert.False(t, cfg.Stores.AcceptTestPurchases)
	assert.Less(t, cfg.Model.Timeout, 20*time.Second)
}

func TestInvalidValueIsNamedInTheError(t *testing.T) {
	testCases := []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"DATABASE_POOL_SIZE", "0"},
		{"SIGNING_SECRET", ""},
		{"SIGNING_SECRET", "short"},
		{"REGISTRATIONS_PER_HOUR", "0"},
		{"LABEL_REFRESH_INTERVAL", "0s"},
		{"MODEL_URL", "localhost:8000"},
		{"MODEL_TIMEOUT", "20s"},
		{"MODEL_CONCURRENCY", "0"},
		{"APP_STORE_BUNDLE_ID", "app.pennant"},
		{"GOOGLE_PLAY_CREDENTIALS_FILE", "key.json"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			_, err := loadWith(map[string]string{testCase.name: testCase.value})

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}

func TestEnabledStoreRequiresProductIDs(t *testing.T) {
	_, err := loadWith(map[string]string{"APP_STORE_BUNDLE_ID": "app.pennant", "APP_STORE_ROOT_CERTIFICATE_FILE": "root.cer"})

	assert.ErrorContains(t, err, "MONTHLY_PRODUCT_ID")
}
