// Command dev runs the API for local development, with a fake purchase verifier and, unless
// MODEL_URL is set, a fake model. It accepts any receipt, so it must never be deployed.
package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"pennant/server/internal/app"
	"pennant/server/internal/chatmodel"
	"pennant/server/internal/config"
	"pennant/server/internal/insight"
	"pennant/server/internal/purchase"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":           "postgres://127.0.0.1:5432/pennant_dev",
	"SIGNING_SECRET":         "development-only-signing-secret-0000",
	"REGISTRATIONS_PER_HOUR": "10000",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

// runServer returns nil when PostgreSQL is unreachable, so that a process runner keeps the app running.
func runServer(ctx context.Context, environment map[string]string, output io.Writer) error {
	for name, value := range defaultEnvironment {
		if environment[name] == "" {
			environment[name] = value
		}
	}
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}
	if err := ensureDatabase(ctx, cfg.Database.URL); err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		_, err = fmt.Fprintf(output, "PostgreSQL is unreachable, so the app runs without AI insights. Start it or set DATABASE_URL. (%s)\n", cause)
		return err
	}
	return app.Run(ctx, cfg, buildDependencies(cfg, output))
}

func buildDependencies(cfg config.Config, output io.Writer) app.Dependencies {
	var model insight.Model = fakeModel{}
	if cfg.Model.URL != "" {
		model = chatmodel.NewClient(cfg.Model)
	}
	verifier := fakeVerifier{now: time.Now}
	return app.Dependencies{
		Model:      model,
		Verifiers:  map[purchase.Store]purchase.Verifier{purchase.StoreAppStore: verifier, purchase.StoreGooglePlay: verifier},
		Middleware: []gin.HandlerFunc{newPreviewCORS()},
		Logger:     slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: cfg.LogLevel})),
		Now:        time.Now,
	}
}
