import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** Five stars, bound to the `rating` of a react-hook-form form. 0 means that none is chosen. */
export const RatingField = ({ control, isDisabled }) => {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'rating',
    rules: { min: { value: 1, message: t('review.rating.required') } },
  });
  const restingColor = error ? 'error' : 'borderStrong';
  const captionColor = value ? 'text' : 'textSecondary';

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('review.rating.label')} style={styles.stars}>
        {STAR_VALUES.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('common.starRating', { rating })}
            aria-checked={rating === value}
            disabled={isDisabled}
            style={styles.star}
            onPress={() => onChange(rating)}
          >
            <Icon
              name={rating <= value ? 'star' : 'star-outline'}
              size={38}
              color={rating <= value ? 'star' : restingColor}
            />
          </Touchable>
        ))}
      </View>
      <Text
        variant="detailStrong"
        color={error ? 'errorText' : captionColor}
        align="center"
        aria-live="polite"
      >
        {error?.message ?? t(`review.rating.caption.${value}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  stars: { flexDirection: 'row' },
  star: { padding: SPACING.xs + 1 },
});
