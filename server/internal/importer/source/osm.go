package source

import (
	"context"
	"errors"
	"fmt"
	"os"
	"runtime"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
)

// maxDecoderCount bounds memory: each decoder holds several decoded blocks.
const maxDecoderCount = 4

// OSMObject is a node, a way or a relation, reduced to one position.
type OSMObject struct {
	// ID has the form "node/123".
	ID       string
	Tags     osm.Tags
	Position orb.Point
}

// ReadOSM returns the objects of a PBF file whose tags isRelevant accepts. A way or a relation is
// at the centre of its bounding box, and is omitted if the file holds none of its nodes.
//
// A PBF file lists nodes, then ways, then relations, and each refers to the kinds before it.
// ReadOSM scans once per kind in reverse order, so that it keeps only the coordinates that it needs.
func ReadOSM(ctx context.Context, path string, isRelevant func(osm.Tags) bool) ([]OSMObject, error) {
	var relations []*osm.Relation
	nodeIDsByWay := map[osm.WayID][]osm.NodeID{}
	err := scanOSM(ctx, path, func(relation *osm.Relation) bool { return isRelevant(relation.Tags) }, func(relation *osm.Relation) {
		relations = append(relations, relation)
	})
	if err != nil {
		return nil, err
	}
	memberWayIDs := map[osm.WayID]bool{}
	for _, relation := range relations {
		for _, wayID := range listMemberWayIDs(relation) {
			memberWayIDs[wayID] = true
		}
	}

	var ways []*osm.Way
	memberNodeIDs := map[osm.NodeID]bool{}
	err = scanOSM(ctx, path, func(way *osm.Way) bool { return memberWayIDs[way.ID] || isRelevant(way.Tags) }, func(way *osm.Way) {
		nodeIDsByWay[way.ID], way.Nodes = way.Nodes.NodeIDs(), nil
		for _, nodeID := range nodeIDsByWay[way.ID] {
			memberNodeIDs[nodeID] = true
		}
		if isRelevant(way.Tags) {
			ways = append(ways, way)
		}
	})
	if err != nil {
		return nil, err
	}

	var objects []OSMObject
	positions := map[osm.NodeID]orb.Point{}
	err = scanOSM(ctx, path, func(node *osm.Node) bool { return memberNodeIDs[node.ID] || isRelevant(node.Tags) }, func(node *osm.Node) {
		positions[node.ID] = node.Point()
		if isRelevant(node.Tags) {
			objects = append(objects, OSMObject{node.FeatureID().String(), node.Tags, node.Point()})
		}
	})
	if err != nil {
		return nil, err
	}

	addOutline := func(id osm.FeatureID, tags osm.Tags, wayIDs ...osm.WayID) {
		var points orb.MultiPoint
		for _, wayID := range wayIDs {
			for _, nodeID := range nodeIDsByWay[wayID] {
				if position, ok := positions[nodeID]; ok {
					points = append(points, position)
				}
			}
		}
		if len(points) > 0 {
			objects = append(objects, OSMObject{id.String(), tags, points.Bound().Center()})
		}
	}
	for _, way := range ways {
		addOutline(way.FeatureID(), way.Tags, way.ID)
	}
	for _, relation := range relations {
		addOutline(relation.FeatureID(), relation.Tags, listMemberWayIDs(relation)...)
	}
	if len(objects) == 0 {
		return nil, fmt.Errorf("%s: no places and no settlements", path)
	}
	return objects, nil
}

func listMemberWayIDs(relation *osm.Relation) []osm.WayID {
	var wayIDs []osm.WayID
	for _, member := range relation.Members {
		if member.Type == osm.TypeWay {
			wayIDs = append(wayIDs, osm.WayID(member.Ref))
		}
	}
	return wayIDs
}

// scanOSM calls visit with each object of type T that filter accepts. filter runs concurrently.
func scanOSM[T osm.Object](ctx context.Context, path string, filter func(T) bool, visit func(T)) (err error) {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	scanner := osmpbf.New(ctx, file, min(runtime.GOMAXPROCS(0), maxDecoderCount))
	defer func() { err = errors.Join(err, scanner.Close(), file.Close()) }()

	scanner.FilterNode, _ = any(filter).(func(*osm.Node) bool)
	scanner.FilterWay, _ = any(filter).(func(*osm.Way) bool)
	scanner.FilterRelation, _ = any(filter).(func(*osm.Relation) bool)
	scanner.SkipNodes = scanner.FilterNode == nil
	scanner.SkipWays = scanner.FilterWay == nil
	scanner.SkipRelations = scanner.FilterRelation == nil
	for scanner.Scan() {
		visit(scanner.Object().(T))
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("%s: cannot read PBF data after byte %d: %w", path, scanner.FullyScannedBytes(), err)
	}
	return nil
}
