import { formatNextChange } from './format-hours';
import { getOpeningStatus } from './opening-hours';

const HOUR = 60;

// 11 January 2027 is a Monday.
const getAddisTime = (dayIndex, time) => Date.parse(`2027-01-${11 + dayIndex}T${time}:00+03:00`);

const buildEveryDay = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));

describe('getOpeningStatus', () => {
  const mondayNight = [{ day: 0, open: 18 * HOUR, close: 26 * HOUR }];

  it('is open after midnight on the day after an overnight interval', () => {
    expect(getOpeningStatus(mondayNight, getAddisTime(1, '01:00')).isOpen).toBe(true);
  });

  it('is closed after midnight on the day of an overnight interval', () => {
    expect(getOpeningStatus(mondayNight, getAddisTime(0, '01:00')).isOpen).toBe(false);
  });

  it("carries Sunday's interval into Monday", () => {
    const sundayNight = [{ day: 6, open: 20 * HOUR, close: 27 * HOUR }];

    expect(getOpeningStatus(sundayNight, getAddisTime(0, '02:00')).isOpen).toBe(true);
  });

  it('has no closing time for a place that is always open', () => {
    expect(getOpeningStatus(buildEveryDay(0, 24 * HOUR), getAddisTime(2, '12:00'))).toEqual({ isOpen: true });
  });

  it('is unknown, not closed, without hours', () => {
    expect(getOpeningStatus(undefined)).toBeNull();
  });

  it('reads hours in Addis Ababa time for a device in Washington', () => {
    const noonInWashington = Date.parse('2027-01-11T12:00:00-05:00');

    expect(getOpeningStatus(buildEveryDay(8 * HOUR, 18 * HOUR), noonInWashington).isOpen).toBe(false);
  });
});

describe('formatNextChange', () => {
  it('names the afternoon opening during a lunch break', () => {
    const hours = [...buildEveryDay(9 * HOUR, 12 * HOUR), ...buildEveryDay(15 * HOUR, 18 * HOUR)];

    expect(formatNextChange(getOpeningStatus(hours, getAddisTime(0, '13:30')), 'en')).toBe('opens 3:00 PM');
  });

  it('names the weekday of an opening that is more than a day away', () => {
    const status = getOpeningStatus([{ day: 0, open: 8 * HOUR, close: 17 * HOUR }], getAddisTime(5, '10:00'));

    expect(formatNextChange(status, 'en')).toBe('opens Monday 8:00 AM');
  });
});
