import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CATEGORY_IDS } from '../../constants/categories';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { CategoryIcon } from '../place/category-icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

// The width of the longest label at the default font size.
const MIN_CELL_WIDTH = 70;
const MAX_COLUMN_COUNT = 5;

export const CategoryGrid = ({ onSelect }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor((width - 2 * SPACING.xs) / (MIN_CELL_WIDTH * fontScale)),
  );
  return (
    <View style={styles.grid}>
      {CATEGORY_IDS.map((category) => (
        <Touchable
          key={category}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
          onPress={() => onSelect(category)}
        >
          <CategoryIcon category={category} size={54} radius={RADIUS.card} />
          <Text variant="caption" align="center">
            {t(`common.categories.${category}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xs },
  cell: { alignItems: 'center', gap: 6, paddingVertical: SPACING.sm },
});
