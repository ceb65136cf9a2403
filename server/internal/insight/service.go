package insight

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/semaphore"

	"pennant/server/internal/label"
)

// The limits per UTC day. The purchase limit spans all its devices, so registering again gains nothing past it.
const (
	DeviceDailyLimit   = 30
	PurchaseDailyLimit = 90
)

const day = 24 * time.Hour

var (
	// ErrUnknownMedication reports a medication id that has no label.
	ErrUnknownMedication = errors.New("unknown medication id")
	// ErrSubscriptionRequired reports a device without an active purchase.
	ErrSubscriptionRequired = errors.New("subscription required")
	// ErrModelUnavailable reports a failed model call.
	ErrModelUnavailable = errors.New("model unavailable")
	// ErrModelTimeout reports a model call that exceeded the timeout, queueing included.
	ErrModelTimeout = errors.New("model timeout")
)

// DailyLimitError reports that the device or its purchase has no quota left.
type DailyLimitError struct {
	RetryAfter time.Duration
}

func (e *DailyLimitError) Error() string {
	return fmt.Sprintf("daily limit reached, retry after %s", e.RetryAfter)
}

// Model answers a Query.
type Model interface {
	// GenerateAnswer returns Markdown, or "" for a refused, truncated or empty answer. Its errors are
	// logged, so they must contain neither query nor the answer.
	GenerateAnswer(ctx context.Context, query Query) (string, error)
}

// Reservation is the result of an attempt to use one request of the quota.
type Reservation struct {
	DeviceID       string
	PurchaseIDHash string
	UsageDate      time.Time
	// AvailableCount is the quota before the attempt. If it is 0, nothing was reserved.
	AvailableCount int
}

// QuotaRepository counts requests atomically across replicas.
type QuotaRepository interface {
	// ReserveQuota returns ErrSubscriptionRequired unless the device's purchase is active at now.
	ReserveQuota(ctx context.Context, deviceID string, now time.Time) (Reservation, error)
	RefundQuota(ctx context.Context, reservation Reservation) error
}

// Options holds the dependencies and limits of a Service.
type Options struct {
	Quota  QuotaRepository
	Labels *label.Catalog
	Model  Model
	// Timeout bounds the reservation, the wait for a free model slot and the model call together.
	Timeout     time.Duration
	Concurrency int
	Now         func() time.Time
}

// Service creates insights.
type Service struct {
	options    Options
	modelSlots *semaphore.Weighted
}

// Insight is an answer and the quota left after it.
type Insight struct {
	Text           string
	RemainingCount int
}

// NewService returns a Service that runs at most options.Concurrency model calls at once.
func NewService(options Options) *Service {
	return &Service{options: options, modelSlots: semaphore.NewWeighted(int64(options.Concurrency))}
}

// CreateInsight uses one request of the device's quota and asks the model. A model failure refunds
// the request. Cancellation of ctx does not, or disconnecting would buy unlimited model time.
func (s *Service) CreateInsight(ctx context.Context, deviceID string, request Request) (Insight, error) {
	query, err := s.buildQuery(request)
	if err != nil {
		return Insight{}, err
	}
	timeoutCtx, cancel := context.WithTimeout(ctx, s.options.Timeout)
	defer cancel()

	now := s.options.Now()
	reservation, err := s.options.Quota.ReserveQuota(timeoutCtx, deviceID, now)
	if err != nil {
		return Insight{}, fmt.Errorf("reserve quota: %w", err)
	}
	if reservation.AvailableCount == 0 {
		return Insight{}, &DailyLimitError{RetryAfter: now.Truncate(day).Add(day).Sub(now)}
	}

	text, err := s.callModel(timeoutCtx, query)
	switch {
	case err == nil:
		return Insight{Text: text, RemainingCount: reservation.AvailableCount - 1}, nil
	case ctx.Err() != nil:
		return Insight{}, ctx.Err()
	case timeoutCtx.Err() != nil:
		err = ErrModelTimeout
	default:
		err = fmt.Errorf("%w: %w", ErrModelUnavailable, err)
	}
	if refundErr := s.options.Quota.RefundQuota(context.WithoutCancel(ctx), reservation); refundErr != nil {
		err = errors.Join(err, fmt.Errorf("refund quota: %w", refundErr))
	}
	return Insight{}, err
}

func (s *Service) buildQuery(request Request) (Query, error) {
	if request.MedicationID == nil || *request.MedicationID == label.OtherMedicationID {
		return Query{Request: request}, nil
	}
	found, err := s.options.Labels.GetLabel(*request.MedicationID)
	if err != nil {
		return Query{}, ErrUnknownMedication
	}
	return Query{Request: request, Label: found}, nil
}

func (s *Service) callModel(ctx context.Context, query Query) (string, error) {
	if err := s.modelSlots.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer s.modelSlots.Release(1)
	return s.options.Model.GenerateAnswer(ctx, query)
}
