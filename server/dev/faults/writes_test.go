//go:build faults

package faults

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const (
	writerCount = 8
	// reviewsPerPhase is the least number of reviews before a fault, and after it.
	reviewsPerPhase = 40
)

// writers post reviews as the app's outbox does: each with an id of its own, again until it is acknowledged.
type writers struct {
	*deployment
	group             *errgroup.Group
	isStopping        atomic.Bool
	acknowledgedCount atomic.Int32
	retryCount        atomic.Int32
	acknowledgedIDs   [writerCount][]uuid.UUID
}

// startWriters gives every place an owner, so that each review also writes a notification.
func (d *deployment) startWriters(urls ...string) *writers {
	owner, _ := d.createUser(model.RoleOwner)
	require.NoError(d.t, d.db.Exec("UPDATE places SET owner_id = ?", owner.ID).Error)
	w := &writers{deployment: d, group: &errgroup.Group{}}
	for index := range writerCount {
		_, token := d.createUser(model.RoleMember)
		w.group.Go(func() error {
			for _, reviewed := range d.places {
				if w.isStopping.Load() {
					return nil
				}
				body := apptest.NewReviewBody(reviewed)
				if err := w.postUntilAcknowledged(urls, token, body); err != nil {
					return err
				}
				w.acknowledgedIDs[index] = append(w.acknowledgedIDs[index], body.ID)
				w.acknowledgedCount.Add(1)
			}
			return nil
		})
	}
	w.waitForReviews()
	return w
}

// postUntilAcknowledged tries urls in turn. Only a connection failure and 503 allow a retry.
func (w *writers) postUntilAcknowledged(urls []string, token string, body api.NewReview) error {
	encoded, err := json.Marshal(body)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(w.t.Context(), waitTimeout)
	defer cancel()
	for attempt := 0; ctx.Err() == nil; attempt++ {
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, urls[attempt%len(urls)]+"/reviews", bytes.NewReader(encoded))
		if err != nil {
			return err
		}
		request.Header.Set("Authorization", "Bearer "+token)
		if response, err := http.DefaultClient.Do(request); err == nil {
			_ = response.Body.Close()
			if response.StatusCode == http.StatusCreated {
				return nil
			}
			if response.StatusCode != http.StatusServiceUnavailable {
				return fmt.Errorf("POST /reviews returned %d, expected 201 or 503", response.StatusCode)
			}
		}
		w.retryCount.Add(1)
		time.Sleep(pollInterval)
	}
	return ctx.Err()
}

func (w *writers) waitForReviews() {
	expected := w.acknowledgedCount.Load() + reviewsPerPhase
	waitUntil(w.t, "more acknowledged reviews", func() bool { return w.acknowledgedCount.Load() >= expected })
}

// assertEachReviewStoredOnce lets the writers go on after the fault, stops them, and checks what they wrote.
func (w *writers) assertEachReviewStoredOnce() {
	w.waitForReviews()
	w.isStopping.Store(true)
	require.NoError(w.t, w.group.Wait())
	require.Positive(w.t, w.retryCount.Load(), "the fault interrupted no write")
	var expected []uuid.UUID
	for _, ids := range w.acknowledgedIDs {
		expected = append(expected, ids...)
	}
	var reviewIDs, notifiedIDs []uuid.UUID
	var countedReviews int
	require.NoError(w.t, w.db.Raw("SELECT id FROM reviews").Scan(&reviewIDs).Error)
	require.NoError(w.t, w.db.Raw("SELECT review_id FROM notifications").Scan(&notifiedIDs).Error)
	require.NoError(w.t, w.db.Raw("SELECT sum(review_count) FROM places").Scan(&countedReviews).Error)
	assert.ElementsMatch(w.t, expected, reviewIDs)
	assert.ElementsMatch(w.t, expected, notifiedIDs)
	assert.Equal(w.t, len(expected), countedReviews)
	w.t.Logf("%d reviews acknowledged, %d retries", len(expected), w.retryCount.Load())
}

func TestKilledServerLosesAndDoublesNoReview(t *testing.T) {
	d := startDeployment(t, nil)
	w := d.startWriters(d.first.url, d.second.url)

	for range 3 {
		d.first.crash()
		w.waitForReviews()
		d.first.start()
		w.waitForReviews()
	}

	w.assertEachReviewStoredOnce()
}

func TestTerminatedServerLosesAndDoublesNoReview(t *testing.T) {
	d := startDeployment(t, nil)
	w := d.startWriters(d.first.url, d.second.url)

	require.NoError(t, d.first.stop(syscall.SIGTERM))

	w.assertEachReviewStoredOnce()
}

func TestCrashedPostgresLosesAndDoublesNoReview(t *testing.T) {
	d := startDeployment(t, nil)
	w := d.startWriters(d.first.url, d.second.url)

	for range 3 {
		d.postgres.crash()
		d.postgres.start()
		w.waitForReviews()
	}

	d.discardConnections()
	w.assertEachReviewStoredOnce()
}

func TestRestartedPostgresLosesAndDoublesNoReview(t *testing.T) {
	d := startDeployment(t, nil)
	w := d.startWriters(d.first.url, d.second.url)

	// SIGINT is the fast shutdown that service managers use.
	require.NoError(t, d.postgres.stop(syscall.SIGINT))
	d.postgres.start()

	d.discardConnections()
	w.assertEachReviewStoredOnce()
}

// discardConnections closes the test's own connections, which a restart of PostgreSQL has broken.
func (d *deployment) discardConnections() {
	pool, err := d.db.DB()
	require.NoError(d.t, err)
	pool.SetMaxIdleConns(0)
}
