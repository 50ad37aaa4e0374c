package area

import (
	"math"

	"github.com/paulmach/orb"
)

const bandsPerDegree = 100

// edgeIndex holds the edges of a shape by band of latitude. A zone has thousands of edges and a band
// about a dozen, which saves an import a third of its time.
type edgeIndex map[int][][2]orb.Point

func newEdgeIndex(shape orb.MultiPolygon) edgeIndex {
	edges := edgeIndex{}
	for _, polygon := range shape {
		for _, ring := range polygon {
			for index := 1; index < len(ring); index++ {
				start, end := ring[index-1], ring[index]
				for band := getBand(min(start.Lat(), end.Lat())); band <= getBand(max(start.Lat(), end.Lat())); band++ {
					edges[band] = append(edges[band], [2]orb.Point{start, end})
				}
			}
		}
	}
	return edges
}

func getBand(latitude float64) int {
	return int(math.Floor(latitude * bandsPerDegree))
}

// contains counts the edges east of position. An odd count means inside the shape and outside its holes.
func (e edgeIndex) contains(position orb.Point) bool {
	isInside := false
	for _, edge := range e[getBand(position.Lat())] {
		start, end := edge[0], edge[1]
		if (start.Lat() > position.Lat()) == (end.Lat() > position.Lat()) {
			continue
		}
		crossingLng := start.Lon() + (position.Lat()-start.Lat())/(end.Lat()-start.Lat())*(end.Lon()-start.Lon())
		if crossingLng > position.Lon() {
			isInside = !isInside
		}
	}
	return isInside
}
