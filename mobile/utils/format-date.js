import { CalendarDate, EthiopicCalendar, toCalendar } from '@internationalized/date';

import { TRANSLATORS } from '../locales';
import { MINUTES_PER_DAY } from './opening-hours';

const MINUTES_PER_HOUR = 60;
const MAX_RELATIVE_DAYS = 7;
// The Ethiopian clock counts from dawn: 07:00 is 1 o'clock.
const ETHIOPIAN_CLOCK_OFFSET_HOURS = 6;
const PERIODS = ['night', 'morning', 'afternoon', 'evening'];

const getDateParts = (date, language) => {
  const gregorian = new CalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
  const { year, month, day } = language === 'am' ? toCalendar(gregorian, new EthiopicCalendar()) : gregorian;
  return { year, day, month: TRANSLATORS[language]('date.months')[month - 1] };
};

/** Formats a day: in the Ethiopian calendar for Amharic, in the Gregorian for English. */
export const formatDate = (date, language) =>
  TRANSLATORS[language]('date.full', getDateParts(new Date(date), language));

export const formatMonthAndDay = (date, language) =>
  TRANSLATORS[language]('date.monthAndDay', getDateParts(new Date(date), language));

/** @param {number} dayIndex 0 is Monday. */
export const formatWeekday = (dayIndex, language) => TRANSLATORS[language]('date.weekdays')[dayIndex];

/** Formats minutes after midnight: on the Ethiopian clock for Amharic, with AM or PM for English. */
export const formatTime = (minutesAfterMidnight, language) => {
  const t = TRANSLATORS[language];
  const hour = Math.floor(minutesAfterMidnight / MINUTES_PER_HOUR) % 24;
  const minute = String(minutesAfterMidnight % MINUTES_PER_HOUR).padStart(2, '0');
  const clockHour = (hour + (language === 'am' ? ETHIOPIAN_CLOCK_OFFSET_HOURS : 0)) % 12 || 12;
  const period = PERIODS[Math.floor(hour / 6)];
  return t('date.time', { time: `${clockHour}:${minute}`, period: t(`date.period.${period}`) });
};

/** Formats the age of a post, or its date once it is a week old. */
export const formatRelativeTime = (date, language, now = Date.now()) => {
  const t = TRANSLATORS[language];
  const minutes = Math.floor((now - new Date(date)) / 60_000);
  if (minutes < 1) return t('date.now');
  if (minutes < MINUTES_PER_HOUR) return t('date.minutesAgo', { count: minutes });
  if (minutes < MINUTES_PER_DAY) return t('date.hoursAgo', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return days < MAX_RELATIVE_DAYS ? t('date.daysAgo', { count: days }) : formatDate(date, language);
};
