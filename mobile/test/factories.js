import { randomUUID } from 'node:crypto';

const CREATED_AT = '2027-01-10T09:00:00Z';

export const buildUser = (overrides) => ({
  id: randomUUID(),
  email: 'member@sefer.test',
  displayName: 'Test Member',
  locale: 'en',
  role: 'member',
  hasAcceptedRules: true,
  isSuspended: false,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildPlace = (overrides) => ({
  id: randomUUID(),
  nameEn: 'Sample Mesob',
  nameAm: 'ሳምፕል መሶብ',
  category: 'restaurant',
  region: 'Addis Ababa',
  city: 'Addis Ababa',
  cityAm: 'አዲስ አበባ',
  subCity: 'Bole',
  subCityAm: 'ቦሌ',
  zoneId: 'ET1401',
  lat: 8.99,
  lng: 38.79,
  avgRating: 0,
  reviewCount: 0,
  ...overrides,
});

export const buildPlaceDetail = (overrides) => ({
  ...buildPlace(),
  nameEnOrigin: 'source',
  nameAmOrigin: 'source',
  regionId: 'ET14',
  regionAm: 'አዲስ አበባ',
  cityId: 'addis-ababa',
  subCityId: 'ET140104',
  addressEn: 'Bole, Addis Ababa',
  addressAm: 'ቦሌ፣ አዲስ አበባ',
  phones: [],
  photoKeys: [],
  source: 'osm',
  status: 'active',
  isClaimed: false,
  ratingCounts: [0, 0, 0, 0, 0],
  reviews: { items: [] },
  questions: { items: [] },
  nearby: [],
  viewer: { isOwner: false, hasSubmittedClaim: false },
  ...overrides,
});

const buildPost = () => ({
  id: randomUUID(),
  author: { id: randomUUID(), displayName: 'Test Author' },
  lang: 'en',
  status: 'visible',
  createdAt: CREATED_AT,
});

export const buildReview = (overrides) => ({
  ...buildPost(),
  placeId: randomUUID(),
  rating: 5,
  text: 'The fasting platter feeds two people.',
  photoKeys: [],
  ...overrides,
});

export const buildQuestion = (overrides) => ({
  ...buildPost(),
  text: 'Is there parking nearby?',
  answerCount: 0,
  ...overrides,
});
