/** @typedef {import('../types/api').components['schemas']['OpeningInterval']} OpeningInterval */

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const ADDIS_ABABA_OFFSET_MINUTES = 3 * 60;
// 1 January 1970 was a Thursday.
const EPOCH_DAY_INDEX = 3;

const wrapToWeek = (minutes) => ((minutes % MINUTES_PER_WEEK) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;

const getMinuteOfWeek = (now) =>
  wrapToWeek(Math.floor(now / 60_000) + ADDIS_ABABA_OFFSET_MINUTES + EPOCH_DAY_INDEX * MINUTES_PER_DAY);

/** Returns the day of the week in Addis Ababa. 0 is Monday. */
export const getDayIndex = (now = Date.now()) => Math.floor(getMinuteOfWeek(now) / MINUTES_PER_DAY);

const getStartMinute = ({ day, open }) => day * MINUTES_PER_DAY + open;

/** Returns how long the place stays open from `minute` without a gap, or 0 if it is closed. */
const countOpenMinutes = (hours, minute) => {
  let openMinutes = 0;
  while (openMinutes < MINUTES_PER_WEEK) {
    const current = minute + openMinutes;
    const remaining = Math.max(
      ...hours.map(
        (interval) => interval.close - interval.open - wrapToWeek(current - getStartMinute(interval)),
      ),
    );
    if (remaining <= 0) break;
    openMinutes += remaining;
  }
  return openMinutes;
};

/**
 * Returns whether a place is open in Addis Ababa time, or null if its hours are unknown.
 * `change` is the next opening or closing, and is absent for a place that never closes.
 * @param {OpeningInterval[] | undefined} hours
 * @returns {{ isOpen: boolean, change?: { day: number, minute: number, minutesFromNow: number } } | null}
 */
export const getOpeningStatus = (hours, now = Date.now()) => {
  if (!hours?.length) return null;
  const minute = getMinuteOfWeek(now);
  const openMinutes = countOpenMinutes(hours, minute);
  if (openMinutes >= MINUTES_PER_WEEK) return { isOpen: true };
  const minutesFromNow =
    openMinutes || Math.min(...hours.map((interval) => wrapToWeek(getStartMinute(interval) - minute)));
  const changeMinute = wrapToWeek(minute + minutesFromNow);
  return {
    isOpen: openMinutes > 0,
    change: {
      day: Math.floor(changeMinute / MINUTES_PER_DAY),
      minute: changeMinute % MINUTES_PER_DAY,
      minutesFromNow,
    },
  };
};
