package model

import "github.com/paulmach/orb/geojson"

// AreaLevel is the rank of an Area.
type AreaLevel string

// The area levels.
const (
	LevelRegion        AreaLevel = "region"
	LevelZone          AreaLevel = "zone"
	LevelCity          AreaLevel = "city"
	LevelSubCity       AreaLevel = "sub_city"
	LevelNeighbourhood AreaLevel = "neighbourhood"
)

// The ids of Addis Ababa, the only city with sub-cities.
const (
	AddisAbabaZoneID = "ET1401"
	AddisAbabaCityID = "addis-ababa"
)

// Area is a region, zone, city, sub-city or neighbourhood.
type Area struct {
	ID          string
	Level       AreaLevel
	NameEn      string
	NameAm      string
	Aliases     StringList
	RegionID    *string
	ZoneID      *string
	CityID      *string
	Lat         float64
	Lng         float64
	Population  int
	IsSchematic bool
}

// AreaShape is the geometry of a zone or a sub-city.
type AreaShape struct {
	AreaID   string            `gorm:"primaryKey"`
	Boundary *geojson.Geometry `gorm:"serializer:json"`
	Outline  *geojson.Geometry `gorm:"serializer:json"`
}
