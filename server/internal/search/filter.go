package search

import (
	"fmt"
	"math"
	"strings"

	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// neighbourhoodRadiusMeters extends a neighbourhood, which the sources give as a point, into those around it.
const neighbourhoodRadiusMeters = 1000

var areaColumns = map[model.AreaLevel]string{
	model.LevelRegion:        "region_id",
	model.LevelZone:          "zone_id",
	model.LevelCity:          "city_id",
	model.LevelSubCity:       "sub_city_id",
	model.LevelNeighbourhood: "neighbourhood_id",
}

// statement collects the arguments of one SQL statement. No value is ever part of its text.
type statement struct {
	arguments []any
}

// bind returns the placeholder of value, which has sqlType. The subquery hides the value from the planner,
// so PostgreSQL reuses one plan per statement: planning costs more than running most of these.
func (s *statement) bind(value any, sqlType string) string {
	s.arguments = append(s.arguments, value)
	return fmt.Sprintf("(SELECT $%d::%s)", len(s.arguments), sqlType)
}

// filter selects rows of search_entries. The zero value selects all.
type filter struct {
	category model.Category
	areas    []*model.Area
	// openMinute is a minute of the week.
	openMinute *int
}

func (s *statement) formatFilter(f filter) string {
	conditions := []string{"true"}
	if f.category != "" {
		conditions = append(conditions, "category = "+s.bind(string(f.category), "text"))
	}
	for _, required := range f.areas {
		conditions = append(conditions, s.formatIsInArea(required))
	}
	if f.openMinute != nil {
		conditions = append(conditions, "open_minutes @> "+s.bind(*f.openMinute, "integer"))
	}
	return strings.Join(conditions, " AND ")
}

func (s *statement) formatIsInArea(required *model.Area) string {
	if required == nil {
		return "true"
	}
	condition := areaColumns[required.Level] + " = " + s.bind(required.ID, "text")
	if required.Level == model.LevelNeighbourhood {
		return "(" + condition + " OR " + s.formatIsWithin(orb.Point{required.Lng, required.Lat}, neighbourhoodRadiusMeters) + ")"
	}
	return condition
}

// formatIsWithin tests a bounding box, which uses the index, and then the distance.
func (s *statement) formatIsWithin(center orb.Point, radiusMeters float64) string {
	radius := s.bind(radiusMeters/metersPerDegree, "float8")
	box := geo.NewBoundAroundPoint(center, radiusMeters)
	return fmt.Sprintf("point(lng, lat) <@ box(point(%s, %s), point(%s, %s)) AND %s <= %s",
		s.bind(box.Left(), "float8"), s.bind(box.Bottom(), "float8"), s.bind(box.Right(), "float8"), s.bind(box.Top(), "float8"),
		s.formatDistance(center), radius)
}

const metersPerDegree = orb.EarthRadius * math.Pi / 180

// formatDistance returns the equirectangular distance from origin, in degrees of latitude.
func (s *statement) formatDistance(origin orb.Point) string {
	scale := math.Cos(origin.Lat() * math.Pi / 180)
	return fmt.Sprintf("(point(lng * %s, lat) <-> point(%s, %s))",
		s.bind(scale, "float8"), s.bind(origin.Lon()*scale, "float8"), s.bind(origin.Lat(), "float8"))
}
