/** The attributions that the licences ask for, by subject. They are quoted in their publishers' language. */
export const CREDITS = {
  places: [
    '© OpenStreetMap contributors, ODbL 1.0 (openstreetmap.org/copyright)',
    'GeoNames, CC BY 4.0',
    "Who's On First",
  ],
  healthFacilities: ['Master Facility Registry, Ministry of Health of Ethiopia, via 3iS on HDX'],
  boundaries: ['OCHA and the Ethiopian Statistics Service, CC BY-IGO'],
  diaspora: [
    'UN DESA, International Migrant Stock 2024, CC BY 3.0 IGO',
    'US Census Bureau, Statistics Canada, Israel CBS and the other sources named on each figure',
    'Natural Earth, public domain',
  ],
  design: ['Inter and Noto Sans Ethiopic, SIL Open Font License 1.1', 'Ionicons, MIT License'],
};
