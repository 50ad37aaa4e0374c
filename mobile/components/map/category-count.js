import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatNumber } from '../../utils/format-number';
import { joinDetails } from '../../utils/names';
import { CategoryIcon } from '../place/category-icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export const CategoryCount = ({ category, count, isActive, onPress }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const name = t(`common.categories.${category}`);
  const color = count > 0 ? 'text' : 'textSecondary';
  return (
    <Touchable
      aria-label={joinDetails(name, t('common.placeCount', { count }))}
      disabled={count === 0}
      style={[styles.cell, isActive && { backgroundColor: colors.primaryTint }]}
      onPress={onPress}
    >
      <CategoryIcon category={category} size={30} />
      <Text variant="detail" color={color} style={styles.name}>
        {name}
      </Text>
      <Text variant={count > 0 ? 'detailStrong' : 'detail'} color={color}>
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Two columns, or one where a narrow screen would break the names.
  cell: {
    flexGrow: 1,
    flexBasis: '50%',
    minWidth: 168,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  name: { flex: 1 },
});
