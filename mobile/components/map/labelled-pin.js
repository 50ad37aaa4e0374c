import { StyleSheet, View } from 'react-native';

import { CategoryPin } from './category-pin';
import { MapLabel } from './map-label';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { LABEL_HEIGHT } from '../../utils/map/labels';

/** The label covers the transparent margin of the pin's touch target. */
const LABEL_OVERLAP = 6;
const HEIGHT = MIN_TOUCH_SIZE - LABEL_OVERLAP + LABEL_HEIGHT;

/** The MapMarker anchor that puts the pin, and not the whole view, on its position. */
export const LABELLED_PIN_ANCHOR = { top: MIN_TOUCH_SIZE / 2, height: HEIGHT };

/** A pin with its place's name. They are one marker, so a name adds no native view to the map. */
export const LabelledPin = ({ category, name }) => (
  <View collapsable={false} style={styles.marker}>
    <CategoryPin category={category} />
    <View style={styles.label}>
      <MapLabel text={name} isCompact />
    </View>
  </View>
);

const styles = StyleSheet.create({
  marker: { height: HEIGHT, alignItems: 'center' },
  label: { marginTop: -LABEL_OVERLAP },
});
