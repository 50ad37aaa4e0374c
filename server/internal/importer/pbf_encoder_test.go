package importer_test

import (
	"encoding/binary"
	"math"
	"strings"

	"github.com/paulmach/orb"
	"google.golang.org/protobuf/encoding/protowire"
)

// osmObject is a node, a way if it has nodeIDs, or a relation if it has wayIDs.
type osmObject struct {
	id int64
	// tags has the form "amenity=cafe|name=Selam".
	tags     string
	position orb.Point
	nodeIDs  []int64
	wayIDs   []int64
}

// encodePBF returns an uncompressed OSM PBF file with one block for each object.
// The field numbers are those of fileformat.proto and osmformat.proto.
func encodePBF(objects []osmObject) []byte {
	file := appendBlob(nil, "OSMHeader", appendField(nil, 4, []byte("DenseNodes")))
	for _, object := range objects {
		file = appendBlob(file, "OSMData", encodeBlock(object))
	}
	return file
}

func encodeBlock(object osmObject) []byte {
	stringTable := appendField(nil, 1, nil)
	// The indexes into the string table are below 128, so each is a varint of one byte.
	var keys, values, keysAndValues []byte
	for index, tag := range strings.FieldsFunc(object.tags, func(character rune) bool { return character == '|' }) {
		key, value, _ := strings.Cut(tag, "=")
		stringTable = appendField(appendField(stringTable, 1, []byte(key)), 1, []byte(value))
		keys, values = append(keys, byte(2*index+1)), append(values, byte(2*index+2))
		keysAndValues = append(keysAndValues, keys[index], values[index])
	}
	element := appendField(appendField(appendInteger(nil, 1, object.id), 2, keys), 3, values)

	var group []byte
	switch {
	case object.nodeIDs != nil:
		group = appendField(nil, 3, appendField(element, 8, encodeDeltas(object.nodeIDs...)))
	case object.wayIDs != nil:
		const wayMemberType = "\x01"
		element = appendField(element, 8, make([]byte, len(object.wayIDs)))
		element = appendField(element, 9, encodeDeltas(object.wayIDs...))
		group = appendField(nil, 4, appendField(element, 10, []byte(strings.Repeat(wayMemberType, len(object.wayIDs)))))
	default:
		denseNodes := appendField(nil, 1, encodeDeltas(object.id))
		denseNodes = appendField(denseNodes, 8, encodeDeltas(int64(math.Round(object.position.Lat()*1e7))))
		denseNodes = appendField(denseNodes, 9, encodeDeltas(int64(math.Round(object.position.Lon()*1e7))))
		group = appendField(nil, 2, appendField(denseNodes, 10, append(keysAndValues, 0)))
	}
	return appendField(appendField(nil, 1, stringTable), 2, group)
}

func appendBlob(file []byte, blobType string, content []byte) []byte {
	blob := appendField(nil, 1, content)
	header := appendInteger(appendField(nil, 1, []byte(blobType)), 3, int64(len(blob)))
	return append(append(binary.BigEndian.AppendUint32(file, uint32(len(header))), header...), blob...)
}

func appendField(message []byte, number protowire.Number, value []byte) []byte {
	return protowire.AppendBytes(protowire.AppendTag(message, number, protowire.BytesType), value)
}

func appendInteger(message []byte, number protowire.Number, value int64) []byte {
	return protowire.AppendVarint(protowire.AppendTag(message, number, protowire.VarintType), uint64(value))
}

func encodeDeltas(values ...int64) []byte {
	var encoded []byte
	previous := int64(0)
	for _, value := range values {
		encoded, previous = protowire.AppendVarint(encoded, protowire.EncodeZigZag(value-previous)), value
	}
	return encoded
}
