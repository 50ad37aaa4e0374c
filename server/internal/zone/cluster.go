package zone

import (
	"iter"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// spacingGrowth widens the spacing while there are too many clusters.
const spacingGrowth = 1.25

// cluster is one or more places. Ethiopia lies within 15° of the equator, where a degree of
// longitude is within 4% of a degree of latitude, so distances are planar.
type cluster struct {
	center   orb.Point
	bound    orb.Bound
	placeIDs []uuid.UUID
}

func (c *cluster) addPlace(added position) {
	c.moveCenter(added.point, 1)
	c.bound = c.bound.Extend(added.point)
	c.placeIDs = append(c.placeIDs, added.placeID)
}

func (c *cluster) merge(other cluster) {
	c.moveCenter(other.center, len(other.placeIDs))
	c.bound = c.bound.Union(other.bound)
	c.placeIDs = append(c.placeIDs, other.placeIDs...)
}

// moveCenter makes center the mean of the places of c and of addedCount places at point.
func (c *cluster) moveCenter(point orb.Point, addedCount int) {
	weight := float64(addedCount) / float64(len(c.placeIDs)+addedCount)
	c.center[0] += (point[0] - c.center[0]) * weight
	c.center[1] += (point[1] - c.center[1]) * weight
}

// groupPositions is the first greedy pass. It allocates no cluster for each place, of which a zone has thousands.
func groupPositions(positions iter.Seq[position], spacing float64) []cluster {
	var clusters []cluster
	for current := range positions {
		if index := findClusterNear(clusters, current.point, spacing); index >= 0 {
			clusters[index].addPlace(current)
		} else {
			clusters = append(clusters, cluster{center: current.point, bound: current.point.Bound(), placeIDs: []uuid.UUID{current.placeID}})
		}
	}
	return clusters
}

// reduceClusters merges clusters until at most maxCount remain and no two are within spacing.
func reduceClusters(clusters []cluster, spacing float64, maxCount int) []cluster {
	for {
		merged := mergeClusters(clusters, spacing)
		if len(merged) == len(clusters) {
			if len(merged) <= maxCount {
				return merged
			}
			spacing *= spacingGrowth
		}
		clusters = merged
	}
}

// mergeClusters is one greedy pass. Merging moves centers, so the result may need another pass.
func mergeClusters(clusters []cluster, spacing float64) []cluster {
	var merged []cluster
	for _, candidate := range clusters {
		index := findClusterNear(merged, candidate.center, spacing)
		if index < 0 {
			merged = append(merged, candidate)
		} else {
			merged[index].merge(candidate)
		}
	}
	return merged
}

// findClusterNear returns the index of the first of clusters within spacing of point, or -1.
func findClusterNear(clusters []cluster, point orb.Point, spacing float64) int {
	for index := range clusters {
		if planar.DistanceSquared(clusters[index].center, point) < spacing*spacing {
			return index
		}
	}
	return -1
}
