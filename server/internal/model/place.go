package model

import (
	"time"

	"sefer/internal/hours"

	"github.com/google/uuid"
)

// Category is one of the ten kinds of place.
type Category string

// The categories.
const (
	CategoryRestaurant Category = "restaurant"
	CategoryCafe       Category = "cafe"
	CategoryHotel      Category = "hotel"
	CategoryHospital   Category = "hospital"
	CategoryPharmacy   Category = "pharmacy"
	CategoryBank       Category = "bank"
	CategorySchool     Category = "school"
	CategoryMarket     Category = "market"
	CategoryFuel       Category = "fuel"
	CategoryLandmark   Category = "landmark"
)

// Categories lists every Category in display order.
var Categories = []Category{
	CategoryRestaurant, CategoryCafe, CategoryHotel, CategoryHospital, CategoryPharmacy,
	CategoryBank, CategorySchool, CategoryMarket, CategoryFuel, CategoryLandmark,
}

// PlaceSource is the publisher of a place's record.
type PlaceSource string

// The sources.
const (
	SourceOSM       PlaceSource = "osm"
	SourceRegistry  PlaceSource = "registry"
	SourceCurated   PlaceSource = "curated"
	SourceCommunity PlaceSource = "community"
	SourceSample    PlaceSource = "sample"
)

// NameOrigin tells who wrote a name.
type NameOrigin string

// The name origins.
const (
	NameFromSource NameOrigin = "source"
	NameGenerated  NameOrigin = "generated"
	NameFromOwner  NameOrigin = "owner"
)

// PlaceStatus tells where a place is shown.
type PlaceStatus string

// A closed place keeps its page but is in no list. A removed place is not served.
const (
	PlaceActive  PlaceStatus = "active"
	PlaceClosed  PlaceStatus = "closed"
	PlaceRemoved PlaceStatus = "removed"
)

// The values of Place.EditedFields.
const (
	FieldNameEn   = "name_en"
	FieldNameAm   = "name_am"
	FieldCategory = "category"
	FieldPosition = "position"
	FieldPhones   = "phones"
	FieldHours    = "hours"
	FieldStatus   = "status"
)

// Place is one directory entry.
type Place struct {
	ID              uuid.UUID
	Source          PlaceSource
	SourceID        string
	NameEn          string
	NameAm          string
	NameEnOrigin    NameOrigin
	NameAmOrigin    NameOrigin
	Aliases         StringList
	Category        Category
	RegionID        *string
	ZoneID          string
	CityID          string
	SubCityID       *string
	NeighbourhoodID *string
	StreetEn        string
	StreetAm        string
	LandmarkEn      string
	LandmarkAm      string
	Lat             float64
	Lng             float64
	Phones          StringList
	Hours           hours.Week `gorm:"serializer:json"`
	Description     string
	EditedFields    StringList
	OwnerID         *uuid.UUID
	OwnerCoverKey   *string
	ReviewCoverKey  *string
	ReviewCount     int
	AvgRating       float64
	Status          PlaceStatus
	IsWithdrawn     bool
	CreatedAt       time.Time
	UpdatedAt       time.Time
}

// IsOwnedBy reports whether userID is the approved owner.
func (p *Place) IsOwnedBy(userID uuid.UUID) bool {
	return p.OwnerID != nil && *p.OwnerID == userID
}
