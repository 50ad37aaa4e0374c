import { StyleSheet, View } from 'react-native';

import { TimeOption } from './time-option';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatTime } from '../../utils/format-date';
import { Text } from '../ui/text';

// Rows start at dawn, as the Ethiopian day does. Each holds one period of the day.
const HOUR_ROWS = [6, 12, 18, 0].map((firstHour) =>
  Array.from({ length: 6 }, (_, offset) => firstHour + offset),
);
const MINUTES = [0, 15, 30, 45];

/** Chooses a clock time, in minutes after midnight, from a grid of hours and quarters. */
export const TimePicker = ({ value, onChange }) => {
  const { t, language } = useTranslation();
  const selectedHour = Math.floor(value / 60) % 24;
  const selectedMinute = value % 60;
  const getClockHour = (hour) => formatTime(hour * 60, language).match(/\d+/)[0];

  return (
    <View role="radiogroup" style={styles.picker}>
      {HOUR_ROWS.map((hours) => (
        <View key={hours[0]} style={styles.period}>
          <Text variant="caption" color="textSecondary">
            {t(`owner.hours.period.${hours[0]}`)}
          </Text>
          <View style={styles.row}>
            {hours.map((hour) => (
              <TimeOption
                key={hour}
                text={getClockHour(hour)}
                label={formatTime(hour * 60, language)}
                isSelected={hour === selectedHour}
                onPress={() => onChange(hour * 60 + selectedMinute)}
              />
            ))}
          </View>
        </View>
      ))}
      <View style={styles.period}>
        <Text variant="caption" color="textSecondary">
          {t('owner.hours.minutes')}
        </Text>
        <View style={styles.row}>
          {MINUTES.map((minute) => (
            <TimeOption
              key={minute}
              text={`:${String(minute).padStart(2, '0')}`}
              isSelected={minute === selectedMinute}
              onPress={() => onChange(selectedHour * 60 + minute)}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: 6 },
  period: { gap: 2 },
  row: { flexDirection: 'row', gap: SPACING.xs },
});
