package zone

import (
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

func (c *cluster) absorb(other cluster) {
	weight := float64(len(other.placeIDs)) / float64(len(c.placeIDs)+len(other.placeIDs))
	c.center[0] += (other.center[0] - c.center[0]) * weight
	c.center[1] += (other.center[1] - c.center[1]) * weight
	c.bound = c.bound.Union(other.bound)
	c.placeIDs = append(c.placeIDs, other.placeIDs...)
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
			merged[index].absorb(candidate)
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
