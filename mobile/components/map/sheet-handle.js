import { useBottomSheet } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { Touchable } from '../ui/touchable';

export const COLLAPSED_INDEX = 0;
export const EXPANDED_INDEX = 1;

/** A tap toggles the sheet, for those who cannot drag it. */
export const SheetHandle = () => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Touchable
      aria-label={t('map.toggleSheet')}
      hitSlop={SPACING.md}
      style={styles.handle}
      onPress={() => snapToIndex(animatedIndex.get() < EXPANDED_INDEX ? EXPANDED_INDEX : COLLAPSED_INDEX)}
    >
      <View style={[styles.bar, { backgroundColor: colors.borderStrong }]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xxxl },
  bar: { width: 36, height: 4, borderRadius: RADIUS.pill, opacity: 0.5 },
});
