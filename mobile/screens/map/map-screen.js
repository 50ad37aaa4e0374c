import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiasporaView } from './diaspora-view';
import { EthiopiaView } from './ethiopia-view';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { MIN_TOUCH_SIZE, SHADOW, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

const VIEWS = { ethiopia: EthiopiaView, diaspora: DiasporaView };
const SWITCH_TOP = 9;
const SWITCH_HEIGHT = 50;
const SWITCH_WIDTH = 230;
/** The width that a CornerButton takes on each side of the switch. */
const CORNER_WIDTH = MIN_TOUCH_SIZE + SPACING.md + SPACING.xs;

export const MapScreen = () => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [viewName, setViewName] = useState('ethiopia');
  const [{ width, height }, setSize] = useState({});
  const switchTop = insets.top + SWITCH_TOP;
  const stage = useMemo(
    () => ({ width, height, fontScale, topInset: switchTop + SWITCH_HEIGHT + SPACING.xs }),
    [width, height, fontScale, switchTop],
  );
  const SelectedView = VIEWS[viewName];

  return (
    <View
      testID="map-screen"
      style={[styles.screen, { backgroundColor: colors.background }]}
      // A hidden screen can report an empty layout.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {height !== undefined && <SelectedView stage={stage} />}
      <View style={[styles.switchRow, { top: switchTop }]}>
        <SegmentedControl
          options={Object.keys(VIEWS).map((value) => ({ value, label: t(`map.views.${value}`) }))}
          value={viewName}
          style={[styles.switch, { maxWidth: SWITCH_WIDTH * fontScale }]}
          onChange={setViewName}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  switchRow: {
    position: 'absolute',
    left: CORNER_WIDTH,
    right: CORNER_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  switch: { ...SHADOW, width: '100%' },
});
