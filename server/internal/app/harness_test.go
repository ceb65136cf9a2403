package app

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/config"
	"pennant/server/internal/insight"
	"pennant/server/internal/postgres/postgrestest"
	"pennant/server/internal/purchase"
)

const (
	signingSecret = "test-signing-secret-0123456789abcdef"
	modelAnswer   = "Answer of the test model."
	waitTimeout   = 30 * time.Second
	pollInterval  = 10 * time.Millisecond
)

// startTime is 6 hours before midnight UTC, in a zone whose date is already the next one.
var startTime = time.Date(2027, time.March, 2, 3, 0, 0, 0, time.FixedZone("UTC+9", 9*60*60))

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	os.Exit(m.Run())
}

// fixture is the state that the server instances of one test share: a database, a clock, a log, and
// the model and store stubs. It implements insight.Model, purchase.Verifier and io.Writer.
type fixture struct {
	t        *testing.T
	database postgrestest.Database

	mutex     sync.Mutex
	now       time.Time
	log       bytes.Buffer
	model     func(context.Context, insight.Query) (string, error)
	purchases map[string]purchase.Purchase
}

// instance is one running server.
type instance struct {
	*fixture

	app     *App
	baseURL string
	// stop begins a graceful shutdown and returns when it is complete.
	stop func() error
}

// newFixture also marks the test as parallel, because it shares no state with other tests.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, database: postgrestest.NewDatabase(t), now: startTime, purchases: map[string]purchase.Purchase{}}
	f.setModel(returnAnswer)
	return f
}

// startServer starts one instance with the default settings on a new fixture.
func startServer(t *testing.T) *instance {
	t.Helper()
	return newFixture(t).startInstance(nil)
}

func (f *fixture) startInstance(overrides map[string]string) *instance {
	environment := map[string]string{"DATABASE_URL": f.database.URL, "DATABASE_POOL_SIZE": "4", "SIGNING_SECRET": signingSecret}
	maps.Copy(environment, overrides)
	cfg, err := config.Load(environment)
	require.NoError(f.t, err)

	app, err := New(f.t.Context(), cfg, Dependencies{
		Model:     f,
		Verifiers: map[purchase.Store]purchase.Verifier{purchase.StoreAppStore: f},
		Logger:    slog.New(slog.NewJSONHandler(f, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Now:       f.getTime,
	})
	require.NoError(f.t, err)
	listener, err := new(net.ListenConfig).Listen(f.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(f.t, err)

	ctx, cancel := context.WithCancel(f.t.Context())
	served := make(chan error, 1)
	go func() { served <- app.Serve(ctx, listener) }()
	stop := sync.OnceValue(func() error {
		cancel()
		return <-served
	})
	f.t.Cleanup(func() {
		defer app.Close()
		require.NoError(f.t, stop())
	})
	return &instance{fixture: f, app: app, baseURL: "http://" + listener.Addr().String(), stop: stop}
}

func (f *fixture) getTime() time.Time {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.now
}

func (f *fixture) advanceTime(duration time.Duration) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.now = f.now.Add(duration)
}

func (f *fixture) Write(entry []byte) (int, error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.log.Write(entry)
}

func (f *fixture) readLog() string {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.log.String()
}

func (f *fixture) setModel(model func(context.Context, insight.Query) (string, error)) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.model = model
}

func (f *fixture) GenerateAnswer(ctx context.Context, query insight.Query) (string, error) {
	f.mutex.Lock()
	model := f.model
	f.mutex.Unlock()
	return model(ctx, query)
}

// addReceipt makes the store stub verify receipt as verified.
func (f *fixture) addReceipt(receipt string, verified purchase.Purchase) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.purchases[receipt] = verified
}

func (f *fixture) Verify(_ context.Context, receipt string) (purchase.Purchase, error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	verified, ok := f.purchases[receipt]
	if !ok {
		return purchase.Purchase{}, purchase.ErrInvalidReceipt
	}
	return verified, nil
}

func (f *fixture) countRows(table string) int {
	var rowCount int
	require.NoError(f.t, f.database.Connect(f.t).QueryRow(f.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func returnAnswer(context.Context, insight.Query) (string, error) {
	return modelAnswer, nil
}

// blockingModel holds each call until release is closed or the call is cancelled.
type blockingModel struct {
	started   chan struct{}
	cancelled chan struct{}
	release   chan struct{}
}

func (f *fixture) blockModel() blockingModel {
	const maxCallCount = 100
	model := blockingModel{
		started:   make(chan struct{}, maxCallCount),
		cancelled: make(chan struct{}, maxCallCount),
		release:   make(chan struct{}),
	}
	f.setModel(func(ctx context.Context, _ insight.Query) (string, error) {
		model.started <- struct{}{}
		select {
		case <-model.release:
			return modelAnswer, nil
		case <-ctx.Done():
			model.cancelled <- struct{}{}
			return "", ctx.Err()
		}
	})
	return model
}

func receiveValue[T any](t *testing.T, values <-chan T) T {
	t.Helper()
	select {
	case value := <-values:
		return value
	case <-time.After(waitTimeout):
		require.FailNow(t, "no value received before waitTimeout")
		panic("unreachable")
	}
}
