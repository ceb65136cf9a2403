// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSigningSecretBytes = 32
	// maxInsightTimeout leaves a margin below the app's request timeout of 20 s.
	maxInsightTimeout = 18 * time.Second
)

// Config holds every setting. docs/server.md describes each variable.
type Config struct {
	ListenHost           string        `env:"LISTEN_HOST"`
	Port                 uint16        `env:"PORT" envDefault:"8080"`
	SigningSecret        string        `env:"SIGNING_SECRET,notEmpty"`
	TrustedProxies       []string      `env:"TRUSTED_PROXIES"`
	LogLevel             slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	RegistrationsPerHour int           `env:"REGISTRATIONS_PER_HOUR" envDefault:"60"`
	LabelRefreshInterval time.Duration `env:"LABEL_REFRESH_INTERVAL" envDefault:"30s"`

	Database Database
	Model    Model
	Stores   Stores
}

// Database holds the PostgreSQL settings.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int32  `env:"DATABASE_POOL_SIZE" envDefault:"10"`
}

// Model holds the settings of the OpenAI-compatible endpoint.
type Model struct {
	URL         string        `env:"MODEL_URL"`
	Name        string        `env:"MODEL_NAME"`
	APIKey      string        `env:"MODEL_API_KEY"`
	Timeout     time.Duration `env:"MODEL_TIMEOUT" envDefault:"17s"`
	Concurrency int           `env:"MODEL_CONCURRENCY" envDefault:"16"`
}

// Stores holds the settings of the purchase verifiers.
type Stores struct {
	MonthlyProductID    string `env:"MONTHLY_PRODUCT_ID"`
	YearlyProductID     string `env:"YEARLY_PRODUCT_ID"`
	AcceptTestPurchases bool   `env:"ACCEPT_TEST_PURCHASES"`

	AppStoreBundleID            string `env:"APP_STORE_BUNDLE_ID"`
	AppStoreRootCertificateFile string `env:"APP_STORE_ROOT_CERTIFICATE_FILE"`

	GooglePlayPackageName     string `env:"GOOGLE_PLAY_PACKAGE_NAME"`
	GooglePlayCredentialsFile string `env:"GOOGLE_PLAY_CREDENTIALS_FILE"`
}

// Load parses and validates environment, which maps variable names to values.
func Load(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return cfg, errors.Join(cfg.validate(), cfg.Database.validate(), cfg.Model.validate(), cfg.Stores.validate())
}

// LoadDatabase parses and validates only the PostgreSQL settings of environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	database, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, err
	}
	return database, database.validate()
}

func (c Config) validate() error {
	switch {
	case len(c.SigningSecret) < minSigningSecretBytes:
		return fmt.Errorf("SIGNING_SECRET must have at least %d bytes", minSigningSecretBytes)
	case c.RegistrationsPerHour < 1:
		return errors.New("REGISTRATIONS_PER_HOUR must be at least 1")
	case c.LabelRefreshInterval <= 0:
		return errors.New("LABEL_REFRESH_INTERVAL must be positive")
	}
	return nil
}

func (d Database) validate() error {
	if d.PoolSize < 1 {
		return errors.New("DATABASE_POOL_SIZE must be at least 1")
	}
	return nil
}

func (m Model) validate() error {
	switch {
	case m.URL != "" && !isHTTPURL(m.URL):
		return errors.New("MODEL_URL must be an http or https URL, such as http://127.0.0.1:8000/v1")
	case m.Timeout <= 0 || m.Timeout > maxInsightTimeout:
		return fmt.Errorf("MODEL_TIMEOUT must be positive and at most %s", maxInsightTimeout)
	case m.Concurrency < 1:
		return errors.New("MODEL_CONCURRENCY must be at least 1")
	}
	return nil
}

func (s Stores) validate() error {
	hasStore := s.AppStoreBundleID != "" || s.GooglePlayPackageName != ""
	switch {
	case (s.AppStoreBundleID == "") != (s.AppStoreRootCertificateFile == ""):
		return errors.New("APP_STORE_BUNDLE_ID and APP_STORE_ROOT_CERTIFICATE_FILE must be set together")
	case (s.GooglePlayPackageName == "") != (s.GooglePlayCredentialsFile == ""):
		return errors.New("GOOGLE_PLAY_PACKAGE_NAME and GOOGLE_PLAY_CREDENTIALS_FILE must be set together")
	case hasStore && (s.MonthlyProductID == "" || s.YearlyProductID == "" || s.MonthlyProductID == s.YearlyProductID):
		return errors.New("MONTHLY_PRODUCT_ID and YEARLY_PRODUCT_ID must be set and differ when a store is enabled")
	}
	return nil
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
