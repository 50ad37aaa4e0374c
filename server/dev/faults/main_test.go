//go:build faults

// Package faults runs the production binary on PostgreSQL and Redis processes of its own, and stops them
// while it works. Run it with `npm run test:faults`.
package faults

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
)

var binaryPath, postgresDirectory string

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) error {
	output, err := exec.Command("pg_config", "--bindir").Output()
	if err != nil {
		return fmt.Errorf("find the PostgreSQL binaries: %w", err)
	}
	postgresDirectory = strings.TrimSpace(string(output))

	buildDirectory, err := os.MkdirTemp("", "sefer-faults-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(buildDirectory)
	binaryPath = filepath.Join(buildDirectory, "sefer")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "sefer/cmd/sefer").CombinedOutput(); err != nil {
		return fmt.Errorf("build the server: %w\n%s", err, output)
	}
	m.Run()
	return nil
}
