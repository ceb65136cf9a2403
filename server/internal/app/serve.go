package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"pennant/server/internal/config"
	"pennant/server/internal/purchase"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 10 * time.Second
	// writeTimeout and shutdownTimeout exceed the largest MODEL_TIMEOUT.
	writeTimeout    = 30 * time.Second
	shutdownTimeout = 25 * time.Second
	idleTimeout     = 90 * time.Second
	maxHeaderBytes  = 16 << 10

	cleanupInterval = time.Hour
)

// Run serves on the configured address until ctx is cancelled.
func Run(ctx context.Context, cfg config.Config, dependencies Dependencies) error {
	gin.SetMode(gin.ReleaseMode)
	app, err := New(ctx, cfg, dependencies)
	if err != nil {
		return err
	}
	defer app.Close()

	address := net.JoinHostPort(cfg.ListenHost, strconv.Itoa(int(cfg.Port)))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	dependencies.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return app.Serve(ctx, listener)
}

// Serve handles requests on listener and runs the periodic tasks. When ctx is cancelled, it stops
// accepting connections and waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := a.newHTTPServer()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	group.Go(func() error {
		a.repeatTask(ctx, "refresh labels", a.config.LabelRefreshInterval, a.catalog.Refresh)
		return nil
	})
	group.Go(func() error {
		a.repeatTask(ctx, "delete expired rows", cleanupInterval, a.deleteExpiredRows)
		return nil
	})
	return group.Wait()
}

func (a *App) newHTTPServer() *http.Server {
	return &http.Server{
		Handler:           a.handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.dependencies.Logger.Handler(), slog.LevelError),
	}
}

// repeatTask runs task at once and then at every interval, until ctx is cancelled.
func (a *App) repeatTask(ctx context.Context, name string, interval time.Duration, task func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := task(ctx); err != nil && ctx.Err() == nil {
			a.dependencies.Logger.ErrorContext(ctx, "periodic task failed", "task", name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (a *App) deleteExpiredRows(ctx context.Context) error {
	now := a.dependencies.Now()
	if err := a.db.DeleteExpiredDevices(ctx, now); err != nil {
		return err
	}
	return a.db.DeleteExpiredPurchases(ctx, now.Add(-purchase.RetentionPeriod))
}
