//go:build faults

package faults

import (
	"net/http"
	"testing"
	"time"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/guide"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// countAccepted sends attemptCount requests to the two instances in turn, within one window of the clock.
func (d *deployment) countAccepted(window time.Duration, attemptCount int, send func(*instance) apptest.Response) int {
	const minRemainingTime = 15 * time.Second
	if remainingTime := time.Until(time.Now().Truncate(window).Add(window)); remainingTime < minRemainingTime {
		time.Sleep(remainingTime)
	}
	acceptedCount := 0
	for index := range attemptCount {
		response := send([]*instance{d.first, d.second}[index%2])
		if response.Status != http.StatusTooManyRequests {
			response.RequireSuccess()
			acceptedCount++
		}
	}
	return acceptedCount
}

func TestFeedEventReachesClientOfOtherInstance(t *testing.T) {
	d := startDeployment(t, nil)
	socket := d.second.openFeedSocket()

	expected := d.newMember().CreateReview(d.places[0]).ID

	var actual api.FeedEvent
	require.NoError(t, socket.ReadJSON(&actual))
	assert.Equal(t, expected, actual.ID)
}

func TestInstancesShareWriteLimit(t *testing.T) {
	d := startDeployment(t, map[string]string{"RATE_LIMIT_WRITES_PER_MINUTE": "4"})

	actual := d.countAccepted(time.Minute, 12, func(target *instance) apptest.Response { return target.requestCode(newAddress()) })

	assert.Equal(t, 4, actual)
}

func TestInstancesShareSignInCodeLimit(t *testing.T) {
	d := startDeployment(t, map[string]string{"RATE_LIMIT_SIGN_IN_CODES_PER_EMAIL_PER_HOUR": "3"})
	address := newAddress()

	actual := d.countAccepted(time.Hour, 8, func(target *instance) apptest.Response { return target.requestCode(address) })

	assert.Equal(t, 3, actual)
}

func TestInstancesShareGuideQuota(t *testing.T) {
	d := startDeployment(t, nil)

	actual := d.countAccepted(time.Hour, 2*guide.VisitorDailyLimit, func(target *instance) apptest.Response {
		return target.newVisitor().Post("/guide", api.GuideRequest{Question: "Where is a hotel?", DeviceID: "device"})
	})

	assert.Equal(t, guide.VisitorDailyLimit, actual)
}

func TestCachedSearchShowsEditMadeOnOtherInstance(t *testing.T) {
	d := startDeployment(t, nil)
	countResults := func() int {
		return apptest.Decode[api.SearchPage](d.second.newVisitor().Get("/places?q=quokka")).TotalCount
	}
	require.Zero(t, countResults())
	_, token := d.createUser(model.RoleModerator)

	d.first.newClient(token).Patch("/places/"+d.places[0].ID.String()+"/listing", map[string]string{"nameEn": "Sample Quokka"}).RequireSuccess()

	assert.Equal(t, 1, countResults())
}

func TestCachedSearchShowsRatingMadeOnOtherInstance(t *testing.T) {
	d := startDeployment(t, nil)
	findBestPlace := func() api.PlaceSummary {
		return apptest.Decode[api.SearchPage](d.second.newVisitor().Get("/places?sort=rating")).Results[0]
	}
	require.Zero(t, findBestPlace().ReviewCount)

	d.newMember().CreateReview(d.places[0])

	assert.Equal(t, 1, findBestPlace().ReviewCount)
}

func TestSignOutEndsSessionOnOtherInstance(t *testing.T) {
	d := startDeployment(t, nil)
	_, token := d.createUser(model.RoleMember)
	d.second.newClient(token).Get("/me").RequireSuccess()

	d.first.newClient(token).Delete("/auth/session").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, d.second.newClient(token).Get("/me").Status)
}
