import { formatWeekday } from './format-date';
import { formatDayHours } from './format-hours';
import { DAY_INDEXES } from './hours-editing';
import { formatPosition } from './map/position-text';
import { joinDetails } from './names';
import { formatPhone } from './phone';

/** Returns a line for each run of days with the same hours. */
const formatWeek = (hours, { language }) => {
  if (!hours?.length) return '';
  const runs = [];
  DAY_INDEXES.forEach((day) => {
    const text = formatDayHours(hours, day, language).replaceAll('\n', ', ');
    if (runs.at(-1)?.text === text) runs.at(-1).lastDay = day;
    else runs.push({ firstDay: day, lastDay: day, text });
  });
  const formatDays = ({ firstDay, lastDay }) =>
    [...new Set([firstDay, lastDay])].map((day) => formatWeekday(day, language)).join(' – ');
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
