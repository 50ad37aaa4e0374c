import fc from 'fast-check';

import { clampTransform, getCoverSize, getCropRectangle, IDENTITY_TRANSFORM } from './crop-geometry';

const PHOTO = { width: 4000, height: 3000 };
const SQUARE_FRAME = { width: 300, height: 300 };

it('crops the centre of an unmoved photo', () => {
  const actual = getCropRectangle(PHOTO, SQUARE_FRAME, IDENTITY_TRANSFORM);

  expect(actual).toEqual({ originX: 500, originY: 0, width: 3000, height: 3000 });
});

it('crops the top left corner of a zoomed photo that was dragged down and to the right', () => {
  const content = getCoverSize(PHOTO.width / PHOTO.height, SQUARE_FRAME);
  const transform = clampTransform({ zoom: 2, x: 9999, y: 9999 }, content, SQUARE_FRAME);

  const actual = getCropRectangle(PHOTO, SQUARE_FRAME, transform);

  expect(actual).toEqual({ originX: 0, originY: 0, width: 1500, height: 1500 });
});

it('returns whole pixels inside the photo for any transform', () => {
  const size = fc.record({
    width: fc.integer({ min: 1, max: 9000 }),
    height: fc.integer({ min: 1, max: 9000 }),
  });
  const offset = fc.integer({ min: -5000, max: 5000 });
  const transform = fc.record({ zoom: fc.double({ min: 1, max: 5, noNaN: true }), x: offset, y: offset });

  fc.assert(
    fc.property(size, size, transform, (photo, frame, moved) => {
      const actual = getCropRectangle(photo, frame, moved);

      expect(Object.values(actual).every(Number.isInteger)).toBe(true);
      expect(
        Math.min(actual.originX, actual.originY, actual.width - 1, actual.height - 1),
      ).toBeGreaterThanOrEqual(0);
      expect(actual.originX + actual.width).toBeLessThanOrEqual(photo.width);
      expect(actual.originY + actual.height).toBeLessThanOrEqual(photo.height);
    }),
    { seed: 1 },
  );
});
