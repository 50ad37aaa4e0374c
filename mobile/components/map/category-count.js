import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatNumber } from '../../utils/format-number';
import { joinDetails } from '../../utils/names';
import { CategoryIcon } from '../place/category-icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** In a narrower window, the count goes below the name so that two columns still fit. */
const MIN_INLINE_WIDTH = 352;
const MIN_CELL_WIDTH = 140;

export const CategoryCount = ({ category, count, isActive, onPress }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width >= MIN_INLINE_WIDTH * fontScale;
  const name = t(`common.categories.${category}`);
  const color = count > 0 ? 'text' : 'textSecondary';
  return (
    <Touchable
      aria-label={joinDetails(name, t('common.placeCount', { count }))}
      disabled={count === 0}
      style={[
        styles.cell,
        { minWidth: MIN_CELL_WIDTH * fontScale },
        isActive && { backgroundColor: colors.primaryTint },
      ]}
      onPress={onPress}
    >
      <CategoryIcon category={category} size={30} />
      <View style={[styles.texts, isInline && styles.inline]}>
        <Text variant="detail" color={color} style={styles.name}>
          {name}
        </Text>
        <Text variant={count > 0 ? 'detailStrong' : 'detail'} color={color}>
          {formatNumber(count)}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Two columns, or one where large text would break the names.
  cell: {
    flexGrow: 1,
    flexBasis: '50%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  name: { flexShrink: 1 },
});
