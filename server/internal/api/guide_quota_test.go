package api_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"sefer/internal/api"
	"sefer/internal/app/apptest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

// countGuideAnswers sends requestCount questions at once and returns how many were answered.
func countGuideAnswers(client *apptest.Client, requestCount int, getDeviceID func() string) int {
	var answerCount atomic.Int64
	var group sync.WaitGroup
	for range requestCount {
		group.Go(func() {
			if client.Post("/guide", api.GuideRequest{Question: "hotel", DeviceID: getDeviceID()}).Status == http.StatusOK {
				answerCount.Add(1)
			}
		})
	}
	group.Wait()
	return int(answerCount.Load())
}

func getSameDeviceID() string { return "device-1" }

func TestGuideAnswersVisitorExactlyFiveTimes(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 5, countGuideAnswers(apptest.NewServer(t).NewVisitor(), 12, getSameDeviceID))
}

func TestGuideAnswersMemberExactlyThirtyTimesAcrossDevices(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 30, countGuideAnswers(apptest.NewServer(t).NewMember(), 36, uuid.NewString))
}

func TestGuideLimitsNewDeviceIDsByClientAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment(map[string]string{"RATE_LIMIT_VISITOR_GUIDE_ANSWERS_PER_DAY": "7"}))

	assert.Equal(t, 7, countGuideAnswers(server.NewVisitor(), 12, uuid.NewString))
}

func TestGuideLimitResetsOnNextDay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	visitor := server.NewVisitor()
	countGuideAnswers(visitor, 5, getSameDeviceID)

	server.AdvanceClock(12 * time.Hour)

	assert.Equal(t, 4, askGuide(visitor, "hotel").RemainingCount)
}
