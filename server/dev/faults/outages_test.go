//go:build faults

package faults

import (
	"image"
	"net/http"
	"syscall"
	"testing"

	"sefer/internal/account"
	"sefer/internal/api"
	"sefer/internal/app/apptest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const failedEmailSeries = `sefer_jobs_total{result="failure",type="` + account.SendCodeJob + `"}`

type service interface {
	crash()
	start()
}

func (d *deployment) listReadPaths() []string {
	placePath := "/places/" + d.places[0].ID.String()
	return []string{"/places?q=hotel", placePath, placePath + "/reviews", "/areas?level=city", "/zones", "/feed", "/clips", "/me"}
}

func assertUnavailable(t *testing.T, expectedCode string, actual apptest.Response) {
	t.Helper()
	assert.Equal(t, http.StatusServiceUnavailable, actual.Status)
	assert.Equal(t, expectedCode, actual.GetError().Code)
}

func TestReadingAndPostingNeedOnlyPostgres(t *testing.T) {
	d := startDeployment(t, nil)
	member := d.newMember()

	for index, stopped := range []service{d.redis, d.objectStore, d.smtp, d.modelEndpoint} {
		stopped.crash()

		member.CreateReview(d.places[index])
		for _, path := range d.listReadPaths() {
			assert.Equal(t, http.StatusOK, member.Get(path).Status, "%s with %d services stopped", path, index+1)
		}
	}
}

func TestPostingWorksWhileRedisHangs(t *testing.T) {
	d := startDeployment(t, nil)

	d.redis.sendSignal(syscall.SIGSTOP)

	assert.Equal(t, http.StatusCreated, d.newMember().Post("/reviews", apptest.NewReviewBody(d.places[0])).Status)
}

func TestServerStartsWithoutRedis(t *testing.T) {
	d := startDeployment(t, nil)
	d.redis.crash()

	actual := apptest.Decode[api.Health](d.startInstance("serve").newVisitor().Get("/readyz"))

	assert.Equal(t, api.Health{Status: api.HealthStatusDegraded, Unavailable: &[]string{"redis"}}, actual)
}

func TestReadsAreUnavailableUntilPostgresReturns(t *testing.T) {
	d := startDeployment(t, nil)
	member := d.newMember()
	member.Get("/me").RequireSuccess()

	d.postgres.crash()
	for _, path := range append(d.listReadPaths(), "/readyz") {
		assertUnavailable(t, "unavailable", member.Get(path))
	}
	d.postgres.start()

	for _, path := range d.listReadPaths() {
		assert.Equal(t, http.StatusOK, member.Get(path).Status, path)
	}
}

func TestSignInIsUnavailableUntilRedisReturns(t *testing.T) {
	d := startDeployment(t, nil)
	address := newAddress()

	d.redis.crash()
	assertUnavailable(t, account.ErrSignInUnavailable.Code, d.first.requestCode(address))
	d.redis.start()

	waitUntil(t, "an accepted code request", func() bool { return d.first.requestCode(address).Status == http.StatusNoContent })
	assert.Equal(t, http.StatusOK, d.verifyEmailedCode(address).Status)
}

func TestQueuedEmailSurvivesCrashOfWorkerAndRedis(t *testing.T) {
	d := startDeployment(t, nil)
	address := newAddress()
	d.worker.crash()
	d.first.requestCode(address).RequireSuccess()

	d.redis.crash()
	d.redis.start()
	d.worker.start()

	assert.Equal(t, http.StatusOK, d.verifyEmailedCode(address).Status)
}

func TestEmailIsSentOnceWhenSMTPReturns(t *testing.T) {
	d := startDeployment(t, nil)
	address := newAddress()
	d.smtp.crash()
	d.first.requestCode(address).RequireSuccess()
	waitUntil(t, "a failed delivery", func() bool { return d.worker.readCount(failedEmailSeries) > 0 })

	d.smtp.start()

	assert.Equal(t, http.StatusOK, d.verifyEmailedCode(address).Status)
	assert.Len(t, d.mailbox.ListEmails(address), 1)
}

func TestPhotosAreUnavailableUntilObjectStoreReturns(t *testing.T) {
	d := startDeployment(t, nil)
	member := d.newMember()
	photo := apptest.EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 8, 8)))
	storedPath := "/media/" + member.UploadPhoto()

	d.objectStore.crash()
	assertUnavailable(t, "unavailable", member.Get(storedPath))
	assertUnavailable(t, "unavailable", member.UploadFile(photo))
	d.objectStore.start()

	assert.Equal(t, http.StatusOK, member.Get(storedPath).Status)
	assert.Equal(t, http.StatusCreated, member.UploadFile(photo).Status)
}

func TestTranslationIsUnavailableUntilModelReturns(t *testing.T) {
	d := startDeployment(t, nil)
	member := d.newMember()
	body := api.TranslationRequest{SourceType: "review", SourceID: member.CreateReview(d.places[0]).ID, TargetLang: "am"}

	d.modelEndpoint.crash()
	assertUnavailable(t, "translation_unavailable", member.Post("/translate", body))
	d.modelEndpoint.start()

	assert.Equal(t, modelTranslation, apptest.Decode[api.Translation](member.Post("/translate", body)).Text)
}

func TestGuideListsPlacesWithoutModel(t *testing.T) {
	d := startDeployment(t, nil)
	d.modelEndpoint.crash()

	response := d.newMember().Post("/guide", api.GuideRequest{Question: "Where is a hotel in Gondar?", DeviceID: "device"})

	assert.NotEmpty(t, apptest.Decode[api.GuideAnswer](response).Places)
}

func TestFeedDeliversAgainWhenRedisReturns(t *testing.T) {
	d := startDeployment(t, nil)
	interrupted := d.second.openFeedSocket()

	d.redis.crash()
	d.redis.start()

	require.True(t, isDisconnection(interrupted.ReadJSON(&api.FeedEvent{})), "a client that may have missed events stays connected")
	waitUntil(t, "a ready first instance", func() bool {
		return apptest.Decode[api.Health](d.first.newVisitor().Get("/readyz")).Status == api.HealthStatusOk
	})
	reopened := d.second.openFeedSocket()
	expected := d.newMember().CreateReview(d.places[0]).ID
	var actual api.FeedEvent
	require.NoError(t, reopened.ReadJSON(&actual))
	assert.Equal(t, expected, actual.ID)
}
