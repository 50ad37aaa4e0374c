package app

import (
	"os"
	"runtime/debug"
)

// memoryLimitBytes leaves room for the mapped executable within a resident size of 250 MB.
const memoryLimitBytes = 190e6

// LimitMemory makes the garbage collector run more often near memoryLimitBytes, where it would
// otherwise let the heap grow to twice the size of the caches. GOMEMLIMIT replaces the limit.
func LimitMemory() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(memoryLimitBytes)
	}
}
