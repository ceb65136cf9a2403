package insight

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

type unlimitedQuota struct {
	refundCount atomic.Int32
}

func (*unlimitedQuota) ReserveQuota(context.Context, string, time.Time) (Reservation, error) {
	return Reservation{AvailableCount: DeviceDailyLimit}, nil
}

func (q *unlimitedQuota) RefundQuota(context.Context, Reservation) error {
	q.refundCount.Add(1)
	return nil
}

// slowModel answers after 10 s.
type slowModel struct {
	callCount atomic.Int32
}

func (m *slowModel) GenerateAnswer(ctx context.Context, _ Query) (string, error) {
	m.callCount.Add(1)
	select {
	case <-time.After(10 * time.Second):
		return "answer", nil
	case <-ctx.Done():
		return "", ctx.Err()
	}
}

func TestConcurrencyBoundsTheModelCalls(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		model := &slowModel{}
		service := NewService(Options{Quota: &unlimitedQuota{}, Model: model, Timeout: time.Minute, Concurrency: 2, Now: time.Now})
		var group sync.WaitGroup
		for range 5 {
			group.Go(func() {
				_, err := service.CreateInsight(t.Context(), "device", Request{})
				assert.NoError(t, err)
			})
		}

		synctest.Wait()
		assert.EqualValues(t, 2, model.callCount.Load())
		group.Wait()
		assert.EqualValues(t, 5, model.callCount.Load())
	})
}

func TestTimeoutIncludesTheWaitForAModelSlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		quota := &unlimitedQuota{}
		service := NewService(Options{Quota: quota, Model: &slowModel{}, Timeout: 17 * time.Second, Concurrency: 1, Now: time.Now})
		startedAt := time.Now()
		results := make([]error, 3)
		var group sync.WaitGroup
		for index := range results {
			group.Go(func() { _, results[index] = service.CreateInsight(t.Context(), "device", Request{}) })
		}
		group.Wait()

		assert.ElementsMatch(t, []error{nil, ErrModelTimeout, ErrModelTimeout}, results)
		assert.Equal(t, 17*time.Second, time.Since(startedAt))
		assert.EqualValues(t, 2, quota.refundCount.Load())
	})
}
