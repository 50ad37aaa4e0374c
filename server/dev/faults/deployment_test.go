//go:build faults

package faults

import (
	"io"
	"maps"
	"net"
	"net/http"
	"net/url"
	"os/exec"
	"regexp"
	"strconv"
	"syscall"
	"testing"
	"time"

	"sefer/dev/fakes"
	"sefer/dev/sampledata"
	"sefer/internal/account"
	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/database"
	"sefer/internal/llm/llmtest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const modelTranslation = "እንጀራው ትኩስ ነው።"

// deployment is two server instances and a worker with all that they depend on, and the sample directory.
type deployment struct {
	t           *testing.T
	db          *gorm.DB
	redisClient *redis.Client
	mailbox     *fakes.Mailbox
	environment map[string]string
	// places are active and have no review.
	places []*model.Place

	postgres, redis                  *process
	objectStore, smtp, modelEndpoint *proxy
	first, second, worker            *instance
}

// instance is one process of the production binary.
type instance struct {
	*process
	url, metricsURL string
}

// startDeployment makes t parallel. overrides replace settings.
func startDeployment(t *testing.T, overrides map[string]string) *deployment {
	t.Parallel()
	d := &deployment{t: t}
	d.startStandIns()
	d.postgres, d.environment["DATABASE_URL"] = startPostgres(t)
	d.redis, d.redisClient = startRedis(t)
	d.environment["REDIS_URL"] = "redis://" + d.redisClient.Options().Addr
	maps.Copy(d.environment, overrides)

	runCommand(t, d.newCommand("migrate"))
	var err error
	d.db, err = database.Open(d.environment["DATABASE_URL"])
	require.NoError(t, err)
	t.Cleanup(func() { _ = database.Close(d.db) })
	require.NoError(t, sampledata.StoreDirectory(t.Context(), d.db, time.Now()))
	require.NoError(t, d.db.Order("name_en").Find(&d.places, "status = ?", model.PlaceActive).Error)

	d.first, d.second, d.worker = d.startInstance("serve"), d.startInstance("serve"), d.startInstance("worker")
	d.waitForFeedSubscriptions()
	return d
}

func (d *deployment) startStandIns() {
	services, err := fakes.StartServices(s3mem.New(), func(fakes.Email) {})
	require.NoError(d.t, err)
	d.t.Cleanup(func() { _ = services.Close() })
	endpoint := llmtest.StartEndpoint(d.t, llmtest.RespondWithContent(`{"translation":"`+modelTranslation+`"}`))
	endpointURL, err := url.Parse(endpoint.BaseURL)
	require.NoError(d.t, err)

	d.mailbox = services.Mailbox
	d.objectStore = startProxy(d.t, services.ObjectStore.Listener.Addr().String())
	d.smtp = startProxy(d.t, net.JoinHostPort("127.0.0.1", strconv.Itoa(services.Mailbox.Port)))
	d.modelEndpoint = startProxy(d.t, endpointURL.Host)

	d.environment = services.GetEnvironment()
	maps.Copy(d.environment, endpoint.GetEnvironment())
	d.environment["S3_ENDPOINT"] = "http://" + d.objectStore.address
	d.environment["SMTP_PORT"] = d.smtp.port
	d.environment["LLM_BASE_URL"] = "http://" + d.modelEndpoint.address + endpointURL.Path
}

// newCommand inherits no setting from the environment of the tests.
func (d *deployment) newCommand(subcommand string, settings ...string) *exec.Cmd {
	command := exec.Command(binaryPath, subcommand)
	command.Env = settings
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d *deployment) startInstance(subcommand string) *instance {
	address, port := findFreeAddress()
	metricsAddress, _ := findFreeAddress()
	started := &instance{url: "http://" + address, metricsURL: "http://" + metricsAddress + "/metrics"}
	started.process = startProcess(d.t, &process{
		name:        "sefer " + subcommand,
		crashSignal: syscall.SIGKILL,
		newCommand: func() *exec.Cmd {
			return d.newCommand(subcommand, "PORT="+port, "METRICS_ADDRESS="+metricsAddress, "WORKER_METRICS_ADDRESS="+metricsAddress)
		},
		// The metrics port opens after the API's.
		isReady: func() bool {
			_, err := started.readMetrics()
			return err == nil
		},
	})
	return started
}

func (i *instance) readMetrics() (string, error) {
	response, err := http.Get(i.metricsURL)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	text, err := io.ReadAll(response.Body)
	return string(text), err
}

// readCount returns the value of series, or 0 if it has none yet.
func (i *instance) readCount(series string) int {
	text, err := i.readMetrics()
	require.NoError(i.t, err)
	match := regexp.MustCompile(`(?m)^` + regexp.QuoteMeta(series) + ` (\d+)$`).FindStringSubmatch(text)
	if match == nil {
		return 0
	}
	count, err := strconv.Atoi(match[1])
	require.NoError(i.t, err)
	return count
}

// waitForFeedSubscriptions counts the worker too, which is assembled like a server.
func (d *deployment) waitForFeedSubscriptions() {
	waitUntil(d.t, "3 feed subscriptions", func() bool { return d.redisClient.PubSubNumSub(d.t.Context(), "feed").Val()["feed"] == 3 })
}

// createUser stores an account with a complete profile and returns it with a session token.
func (d *deployment) createUser(role model.Role) (*model.User, string) {
	user := apptest.NewUser(role, time.Now())
	require.NoError(d.t, d.db.Create(user).Error)
	sessions := account.Sessions{DB: d.db, Secret: []byte(d.environment["JWT_SECRET"]), Now: time.Now}
	token, err := sessions.Create(d.t.Context(), user.ID)
	require.NoError(d.t, err)
	return user, token
}

func (i *instance) newVisitor() *apptest.Client {
	return apptest.NewClient(i.t, i.url)
}

func (i *instance) newClient(token string) *apptest.Client {
	client := i.newVisitor()
	client.Header.Set("Authorization", "Bearer "+token)
	return client
}

// newMember returns a client of the first instance.
func (d *deployment) newMember() *apptest.Client {
	_, token := d.createUser(model.RoleMember)
	return d.first.newClient(token)
}

func newAddress() string {
	return uuid.NewString() + "@sefer.test"
}

func (i *instance) requestCode(address string) apptest.Response {
	return i.newVisitor().Post("/auth/code", api.CodeRequest{Email: address})
}

// verifyEmailedCode waits for the email to address and sends its code to the second instance.
func (d *deployment) verifyEmailedCode(address string) apptest.Response {
	waitUntil(d.t, "the sign-in email", func() bool { return len(d.mailbox.ListEmails(address)) > 0 })
	code := apptest.FindSignInCode(d.mailbox.ListEmails(address)[0])
	return d.second.newVisitor().Post("/auth/verify", api.CodeVerification{Email: address, Code: code})
}
