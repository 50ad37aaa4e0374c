package apptest

import (
	"time"

	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/search"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// The ids of the areas that every Server starts with, besides Addis Ababa.
const (
	AddisAbabaRegionID  = "ET14"
	BoleID              = "ET140104"
	KirkosID            = "ET140106"
	AmharaID            = "ET03"
	CentralGondarZoneID = "ET0311"
	GondarID            = "gondar"
)

func (s *Server) createAreas() {
	addisRegion, addisZone, addisCity := new(AddisAbabaRegionID), new(model.AddisAbabaZoneID), new(model.AddisAbabaCityID)
	s.Insert([]model.Area{
		{ID: *addisRegion, Level: model.LevelRegion, NameEn: "Addis Ababa", NameAm: "አዲስ አበባ", Lat: 9.03, Lng: 38.75},
		{ID: *addisZone, Level: model.LevelZone, NameEn: "Addis Ababa", NameAm: "አዲስ አበባ", Lat: 9.03, Lng: 38.75, RegionID: addisRegion},
		{
			ID: *addisCity, Level: model.LevelCity, NameEn: "Addis Ababa", NameAm: "አዲስ አበባ", Lat: 9.03, Lng: 38.75,
			RegionID: addisRegion, ZoneID: addisZone, Population: 3_860_000,
		},
		{
			ID: BoleID, Level: model.LevelSubCity, NameEn: "Bole", NameAm: "ቦሌ", Lat: 8.99, Lng: 38.79,
			RegionID: addisRegion, ZoneID: addisZone, CityID: addisCity,
		},
		{
			ID: KirkosID, Level: model.LevelSubCity, NameEn: "Kirkos", NameAm: "ቂርቆስ", Lat: 9.01, Lng: 38.76,
			RegionID: addisRegion, ZoneID: addisZone, CityID: addisCity,
		},
		{ID: AmharaID, Level: model.LevelRegion, NameEn: "Amhara", NameAm: "አማራ", Lat: 11.6, Lng: 37.9},
		{
			ID: CentralGondarZoneID, Level: model.LevelZone, NameEn: "Central Gondar", NameAm: "ማዕከላዊ ጎንደር", Lat: 12.6, Lng: 37.4,
			RegionID: new(AmharaID),
		},
		{
			ID: GondarID, Level: model.LevelCity, NameEn: "Gondar", NameAm: "ጎንደር", Lat: 12.61, Lng: 37.47,
			RegionID: new(AmharaID), ZoneID: new(CentralGondarZoneID), Population: 466_000,
		},
	})
}

// Insert stores a model, or a slice of models, as it is.
func (s *Server) Insert(rows any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Create(rows).Error)
}

// NewUser returns an account with a complete profile.
func NewUser(role model.Role, now time.Time) *model.User {
	id := uuid.New()
	return &model.User{
		ID: id, Email: new(id.String() + "@sefer.test"), EmailFingerprint: id.String(), DisplayName: "Test " + string(role),
		Locale: locale.English, Role: role, RulesAcceptedAt: &now, CreatedAt: now,
	}
}

// CreateUser stores a NewUser.
func (s *Server) CreateUser(role model.Role) *model.User {
	user := NewUser(role, s.Now())
	s.Insert(user)
	return user
}

// CreatePlace stores a restaurant in Bole, after changes have modified it.
func (s *Server) CreatePlace(changes ...func(*model.Place)) *model.Place {
	id := uuid.New()
	created := &model.Place{
		ID: id, Source: model.SourceSample, SourceID: id.String(),
		NameEn: "Sample Mesob", NameAm: "ሳምፕል መሶብ", NameEnOrigin: model.NameFromSource, NameAmOrigin: model.NameFromSource,
		Category: model.CategoryRestaurant, Status: model.PlaceActive, Lat: 8.99, Lng: 38.79,
		RegionID: new(AddisAbabaRegionID), ZoneID: model.AddisAbabaZoneID, CityID: model.AddisAbabaCityID, SubCityID: new(BoleID),
	}
	for _, change := range changes {
		change(created)
	}
	s.Insert(created)
	require.NoError(s.t, search.IndexPlaces(s.DB, []model.Place{*created}))
	return created
}

// MoveToGondar is a change for CreatePlace.
func MoveToGondar(moved *model.Place) {
	moved.RegionID, moved.ZoneID, moved.CityID, moved.SubCityID = new(AmharaID), CentralGondarZoneID, GondarID, nil
	moved.Lat, moved.Lng = 12.61, 37.47
}

// CreateApprovedClaim makes owner the owner of owned.
func (s *Server) CreateApprovedClaim(owner *model.User, owned *model.Place) {
	s.Insert(&model.Claim{
		ID: uuid.New(), PlaceID: owned.ID, UserID: owner.ID, ClaimantRole: "owner", PhoneE164: "+251911223344",
		Status: model.ClaimApproved, ReviewedAt: new(s.Now()), CreatedAt: s.Now(),
	})
	require.NoError(s.t, s.DB.Model(owned).Update("owner_id", owner.ID).Error)
}
