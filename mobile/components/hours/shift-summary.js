import { View } from 'react-native';

import { useTranslation } from '../../hooks/use-translation';
import { formatTime } from '../../utils/format-date';
import { formatOtherClock, isAllDay } from '../../utils/hours-editing';
import { Text } from '../ui/text';

/** One day's opening times, each on both clocks. */
export const ShiftSummary = ({ shifts, emptyLabel }) => {
  const { t, language } = useTranslation();
  if (shifts.length === 0 || isAllDay(shifts)) {
    return (
      <Text variant="detail" color={shifts.length === 0 ? 'textSecondary' : 'text'} align="right">
        {shifts.length === 0 ? emptyLabel : t('owner.hours.allDay')}
      </Text>
    );
  }
  return shifts.map(({ open, close }) => (
    <View key={open}>
      <Text
        variant="detail"
        align="right"
      >{`${formatTime(open, language)} – ${formatTime(close, language)}`}</Text>
      <Text variant="caption" color="textSecondary" align="right" isVerbatim>
        {`${formatOtherClock(open, language)} – ${formatOtherClock(close, language)}`}
      </Text>
    </View>
  ));
};
