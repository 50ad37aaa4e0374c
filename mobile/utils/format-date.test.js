import fc from 'fast-check';

import { TRANSLATORS } from '../locales';
import { formatDate, formatRelativeTime, formatTime } from './format-date';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

describe('formatDate', () => {
  it.each([
    ['2022-09-11', 'መስከረም 1፣ 2015'],
    ['2023-09-12', 'መስከረም 1፣ 2016'],
    ['2027-09-11', 'ጳጉሜ 6፣ 2019'],
    ['2027-01-10', 'ጥር 2፣ 2019'],
  ])('writes %s in the Ethiopian calendar for Amharic', (day, expected) => {
    expect(formatDate(`${day}T12:00`, 'am')).toBe(expected);
  });

  it('writes the Gregorian calendar for English', () => {
    expect(formatDate('2027-09-11T12:00', 'en')).toBe('11 September 2027');
  });

  it("agrees with ICU's Ethiopic calendar", () => {
    const reference = new Intl.DateTimeFormat('en-u-ca-ethiopic', {
      day: 'numeric',
      month: 'numeric',
      year: 'numeric',
    });
    const dates = fc.date({ min: new Date('1990-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, (date) => {
        const { day, month, year } = Object.fromEntries(
          reference.formatToParts(date).map(({ type, value }) => [type, value]),
        );
        expect(formatDate(date, 'am')).toBe(`${TRANSLATORS.am('date.months')[month - 1]} ${day}፣ ${year}`);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('formatTime', () => {
  it.each([
    [0, 'ሌሊት 6:00'],
    [6, 'ጠዋት 12:00'],
    [7, 'ጠዋት 1:00'],
    [12, 'ቀን 6:00'],
    [18, 'ምሽት 12:00'],
    [19, 'ምሽት 1:00'],
    [26, 'ሌሊት 8:00'],
  ])('writes hour %i on the Ethiopian clock for Amharic', (hour, expected) => {
    expect(formatTime(hour * 60, 'am')).toBe(expected);
  });

  it.each([
    [0, '12:00 AM'],
    [7 * 60 + 5, '7:05 AM'],
    [12 * 60, '12:00 PM'],
    [24 * 60, '12:00 AM'],
  ])('writes minute %i with AM or PM for English', (minutes, expected) => {
    expect(formatTime(minutes, 'en')).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  const now = new Date('2027-01-17T12:00').getTime();

  it.each([
    [59_000, 'አሁን'],
    [5 * MINUTE_MS, 'ከ5 ደቂቃ በፊት'],
    [60 * MINUTE_MS, 'ከ1 ሰዓት በፊት'],
    [6 * DAY_MS, 'ከ6 ቀን በፊት'],
  ])('writes an age of %i ms in its largest unit', (age, expected) => {
    expect(formatRelativeTime(now - age, 'am', now)).toBe(expected);
  });

  it('writes the date of a post that is a week old', () => {
    expect(formatRelativeTime(now - 7 * DAY_MS, 'am', now)).toBe('ጥር 2፣ 2019');
  });

  it("writes now when the device's clock is behind the server's", () => {
    expect(formatRelativeTime(now + 10 * MINUTE_MS, 'en', now)).toBe('now');
  });
});
