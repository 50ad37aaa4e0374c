import fc from 'fast-check';

import { listCommunities } from './communities';
import { getNearestLongitude, getOrientation } from './orientation';
import {
  createBubble,
  createScene,
  createView,
  drawFrame,
  findBubble,
  GLOBE_RADIUS,
  projectVector,
} from './projection';
import diaspora from '../../assets/globe/diaspora.json';
import world from '../../assets/globe/world.json';

const communities = listCommunities(diaspora);
const scene = createScene(world, communities);
const washington = communities.find(({ id }) => id === 'us-washington');
const NO_SELECTION = { bubbles: [], routes: [] };
const CENTER = { x: 0, y: 0 };

const createAntipodalView = ({ lat, lng }) => createView(-lat, lng + 180, 1);

describe('the diaspora table', () => {
  it('gives every figure a source and a country', () => {
    const actual = communities.filter(({ source, nation }) => !source || !nation);

    expect(actual).toEqual([]);
  });

  it('draws a country only where it has no city figure', () => {
    const actual = scene.countries
      .map(({ id }) => id)
      .filter((id) => ['sa', 'sd', 'se', 'us', 'il'].includes(id));

    expect(actual).toEqual(['sa', 'sd', 'se']);
  });
});

describe('the projection', () => {
  it("doubles a bubble's radius for four times the population", () => {
    const quadrupled = { ...washington, population: 4 * washington.population };

    expect(createBubble(quadrupled).radius).toBeCloseTo(2 * createBubble(washington).radius);
  });

  it('puts the north-east at the top right', () => {
    const { x, y } = projectVector(createBubble({ lat: 20, lng: 50 }).vector, createView(9, 40, 1));

    expect([Math.sign(x), Math.sign(y)]).toEqual([1, -1]);
  });

  it('hides a bubble on the far side', () => {
    const selection = { ...NO_SELECTION, bubbles: [createBubble(washington)] };

    expect(drawFrame(scene, selection, createAntipodalView(washington)).selected).toBe('');
  });

  it('keeps all land inside the horizon', () => {
    fc.assert(
      fc.property(fc.integer({ min: -75, max: 75 }), fc.integer({ min: -360, max: 360 }), (lat, lng) => {
        const { land } = drawFrame(scene, NO_SELECTION, createView(lat, lng, 1));

        const distances = [...land.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => Math.hypot(x, y));
        expect(Math.max(...distances)).toBeLessThanOrEqual(GLOBE_RADIUS);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('findBubble', () => {
  it('finds the city under a tap', () => {
    expect(findBubble(scene, createView(washington.lat, washington.lng, 1), CENTER, 100)).toBe(washington.id);
  });

  it('ignores a city behind the globe', () => {
    expect(findBubble(scene, createAntipodalView(washington), CENTER, 10)).toBeUndefined();
  });
});

describe('turning the globe', () => {
  it('brings each community inside the unzoomed disc', () => {
    const actual = communities.filter((community) => {
      const { lat, lng, zoom } = getOrientation(community);
      const { x, y, depth } = projectVector(createBubble(community).vector, createView(lat, lng, zoom));
      return depth < 0 || Math.hypot(x, y) > 0.9 * GLOBE_RADIUS;
    });

    expect(actual).toEqual([]);
  });

  it('takes the short way after several revolutions', () => {
    expect(getNearestLongitude(-170, 890)).toBe(910);
  });
});
