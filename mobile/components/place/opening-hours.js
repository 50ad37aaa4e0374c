import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactRow } from './fact-row';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useTranslation } from '../../hooks/use-translation';
import { formatWeekday } from '../../utils/format-date';
import { formatDayHours, formatNextChange } from '../../utils/format-hours';
import { getDayIndex, getOpeningStatus } from '../../utils/opening-hours';
import { Text } from '../ui/text';

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Whether a place is open now. Pressing it shows the week. */
export const OpeningHours = ({ hours }) => {
  const { t, language } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const currentTime = useCurrentTime();
  const status = getOpeningStatus(hours, currentTime);
  const todayIndex = getDayIndex(currentTime);

  return (
    <>
      <FactRow
        icon="time-outline"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="detailStrong" color={status.isOpen ? 'primaryText' : 'errorText'}>
          {t(status.isOpen ? 'place.open' : 'place.closed')}
        </Text>
        {` · ${formatNextChange(status, language)}`}
      </FactRow>
      {isExpanded && (
        <View style={styles.week}>
          {DAY_INDEXES.map((dayIndex) => {
            const variant = dayIndex === todayIndex ? 'detailStrong' : 'detail';
            return (
              <View key={dayIndex} accessible style={styles.day}>
                <Text variant={variant}>{formatWeekday(dayIndex, language)}</Text>
                <Text variant={variant} align="right" style={styles.times}>
                  {formatDayHours(hours, dayIndex, language)}
                </Text>
              </View>
            );
          })}
          <Text variant="caption" color="textSecondary">
            {t('place.hours.timeZone')}
          </Text>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  week: { gap: 6, paddingLeft: SCREEN_MARGIN + 32, paddingRight: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  day: { flexDirection: 'row', gap: SPACING.md },
  times: { flex: 1 },
});
