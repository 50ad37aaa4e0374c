import { formatTime, formatWeekday } from './format-date';
import { DAY_INDEXES, getShifts, isAllDay } from './hours-editing';
import { formatPosition } from './map/position-text';
import { joinDetails } from './names';
import { formatPhone } from './phone';

const formatShifts = (shifts, { t, language }) => {
  if (shifts.length === 0) return t('owner.hours.closed');
  if (isAllDay(shifts)) return t('owner.hours.allDay');
  return joinDetails(
    ...shifts.map(({ open, close }) => `${formatTime(open, language)} – ${formatTime(close, language)}`),
  );
};

/** Returns a line for each run of days with the same hours. */
const formatWeek = (hours, translation) => {
  if (!hours?.length) return '';
  const runs = [];
  DAY_INDEXES.forEach((day) => {
    const text = formatShifts(getShifts(hours, day), translation);
    if (runs.at(-1)?.text === text) runs.at(-1).lastDay = day;
    else runs.push({ firstDay: day, lastDay: day, text });
  });
  const formatDays = ({ firstDay, lastDay }) =>
    [...new Set([firstDay, lastDay])].map((day) => formatWeekday(day, translation.language)).join(' – ');
  return runs.map((run) => `${formatDays(run)}: ${run.text}`).join('\n');
};

const FORMATTERS = {
  nameEn: (name) => name,
  nameAm: (name) => name,
  category: (category, { t }) => t(`common.category.${category}`),
  position: (position) => formatPosition(position),
  phones: (phones) => joinDetails(...phones.map(formatPhone)),
  hours: formatWeek,
};

/**
 * Returns `{ field, listed, proposed }` for each field that `correction` changes. An absent value is ''.
 * @param {import('../types/api').components['schemas']['Correction']} correction
 */
export const describeChanges = ({ place, listedPhones, changes }, translation) => {
  const listedValues = { ...place, position: place, phones: listedPhones };
  return Object.entries(FORMATTERS)
    .filter(([field]) => field in changes)
    .map(([field, format]) => ({
      field,
      listed: format(listedValues[field], translation),
      proposed: format(changes[field], translation),
    }));
};
