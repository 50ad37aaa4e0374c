import { TRANSLATORS } from '../locales';
import { formatTime, formatWeekday } from './format-date';
import { MINUTES_PER_DAY } from './opening-hours';

/** Describes the next opening or closing of a status from getOpeningStatus. */
export const formatNextChange = ({ isOpen, change }, language) => {
  const t = TRANSLATORS[language];
  if (!change) return t('place.hours.allDay');
  const clockTime = formatTime(change.minute, language);
  const time =
    change.minutesFromNow < MINUTES_PER_DAY
      ? clockTime
      : `${formatWeekday(change.day, language)} ${clockTime}`;
  return t(isOpen ? 'place.hours.until' : 'place.hours.opensAt', { time });
};

/** Returns one line for each opening of `dayIndex`, or the word for a closed day. */
export const formatDayHours = (hours, dayIndex, language) => {
  const t = TRANSLATORS[language];
  const lines = hours
    .filter(({ day }) => day === dayIndex)
    .map(({ open, close }) =>
      open === 0 && close === MINUTES_PER_DAY
        ? t('place.hours.allDay')
        : `${formatTime(open, language)} – ${formatTime(close, language)}`,
    );
  return lines.length > 0 ? lines.join('\n') : t('place.closed');
};
