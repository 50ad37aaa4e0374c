package zone

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

var pointsGenerator = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) cluster {
	center := orb.Point{rapid.Float64Range(38, 39).Draw(t, "lng"), rapid.Float64Range(9, 10).Draw(t, "lat")}
	return cluster{center: center, bound: center.Bound(), placeIDs: []uuid.UUID{uuid.New()}}
}), 0, 300)

func getPlaceIDs(clusters []cluster) []uuid.UUID {
	var ids []uuid.UUID
	for _, found := range clusters {
		ids = append(ids, found.placeIDs...)
	}
	return ids
}

func TestGroupPositionsEqualsOnePassOverSinglePlaces(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		const spacing = 0.1
		points := pointsGenerator.Draw(t, "points")
		var positions []position
		for _, point := range points {
			positions = append(positions, position{placeID: point.placeIDs[0], point: point.center})
		}

		expected, actual := mergeClusters(points, spacing), groupPositions(slices.Values(positions), spacing)

		assert.Equal(t, expected, actual)
	})
}

func TestReduceClustersKeepsEveryPlaceOnce(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		points := pointsGenerator.Draw(t, "points")
		expected := getPlaceIDs(points)

		actual := getPlaceIDs(reduceClusters(points, 0.1, 10))

		assert.ElementsMatch(t, expected, actual)
	})
}

func TestReduceClustersRespectsMaxCount(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		const maxCount = 3

		actual := reduceClusters(pointsGenerator.Draw(t, "points"), 0.001, maxCount)

		assert.LessOrEqual(t, len(actual), maxCount)
	})
}

func TestReduceClustersLeavesNoPairWithinSpacing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		const spacing = 0.1

		actual := reduceClusters(pointsGenerator.Draw(t, "points"), spacing, MaxMarkerCount)

		for index, first := range actual {
			for _, second := range actual[:index] {
				assert.GreaterOrEqual(t, planar.DistanceSquared(first.center, second.center), spacing*spacing)
			}
		}
	})
}
