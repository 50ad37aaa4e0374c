package outline_test

import (
	"math"
	"slices"
	"testing"

	"sefer/internal/outline"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func newCircle(radius float64) orb.Ring {
	const vertexCount = 360
	var ring orb.Ring
	for index := range vertexCount {
		angle := 2 * math.Pi * float64(index) / vertexCount
		ring = append(ring, orb.Point{38 + radius*math.Cos(angle), 9 + radius*math.Sin(angle)})
	}
	return append(ring, ring[0])
}

func TestSimplifyLeavesNoGapBetweenNeighbours(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		offsets := rapid.SliceOfN(rapid.Float64Range(-0.05, 0.05), 1, 200).Draw(t, "offsets")
		border := []orb.Point{{1, 0}}
		for index, offset := range offsets {
			border = append(border, orb.Point{1 + offset, float64(index+1) / float64(len(offsets)+1)})
		}
		border = append(border, orb.Point{1, 1})
		west := slices.Concat([]orb.Point{{0, 0}}, border, []orb.Point{{0, 1}, {0, 0}})
		slices.Reverse(border)
		east := slices.Concat([]orb.Point{{9, 1}}, border, []orb.Point{{9, 0}, {9, 1}})

		outlines := outline.Simplify(map[string]orb.MultiPolygon{"west": {{west}}, "east": {{east}}})

		const expected = 9
		actual := planar.Area(outlines["west"]) + planar.Area(outlines["east"])
		assert.InDelta(t, expected, actual, 1e-9)
	})
}

func TestSimplifyGivesHoleTheVerticesOfItsEnclave(t *testing.T) {
	hole := newCircle(0.1)
	hole.Reverse()

	outlines := outline.Simplify(map[string]orb.MultiPolygon{
		"surrounding": {{newCircle(2), hole}},
		"enclave":     {{newCircle(0.1)}},
	})

	expected, actual := outlines["enclave"][0][0], outlines["surrounding"][0][1]
	assert.ElementsMatch(t, expected, actual)
}

func TestSimplifyKeepsSmallExclave(t *testing.T) {
	exclave := orb.Ring{{45, 5}, {45.01, 5}, {45.01, 5.01}, {45, 5}}

	outlines := outline.Simplify(map[string]orb.MultiPolygon{"zone": {{newCircle(2)}, {exclave}}})

	expected, actual := orb.Polygon{exclave}, outlines["zone"][1]
	assert.Equal(t, expected, actual)
}

func TestSimplifyDropsVertexOnStraightBorder(t *testing.T) {
	outlines := outline.Simplify(map[string]orb.MultiPolygon{"zone": {{{{0, 0}, {1, 0.0001}, {2, 0}, {2, 2}, {0, 0}}}}})

	expected, actual := orb.MultiPolygon{{{{0, 0}, {2, 0}, {2, 2}, {0, 0}}}}, outlines["zone"]
	assert.Equal(t, expected, actual)
}

func TestSimplifyDoesNotModifyItsInput(t *testing.T) {
	actual := newCircle(1)

	outline.Simplify(map[string]orb.MultiPolygon{"zone": {{actual}}})

	expected := newCircle(1)
	assert.Equal(t, expected, actual)
}
