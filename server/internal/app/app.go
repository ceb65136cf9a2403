// Package app is the composition root. Each entry point supplies a model and the purchase verifiers.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"pennant/server/internal/config"
	"pennant/server/internal/device"
	"pennant/server/internal/httpapi"
	"pennant/server/internal/insight"
	"pennant/server/internal/label"
	"pennant/server/internal/postgres"
	"pennant/server/internal/purchase"
	"pennant/server/internal/ratelimit"
	"pennant/server/labels"
)

// entitlementChecksPerHour is per device. It protects the Google Play API quota.
const entitlementChecksPerHour = 60

// Dependencies holds what differs between the entry points.
type Dependencies struct {
	Model      insight.Model
	Verifiers  map[purchase.Store]purchase.Verifier
	Middleware []gin.HandlerFunc
	Logger     *slog.Logger
	Now        func() time.Time
}

// App is one server instance.
type App struct {
	config       config.Config
	dependencies Dependencies
	db           *postgres.DB
	catalog      *label.Catalog
	handler      http.Handler
}

// New connects to the database, migrates it, seeds the labels and wires the services.
// The caller must call Close.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	db, err := postgres.Open(ctx, cfg.Database)
	if err != nil {
		return nil, err
	}
	app := &App{config: cfg, dependencies: dependencies, db: db}
	if app.catalog, err = seedCatalog(ctx, db); err != nil {
		db.Close()
		return nil, err
	}
	if app.handler, err = app.buildHandler(); err != nil {
		db.Close()
		return nil, err
	}
	return app, nil
}

// Close closes the database pool.
func (a *App) Close() {
	a.db.Close()
}

// seedCatalog saves the embedded labels, except where an operator has imported a newer one.
func seedCatalog(ctx context.Context, db *postgres.DB) (*label.Catalog, error) {
	embedded, err := label.ParseFile(labels.JSON)
	if err != nil {
		return nil, fmt.Errorf("parse embedded labels: %w", err)
	}
	if _, err := db.SaveNewerLabels(ctx, embedded); err != nil {
		return nil, fmt.Errorf("seed labels: %w", err)
	}
	return label.LoadCatalog(ctx, db)
}

func (a *App) buildHandler() (http.Handler, error) {
	now := a.dependencies.Now
	secret := []byte(a.config.SigningSecret)
	return httpapi.NewRouter(httpapi.Options{
		Devices:   device.NewService(a.db, secret, now),
		Purchases: purchase.NewService(a.db, a.dependencies.Verifiers, secret, now),
		Insights: insight.NewService(insight.Options{
			Quota:       a.db,
			Labels:      a.catalog,
			Model:       a.dependencies.Model,
			Timeout:     a.config.Model.Timeout,
			Concurrency: a.config.Model.Concurrency,
			Now:         now,
		}),
		Labels:              a.catalog,
		CheckHealth:         a.db.Ping,
		RegistrationLimiter: ratelimit.NewLimiter(a.config.RegistrationsPerHour, time.Hour, now),
		EntitlementLimiter:  ratelimit.NewLimiter(entitlementChecksPerHour, time.Hour, now),
		TrustedProxies:      a.config.TrustedProxies,
		Middleware:          a.dependencies.Middleware,
		Logger:              a.dependencies.Logger,
	})
}
