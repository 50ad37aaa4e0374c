import { formatTime } from './format-date';
import { MINUTES_PER_DAY } from './opening-hours';
import INPUT_LIMITS from '../constants/input-limits.json';

/** @typedef {{ open: number, close: number }} Shift Minutes after midnight. `close` exceeds 1440 on the next day. */

export const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
export const MAX_SHIFT_COUNT = INPUT_LIMITS.PlaceHours.maxItems / DAY_INDEXES.length;
export const ALL_DAY_SHIFT = { open: 0, close: MINUTES_PER_DAY };
export const DEFAULT_SHIFT = { open: 8 * 60, close: 18 * 60 };

const BREAK_MINUTES = 60;
const NEXT_SHIFT_MINUTES = 3 * 60;

const compareShifts = (first, second) => first.open - second.open;

/** Returns a shift between two clock times. A closing time that is not after the opening is on the next day. */
export const createShift = (openTime, closeTime) => {
  const open = openTime % MINUTES_PER_DAY;
  const close = closeTime % MINUTES_PER_DAY;
  return { open, close: close > open ? close : close + MINUTES_PER_DAY };
};

/** Returns a shift that starts after a break that follows `shift`. */
export const createNextShift = (shift) =>
  createShift(shift.close + BREAK_MINUTES, shift.close + BREAK_MINUTES + NEXT_SHIFT_MINUTES);

export const isAllDay = (shifts) =>
  shifts.length === 1 && shifts[0].open === ALL_DAY_SHIFT.open && shifts[0].close === ALL_DAY_SHIFT.close;

export const hasOverlap = (shifts) =>
  [...shifts]
    .sort(compareShifts)
    .some((shift, index, sorted) => index > 0 && sorted[index - 1].close > shift.open);

/** @returns {Shift[]} */
export const getShifts = (hours, day) =>
  hours
    .filter((interval) => interval.day === day)
    .map(({ open, close }) => ({ open, close }))
    .sort(compareShifts);

/** Returns `hours` with `shifts` on each of `days`, in chronological order. */
export const setShifts = (hours, days, shifts) =>
  DAY_INDEXES.flatMap((day) =>
    (days.includes(day) ? [...shifts].sort(compareShifts) : getShifts(hours, day)).map((shift) => ({
      day,
      ...shift,
    })),
  );

/** Formats a time on the clock that `language` does not use: Ethiopian for English, 24-hour for Amharic. */
export const formatOtherClock = (minutesAfterMidnight, language) => {
  if (language === 'en') return formatTime(minutesAfterMidnight, 'am');
  const minutes = minutesAfterMidnight % MINUTES_PER_DAY;
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
};
