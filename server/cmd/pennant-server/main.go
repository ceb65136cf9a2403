// Command pennant-server is the production entry point of the Pennant API.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"pennant/server/internal/app"
	"pennant/server/internal/chatmodel"
	"pennant/server/internal/config"
)

var errUsage = errors.New("usage: pennant-server [import-labels FILE]")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "pennant-server:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return serveAPI(ctx, environment, output)
	}
	if len(arguments) != 2 || arguments[0] != "import-labels" {
		return errUsage
	}
	return importLabels(ctx, arguments[1], environment, output)
}

func serveAPI(ctx context.Context, environment map[string]string, output io.Writer) error {
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}
	if cfg.Model.URL == "" {
		return errors.New("MODEL_URL is required: set it to the base URL of an OpenAI-compatible API")
	}
	verifiers, err := buildVerifiers(ctx, cfg.Stores)
	if err != nil {
		return err
	}

	logger := slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: cfg.LogLevel}))
	if len(verifiers) == 0 {
		logger.WarnContext(ctx, "no store is configured, so no purchase can be verified")
	}
	return app.Run(ctx, cfg, app.Dependencies{
		Model:     chatmodel.NewClient(cfg.Model),
		Verifiers: verifiers,
		Logger:    logger,
		Now:       time.Now,
	})
}
