package main

import (
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var developmentPackagePattern = regexp.MustCompile(
	`(?m)^(sefer/dev/.*|sefer/.*test|testing|.*/(miniredis|gofakes3|go-smtp|pgtestdb|testify)(/.*)?)$`)

func TestBinaryLinksNoDevelopmentCode(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	require.Contains(t, string(packages), "sefer/internal/app\n")

	assert.Empty(t, developmentPackagePattern.FindAllString(string(packages), -1))
}
