import { StyleSheet, View } from 'react-native';

import { CategoryPin } from './category-pin';
import { MapLabel } from './map-label';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { LABEL_LINE_HEIGHT, PIN_LABEL_WIDTH } from '../../utils/map/labels';

/** The label covers the transparent margin of the pin's touch target. */
const LABEL_OVERLAP = 6;
const LINE_COUNT = 2;
const HEIGHT = MIN_TOUCH_SIZE - LABEL_OVERLAP + LINE_COUNT * LABEL_LINE_HEIGHT;

/** For each side of the label, the MapMarker anchor that puts the pin's center on its position. */
export const LABELLED_PIN_ANCHORS = {
  below: { top: MIN_TOUCH_SIZE / 2, height: HEIGHT },
  above: { top: HEIGHT - MIN_TOUCH_SIZE / 2, height: HEIGHT },
};

/** A pin with its place's name on one `side`. They are one marker, so a name adds no native view to the map. */
export const LabelledPin = ({ category, name, side }) => (
  <View collapsable={false} style={[styles.marker, side === 'above' && styles.reversed]}>
    <CategoryPin category={category} />
    <View style={styles.label}>
      <MapLabel text={name} isCompact lineCount={LINE_COUNT} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  marker: { height: HEIGHT, alignItems: 'center' },
  reversed: { flexDirection: 'column-reverse' },
  label: { maxWidth: PIN_LABEL_WIDTH, marginVertical: -LABEL_OVERLAP },
});
