//go:build faults

package faults

import (
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"regexp"
	"strconv"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout     = 60 * time.Second
	pollInterval    = 50 * time.Millisecond
	loggedByteCount = 3000
)

var serverErrorPattern = regexp.MustCompile(`.*"status":500.*\n`)

// Ports lie below the ephemeral range, so that no outgoing connection takes that of a stopped service.
var (
	firstPort      = 20_000 + rand.IntN(10_000)
	triedPortCount atomic.Int32
)

func findFreeAddress() (address, port string) {
	// A child that another test forks meanwhile would hold the probing socket, and so the port, until its exec.
	syscall.ForkLock.RLock()
	defer syscall.ForkLock.RUnlock()
	for {
		port = strconv.Itoa(firstPort + int(triedPortCount.Add(1)))
		address = net.JoinHostPort("127.0.0.1", port)
		if listener, err := net.Listen("tcp", address); err == nil && listener.Close() == nil {
			return address, port
		}
	}
}

// waitUntil calls isDone on the test's goroutine, so isDone may use require.
func waitUntil(t *testing.T, description string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout after %s, expected: %s", waitTimeout, description)
	}
}

// process is a child process that can be stopped and started again.
type process struct {
	t          *testing.T
	name       string
	newCommand func() *exec.Cmd
	isReady    func() bool
	// crashSignal ends the process without a clean shutdown.
	crashSignal syscall.Signal
	log         *os.File
	// command is nil while the process is stopped.
	command *exec.Cmd
}

// startProcess starts p and ends it with the test. A failed test shows the end of its output and every 500.
func startProcess(t *testing.T, p *process) *process {
	var err error
	p.t = t
	p.log, err = os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	t.Cleanup(func() {
		if p.command != nil {
			p.crash()
		}
		if output, err := os.ReadFile(p.log.Name()); err == nil && t.Failed() {
			t.Logf("output of %s:\n%s", p.name, output[max(0, len(output)-loggedByteCount):])
			t.Logf("its server errors: %s", serverErrorPattern.FindAll(output, -1))
		}
		require.NoError(t, p.log.Close())
	})
	p.start()
	return p
}

func (p *process) start() {
	command := p.newCommand()
	command.Stdout, command.Stderr = p.log, p.log
	require.NoError(p.t, command.Start())
	p.command = command
	waitUntil(p.t, p.name+" is ready", p.isReady)
}

func (p *process) sendSignal(signal syscall.Signal) {
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// stop sends signal and returns the exit error.
func (p *process) stop(signal syscall.Signal) error {
	p.sendSignal(signal)
	defer func() { p.command = nil }()
	return p.command.Wait()
}

func (p *process) crash() {
	_ = p.stop(p.crashSignal)
}

func runCommand(t *testing.T, command *exec.Cmd) {
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
}

// startPostgres starts a new cluster and returns it with its URL.
func startPostgres(t *testing.T) (*process, string) {
	// The user postgres cannot enter t.TempDir().
	dataDirectory, err := os.MkdirTemp("", "sefer-faults-postgres-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(dataDirectory)) })
	credential := findPostgresCredential(t)
	if credential != nil {
		require.NoError(t, os.Chown(dataDirectory, int(credential.Uid), int(credential.Gid)))
	}
	newCommand := func(program string, arguments ...string) *exec.Cmd {
		command := exec.Command(filepath.Join(postgresDirectory, program), append(arguments, "-D", dataDirectory)...)
		command.Dir, command.SysProcAttr = dataDirectory, &syscall.SysProcAttr{Credential: credential}
		return command
	}
	runCommand(t, newCommand("initdb", "--username=sefer", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"))

	address, port := findFreeAddress()
	url := "postgres://sefer@" + address + "/postgres?sslmode=disable"
	return startProcess(t, &process{
		name: "PostgreSQL",
		// After SIGQUIT, the next start recovers from the write-ahead log. SIGKILL would leave the backends running.
		crashSignal: syscall.SIGQUIT,
		// -F turns off fsync, which matters only when the operating system crashes.
		newCommand: func() *exec.Cmd { return newCommand("postgres", "-h", "127.0.0.1", "-p", port, "-k", "", "-F") },
		isReady: func() bool {
			connection, err := pgx.Connect(t.Context(), url)
			return err == nil && connection.Close(t.Context()) == nil
		},
	}), url
}

// findPostgresCredential returns the user postgres for root, as whom PostgreSQL refuses to run, and otherwise nil.
func findPostgresCredential(t *testing.T) *syscall.Credential {
	if os.Geteuid() != 0 {
		return nil
	}
	account, err := user.Lookup("postgres")
	require.NoError(t, err)
	userID, err := strconv.ParseUint(account.Uid, 10, 32)
	require.NoError(t, err)
	groupID, err := strconv.ParseUint(account.Gid, 10, 32)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}

// startRedis starts a server with an append-only file, as docs/deployment.md asks, and returns it with a client.
func startRedis(t *testing.T) (*process, *redis.Client) {
	dataDirectory := t.TempDir()
	address, port := findFreeAddress()
	client := redis.NewClient(&redis.Options{Addr: address})
	t.Cleanup(func() { _ = client.Close() })
	return startProcess(t, &process{
		name:        "Redis",
		crashSignal: syscall.SIGKILL,
		newCommand: func() *exec.Cmd {
			return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--dir", dataDirectory,
				"--appendonly", "yes", "--appendfsync", "always")
		},
		isReady: func() bool { return client.Ping(t.Context()).Err() == nil },
	}), client
}
