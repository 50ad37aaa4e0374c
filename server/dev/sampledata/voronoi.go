package sampledata

import (
	"maps"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// vertexFactor rounds vertices, so that neighbouring cells share them exactly.
const vertexFactor = 10_000

// addVoronoiCells divides outline among centres: each id gets the part that is nearest to its centre.
func addVoronoiCells(shapes map[string]orb.MultiPolygon, outline orb.Ring, centres map[string]orb.Point) {
	ids := slices.Sorted(maps.Keys(centres))
	for _, id := range ids {
		cell := outline
		for _, otherID := range ids {
			if otherID != id {
				cell = clipToNearerHalf(cell, centres[id], centres[otherID])
			}
		}
		shapes[id] = orb.MultiPolygon{{orb.Round(cell, vertexFactor).(orb.Ring)}}
	}
}

// clipToNearerHalf returns the part of ring that is nearer to centre than to other (Sutherland–Hodgman).
func clipToNearerHalf(ring orb.Ring, centre, other orb.Point) orb.Ring {
	measureExcess := func(point orb.Point) float64 {
		return planar.DistanceSquared(point, centre) - planar.DistanceSquared(point, other)
	}
	var clipped orb.Ring
	for index, start := range ring[:len(ring)-1] {
		end := ring[index+1]
		startExcess, endExcess := measureExcess(start), measureExcess(end)
		if startExcess <= 0 {
			clipped = append(clipped, start)
		}
		if startExcess*endExcess < 0 {
			share := startExcess / (startExcess - endExcess)
			clipped = append(clipped, orb.Point{start[0] + share*(end[0]-start[0]), start[1] + share*(end[1]-start[1])})
		}
	}
	return append(clipped, clipped[0])
}
