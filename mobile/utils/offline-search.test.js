import { searchSavedPlaces, sortSavedPlaces } from './offline-search';
import { buildPlace } from '../test/factories';

const cafe = buildPlace({ nameEn: "Kaldi's Café", nameAm: 'ሠላም ካፌ', category: 'cafe' });
const hotel = buildPlace({
  nameEn: 'Goha',
  nameAm: 'ጎሃ',
  category: 'hotel',
  city: 'Gondar',
  subCity: undefined,
});

describe('searchSavedPlaces', () => {
  it.each([
    ['an English name without its apostrophe or accent', 'cafe kaldis', cafe],
    ['an Amharic name with a homophone', 'ሰላም', cafe],
    ['a category word in the other language', 'ሆቴሎች', hotel],
  ])('matches %s', (_, query, expected) => {
    expect(searchSavedPlaces([cafe, hotel], query, {})).toEqual([expected]);
  });

  it('applies the city filter', () => {
    expect(searchSavedPlaces([cafe, hotel], '', { city: { id: 'gondar', nameEn: 'Gondar' } })).toEqual([
      hotel,
    ]);
  });
});

describe('sortSavedPlaces', () => {
  const [far, near] = [buildPlace({ lat: 12.6, avgRating: 3 }), buildPlace({ lat: 9, avgRating: 5 })];

  it('puts the nearest first', () => {
    expect(sortSavedPlaces([far, near], { sort: 'distance', lat: 9, lng: 38.79 })).toEqual([near, far]);
  });

  it('puts the best rated first', () => {
    expect(sortSavedPlaces([far, near], { sort: 'rating' })).toEqual([near, far]);
  });
});
