// Package outline simplifies the boundaries of neighbouring areas for the map.
package outline

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/simplify"
)

const (
	// toleranceRatio is a ring's tolerance relative to the square root of its area. The map zooms
	// to fit the selected area, so a small area needs finer detail than a large one.
	toleranceRatio = 1.0 / 130
	// coordinateScale keeps four decimals, about 11 m.
	coordinateScale = 1e4
	minRingLength   = 4
)

type pointSet map[orb.Point]bool

// Simplify returns shapes with fewer vertices, under the same keys. Each vertex is kept in all
// rings or in none, so a border that two shapes share vertex by vertex stays free of gaps.
func Simplify(shapes map[string]orb.MultiPolygon) map[string]orb.MultiPolygon {
	var rings []orb.Ring
	for _, shape := range shapes {
		for _, polygon := range shape {
			rings = append(rings, polygon...)
		}
	}
	anchors, kept := findAnchors(rings), pointSet{}
	for _, ring := range rings {
		markKeptVertices(ring, anchors, kept)
	}

	outlines := make(map[string]orb.MultiPolygon, len(shapes))
	for id, shape := range shapes {
		outlines[id] = filterShape(shape, kept)
	}
	return outlines
}

// findAnchors returns the first vertex of each ring, and the vertices at which borders meet.
func findAnchors(rings []orb.Ring) pointSet {
	anchors, adjacent := pointSet{}, map[orb.Point][]orb.Point{}
	link := func(from, to orb.Point) {
		if from != to && !slices.Contains(adjacent[from], to) {
			adjacent[from] = append(adjacent[from], to)
		}
		if len(adjacent[from]) > 2 {
			anchors[from] = true
		}
	}
	for _, ring := range rings {
		for index := 1; index < len(ring); index++ {
			anchors[ring[0]] = true
			link(ring[index-1], ring[index])
			link(ring[index], ring[index-1])
		}
	}
	return anchors
}

// markKeptVertices adds to kept what Douglas-Peucker leaves of each arc between two anchors.
func markKeptVertices(ring orb.Ring, anchors, kept pointSet) {
	simplifier := simplify.DouglasPeucker(math.Sqrt(math.Abs(planar.Area(ring))) * toleranceRatio)
	arcStart := 0
	for index := 1; index < len(ring); index++ {
		if !anchors[ring[index]] {
			continue
		}
		for _, vertex := range simplifier.LineString(orb.LineString(ring[arcStart : index+1]).Clone()) {
			kept[vertex] = true
		}
		arcStart = index
	}
}

// filterShape drops each ring that collapses, and with an outer ring its holes.
func filterShape(shape orb.MultiPolygon, kept pointSet) orb.MultiPolygon {
	filtered := orb.MultiPolygon{}
	for _, polygon := range shape {
		var rings orb.Polygon
		for index, ring := range polygon {
			if vertices := filterRing(ring, kept); len(vertices) >= minRingLength {
				rings = append(rings, vertices)
			} else if index == 0 {
				break
			}
		}
		if len(rings) > 0 {
			filtered = append(filtered, rings)
		}
	}
	return filtered
}

func filterRing(ring orb.Ring, kept pointSet) orb.Ring {
	var vertices orb.Ring
	for _, vertex := range ring {
		if kept[vertex] {
			vertices = append(vertices, orb.Round(vertex, coordinateScale).(orb.Point))
		}
	}
	return slices.Compact(vertices)
}
