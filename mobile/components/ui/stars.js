import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { useTranslation } from '../../hooks/use-translation';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** A rating from 0 to 5, rounded to half stars. */
export const Stars = ({ rating, size = 14 }) => {
  const { t } = useTranslation();
  const rounded = Math.round(rating * 2) / 2;
  return (
    <View accessible role="img" aria-label={t('common.starRating', { rating })} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value - rounded === 0.5 ? 'star-half' : 'star'}
          size={size}
          color={value - rounded < 1 ? 'star' : 'border'}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
