import { createShift, DAY_INDEXES, formatOtherClock, hasOverlap, setShifts } from './hours-editing';

const MORNING = { open: 8 * 60, close: 12 * 60 };
const EVENING = { open: 18 * 60, close: 26 * 60 };

describe('createShift', () => {
  it('closes on the next day when the closing time is before the opening time', () => {
    expect(createShift(18 * 60, 2 * 60)).toEqual(EVENING);
  });

  it('returns to the same day when an overnight shift gets an earlier opening time', () => {
    expect(createShift(60, EVENING.close)).toEqual({ open: 60, close: 120 });
  });

  it('treats midnight as the end of the day', () => {
    expect(createShift(8 * 60, 0).close).toBe(24 * 60);
  });
});

describe('setShifts', () => {
  it('replaces one day in chronological order and keeps the others', () => {
    const hours = [
      { day: 0, ...MORNING },
      { day: 1, ...MORNING },
    ];
    const expected = [
      { day: 0, ...MORNING },
      { day: 0, ...EVENING },
      { day: 1, ...MORNING },
    ];

    expect(setShifts(hours, [0], [EVENING, MORNING])).toEqual(expected);
  });

  it('copies to all days', () => {
    const expected = DAY_INDEXES.map((day) => ({ day, ...EVENING }));

    expect(setShifts([{ day: 3, ...MORNING }], DAY_INDEXES, [EVENING])).toEqual(expected);
  });
});

describe('hasOverlap', () => {
  it('accepts a shift that starts as another ends', () => {
    expect(hasOverlap([MORNING, { open: MORNING.close, close: 15 * 60 }])).toBe(false);
  });

  it('finds an overlap in shifts that are out of order', () => {
    expect(hasOverlap([{ open: 11 * 60, close: 15 * 60 }, MORNING])).toBe(true);
  });
});

describe('formatOtherClock', () => {
  it.each([
    ['en', 'ምሽት 1:00'],
    ['am', '19:00'],
  ])('shows 19:00 to a reader of %s as %s', (language, expected) => {
    expect(formatOtherClock(19 * 60, language)).toBe(expected);
  });
});
