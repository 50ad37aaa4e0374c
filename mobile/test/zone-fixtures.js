import { CATEGORY_IDS } from '../constants/categories';

/** Returns a counterclockwise ring. */
export const buildRectangle = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

const buildZone = (zone, polygons, counts) => ({
  isSchematic: false,
  ...zone,
  geometry: { type: 'MultiPolygon', coordinates: polygons },
  placeCounts: { ...Object.fromEntries(CATEGORY_IDS.map((category) => [category, 0])), ...counts },
});

const ADDIS_RING = buildRectangle(38.6, 8.8, 38.9, 9.1);
const ADDIS_REGION = { region: 'Addis Ababa', regionAm: 'አዲስ አበባ' };

/** Central Gondar has an exclave, Shager City surrounds Addis Ababa, and the disputed Tselemti has no places. */
export const ZONE_LIST = {
  zones: [
    buildZone(
      { id: 'ET0311', nameEn: 'Central Gondar', nameAm: 'ማዕከላዊ ጎንደር', region: 'Amhara', regionAm: 'አማራ' },
      [[buildRectangle(36, 12, 38, 13)], [buildRectangle(35, 12, 35.5, 12.5)]],
      { hotel: 12, cafe: 3 },
    ),
    buildZone(
      { id: 'ET0420', nameEn: 'Shager City', nameAm: 'ሸገር ከተማ', region: 'Oromia', regionAm: 'ኦሮሚያ' },
      [[buildRectangle(38.2, 8.4, 39.2, 9.4), [...ADDIS_RING].reverse()]],
      { bank: 2 },
    ),
    buildZone({ id: 'ET1401', nameEn: 'Addis Ababa', nameAm: 'አዲስ አበባ', ...ADDIS_REGION }, [[ADDIS_RING]], {
      hotel: 5,
      restaurant: 95,
    }),
    buildZone({ id: 'ET9902', nameEn: 'Tselemti', nameAm: 'ጠለምት' }, [[buildRectangle(36, 13, 38, 14)]]),
  ],
  subCities: [
    buildZone(
      { id: 'ET140103', zoneId: 'ET1401', nameEn: 'Kirkos', nameAm: 'ቂርቆስ', ...ADDIS_REGION },
      [[buildRectangle(38.6, 8.8, 38.75, 9.1)]],
      { restaurant: 30 },
    ),
    buildZone(
      { id: 'ET140104', zoneId: 'ET1401', nameEn: 'Bole', nameAm: 'ቦሌ', ...ADDIS_REGION },
      [[buildRectangle(38.75, 8.8, 38.9, 9.1)]],
      { hotel: 5, restaurant: 65 },
    ),
  ],
};
