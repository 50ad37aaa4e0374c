import fc from 'fast-check';

import { createAtlas, findAreaAt, getAdjacentArea, getArea } from './atlas';
import { fitCamera, getMarkerViewport } from './camera';
import { createColumns, findColumnZone } from './columns';
import { getBounds, getSignedArea, mergePolygons } from './geometry';
import { chooseLabelSides, dropOverlappingLabels } from './labels';
import { createRaisedArea, createShadedZones } from './layers';
import { getClusterCamera } from './layout';
import { formatPosition, parsePosition } from './position-text';
import { groupPlaces } from './saved-markers';
import { searchAreas } from './zone-search';
import { LIGHT_MAP_COLORS } from '../../constants/map-colors';
import { buildRectangle, ZONE_LIST } from '../../test/zone-fixtures';

const atlas = createAtlas(ZONE_LIST);
const [gondar, shager, addis, tselemti] = atlas.zones;
const STAGE = { width: 390, height: 760, topInset: 63, fontScale: 1 };
const SEED = { seed: 1 };

const createCoordinate = (min, max) => fc.double({ min, max, noNaN: true });

describe('the atlas', () => {
  it('finds the enclave inside a hole', () => {
    expect(findAreaAt(atlas.zones, { lat: 9.03, lng: 38.74 })).toBe(addis);
  });

  it('finds a zone by its exclave', () => {
    expect(findAreaAt(atlas.zones, { lat: 12.2, lng: 35.2 })).toBe(gondar);
  });

  it('anchors a zone outside its hole', () => {
    expect(findAreaAt(atlas.zones, shager.anchor)).toBe(shager);
  });

  it('steps from the last zone to the first', () => {
    expect(getAdjacentArea(atlas, tselemti, 1)).toBe(gondar);
  });

  it('steps back from the first sub-city to the last', () => {
    expect(getAdjacentArea(atlas, getArea(atlas, 'ET140103'), -1).nameEn).toBe('Bole');
  });
});

describe('mergePolygons', () => {
  it('dissolves a shared border, whatever the winding', () => {
    const merged = mergePolygons([[buildRectangle(0, 0, 1, 1)], [buildRectangle(1, 0, 3, 1).reverse()]]);

    const actual = merged.map(([ring]) => getSignedArea(ring));
    expect(actual).toEqual([3]);
  });
});

describe('the layers', () => {
  it('draws an enclave after the zone around it', () => {
    const actual = createShadedZones([addis, shager], undefined, LIGHT_MAP_COLORS).map(({ rings }) => rings);

    expect(actual).toEqual([...shager.polygons, ...addis.polygons]);
  });

  it('gives the zone with the most places the strongest shade', () => {
    const actual = createShadedZones(atlas.zones, undefined, LIGHT_MAP_COLORS).find(
      ({ rings }) => rings === addis.polygons[0],
    );

    expect(actual.fillColor).toBe(LIGHT_MAP_COLORS.shades.at(-1));
  });

  it('extends the wall of a raised zone only southwards, so that its pins stay in position', () => {
    const actual = getBounds(
      createRaisedArea(tselemti, 0.1, undefined, LIGHT_MAP_COLORS).map(({ rings }) => rings),
    );

    expect(actual).toEqual({ ...tselemti.bounds, south: expect.closeTo(12.83) });
  });
});

describe('the columns', () => {
  it('ranks the zones that have places of the category', () => {
    const actual = createColumns(atlas.zones, 'hotel').map(({ zone }) => zone);

    expect(actual).toEqual([gondar, addis]);
  });

  it('gives a tap on a column to its zone, and not to the ground behind it', () => {
    const columns = createColumns(atlas.zones);

    expect(findColumnZone(columns, { lat: 13, lng: addis.anchor.lng + 0.1 })).toBe(addis);
  });
});

describe('the camera', () => {
  it('loads markers for all of the bounds that it fits', () => {
    fc.assert(
      fc.property(
        createCoordinate(4, 14),
        createCoordinate(0.001, 4),
        createCoordinate(0.001, 4),
        (south, width, height) => {
          const bounds = { west: 38, south, east: 38 + width, north: south + height };

          const actual = getMarkerViewport(fitCamera(bounds, STAGE), STAGE);

          expect(actual.west).toBeLessThanOrEqual(bounds.west);
          expect(actual.east).toBeGreaterThanOrEqual(bounds.east);
          expect(actual.south).toBeLessThanOrEqual(bounds.south);
          expect(actual.north).toBeGreaterThanOrEqual(bounds.north);
        },
      ),
      SEED,
    );
  });

  it('zooms in on a cluster that already fits the view', () => {
    expect(getClusterCamera(STAGE, gondar, gondar.bounds, 12).zoom).toBe(13);
  });
});

describe('dropOverlappingLabels', () => {
  it('keeps the first of two labels that overlap', () => {
    const labels = [38.7, 38.701, 38.9].map((lng) => ({ lat: 9, lng, text: 'Kirkos' }));

    const actual = dropOverlappingLabels(labels, { lat: 9, lng: 38.8, zoom: 10, pitch: 30 }, 'en');

    expect(actual).toEqual([labels[0], labels[2]]);
  });
});

describe('chooseLabelSides', () => {
  // One point is about 0.00001° at this zoom.
  const CAMERA = { lat: 9, lng: 38, zoom: 17.1, pitch: 0 };
  const buildPin = (x, y, name) => ({ lat: 9 - y / 100_000, lng: 38 + x / 100_000, name });

  it('labels the first of two pins whose names would overlap', () => {
    const pins = [buildPin(0, 0, 'Sample Injera House'), buildPin(70, 0, 'Sample Garden Hotel')];

    expect(chooseLabelSides(pins, CAMERA, 'en')).toEqual(['below', undefined]);
  });

  it('puts a name above a pin that has a cluster below it', () => {
    const pins = [buildPin(0, 0, 'Sample Injera House'), buildPin(0, 50)];

    expect(chooseLabelSides(pins, CAMERA, 'en')).toEqual(['above', undefined]);
  });
});

describe('groupPlaces', () => {
  it('gives one marker to places that are closer than the spacing', () => {
    const places = [38.7, 38.701, 38.9].map((lng, index) => ({ id: index, lat: 9, lng }));

    const actual = groupPlaces(places, 0.01).map(({ placeCount }) => placeCount);

    expect(actual).toEqual([2, 1]);
  });
});

describe('searchAreas', () => {
  it.each([
    ['another spelling', ' central GONDER ', 'ET0311'],
    ['a homophone letter', 'ማእከላዊ', 'ET0311'],
    ['its region', 'oromia', 'ET0420'],
    ["a sub-city's name", 'ቦሌ', 'ET140104'],
  ])('finds an area by %s', (_, query, expected) => {
    const actual = searchAreas(atlas, query, 'en').flatMap(({ areas }) => areas.map(({ id }) => id));

    expect(actual).toEqual([expected]);
  });

  it('lists the match with the most places first', () => {
    const zones = [
      { id: 'north', nameEn: 'North Gondar', nameAm: '', placeCounts: { hotel: 1 }, subCities: [] },
      { id: 'central', nameEn: 'Central Gondar', nameAm: '', placeCounts: { hotel: 9 }, subCities: [] },
    ];

    const [{ areas: actual }] = searchAreas({ zones }, 'gondar', 'en');

    expect(actual.map(({ id }) => id)).toEqual(['central', 'north']);
  });

  it('puts a disputed zone under no region', () => {
    expect(searchAreas(atlas, 'tselemti', 'en')).toEqual([{ regionName: undefined, areas: [tselemti] }]);
  });
});

describe('parsePosition', () => {
  it.each(['9.03, 38.74', ' 9.03 38.74 ', '(9.03,38.74)', '9.03° N, 38.74° E', '9.03፣ 38.74'])(
    'reads %s',
    (text) => {
      expect(parsePosition(text)).toEqual({ lat: 9.03, lng: 38.74 });
    },
  );

  it.each(['', '9.03', '38.74, 9.03', '9.03, 3', 'Bole'])('rejects "%s"', (text) => {
    expect(parsePosition(text)).toBeNull();
  });

  it('reads what formatPosition writes', () => {
    fc.assert(
      fc.property(createCoordinate(3.5, 14.8), createCoordinate(33.1, 47.9), (lat, lng) => {
        const expected = { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) };
        expect(parsePosition(formatPosition({ lat, lng }))).toEqual(expected);
      }),
      SEED,
    );
  });
});
