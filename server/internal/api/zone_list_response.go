package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strings"

	"sefer/internal/zone"

	"github.com/klauspost/compress/gzip"
)

// encodedZoneList is the body of GET /zones for one snapshot. It is large and the same for every client,
// so it is encoded and compressed once.
type encodedZoneList struct {
	snapshot   *zone.Snapshot
	plain      []byte
	compressed []byte
}

func encodeZoneList(snapshot *zone.Snapshot, list ZoneList) (*encodedZoneList, error) {
	plain, err := json.Marshal(list)
	if err != nil {
		return nil, err
	}
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err = writer.Write(plain)
	if err := errors.Join(err, writer.Close()); err != nil {
		return nil, err
	}
	return &encodedZoneList{snapshot: snapshot, plain: plain, compressed: compressed.Bytes()}, nil
}

type zoneListResponse struct {
	list           *encodedZoneList
	acceptEncoding string
}

// VisitListZonesResponse leaves any other encoding, and one with a quality value, to the compression middleware.
func (r zoneListResponse) VisitListZonesResponse(w http.ResponseWriter) error {
	body := r.list.plain
	if slices.Contains(strings.Split(strings.ReplaceAll(r.acceptEncoding, " ", ""), ","), "gzip") {
		body = r.list.compressed
		w.Header().Set("Content-Encoding", "gzip")
	}
	w.Header().Set("Content-Type", "application/json")
	_, err := w.Write(body)
	return err
}
